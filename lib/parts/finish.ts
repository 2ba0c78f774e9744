import type { Finding } from '@/lib/drawing/checks/findings';
import { boxOf } from '@/lib/geometry/box';
import { encloses } from '@/lib/geometry/contact';
import { reverseLoop, signedArea } from '@/lib/geometry/loop';
import { selfContact } from '@/lib/geometry/self-contact';
import type { Span } from '@/lib/geometry/span';
import type { Piece } from '@/lib/model/piece';

import { allowanceOf, applyAllowances, asMeasured } from './allowances';
import { treatCorners } from './corners';
import { cutoutFaults, placeCutouts } from './cutouts';
import { applySeams } from './seams';
import { splashesOf } from './splashes';
import type { CutEdge, FinishedPiece, Part, PlacedCutout } from '@/lib/drawing/shapes';
import { solveOutline } from '@/lib/drawing/solve/solve-outline';

const LEAST_AREA_MM2 = 1;

function loopFault(loop: Span[], winding: 1 | -1, finished: boolean): Finding | undefined {
  const at = selfContact(loop);
  if (at) return { kind: 'crossing', finished, at };
  if (winding * signedArea(loop) >= LEAST_AREA_MM2) return undefined;
  return { kind: 'no-area', finished, at: loop[0]?.from };
}

function partsOf(loops: { key: string; edges: CutEdge[] }[], cutouts: PlacedCutout[]): Part[] {
  return loops
    .map(({ key, edges }) => ({
      key,
      edges,
      cutouts: cutouts.filter(({ centre }) => loops.length === 1 || encloses(edges, centre)),
      box: boxOf(edges),
      areaMm2: signedArea(edges),
    }))
    .sort((a, b) => Math.round(b.areaMm2) - Math.round(a.areaMm2));
}

function finish(piece: Piece, thicknessMm: number): FinishedPiece {
  const outline = solveOutline(piece);
  const { sides, winding } = outline;
  const cutouts = placeCutouts(piece.cutouts, sides);
  const unfinished = (...faults: Finding[]): FinishedPiece => ({
    piece,
    outline,
    sides: asMeasured(sides),
    edges: [],
    cutouts,
    seams: [],
    parts: [],
    splashes: [],
    faults: [...outline.faults, ...faults],
  });
  if (!outline.closed) return unfinished();
  const unsound = loopFault(sides, winding, false);
  if (unsound) return unfinished(unsound);

  const allowed = applyAllowances(sides);
  const treated = treatCorners(allowed.sides);
  if (sides.some((side) => allowanceOf(side) || side.segment.cornerTreatment)) {
    const spoilt = loopFault(treated.edges, winding, true);
    if (spoilt) return unfinished(...allowed.faults, ...treated.faults, spoilt);
  }

  const edges = winding === 1 ? treated.edges : reverseLoop(treated.edges);
  const seamed = applySeams(piece.seams, sides, edges);
  return {
    piece,
    outline,
    sides: allowed.sides,
    edges,
    cutouts,
    seams: seamed.seams,
    parts: partsOf(seamed.loops, cutouts),
    splashes: splashesOf(edges, sides, thicknessMm),
    faults: [
      ...outline.faults,
      ...allowed.faults,
      ...treated.faults,
      ...seamed.faults,
      ...cutoutFaults(cutouts, edges, seamed.seams),
    ],
  };
}

const remembered = new WeakMap<Piece, { thicknessMm: number; finished: FinishedPiece }>();

/** Measurements → outline → allowances → radii, chamfers, cut-outs → seams → parts. Worked out once for each state of a piece. */
export function finishPiece(piece: Piece, thicknessMm: number): FinishedPiece {
  const known = remembered.get(piece);
  if (known?.thicknessMm === thicknessMm) return known.finished;
  const finished = finish(piece, thicknessMm);
  remembered.set(piece, { thicknessMm, finished });
  return finished;
}
