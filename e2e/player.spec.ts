import { hasRecordings } from '@tornado/dev/recordings';
import { PNG } from 'pngjs';

import { expect, test } from './support/fixtures.ts';
import { getPlayerPage } from './support/player-page.ts';

const MIN_CORE_PIXELS = 2000;

/** The indexes of the red, orange and yellow pixels, in which a storm's core is drawn. */
async function listCorePixels(storm) {
  const { data } = PNG.sync.read(await storm.screenshot());
  const pixelIndexes = new Set();
  for (let offset = 0; offset < data.length; offset += 4) {
    if (data[offset] - data[offset + 2] > 60) pixelIndexes.add(offset / 4);
  }
  return pixelIndexes;
}

test.use({ position: { lat: 35.34, lon: -97.49 } });

test('check 3: a featured storm renders in 3D on Free, and orbits', async ({ page, backend }) => {
  // With recordings, the real volume of 23:56 is served instead.
  backend.weather.simulator.limitVolumes([Date.parse('1999-05-03T23:55Z')]);
  const player = getPlayerPage(page);
  await player.openArchive();
  await player.getButton(/^Featured: Bridge Creek/).click();
  await player.getButton('Take me to radar').click();
  await expect(player.sweepTime).toHaveText(hasRecordings ? '6:56 PM CDT' : '6:55 PM CDT');

  await player.getButton('3D').click();
  const storm = page.getByTestId('storm-3d');
  await expect
    .poll(async () => (await listCorePixels(storm)).size)
    .toBeGreaterThan(MIN_CORE_PIXELS);

  const pixelsBeforeDrag = await listCorePixels(storm);
  const compass = page.getByRole('button', { name: /^Facing/ });
  const directionBeforeDrag = await compass.getAttribute('aria-label');
  await storm.dragTo(storm, {
    sourcePosition: { x: 100, y: 250 },
    targetPosition: { x: 280, y: 250 },
    steps: 4,
  });
  await expect(compass).not.toHaveAttribute('aria-label', directionBeforeDrag);
  await expect
    .poll(async () => (await listCorePixels(storm)).difference(pixelsBeforeDrag).size)
    .toBeGreaterThan(MIN_CORE_PIXELS / 2);
});

test('Moore 2013 opens on its debris, under that day’s warning', async ({ page, backend }) => {
  backend.weather.simulator.limitVolumes([Date.parse('2013-05-20T20:15Z')]);
  const player = getPlayerPage(page);
  await player.openArchive();
  await player.openEvent('moore 2013', /^Moore/);

  await expect(player.title).toContainText('May 20, 2013 · KTLX');
  await expect(player.sweepTime).toHaveText(hasRecordings ? '3:16 PM CDT' : '3:15 PM CDT');
  await expect(player.warningPill).toContainText(
    hasRecordings ? /Tornado Emergency.*Archive · until 3:45/ : /Tornado.*Archive/,
  );
  await page.getByTestId('rotation-summary').click();
  await expect(player.getButton(/^TVS-level couplet/)).toContainText(/possible debris/i);
});

test.describe('Pro', () => {
  test.use({ tier: 'pro' });

  test('check 6: the player opens at the event’s scan, and a chip jumps to its peak rotation', async ({
    page,
    backend,
  }) => {
    // The tornado lasted from 5:23 to 5:38 PM CDT, and its simulated vortex peaks at 5:35.
    backend.weather.simulator.limitVolumes(
      ['22:25', '22:30', '22:35'].map((time) => Date.parse(`2019-05-20T${time}Z`)),
    );
    const player = getPlayerPage(page);
    await player.openArchive();
    await player.openEvent('odessa 2019', /^Near Odessa/);
    await expect(player.title).toContainText('May 20, 2019 · KMAF');
    await expect(player.sweepTime).toHaveText('5:30 PM CDT');

    await player.getButton('Peak rotation').click();
    await expect(player.sweepTime).toHaveText('5:35 PM CDT');

    await player.timeline.click({ position: { x: 5, y: 30 } });
    await expect(player.sweepTime).toHaveText('5:25 PM CDT');
  });

  test('Date & site opens at the radar’s local time, and steps across 00Z', async ({
    page,
    backend,
  }) => {
    backend.weather.simulator.limitVolumes(
      ['2018-07-01T23:55Z', '2018-07-02T00:00Z'].map(Date.parse),
    );
    const player = getPlayerPage(page);
    await player.openArchive();
    await player.getButton(/^Date & site/).click();
    await page.getByLabel('Date and time').fill('2018-07-01T19:00');
    await player.getButton('Open radar').click();
    await expect(player.sweepTime).toHaveText('7:00 PM CDT');
    await expect(page.getByText('Frame 3 of 4')).toBeVisible();

    await player.getButton('Previous frame').click();
    await expect(player.sweepTime).toHaveText('6:57 PM CDT');
  });
});
