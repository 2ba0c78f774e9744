import type { PieceEdit } from '@/lib/drawing/edits/change';
import { removeCutout } from '@/lib/drawing/edits/cutouts';
import { removeDiagonal } from '@/lib/drawing/edits/measure';
import { deleteCorner, deleteSide } from '@/lib/drawing/edits/outline';
import { removeNotch } from '@/lib/drawing/edits/remove-notch';
import { removeSeam } from '@/lib/drawing/edits/seams';
import type { Feature } from '@/lib/drawing/feature';
import { notchLandmark } from '@/lib/drawing/notches/notched-outline';
import type { SolvedSide } from '@/lib/drawing/shapes';
import { diagonalName, stationPoint } from '@/lib/drawing/station';
import { distanceTo } from '@/lib/geometry/contact';
import { best } from '@/lib/geometry/loop';
import { midpoint, type Point } from '@/lib/geometry/point';
import { chordOf, pointAt } from '@/lib/geometry/span';

import type { CutPiece } from './cut-piece';

export type Landmark = { feature: Feature; name: string; at: Point };

function listLandmarks({ piece, outline: { diagonals }, notched, cutouts, seams }: CutPiece): Landmark[] {
  const sides = notched.references;
  return [
    ...notched.edges.flatMap((side, index): Landmark[] => {
      const { id } = side.segment;
      const name = piece.closed || index > 0 ? `Corner ${side.cornerName}` : 'First point';
      return [
        { feature: { kind: 'side', id }, name: `Side ${side.letter}`, at: pointAt(side, 0.5) },
        { feature: { kind: 'corner', id }, name, at: side.from },
      ];
    }),
    ...notched.notches.map(notchLandmark),
    ...diagonals.map(({ diagonal: { id, cornerIds }, from, to }): Landmark => ({
      feature: { kind: 'diagonal', id },
      name: `Diagonal ${diagonalName(cornerIds, sides)}`,
      at: midpoint(from, to),
    })),
    ...cutouts.map(({ cutout: { id }, name, centre }): Landmark => ({
      feature: { kind: 'cutout', id },
      name,
      at: centre,
    })),
    ...piece.seams.map((seam, index): Landmark => {
      const span = seams.find((placed) => placed.seam === seam);
      const at = span ? midpoint(span.from, span.to) : stationPoint(sides, seam);
      return { feature: { kind: 'seam', id: seam.id }, name: `Seam ${index + 1}`, at };
    }),
  ];
}

const landmarks = new WeakMap<CutPiece, Landmark[]>();

/** Everything on a piece that can be selected, with its name and its place. The editor asks at every key. */
export function landmarksOf(cut: CutPiece): Landmark[] {
  const listed = landmarks.get(cut) ?? listLandmarks(cut);
  landmarks.set(cut, listed);
  return listed;
}

const REMOVALS: Record<Feature['kind'], (id: string) => PieceEdit> = {
  side: deleteSide,
  corner: deleteCorner,
  diagonal: removeDiagonal,
  notch: removeNotch,
  cutout: removeCutout,
  seam: removeSeam,
};

/** What goes when something is deleted: for an edge or a corner that a notch adds, that notch. */
export function deletedWith({ notched }: CutPiece, landmark: Landmark): Landmark {
  const placed = notched.notches.find(({ notch }) =>
    notch.edges.some(({ id }) => id === landmark.feature.id),
  );
  return placed ? notchLandmark(placed) : landmark;
}

export const removeFeature = ({ kind, id }: Feature): PieceEdit => REMOVALS[kind](id);

/** The side that something put down at a point is measured from: a near, long one, and a front rather than a wall. */
export function referenceSide(sides: SolvedSide[], point: Point): SolvedSide | undefined {
  const handicapMm = (side: SolvedSide): number =>
    (side.segment.edge === 'backsplash' ? 400 : side.segment.edge === 'plain' ? 100 : 0) +
    (chordOf(side) < 700 ? 400 : 0);
  return best(sides, (side) => -distanceTo(side, point) - handicapMm(side));
}
