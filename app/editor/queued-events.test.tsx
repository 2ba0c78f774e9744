import { act, fireEvent, screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { Platform, StyleSheet } from 'react-native';

import { tint } from '@/constants/theme';
import { findSimulator, rememberMeter } from '@/lib/data/laser/link';
import { deletePiece } from '@/lib/data/project/pieces';
import { undoStepsChanged } from '@/lib/data/project/undo-slice';
import { settingsChanged } from '@/lib/data/settings';
import { FRESH_SETTINGS } from '@/lib/model/settings';
import { pause, startApp, startProject, tap } from '@/testing/phone-app';

let store;
let meter;

beforeEach(async () => {
  store = await startApp();
  meter = store.dispatch(findSimulator());
  await act(async () => store.dispatch(rememberMeter(meter.meter)));
  await startProject('Rossi');
});

const project = () => Object.values(store.getState().projects)[0];
const lengths = () => project().pieces[0].segments.map(({ measuredMm }) => measuredMm);
const named = (label) => screen.queryAllByLabelText(label).at(-1);
const inputs = () => screen.root.findAll(({ type }) => type === 'TextInput');
const isActive = ({ props }) => StyleSheet.flatten(props.style).color === tint.ink;
const press = (...labels) => labels.forEach((label) => fireEvent.press(named(label)));

/** As the phone's own input does it: the whole text at each key, with the last number still there if no render came. */
function typeInto(input, keys, held = '') {
  for (const key of keys) {
    if (key === '\n') fireEvent(input, 'submitEditing');
    else fireEvent.changeText(input, (held += key));
  }
  return held;
}

test('a digit and Next in one batch store the whole number', async () => {
  await tap('Rectangle', ...'234');
  act(() => press('5', 'Next', ...'610', 'Polished', 'Next'));
  expect(lengths()).toEqual([2345, 610, undefined, undefined]);
  expect(project().pieces[0].segments.map(({ edge }) => edge)).toEqual([
    'plain',
    'polished',
    'plain',
    'plain',
  ]);
});

test('a meter in keyboard mode sends whole readings, in metres or inches, in one batch', async () => {
  await tap('Rectangle');
  act(() => void typeInto(named('Length'), '2.345m\n25 1/2"\n'));
  expect(lengths()).toEqual([2345, 647.7, undefined, undefined]);
});

test('keys that reach the input before the render does are not added to the last number', async () => {
  await tap('Rectangle');
  typeInto(named('Length'), '600\n610\n');
  expect(lengths()).toEqual([600, 610, undefined, undefined]);
});

test('one Enter is taken for one reading, though Android sends a numeric pad’s twice', async () => {
  await tap('Rectangle');
  act(() => void typeInto(named('Length'), '2345\n\n610\n'));
  expect(lengths().indexOf(610)).toBe(Platform.OS === 'android' ? 1 : 2);
});

test('focus that is reported late does not pull the keypad back to an earlier field', async () => {
  await tap('Rectangle');
  await pause(200);
  press('Cut-out');
  fireEvent(named('Side C'), 'accessibilityAction');
  press('Next', 'Next');
  fireEvent(named('Setback'), 'focus');
  press(...'450', 'Next');
  expect(project().pieces[0].cutouts[0]).toMatchObject({ setbackMm: 90, widthMm: 450 });
});

test('on Android an unseen input takes a meter’s Enter while no field does', async () => {
  const catching = () => screen.queryByTestId('key-catcher', { includeHiddenElements: true }) !== null;
  await tap('Rectangle');
  const seen = ['Seam', 'Select', 'Validate', 'Close'].map((label) => (press(label), catching()));
  expect(seen).toEqual(Platform.OS === 'android' ? [true, false, true, false] : [false, false, false, false]);
});

test('the picture after a zoom comes with the inverse of that zoom, so the two never part for a frame', async () => {
  await tap('Rectangle', 'Zoom in', 'Zoom in');
  const [inverse] = named('Drawing of Worktop')
    .findAll(({ type, props }) => type === 'View' && StyleSheet.flatten(props.style)?.transform?.[0].scale)
    .map(({ props }) => StyleSheet.flatten(props.style).transform[0].scale);
  expect(inverse * 1.6 * 1.6).toBeCloseTo(1);
});

const KEYS = [...'0123456789', 'Decimal point', 'Backspace'];
const CONTROLS = [
  'Previous',
  'Confirm',
  'Polished',
  'Splash',
  'Undo',
  'Redo',
  'Select',
  'Dimension',
  'Cut-out',
  'Seam',
];
const FIELDS = ['Length', 'Angle'];
const PLACES = ['Side A', 'Side B', 'Side C', 'Corner D/A', 'Corner B/C'];

const oneOf = (kind, values) => fc.constantFrom(...values).map((value) => [kind, value]);
const anyEvent = fc.oneof(
  { weight: 6, arbitrary: oneOf('press', KEYS) },
  { weight: 3, arbitrary: oneOf('press', ['Next']) },
  { weight: 4, arbitrary: oneOf('press', CONTROLS) },
  { weight: 3, arbitrary: oneOf('touch', PLACES) },
  { weight: 1, arbitrary: oneOf('focus', FIELDS) },
  { weight: 2, arbitrary: oneOf('keyboard', ['9', '610\n', '2,4 m\n']) },
  { weight: 2, arbitrary: oneOf('reading', [598.5, 2345, 25000]) },
);

/** Fires the events that have a control to land on, and gives those. */
function fireAll(events, find, rendered) {
  let held = '';
  return events.filter(([kind, value]) => {
    const control = find(kind === 'keyboard' || kind === 'reading' ? 'Length' : value);
    if (!control || control.props.accessibilityState?.disabled) return false;
    if (rendered) held = control.props.selection ? '' : control.props.value;
    if (kind === 'press') fireEvent.press(control);
    else if (kind === 'touch') fireEvent(control, 'accessibilityAction');
    else if (kind === 'focus') for (const event of ['blur', 'focus']) fireEvent(control, event);
    else if (kind === 'reading') act(() => meter.send(value));
    else if (rendered && !isActive(control)) return false;
    else held = typeInto(control, value, held);
    return true;
  });
}

/** On a new rectangle with a step to undo and one to redo. Gives what is then stored and shown, without its ids. */
async function resultOf(fire) {
  await tap('Rectangle');
  const { id: projectId, pieces } = project();
  act(() => {
    store.dispatch(undoStepsChanged({ projectId, undo: [], redo: [] }));
    store.dispatch(settingsChanged({ lastUsed: FRESH_SETTINGS.lastUsed }));
  });
  press('Confirm', 'Next', 'Confirm', 'Undo');
  await pause(200);
  fire();
  const result = JSON.stringify({
    piece: project().pieces[0],
    fields: inputs().map(({ props }) => [props['aria-label'], props.value]),
    chosen: screen.queryAllByRole('radio', { checked: true }).map(({ props }) => props.accessibilityLabel),
    fault: screen.queryByRole('alert')?.props.children,
  });
  act(() => void store.dispatch(deletePiece(projectId, pieces[0].id)));
  const ids = [...new Set(result.match(/(?<="(id|\w+Id)":")[^"]+/g))];
  return JSON.parse(ids.reduce((text, id, index) => text.replaceAll(`"${id}"`, `"#${index}"`), result));
}

test('any events give the same result in one batch as one at a time', async () => {
  const sameEitherWay = fc.asyncProperty(
    fc.array(anyEvent, { minLength: 40, maxLength: 60 }),
    async (events) => {
      let fired;
      const singly = await resultOf(() => (fired = fireAll(events, named, true)));
      const together = await resultOf(() => act(() => expect(fireAll(fired, named, false)).toEqual(fired)));
      expect(together).toEqual(singly);
    },
  );
  await fc.assert(sameEitherWay, { numRuns: Number(process.env.PROPERTY_RUNS ?? 6), endOnFailure: true });
}, 600_000);
