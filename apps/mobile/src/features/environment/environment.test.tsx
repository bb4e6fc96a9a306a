import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';
import { MS_PER_HOUR } from '@tornado/model/units';

import { renderWithProviders } from '../../../test/render-app';
import { EnvironmentScreen } from './environment-screen';

const Stack = createNativeStackNavigator();
const NOW_MS = Date.parse('2026-05-12T22:00Z');
const TIMES = {
  issueTimeMs: NOW_MS - 60_000,
  startTimeMs: NOW_MS - 60_000,
  expiryTimeMs: NOW_MS + 60_000,
};
const POLYGONS = JSON.parse('[[[[-98,35],[-97,35],[-97,36],[-98,35]]]]');
const WATCH = {
  ...TIMES,
  id: '2026-SPC-TO-A-0140',
  event: 'tornadoWatch',
  endTimeMs: TIMES.expiryTimeMs,
  polygons: POLYGONS,
  areaName: '45 counties in OK',
  issuerName: 'SPC',
  hailDiameterM: null,
  windGustMps: null,
  textIds: [],
};

function createOutlook(labels: string[], overrides = {}) {
  const areas = labels.map((label) => ({ label, name: `${label} Risk`, polygons: POLYGONS }));
  return {
    day: 1,
    kind: 'tornado',
    ...TIMES,
    areas,
    isIntensityMissing: false,
    isStale: false,
    ...overrides,
  };
}

/** A path whose value is undefined fails. */
function renderEnvironment(valuesByPath: object) {
  const values = {
    '/outlooks': [createOutlook(['0.02'])],
    '/warnings': [],
    '/discussions': [],
    ...valuesByPath,
  };
  const status = { lastSuccessTimeMs: NOW_MS, hasError: false, revision: 'r1' };
  return renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Environment" component={EnvironmentScreen} />
    </Stack.Navigator>,
    { timeMs: NOW_MS, handleRequest: (path) => values[path] && { ...status, value: values[path] } },
  );
}

test.each([
  ['with areas', createOutlook(['0.10', '0.02', 'CIG1']), 'Highest today: 10%'],
  ['without areas', createOutlook([]), 'Under 2% everywhere today'],
  ['with an unknown label', createOutlook(['0.02', 'NEW']), 'Today includes: NEW Risk'],
  [
    'that has expired',
    createOutlook(['0.02'], { expiryTimeMs: NOW_MS }),
    'Can’t load this outlook',
  ],
  ['that is stale', createOutlook(['0.02'], { isStale: true }), /^Stale · Issued/],
  [
    'that is stale and has no areas',
    createOutlook([], { isStale: true }),
    'Can’t update this outlook',
  ],
  ['issued as day 2 for today', createOutlook(['0.30'], { day: 2 }), 'Highest today: 30%'],
  [
    'whose period starts in five hours',
    createOutlook([], {
      startTimeMs: NOW_MS + 5 * MS_PER_HOUR,
      expiryTimeMs: NOW_MS + 29 * MS_PER_HOUR,
    }),
    /^Under 2% everywhere from \d+:00/,
  ],
  [
    'that is an update issued shortly before its nominal start',
    createOutlook(['0.05'], {
      startTimeMs: NOW_MS + MS_PER_HOUR / 2,
      expiryTimeMs: NOW_MS + 14 * MS_PER_HOUR,
    }),
    'Highest today: 5%',
  ],
  [
    'without its intensity',
    createOutlook(['0.02'], { isIntensityMissing: true }),
    /Can’t load where one could be strong/,
  ],
])('the summary of an outlook %s', async (_description, outlook, expectedText) => {
  await renderEnvironment({ '/outlooks': [outlook] });
  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('a failed feed of discussions is never counted as zero', async () => {
  await renderEnvironment({ '/discussions': undefined });
  expect(await screen.findByText('Can’t update discussions. Some may be missing.')).toBeVisible();
  expect(screen.getByText('Discussions')).toBeVisible();
});

test.each([
  [true, 'pds', 'PDS Tornado Watch 140'],
  [false, 'base', 'Tornado Watch 140'],
  [null, 'base', 'Tornado Watch 140 · PDS unknown'],
])('a watch with isPds=%s at level %s is named %s', async (isPds, level, expectedName) => {
  await renderEnvironment({ '/warnings': [{ ...WATCH, isPds, level }] });
  await fireEvent.press(await screen.findByRole('button', { name: 'All watches and discussions' }));
  expect(await screen.findByText(expectedName)).toBeOnTheScreen();
});
