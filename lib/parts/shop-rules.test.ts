import { assert, boolean, integer, property } from 'fast-check';

import { wordFinding } from '@/lib/drawing/checks/findings';
import { rotate, toRadians } from '@/lib/geometry/point';
import { FRESH_SETTINGS } from '@/lib/model/settings';
import { cutOf } from '@/testing/cut-jobs';
import { rectangle } from '@/testing/jobs';

import { shopDoubts } from './shop-rules';

function found(job, { kitchen = true, slabMm = undefined, ...rules } = {}) {
  const cut = cutOf(job);
  expect(cut.faults).toEqual([]);
  return shopDoubts(cut, {
    rules: { ...FRESH_SETTINGS.shopRules, ...rules },
    kitchen,
    slabSizeOf: () => slabMm,
  });
}
const said = (job, shop?) => found(job, shop).map(wordFinding);
const closed = (...figures) =>
  [...figures, ...figures.slice(0, 2)].flatMap((x, at, all) => (at % 2 ? [] : [[x, all[at + 1]]]));

const RUN = { outline: rectangle(2400, 620) };
const L = { outline: closed(0, 0, 2400, 0, 2400, 600, 600, 600, 600, 1500, 0, 1500) };
const sink = (alongMm, setbackMm, more = {}) => ({
  kind: 'sink',
  side: 0,
  alongMm,
  setbackMm,
  widthMm: 500,
  depthMm: 400,
  radiusMm: 10,
  ...more,
});
const hole = (alongMm, setbackMm) => ({ kind: 'hole', side: 0, alongMm, setbackMm, diameterMm: 40 });
const withCutouts = (...cutouts) => ({ ...RUN, cutouts });

describe('narrow stone', () => {
  test.each([
    [[sink(700, 50)], []],
    [[sink(700, 49)], ['Only 49 mm of stone is left beside the sink.']],
    [[sink(700, 90), sink(1245, 90, { kind: 'hob' })], ['Only 45 mm of stone is left beside the hob.']],
    [[sink(700, 90), hole(700, 530)], []],
    [[hole(700, 529), sink(700, 90)], ['Only 19 mm of stone is left beside the sink.']],
    [[hole(700, 580)], []],
    [[hole(700, 599.5)], ['Only 0.5 mm of stone is left beside the hole.']],
    [[hole(700, 300), hole(750, 300)], ['Only 10 mm of stone is left beside hole 2.']],
  ])('is under 50 mm beside a sink or hob, and under 20 beside a hole (case %#)', (cutouts, sentences) =>
    expect(said(withCutouts(...cutouts))).toEqual(sentences),
  );

  const notch = (side, alongMm, depthMm, widthMm = 200) => ({ notch: side, alongMm, widthMm, depthMm });
  test.each([
    ['a finger', { ...RUN, measure: [notch(2, 6, 100)] }, [6]],
    ['a neck behind a notch', { ...RUN, measure: [notch(2, 500, 605)] }, [15]],
    ['a neck between two corners', { ...RUN, measure: [notch(0, 1000, 300), notch(2, 991, 308)] }, [15]],
    [
      'a neck at a point',
      { outline: closed(0, 0, 2400, 0, 2400, 620, 1800, 620, 1200, 12, 600, 620, 0, 620) },
      [12],
    ],
    ['a part', { ...RUN, seams: [{ side: 0, alongMm: 19 }] }, [19]],
    ['a thin point', { outline: closed(0, 0, 2000, 0, 2000, 100) }, [0]],
    [
      'a curved strip',
      {
        outline: closed(500, 0, 0, 500, 0, 485, 485, 0),
        sides: { 0: { radiusMm: 500, bulge: 'right' }, 2: { radiusMm: 485, bulge: 'left' } },
      },
      [15],
    ],
    ['not a slot of air', { ...RUN, measure: [notch(2, 500, 100, 6)] }, []],
    ['not a shallow step', { ...RUN, measure: [notch(2, 500, 4), notch(0, 500, -4)] }, []],
    [
      'not a small radius or chamfer',
      { ...L, corners: { 0: { radiusMm: 3 }, 1: { chamferMm: 2 }, 3: { radiusMm: 6 } } },
      [],
    ],
    [
      'not the tip of a corner shelf',
      { outline: closed(0, 0, 900, 0, 0, 520), corners: { 1: { radiusMm: 3 } } },
      [],
    ],
  ])('is %s, however the piece lies', (_, job, widths) => {
    assert(
      property(integer({ min: 0, max: 359 }), boolean(), (degrees, mirrored) => {
        const outline = job.outline
          .map(([x, y]) => rotate({ x: mirrored && !job.sides ? -x : x, y }, toRadians(degrees)))
          .map(({ x, y }) => [x, y]);
        const narrow = found({ ...job, outline }).filter(({ kind }) => kind === 'narrow');
        expect(narrow.map(({ mm }) => Math.round(mm))).toEqual(widths);
      }),
      { numRuns: 20 },
    );
  });

  test('beside a socket is shown at its side of the plan', () => {
    const splash = { sockets: [{ alongMm: 500, aboveMm: 20, widthMm: 140, heightMm: 70 }] };
    const doubts = found({ ...RUN, sides: { 2: { edge: 'backsplash', splashMm: 100, splash } } });
    expect(doubts).toMatchObject([{ at: { x: 1200, y: 620 }, feature: { kind: 'side' } }]);
    expect(wordFinding(doubts[0])).toBe(
      'Only 10 mm of stone is left beside the socket in the back splash on side C.',
    );
  });
});

