import * as fc from 'fast-check';

import { mirrorPiece } from '@/lib/drawing/edits/whole-piece';
import type { Project } from '@/lib/model/project';
import { cutList, partsOf } from '@/lib/parts/cut-list';
import { startJobStore } from '@/testing/job-store';
import { edited, pieceOf, projectOfJob, readJob, rectangle } from '@/testing/jobs';
import { anyRecipe, cook } from '@/testing/random-pieces';
import { layoutFaultsOf, textsOf } from '@/testing/read-marks';
import { DRAWN_ON, projectWith, ROSSI } from '@/testing/shapes';

import type { Edition } from '../edition';
import { renderingScene } from '../rendering';
import { shopSheets } from '../shop-drawings';
import { SHEET } from './sheet';

const FOR_SHOP: Edition = { audience: 'production', date: DRAWN_ON, revision: 2 };

function sheetsOf(project: Project, edition: Partial<Edition> = {}) {
  const sheets = shopSheets(project, ROSSI, { ...FOR_SHOP, ...edition });
  expect(sheets.flatMap((marks) => layoutFaultsOf(marks, SHEET))).toEqual([]);
  return sheets;
}
const pagesOf = (...job: Parameters<typeof sheetsOf>) =>
  sheetsOf(...job).map((marks) => textsOf(marks).join(' | '));

const socket = (alongMm: number) => ({ alongMm, aboveMm: 200, widthMm: 140, heightMm: 75 });
const splashed = (splash: object) =>
  pieceOf({ outline: rectangle(3000, 620), sides: { 2: { edge: 'backsplash', splashMm: 600, splash } } });
const cornerWithAprons = () =>
  pieceOf({
    outline: [
      [0, 0],
      [2000, 0],
      [2000, 600],
      [600, 600],
      [600, 1500],
      [0, 1500],
      [0, 0],
    ],
    material: 'Nero',
    thicknessMm: 20,
    sides: {
      1: { edge: 'mitre45', dropMm: 900 },
      2: { edge: 'mitre45', dropMm: 60 },
      3: { edge: 'mitre45', dropMm: 60 },
    },
  });

test('the cut list comes first: by stone, with size, edge work, cut-outs, weight and sheet', () => {
  const vanity = pieceOf({
    name: 'Vanity',
    outline: rectangle(1000, 500),
    thicknessMm: 30,
    sides: {
      0: { edge: 'polished', profile: 'Ogee', extras: ['Drip groove'] },
      2: { edge: 'backsplash', splashMm: 100, splash: { thicknessMm: 20 } },
    },
    cutouts: [
      { kind: 'undermount', side: 0, alongMm: 500, setbackMm: 80, widthMm: 400, depthMm: 300, oval: true },
    ],
  });
  const [list] = pagesOf(projectWith(vanity));
  // (0.5 - π × 0.2 × 0.15) m² × 0.03 m × 2700 kg/m³
  expect(list).toContain(
    'Carrara 30 mm | 1 part · 0.50 m² · 33 kg | P01 | Vanity | 1000 × 500 | Ogee A (1.00 m) | ' +
      'Undermount sink: edge polished | Drip groove on A | Undermount sink 400 × 300 oval | 33 kg | 2 | ' +
      'Carrara 20 mm | 1 back splash · 5 kg | S01 | Vanity splash C | 1000 × 100 | Polished top (1.00 m) | – | 5 kg | 3',
  );
});

test('a stair of 14 steps prints on five pages or fewer, even when every part has changed', async () => {
  const stair = (await startJobStore(readJob('stone-stair'))).project();
  const changed = partsOf(stair).map(({ number, name }) => `${number} ${name}`);
  expect(sheetsOf(stair)).toHaveLength(4);
  const pages = pagesOf(stair, {
    replaces: { revision: 1, changed, added: [], renumbered: [], removed: [] },
  });
  expect(pages).toHaveLength(5);
  expect(pages[1]).toContain('P28 | Riser 14 · CHANGED | 922 × 143 | – | – | 7 kg | 5');
  expect(pages[4]).toContain('P28 Riser 14');
});

test('copies have a row each and one drawing', () => {
  const [list, drawings, ...rest] = pagesOf(projectOfJob('stone-sills'));
  expect(list).toContain('P02 | Sill 1 · 2 of 3');
  expect(drawings).toContain('3 × | P01–P03 Sill 1');
  expect(rest).toEqual([]);
});

test('every page and the rendering say Face up and the revision; the cut list says what it replaces', () => {
  const kitchen = projectOfJob('parts-kitchen');
  const replaces = {
    revision: 1,
    changed: ['P02 Island'],
    added: [],
    renumbered: [],
    removed: ['P03 Shelf'],
  };
  const pages = pagesOf(kitchen, { replaces });
  for (const page of [...pages, textsOf(renderingScene(kitchen, ROSSI, FOR_SHOP).marks).join(' | ')])
    expect(page).toMatch(/6 JAN 2027 \| Revision 2 \| .* \| Face up/);
  expect(pages[0]).toMatch(/^Revision 2 replaces revision 1 \| Changed: P02 Island \| Removed: P03 Shelf/);
  expect(pagesOf(kitchen, { revision: undefined })[0]).toContain('Preview');
});

