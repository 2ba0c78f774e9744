// While JavaScript is busy, a phone queues touches and then delivers them with no render between.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ZoomCanvas } from '@/components/canvas/zoom-canvas';
import { saveWorkingType } from '@/lib/data/quote/price-list';
import { fitViewport } from '@/lib/figure/core/viewport';
import { output } from '@/testing/fake-output';
import { openStep, openTab, pause, startApp, startProject, tap, type } from '@/testing/phone-app';

import { SketchCanvas } from './sketch/sketch-canvas';

const EXTRAS = ['Sealing', 'Fitting'];
let store;

beforeEach(async () => {
  store = await startApp();
  for (const name of EXTRAS)
    act(
      () => void store.dispatch(saveWorkingType({ name, appliesTo: 'manual', unit: 'piece', price: '10' })),
    );
  await startProject('Rossi');
  await tap('Rectangle', ...'3000', 'Next', ...'600', 'Next');
});

const project = () => Object.values(store.getState().projects)[0];

async function inOneBatch(...labels) {
  const controls = [];
  for (const label of labels) controls.push((await screen.findAllByLabelText(label)).at(-1));
  await act(async () => controls.forEach((control) => fireEvent.press(control)));
}

test('every tick of a batch is kept: on a side, a piece and a list', async () => {
  await tap('More for this side', 'Extra work');
  await inOneBatch(...EXTRAS);
  expect(project().pieces[0].segments[2].extras).toEqual(EXTRAS);

  await tap('Close', 'Go back', 'More for Worktop');
  await inOneBatch(...EXTRAS);
  expect(project().pieces[0].extras).toEqual(EXTRAS);

  await tap('Close', 'Stair', 'Edges of the treads');
  await inOneBatch('Left', 'Right', 'Front', ...EXTRAS, 'Ogee');
  expect(project().lists.stair.treads).toEqual({
    polished: ['Left', 'Right'],
    extras: EXTRAS,
    profile: 'Ogee',
  });
});

test('a double tap adds one copy, one quote line and one photo', async () => {
  await tap('Go back', 'More for Worktop');
  await inOneBatch('Duplicate', 'Duplicate');
  await tap(/^Quote/, 'Add a line', /^Fitting/);
  await inOneBatch('Save line', 'Save line');
  await tap('Go back', 'Next');
  await inOneBatch('Take photo', 'Take photo');
  await screen.findByRole('button', { name: 'View photo 1' });
  await pause(200);
  const { pieces, quoteLines, photos } = project();
  expect([pieces.length, quoteLines.length, photos.length]).toEqual([2, 1, 1]);
});

test('what is unticked just before Send stays out of the message', async () => {
  await tap('Go back', /^Quote/, 'Save quote', 'Go back');
  await openStep('Review');
  await tap('Export / Send');
  await type('Production e-mail', 'saw@example.com');
  await inOneBatch('Quote', 'Rendering', 'Send');
  await tap('Send anyway');
  await waitFor(() => expect(output.mailed).toHaveLength(1));
  expect(output.mailed[0].attachments.map((uri) => uri.slice(-3))).toEqual(['dxf']);
});

test('two taps of a batch mark both corners of a slab', async () => {
  await tap('Go back');
  await openStep('Slab');
  await tap('Take photo');
  await screen.findByText('Tap one corner of the slab.');
  const { onTap, bounds } = screen.UNSAFE_getByType(ZoomCanvas).props;
  const view = fitViewport(bounds, { width: 300, height: 300 }, 0);
  act(() => [100, 200].forEach((x) => onTap({ x, y: x }, view)));
  expect(screen.getByLabelText('Slab width')).toBeOnTheScreen();
});

test('two Undos of a batch take back two lines of a sketch', async () => {
  await tap('Go back', 'Go back');
  await openTab('Sketch');
  await tap('Take photo');
  await screen.findByText('Drag across the photo to draw a line.');
  for (const y of [10, 20, 30])
    act(() =>
      screen.UNSAFE_getByType(SketchCanvas).props.onTrace(
        [0, 100].map((x) => ({ x, y })),
        1,
      ),
    );
  await inOneBatch('Undo', 'Undo');
  expect(Object.values(store.getState().sketches)[0].strokes).toHaveLength(1);
});