test('an inside corner or a sink’s corner is sharp under R5, unless a seam runs through it', () => {
  const rounded = (radiusMm) => ({ ...L, corners: { 3: { radiusMm } } });
  expect(said(L)).toEqual(['Inside corner C/D is sharp, and could start a crack.']);
  expect(said({ ...L, corners: { 3: { chamferMm: 100 } } })).toEqual(said(L));
  expect(said(rounded(4))).toEqual(['Inside corner C/D has a radius of only 4 mm, and could start a crack.']);
  expect(said(rounded(5))).toEqual([]);
  expect(
    said({ ...L, measure: [{ corner: 0, degrees: 88.5 }], seams: [{ side: 2, alongMm: 1800 }] }),
  ).toEqual([]);
  expect(said(withCutouts(sink(700, 90, { radiusMm: 0 })))).toEqual([
    'Each corner of the sink is sharp, and could start a crack.',
  ]);
  expect(said(withCutouts(sink(700, 90, { radiusMm: 0, oval: true }), hole(1500, 300)))).toEqual([]);
});

test('a seam is near within 150 mm of a sink or hob, but not of a hole', () => {
  const seamed = (alongMm) => ({
    ...withCutouts(sink(700, 90), hole(1200, 300)),
    seams: [{ side: 0, alongMm }],
  });
  expect(said(seamed(1010))).toEqual(['A seam runs 60 mm from the sink.']);
  expect(said(seamed(1101))).toEqual([]);
});

test('a part must fit its slab one way or the other, at any angle', () => {
  expect(said({ outline: rectangle(1000, 3200) })).toEqual([]);
  expect(said({ outline: closed(0, 0, 2200, 2200, 1800, 2600, -400, 400) })).toEqual([]);
  const long = {
    outline: rectangle(3300, 620),
    sides: { 2: { edge: 'backsplash', splashMm: 100 } },
    quantity: 3,
  };
  expect(said(long)).toEqual([
    'A part is 3300 × 620 mm, and does not fit a slab of 3200 × 1600 mm.',
    'The back splash on side C is 3300 × 100 mm, and does not fit a slab of 3200 × 1600 mm.',
  ]);
  expect(said(long, { slabMm: [1650, 3300] })).toEqual([]);
  expect(said({ outline: rectangle(1700, 1700) })).toEqual([expect.stringContaining('1700 × 1700')]);
});

test('a part is heavy over 200 kg, less its cut-outs', () => {
  const island = { outline: rectangle(2500, 1000), thicknessMm: 30 };
  expect(said(island)).toEqual(['A part weighs 203 kg.']);
  expect(said({ ...island, cutouts: [sink(700, 90)] })).toEqual([]);
});

test('a piece under 300 mm every way is small, in a kitchen only', () => {
  expect(said({ outline: rectangle(245, 62) })).toEqual([
    'The piece is only 245 × 62 mm. Were centimetres typed?',
  ]);
  expect(said({ outline: rectangle(245, 62) }, { kitchen: false })).toEqual([]);
  expect(said({ outline: rectangle(300, 62) })).toEqual([]);
});

test.each([
  ['besideCutoutMm', withCutouts(sink(700, 30))],
  ['narrowMm', withCutouts(hole(700, 25))],
  ['narrowMm', { outline: rectangle(1000, 15) }],
  ['insideRadiusMm', L],
  ['seamToCutoutMm', { ...withCutouts(sink(700, 90)), seams: [{ side: 0, alongMm: 1010 }] }],
  ['slabLengthMm', { outline: rectangle(3300, 620) }],
  ['slabWidthMm', { outline: rectangle(3300, 620) }],
  ['heavyKg', { outline: rectangle(3000, 1500) }],
  ['smallMm', { outline: rectangle(245, 62) }],
])('0 turns %s off', (rule, job) => {
  expect([found(job).length, found(job, { [rule]: 0 }).length]).toEqual([1, 0]);
});
