import { wordFinding } from '@/lib/drawing/checks/findings';
import { signedArea } from '@/lib/geometry/loop';
import { lengthOf, radiusOf } from '@/lib/geometry/span';
import { cutOf, faultsOf, L_OUTLINE as L, sizesOf } from '@/testing/cut-jobs';
import { rectangle } from '@/testing/jobs';

import { doubtsOf } from './doubts';

const sizes = ({ parts }) => sizesOf(parts);
const sink = (alongMm, setbackMm = 90) => ({
  kind: 'sink',
  side: 0,
  alongMm,
  setbackMm,
  widthMm: 500,
  depthMm: 400,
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
    expect(cutOf({ outline, sides: { 0: { allowanceMm: 30 } } }).parts[0].areaMm2).toBeCloseTo(1_230_000);
  });

  test('extend a neighbouring arc along its own circle', () => {
    const { edges } = cutOf({
      outline: rectangle(3000, 600),
      sides: { 0: { radiusMm: 2500, bulge: 'right' }, 1: { allowanceMm: 500 } },
    });
    expect(edges[0].to).toEqual({ x: expect.closeTo(3500), y: expect.closeTo(500) });
  });

  test('move a bowed front about its centre, and its neighbours meet it', () => {
    for (const [bulge, radius] of [
      ['right', 5030],
      ['left', 4970],
    ]) {
      const { edges, faults } = cutOf({
        outline: rectangle(3000, 600),
        sides: { 0: { radiusMm: 5000, bulge, allowanceMm: 30 } },
      });
      expect([faults, radiusOf(edges[0]), edges[0].from.x, edges[0].to.x]).toEqual([
        [],
        expect.closeTo(radius),
        expect.closeTo(0),
        expect.closeTo(3000),
      ]);
    }
  });

  test('keep a half-round end tangent, and a circle round', () => {
    const [over, half] = [{ allowanceMm: 30 }, { radiusMm: 300, bulge: 'right', allowanceMm: 30 }];
    const bar = cutOf({ outline: rectangle(2000, 600), sides: { 0: over, 1: half, 2: over } });
    expect([bar.edges.length, signedArea(bar.edges)]).toEqual([
      4,
      expect.closeTo(2000 * 660 + (Math.PI * 330 ** 2) / 2),
    ]);
    expect(sizes(cutOf({ outline: rectangle(2000, 600), sides: { 1: half } }))).toEqual([[2330, 600]]);
    const circle = (side) => ({
      outline: [
        [0, 0],
        [600, 0],
        [0, 0],
      ],
      sides: { 0: side, 1: side },
    });
    expect(sizes(cutOf(circle(half)))).toEqual([[660, 660]]);
    expect(faultsOf(circle({ ...half, allowanceMm: -400 }))).toEqual([
      expect.stringContaining('does not fit'),
    ]);
  });

  test('that swallow a side are a fault', () => {
    expect(faultsOf({ outline: rectangle(2000, 40), sides: { 0: { allowanceMm: -50 } } })).toEqual([
      expect.stringContaining('-50 mm on side A does not fit'),
    ]);
  });
});

