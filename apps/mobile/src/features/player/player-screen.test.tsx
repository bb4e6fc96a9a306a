import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { encodePatch } from '@tornado/model/patch';
import { createRadarView } from '@tornado/model/radar-view';
import { findSite } from '@tornado/model/sites';
import { Dimensions, Platform } from 'react-native';

import { renderWithProviders } from '../../../test/render-app';
import { createPatch, createScanDetails } from '../viewer/test/manual-frame-source';
import { DateAndSiteScreen } from './date-and-site-screen';
import { PlayerScreen } from './player-screen';

const Stack = createNativeStackNavigator();

const FEATURED_EVENT = { eventId: 'tornado-20130520-1956-ok' };
/** At 2:00, 2:05 and 2:10 PM CDT. */
const DETAILS = createScanDetails(3, { tiltsDeg: [0.5] });
const [FIRST_TIME_MS, MIDDLE_TIME_MS, LAST_TIME_MS] = DETAILS.map((scan) => scan.startTimeMs);
const FOCUS = { lat: 35.34, lon: -97.49, timeMs: MIDDLE_TIME_MS };

const WATCH = {
  id: '2013-SPC-TO-A-0001',
  event: 'tornadoWatch',
  level: 'base',
  isPds: false,
  startTimeMs: LAST_TIME_MS,
  issueTimeMs: LAST_TIME_MS,
  endTimeMs: Date.parse('2013-05-21T03:00Z'),
  expiryTimeMs: Date.parse('2013-05-21T03:00Z'),
  polygons: [
    [
      [
        [-99, 34],
        [-96, 34],
        [-97.5, 38],
        [-99, 34],
      ],
    ],
  ],
  areaName: '',
  issuerName: '',
  hailDiameterM: null,
  windGustMps: null,
  textIds: [],
};

const RESPONSES = {
  replay: {
    ...FEATURED_EVENT,
    title: 'Moore EF5',
    siteId: 'KTLX',
    startTimeMs: FIRST_TIME_MS,
    endTimeMs: LAST_TIME_MS,
    focus: FOCUS,
    track: { points: [FOCUS], isTimeEstimated: false },
    hasLifeChart: true,
  },
  'life-chart': {
    status: 'complete',
    analyzedVolumeCount: 3,
    volumeCount: 3,
    samples: [],
    warningPeriods: [],
    keyMoments: {
      warning: { timeMs: FIRST_TIME_MS },
      firstDebris: { absenceReason: 'no-dual-pol' },
      peakRotation: { timeMs: LAST_TIME_MS },
    },
  },
  scans: { serverTimeMs: 0, scans: DETAILS.map((detail) => ({ ...detail, detail })) },
  warnings: [],
  watches: [],
  'storm-reports': [],
};

/** `responses` are keyed by the last segment of the path. */
function renderRoute(routeName, params, { responses = {}, ...options } = {}) {
  const handleRequest = (path) => {
    const segments = path.split('?')[0].split('/');
    const [, , , , scanId, , , cutIndex, product, region] = segments;
    if (!region) return { ...RESPONSES, ...responses }[segments.at(-1)];
    return encodePatch(createPatch(DETAILS, { scanId, cutIndex, product, region: 'overview' }));
  };
  return renderWithProviders(
    <Stack.Navigator initialRouteName={routeName}>
      <Stack.Screen name="Player" component={PlayerScreen} initialParams={params} />
      <Stack.Screen name="DateAndSite" component={DateAndSiteScreen} />
    </Stack.Navigator>,
    { handleRequest, ...options },
  );
}

const renderPlayer = (params, options = {}) => renderRoute('Player', params, options);
const createView = (time) => ({
  ...createRadarView(findSite('KTLX')),
  frameTimeMs: Date.parse(time),
});

beforeEach(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));

test('an absent key moment says why', async () => {
  await renderPlayer(FEATURED_EVENT);
  await fireEvent.press(await screen.findByLabelText('Possible debris: not available'));
  expect(await screen.findByText(/no dual polarization yet/)).toBeOnTheScreen();
});

test('the radar shows while the analysis reports its progress', async () => {
  const chart = { ...RESPONSES['life-chart'], status: 'analyzing', analyzedVolumeCount: 1 };
  await renderPlayer(FEATURED_EVENT, { responses: { 'life-chart': chart } });
  await screen.findByText('Analyzing… 1 of 3 scans');
  expect(screen.getByText('2:05 PM CDT')).toBeOnTheScreen();
});

test('the player is disabled offline, and returns at the same frame', async () => {
  const { network } = await renderPlayer(FEATURED_EVENT);
  await screen.findByText('2:05 PM CDT');
  await fireEvent.press(screen.getByLabelText('Next frame'));

  await act(() => network.setStatus(false));
  expect(screen.getByText('The Archive Player needs a connection')).toBeOnTheScreen();
  await act(() => network.setStatus(true));
  expect(await screen.findByText('2:10 PM CDT')).toBeOnTheScreen();
});

test('a view within a featured storm opens on Free, as that storm', async () => {
  await renderPlayer({ view: createView('2013-05-20T20:16Z') });
  expect(await screen.findByText('Moore EF5')).toBeOnTheScreen();
});

test('a watch is named from the frame at which it was issued', async () => {
  await renderPlayer(FEATURED_EVENT, { responses: { watches: [WATCH] } });
  await screen.findByText('No warnings in view');

  await fireEvent.press(screen.getByLabelText('Next frame'));
  expect(await screen.findByText('Tornado Watch')).toBeOnTheScreen();
});

test('on a small phone, the inspector takes the life chart’s place', async () => {
  Dimensions.set({ window: { width: 360, height: 640, scale: 2, fontScale: 1 } });
  await renderPlayer(FEATURED_EVENT);
  await screen.findByText('Rotation by height');

  await fireEvent.press(screen.getByLabelText('Inspector'));
  expect(screen.queryByText('Rotation by height')).toBeNull();
});

test('any other view is locked on Plus', async () => {
  await renderPlayer({ view: createView('2013-05-19T23:00Z') }, { tier: 'plus' });
  expect(await screen.findByText('Included with Pro')).toBeOnTheScreen();
});

test('a date from the platform’s picker that has no scans gets the fixed sentence', async () => {
  const pickedDate = new Date('1994-03-27T17:00Z');
  DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) =>
    onValueChange({}, pickedDate),
  );
  const responses = { scans: { serverTimeMs: 0, scans: [] } };
  await renderRoute('DateAndSite', undefined, { tier: 'pro', responses });
  await fireEvent.press(screen.getByText('Choose a radar'));
  await fireEvent.changeText(await screen.findByLabelText('Search radars'), 'KBMX');
  await fireEvent(screen.getByLabelText('Search radars'), 'submitEditing');

  if (Platform.OS === 'ios')
    await fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, pickedDate);
  else await fireEvent.press(screen.getByText('Date'));
  await fireEvent.press(screen.getByText('Open radar'));

  expect(await screen.findByText('No radar archived for this site and time.')).toBeOnTheScreen();
  expect(screen.getByText('Mar 27, 1994 · KBMX')).toBeOnTheScreen();
});
