import type { Page } from '@playwright/test';

const inDatabase = (page: Page, name: string, put: [string, string][] = []) =>
  page.evaluate(
    ([name, put]) =>
      new Promise<Record<string, string>>((resolve, reject) => {
        const opening = indexedDB.open(name);
        opening.onupgradeneeded = () => opening.result.createObjectStore('items');
        opening.onerror = () => reject(opening.error);
        opening.onsuccess = () => {
          const items = opening.result.transaction('items', 'readwrite').objectStore('items');
          for (const [key, value] of put) items.put(value, key);
          const [keys, values] = [items.getAllKeys(), items.getAll()];
          items.transaction.oncomplete = () => {
            opening.result.close();
            resolve(Object.fromEntries(keys.result.map((key, index) => [key, String(values.result[index])])));
          };
        };
      }),
    [name, put] as const,
  );

export const storedDocuments = (page: Page) => inDatabase(page, 'stone-documents');
export const storedFiles = async (page: Page) => Object.keys(await inDatabase(page, 'stone-files'));

/** Puts documents into the browser's storage while the app is not running. `page.goto('/')` then opens them. */
export async function plantDocuments(page: Page, documents: Iterable<[string, string]>) {
  await page.goto('/metadata.json');
  await inDatabase(page, 'stone-documents', [...documents]);
}
