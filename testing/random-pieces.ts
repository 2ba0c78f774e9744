import { array, boolean, constantFrom, integer, nat, record, type Arbitrary } from 'fast-check';

import { composeEdits, type PieceEdit } from '@/lib/drawing/edits/change';
import { measureCheck, takeCheckAsDiagonal } from '@/lib/drawing/edits/check-measure';
import { curveSide, setMajor, setRadius, setRise, straightenSide } from '@/lib/drawing/edits/curve';
import { setOval } from '@/lib/drawing/edits/cutout-work';
import {
  addCutout,
  addTapHole,
  countCutoutFrom,
  moveCutout,
  removeCutout,
  setCutout,
} from '@/lib/drawing/edits/cutouts';
import { setAllowance, setEdge, setTreatment } from '@/lib/drawing/edits/finishes';
import {
  clearAngle,
  clearSide,
  confirmFreeing,
  confirmSide,
  measureAngle,
  measureAngleByLegs,
  measureDiagonal,
  measureRunDepth,
  measureSide,
  removeDiagonal,
} from '@/lib/drawing/edits/measure';
import { joinEnds } from '@/lib/drawing/edits/near-miss';
import {
  addCornerNotch,
  addNotch,
  countNotchFrom,
  measureStretch,
  sizeNotch,
} from '@/lib/drawing/edits/notches';
import {
  closeOutline,
  deleteCorner,
  deleteSide,
  drawMeasured,
  drawTo,
  moveCorner,
  splitSide,
} from '@/lib/drawing/edits/outline';
import { setPieceStone, setQuantity } from '@/lib/drawing/edits/piece-work';
import { notchToSides, removeNotch } from '@/lib/drawing/edits/remove-notch';
import { addCornerSeam, addSeam, countSeamFrom, moveSeam, removeSeam } from '@/lib/drawing/edits/seams';
import { setDrop, setProfile, setSideExtras } from '@/lib/drawing/edits/side-work';
import { addJoint, addSocket, setSplashStone, setStop } from '@/lib/drawing/edits/splash';
import { fitTriangle } from '@/lib/drawing/edits/triangle';
import { mirrorPiece, turnPiece } from '@/lib/drawing/edits/whole-piece';
import { notchedOutline } from '@/lib/drawing/notches/notched-outline';
import type { SolvedSide } from '@/lib/drawing/shapes';
import { isRunFront } from '@/lib/drawing/solve/run-depths';
import { solveOutline } from '@/lib/drawing/solve/solve-outline';
import { traverseOf } from '@/lib/drawing/solve/traverse';
import { pieceFromTemplate, type Template } from '@/lib/drawing/templates';
import { advance, distance } from '@/lib/geometry/point';
import { chordOf, pointAt } from '@/lib/geometry/span';
import { refuse } from '@/lib/model/outcome';
import type { Piece } from '@/lib/model/piece';
import type { Along } from '@/lib/model/work';

import { countingIds } from './ids';

type Dice = { side: SolvedSide; other: SolvedSide; id: string; n: number; flag: boolean };

const along = ({ side, n }: Dice): number => Math.round((chordOf(side) * n) / 1000);

const onWall = (dice: Dice): Along => ({ alongMm: along(dice), fromEnd: dice.flag });
const splashed = (id: string, edit: PieceEdit): PieceEdit =>
  composeEdits(setEdge(id, 'backsplash', 560), edit);

const onAny =
  (
    list: 'notches' | 'cutouts' | 'seams' | 'diagonals',
    n: number,
    edit: (id: string) => PieceEdit,
  ): PieceEdit =>
  (piece, newId) =>
    edit(piece[list][n % piece[list].length]?.id)(piece, newId);

const onAnyNotchEdge =
  (n: number, edit: (edge: SolvedSide) => PieceEdit): PieceEdit =>
  (piece, newId) => {
    const edges = notchedOutline(piece).edges.filter(({ whole }) => whole);
    return edges.length > 0 ? edit(edges[n % edges.length])(piece, newId) : refuse('Nothing is notched.');
  };

