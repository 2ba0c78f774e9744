import * as fc from 'fast-check';

import { editorOf, panelOf, startOn } from '@/lib/editor/reducer';
import { selectedIn } from '@/lib/editor/steps';
import { landmarksOf } from '@/lib/parts/features';
import { startJobStore } from '@/testing/job-store';
import { must, readJob, rectangle } from '@/testing/jobs';

import { sendToEditor } from './editing';
import { addPiece } from './pieces';
import { selectUndoSteps } from './undo';

const TOOLS = [
  ...['select', 'select', 'line', 'arc', 'seam', 'delete'].map((name) => ({ name })),
  { name: 'dimension', cornerIds: [] },
  { name: 'cutout', kind: 'sink-and-tap' },
];

const nth = (list, n) => list[n % list.length];

/** What a user could do on the editor as it stands, with `n` choosing among the like. */
const MOVES = {
  type: (_, n) => ({ type: 'text', erased: 9, added: String(n) }),
  key: (_, n) => ({ type: 'key', key: nth(['next', 'next', 'previous', 'spare', 'erase'], n) }),
  reading: (_, n) => ({ type: 'reading', mm: n }),
  focus: (editor, n) => ({ type: 'focus', label: nth(panelOf(editor).pad?.fields ?? [], n)?.label }),
  tool: (_, n) => ({ type: 'tool', tool: nth(TOOLS, n) }),
  touch: ({ cut }, n) => ({ type: 'activate', name: nth(landmarksOf(cut), n)?.name }),
  chip: (editor, n) => {
    const { chips, chipsAbove = [] } = panelOf(editor);
    return {
      type: 'press',
      label: nth(
        [chips, ...chipsAbove].flatMap((row) => row?.options ?? []),
        n,
      )?.label,
    };
  },
  button: (editor) => ({ type: 'press', label: panelOf(editor).button?.label }),
  drag: (editor, n) => ({
    type: 'drag',
    phase: 'drop',
    feature: selectedIn(editor)?.feature,
    by: { x: n / 5, y: 40 },
    reachMm: 30,
  }),
  history: (_, n) => ({ type: nth(['undo', 'undo', 'redo'], n) }),
};

function eventFor(editor, move, n) {
  if (editor.question) return { type: 'answer', step: editor.question.answers[n % 4 === 0 ? 1 : 0].value };
  if (editor.sheet)
    return {
      type: 'choose',
      step: editor.sheet === 'more' ? nth(panelOf(editor).actions, n).run : undefined,
    };
  return MOVES[move](editor, n);
}

test('whatever is done in the editor, it has a panel to show, and Undo leads back to the start', async () => {
  const anyMove = fc.tuple(fc.constantFrom(...Object.keys(MOVES)), fc.noBias(fc.nat(1500)));
  const anyTemplate = fc.constantFrom('rectangle', 'l-shape', 'u-shape', 'circle', 'polygon', 'freeform');
  await fc.assert(
    fc.asyncProperty(
      anyTemplate,
      fc.array(anyMove, { maxLength: 120, size: 'max' }),
      async (template, moves) => {
        const { dispatch, getState, project, projectId } = await startJobStore(readJob('core-rectangle'));
        const piece = must(dispatch(addPiece(projectId, template)));
        const steps = () => selectUndoSteps(getState(), projectId).undo.length;
        const stepsBefore = steps();
        let state = startOn(piece);
        const shown = () => editorOf(state, { project: project(), lastUsed: getState().settings.lastUsed });
        const send = (event) => {
          state = dispatch(sendToEditor(projectId, state, event));
          const { pad, hint } = panelOf(shown());
          expect(pad ? pad.fields.map(({ value }) => value).join() + pad.fields[0].label : hint).not.toMatch(
            /NaN|Infinity/,
          );
        };
        for (const [move, n] of moves) {
          const event = eventFor(shown(), move, n);
          if (event.type !== 'undo' || steps() > stepsBefore) send(event);
        }
        send({ type: 'answer' });
        send({ type: 'choose' });
        for (let left = 500; left > 0 && steps() > stepsBefore; left--) send({ type: 'undo' });
        expect(shown().cut.piece).toEqual(piece);
      },
    ),
  );
}, 300_000);

test.each([
  [{ edge: 'mitre45', dropMm: 900 }, 'This clears the finish of side A; the drop of side A.'],
  [{ edge: 'polished', profile: 'Ogee' }, 'This clears the finish of side A.'],
  [{ edge: 'backsplash', splashMm: 620 }, 'This clears the back splash of side A.'],
  [{ edge: 'backsplash', splashMm: 100 }, undefined],
  [{ edge: 'polished' }, undefined],
])('another finish on %j asks first only if tapping back would not restore it', async (side, message) => {
  const pieces = [{ name: 'Top', outline: rectangle(2000, 900), sides: { 0: side } }];
  const { dispatch, project, projectId } = await startJobStore({ ...readJob('core-rectangle'), pieces });
  const state = dispatch(
    sendToEditor(projectId, startOn(project().pieces[0]), { type: 'press', label: 'Plain' }),
  );
  expect(state.question?.message).toBe(message);
  expect(project().pieces[0].segments[0].edge).toBe(message ? side.edge : 'plain');
});

test('a typo that is undone is not offered again as a size used before', async () => {
  const { dispatch, getState, project, projectId } = await startJobStore(readJob('parts-kitchen'));
  let state = startOn(project().pieces[0]);
  const send = (...events) =>
    events.forEach((event) => (state = dispatch(sendToEditor(projectId, state, event))));
  const widths = () => getState().settings.lastUsed.cutouts.map(({ widthMm }) => widthMm);
  send({ type: 'activate', name: 'Hob' });
  for (const mm of [570, 750])
    send({ type: 'focus', label: 'Width' }, MOVES.type(state, mm), { type: 'key', key: 'next' });
  send({ type: 'undo' });
  expect(widths()).toEqual([570]);
  send({ type: 'redo' });
  expect(widths()).toEqual([750]);
});
