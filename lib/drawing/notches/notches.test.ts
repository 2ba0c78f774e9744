import { assert, boolean, constantFrom, integer, nat, property, shuffledSubarray } from 'fast-check';

import { chordOf } from '@/lib/geometry/span';
import { refuse } from '@/lib/model/outcome';
import { pieceSchema } from '@/lib/model/piece';
import { cutPiece } from '@/lib/parts/cut-piece';
import { edited, pieceOf, rectangle } from '@/testing/jobs';
import { anyRecipe, cook } from '@/testing/random-pieces';

import { notchedOutline } from './notched-outline';
import { wordFinding } from '../checks/findings';
import { curveSide } from '../edits/curve';
import { addCutout } from '../edits/cutouts';
import { setAllowance, setEdge, setTreatment } from '../edits/finishes';
import { lossesBetween } from '../edits/losses';
import { measureAngle, measureDiagonal, measureSide } from '../edits/measure';
import { addCornerNotch, addNotch, countNotchFrom, measureStretch, sizeNotch } from '../edits/notches';
import { deleteSide } from '../edits/outline';
import { notchToSides, removeNotch } from '../edits/remove-notch';
import { addCornerSeam, addSeam, turnCornerSeam } from '../edits/seams';
import { addJoint, setStop } from '../edits/splash';
import { copyPiece, mirrorPiece } from '../edits/whole-piece';
import { solveOutline } from '../solve/solve-outline';

const PILLAR = { alongMm: 500, widthMm: 300, depthMm: 100 };

const round = (mm) => Math.round(mm * 100) / 100 + 0;
const idOf = (piece, index) => piece.segments[index].id;
const cut = (piece) => cutPiece(piece, { thicknessMm: 20 });
const edgesOf = (piece) => notchedOutline(piece).edges;
const edge = (piece, letter) => edgesOf(piece).find((each) => each.letter === letter);
const lengths = (piece) => edgesOf(piece).map((each) => round(chordOf(each)));
const points = (spans) => spans.map(({ from }) => [round(from.x), round(from.y)]);
const faults = (piece) => cut(piece).faults.map(wordFinding);

const drawn = pieceOf({ outline: rectangle(3000, 600) });
const [A, B, C, D] = drawn.segments.map(({ id }) => id);
const top = edited(drawn, measureSide(A, 3000), measureSide(B, 600));
const pillared = edited(top, addNotch('notch', A, PILLAR));
const [{ id: pillarId }] = pillared.notches;

test('a notch is lettered after its side, which keeps its length, and can be reopened and removed', () => {
  expect(
    edgesOf(pillared)
      .map(({ letter }) => letter)
      .join(' '),
  ).toBe('A A1 A2 A3 A4 B C D');
  expect(lengths(pillared)).toEqual([500, 100, 300, 100, 2200, 600, 3000, 600]);
  expect(lengths(edited(pillared, sizeNotch(pillarId, { widthMm: 320, depthMm: 140 }))).slice(0, 5)).toEqual([
    500, 140, 320, 140, 2180,
  ]);
  expect(edited(pillared, removeNotch(pillarId))).toEqual(top);
});

test('the solver never sees a notch, whatever the order of entry', () => {
  const measures = [
    measureSide(A, 3000),
    measureSide(B, 600),
    measureSide(C, 3007),
    measureAngle(C, 88),
    measureDiagonal(A, C, 3061),
  ];
  const notch = addNotch('notch', A, { ...PILLAR, depthMm: 300 });
  assert(
    property(shuffledSubarray([...measures, notch], { minLength: 6 }), (edits) => {
      const piece = edited(drawn, ...edits);
      expect(points(solveOutline(piece).sides)).toEqual(
        points(solveOutline(edited(drawn, ...measures)).sides),
      );
      expect(points(edgesOf(piece)).slice(0, 6)).toEqual([
        [0, 0],
        [500, 0],
        [500, 300],
        [800, 300],
        [800, 0],
        [3000, 0],
      ]);
    }),
  );
});

