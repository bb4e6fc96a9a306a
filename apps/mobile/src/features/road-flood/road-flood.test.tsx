import { act, fireEvent, screen } from '@testing-library/react-native';
import { MS_PER_MINUTE } from '@tornado/model/units';
import { unprojectFromWorld } from '@tornado/render/camera';
import { getCell } from '@tornado/science/flood/cells';

import { pressButton, renderViewer } from '../rotation/test/render-viewer';
import { createScanDetails } from '../viewer/test/manual-frame-source';
import { Viewer } from '../viewer/viewer';
import { ROAD_FLOOD_PREFERENCE, useRoadFloodFeatures } from './use-road-flood-features';

const DETAILS = createScanDetails(2);
const NOW_MS = DETAILS.at(-1).startTimeMs;
/** The middle of tile 13/1877/3236. */
const CAMERA = { ...unprojectFromWorld({ x: 1877.5 / 2 ** 13, y: 3236.5 / 2 ** 13 }), zoom: 13 };
const CELL = getCell(CAMERA);
const AREA = {
  level: 'high',
  rain: {
    durationHours: 1,
    minDepthM: 0.0508,
    maxDepthM: 0.0635,
    guidanceM: 0.0457,
    isDefaultGuidance: false,
  },
  runs: [[CELL.row, CELL.column, 1]],
};

/** A vector tile with one short line through its middle: a ford named Mill Road. */
const TILE = Uint8Array.from(
  Buffer.from(
    'GmB4AQoOdHJhbnNwb3J0YXRpb24ogCASFRIGAAABAQICGAIiCQmgH4AgCsABABoFY2xhc3MaB2JydW5uZWwaBG5hbWUiBwoFbWlub3IiBgoEZm9yZCILCglNaWxsIFJvYWQaZXgBChN0cmFuc3BvcnRhdGlvbl9uYW1lKIAgEhUSBgAAAQECAhgCIgkJoB+AIArAAQAaBWNsYXNzGgdicnVubmVsGgRuYW1lIgcKBW1pbm9yIgYKBGZvcmQiCwoJTWlsbCBSb2Fk',
    'base64',
  ),
);

function createResponder({
  areas = [AREA],
  inputs = {},
  ageMinutes = 0,
  failedPath = 'none',
} = {}) {
  const current = { status: 'current', timeMs: NOW_MS - 4 * MS_PER_MINUTE };
  const inputNames = ['oneHourRain', 'threeHourRain', 'guidance', 'warnings', 'reports'];
  const allInputs = { ...Object.fromEntries(inputNames.map((name) => [name, current])), ...inputs };
  return jest.fn((path: string) => {
    if (path.endsWith(failedPath)) return undefined;
    if (path.endsWith('.pbf')) return TILE;
    return {
      '/map-config': { tileJsonUrl: 'http://127.0.0.1/tiles' },
      'http://127.0.0.1/tiles': new TextEncoder().encode('{"tiles":["/{z}/{x}/{y}.pbf"]}'),
      '/sites/KTLX/road-flood': {
        lastSuccessTimeMs: NOW_MS - ageMinutes * MS_PER_MINUTE,
        hasError: false,
        revision: '1',
        value: { rainSiteId: 'KTLX', inputs: allInputs, areas },
      },
    }[path];
  });
}

/** Omits the layers: CanvasKit refuses gradient colours that were created in Jest's realm. */
function FloodViewer() {
  const { notices, layerOptions } = useRoadFloodFeatures();
  return <Viewer title={null} notices={notices} layerOptions={layerOptions} />;
}

async function openLayers(
  handleRequest,
  { tier = 'ultra', view = {}, hasFailingPatches = false } = {},
) {
  const services = await renderViewer({
    viewer: <FloodViewer />,
    details: DETAILS,
    hasFailingPatches,
    view: { camera: CAMERA, ...view },
    serviceOptions: { tier, handleRequest },
  });
  const layout = { x: 0, y: 0, width: 390, height: 600 };
  await fireEvent(await screen.findByTestId('radar-map'), 'layout', { nativeEvent: { layout } });
  await pressButton('Layers');
  return services;
}

async function showFloodRisk(responseOptions = {}, viewerOptions = {}) {
  const services = await openLayers(createResponder(responseOptions), viewerOptions);
  await fireEvent.press(await screen.findByRole('switch', { name: /^Road flood risk/ }));
  await pressButton('Close');
  return services;
}

