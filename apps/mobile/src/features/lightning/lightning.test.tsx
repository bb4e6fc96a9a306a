import { fireEvent, screen } from '@testing-library/react-native';
import { encodeLightningBlock } from '@tornado/model/lightning';

import { readNewestBundle } from '../library/test/library-fixture';
import { pressButton, renderViewer, SITE } from '../rotation/test/render-viewer';
import { createScanDetail, FIRST_SCAN_TIME_MS } from '../viewer/test/manual-frame-source';
import { Viewer } from '../viewer/viewer';
import { useLightningFeatures } from './use-lightning-features';

const FRAME_TIME_MS = Date.parse('2024-04-26T21:00Z');
const BLOCK_MS = 300_000;

function LightningViewer() {
  const { layer, notices, layerOptions } = useLightningFeatures();
  return <Viewer title={null} layers={[layer]} notices={notices} layerOptions={layerOptions} />;
}

/** Ages are in seconds before the frame. */
function createResponder({ flashAges = [], gapAges = [] }) {
  return (path: string) => {
    if (!path.includes('/lightning/')) return undefined;
    const startTimeMs = Number(path.split('/').at(-1));
    const selectTimesMs = (ages: number[]) =>
      ages
        .map((age) => FRAME_TIME_MS - age * 1000)
        .filter((timeMs) => timeMs >= startTimeMs && timeMs < startTimeMs + BLOCK_MS);
    const flashes = selectTimesMs(flashAges).map((timeMs) => ({ ...SITE, timeMs }));
    return encodeLightningBlock({ startTimeMs, flashes, gapTimesMs: selectTimesMs(gapAges) }, SITE);
  };
}

async function openLayers(
  handleRequest,
  { tier = 'plus', isLive = false, timeMs = FRAME_TIME_MS } = {},
) {
  const details = [createScanDetail((timeMs - FIRST_SCAN_TIME_MS) / BLOCK_MS, { tiltsDeg: [0.5] })];
  const services = await renderViewer({
    viewer: <LightningViewer />,
    details,
    isLive,
    serviceOptions: { tier, handleRequest, timeMs: isLive ? timeMs : timeMs + 12 * BLOCK_MS },
  });
  await pressButton('Layers');
  return services;
}

async function showLightning(handleRequest, options = {}) {
  const services = await openLayers(handleRequest, options);
  await fireEvent.press(await screen.findByRole('switch', { name: /^Lightning/ }));
  await pressButton('Close');
  return services;
}

test.each([
  [{ flashAges: [2, 598, 602] }, '2 flashes in 10 min'],
  [{}, 'No flashes seen in 10 min'],
  [{ gapAges: [60] }, /^Gap in lightning data/],
])('a frame with %j reads %s', async (data, expectedText) => {
  await showLightning(createResponder(data));
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the normal delay of live data is not called a gap', async () => {
  await showLightning(createResponder({ flashAges: [200], gapAges: [20, 40, 60] }), {
    isLive: true,
  });
  await screen.findByText('1 flash in 10 min');
  expect(screen.queryByText(/^Gap/)).toBeNull();
});

test('a failed request never reads as no flashes', async () => {
  await showLightning(() => undefined);
  await screen.findByText(/There may still be lightning/);
  expect(screen.queryByText(/^No flashes/)).toBeNull();
});

test('a frame before 2018 says why it has no lightning', async () => {
  await showLightning(createResponder({}), { timeMs: FIRST_SCAN_TIME_MS });
  expect(await screen.findByText('Satellite lightning records start in 2018.')).toBeOnTheScreen();
});

test('a saved moment keeps the flashes on the map', async () => {
  const { storage } = await showLightning(createResponder({ flashAges: [2, 598] }));
  await screen.findByText('2 flashes in 10 min');
  await pressButton('Save');
  await fireEvent.press(await screen.findByTestId('submit-moment'));
  await screen.findByText('Saved to your Library');

  const { lightning } = await readNewestBundle(storage);
  expect(lightning.blocks.flatMap(({ flashes }) => flashes)).toHaveLength(2);
});

test('Free gets a lock in place of the switch', async () => {
  await openLayers(undefined, { tier: 'free' });
  await screen.findByLabelText('Needs Plus');
  expect(screen.queryByRole('switch', { name: /^Lightning/ })).toBeNull();
});
