import { format } from 'date-fns';

import { fileName } from '@/lib/documents/file-names';
import { sketchScene } from '@/lib/figure/sketch';
import { accept, andThen, refuse, type Outcome } from '@/lib/model/outcome';
import type { Piece } from '@/lib/model/piece';
import type { Sketch } from '@/lib/model/sketch';

import { saveSketch } from './sketches';
import { changeProject } from '../project/change-project';
import { openProject } from '../project/open-project';
import { addPiece } from '../project/pieces';
import { createProject } from '../project/projects';
import { shareScene } from '../sending/outbox';
import type { PhotoSource } from '../storage/devices';
import { importPhoto } from '../storage/files';
import { sketchFolder } from '../storage/records';
import type { Thunk } from '../store';

/** Where a sketch is filed: under a project and its client, under a client alone, or nowhere. */
export type Filing = Pick<Sketch, 'projectId' | 'clientId'>;

const withSketch =
  <T>(sketchId: string, work: (sketch: Sketch) => Thunk<T>): Thunk<T | Outcome<never>> =>
  (dispatch, getState) => {
    const sketch = getState().sketches[sketchId];
    return sketch ? dispatch(work(sketch)) : refuse('This sketch is no longer open.');
  };

/** Undefined when the user backs out of the camera or the library. */
export const startSketch =
  (source: PhotoSource): Thunk<Promise<Outcome<Sketch | undefined>>> =>
  async (dispatch, _, { newId, now }) => {
    const id = newId();
    return andThen(
      await dispatch(importPhoto(source, sketchFolder(id))),
      (photo): Outcome<Sketch | undefined> => {
        if (!photo) return accept(undefined);
        const { uri: photoUri, widthPx, heightPx } = photo;
        return dispatch(
          saveSketch({ id, photoUri, widthPx, heightPx, strokes: [], createdAt: now().toISOString() }),
        );
      },
    );
  };

export type StrokeChange = (sketch: Sketch) => Outcome<Sketch['strokes']>;
export type StrokeStep = { before: Sketch['strokes']; after: Sketch['strokes'] };

export const changeStrokes = (sketchId: string, change: StrokeChange): Thunk<Outcome<StrokeStep>> =>
  withSketch(
    sketchId,
    (sketch) => (dispatch) =>
      andThen(change(sketch), (after) =>
        andThen(dispatch(saveSketch({ ...sketch, strokes: after })), () =>
          accept({ before: sketch.strokes, after }),
        ),
      ),
  );

export const fileSketch = (sketchId: string, { projectId, clientId }: Filing): Thunk<Outcome<Sketch>> =>
  withSketch(sketchId, (sketch) => saveSketch({ ...sketch, projectId, clientId }));

export const sendSketch = (sketchId: string): Thunk<Promise<Outcome<unknown>> | Outcome<never>> =>
  withSketch(sketchId, (sketch) =>
    shareScene(
      sketchScene(sketch),
      fileName(['Sketch', format(sketch.createdAt, 'yyyy-MM-dd-HHmm')], 'png'),
      sketchFolder(sketch.id),
    ),
  );

/**
 * The sketch's piece in the project, which is added if it is not there. The sketch is filed with it. Given a client
 * alone, it starts a project.
 */
export const drawToScale =
  (sketchId: string, { projectId, clientId }: Filing): Thunk<Promise<Outcome<Piece>>> =>
  async (dispatch) => {
    const project = projectId
      ? await dispatch(openProject(projectId))
      : clientId
        ? dispatch(createProject(clientId))
        : refuse('Choose a project first.');
    return andThen(project, ({ id, clientId: owner, pieces }) =>
      andThen(dispatch(fileSketch(sketchId, { projectId: id, clientId: owner })), (sketch) => {
        const earlier = pieces.find((piece) => piece.id === sketch.pieceId);
        if (earlier) return accept(earlier);
        return andThen(dispatch(addPiece(id, 'freeform')), (piece) => {
          dispatch(changeProject(id, (added) => accept({ ...added, blankPiece: piece })));
          return andThen(dispatch(saveSketch({ ...sketch, pieceId: piece.id })), () => accept(piece));
        });
      }),
    );
  };
