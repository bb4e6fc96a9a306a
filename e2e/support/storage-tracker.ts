import type { Page } from '@playwright/test';

/**
 * Lets a test wait for the app's background writes before it reloads the page. SQLite runs in the
 * page's only worker, which answers each request by its id. Call this before the first navigation.
 */
export async function trackStorage(page: Page) {
  await page.addInitScript(`
    window.pendingRequestIds = new Set();
    window.Worker = class extends Worker {
      constructor(...parameters) {
        super(...parameters);
        this.addEventListener('message', ({ data }) => window.pendingRequestIds.delete(data.id));
      }
      postMessage(...parameters) {
        if (parameters[0].id !== undefined) window.pendingRequestIds.add(parameters[0].id);
        super.postMessage(...parameters);
      }
    };
  `);
  return { waitUntilIdle: () => page.waitForFunction('window.pendingRequestIds.size === 0') };
}
