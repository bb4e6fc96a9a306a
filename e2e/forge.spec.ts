import { expect, test } from './support/fixtures.ts';
import { getLibraryPage } from './support/library-page.ts';
import { getRadarPage } from './support/radar-page.ts';

// The map opens on the simulated tornado.
test.use({ clockStart: '2026-05-12T22:06Z', position: { lat: 35.6, lon: -97.44 }, tier: 'ultra' });

test('check 12: saving "CC*foo" gives "Unknown token: foo", and the corrected product works', async ({
  page,
}) => {
  const radar = getRadarPage(page);
  const library = getLibraryPage(page);
  const { getButton } = library;
  const formula = page.getByRole('textbox', { name: 'Formula' });
  const readInspector = async (label: string) => {
    const cell = page.getByRole('group', { name: new RegExp(`^${label}: \\d`) });
    return Number.parseFloat((await cell.getAttribute('aria-label')).split(': ')[1]);
  };
  await radar.limitScanCount(1);
  await page.goto('/');
  await radar.waitForPicture();

  await test.step('the unknown token is named and underlined', async () => {
    await getButton('Product: Reflectivity').click();
    await page.getByRole('button', { name: /^New custom product/ }).click();
    await formula.fill('CC*foo');
    await getButton('Save').click();
    await expect(page.getByText('Unknown token: foo', { exact: true })).toBeVisible();
    await expect(page.getByTestId('underlined-token')).toHaveText('foo');
    await expect(page.getByTestId('underlined-token')).toHaveCSS(
      'text-decoration-line',
      'underline',
    );
  });

  await test.step('the keys correct it, and the preview follows', async () => {
    for (const key of ['Backspace', '1', '0', '0']) await getButton(key).click();
    await expect(formula).toHaveValue('CC*100');
    await expect(page.getByText(/^Values from [\d.]+ to 10\d/)).toBeVisible();
  });

  await test.step('it is on the map, with 100 times the value of CC', async () => {
    await getButton('Save').click();
    await expect(getButton('Product: Custom 1')).toBeVisible();
    await getButton('Inspector').click();
    const difference = (await readInspector('Custom 1')) - 100 * (await readInspector('CC'));
    expect(Math.abs(difference)).toBeLessThan(1);
  });

  await test.step('a saved moment keeps it after it is deleted', async () => {
    const expectedValue = await readInspector('Custom 1');
    await library.saveMoment('Forged');
    await getButton('Product: Custom 1').click();
    await getButton('Edit Custom 1').click();
    await getButton('Delete product').click();
    await getButton('Delete').click();
    await expect(getButton('Product: Reflectivity')).toBeVisible();

    await library.openTab();
    await page.getByText('Forged', { exact: true }).click();
    await getButton('Inspector').click();
    expect(await readInspector('Custom 1')).toBe(expectedValue);
  });
});
