import { assert, asyncProperty } from 'fast-check';

import { addCutout, confirmCutoutSize } from '@/lib/drawing/edits/cutouts';
import { measureSide } from '@/lib/drawing/edits/measure';
import { must } from '@/testing/jobs';
import { anyRecipe, editFor } from '@/testing/random-pieces';
import { startTestStore } from '@/testing/test-store';

import { changeProject } from './change-project';
import { addPiece, deletePiece, duplicatePiece, editPiece, namePiece, notePiece } from './pieces';
import { createProject } from './projects';
import { undoOrRedo } from './undo';
import { saveClient } from '../library/clients';

async function begin(template = 'rectangle') {
  const { dispatch, getState } = await startTestStore();
  const { id } = must(dispatch(createProject(must(dispatch(saveClient({ name: 'Rossi' }))).id)));
  const piece = must(dispatch(addPiece(id, template)));
  return { dispatch, id, piece, project: () => getState().projects[id] };
}

test('undo after any edit restores the pieces, and redo the edit', async () => {
  await assert(
    asyncProperty(anyRecipe(), async ({ template, throws }) => {
      const { dispatch, id, piece, project } = await begin(template);
      for (const each of throws) {
        const before = project().pieces;
        const outcome = dispatch(editPiece(id, piece.id, editFor(each)));
        const after = project().pieces;
        if (!outcome.ok) expect(after).toBe(before);
        if (after === before) continue;
        must(dispatch(undoOrRedo(id, 'undo')));
        expect(project().pieces).toEqual(before);
        must(dispatch(undoOrRedo(id, 'redo')));
        expect(project().pieces).toEqual(after);
      }
    }),
    { numRuns: 40 },
  );
});

test('undo brings back a deleted piece, and leaves names and notes as they are now', async () => {
  const { dispatch, id, piece, project } = await begin();
  dispatch(editPiece(id, piece.id, measureSide(piece.segments[0].id, 3000)));
  dispatch(namePiece(id, piece.id, ' Island\ntop '));
  dispatch(notePiece(id, piece.id, 'Drip groove'));
  dispatch(deletePiece(id, piece.id));
  dispatch(undoOrRedo(id, 'undo'));
  dispatch(undoOrRedo(id, 'undo'));
  expect(project().pieces).toEqual([{ ...piece, name: 'Island top', note: 'Drip groove' }]);
});

test('copies follow their original and are numbered on, all or none', async () => {
  const { dispatch, id, piece, project } = await begin();
  dispatch(namePiece(id, piece.id, 'Tread 1'));
  dispatch(addPiece(id, 'circle'));
  must(dispatch(duplicatePiece(id, piece.id, 2)));
  expect(dispatch(duplicatePiece(id, piece.id, 97))).toEqual({
    ok: false,
    reason: expect.stringContaining('100 pieces'),
  });
  expect(project().pieces.map(({ name }) => name)).toEqual(['Tread 1', 'Tread 2', 'Tread 3', 'Worktop']);
});

test('only a drawing change lowers the status: to measured, or to draft while a piece is open or there is none', async () => {
  const { dispatch, id, piece, project } = await begin();
  const [back, , front] = piece.segments.map((segment) => segment.id);
  const sink = must(dispatch(editPiece(id, piece.id, addCutout('sink', front, { alongMm: 900 })))).cutouts[0];
  const statusAfter = (action) => {
    dispatch(changeProject(id, (now) => ({ ok: true, value: { ...now, status: 'accepted' } })));
    must(dispatch(action));
    return project().status;
  };
  expect(statusAfter(namePiece(id, piece.id, 'Run'))).toBe('accepted');
  expect(statusAfter(notePiece(id, piece.id, 'Undermount'))).toBe('accepted');
  expect(statusAfter(editPiece(id, piece.id, confirmCutoutSize(sink.id)))).toBe('accepted');
  expect(statusAfter(editPiece(id, piece.id, measureSide(back, 2340)))).toBe('measured');
  expect(statusAfter(editPiece(id, piece.id, measureSide(back, 2340)))).toBe('accepted');
  expect(statusAfter(editPiece(id, piece.id, measureSide(front, 2430)))).toBe('draft');
  expect(statusAfter(undoOrRedo(id, 'undo'))).toBe('measured');
  expect(statusAfter(deletePiece(id, piece.id))).toBe('draft');
});