test('a listed road opens with its level, its reasons and the age of the data', async () => {
  await showFloodRisk();
  await pressButton(/^Road flood estimate ·/);
  await pressButton(/^Mill Road/);

  expect(await screen.findByText('Very high estimated flood risk')).toBeOnTheScreen();
  expect(screen.getByText('2 to 2.5 in of rain in 1 hour')).toBeOnTheScreen();
  expect(screen.getByText('The road runs through a stream bed here.')).toBeOnTheScreen();
  expect(screen.getAllByTestId('flood-input-oneHourRain').at(-1)).toHaveTextContent(/4 min ago/);
});

test.each([
  [{ inputs: { guidance: { status: 'missing', timeMs: null } } }, 'Missing: flash flood guidance.'],
  [{ inputs: { reports: { status: 'failed', timeMs: NOW_MS } } }, 'Out of date: flood reports.'],
  [
    { inputs: { guidance: { status: 'partial', timeMs: NOW_MS } } },
    'Missing in places: flash flood guidance.',
  ],
  [{ areas: [] }, 'Unmarked roads can flood too.'],
  [{ failedPath: '.pbf' }, /^Can’t load the road map/],
  [{ failedPath: 'road-flood' }, 'No recent estimate has arrived. Roads may be flooded.'],
  [{ ageMinutes: 25 }, 'Stale: last updated 25 min ago.'],
  [{ ageMinutes: 181 }, 'No recent estimate has arrived. Roads may be flooded.'],
])('with %j the legend reads %s', async (responseOptions, expectedText) => {
  await showFloodRisk(responseOptions);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('current warnings have the age of the estimate', async () => {
  await showFloodRisk({ ageMinutes: 2, inputs: { warnings: { status: 'current' } } });
  await pressButton(/^Road flood estimate ·/);
  expect(await screen.findByTestId('flood-input-warnings')).toHaveTextContent(/2 min ago/);
});

test('the estimate loads although the radar picture has failed', async () => {
  await showFloodRisk({}, { hasFailingPatches: true });
  expect(await screen.findByText(/^Road flood estimate ·/)).toBeOnTheScreen();
});

test('offline, the last estimate stays and shows its age', async () => {
  const { network } = await showFloodRisk({ ageMinutes: 2 });
  await screen.findByText(/^Road flood estimate ·/);
  await act(() => network.setStatus(false));
  await pressButton(/Offline: last updated 2 min ago/);
  expect(await screen.findByText('Mill Road')).toBeOnTheScreen();
});

test('a road from a stale estimate says that its risk may have risen', async () => {
  await showFloodRisk({ ageMinutes: 25 });
  await pressButton(/^Road flood estimate ·/);
  await pressButton(/^Mill Road/);
  expect(await screen.findByText(/The risk may have risen/)).toBeOnTheScreen();
});

test('an empty list says when its data is incomplete', async () => {
  await showFloodRisk({ areas: [], inputs: { oneHourRain: { status: 'failed', timeMs: null } } });
  await pressButton(/^Road flood estimate ·/);
  expect(
    await screen.findByText('No road is marked, but the data is incomplete.'),
  ).toBeOnTheScreen();
});

test.each([
  ['an older frame', { frameTimeMs: DETAILS[0].startTimeMs }, /not this radar frame/],
  [
    'a view partly out of range',
    { camera: { ...CAMERA, lat: 37.2, zoom: 8 } },
    /^No estimate beyond 143 mi/,
  ],
])('the legend qualifies %s', async (_, view, expectedText) => {
  await showFloodRisk({}, { view });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('Pro gets a lock in place of the switch', async () => {
  await openLayers(createResponder(), { tier: 'pro' });
  expect(await screen.findByRole('button', { name: /^Road flood risk/ })).toBeOnTheScreen();
});

test('a layer left on from Ultra is neither shown nor requested on Pro', async () => {
  const handleRequest = createResponder();
  const { keyValueStore } = await openLayers(handleRequest, { tier: 'pro' });
  await act(() => keyValueStore.setValue(ROAD_FLOOD_PREFERENCE, true));
  await pressButton('Close');

  expect(screen.queryByTestId('flood-legend', { includeHiddenElements: true })).toBeNull();
  expect(handleRequest.mock.calls.flat()).not.toContain('/sites/KTLX/road-flood');
});
