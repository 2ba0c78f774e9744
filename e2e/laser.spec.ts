import { expect, test, type Page } from '@playwright/test';

import { touch } from './support/drawing';
import { openPairing, pairSimulatedMeter, sendReading } from './support/laser';
import { startProject } from './support/library';
import { storedDocuments } from './support/stored';
import { button, choose, field, key, openTab, tap } from './support/touch';

const everythingStored = async (page: Page) => Object.values(await storedDocuments(page)).join();
const banner = (page: Page) => page.getByRole('status').filter({ hasText: 'Laser unavailable' });

async function openRectangle(page: Page) {
  await startProject(page, 'Rossi');
  await tap(page, 'Rectangle');
  await expect(field(page, 'Length')).toBeFocused();
}

test.beforeEach(({ page }) => page.goto('/'));

test.describe('with a paired meter', () => {
  test.beforeEach(async ({ page }) => {
    await pairSimulatedMeter(page);
    await openRectangle(page);
  });

  test('acceptance 5: a reading fills the focused length, and its source is laser', async ({ page }) => {
    await tap(page, 'Laser connected');
    await field(page, 'Reading in mm').fill('2345');
    await Promise.all([
      page.waitForFunction(() => document.querySelector('[data-testid=reading-flash]')),
      tap(page, 'Send reading'),
    ]);
    await expect(field(page, 'Length')).toHaveValue('2345');
    await expect(field(page, 'Length')).toBeFocused();
    await expect(page.getByText('Side A · laser')).toBeVisible();
    await expect.poll(() => everythingStored(page)).toContain('"source":"laser"');

    await tap(page, 'Next');
    await expect(page.getByText('Side B · derived')).toBeVisible();
    await tap(page, 'Previous', 'Undo');
    await expect(page.getByText('Side A · derived')).toBeVisible();
  });

  test('a reading past 20,000 mm is refused, and the old length stays', async ({ page }) => {
    await sendReading(page, 2345);
    await sendReading(page, 20001);
    await expect(page.getByRole('alert')).toHaveText('Enter a length between 1 and 20,000 mm.');
    await expect(field(page, 'Length')).toHaveValue('2345');
  });

  test('a reading with no length field focused changes nothing', async ({ page }) => {
    const before = await field(page, 'Length').inputValue();
    await field(page, 'Angle').tap();
    await sendReading(page, 77);
    await tap(page, 'Laser connected', 'Laser pairing');
    await field(page, 'Reading in mm').fill('1777');
    await tap(page, 'Send reading');
    await expect(page.getByText('1777 mm')).toBeVisible();
    await tap(page, 'Go back');
    await expect(field(page, 'Length')).toHaveValue(before);
    await expect(field(page, 'Angle')).toHaveValue('90');
    await expect(page.getByText('Side A · derived')).toBeVisible();
  });

  test('a reading fills a diagonal and a cut-out’s field', async ({ page }) => {
    await choose(page, 'Cut-out');
    await touch(page, 'Side C');
    await field(page, 'Width').tap();
    await sendReading(page, 512);
    await expect(field(page, 'Width')).toHaveValue('512');
    await choose(page, 'Dimension');
    await touch(page, 'Corner A/B');
    await touch(page, 'Corner C/D');
    await sendReading(page, 2100);
    await expect(field(page, 'Diagonal')).toHaveValue('2100');
    await expect(page.getByText(/^Diagonal .+ to .+ · laser$/)).toBeVisible();
  });

  test('a dropped link turns the indicator grey, typing goes on, and the meter comes back', async ({
    page,
  }) => {
    await tap(page, 'Laser connected', 'Drop the link');
    await expect(page.getByText('The meter has disconnected')).toBeVisible();
    await expect(button(page, 'Laser disconnected')).toBeVisible();
    await key(page, 1800);
    await tap(page, 'Next', 'Laser disconnected', 'Restore the link');
    await sendReading(page, 620);
    await expect(page.getByText('Side B · laser')).toBeVisible();
    await tap(page, 'Previous');
    await expect(field(page, 'Length')).toHaveValue('1800');
  });
});

test('acceptance 6: with Bluetooth off the editor explains, and typing still works', async ({ page }) => {
  await openPairing(page);
  await tap(page, 'Switch Bluetooth off', 'Go back');
  await openTab(page, 'Library');
  await openRectangle(page);
  await expect(banner(page)).toContainText('Laser unavailable: Bluetooth is off.');
  await expect(button(banner(page), 'Settings')).toBeVisible();
  await expect(button(page, 'Laser disconnected')).toBeVisible();
  await key(page, 3000);
  await tap(page, 'Next', 'Previous');
  await expect(field(page, 'Length')).toHaveValue('3000');
  await expect(page.getByText('Side A · typed')).toBeVisible();
  await tap(page, 'Dismiss');
  await expect(banner(page)).toBeHidden();
});

test('the meter reconnects after a restart, until it is forgotten', async ({ page }) => {
  await pairSimulatedMeter(page);
  await expect.poll(() => everythingStored(page)).toContain('laserDeviceId');
  await page.reload();
  await openPairing(page);
  await expect(button(page, 'Send reading')).toBeEnabled();
  await tap(page, 'Forget', 'Forget meter');
  await expect(button(page, /^Connect Simulated meter/)).toBeVisible();
  await expect(button(page, 'Send reading')).toBeDisabled();
  await expect.poll(() => everythingStored(page)).not.toContain('laserDeviceId');
});