test('two depths stay at their cheeks in a copy, in a mirror, and counted from the other end', () => {
  const tapered = edited(pillared, sizeNotch(pillarId, { farDepthMm: 130 }));
  const turned = edited(tapered, countNotchFrom(pillarId, true));
  expect(turned.notches[0]).toMatchObject({ alongMm: 2200, depthMm: 130, farDepthMm: 100 });
  for (const piece of [tapered, turned, edited(tapered, copyPiece('Copy')), edited(tapered, mirrorPiece)])
    expect(lengths(piece)).toEqual([500, 100, 301.5, 130, 2200, 600, 3000, 600]);
});

test('a size that was not typed is a guess, and so is every size of a copy', () => {
  const guessed = (piece) => notchedOutline(piece).notches[0].guessed;
  expect(guessed(edited(top, addNotch('notch', A, { alongMm: 500 })))).toEqual(['widthMm', 'depthMm']);
  expect([guessed(pillared), guessed(edited(pillared, copyPiece('Copy'))).length]).toEqual([[], 3]);
});

describe('a corner notch', () => {
  const sill = edited(
    top,
    addCornerNotch(A, { beforeMm: 150, afterMm: 50 }),
    addCornerNotch(B, { beforeMm: 60, afterMm: 150 }),
  );

  test('takes a length off each side', () => {
    expect(lengths(sill)).toEqual([2890, 150, 60, 450, 3000, 450, 50, 150]);
    expect(lossesBetween(top, sill)).toEqual([]);
  });

  test('leaves no corner for a diagonal, and goes with either of its sides', () => {
    expect(() => edited(sill, measureDiagonal(A, C, 3059))).toThrow('no diagonal can run to it');
    expect([A, B, C, D].map((id) => edited(sill, deleteSide(id)).notches.length)).toEqual([0, 1, 2, 1]);
  });

  test('lets the stretch between two of them give the side', () => {
    const bare = { ...sill, segments: drawn.segments };
    expect(
      chordOf(solveOutline(edited(bare, measureStretch(edge(bare, 'A').stretch, 1200))).sides[2]),
    ).toBeCloseTo(1310);
  });
});

describe('stretches', () => {
  const two = edited(
    drawn,
    addNotch('notch', A, PILLAR),
    addNotch('bump-out', A, { widthMm: 900, depthMm: 150 }),
  );
  const stretch = (letter, mm) => measureStretch(edge(two, letter).stretch, mm);
  const walked = edited(two, stretch('A', 520), stretch('A4', 1000), stretch('A8', 780));

  test('stand in for the whole side, and place the notches between them', () => {
    expect(lengths(walked)).toEqual([520, 100, 300, 100, 1000, 150, 900, 150, 780, 600, 3500, 600]);
    expect([
      solveOutline(walked).sides[0].fixed,
      ...notchedOutline(walked).notches.map(({ guessed }) => guessed),
    ]).toEqual([true, [], []]);
  });

  test('neither lose nor make up a side’s length when a notch is counted from the other end', () => {
    const [first, second] = two.notches.map(({ id }) => id);
    const short = edited(two, stretch('A4', 1000), sizeNotch(second, { alongMm: 1800 }));
    const refusal = refuse('Measure the whole of side A first, then count from its other end.');
    expect(countNotchFrom(first, true)(walked)).toEqual(refusal);
    expect(countNotchFrom(second, true)(short)).toEqual(refusal);
    for (const edits of [
      [countNotchFrom(second, true)],
      [measureSide(A, 3500), countNotchFrom(first, true)],
    ]) {
      const turned = edited(walked, ...edits);
      expect([lengths(turned), faults(turned)]).toEqual([lengths(walked), []]);
    }
  });

  test('give way to the whole side, and are at fault if they miss it by over 3 mm', () => {
    const near = edited(walked, measureSide(A, 3503));
    expect([faults(near), lengths(near)[10]]).toEqual([[], 3503]);
    expect(faults(edited(walked, measureSide(A, 3504)))).toEqual([
      'A stretch of side A was measured as 780 mm, but the side and its notches make it 784 mm.',
    ]);
  });

  test('still hold when further notches go into them', () => {
    const more = edited(walked, addNotch('notch', A, { ...PILLAR, alongMm: 1000 }), addCornerNotch(B));
    expect([faults(more), chordOf(solveOutline(more).sides[0])]).toEqual([[], 3500]);
  });

  test('leave the side and the other notch as they were when a notch is removed', () => {
    expect(lengths(edited(walked, removeNotch(two.notches[0].id))).slice(0, 5)).toEqual([
      1820, 150, 900, 150, 780,
    ]);
  });
});

