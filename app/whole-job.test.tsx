import { act, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { unzipSync } from 'fflate';
import { Platform } from 'react-native';

import { GLM_50_C } from '@/testing/fake-meters';
import { output } from '@/testing/fake-output';
import { camera } from '@/testing/fake-picker';
import { boschFrame } from '@/testing/meter-frames';
import {
  bluetooth,
  choose,
  openStep,
  openTab,
  restartApp,
  startApp,
  startProject,
  tap,
  type,
} from '@/testing/phone-app';

const ios = Platform.OS === 'ios';

/** The form offers area first, then straight cut. */
async function addPrice(price: string) {
  await tap('Add a price');
  await type(/^Price per/, price);
  await tap('Save price');
}

/** From the Pieces step to the mail app or the share sheet. */
async function send() {
  await openStep('Review');
  await tap('Export / Send');
  await type('Production e-mail', 'saw@example.com');
  await tap('Send', 'Save and send');
}

async function drawRectangle() {
  await startProject('Rossi');
  await tap('Rectangle', ...'3000', 'Next', ...'600', 'Go back');
}

test('a job goes from an empty phone, by meter and camera, to production’s mail', async () => {
  await startApp();
  await openTab('Prices');
  await type('Tax rate, %', '22');
  await addPrice('150');
  await addPrice('20');
  bluetooth.world.inRange = [GLM_50_C];
  await openTab('Settings');
  await tap(/^Laser/, /^Connect Bosch/);
  await screen.findByText('Connected');
  await tap('Go back');
  await openTab('Library');

  await startProject('Rossi');
  await tap('Rectangle');
  await act(async () => bluetooth.press(GLM_50_C, boschFrame(3)));
  await tap('Next', ...'600');
  await choose('Polished');
  await tap('Go back', 'Next', 'Take photo');
  await screen.findByRole('button', { name: 'View photo 1' });
  await send();
  // Only iOS says whether a message went.
  if (!ios) await tap('Yes, sent');
  await screen.findByText('Kitchen top · sent');

  const [{ recipients, attachments }] = output.mailed;
  const attached = (name: RegExp) => new File(attachments.find((uri) => name.test(uri))).text();
  expect([recipients, attachments.length]).toEqual([['saw@example.com'], 5]);
  expect(await attached(/rev-1.*\.dxf$/)).toMatch(/P01_WORKTOP[^]*\n3000\b/);
  expect(await attached(/\.png$/)).toBe('png');
  expect(await attached(/Quote.*\.pdf$/)).toContain('505.08');
  expect(await attached(/Photos.*\.pdf$/)).toContain('data:image/jpeg');
  expect(output.printed.map(({ html }) => html.includes('zoom: 0.9375'))).not.toContain(!ios);

  const store = await restartApp();
  await tap(/^Kitchen top/);
  await screen.findByText('Kitchen top · sent');
  const [{ pieces }] = Object.values(store.getState().projects);
  expect(pieces[0].segments[0]).toMatchObject({ measuredMm: 3000, source: 'laser' });
  await waitFor(() => expect(store.getState().laser.link.status).toBe('connected'));
});

test('a cancelled message leaves the job unsent', async () => {
  await startApp();
  output.mailApp = 'cancelled';
  await drawRectangle();
  await send();
  if (!ios) await tap(/^No/);
  await waitFor(() => expect(output.mailed).toHaveLength(1));
  await tap('Go back');
  expect(await screen.findByText('Kitchen top · quoted')).toBeOnTheScreen();
});

test('with no mail app, the share sheet gets the package as one ZIP', async () => {
  await startApp();
  output.mailApp = 'absent';
  await drawRectangle();
  await send();
  await tap('Yes, sent');
  await screen.findByText('Kitchen top · sent');
  const names = Object.keys(unzipSync(await new File(output.shared[0]).bytes()));
  expect(names.map((name) => name.slice(-3)).sort()).toEqual(['dxf', 'pdf', 'pdf', 'png', 'txt']);
});

test('a refused camera is explained', async () => {
  await startApp();
  camera.allowCamera = false;
  await startProject('Rossi');
  await tap('Next', 'Take photo');
  expect(await screen.findByText(/not allowed to use the camera/)).toBeOnTheScreen();
});
