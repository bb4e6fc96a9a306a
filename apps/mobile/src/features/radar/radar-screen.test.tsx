import { act, fireEvent, screen } from '@testing-library/react-native';
import { encodePatch } from '@tornado/model/patch';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@tornado/model/units';
import { Dimensions } from 'react-native';

import { renderApp } from '../../../test/render-app';
import { ApiError, NetworkError } from '../../services/api-client';
import { UNITS_PREFERENCE } from '../settings/preferences';
import {
  createPatch,
  createScanDetails,
  FIRST_SCAN_TIME_MS,
  getScanSummary,
} from '../viewer/test/manual-frame-source';

const MOORE = { lat: 35.34, lon: -97.49 };

function setWindowSize(width: number, height: number) {
  Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } });
}

function createRequestHandler(details, serverTimeMs: number) {
  return async (path: string) => {
    // Like a real response, this one arrives in a later task than the press that caused it.
    await new Promise((resolve) => setImmediate(resolve));
    const [, root, , , scanId, , , cutIndex, product, region] = path.split('/');
    if (root !== 'sites') return undefined;
    if (region)
      return encodePatch(createPatch(details, { scanId, cutIndex, product, region: 'overview' }));
    if (scanId) return details.find((detail) => detail.scanId === scanId);
    return { serverTimeMs, scans: details.map(getScanSummary) };
  };
}

/** The one default volume has low sweeps at 2:00:00 and 2:01:20 PM. */
function renderRadar({
  details = createScanDetails(1),
  ageMs = 5 * MS_PER_MINUTE,
  ...options
} = {}) {
  const timeMs = FIRST_SCAN_TIME_MS + ageMs;
  return renderApp({
    position: MOORE,
    timeMs,
    handleRequest: createRequestHandler(details, timeMs),
    ...options,
  });
}

beforeEach(() => setWindowSize(390, 844));

test('opens on the nearest radar with the age of its newest sweep', async () => {
  await renderRadar();
  expect(
    await screen.findByLabelText('Radar site: Oklahoma City, KTLX, 3 min ago. Live'),
  ).toBeOnTheScreen();
});

test('opens the radar of a town picked with location denied', async () => {
  await renderRadar({ position: undefined });
  await fireEvent.changeText(await screen.findByLabelText('Search radars'), 'joplin mo');
  await fireEvent.press(await screen.findByText('Joplin, MO'));
  expect(await screen.findByLabelText(/KSGF, 3 min ago/)).toBeOnTheScreen();
});

