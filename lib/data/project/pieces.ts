import type { PieceEdit } from '@/lib/drawing/edits/change';
import { redraw } from '@/lib/drawing/edits/redraw';
import { copyPiece } from '@/lib/drawing/edits/whole-piece';
import { pieceFromRectangle, type ListedRectangle } from '@/lib/drawing/lists';
import { freeName, numberedName, stemOf, USUAL_NAMES } from '@/lib/drawing/piece-names';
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
    accept(pieceFromTemplate(projectId, freeName(USUAL_NAMES[kind], namesIn(pieces)), template, newId)),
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

/** Listed pieces are numbered on from any of the same name, and are added all or none. */
export const addRectangles =
  (projectId: string, rectangles: ListedRectangle[]): Thunk<Outcome<Project>> =>
  (dispatch, _, { newId }) =>
    dispatch(
      changePieces(projectId, (project) => {
        const pieces = [...project.pieces];
        for (const rectangle of rectangles) {
          const name = freeName(numberedName(rectangle.name), namesIn(pieces));
          const piece = pieceFromRectangle(projectId, { ...rectangle, name }, newId);
          if (!piece.ok) return piece;
          pieces.push(piece.value);
        }
        return accept(pieces);
      }),
    );

/** The copies follow the original and its earlier copies, numbered on from them. */
export const duplicatePiece =
  (projectId: string, pieceId: string, count: number): Thunk<Outcome<Project>> =>
  (dispatch, _, { newId }) =>
    dispatch(
      changePieces(projectId, (project) => {
        const pieces = [...project.pieces];
        const original = pieces.find(({ id }) => id === pieceId);
        if (!original) return GONE;
        const last = namesIn(pieces).map(stemOf).lastIndexOf(stemOf(original.name));
        for (let made = 1; made <= count; made++) {
          const copy = copyPiece(freeName(original.name, namesIn(pieces)))(original, newId);
          if (!copy.ok) return copy;
          pieces.splice(last + made, 0, copy.value);
        }
        return accept(pieces);
      }),
    );

export const movePiece = (projectId: string, pieceId: string, by: 1 | -1): Thunk<Outcome<Project>> =>
  changePieces(projectId, ({ pieces }) => {
    const from = pieces.findIndex(({ id }) => id === pieceId);
    const [moved, other] = [pieces[from], pieces[from + by]];
    if (!moved || !other) return refuse('The piece can go no further.');
    return accept(pieces.map((each) => (each === moved ? other : each === other ? moved : each)));
  });

export const deletePiece = (projectId: string, pieceId: string): Thunk<Outcome<Project>> =>
  changePieces(projectId, ({ pieces }) => accept(pieces.filter(({ id }) => id !== pieceId)));

/** For what is saved at each keystroke: an edit that is no step of undo. */
export const amendPiece =
  (projectId: string, pieceId: string, edit: PieceEdit): Thunk<Outcome<Project>> =>
  (dispatch, getState, { newId }) => {
    const piece = pieceIn(getState(), projectId, pieceId);
    return andThen(piece ? edit(piece, newId) : GONE, (edited: Piece) =>
      dispatch(
        changeProject(projectId, (project) =>
          accept({ ...project, pieces: withPiece(project.pieces, edited) }),
        ),
      ),
    );
  };

export const namePiece = (projectId: string, pieceId: string, typed: string): Thunk<Outcome<Project>> =>
  amendPiece(projectId, pieceId, (piece) =>
    andThen(readName(oneLine(typed)), (name) => accept({ ...piece, name })),
  );

export const notePiece = (projectId: string, pieceId: string, typed: string): Thunk<Outcome<Project>> =>
  amendPiece(projectId, pieceId, (piece) =>
    andThen(readText(typed), (note) => accept({ ...piece, note: note || undefined })),
  );
