import { expect, type Page } from '@playwright/test';

/** Locators and actions of saving, sharing and the Library tab. */
export function getLibraryPage(page: Page) {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  const library = {
    getButton,
    rows: page.getByTestId('moment-row'),
    openTab: () => page.getByRole('tab', { name: 'Library' }).click(),

    async submitSaveForm(title: string, note = '') {
      await getButton('Save').click();
      await page.getByRole('textbox', { name: 'Title' }).fill(title);
      await page.getByRole('textbox', { name: 'Note' }).fill(note);
      await page.getByTestId('submit-moment').click();
    },
    async saveMoment(title: string, note?: string) {
      await library.submitSaveForm(title, note);
      await expect(page.getByRole('dialog')).toBeHidden();
    },
    async deleteMoment(title: string) {
      await getButton(`Edit or delete ${title}`).click();
      await getButton('Delete moment').click();
      await getButton('Delete').click();
    },
    async openVideoOptions(durationSeconds: number) {
      await getButton('Share').click();
      await page.getByRole('radio', { name: 'Video' }).click();
      await page.getByRole('radio', { name: `${durationSeconds} s`, exact: true }).click();
      await expect(getButton('Make video')).toBeEnabled();
    },
    async makeVideo() {
      await getButton('Make video').click();
      await getButton('Share video').waitFor({ timeout: 90_000 });
    },
    /** Returns the link. */
    async submitShare(kind: 'link' | 'image' | 'video') {
      await getButton(`Share ${kind}`).click();
      return page.getByTestId('share-url').innerText();
    },
  };
  return library;
}