describe("a notch's edges", () => {
  const work = (piece, field) =>
    edgesOf(piece)
      .slice(0, 5)
      .map(({ segment }) => segment[field]);

  test("take their side's fitting gap, and only a bump-out's take its overhang", () => {
    const allowances = (kind, mm) =>
      work(edited(top, addNotch(kind, A, PILLAR), setAllowance(A, mm)), 'allowanceMm');
    expect(allowances('notch', -3)).toEqual([-3, -3, -3, -3, -3]);
    expect(allowances('notch', 20)).toEqual([20, undefined, undefined, undefined, 20]);
    expect(allowances('bump-out', 20)).toEqual([20, 20, 20, 20, 20]);
  });

  test('follow their side unless given their own finish or gap', () => {
    const [cheek, back] = ['A1', 'A2'].map((letter) => edge(pillared, letter).segment.id);
    const own = edited(
      pillared,
      setAllowance(A, -3),
      setAllowance(cheek, 0),
      setEdge(back, 'polished', 0),
      setEdge(A, 'backsplash', 100),
    );
    const stored = pieceSchema.parse(JSON.parse(JSON.stringify(own)));
    expect(work(stored, 'backsplashHeightMm')).toEqual([100, 100, undefined, 100, 100]);
    expect(work(stored, 'allowanceMm')).toEqual([-3, undefined, -3, -3, -3]);
  });

  test('take radii, but no angle or curve', () => {
    const { id } = edge(pillared, 'A2').segment;
    const rounded = cut(edited(pillared, setTreatment(id, { kind: 'radius', sizeMm: 10 })));
    expect(points(rounded.edges.filter(({ sweep }) => sweep))).toEqual([[500, 90]]);
    for (const edit of [measureAngle(id, 271), curveSide(id), curveSide(A)])
      expect(() => edited(pillared, edit)).toThrow('ordinary sides');
  });

  test('carry the holes and seams that are placed from them', () => {
    const { id } = edge(pillared, 'A2').segment;
    const placed = edited(
      pillared,
      addCutout('hole', id, { alongMm: 150 }),
      addCornerSeam(id),
      sizeNotch(pillarId, { alongMm: 700, depthMm: 120 }),
    );
    expect(cut(placed).cutouts[0].centre).toEqual({ x: 850, y: 180 });
    const seamEnd = (piece) => cut(piece).seams.map(({ to }) => [round(to.x), round(to.y)]);
    expect([seamEnd(placed), seamEnd(edited(placed, turnCornerSeam(placed.seams[0].id)))]).toEqual([
      [[0, 120]],
      [[700, 600]],
    ]);
    expect(points(cut(edited(pillared, addSeam({ sideId: A, alongMm: 650, fromEnd: false }))).seams)).toEqual(
      [[650, 100]],
    );
  });
});

describe('beside a cheek', () => {
  const splashed = edited(pillared, setEdge(A, 'backsplash', 100));
  const strips = (piece) =>
    cut(piece)
      .parts.slice(1)
      .map(({ box }) => round(box.maxX));

  test('a joint parts the strip on its own wall, and not the one that laps past the pillar', () => {
    expect(strips(splashed)).toEqual([500, 80, 340, 80, 2200]);
    expect(strips(edited(splashed, addJoint(A, { alongMm: 815, fromEnd: false })))).toEqual([
      500, 80, 340, 80, 15, 2185,
    ]);
  });

  test('a stop in the fitting gap leaves the strip on the pillar as ordinary sides would', () => {
    const stopped = edited(
      splashed,
      setAllowance(A, -3),
      setStop(A, 'start', { alongMm: 498, fromEnd: false }),
    );
    expect(strips(stopped)).toEqual(strips(edited(stopped, notchToSides(pillarId))));
  });
});

