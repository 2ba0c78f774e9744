import { expect, test } from '@playwright/test';

import { drawKitchen, measureCornerTop, touch } from './support/drawing';
import { startProject } from './support/library';
import { choose, key, tap } from './support/touch';
import { enterKitchenPrices, sendWorktop } from './support/whole-job';

test('the reference kitchen, drawn by touch, comes to its total', async ({ page }) => {
  await page.goto('/');
  await enterKitchenPrices(page);
  await startProject(page, 'Rossi');
  await drawKitchen(page);
  await tap(page, /^Quote, /);
  await expect(page.getByRole('group', { name: 'Totals' })).toHaveText(
    'Subtotal1,355.41Tax 22%298.19Total€1,653.60',
  );
});

test('the L with a seam at its corner, drawn by touch, comes to its total', async ({ page }) => {
  await page.goto('/');
  await enterKitchenPrices(page);
  await startProject(page, 'Rossi');
  await tap(page, 'L-shape');
  await measureCornerTop(page, 600, 'Plain');
  await choose(page, 'Cut-out');
  await choose(page, 'Sink');
  await touch(page, 'Side C');
  await key(page, 1000);
  await choose(page, 'Seam');
  await touch(page, 'Corner C/D');
  await tap(page, 'Go back', /^Quote, /);
  await expect(page.getByRole('group', { name: 'Totals' })).toHaveText(
    'Subtotal780.50Tax 22%171.71Total€952.21',
  );
});

test('a whole job takes 33 touches or fewer, and asks for nothing but the app’s own files', async ({
  page,
  context,
  baseURL,
}) => {
  const [requests, errors]: string[][] = [[], []];
  context.on('request', (request) => requests.push(`${request.method()} ${request.url()}`));
  context.on('response', (response) => response.ok() || errors.push(response.url()));
  page.on('websocket', (socket) => requests.push(socket.url()));
  page.on('pageerror', (error) => errors.push(error.message));
  await page.goto('/');
  await enterKitchenPrices(page);
  const touches = await sendWorktop(page);
  expect(touches).toBeGreaterThan(20);
  expect(touches).toBeLessThanOrEqual(33);
  expect(requests.length).toBeGreaterThan(2);
  const own = [`GET ${baseURL}/`, `GET blob:${baseURL}/`, 'GET data:'];
  expect(requests.filter((request) => !own.some((start) => request.startsWith(start)))).toEqual([]);
  expect(errors).toEqual([]);
});
