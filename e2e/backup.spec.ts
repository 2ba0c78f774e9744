import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { saveClient } from '@/lib/data/library/clients';
import { backUp, otherPhone } from '@/testing/backups';
import { must } from '@/testing/jobs';

import { drawRectangle } from './support/drawing';
import { addPhoto, chooseFiles, heading, openStep, startProject } from './support/library';
import { downloaded, enterPrices } from './support/package';
import { storedFiles } from './support/stored';
import { button, field, openTab, tap } from './support/touch';

async function offer(
  page: Page,
  { name, bytes }: { name: string; bytes: Uint8Array },
  from = 'Restore from a file',
) {
  await chooseFiles(page, from, { name, mimeType: 'application/zip', buffer: Buffer.from(bytes) });
}

async function expectAccessible(page: Page) {
  expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);
}

async function quotedJob(page: Page) {
  await page.goto('/');
  await openTab(page, 'Settings');
  await field(page, 'Quote prefix').fill('ab');
  await enterPrices(page, '22', '150', '20');
  await startProject(page, 'Rossi');
  await drawRectangle(page, 3000, 600);
  await tap(page, 'Quote, €505.08', 'Save quote');
  await expect(heading(page, 'Quote AB-2027-001')).toBeVisible();
  await tap(page, 'Go back');
  await openStep(page, 'Photos');
  await addPhoto(page);
}

test.beforeEach(({ page }) => page.clock.setSystemTime('2027-01-06T09:00:00'));

test('a lost phone’s library is restored on another from its backup', async ({ page, browser }) => {
  await quotedJob(page);
  await tap(page, 'Go back');
  await openTab(page, 'Settings');
  await downloaded(page, 'Back up library');
  await tap(page, 'Go back');
  await expect(button(page, 'Back up library')).toContainText('No backup');
  const backup = await downloaded(page, 'Back up library');
  expect(backup.name).toBe('Stone-backup_2027-01-06.zip');
  await expectAccessible(page);
  await tap(page, 'Yes, it is saved');
  await expect(button(page, 'Back up library')).toContainText('Last backup: 6 Jan 2027');
  await expectAccessible(page);

  const other = await (await browser.newContext()).newPage();
  await other.goto('/');
  await openTab(other, 'Settings');
  await offer(other, { ...backup, bytes: backup.bytes.subarray(0, -100) });
  await expect(other.getByRole('alert')).toContainText('Its end is missing');
  await expectAccessible(other);
  await offer(other, backup, 'Choose another file');
  for (const name of ['Clients: 1', 'Projects: 1', 'Prices: 2', 'Photos and files: 1'])
    await expect(other.getByRole('group', { name })).toBeVisible();
  expect(await storedFiles(other)).toEqual([]);
  await expectAccessible(other);
  await tap(other, 'Restore');
  await expect(field(other, 'Quote prefix')).toHaveValue('');
  await expectAccessible(other);
  await tap(other, 'Open the Library', 'Kitchen top, Rossi, quoted');
  await expect(button(other, 'Quote, €505.08')).toBeVisible();
  await openStep(other, 'Photos');
  await expect(other.locator('img')).toHaveJSProperty('naturalWidth', 1200);
});

test('a project goes as a file, and a copy that differs is skipped or replaced', async ({ page }) => {
  await quotedJob(page);
  await openStep(page, 'Info');
  const file = await downloaded(page, 'Share as a file');
  expect(file.name).toBe('Rossi_Kitchen-top_Project_2027-01-06.zip');
  await expectAccessible(page);
  await tap(page, 'Done');
  await field(page, 'Title').fill('Galley');
  await tap(page, 'Go back');
  for (const [answer, title] of [
    ['Skip', 'Galley'],
    ['Replace', 'Kitchen top'],
  ]) {
    await openTab(page, 'Settings');
    await offer(page, file);
    await expect(page.getByText('Project, newer on this phone')).toBeVisible();
    await expectAccessible(page);
    await tap(page, 'Restore', answer, 'Open the Library');
    await expect(button(page, `${title}, Rossi, quoted`)).toBeVisible();
  }
});

test('a long restore shows its progress, and cancelling it leaves nothing behind', async ({ page }) => {
  const phone = await otherPhone();
  const { id } = must(phone.dispatch(saveClient({ name: 'Rossi' })));
  for (let made = 0; made < 300; made++) await phone.addProject(id, `Flat ${made}`);
  await page.goto('/');
  await openTab(page, 'Settings');
  await offer(page, { name: 'Flats.zip', bytes: (await backUp(phone))[0] });
  await expect(button(page, 'Restore')).toBeVisible({ timeout: 60_000 });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 6 });
  await tap(page, 'Restore');
  await expect(page.getByRole('progressbar', { name: 'Restoring' })).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]/,
  );
  await tap(page, 'Cancel');
  await session.send('Emulation.setCPUThrottlingRate', { rate: 1 });
  await expect(page.getByRole('alert')).toHaveText('Cancelled. Your library is as it was.', {
    timeout: 60_000,
  });
  expect(await storedFiles(page)).toEqual([]);
  await page.reload();
  await expect(button(page, 'Workings, 0')).toBeVisible();
});
