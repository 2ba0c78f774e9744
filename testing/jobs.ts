import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { composeEdits, type PieceEdit } from '@/lib/drawing/edits/change';
import { pieceFromOutline } from '@/lib/drawing/templates';
import type { NewId } from '@/lib/model/fields';
import type { Outcome } from '@/lib/model/outcome';
import type { Piece } from '@/lib/model/piece';
import { blankProject, type Project } from '@/lib/model/project';

import { countingIds } from './ids';
import type { Job, JobPiece } from './job-file';
import { editsOf, outlineOf } from './replay-pieces';

const FOLDER = join(__dirname, 'fixtures', 'jobs');
const nextId = countingIds(1_000_000);

export function must<T>(outcome: Outcome<T>): T {
  if (!outcome.ok) throw new Error(outcome.reason);
  return outcome.value;
}

export const edited = (piece: Piece, ...edits: PieceEdit[]): Piece =>
  must(composeEdits(...edits)(piece, nextId));

export const readJob = (name: string): Job => JSON.parse(readFileSync(join(FOLDER, `${name}.json`), 'utf8'));

/** Every reference job that can be entered; some of them end in a fault. */
export const JOB_NAMES = readdirSync(FOLDER)
  .map((file) => basename(file, '.json'))
  .filter((name) => name !== 'core-too-long');

export function pieceOf(job: Omit<JobPiece, 'name'> & { name?: string }, newId: NewId = nextId): Piece {
  const named = { name: 'Top', ...job };
  const drawn = pieceFromOutline('project', named.name, outlineOf(named), newId);
  return must(composeEdits(...editsOf(named, drawn))(drawn, newId));
}

function projectOf({
  title,
  material = 'Carrara',
  thicknessMm,
  pieces,
}: Pick<Job, 'title' | 'material' | 'thicknessMm' | 'pieces'>): Project {
  const newId = countingIds(500_000);
  const blank = blankProject('project', 'client', '2027-01-06T09:00:00.000Z');
  return {
    ...blank,
    title,
    thicknessMm,
    material,
    status: 'measured',
    pieces: pieces.map((job) => pieceOf(job, newId)),
  };
}

export const projectOfJob = (name: string): Project => projectOf(readJob(name));
export const piecesOfJob = (name: string): Piece[] => projectOfJob(name).pieces;

export const rectangle = (width: number, depth: number): [number, number][] => [
  [0, 0],
  [width, 0],
  [width, depth],
  [0, depth],
  [0, 0],
];

export const staircase = (): Project =>
  projectOf({
    title: 'Staircase',
    thicknessMm: 30,
    pieces: Array.from({ length: 14 }, (_, step) => ({
      name: `Tread ${step + 1}`,
      outline: rectangle(1000, 300),
      measure: [
        { side: 0, mm: 1000 + ((step * 7) % 11) },
        { side: 1, mm: 300 },
      ],
      sides: { 0: { edge: 'polished', allowanceMm: 30 } },
    })),
  });