describe('corners', () => {
  test('radii that meet leave no edge between them', () => {
    const { edges, faults } = cutOf({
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
    expect(cutOf({ outline: rectangle(2000, 600), corners: { 1: { radiusMm: 600 } } }).edges).toHaveLength(4);
    const round = cutOf({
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
      faultsOf({ outline: rectangle(2000, 600), corners: { 1: { radiusMm: 300 }, 2: { radiusMm: 301 } } }),
    ).toEqual(['The radius at corner B/C does not fit: 601 mm would come off side B, which is 600 mm long.']);
  });
});

describe('seams', () => {
  test('snap to the finished inside corner, or to where its radius starts, from either end', () => {
    const sides = { 2: { allowanceMm: 25 }, 3: { allowanceMm: 25 } };
    expect(sizes(cutOf({ outline: L, sides, seams: [{ side: 2, alongMm: 2400 }] }))).toEqual([
      [2375, 625],
      [625, 2000],
    ]);
    for (const seam of [
      { side: 2, alongMm: 2400 },
      { side: 0, alongMm: 600 },
    ]) {
      expect(sizes(cutOf({ outline: L, corners: { 3: { radiusMm: 10 } }, seams: [seam] }))).toEqual([
        [2390, 600],
        [610, 2000],
      ]);
    }
    expect(sizes(cutOf({ outline: L, seams: [{ side: 2, alongMm: 2380 }] }))).toEqual([
      [2380, 600],
      [620, 2000],
    ]);
  });

  test.each([
    { side: 0, alongMm: 700 },
    { side: 2, alongMm: 2300 },
  ])('stay where they were typed beside an overhang: %j', (seam) => {
    const { seams, faults } = cutOf({ outline: L, sides: { 3: { allowanceMm: 300 } }, seams: [seam] });
    expect([faults, seams[0].from.x, lengthOf(seams[0])]).toEqual([
      [],
      expect.closeTo(700),
      expect.closeTo(2000),
    ]);
  });

  test('two from one inside corner leave a block, and one that meets another ends there', () => {
    const corner = { side: 2, alongMm: 2400 };
    expect(sizes(cutOf({ outline: L, seams: [corner, { side: 3, alongMm: 0 }] }))).toEqual([
      [2400, 600],
      [600, 1400],
      [600, 600],
    ]);
    expect(sizes(cutOf({ outline: L, seams: [corner, { side: 1, alongMm: 200 }] }))).toEqual([
      [600, 2000],
      [2400, 400],
      [2400, 200],
    ]);
  });

  test('cross an arc, a radius and a circle', () => {
    expect(
      cutOf({
        outline: rectangle(3000, 600),
        sides: { 0: { radiusMm: 5000, bulge: 'right' } },
        seams: [{ side: 2, alongMm: 1000 }],
      }).parts,
    ).toHaveLength(2);
    expect(
      sizes(
        cutOf({
          outline: rectangle(3000, 600),
          corners: { 0: { radiusMm: 300 } },
          seams: [{ side: 0, alongMm: 100 }],
        }),
      )[0],
    ).toEqual([2900, 600]);
    const half = { radiusMm: 450, bulge: 'right' };
    expect(
      sizes(
        cutOf({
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
        faultsOf({ outline: rectangle(3000, 600), seams: places.map((alongMm) => ({ side: 0, alongMm })) }),
      ).toEqual([expect.stringContaining('The seam from side A')]);
    },
  );
});

describe('cut-outs', () => {
  const top = (...cutouts) => ({ outline: rectangle(3000, 600), cutouts });

  test('that touch the edge or each other, or lie outside, are faults', () => {
    expect(faultsOf(top(sink(1000, 200)))).toEqual(['Sink reaches the edge of the stone.']);
    expect(faultsOf(top(sink(4000)))).toEqual(['Sink lies outside the stone.']);
    expect(faultsOf(top(sink(1000), sink(1500)))).toEqual(['Sink 2 touches sink 1.']);
    expect(
      faultsOf(top(sink(1000), { kind: 'hole', side: 0, alongMm: 1000, setbackMm: 300, diameterMm: 35 })),
    ).toEqual(['Hole touches the sink.']);
  });

  test('still at their starting size are doubts', () => {
    const doubts = (job) =>
      doubtsOf(cutOf(job))
        .filter(({ kind }) => kind !== 'guess')
        .map(wordFinding);
    expect(doubts(top(sink(1000, 50)))).toEqual([]);
    expect(doubts(top({ kind: 'hob', side: 0, alongMm: 1000, setbackMm: 55 }))).toEqual([
      'Hob is still at its starting size, 560 × 490 mm.',
    ]);
  });
});
