import { expect, type Page } from '@playwright/test';

import { enter, measureCornerTop, pieceState, touch, touchAt, treatCorner } from './drawing';
import { addPhoto, chooseFiles, openStep } from './library';
import { downloaded, enterPrices } from './package';
import { button, centre, choose, field, key, openTab, settled, slide, tap } from './touch';

type Look = (screen: string) => Promise<void>;
export type Names = { client: string; project: string; piece: string };

async function emptyScreens(page: Page, look: Look) {
  await look('library-empty');
  for (const folder of ['Clients', 'Workings']) {
    await tap(page, `${folder}, 0`);
    await look(`${folder.toLowerCase()}-empty`);
    await tap(page, 'Go back');
  }
  for (const tab of ['Sketch', 'Settings', 'Prices']) {
    await openTab(page, tab);
    await look(`${tab.toLowerCase()}-empty`);
  }
  await tap(page, 'Add a price');
  await look('price-form');
  await tap(page, /^Applies to/);
  await look('picker');
  await tap(page, 'Area', 'Go back');
  await enterPrices(page, '22', '150', '20', '45', '60', '22,50', '180', '9', '85');
  await openTab(page, 'Prices');
  await look('prices');
  await openTab(page, 'Settings');
  await tap(page, 'Laser device');
  await look('laser');
  await tap(page, 'Go back', 'Shop rules');
  await look('shop-rules');
  await tap(page, 'Go back');
  await openTab(page, 'Library');
}

async function drawingScreens(page: Page, look: Look, names: Names) {
  await tap(page, 'New project');
  await field(page, 'Client name').fill(names.client);
  await look('new-project');
  await tap(page, 'Next');
  await field(page, 'Title').fill(names.project);
  await field(page, 'Material').fill('Carrara');
  await look('info');
  await openStep(page, 'Review');
  await look('review-empty');
  await openStep(page, 'Pieces');
  await look('pieces-empty');
  await tap(page, 'Stair');
  await look('stair');
  await tap(page, 'Go back', 'List of rectangles');
  await enter(page, 1240, 220);
  await look('rectangles');
  await tap(page, /name, stone and edges$/);
  await look('rectangles-work');
  await tap(page, 'Close', 'Delete row 1', 'Delete', 'Go back', 'Freeform');
  await touchAt(page, 0.2, 0.3);
  await touchAt(page, 0.8, 0.3);
  await touchAt(page, 0.8, 0.5);
  await look('editor-freeform');
  await tap(page, 'Type the sides');
  await look('editor-typing');
  await tap(page, 'Close the outline', 'Go back', 'More for Worktop', 'Delete piece');
  await look('question');
  await tap(page, 'Delete', 'L-shape');
  await measureCornerTop(page, 620, 'Polished');
  await treatCorner(page, 'B/C', 'Radius', 30);
  await look('editor-corner');
  await choose(page, 'Cut-out');
  await look('editor-tool');
  await touch(page, 'Side C');
  await enter(page, 1000);
  await look('editor-cutout');
  await choose(page, 'Cut-out');
  await choose(page, 'Hob');
  await touch(page, 'Side D');
  await touch(page, 'Side C');
  await enter(page, 2470);
  await look('editor-gap');
  await tap(page, 'Validate');
  await look('validate');
  await tap(page, 'Let side C be derived', 'More for this side');
  await look('side-more');
  await tap(page, 'Close');
  await pieceState(page).tap();
  await field(page, 'Name').fill(names.piece);
  await look('piece-sheet');
  await tap(page, 'Close');
  await touch(page, 'Side A');
  await look('editor');
  await tap(page, 'More for this side', 'Notch');
  await look('editor-notch');
  await tap(page, 'Undo');
  await touch(page, 'Side F');
  await choose(page, 'Splash');
  await expect(button(page, 'Add socket')).toBeVisible();
  await look('splash');
  await tap(page, 'Go back', 'Go back');
  await look('pieces');
}

async function packageScreens(page: Page, look: Look) {
  await tap(page, /^Quote, /);
  await look('quote');
  await tap(page, /^Straight cut/);
  await look('quote-line');
  await tap(page, 'Close', 'Add a line');
  await look('manual-line');
  await tap(page, 'Close', 'Discount and deposit');
  await look('quote-terms');
  await tap(page, 'Close', 'Save quote', 'Go back', 'Next');
  await look('photos-empty');
  await addPhoto(page);
  await look('photos');
  await tap(page, 'Next');
  await look('slab-empty');
  await chooseFiles(page, 'Take photo');
  const slab = page.getByRole('img', { name: 'Slab photo' });
  await expect(page.getByRole('heading', { name: 'Calibrate' })).toBeVisible();
  for (const at of [0.08, 0.92]) {
    await settled(page);
    const { x, y, width, height } = (await slab.boundingBox())!;
    await page.touchscreen.tap(x + width * at, y + height * at);
  }
  await enter(page, 3200);
  await key(page, 2400);
  await look('slab-calibration');
  await tap(page, 'Done');
  await page
    .getByRole('button', { name: /^P01/ })
    .or(page.getByRole('radio', { name: /^P01/ }))
    .tap();
  await look('slab-layout');
  await tap(page, 'Go back');
  await look('slab');
  await tap(page, 'Next');
  await look('review');
  await tap(page, 'Export / Send');
  await field(page, 'Production e-mail').fill('saw@example.com');
  await look('send');
  await tap(page, 'Preview Rendering');
  await expect(button(page, /^Open .*Rendering/)).toBeVisible();
  await look('preview');
  await tap(page, 'Close', 'Send');
  await look('unpriced-question');
  await downloaded(page, 'Send anyway');
  await tap(page, 'Yes, sent');
  await look('review-sent');
  await tap(page, 'Go back');
}

async function libraryScreens(page: Page, look: Look, names: Names) {
  await look('library');
  await tap(page, 'Workings, 1');
  await look('workings');
  await tap(page, 'Go back', 'Clients, 1');
  await look('clients');
  await tap(page, new RegExp(`^${names.client.slice(0, 5)}`));
  await look('client');
  await tap(page, 'Edit client');
  await look('client-form');
  await tap(page, 'Go back', 'Go back', 'Go back');
  await openTab(page, 'Sketch');
  await chooseFiles(page, 'Take photo');
  const { x, y } = await centre(page.getByRole('img', { name: 'Photo under the sketch' }));
  await slide(page, [
    [
      { x: x - 100, y },
      { x: x + 100, y },
    ],
  ]);
  await key(page, 850);
  await look('sketch-label');
  await tap(page, 'Done', 'Save to…');
  await look('sketch-filing');
  await tap(page, 'Close');
  await look('sketch-pad');
  await tap(page, 'Go back');
  await look('sketches');
}

async function backupScreens(page: Page, look: Look) {
  await openTab(page, 'Settings');
  const { name, bytes } = await downloaded(page, 'Back up library');
  await look('backup');
  await tap(page, 'Yes, it is saved');
  await chooseFiles(page, 'Restore from a file', { name, mimeType: 'application/zip', buffer: bytes });
  await expect(button(page, 'Restore')).toBeVisible();
  await look('restore');
}

/** From a fresh install through every screen and sheet, stopping to `look` at each. */
export async function tour(page: Page, names: Names, look: Look) {
  await page.goto('/');
  await expect(button(page, 'New project')).toBeVisible();
  await emptyScreens(page, look);
  await drawingScreens(page, look, names);
  await packageScreens(page, look);
  await libraryScreens(page, look, names);
  await backupScreens(page, look);
}
