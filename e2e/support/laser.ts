import { expect, type Page } from '@playwright/test';

import { button, field, openTab, tap } from './touch';

/** From any tab to the pairing screen. */
export async function openPairing(page: Page) {
  await openTab(page, 'Settings');
  await tap(page, 'Laser device');
}

/** From any tab, and back to the Library. */
export async function pairSimulatedMeter(page: Page) {
  await openPairing(page);
  await tap(page, 'Connect Simulated meter, Strong signal');
  await expect(button(page, 'Send reading')).toBeEnabled();
  await tap(page, 'Go back');
  await openTab(page, 'Library');
}

/** On a screen that has the laser indicator. */
export async function sendReading(page: Page, mm: number) {
  await tap(page, 'Laser connected');
  await field(page, 'Reading in mm').fill(String(mm));
  await tap(page, 'Send reading');
  await expect(button(page, 'Send reading')).toBeHidden();
}
