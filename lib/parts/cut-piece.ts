import { wholeOf } from '@/lib/drawing/along';
import { auditPlaces } from '@/lib/drawing/checks/audit-places';
import type { Finding } from '@/lib/drawing/checks/findings';
import { notchedOutline } from '@/lib/drawing/notches/notched-outline';
import { placeCutouts } from '@/lib/drawing/place-cutouts';
import type {
  CutEdge,
  CutSide,
  NotchedOutline,
  PlacedCutout,
  PlacedSeam,
  SolvedOutline,
} from '@/lib/drawing/shapes';
import { solveOutline } from '@/lib/drawing/solve/solve-outline';
import { encloses } from '@/lib/geometry/contact';
import { reverseLoop, signedArea } from '@/lib/geometry/loop';
import { selfContact } from '@/lib/geometry/self-contact';
import type { Span } from '@/lib/geometry/span';
import type { Piece } from '@/lib/model/piece';

import { allowanceOf, applyAllowances, asMeasured } from './allowances';
import { apronParts } from './aprons';
import { treatCorners } from './corners';
import { cutoutFaults } from './cutouts';
import { withExtras } from './extras';
import { notchThroughEdge } from './notches';
import { outlined, type Part, type PartShape } from './part';
import { applySeams } from './seams';
import { sideRuns } from './side-runs';
import { splashParts } from './splashes';
import { stoneOf, type Stone } from './stone';

/** Everything that follows from a piece. With a fault, it holds as much as could be worked out. */
export type CutPiece = {
  piece: Piece;
  stone: Stone;
  outline: SolvedOutline;
  notched: NotchedOutline;
  /** One for each of `notched.edges`. */
  sides: CutSide[];
  /** The whole loop, before seams. Empty unless the outline is closed and sound. */
  edges: CutEdge[];
  cutouts: PlacedCutout[];
  seams: PlacedSeam[];
  /** Copy by copy: the tops, largest first, then the aprons and the splashes in the order of their sides. */
  parts: Part[];
  faults: Finding[];
};

/** The parts that the piece's plan shows. */
export const topsOf = ({ parts }: CutPiece): Part[] =>
  parts.filter(({ role, copy }) => role === 'top' && copy === 1);

export const splashesOf = ({ parts }: CutPiece): Part[] => parts.filter(({ role }) => role === 'splash');

/** Gives each call the next number: P01…, and S01… for splashes. */
export function partNumbers(): (role: Part['role']) => string {
  const counts = { P: 0, S: 0 };
  return (role) => {
    const series = role === 'splash' ? 'S' : 'P';
    return series + String(++counts[series]).padStart(2, '0');
  };
}

const LEAST_AREA_MM2 = 1;

function loopFault(loop: Span[], winding: 1 | -1, finished: boolean): Finding | undefined {
  const at = selfContact(loop);
  if (at) return { kind: 'crossing', finished, at };
  if (winding * signedArea(loop) >= LEAST_AREA_MM2) return undefined;
  return { kind: 'no-area', finished, at: loop[0]?.from };
}

function copiesOf(piece: Piece, shapes: PartShape[]): Part[] {
  const nextNumber = partNumbers();
  return Array.from({ length: piece.quantity ?? 1 }, (_, index) => index + 1).flatMap((copy) =>
    shapes.map((shape) => ({
      ...shape,
      piece,
      copy,
      key: copy > 1 ? `${shape.key}#${copy}` : shape.key,
      number: nextNumber(shape.role),
      name: `${piece.name} ${shape.name}`.trim(),
    })),
  );
}

function cut(piece: Piece, stone: Stone): CutPiece {
  const [outline, notched] = [solveOutline(piece), notchedOutline(piece)];
  const [{ winding }, { edges: sides, references }] = [outline, notched];
  const cutouts = placeCutouts(piece.cutouts, references);
  const uncut = (...faults: Finding[]): CutPiece => ({
    piece,
    stone,
    outline,
    notched,
    sides: asMeasured(sides),
    edges: [],
    cutouts,
    seams: [],
    parts: [],
    faults: [...outline.faults, ...notched.faults, ...faults],
  });
  if (!outline.closed) return uncut();
  const unsound = loopFault(outline.sides, winding, false) ?? notchThroughEdge(notched);
  if (unsound) return uncut(unsound);

  const allowed = applyAllowances(sides);
  const treated = treatCorners(allowed.sides);
  if (sides.some((side) => allowanceOf(side) || side.segment.cornerTreatment)) {
    const spoilt = loopFault(treated.edges, winding, true);
    if (spoilt) return uncut(...allowed.faults, ...treated.faults, spoilt);
  }

  const edges = winding === 1 ? treated.edges : reverseLoop(treated.edges);
  const seamed = applySeams(piece.seams, references, sides, edges);
  const tops = seamed.loops
    .map(({ key, edges }): PartShape => {
      const held = cutouts.filter(({ centre }) => seamed.loops.length === 1 || encloses(edges, centre));
      return { key, name: '', role: 'top', stone, ...outlined(edges), cutouts: held };
    })
    .sort((a, b) => Math.round(signedArea(b.edges)) - Math.round(signedArea(a.edges)));
  const runs = sideRuns(edges, sides);
  const [aprons, splashes] = [apronParts(runs, sides, tops, stone), splashParts(runs, stone)];
  const result: CutPiece = {
    piece,
    stone,
    outline,
    notched,
    sides: allowed.sides,
    edges,
    cutouts,
    seams: seamed.seams,
    parts: copiesOf(piece, [...withExtras(tops, piece, sides), ...aprons.parts, ...splashes.parts]),
    faults: [
      ...outline.faults,
      ...notched.faults,
      ...allowed.faults,
      ...treated.faults,
      ...seamed.faults,
      ...cutoutFaults(cutouts, edges, seamed.seams),
      ...aprons.faults,
      ...splashes.faults,
    ],
  };
  return result.faults.length > 0 ? result : { ...result, faults: auditPlaces(result) };
}

/** The material changes no shape, so the parts keep their edges. */
function inMaterial(other: CutPiece, stone: Stone): CutPiece {
  const parts = other.parts.map((part) => ({
    ...part,
    stone: part.role === 'splash' && part.side ? stoneOf(wholeOf(part.side).segment.splash, stone) : stone,
  }));
  return { ...other, stone, parts };
}

/** A quote prices a piece in its own material and in up to three others. */
const STONES_REMEMBERED = 4;
const remembered = new WeakMap<Piece, CutPiece[]>();

/**
 * Measurements → outline → notches → allowances → radii, chamfers, cut-outs → seams → parts, numbered as if the piece were
 * alone. Worked out once for each state of a piece.
 */
export function cutPiece(piece: Piece, projectStone: Stone): CutPiece {
  const [known, stone] = [remembered.get(piece) ?? [], stoneOf(piece, projectStone)];
  const asThick = known.filter((each) => each.stone.thicknessMm === stone.thicknessMm);
  const same = asThick.find((each) => each.stone.material === stone.material);
  if (same) return same;
  const fresh = asThick.length > 0 ? inMaterial(asThick[0], stone) : cut(piece, stone);
  remembered.set(piece, [fresh, ...known].slice(0, STONES_REMEMBERED));
  return fresh;
}
