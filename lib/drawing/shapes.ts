import type { Point } from '@/lib/geometry/point';
import type { Span } from '@/lib/geometry/span';
import type {
  Cutout,
  Diagonal,
  EdgeKind,
  Notch,
  NotchSize,
  Seam,
  Segment,
  StretchEnds,
} from '@/lib/model/piece';

import type { Finding } from './checks/findings';
import type { Feature } from './feature';

/** A side as measured, corner to corner, in the direction in which it was drawn. */
export type SolvedSide = Span & {
  segment: Segment;
  /** A, B, C… */
  letter: string;
  /** Of its first corner: B/C. */
  cornerName: string;
  /** The unit normal of the chord that points out of the stone. */
  outward: Point;
  /** The angle inside the stone at the side's first corner; absent at the start of an open outline. */
  cornerDeg?: number;
  /** Measured, or following from what was measured. Otherwise the length is still a guess. */
  fixed: boolean;
  /** On an edge of a notched side: that side, corner to corner. */
  whole?: SolvedSide;
  /** Such an edge is either one of a notch, or a stretch of the side between notches. */
  notch?: Notch;
  stretch?: StretchEnds;
};

export type SolvedDiagonal = Span & { diagonal: Diagonal };

export type SolvedOutline = {
  sides: SolvedSide[];
  /** 1 when drawn anticlockwise, -1 when clockwise. */
  winding: 1 | -1;
  closed: boolean;
  /** From the last side's end to the first point, when they do not meet. */
  gap?: Span;
  /** The place of a corner whose angle is still a guess. */
  looseCorner?: number;
  diagonals: SolvedDiagonal[];
  /** If corners were freed: the gap (as a piece's `confirmedGap`) and their angles before that, and those that moved far. */
  freeing?: { gap: Point; gapMm: number; heldDegrees: number[]; movedIds: string[] };
  faults: Finding[];
  doubts: Finding[];
};

export type PlacedNotch = {
  notch: Notch;
  /** "Notch", "Bump-out 2"… */
  name: string;
  /** For a corner notch, the side that starts at its corner. */
  side: SolvedSide;
  /** Cheek, back and cheek in the drawn direction; two for a corner notch. */
  edges: SolvedSide[];
  /** As the notch's own, unless typed stretches place it. */
  alongMm: number;
  guessed: NotchSize[];
};

export type NotchedOutline = {
  /** In the drawn direction. The first stretch of a notched side has that side's id and letter. */
  edges: SolvedSide[];
  notches: PlacedNotch[];
  /** What an id can name: the sides as measured, then the edges that notches add. */
  references: SolvedSide[];
  faults: Finding[];
};

/** An edge that the saw cuts. Loops of them run anticlockwise, with the stone on the left. */
export type CutEdge = Span & {
  finish: EdgeKind;
  profile?: string;
  /** "A", "corner", "seam", "top"… */
  name: string;
  /** The side, the corner (a radius, a chamfer or a step between allowances), the seam or the cut-out that it comes from. */
  origin: Feature;
};

/** A side after allowances, in the drawn direction: corner to corner, as if no radius or chamfer were there. */
export type CutSide = Span & { solved: SolvedSide };

export type PlacedCutout = {
  cutout: Cutout;
  /** "Sink", "Hob 2"… */
  name: string;
  centre: Point;
  /** Unit vectors along the reference side, and from it into the stone. */
  along: Point;
  inward: Point;
  loop: CutEdge[];
};

/** Runs from its reference side across the stone. `corner` is the inside corner, as measured, that it snapped to. */
export type PlacedSeam = Span & { seam: Seam; corner?: Point };
