import type { Page } from '@playwright/test';
import { getUserPrefix } from '@tidelane/sync/storage/KeyValueStorage';

/** Lists the keys of `userId` in the IndexedDB store that backs AsyncStorage in a browser. */
export async function listUserKeys(page: Page, userId: string): Promise<string[]> {
  const keys = await page.evaluate(
    () =>
      new Promise<string[]>(resolve => {
        const opening = indexedDB.open('tidelane');
        opening.addEventListener('success', () => {
          const request = opening.result.transaction('entries').objectStore('entries').getAllKeys();
          request.addEventListener('success', () => resolve(request.result.map(String)));
        });
      }),
  );
  return keys.filter(key => key.startsWith(getUserPrefix(userId)));
}
