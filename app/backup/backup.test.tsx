import { screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';

import { documentPicker } from '@/testing/fake-document-picker';
import { output } from '@/testing/fake-output';
import { openStep, openTab, restartApp, startApp, startProject, tap } from '@/testing/phone-app';

test('a backup goes to the share sheet, and is restored from the document picker on a fresh install', async () => {
  const store = await startApp();
  await startProject('Rossi');
  await openStep('Photos');
  await tap('Take photo');
  await screen.findByRole('button', { name: 'View photo 1' });
  const [{ uri }] = Object.values(store.getState().projects)[0]!.photos;
  const photo = await new File(Paths.document, uri).text();
  await tap('Go back');
  await openTab('Settings');
  await tap('Back up library');
  await waitFor(() => expect(output.shared).toHaveLength(1));
  await tap('Yes, it is saved');
  await screen.findByText(/^Last backup/);
  const zip = await new File(output.shared[0]).bytes();
  await restartApp();
  screen.unmount();

  await startApp();
  await openTab('Settings');
  documentPicker.offered = undefined;
  await tap('Restore from a file');
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
  documentPicker.offered = zip;
  await tap('Restore from a file', 'Restore', 'Open the Library');
  await restartApp();
  await screen.findByRole('button', { name: 'Kitchen top, Rossi, draft' });
  expect(await new File(Paths.document, uri).text()).toBe(photo);
});
