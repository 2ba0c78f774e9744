import { LIMITS } from '@/constants/limits';
import { sum } from '@/lib/geometry/loop';
import { accept, refuse, type Outcome } from '@/lib/model/outcome';
import { edgeCount, pieceSchema, type Piece, type Segment } from '@/lib/model/piece';
import { projectSchema, type Project } from '@/lib/model/project';
import { cutPiece } from '@/lib/parts/cut-piece';
import { writeCount } from '@/lib/units/length';

import { byteLength } from './documents';
import type { Collection, Records } from './records';

/** A piece that is still open counts as the one part that it will have. */
function copiedParts(piece: Piece, project: Project): number {
  const { quantity = 1 } = piece;
  return quantity > 1 ? (quantity - 1) * Math.max(1, cutPiece(piece, project).parts.length / quantity) : 0;
}

const COUNTS: { noun: string; most: number; count: (project: Project) => number }[] = [
  { noun: 'pieces', most: LIMITS.piecesPerProject, count: ({ pieces }) => pieces.length },
  {
    noun: 'sides',
    most: LIMITS.sidesPerProject,
    count: ({ pieces }) => sum(pieces, edgeCount),
  },
  {
    noun: 'cut-outs',
    most: LIMITS.cutoutsPerProject,
    count: ({ pieces }) =>
      sum(pieces, (p) => p.cutouts.length + sum(p.segments, ({ splash }) => splash?.sockets.length ?? 0)),
  },
  {
    noun: 'parts added by quantities',
    most: LIMITS.copiedPartsPerProject,
    count: (project) => sum(project.pieces, (piece) => copiedParts(piece, project)),
  },
  { noun: 'photos', most: LIMITS.photosPerProject, count: ({ photos }) => photos.length },
];

export const overLimit = (most: number, noun: string): string =>
  `A project holds up to ${writeCount(most)} ${noun}. Start another project for the rest.`;

export const UNSTORABLE = 'That change could not be stored, so it was not made.';

export const storedBytes = (value: unknown): number => byteLength(JSON.stringify(value));

/** An edit replaces one piece and few of its sides, so only those are measured again. */
const measured = new WeakMap<Piece | Segment, number>();

function bytesOf(record: Piece | Segment): number {
  let bytes = measured.get(record);
  if (bytes === undefined) {
    const own =
      'segments' in record
        ? storedBytes({ ...record, segments: [] }) + sum(record.segments, bytesOf)
        : storedBytes(record);
    measured.set(record, (bytes = own + ','.length));
  }
  return bytes;
}

const FIELDS = Object.keys(projectSchema.shape) as (keyof Project)[];

/** A piece without the sides, diagonals and cut-outs that it already had, which have been checked. */
function newIn(piece: Piece, before: Project): Piece {
  const was = before.pieces.find(({ id }) => id === piece.id);
  const fresh = <T>(now: T[], had: T[] = []): T[] => now.filter((each) => !had.includes(each));
  return {
    ...piece,
    segments: fresh(piece.segments, was?.segments),
    diagonals: fresh(piece.diagonals, was?.diagonals),
    cutouts: fresh(piece.cutouts, was?.cutouts),
  };
}

const sound = new WeakSet<Piece>();

function isSound(piece: Piece, before: Project): boolean {
  if (sound.has(piece)) return true;
  if (before.pieces.includes(piece) || pieceSchema.safeParse(newIn(piece, before)).success) sound.add(piece);
  return sound.has(piece);
}

/** One value that the schema rejects, such as NaN, would make the whole project unreadable once stored. */
const readsBack = (before: Project, after: Project): boolean =>
  FIELDS.every((field) =>
    field === 'pieces'
      ? after.pieces.every((piece) => isSound(piece, before))
      : after[field] === before[field] || projectSchema.shape[field].safeParse(after[field]).success,
  );

/** Refuses a change that takes a project past a limit, or that could not be read back. */
export function checkLimits(before: Project, after: Project): Outcome<Project> {
  const passed = COUNTS.find(({ most, count }) => count(after) > most);
  if (passed) return refuse(overLimit(passed.most, passed.noun));
  if (!readsBack(before, after)) return refuse(UNSTORABLE);
  const bytes = storedBytes({ ...after, pieces: [] }) + sum(after.pieces, bytesOf);
  return bytes > LIMITS.bytesPerDocument ? refuse(overLimit(1, 'MB of drawings and text')) : accept(after);
}

const PIECE_COUNTS: { noun: string; most: number; count: (piece: Piece) => number }[] = [
  { noun: 'sides in a piece', most: LIMITS.sidesPerPiece, count: ({ segments }) => segments.length },
  {
    noun: 'diagonals in a piece',
    most: LIMITS.diagonalsPerPiece,
    count: ({ diagonals }) => diagonals.length,
  },
  { noun: 'seams in a piece', most: LIMITS.seamsPerPiece, count: ({ seams }) => seams.length },
  { noun: 'copies of a piece', most: LIMITS.quantity, count: ({ quantity = 1 }) => quantity },
];

/** For a record that was not made by edits on this device, each of which is checked. Gives "100 pieces". */
export function limitPassedBy(record: Records[Collection]): string | undefined {
  if (Object.values(record).some((field) => typeof field === 'string' && field.length > LIMITS.textLength))
    return `${writeCount(LIMITS.textLength)} characters in a text`;
  const passed =
    'pieces' in record &&
    (PIECE_COUNTS.find(({ most, count }) => record.pieces.some((piece) => count(piece) > most)) ??
      COUNTS.find(({ most, count }) => count(record) > most));
  return passed ? `${writeCount(passed.most)} ${passed.noun}` : undefined;
}
