import { assert, property } from 'fast-check';

import { wordFinding } from '@/lib/drawing/checks/findings';
import { mirrorPiece } from '@/lib/drawing/edits/whole-piece';
import { heightOf, widthOf } from '@/lib/geometry/box';
import { encloses } from '@/lib/geometry/contact';
import { around, signedArea, sum } from '@/lib/geometry/loop';
import { distance } from '@/lib/geometry/point';
import { chordOf, lengthOf } from '@/lib/geometry/span';
import { edited, JOB_NAMES, pieceOf, projectOfJob, readJob, rectangle } from '@/testing/jobs';
import { anyRecipe, cook } from '@/testing/random-pieces';

import { blockage, cutList } from './cut-list';
import { cutPiece, splashesOf, topsOf } from './cut-piece';
import { doubtsOf } from './doubts';

const L = [
  [0, 0],
  [3000, 0],
  [3000, 600],
  [600, 600],
  [600, 2000],
  [0, 2000],
  [0, 0],
];
const finished = (job) => cutPiece(pieceOf(job), { thicknessMm: 20 });
const sizes = ({ parts }) =>
  parts.map(({ box }) => [widthOf(box), heightOf(box)].map((mm) => Math.round(mm * 100) / 100));
const messages = (job) => finished(job).faults.map(wordFinding);
const sink = (alongMm, setbackMm = 90) => ({
  kind: 'sink',
  side: 0,
  alongMm,
  setbackMm,
  widthMm: 500,
  depthMm: 400,
});

test.each(JOB_NAMES)('the reference job %s gives its parts, or is blocked by name', (name) => {
  const { expect: wanted } = readJob(name);
  const project = projectOfJob(name);
  if (wanted.refusedNaming) return expect(blockage(project)).toContain(wanted.refusedNaming);
  expect(blockage(project)).toBeUndefined();
  const parts = cutList(project).flatMap(topsOf);
  expect(
    parts.map(({ edges, box, cutouts }) => [
      widthOf(box),
      heightOf(box),
      sum(edges, lengthOf),
      cutouts.length + 1,
    ]),
  ).toEqual(
    wanted.parts.map((loops) =>
      [loops[0].box[2], loops[0].box[3], loops[0].perimeter, loops.length].map((value) =>
        expect.closeTo(value, 1),
      ),
    ),
  );
});

describe('allowances', () => {
  test('on half of a split side make a step', () => {
    const outline = [
      [0, 0],
      [1000, 0],
      [2000, 0],
      [2000, 600],
      [0, 600],
      [0, 0],
    ];
    expect(finished({ outline, sides: { 0: { allowanceMm: 30 } } }).parts[0].areaMm2).toBeCloseTo(1_230_000);
  });

  test('extend a neighbouring arc along its own circle', () => {
    const { edges } = finished({
      outline: rectangle(3000, 600),
      sides: { 0: { radiusMm: 2500, bulge: 'right' }, 1: { allowanceMm: 500 } },
    });
    expect(edges[0].to).toEqual({ x: expect.closeTo(3500), y: expect.closeTo(500) });
  });

  test('that swallow a side are a fault', () => {
    expect(messages({ outline: rectangle(2000, 40), sides: { 0: { allowanceMm: -50 } } })).toEqual([
      expect.stringContaining('-50 mm on side A does not fit'),
    ]);
  });
});

describe('corners', () => {
  test('radii that meet leave no edge between them', () => {
    const { edges, faults } = finished({
      outline: rectangle(2000, 600),
      corners: { 1: { radiusMm: 300 }, 2: { radiusMm: 300 } },
    });
    expect([faults, edges.length, signedArea(edges)]).toEqual([
      [],
      5,
      expect.closeTo(1700 * 600 + (Math.PI * 300 ** 2) / 2),
    ]);
  });

  test('a radius may take a whole side, and four may make a circle', () => {
    expect(finished({ outline: rectangle(2000, 600), corners: { 1: { radiusMm: 600 } } }).edges).toHaveLength(
      4,
    );
    const round = finished({
      outline: rectangle(600, 600),
      corners: Object.fromEntries([0, 1, 2, 3].map((i) => [i, { radiusMm: 300 }])),
    });
    expect([round.faults, signedArea(round.parts[0].edges)]).toEqual([
      [],
      expect.closeTo(Math.PI * 300 ** 2),
    ]);
  });

  test('radii that overlap are a fault', () => {
    expect(
      messages({ outline: rectangle(2000, 600), corners: { 1: { radiusMm: 300 }, 2: { radiusMm: 301 } } }),
    ).toEqual(['The radius at corner B/C does not fit: 601 mm would come off side B, which is 600 mm long.']);
  });
});

