import { fireEvent, screen } from '@testing-library/react-native';
import { createRadarView } from '@tornado/model/radar-view';
import { findSite } from '@tornado/model/sites';
import { act } from 'react';

import { renderApp } from '../../../test/render-app';
import { createTestServices } from '../../../test/test-services';
import { STORED_LIVE_VIEW } from '../radar/stored-live-view';

const NOW_MS = Date.parse('2013-05-20T20:17Z');
const MOORE_EMERGENCY = {
  id: '2013-OUN-TO-W-0026',
  event: 'tornadoWarning',
  level: 'emergency',
  isPds: false,
  issueTimeMs: Date.parse('2013-05-20T20:01Z'),
  startTimeMs: Date.parse('2013-05-20T20:09Z'),
  endTimeMs: Date.parse('2013-05-20T20:45Z'),
  expiryTimeMs: Date.parse('2013-05-20T20:45Z'),
  polygons: [
    [
      [
        [-97.63, 35.24],
        [-97.66, 35.32],
        [-97.38, 35.47],
        [-97.28, 35.27],
        [-97.63, 35.24],
      ],
    ],
  ],
  areaName: 'Cleveland, OK',
  issuerName: 'NWS Norman OK',
  hailDiameterM: null,
  windGustMps: null,
  textIds: ['a'],
};
const MOORE_LINK = { warningId: MOORE_EMERGENCY.id, lat: 35.35, lon: -97.47 };

function createHandler(response) {
  return (path) =>
    ({
      '/warnings': { lastSuccessTimeMs: NOW_MS, hasError: false, revision: '1', ...response },
      '/warnings/text?ids=a': { text: 'The issued\ntext.' },
    })[path];
}

async function renderRadar(response) {
  const { storage, keyValueStore } = createTestServices();
  await keyValueStore.setValue(STORED_LIVE_VIEW, createRadarView(findSite('KTLX')));
  return renderApp({ storage, timeMs: NOW_MS, handleRequest: createHandler(response) });
}

/** Launches with no radar chosen yet, as a tap on a notification would. */
function launchFromNotification(response) {
  const subscribeToTaps = (listener) => {
    listener(MOORE_LINK);
    return () => undefined;
  };
  return renderApp({
    timeMs: NOW_MS,
    handleRequest: createHandler(response),
    notifications: { subscribeToTaps },
  });
}

it('says that there are no warnings only while the feed is fresh', async () => {
  const { network } = await renderRadar({ value: [] });
  await screen.findByText('No warnings in view');

  await act(async () => network.setStatus(false));
  expect(await screen.findByText('Warnings are stale')).toBeOnTheScreen();
});

it('stops saying that there are no warnings on a return from the background', async () => {
  const { api, clock, foreground } = await renderRadar({ value: [] });
  await screen.findByText('No warnings in view');
  await act(async () => foreground.setStatus(false));

  clock.getTimeMs = () => NOW_MS + 5 * 60_000;
  api.requestJson = () => new Promise(() => undefined);
  await act(async () => foreground.setStatus(true));
  expect(await screen.findByText('Checking warnings…')).toBeOnTheScreen();
});

it('requests warnings, but no reports, while the scan list loads', async () => {
  const { storage, keyValueStore } = createTestServices();
  await keyValueStore.setValue(STORED_LIVE_VIEW, createRadarView(findSite('KTLX')));
  const handleRequest = jest.fn((path) =>
    path.endsWith('/scans') ? new Promise(() => undefined) : createHandler({ value: [] })(path),
  );

  await renderApp({ storage, timeMs: NOW_MS, handleRequest });
  await screen.findByText('No warnings in view');

  expect(handleRequest.mock.calls.map(([path]) => path)).not.toContain('/storm-reports');
});

it('keeps the level of a stale warning in the pill', async () => {
  const warning = { ...MOORE_EMERGENCY, event: 'severeThunderstormWarning', level: 'destructive' };
  await renderRadar({ value: [warning], hasError: true });
  expect(await screen.findByText(/^Stale · Destructive/)).toBeOnTheScreen();
});

it('shows a warning and its text, marked stale, after a relaunch without a connection', async () => {
  const { storage } = await renderRadar({ value: [MOORE_EMERGENCY] });
  await screen.findByText('Tornado Emergency');
  await screen.unmount();

  await renderApp({ storage, timeMs: NOW_MS, isOnline: false });
  await fireEvent.press(await screen.findByText(/^Stale · until/));
  await fireEvent.press(await screen.findByText('Full warning text'));
  expect(await screen.findByText('The issued text.')).toBeOnTheScreen();
});

it('opens the warning of the notification that launched the app, on the nearest radar', async () => {
  const { keyValueStore } = await launchFromNotification({ value: [MOORE_EMERGENCY] });
  expect(await screen.findByText('28 min left')).toBeOnTheScreen();
  expect(keyValueStore.getValue(STORED_LIVE_VIEW).siteId).toBe('KTLX');
});

it('says so when the warning of a notification has ended', async () => {
  await launchFromNotification({ value: [] });
  expect(await screen.findByText('That warning has ended')).toBeOnTheScreen();
});

describe('with a connected socket', () => {
  const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

  /** The server has a new warning that the app has not requested yet. */
  async function connectBeforeWarning() {
    const response = { value: [] };
    const { sockets } = await renderRadar(response);
    await screen.findByText('No warnings in view');
    const socket = sockets.at(-1);
    await act(async () => socket.onMessage('{"type":"heartbeat"}'));
    Object.assign(response, { revision: '2', value: [MOORE_EMERGENCY] });
    return socket;
  }
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('requests the warnings when a change is announced, not every 10 seconds', async () => {
    const socket = await connectBeforeWarning();
    await advanceTime(11_000);
    expect(screen.queryByText('Tornado Emergency')).toBeNull();

    socket.onMessage('{"type":"warnings-changed"}');
    await advanceTime(2100);
    expect(screen.getByText('Tornado Emergency')).toBeOnTheScreen();
  });

  it('returns to polling every 10 seconds after a disconnection', async () => {
    const socket = await connectBeforeWarning();
    await act(async () => socket.onDisconnect());
    await advanceTime(11_000);
    expect(screen.getByText('Tornado Emergency')).toBeOnTheScreen();
  });
});