/** Every kind of edit, with its numbers taken from `n` (0 to 1000). */
const EDITS = {
  length: ({ id, side, n }) => measureSide(id, Math.round(chordOf(side) * (0.9 + n / 5000))),
  wildLength: ({ id, n }) => measureSide(id, n * 20),
  angle: ({ id, side, n }) => measureAngle(id, (side.cornerDeg ?? 90) + (n - 500) / 250),
  wildAngle: ({ id, n }) => measureAngle(id, n * 0.36),
  legs: ({ id, n }) => measureAngleByLegs(id, [1000, 1000], 1400 + n / 40),
  diagonal: ({ id, side, other, n }) =>
    measureDiagonal(id, other.segment.id, distance(side.from, other.from) + (n - 500) / 50),
  wildDiagonal: ({ id, other, n }) => measureDiagonal(id, other.segment.id, n * 8),
  runDepth:
    ({ n }) =>
    (piece, newId) => {
      const { sides, winding, closed } = solveOutline(piece);
      const front = sides.find((_, at) => closed && isRunFront(traverseOf(sides), at, winding));
      return front
        ? measureRunDepth(front.segment.id, 550 + n / 10)(piece, newId)
        : refuse('There is no back run.');
    },
  confirmSide: ({ id }) => confirmSide(id),
  clearSide: ({ id }) => clearSide(id),
  clearAngle: ({ id }) => clearAngle(id),
  clearDiagonal: ({ n }) => onAny('diagonals', n, removeDiagonal),
  confirmFreeing: () => confirmFreeing,
  check: ({ id, side, other, n }) =>
    measureCheck(id, other.segment.id, distance(side.from, other.from) + (n - 500) / 20),
  takeCheck: () => takeCheckAsDiagonal,
  straighten: ({ id }) => straightenSide(id),
  curve: ({ id }) => curveSide(id),
  radius: ({ id, side, n }) => setRadius(id, chordOf(side) * (0.5 + n / 200)),
  rise: ({ id, n }) => setRise(id, n / 4),
  major: ({ id, flag }) => setMajor(id, flag),
  edge: ({ id, n }) => setEdge(id, (['plain', 'polished', 'mitre45', 'backsplash'] as const)[n % 4], 100),
  profile: ({ id, flag }) =>
    composeEdits(setEdge(id, 'polished', 0), setProfile(id, flag ? 'Ogee' : 'Bevel')),
  drop: ({ id, flag }) => composeEdits(setEdge(id, 'mitre45', 0), setDrop(id, flag ? 900 : 60)),
  extra: ({ id }) => setSideExtras(id, ['Drip groove']),
  stop: (dice) => splashed(dice.id, setStop(dice.id, dice.n % 2 ? 'start' : 'end', onWall(dice))),
  joint: (dice) => splashed(dice.id, addJoint(dice.id, onWall(dice))),
  socket: (dice) =>
    splashed(dice.id, addSocket(dice.id, { ...onWall(dice), aboveMm: 200, widthMm: 140, heightMm: 75 })),
  splashStone: ({ id, flag }) =>
    splashed(id, setSplashStone(id, flag ? { thicknessMm: 12 } : { material: 'Nero' })),
  stone: ({ n, flag }) =>
    setPieceStone(flag ? { thicknessMm: 30 } : { material: ['Nero', 'CARRARA'][n % 2] }),
  quantity: ({ n }) => setQuantity(1 + (n % 3)),
  oval: () => (piece, newId) => setOval(piece.cutouts[0]?.id, true)(piece, newId),
  allowance: ({ id, n, flag }) => setAllowance(id, flag ? n % 40 : -(n % 6)),
  treatment: ({ id, n, flag }) =>
    setTreatment(id, { kind: flag ? 'radius' : 'chamfer', sizeMm: [10, 30, 100, 300][n % 4] }),
  cutout: (dice) => addCutout(dice.flag ? 'sink' : 'hole', dice.id, { alongMm: along(dice) }),
  tap: () => (piece, newId) => addTapHole(piece.cutouts[0]?.id)(piece, newId),
  sizeCutout: ({ n, flag }) =>
    onAny('cutouts', n, (id) =>
      setCutout(id, flag ? { widthMm: 30 + (n % 400) } : { setbackMm: 40 + (n % 100) }),
    ),
  dragCutout: ({ side, n }) =>
    onAny('cutouts', n, (id) => moveCutout(id, advance(pointAt(side, n / 1000), side.outward, -300))),
  cutoutFromEnd: ({ n, flag }) => onAny('cutouts', n, (id) => countCutoutFrom(id, flag)),
  removeCutout: ({ n }) => onAny('cutouts', n, removeCutout),
  moveSeam: ({ n }) => onAny('seams', n, (id) => moveSeam(id, n)),
  seamFromEnd: ({ n, flag }) => onAny('seams', n, (id) => countSeamFrom(id, flag)),
  removeSeam: ({ n }) => onAny('seams', n, removeSeam),
  seam: (dice) => addSeam({ sideId: dice.id, alongMm: along(dice), fromEnd: dice.flag }),
  cornerSeam: ({ id }) => addCornerSeam(id),
  mirror: () => mirrorPiece,
  turn: () => turnPiece,
  drag: ({ id, side, n }) => moveCorner(id, { x: side.from.x + n - 500, y: side.from.y + (n % 100) }),
  split: ({ id, side, n }) => splitSide(id, pointAt(side, n / 1000)),
  notch: (dice) =>
    addNotch(dice.flag ? 'bump-out' : 'notch', dice.id, {
      alongMm: 1 + along(dice),
      widthMm: 150,
      depthMm: 60,
      ...(dice.n % 5 === 0 && { farDepthMm: 85 }),
    }),
  cornerNotch: ({ id, n }) => addCornerNotch(id, { beforeMm: 50, afterMm: 1 + n / 4 }),
  sizeNotch:
    ({ n, flag }) =>
    (piece, newId) => {
      const notch = piece.notches[n % piece.notches.length];
      const size = notch?.kind === 'corner' ? 'afterMm' : flag ? 'widthMm' : 'alongMm';
      return sizeNotch(notch?.id, { [size]: 20 + n / 4 })(piece, newId);
    },
  notchFromEnd: ({ n, flag }) => onAny('notches', n, (id) => countNotchFrom(id, flag)),
  notchToSides: ({ n }) => onAny('notches', n, notchToSides),
  removeNotch: ({ n }) => onAny('notches', n, removeNotch),
  stretch: ({ n }) =>
    onAnyNotchEdge(n, (edge) =>
      edge.stretch
        ? measureStretch(edge.stretch, Math.round(chordOf(edge)) + (n % 3))
        : setAllowance(edge.segment.id, -(n % 6)),
    ),
  notchEdge: ({ n, flag }) =>
    onAnyNotchEdge(n, ({ segment: { id } }) =>
      flag ? setEdge(id, 'polished', 100) : setTreatment(id, { kind: 'radius', sizeMm: 10 }),
    ),
  fromNotch: ({ n, flag }) =>
    onAnyNotchEdge(n, ({ segment: { id }, notch }) =>
      flag && notch ? addCutout('hole', id, { alongMm: 30 }) : addCornerSeam(id),
    ),
  deleteSide: ({ id }) => deleteSide(id),
  deleteCorner: ({ id }) => deleteCorner(id),
  drawTo: ({ n, flag }) => drawTo({ x: n * 3, y: (n * 37) % 2000 }, { curved: flag }),
  drawMeasured: ({ n }) => drawMeasured(1 + n, 45 * (n % 8)),
  close: ({ flag }) => closeOutline(flag),
  join: () => joinEnds,
  triangle: () => fitTriangle,
} satisfies Record<string, (dice: Dice) => PieceEdit>;