describe('seams', () => {
  test('snap to the finished inside corner, or to where its radius starts, from either end', () => {
    const sides = { 2: { allowanceMm: 25 }, 3: { allowanceMm: 25 } };
    expect(sizes(finished({ outline: L, sides, seams: [{ side: 2, alongMm: 2400 }] }))).toEqual([
      [2375, 625],
      [625, 2000],
    ]);
    for (const seam of [
      { side: 2, alongMm: 2400 },
      { side: 0, alongMm: 600 },
    ]) {
      expect(sizes(finished({ outline: L, corners: { 3: { radiusMm: 10 } }, seams: [seam] }))).toEqual([
        [2390, 600],
        [610, 2000],
      ]);
    }
    expect(sizes(finished({ outline: L, seams: [{ side: 2, alongMm: 2380 }] }))).toEqual([
      [2380, 600],
      [620, 2000],
    ]);
  });

  test('two from one inside corner leave a block, and one that meets another ends there', () => {
    const corner = { side: 2, alongMm: 2400 };
    expect(sizes(finished({ outline: L, seams: [corner, { side: 3, alongMm: 0 }] }))).toEqual([
      [2400, 600],
      [600, 1400],
      [600, 600],
    ]);
    expect(sizes(finished({ outline: L, seams: [corner, { side: 1, alongMm: 200 }] }))).toEqual([
      [600, 2000],
      [2400, 400],
      [2400, 200],
    ]);
  });

  test('cross an arc, a radius and a circle', () => {
    expect(
      finished({
        outline: rectangle(3000, 600),
        sides: { 0: { radiusMm: 5000, bulge: 'right' } },
        seams: [{ side: 2, alongMm: 1000 }],
      }).parts,
    ).toHaveLength(2);
    expect(
      sizes(
        finished({
          outline: rectangle(3000, 600),
          corners: { 0: { radiusMm: 300 } },
          seams: [{ side: 0, alongMm: 100 }],
        }),
      )[0],
    ).toEqual([2900, 600]);
    const half = { radiusMm: 450, bulge: 'right' };
    expect(
      sizes(
        finished({
          outline: [
            [0, 0],
            [900, 0],
            [0, 0],
          ],
          sides: { 0: half, 1: half },
          seams: [{ side: 0, alongMm: 450 }],
        }),
      ),
    ).toEqual([
      [450, 900],
      [450, 900],
    ]);
  });

  test.each([[[0]], [[3000]], [[3500]], [[1000, 1000]]])(
    'at %j along a side of 3000 are a fault',
    (places) => {
      expect(
        messages({ outline: rectangle(3000, 600), seams: places.map((alongMm) => ({ side: 0, alongMm })) }),
      ).toEqual([expect.stringContaining('The seam from side A')]);
    },
  );
});

describe('back splashes', () => {
  const splash = { edge: 'backsplash', splashMm: 100 };
  const cut = (job) => splashesOf(finished(job)).map(({ box }) => widthOf(box));

  test('the shorter gives way in a sharp wall corner, at each end if need be', () => {
    expect(cut({ outline: rectangle(500, 600), sides: { 0: splash, 1: splash, 3: splash } })).toEqual([
      460, 600, 600,
    ]);
    expect(cut({ outline: rectangle(600, 600), sides: { 0: splash, 1: splash } })).toEqual([600, 580]);
  });

  test('stop at a radius, are not split by a seam, and keep their length round a pillar', () => {
    expect(
      cut({
        outline: L,
        sides: { 0: splash, 5: splash },
        corners: { 0: { radiusMm: 50 } },
        seams: [{ side: 0, alongMm: 1500 }],
      }),
    ).toEqual([2950, 1950]);
    expect(cut({ outline: L, sides: { 2: splash, 3: splash } })).toEqual([2400, 1400]);
  });
});