test('a notch that does not fit is stored, and is a fault until it does', () => {
  const beyond = edited(drawn, addNotch('notch', A, { ...PILLAR, alongMm: 2900 }));
  expect(faults(beyond)).toEqual([
    'Notch does not fit: it reaches 3200 mm along side A, which is 3000 mm long.',
  ]);
  expect(faults(edited(beyond, measureSide(A, 3600)))).toEqual([]);
  expect(faults(edited(pillared, addNotch('notch', A, { ...PILLAR, alongMm: 800 })))).toEqual([
    'Notch 2 touches notch 1.',
  ]);
  expect(faults(edited(pillared, sizeNotch(pillarId, { depthMm: 600 })))).toEqual([
    'Notch does not fit: it reaches another edge of the stone.',
  ]);
  expect(() => edited(pillared, sizeNotch(pillarId, { widthMm: 0 }))).toThrow('between 1 and 20,000');
});

describe('a notch made into ordinary sides', () => {
  test('is measured as it was, and takes an angle', () => {
    const sides = edited(pillared, notchToSides(pillarId));
    expect(sides.segments.map(({ measuredMm }) => measuredMm).slice(0, 5)).toEqual([
      500, 100, 300, 100, 2200,
    ]);
    expect(lossesBetween(pillared, sides)).toEqual(['the length of side A, 3000 mm']);
    expect(solveOutline(edited(sides, measureAngle(idOf(sides, 1), 92))).sides[1].cornerDeg).toBeCloseTo(92);
  });

  test('says that it clears a diagonal to the corner that it took away', () => {
    const notched = edited(top, measureDiagonal(A, C, 3065), addCornerNotch(A));
    const sides = edited(notched, notchToSides(notched.notches[0].id));
    expect(lossesBetween(notched, sides)).toContain('the diagonal of 3065 mm');
    expect(points(edgesOf(sides))).toEqual(points(edgesOf(notched)));
  });

  test('says that it clears a seam that its slanted back would turn', () => {
    const seamed = edited(
      pillared,
      sizeNotch(pillarId, { farDepthMm: 130 }),
      addSeam({ sideId: A, alongMm: 650, fromEnd: false }),
    );
    expect(lossesBetween(seamed, edited(seamed, notchToSides(pillarId)))).toContain('a seam');
  });

  test.each([
    [497, 170],
    [803, 170],
    [650, 108],
    [790, 170],
  ])('says that it clears a seam at %d that a far depth of %d would move', (alongMm, farDepthMm) => {
    const seamed = edited(
      pillared,
      sizeNotch(pillarId, { farDepthMm }),
      addSeam({ sideId: A, alongMm, fromEnd: false }),
    );
    expect(lossesBetween(seamed, edited(seamed, notchToSides(pillarId)))).toContain('a seam');
  });

  test('is cut the same, and so is a copy, whatever else is on the piece', () => {
    const shapeOf = (piece) =>
      cut(piece)
        .parts.map(({ edges, cutouts, areaMm2 }) => [
          Math.round(Math.round(areaMm2) / 2000),
          // The edge under a splash is cut plain, and the strips are parts of their own.
          edges.map(({ finish }) => (finish === 'backsplash' ? 'plain' : finish)).sort(),
          cutouts.length,
        ])
        .sort();
    const sound = (piece) => cut(piece).faults.length === 0;
    assert(
      property(
        anyRecipe(),
        nat(),
        boolean(),
        constantFrom('notch', 'bump-out'),
        integer({ min: 50, max: 300 }),
        (recipe, place, corner, kind, mm) => {
          const plain = cook(recipe, sound);
          const id = idOf(plain, place % plain.segments.length);
          const add = corner
            ? addCornerNotch(id, { afterMm: mm })
            : addNotch(kind, id, {
                alongMm: mm,
                widthMm: 90,
                depthMm: 50,
                farDepthMm: 70,
              });
          if (!add(plain, () => 'tried').ok) return;
          const piece = edited(plain, add);
          if (!sound(piece)) return;
          for (const edit of [notchToSides(piece.notches.at(-1).id), copyPiece('Copy')]) {
            const after = edited(piece, edit);
            // Only a slanted back has no side to give a seam.
            if (!corner && after.seams.length < piece.seams.length)
              expect(lossesBetween(piece, after)).toContain('a seam');
            else expect(shapeOf(after)).toEqual(shapeOf(piece));
          }
        },
      ),
    );
  });
});