export type EditKind = keyof typeof EDITS;
export type Throw = { kind: EditKind; side: number; other: number; n: number; flag: boolean };

export const EVERY_EDIT = Object.keys(EDITS) as EditKind[];

export const editFor =
  ({ kind, n, flag, ...places }: Throw): PieceEdit =>
  (piece, newId) => {
    const { sides } = solveOutline(piece);
    if (sides.length === 0) return refuse('Nothing is drawn.');
    const [side, other] = [places.side, places.other].map((place) => sides[place % sides.length]);
    return EDITS[kind]({ side, other, id: side.segment.id, n, flag })(piece, newId);
  };

export const anyThrow = (kinds: EditKind[] = EVERY_EDIT): Arbitrary<Throw> =>
  record({
    kind: constantFrom(...kinds),
    side: nat(23),
    other: nat(23),
    n: integer({ min: 0, max: 1000 }),
    flag: boolean(),
  });

export type Recipe = { template: Template; throws: Throw[] };

export const anyRecipe = (kinds: EditKind[] = EVERY_EDIT, most = 12): Arbitrary<Recipe> =>
  record({
    template: constantFrom<Template>('rectangle', 'l-shape', 'u-shape', 'circle', 'polygon'),
    throws: array(anyThrow(kinds), { maxLength: most, size: 'max' }),
  });

/** Makes each edit that is not refused and that `keep` agrees to. */
export function cook({ template, throws }: Recipe, keep: (piece: Piece) => boolean = () => true): Piece {
  const newId = countingIds();
  return throws.reduce(
    (piece, each) => {
      const outcome = editFor(each)(piece, newId);
      return outcome.ok && keep(outcome.value) ? outcome.value : piece;
    },
    pieceFromTemplate('project', 'Top', template, newId),
  );
}