describe('cut-outs', () => {
  const top = (...cutouts) => ({ outline: rectangle(3000, 600), cutouts });

  test('that touch the edge or each other, or lie outside, are faults', () => {
    expect(messages(top(sink(1000, 200)))).toEqual(['Sink reaches the edge of the stone.']);
    expect(messages(top(sink(4000)))).toEqual(['Sink lies outside the stone.']);
    expect(messages(top(sink(1000), sink(1500)))).toEqual(['Sink 2 touches the sink 1.']);
    expect(
      messages(top(sink(1000), { kind: 'hole', side: 0, alongMm: 1000, setbackMm: 300, diameterMm: 35 })),
    ).toEqual(['Hole touches the sink.']);
  });

  test('with under 50 mm of stone beside them, or still at their starting size, are doubts', () => {
    const doubts = (job) =>
      doubtsOf(finished(job))
        .filter(({ kind }) => kind !== 'guess')
        .map(wordFinding);
    expect(doubts(top(sink(1000, 50)))).toEqual([]);
    expect(doubts(top(sink(1000, 160)))).toEqual(['Only 40 mm of stone is left beside the sink.']);
    expect(doubts(top({ kind: 'hob', side: 0, alongMm: 1000, setbackMm: 55 }))).toEqual([
      'Hob is still at its starting size, 560 × 490 mm.',
    ]);
  });
});

describe('any sound piece', () => {
  const kinds = [
    'length',
    'angle',
    'curve',
    'edge',
    'allowance',
    'treatment',
    'treatment',
    'cutout',
    'seam',
    'seam',
    'cornerSeam',
    'notch',
    'mirror',
    'turn',
  ];
  const soundPiece = anyRecipe(kinds, 14).map((recipe) =>
    cook(recipe, (piece) => cutPiece(piece, { thicknessMm: 20 }).faults.length === 0),
  );

  test('has closed parts with no zero-length edge, whose areas sum to the whole, and each cut-out in exactly one', () => {
    assert(
      property(soundPiece, (piece) => {
        const cut = cutPiece(piece, { thicknessMm: 20 });
        const [{ edges, cutouts }, parts] = [cut, topsOf(cut)];
        expect(parts).toHaveLength(piece.seams.length + 1);
        for (const part of parts) {
          expect(part.areaMm2).toBeGreaterThan(0);
          part.edges.forEach((edge, index) => {
            expect(chordOf(edge)).toBeGreaterThan(0.005);
            expect(distance(edge.to, around(part.edges, index, 1).from)).toBeLessThan(1e-7);
          });
        }
        expect(sum(parts, (part) => signedArea(part.edges))).toBeCloseTo(signedArea(edges), 0);
        for (const placed of cutouts) {
          const holders = parts.filter((part) => part.cutouts.includes(placed));
          expect(holders).toHaveLength(1);
          expect(placed.loop.every(({ from }) => encloses(holders[0].edges, from))).toBe(true);
        }
      }),
    );
  });

  test('has the same quantities mirrored', () => {
    const quantities = (piece) => {
      const { parts, faults } = cutPiece(piece, { thicknessMm: 20 });
      const edges = parts.flatMap((part) => part.edges);
      const edgeWork = ['plain', 'polished', 'mitre45', 'backsplash'].map((kind) =>
        sum(edges, (edge) => (edge.finish === kind ? lengthOf(edge) : 0)),
      );
      return [faults.length, ...parts.map((part) => signedArea(part.edges, 64) / 1000), ...edgeWork];
    };
    assert(
      property(soundPiece, (piece) => {
        expect(quantities(edited(piece, mirrorPiece))).toEqual(
          quantities(piece).map((value) => expect.closeTo(value, 2)),
        );
      }),
    );
  });
});
