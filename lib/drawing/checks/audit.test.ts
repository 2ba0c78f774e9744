import { plus } from '@/lib/geometry/point';
import { moveSpan } from '@/lib/geometry/span';
import { cutPiece } from '@/lib/parts/cut-piece';
import { cutOf, L_OUTLINE } from '@/testing/cut-jobs';
import { edited, pieceOf, rectangle } from '@/testing/jobs';

import { auditOutline } from './audit';
import { auditPlaces } from './audit-places';
import { wordFinding } from './findings';
import { addCornerNotch } from '../edits/notches';

const drawn = pieceOf({
  outline: rectangle(3000, 600),
  measure: [
    { side: 0, mm: 3000 },
    { side: 1, mm: 600 },
    { corner: 1, legsMm: [300, 400], acrossMm: 500 },
    { diagonal: [0, 2], mm: Math.hypot(3000, 600) },
    { notch: 2, alongMm: 400, widthMm: 250, depthMm: 100, farDepthMm: 130 },
  ],
  sides: { 0: { allowanceMm: 30 }, 1: { radiusMm: 400, bulge: 'right' } },
  cutouts: [{ kind: 'sink', side: 0, alongMm: 700, setbackMm: 90, widthMm: 500, depthMm: 400, radiusMm: 10 }],
  seams: [{ side: 0, alongMm: 1500 }],
});
const result = cutPiece(edited(drawn, addCornerNotch(drawn.segments[3].id, { beforeMm: 80, afterMm: 50 })), {
  thicknessMm: 20,
});

/** The result stays as it is and one entry is changed, as if the solver had got that entry wrong. */
function audited(list, index, patch) {
  const piece = {
    ...result.piece,
    [list]: result.piece[list].with(index, { ...result.piece[list][index], ...patch }),
  };
  return [...auditOutline(piece, result.outline), ...auditPlaces({ ...result, piece })].map(wordFinding);
}

test('a result that holds every entry passes', () =>
  expect([result.faults, audited('seams', 0, {})]).toEqual([[], []]));

test.each([
  ['segments', 0, 'measuredMm', 'length of side A'],
  ['segments', 1, 'radiusMm', 'radius of side B'],
  ['notches', 0, 'alongMm', 'distance of a notch'],
  ['notches', 0, 'widthMm', 'width of a notch'],
  ['notches', 0, 'depthMm', 'depth of a notch'],
  ['notches', 0, 'farDepthMm', 'far depth of a notch'],
  ['notches', 1, 'beforeMm', 'first length of a notch'],
  ['notches', 1, 'afterMm', 'second length of a notch'],
  ['cutouts', 0, 'alongMm', 'distance of a cut-out'],
  ['cutouts', 0, 'setbackMm', 'setback of a cut-out'],
  ['cutouts', 0, 'widthMm', 'width of a cut-out'],
  ['cutouts', 0, 'depthMm', 'depth of a cut-out'],
  ['seams', 0, 'alongMm', 'distance of a seam'],
])('%s[%d].%s is held to 1 mm', (list, index, field, words) => {
  const mm = result.piece[list][index][field];
  expect(audited(list, index, { [field]: mm + 1 })).toEqual([]);
  expect(audited(list, index, { [field]: mm + 1.5 })).toEqual([
    `The ${words} was entered as ${mm + 1.5} mm, but the drawing makes it ${mm} mm.`,
  ]);
});

test('a diagonal is held to 3 mm, and an angle to 0.3°', () => {
  expect(audited('diagonals', 0, { measuredMm: 3062 })).toEqual([]);
  expect(audited('diagonals', 0, { measuredMm: 3063 })).toEqual([expect.stringContaining('3063 mm')]);
  expect(audited('segments', 1, { cornerAngle: { degrees: 90.3 } })).toEqual([]);
  expect(
    audited('segments', 1, { cornerAngle: { legsMm: [300, 400], acrossMm: 502, reflex: false } }),
  ).toEqual(['Corner A/B was measured as 90.48°, but the other measurements make it 90°.']);
});

test('what the result lacks is missed', () => {
  expect(auditPlaces({ ...result, cutouts: [], seams: [] }).map(wordFinding)).toEqual([
    'The distance of a cut-out was entered as 700 mm, but the drawing lacks it.',
    'The distance of a seam was entered as 1500 mm, but the drawing lacks it.',
  ]);
});

test('a snapped seam is held to its corner', () => {
  const cut = cutOf({
    outline: L_OUTLINE,
    sides: { 3: { allowanceMm: 30 } },
    corners: { 3: { radiusMm: 10 } },
    seams: [{ side: 0, alongMm: 604 }],
  });
  expect([cut.faults, cut.seams[0].from.x]).toEqual([[], expect.closeTo(640)]);
  const astray = cut.seams.map((seam) => moveSpan(seam, (point) => plus(point, { x: 2, y: 0 })));
  expect(auditPlaces({ ...cut, seams: astray })).toMatchObject([
    { entered: 604, found: expect.closeTo(642) },
  ]);
  const seams = [{ ...cut.piece.seams[0], alongMm: 606 }];
  expect(auditPlaces({ ...cut, piece: { ...cut.piece, seams } })).toHaveLength(1);
});

test('a stretch is held to 3 mm, also across a notch that was cut into it since', () => {
  const missed = (measuredMm) => {
    const stretches = [{ sideId: drawn.segments[2].id, toId: result.piece.notches[1].id, measuredMm }];
    return auditPlaces({ ...result, piece: { ...result.piece, stretches } }).length;
  };
  expect([2923, 2924].map(missed)).toEqual([0, 1]);
});
