import type { PieceEdit } from '@/lib/drawing/edits/change';
import { redraw } from '@/lib/drawing/edits/redraw';
import { copyPiece } from '@/lib/drawing/edits/whole-piece';
import { pieceFromOutline, pieceFromTemplate, type Template } from '@/lib/drawing/templates';
import type { Point } from '@/lib/geometry/point';
import type { NewId } from '@/lib/model/fields';
import { accept, andThen, refuse, type Outcome } from '@/lib/model/outcome';
import type { Piece } from '@/lib/model/piece';
import type { Project } from '@/lib/model/project';
import { oneLine, readName, readText } from '@/lib/units/text';

import type { AppState, Thunk } from '../store';
import { changeProject } from './change-project';
import { changePieces } from './undo';

const USUAL: Record<Project['kind'], string> = {
  kitchen: 'Worktop',
  staircase: 'Tread',
  window: 'Sill',
  room: 'Piece',
  other: 'Piece',
};

const usualName = (kind: Project['kind']): string => USUAL[kind];

/** The name itself if it is free; otherwise its stem with the next number: Tread, Tread 2, Tread 3. */
function freeName(name: string, taken: string[]): string {
  const [, stem = name, number = '1'] = /^(.*\S) (\d{1,6})$/.exec(name) ?? [];
  let candidate = name;
  for (let next = Number(number) + 1; taken.includes(candidate); next++) candidate = `${stem} ${next}`;
  return candidate;
}

const GONE = refuse('That piece is no longer there.');

const pieceIn = (state: AppState, projectId: string, pieceId: string): Piece | undefined =>
  state.projects[projectId]?.pieces.find(({ id }) => id === pieceId);
const namesIn = (pieces: Piece[]): string[] => pieces.map(({ name }) => name);
const withPiece = (pieces: Piece[], changed: Piece): Piece[] =>
  pieces.map((each) => (each.id === changed.id ? changed : each));

const append =
  (projectId: string, make: (project: Project, newId: NewId) => Outcome<Piece>): Thunk<Outcome<Piece>> =>
  (dispatch, _, { newId }) =>
    andThen(
      dispatch(
        changePieces(projectId, (project) =>
          andThen(make(project, newId), (piece) => accept([...project.pieces, piece])),
        ),
      ),
      ({ pieces }) => accept(pieces[pieces.length - 1]),
    );

export const addPiece = (projectId: string, template: Template): Thunk<Outcome<Piece>> =>
  append(projectId, ({ kind, pieces }, newId) =>
    accept(pieceFromTemplate(projectId, freeName(usualName(kind), namesIn(pieces)), template, newId)),
  );

/** A freeform piece whose corners are already known. */
export const addOutline = (projectId: string, name: string, points: Point[]): Thunk<Outcome<Piece>> =>
  append(projectId, (_, newId) => {
    const piece = pieceFromOutline(projectId, name, points, newId);
    return redraw(piece, piece.segments);
  });

export const editPiece =
  (projectId: string, pieceId: string, edit: PieceEdit): Thunk<Outcome<Piece>> =>
  (dispatch, getState, { newId }) => {
    const piece = pieceIn(getState(), projectId, pieceId);
    if (!piece) return GONE;
    return andThen(edit(piece, newId), (edited) =>
      edited === piece
        ? accept(piece)
        : andThen(dispatch(changePieces(projectId, ({ pieces }) => accept(withPiece(pieces, edited)))), () =>
            accept(edited),
          ),
    );
  };

/** The copies follow the original, numbered on from it. */
export const duplicatePiece =
  (projectId: string, pieceId: string, count: number): Thunk<Outcome<Project>> =>
  (dispatch, _, { newId }) =>
    dispatch(
      changePieces(projectId, ({ pieces }) => {
        const original = pieces.find(({ id }) => id === pieceId);
        if (!original) return GONE;
        const copies: Piece[] = [];
        while (copies.length < count) {
          const copy = copyPiece(freeName(original.name, namesIn([...pieces, ...copies])))(original, newId);
          if (!copy.ok) return copy;
          copies.push(copy.value);
        }
        return accept(pieces.flatMap((each) => (each === original ? [each, ...copies] : [each])));
      }),
    );

export const deletePiece = (projectId: string, pieceId: string): Thunk<Outcome<Project>> =>
  changePieces(projectId, ({ pieces }) => accept(pieces.filter(({ id }) => id !== pieceId)));

/** Names and notes are text, saved at each keystroke, and no step of the drawing's undo. */
const describePiece = (
  projectId: string,
  pieceId: string,
  words: Outcome<Partial<Piece>>,
): Thunk<Outcome<Project>> =>
  changeProject(projectId, (project) =>
    andThen(words, (patch) =>
      accept({
        ...project,
        pieces: project.pieces.map((each) => (each.id === pieceId ? { ...each, ...patch } : each)),
      }),
    ),
  );

export const namePiece = (projectId: string, pieceId: string, typed: string): Thunk<Outcome<Project>> =>
  describePiece(
    projectId,
    pieceId,
    andThen(readName(oneLine(typed)), (name) => accept({ name })),
  );

export const notePiece = (projectId: string, pieceId: string, typed: string): Thunk<Outcome<Project>> =>
  describePiece(
    projectId,
    pieceId,
    andThen(readText(typed), (note) => accept({ note: note || undefined })),
  );
