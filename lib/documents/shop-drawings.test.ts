import * as fc from 'fast-check';

import { addCentredCutout, setCutout } from '@/lib/drawing/edits/cutouts';
import { pieceFromTemplate } from '@/lib/drawing/templates';
import { chordOf } from '@/lib/geometry/span';
import type { Project } from '@/lib/model/project';
import { cutList } from '@/lib/parts/cut-list';
import { writeMm } from '@/lib/units/length';
import { anySoundPiece } from '@/testing/any-piece';
import { edited, pieceOf, projectOfJob, rectangle, staircase } from '@/testing/jobs';
import { layoutFaultsOf, textsOf } from '@/testing/read-marks';
import { battlement, DRAWN_ON, projectWith, ROSSI, sillWithEars } from '@/testing/shapes';

import { renderingScene } from './rendering';
import { SHEET } from './sheets/sheet';
import { shopDrawings, shopSheets } from './shop-drawings';

const FOR_SHOP = { audience: 'production', date: DRAWN_ON } as const;
/** The pieces' own sheets. */
const sheetsOf = (project: Project) =>
  shopSheets(project, ROSSI, FOR_SHOP).filter((marks) => textsOf(marks).includes('DXF LAYERS'));
const anyText = (maxLength: number) => fc.string({ unit: 'grapheme', maxLength, size: 'max' });

test('no label covers another or leaves the sheet, and every side’s finished size is there', () => {
  fc.assert(
    fc.property(anySoundPiece(60), anyText(300), anyText(80), (piece, note, name) => {
      const project = { ...projectWith({ ...piece, note }), title: name, material: name };
      const sheets = shopSheets(project, { ...ROSSI, name }, FOR_SHOP);
      expect(sheets.flatMap((marks) => layoutFaultsOf(marks, SHEET))).toEqual([]);
      const words = ` ${textsOf(sheets.flat())
        .join(' ')
        .replace(/[()]|chord /g, '')} `;
      for (const side of cutList(project)[0].sides)
        expect(words).toContain(` ${side.solved.letter} ${writeMm(chordOf(side))} `);
    }),
    { numRuns: 40 },
  );
});

test('the kitchen’s sheet says all that is needed to make it', () => {
  const [worktop, island] = sheetsOf(projectOfJob('parts-kitchen')).map(textsOf);
  expect(worktop).toEqual(
    expect.arrayContaining([
      'A (3000) · splash S01 3000 × 100',
      'F (2000) · splash S02 1980 × 100',
      'R30',
      'R10',
      '500 × 400 R10',
      '1000 to centre',
      'Centre 1000 from corner B/C',
      'Near edge 90 from side C',
      'Centre 550 from side C',
      'P01_WORKTOP, BACKSPLASH',
      'PIECE 1 OF 2',
      '6 JAN 2027',
    ]),
  );
  expect(island).toEqual(expect.arrayContaining(['Chamfer 40', 'R50', 'P02_ISLAND']));
});

test('sizes and positions are from finished edges', () => {
  const piece = pieceOf({
    outline: rectangle(2000, 600),
    sides: { 0: { allowanceMm: 25 }, 3: { allowanceMm: -3 } },
    cutouts: [{ kind: 'hob', side: 0, alongMm: 500, setbackMm: 50, widthMm: 560, depthMm: 490, radiusMm: 5 }],
    seams: [{ side: 0, alongMm: 1200 }],
  });
  expect(textsOf(sheetsOf(projectWith(piece))[0])).toEqual(
    expect.arrayContaining([
      'A (1997)',
      'B (625)',
      'Centre 497 from corner D/A',
      'Near edge 75 from side A',
      '1197 to seam',
      '625 long, between P01 and P02',
      '1197 × 625',
      '800 × 625',
    ]),
  );
});

test('corners that are not square show their angle, and arcs their radius and rise', () => {
  expect(textsOf(sheetsOf(projectWith(sillWithEars()))[0])).toEqual(
    expect.arrayContaining(['93.9°', '266.1°']),
  );
  expect(textsOf(sheetsOf(projectOfJob('core-bowed-front'))[0])).toContain(
    'A chord (3000) · R5000 · rise 230.3',
  );
});

