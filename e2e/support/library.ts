import { expect, type Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { button, field, tap } from './touch';

type TestFile = { name: string; mimeType: string; buffer: Buffer };

export const heading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name, exact: true });

/** From the Library to the Pieces step of a new project for a new client: three touches. */
export async function startProject(
  page: Page,
  clientName: string,
  describe?: (page: Page) => Promise<unknown>,
) {
  await tap(page, 'New project');
  await expect(field(page, 'Client name')).toBeFocused();
  await page.keyboard.insertText(clientName);
  await tap(page, 'Next');
  await expect(heading(page, 'Project info')).toBeVisible();
  await describe?.(page);
  await tap(page, 'Next');
  await expect(heading(page, 'Pieces')).toBeVisible();
}

/** Jumps to a step of the wizard. */
export const openStep = (page: Page, name: 'Info' | 'Pieces' | 'Photos' | 'Slab' | 'Review') =>
  page.getByRole('tab', { name, exact: true }).tap();

/** The colour of the test photo between its veins. */
export const PHOTO_COLOUR = [196, 150, 104] as const;

/** A made-up photo: sandy stone with darker veins. */
export function testPhoto(width = 1200, height = 900): TestFile {
  const png = new PNG({ width, height });
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const vein = Math.sin((x + 2 * y) / 70 + Math.sin(y / 45)) > 0.97;
      png.data.set([...PHOTO_COLOUR.map((part) => (vein ? part - 50 : part)), 255], (y * width + x) * 4);
    }
  }
  return { name: 'site.png', mimeType: 'image/png', buffer: PNG.sync.write(png) };
}

/** Taps a button that opens the camera or the photo library, and answers with these files. */
export async function chooseFiles(
  page: Page,
  buttonName: string,
  files: TestFile | TestFile[] = testPhoto(),
) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, buttonName);
  await (await chooser).setFiles(files);
}

/** On the Photos step: takes one photo. */
export async function addPhoto(page: Page, photo = testPhoto()) {
  await chooseFiles(page, 'Take photo', photo);
  await expect(button(page, 'Take photo')).toBeEnabled();
  await expect(button(page, 'View photo 1')).toBeVisible();
}
