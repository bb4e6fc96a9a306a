import { screen } from '@testing-library/react-native';
import { getMomentField } from '@tornado/science/polar-field';
import { detectRotation } from '@tornado/science/rotation/detect-rotation';
import {
  createDisc,
  createRankineFlow,
  createSweep,
} from '@tornado/science/rotation/test/constructed-sweep';

import { createScanDetails, FIRST_SCAN_TIME_MS } from '../viewer/test/manual-frame-source';
import { createOfficialMarkers, pressButton, renderViewer, SITE } from './test/render-viewer';

/** Just south-west of Moore. */
const VORTEX = { azimuthDeg: 260, rangeM: 28_000 };
const TORNADO_SWEEP = createSweep({
  center: VORTEX,
  echoRadiusM: 6000,
  velocity: createRankineFlow(VORTEX, 120, 1500),
  correlation: createDisc(VORTEX, 1000, 0.5, 0.99),
  startTimeMs: FIRST_SCAN_TIME_MS + 97_000,
});
const FRAMES = detectRotation([TORNADO_SWEEP], [getMomentField(TORNADO_SWEEP, 'VEL')], SITE);
const OFFICIAL_TVS = { lat: 35.3, lon: -97.5, isElevated: false, attributes: null };

test('the detail of a couplet gives its strength, origin, possible debris and towns ahead', async () => {
  await renderViewer({ responders: { rotation: () => ({ frames: FRAMES }) } });
  await pressButton('Couplets');
  await pressButton('1 TVS level');
  await pressButton(/^TVS-level couplet/);

  expect(await screen.findByLabelText(/^ΔV: 1(1[6-9]|20) kt/)).toBeOnTheScreen();
  expect(screen.getByText(/^Found by this app, not official/)).toBeOnTheScreen();
  expect(screen.getByText('Possible debris')).toBeOnTheScreen();
  expect(await screen.findByText('Moore, OK')).toBeOnTheScreen();
});

test.each([
  ['No couplets found', () => ({ frames: [{ ...FRAMES[0], circulations: [] }] })],
  ['Couldn’t check for couplets: no velocity', () => ({ frames: [] })],
  ['Couldn’t check for couplets', () => Promise.reject(new Error('Request failed'))],
])('a map without rings says "%s"', async (expectedText, rotation) => {
  await renderViewer({ view: { showsCouplets: true }, responders: { rotation } });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a new volume shows the previous couplets, with their time, until it has velocity', async () => {
  const details = createScanDetails(2);
  details[1].cuts = [{ cutIndex: 0, tiltDeg: 0.5, sweepTimesMs: { REF: details[1].startTimeMs } }];
  await renderViewer({
    details,
    view: { showsCouplets: true },
    responders: { rotation: () => ({ frames: FRAMES }) },
  });

  expect(await screen.findByText('1 TVS level at 2:01 PM')).toBeOnTheScreen();
});

test('pending official markers are replaced by those of the previous scan, with its time', async () => {
  const tvsByScan = [
    { status: 'detected', markers: [OFFICIAL_TVS] },
    { status: 'pending', markers: [] },
  ];
  await renderViewer({
    details: createScanDetails(2),
    responders: {
      'official-markers': (scanIndex) => createOfficialMarkers({ tvs: tvsByScan[scanIndex] }),
    },
  });
  await pressButton('Layers');

  expect(
    await screen.findByText('Official TVS: 1 at 2:00 PM · meso: not available'),
  ).toBeOnTheScreen();
});

test('a failed official source is shown on the map', async () => {
  const markers = createOfficialMarkers({ tvs: { status: 'sourceFailed', markers: [] } });
  await renderViewer({ responders: { 'official-markers': () => markers } });

  expect(await screen.findByText('Couldn’t load official markers')).toBeOnTheScreen();
});

test('the class legend says when the melting layer is assumed', async () => {
  const details = createScanDetails(1);
  for (const { sweepTimesMs } of details[0].cuts) sweepTimesMs.HCA = sweepTimesMs.CC;
  await renderViewer({
    details,
    view: { product: 'HCA' },
    responders: { 'melting-layer': () => ({ source: 'climatology' }) },
  });

  expect(await screen.findByText(/^Melting level assumed/)).toBeOnTheScreen();
});
