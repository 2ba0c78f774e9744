export const LIMITS = {
  minLengthMm: 1,
  maxLengthMm: 20_000,
  /** A gently bowed front has a radius far beyond any length. */
  maxRadiusMm: 1_000_000,
  maxAllowanceMm: 1_000,
  piecesPerProject: 100,
  sidesPerProject: 1_500,
  cutoutsPerProject: 300,
  photosPerProject: 100,
  bytesPerDocument: 1_000_000,
  sidesPerPiece: 100,
  diagonalsPerPiece: 30,
  seamsPerPiece: 30,
  /** Of joints, and of sockets. */
  entriesPerSplash: 30,
  quantity: 99,
  copiedPartsPerProject: 500,
  textLength: 2_000,
  projects: 5_000,
} as const;

export const TOLERANCE = {
  /** An outline whose ends are this near is closed. */
  closingMm: 1,
  /** A closing side shorter than this is more likely a gap in the measurements. */
  sliverMm: 50,
  /** Sides within this of parallel count as one direction. */
  parallelDeg: 10,
  /** A corner freed by more than this may hide a typo. */
  freedCornerDeg: 3,
  /** So may freed corners that close a gap wider than this. Rooms that are honestly out of square leave less. */
  freedGapMm: 60,
  /** A gap or a diagonal's miss over this, once freed corners have taken it up, wants a second measurement. */
  uncheckedMm: 10,
  diagonalMissMm: 3,
  stretchMissMm: 3,
  checkedMm: 5,
  angleMissDeg: 0.3,
  /** A corner this near to 90° is shown as square. */
  squareDeg: 0.005,
  /** A length, or the place of a notch, cut-out or seam, is missed by more than this. */
  auditMm: 1,
  /** A seam this near to an inside corner moves onto it. */
  seamSnapMm: 5,
  /** A chord shown as twice its radius may be this much more. */
  chordSlackMm: 0.1,
  /** Points this near are one point to the saw. */
  touchMm: 0.01,
} as const;
