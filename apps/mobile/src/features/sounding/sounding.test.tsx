import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { loadTypeface } from '../../../test/load-typeface';
import { renderWithProviders } from '../../../test/render-app';
import { ApiError } from '../../services/api-client';
import { EventBalloonSection } from './event-balloon-section';
import { SoundingScreen } from './sounding-screen';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 300 } } };
const SOUNDING = {
  id: 'test',
  lat: 35.2,
  lon: -97.4,
  placeName: 'Norman, OK',
  timeZone: 'America/Chicago',
  validTimeMs: Date.parse('2026-05-12T22:00Z'),
  source: { kind: 'model', runTimeMs: Date.parse('2026-05-12T21:00Z'), forecastHour: 1 },
  levels: [
    { pHpa: 960, hM: 350, tC: 27, tdC: 20, uKt: 0, vKt: 15 },
    { pHpa: 500, hM: 5700, tC: -12, tdC: -25, uKt: 45, vKt: 25 },
    { pHpa: 100, hM: 16_300, tC: -62, tdC: -80, uKt: 50, vKt: 20 },
  ],
  isTruncated: false,
  stp: 2,
  srh01: 150,
  srh03: 250,
  shear06Kt: 39,
  mlcape: 3000,
  mlcin: -20,
  lclM: 900,
};

function renderSounding(override = {}, options = {}) {
  return renderWithProviders(<SoundingScreen route={{ params: { lat: 35.2, lon: -97.4 } }} />, {
    tier: 'pro',
    handleRequest: (path) =>
      path.startsWith('/sounding') ? { ...SOUNDING, ...override } : undefined,
    ...options,
  });
}

test('the header gives the source and the valid time', async () => {
  await renderSounding();
  expect(await screen.findByText('May 12, 2026 · 5:00 PM CDT · RAP model')).toBeVisible();
});

test.each([
  [{}, /^Supportive.*No ingredient limits it\. Conditions are not a forecast\.$/],
  [
    { stp: 0.6, lclM: 1700 },
    /^Marginal.*high cloud base \(LCL\)\. Conditions are not a forecast\.$/,
  ],
  [{ stp: 0, mlcape: 0 }, /^Unfavourable.*instability \(CAPE\)\. Conditions are not a forecast\.$/],
])('the readout for %o rates the air and names its limit', async (indices, expectedText) => {
  await renderSounding(indices);
  expect(await screen.findByTestId('sounding-readout')).toHaveTextContent(expectedText);
});

test('a balloon is labelled with its distance, its age and its early end', async () => {
  await renderSounding({
    source: { kind: 'balloon', stationId: 'KOUN', distanceM: 161_000 },
    validTimeMs: Date.parse('2026-05-12T12:00Z'),
    isTruncated: true,
  });
  expect(
    await screen.findByText(/100 mi away and about 10 h earlier\. Its readings stop below/),
  ).toBeVisible();
});

test('a tap below the skew-T’s ground shows the surface values', async () => {
  await renderSounding();
  await fireEvent(await screen.findByTestId('skew-t'), 'layout', LAYOUT_EVENT);
  await act(() =>
    fireGestureHandler(getByGestureTestId('skew-t-tap'), [{ state: State.ACTIVE, x: 100, y: 299 }]),
  );
  expect(
    await screen.findByLabelText(/hPa 960, Height 0 ft, .* Wind from 180° 15 kt/),
  ).toBeVisible();
});

test('the hodograph describes the storm motion to a screen reader', async () => {
  await renderSounding();
  await fireEvent(await screen.findByTestId('hodograph'), 'layout', LAYOUT_EVENT);
  expect(screen.getByLabelText(/A supercell would move toward 07\d° \(ENE\)/)).toBeVisible();
});

test('Share hands a PNG file to the system share sheet', async () => {
  loadTypeface();
  const { systemShare } = await renderSounding();
  const shareFile = jest.spyOn(systemShare, 'shareFile');
  await fireEvent.press(await screen.findByRole('button', { name: 'Share' }));
  await fireEvent.press(
    await screen.findByRole('button', { name: 'Share image', disabled: false }),
  );
  await waitFor(() => expect(shareFile).toHaveBeenCalled());

  const [{ bytes }] = shareFile.mock.lastCall;
  expect(String.fromCharCode(...bytes.subarray(1, 4))).toBe('PNG');
});

test('offline, it says that soundings need a connection', async () => {
  await renderSounding({}, { isOnline: false });
  expect(await screen.findByText('Soundings need a connection')).toBeVisible();
});

test('a place without data reads as empty', async () => {
  await renderSounding({}, { handleRequest: () => undefined });
  expect(await screen.findByText('No sounding for this place and time')).toBeVisible();
});

test('a failed source can be tried again', async () => {
  const error = new ApiError(502, { code: 'upstream-unavailable', message: 'Unavailable' });
  const handleRequest = jest.fn().mockRejectedValue(error);
  await renderSounding({}, { handleRequest });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  handleRequest.mockResolvedValue(SOUNDING);
  await userEvent.press(retryButton);
  expect(await screen.findByText('Supportive')).toBeVisible();
});

describe('a dossier’s ingredients', () => {
  const renderSection = (balloon) =>
    renderWithProviders(<EventBalloonSection eventId="tornado-19990503-2326-ok" />, {
      handleRequest: (path) => (path.endsWith('/balloon') ? { balloon } : undefined),
    });

  test('show the figures of the nearest balloon', async () => {
    await renderSection({
      ...SOUNDING,
      source: { kind: 'balloon', stationId: 'KOUN', distanceM: 16_100 },
      focus: { lat: 35.3, lon: -97.5, timeMs: SOUNDING.validTimeMs },
    });
    expect(await screen.findByText('3,000 J/kg')).toBeVisible();
  });

  test('say so when there is no balloon', async () => {
    await renderSection(null);
    expect(await screen.findByText(/full readings, and we hold none/)).toBeVisible();
  });
});
