import { hasRecordings } from '@tornado/dev/recordings';

import { expect, test } from './support/fixtures.ts';
import { getRotationPage } from './support/rotation-page.ts';

test.skip(!hasRecordings, 'Needs RECORDINGS_DIR');
test.use({ clockStart: '2013-05-20T20:21Z', position: { lat: 35.34, lon: -97.49 } });

test('Moore 2013 shows its tornado and possible debris in the markers, the detail and the gates', async ({
  page,
}) => {
  const radar = getRotationPage(page);
  await page.goto('/');
  await radar.waitForPicture();

  await radar.pressButton('Couplets');
  await expect(radar.summary).toContainText('1 TVS level');
  await radar.summary.click();
  await radar.pressButton(/^TVS-level couplet Possible debris/);

  const detail = page.getByRole('dialog', { name: 'TVS-level couplet' });
  await expect(detail.getByLabel('Sense: Cyclonic')).toBeVisible();
  await expect(detail.getByText('Moore, OK')).toBeVisible();
  await expect(detail.getByText('Tornado vortex signature').first()).toBeVisible();

  await radar.pressButton('Zoom to marker');
  await radar.pressButton('Two panes');
  await expect(page.getByTestId('crosshair')).toHaveCount(2);
  await expect(page.getByLabel('Class: Possible debris')).toBeVisible();
  await expect(page.getByLabel(/^CC: 0\.[2-7]\d$/)).toBeVisible();
});
