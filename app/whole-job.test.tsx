import { screen } from '@testing-library/react-native';

import { restartApp, startApp, startProject, tap } from '@/testing/phone-app';

test('a rectangle is drawn, and is there after a restart', async () => {
  await startApp();
  await startProject('Rossi');
  await tap('Rectangle', ...'3000', 'Next', ...'600', 'Next', 'Go back');
  await screen.findByText(/Closed · 1.80 m²/);
  await restartApp();
  await tap(/Kitchen top/);
  expect(await screen.findByText(/Closed · 1.80 m²/)).toBeOnTheScreen();
});
