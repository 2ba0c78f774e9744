import type { Outcome } from '@/lib/model/outcome';
import { fakeSendingDevices } from '@/testing/fake-sending';
import { fakeStorageDevices } from '@/testing/fake-storage';
import { straight } from '@/testing/sketches';
import { startTestStore } from '@/testing/test-store';

import { changeStrokes, drawToScale, fileSketch, sendSketch, startSketch } from './sketching';
import { addStroke, labelStroke } from './strokes';
import { saveClient } from '../library/clients';
import { dropUntouched, openProject } from '../project/open-project';
import { namePiece } from '../project/pieces';
import { createProject } from '../project/projects';
import { flushSaves, listRows, openRecord } from '../storage/library';

function valueOf<T>(outcome: Outcome<T>): NonNullable<T> {
  if (!outcome.ok) throw new Error(outcome.reason);
  return outcome.value!;
}

async function labelledSketch() {
  const [stored, sending] = [fakeStorageDevices(), fakeSendingDevices()];
  const { dispatch, getState } = await startTestStore({ ...stored, ...sending });
  const client = valueOf(dispatch(saveClient({ name: 'Rossi' })));
  const { id } = valueOf(await dispatch(startSketch('camera')));
  dispatch(changeStrokes(id, (sketch) => addStroke(sketch, straight(10, 10, 900, 10).points, 1)));
  dispatch(changeStrokes(id, (sketch) => labelStroke(sketch, 0, '850', 'laser')));
  return { stored, sending, dispatch, getState, client, id };
}

test('lines, labels and filing are there after a restart', async () => {
  const { stored, dispatch, client, id } = await labelledSketch();
  dispatch(fileSketch(id, { clientId: client.id }));
  await dispatch(flushSaves());
  const restarted = await startTestStore(stored);
  expect(valueOf(await restarted.dispatch(openRecord('sketches', id)))).toMatchObject({
    clientId: client.id,
    strokes: [{ ...straight(10, 10, 900, 10, '850'), source: 'laser' }],
  });
});

test('a refused or unchanged label leaves the lines as they are', async () => {
  const { dispatch, getState, id } = await labelledSketch();
  const { strokes } = getState().sketches[id]!;
  expect(dispatch(changeStrokes(id, (sketch) => labelStroke(sketch, 0, '25000', 'laser'))).ok).toBe(false);
  dispatch(changeStrokes(id, (sketch) => labelStroke(sketch, 0, '850', 'laser')));
  expect(getState().sketches[id]!.strokes).toBe(strokes);
});

test('sending shares one PNG of the photo and its labels', async () => {
  const { sending, dispatch, getState, id } = await labelledSketch();
  await dispatch(sendSketch(id));
  expect(sending.shared).toMatchObject([{ name: expect.stringMatching(/^Sketch_2027-01-0[\d-]+\.png$/) }]);
  expect(sending.captured[0].photo?.path).toBe(getState().sketches[id]!.photoUri);
  expect(sending.captured[0].marks).toContainEqual(expect.objectContaining({ text: '850' }));
});

test('drawing to scale adds an empty piece to the project, and files the sketch there', async () => {
  const { dispatch, getState, client, id } = await labelledSketch();
  const project = valueOf(dispatch(createProject(client.id)));
  const piece = valueOf(await dispatch(drawToScale(id, { projectId: project.id })));
  expect(getState().projects[project.id]?.pieces).toEqual([{ ...piece, segments: [] }]);
  expect(getState().sketches[id]).toMatchObject({ projectId: project.id, clientId: client.id });
});

test('drawing to scale for a client starts a project', async () => {
  const { dispatch, client, id } = await labelledSketch();
  const { projectId } = valueOf(await dispatch(drawToScale(id, { clientId: client.id })));
  expect(valueOf(await dispatch(listRows('projects')))).toMatchObject([
    { id: projectId, clientId: client.id },
  ]);
});

test('drawing to scale again opens the same piece, which is kept only if it was touched', async () => {
  const { dispatch, getState, client, id } = await labelledSketch();
  const first = valueOf(await dispatch(drawToScale(id, { clientId: client.id })));
  const { projectId } = first;
  const names = () => getState().projects[projectId]!.pieces.map(({ name }) => name);
  expect(valueOf(await dispatch(drawToScale(id, { projectId })))).toEqual(first);
  dispatch(dropUntouched(first));
  expect(names()).toEqual([]);

  const second = valueOf(await dispatch(drawToScale(id, { projectId })));
  dispatch(namePiece(projectId, second.id, 'Hearth'));
  dispatch(dropUntouched(second));
  expect(names()).toEqual(['Hearth']);
});

test.each([[[]], [['Hearth']]])(
  'a stop while drawing to scale leaves only a piece that was touched: %j',
  async (names) => {
    const { stored, dispatch, client, id } = await labelledSketch();
    const piece = valueOf(await dispatch(drawToScale(id, { clientId: client.id })));
    for (const name of names) dispatch(namePiece(piece.projectId, piece.id, name));
    expect(valueOf(await dispatch(openProject(piece.projectId))).pieces).toHaveLength(1);
    await dispatch(flushSaves());
    const restarted = await startTestStore(stored);
    const { pieces } = valueOf(await restarted.dispatch(openProject(piece.projectId)));
    expect(pieces.map(({ name }) => name)).toEqual(names);
  },
);
