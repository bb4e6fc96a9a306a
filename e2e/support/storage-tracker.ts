import type { Page } from '@playwright/test';

/**
 * Lets a test wait for the app's background writes before it reloads the page. SQLite runs in the
 * page's only worker, which answers each message once. Call this before the first navigation.
 */
export async function trackStorage(page: Page) {
  await page.addInitScript(`
    window.pendingStatementCount = 0;
    window.Worker = class extends Worker {
      constructor(...parameters) {
        super(...parameters);
        this.addEventListener('message', () => window.pendingStatementCount--);
      }
      postMessage(...parameters) {
        window.pendingStatementCount++;
        super.postMessage(...parameters);
      }
    };
  `);
  return { waitUntilIdle: () => page.waitForFunction('window.pendingStatementCount === 0') };
}
