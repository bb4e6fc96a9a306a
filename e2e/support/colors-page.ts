import type { Page } from '@playwright/test';

/** Locators and actions of the Colors screen and its editor. */
export function getColorsPage(page: Page) {
  const pressButton = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true }).click();
  return {
    pressButton,
    previewMap: page.getByTestId('radar-preview').getByTestId('radar-map'),

    async openFromSettings() {
      await page.getByRole('tab', { name: 'Settings' }).click();
      await pressButton(/^Color schemes/);
    },
    async chooseFile(name: string, buffer: Buffer) {
      const fileChooser = page.waitForEvent('filechooser');
      await pressButton('Choose a file');
      await (await fileChooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
    },
    /** The positions are fractions of the track's width. */
    async dragStop(fromPosition: number, toPosition: number, moveCount = 8) {
      const { x, y, width, height } = (await page.getByTestId('stop-track').boundingBox())!;
      await page.mouse.move(x + fromPosition * width, y + height / 2);
      await page.mouse.down();
      await page.mouse.move(x + toPosition * width, y + height / 2, { steps: moveCount });
      await page.mouse.up();
    },
  };
}