test('a splash is drawn as seen from the room, each socket from the left end of its own section', () => {
  const piece = splashed({ toMm: 2700, jointsMm: [1500], sockets: [socket(300), socket(1900)] });
  const leftToRight = (project: Project) =>
    sheetsOf(project)[2]
      .filter((mark) => mark.kind === 'text' && /^S0\d ·|to centre$/.test(mark.text))
      .sort((a, b) => a.x - b.x)
      .map(({ text }) => text);
  // Side C runs along the back wall from right to left.
  expect(leftToRight(projectWith(piece))).toEqual([
    '800 to centre',
    'S02 · 1200',
    '1200 to centre',
    'S01 · 1500',
  ]);
  expect(leftToRight(projectWith(edited(piece, mirrorPiece)))).toEqual([
    '300 to centre',
    'S01 · 1500',
    '400 to centre',
    'S02 · 1200',
  ]);
  expect(pagesOf(projectWith(piece))[1]).toContain('300 to splash');
});

test('the figures of many sockets run on to a further sheet', () => {
  const sockets = [100, 400].flatMap((aboveMm) =>
    Array.from({ length: 10 }, (_, index) => ({ ...socket(150 + 300 * index), aboveMm })),
  );
  const pages = pagesOf(projectWith(splashed({ sockets, jointsMm: [600, 1200, 1800, 2400] })));
  expect(pages).toHaveLength(4);
  expect(pages.join().match(/from the left end/g)).toHaveLength(20);
});

test('a leg says how far it is mitred, and an inside corner is left to the shop', () => {
  const page = pagesOf(projectWith(cornerWithAprons()))[2];
  expect(page).toContain('P02 Top leg B | Nero 20 mm · seen from outside');
  expect(page).toContain('45° mitre right end for 60, top');
  expect(page).toContain('Mitre · 60');
  expect(page.match(/fit the \w+ end in the shop/g)).toEqual([
    'fit the right end in the shop',
    'fit the left end in the shop',
  ]);
});

test('the client gets no note, remark, layer or box to tick, on any kind of sheet', () => {
  const pieces = [
    cornerWithAprons(),
    ...projectOfJob('parts-kitchen').pieces,
    ...projectOfJob('stone-sills').pieces,
  ];
  const project = projectWith(...pieces.map((piece) => ({ ...piece, note: 'Use the offcut' })));
  const [toShop, toClient] = (['production', 'client'] as const).map((audience) =>
    JSON.stringify(sheetsOf(project, { audience })),
  );
  expect(toShop.match(/offcut/g)).toHaveLength(pieces.length);
  for (const remark of ['offcut', 'in the shop', 'to butt', '_SILL', '_WORKTOP', 'BACKSPLASH', 'h12v12']) {
    expect(toShop).toContain(remark);
    expect(toClient).not.toContain(remark);
  }
});

test('a piece reads Checked only while its check measure agrees, on its own sheet or a shared one', () => {
  const top = pieceOf({
    outline: rectangle(1200, 500),
    measure: [
      { side: 0, mm: 1200 },
      { side: 1, mm: 500 },
    ],
  });
  const pulled = (measuredMm: number) => ({
    ...top,
    checkMeasure: { cornerIds: [top.segments[0].id, top.segments[2].id], measuredMm, source: 'manual' },
  });
  const count = (...pieces) =>
    pagesOf(projectWith(...pieces))
      .join()
      .split('Checked').length - 1;
  expect([count(pulled(1302)), count(pulled(1320)), count(top, pulled(1300))]).toEqual([1, 0, 1]);
});

test('a notched side has each edge and its overall length, and a sink counts from its far corner', () => {
  const piece = pieceOf({
    outline: rectangle(3000, 620),
    measure: [
      { side: 2, mm: 3000 },
      { notch: 2, alongMm: 400, widthMm: 300, depthMm: 120 },
    ],
    cutouts: [
      { kind: 'sink', side: 2, alongMm: 1000, setbackMm: 100, widthMm: 500, depthMm: 400, radiusMm: 10 },
    ],
  });
  const page = pagesOf(projectWith({ ...piece, cutouts: [{ ...piece.cutouts[0], fromEnd: true }] }))[1];
  for (const text of [
    'C 400',
    'C1: 120',
    'C2: 300',
    'C4: (2300)',
    '3000 overall',
    'Centre 1000 from corner C/D',
  ])
    expect(page).toContain(text);
});

test('after any edits, every part is on the cut list and on a drawing, and no text covers another', () => {
  const isSound = (piece) => cutList(projectWith(piece))[0].faults.length === 0;
  fc.assert(
    fc.property(fc.array(anyRecipe(), { minLength: 1, maxLength: 3 }), (recipes) => {
      const project = projectWith(...recipes.map((recipe) => cook(recipe, isSound)).filter(isSound));
      fc.pre(project.pieces.length > 0);
      const [list, ...drawings] = pagesOf(project);
      for (const { number, name } of partsOf(project)) {
        expect(`${list} ${drawings[0]}`).toContain(`${number} | ${name}`);
        expect(drawings.join()).toContain(name);
      }
      const { marks, frame } = renderingScene(project, ROSSI, FOR_SHOP);
      expect(layoutFaultsOf(marks, frame)).toEqual([]);
    }),
    { numRuns: 60 },
  );
});

test('a thin strip keeps all its figures on a shared sheet', () => {
  const strips = Array.from({ length: 12 }, (_, index) =>
    pieceOf({ outline: index % 2 ? rectangle(3000, 15) : rectangle(40, 2400) }),
  );
  const page = pagesOf(projectWith(...strips))[1];
  for (const text of ['A (3000)', 'B (15)', 'A (40)', 'B (2400)']) expect(page).toContain(text);
});