test('a screen reader steps the timeline back', async () => {
  await renderRadar();
  await screen.findByText('2:01 PM');
  await fireEvent(screen.getByLabelText('Timeline'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  expect(await screen.findByText('2:00 PM')).toBeOnTheScreen();
});

test('a quiet radar is marked as not live, and another is offered', async () => {
  await renderRadar({ ageMs: MS_PER_HOUR });
  expect(await screen.findByText('Not live: KTLX has sent nothing for 57 min.')).toBeOnTheScreen();
  expect(await screen.findByLabelText(/58 min ago. Not live/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use KVNX' })).toBeOnTheScreen();
});

test('another radar gets a live socket that names it', async () => {
  const { sockets } = await renderRadar({ ageMs: MS_PER_HOUR });
  await fireEvent.press(await screen.findByRole('button', { name: 'Use KVNX' }));
  expect(sockets).toMatchObject([
    { path: '/live?siteId=KTLX', isClosed: true },
    { path: '/live?siteId=KVNX', isClosed: false },
  ]);
});

test('a product that the volume lacks is disabled with the reason', async () => {
  await renderRadar({ details: createScanDetails(1, { isDualPol: false }) });
  await screen.findByText('2:01 PM');
  await fireEvent.press(screen.getByLabelText('Product: Reflectivity'));
  expect(
    await screen.findByRole('radio', { name: /Correlation.*Needs dual polarization/ }),
  ).toBeDisabled();
});

test('the velocity legend is in the chosen units', async () => {
  const { keyValueStore } = await renderRadar();
  await screen.findByText('2:01 PM');
  await act(() => keyValueStore.setValue(UNITS_PREFERENCE, 'metric'));
  await fireEvent.press(await screen.findByLabelText('Product: Reflectivity'));
  await fireEvent.press(await screen.findByText('Velocity'));
  expect(await screen.findByLabelText('Legend: −51 to 51 m/s')).toBeOnTheScreen();
  await screen.findByText('2:01 PM');
});

test('a phone in landscape keeps the pickers in sheets', async () => {
  await renderRadar();
  await screen.findByText('2:01 PM');
  await act(() => setWindowSize(844, 390));
  expect(screen.getByLabelText('Product: Reflectivity')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /^Reflectivity/ })).toBeNull();
});

test('a tablet has the pickers open in a side panel', async () => {
  await renderRadar();
  await screen.findByText('2:01 PM');
  await act(() => setWindowSize(1024, 768));
  expect(screen.queryByLabelText('Product: Reflectivity')).toBeNull();
  expect(screen.getByRole('radio', { name: /^Reflectivity/ })).toBeChecked();
});

test('going offline names the time of the data still shown', async () => {
  const { network } = await renderRadar();
  await screen.findByText('2:01 PM');
  await act(() => network.setStatus(false));
  expect(screen.getByText('Offline – showing data from 2:01 PM')).toBeOnTheScreen();
});

test('returning to the foreground shows a scan that arrived meanwhile', async () => {
  const [firstDetail, secondDetail] = createScanDetails(2);
  const details = [firstDetail];
  const { foreground } = await renderRadar({ details });
  await screen.findByText('2:01 PM');
  await act(() => foreground.setStatus(false));
  details.push(secondDetail);
  await act(() => foreground.setStatus(true));
  expect(await screen.findByText('2:06 PM')).toBeOnTheScreen();
});

test.each([
  ['an empty scan list', { details: [] }, /KTLX has sent no recent scans/],
  ['a failed scan list', { handleRequest: () => undefined }, /Can’t get scans from KTLX/],
  [
    'an unreadable scan',
    { details: createScanDetails(1, { tiltsDeg: [] }) },
    /too damaged to show/,
  ],
  [
    'a partly damaged scan',
    { details: createScanDetails(1, { problems: [{ code: 'truncated-record', message: '' }] }) },
    /Part of this scan is missing/,
  ],
])('explains %s', async (_name, options, expectedMessage) => {
  await renderRadar(options);
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test.each([
  ['upstream-unavailable', /Can’t get scans from KTLX\. The data provider isn’t answering/],
  ['busy', /Can’t get scans from KTLX\. Our server is busy/],
])('names the cause when the scan list fails with %s', async (code, expectedMessage) => {
  const error = new ApiError(503, { code }, { retryAfterMs: MS_PER_MINUTE });
  await renderRadar({ handleRequest: () => Promise.reject(error) });
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('says that the server is busy when it refuses a sweep', async () => {
  const handleRequest = createRequestHandler(createScanDetails(1), FIRST_SCAN_TIME_MS);
  await renderRadar({
    handleRequest: (path) =>
      path.includes('/cuts/')
        ? Promise.reject(new ApiError(503, { code: 'busy' }))
        : handleRequest(path),
  });
  expect(await screen.findByText(/sweep didn’t load\. Our server is busy/)).toBeOnTheScreen();
});

test('shows the stored frames under the offline banner when the server is unreachable', async () => {
  const { storage } = await renderRadar();
  await screen.findByLabelText(/3 min ago\. Live/);
  await screen.unmount();

  await renderRadar({ storage, handleRequest: () => Promise.reject(new NetworkError()) });
  expect(await screen.findByText(/^Offline – showing data from 2:01\sPM$/)).toBeOnTheScreen();
});

test('closes the live socket in the background, and opens another on return', async () => {
  const { sockets, foreground } = await renderRadar();
  await screen.findByLabelText(/3 min ago\. Live/);
  await act(() => foreground.setStatus(false));
  expect(sockets).toMatchObject([{ isClosed: true }]);

  await act(() => foreground.setStatus(true));
  expect(sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});