test('sixty small sides are lettered and listed on one sheet', () => {
  const sheets = sheetsOf(projectWith(battlement(60)));
  expect(sheets).toHaveLength(1);
  expect(textsOf(sheets[0]).filter((text) => text === 'BE')).toHaveLength(2);
});

test('a note is printed whole, on a further sheet if it must be', () => {
  const prose = 'Drip groove 10 mm from the front. '.repeat(58).trim();
  const [piece] = projectOfJob('parts-kitchen').pieces;
  const fitted = sheetsOf(projectWith({ ...piece, note: prose }));
  expect(fitted).toHaveLength(1);
  expect(
    textsOf(fitted[0])
      .filter((text) => text !== 'NOTE')
      .join(' '),
  ).toContain(prose);

  const tall = sheetsOf(projectWith({ ...piece, note: 'x\n'.repeat(1000) }));
  expect(textsOf(tall.flat()).filter((text) => text === 'x')).toHaveLength(1000);
  expect(textsOf(tall[1])).toEqual(expect.arrayContaining(['CONTINUED', `SHEET 3/${tall.length + 2}`]));
  expect(tall.flatMap((marks) => layoutFaultsOf(marks, SHEET))).toEqual([]);
});

test('names stay text, on landscape sheets', () => {
  const project = staircase();
  project.pieces[0] = { ...project.pieces[0], name: '台面/1' };
  const job = shopDrawings(
    { ...project, title: 'Two\nlines' },
    { ...ROSSI, name: "<b>O'Neil & Söhne</b>" },
    FOR_SHOP,
  );
  expect(job.landscape).toBe(true);
  expect(job.html.match(/<svg /g)).toHaveLength(3);
  expect(job.html).not.toContain('<b>');
  for (const text of ['>P01 台面/1<', '>Two lines<', '&lt;b&gt;O&#39;Neil &amp;', 'Söhne&lt;/b&gt;'])
    expect(job.html).toContain(text);
});

test('a piece at fault gets neither sheet nor rendering', () => {
  for (const make of [shopDrawings, renderingScene])
    expect(() => make(projectOfJob('core-open-l'), ROSSI, FOR_SHOP)).toThrow('Corner top');
});

describe('the rendering', () => {
  test('names and dimensions every tread', () => {
    const texts = textsOf(renderingScene(staircase(), ROSSI, FOR_SHOP).marks);
    expect(texts).toEqual(expect.arrayContaining(['P01 Tread 1', 'P14 Tread 14', '1007']));
    expect(texts.filter((text) => text === '330')).toHaveLength(14);
  });

  test('keeps its labels apart, within 2,048 points, for up to a hundred pieces', () => {
    fc.assert(
      fc.property(
        fc.array(anySoundPiece(12), { minLength: 1, maxLength: 4 }),
        fc.constantFrom(1, 1, 1, 25),
        (pieces, copies) => {
          const { frame, marks } = renderingScene(
            projectWith(...Array(copies).fill(pieces).flat()),
            ROSSI,
            FOR_SHOP,
          );
          expect(Math.max(frame.width, frame.height)).toBeLessThanOrEqual(2048);
          expect(layoutFaultsOf(marks, frame)).toEqual([]);
        },
      ),
      { numRuns: 12 },
    );
  });
});

test('a hole in a round top is at its centre only while it really is', () => {
  let ids = 0;
  const top = pieceFromTemplate('project', 'Table', 'circle', () => `side-${ids++}`);
  const centred = edited(top, addCentredCutout('hole', top.segments[0].id));
  const moved = edited(centred, setCutout(centred.cutouts[0].id, { setbackMm: 1 }));
  const [centredWords, movedWords] = sheetsOf(projectWith(centred, moved)).map(textsOf);
  expect(centredWords).toContain('At the centre of the circle');
  expect(movedWords).toContain('Centre 1 from the chord of A');
});
