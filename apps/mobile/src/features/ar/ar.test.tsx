// The phone adapter and the screen, with a mock in place of the native module.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { mat4 } from 'gl-matrix';
import { AppState, Linking, Platform } from 'react-native';

import { createArService } from '../../services/ar';
import { pressButton, renderViewer } from '../rotation/test/render-viewer';
import { setAppState } from '../storm-3d/test/app-state';

const HIT_POSITION = [0, -1, -1];
const POSE = {
  viewMatrix: mat4.create(),
  projectionMatrix: mat4.perspective(mat4.create(), 1, 0.5, 0.02, 100),
};
const SURFACE_FRAME = { status: 'tracking', pose: { ...POSE, hitPosition: HIT_POSITION } };

const mockTrackingModule = {
  isSupported: jest.fn(),
  requestCameraPermission: jest.fn(),
  ...(Platform.OS === 'android' && { installArCore: jest.fn() }),
};

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  return {
    ...expo,
    requireNativeModule: (name) =>
      name === 'ArTracking' ? mockTrackingModule : expo.requireNativeModule(name),
    requireNativeView: () => jest.requireActual('react-native').View,
  };
});

const mockGl = { flushEXP: jest.fn() };
const mockOnGlViewMount = jest.fn();

jest.mock('expo-gl', () => {
  const { useEffect } = jest.requireActual('react');
  // Every GL call succeeds and draws nothing.
  const gl = new Proxy({}, { get: (_, name) => mockGl[name] ?? (() => true) });
  return {
    GLView({ onContextCreate }) {
      useEffect(() => onContextCreate(gl), [onContextCreate]);
      useEffect(() => mockOnGlViewMount(), []);
      return null;
    },
  };
});

const mockOpenPaywall = jest.fn();
jest.mock('../paywall/use-open-paywall', () => ({ useOpenPaywall: () => mockOpenPaywall }));

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  mockTrackingModule.isSupported.mockResolvedValue(true);
  mockTrackingModule.requestCameraPermission.mockResolvedValue({ granted: true });
  mockTrackingModule.installArCore?.mockResolvedValue(true);
});

function renderArViewer({ tier = 'pro', isLive = true } = {}) {
  // No grid is requested before the storm motion arrives, and these tests need none.
  const responders = { 'storm-motion': () => Promise.withResolvers().promise };
  return renderViewer({ isLive, responders, serviceOptions: { tier, ar: createArService() } });
}

async function openAr(options?) {
  const services = await renderArViewer(options);
  await pressButton('AR');
  return services;
}

const findCameraView = () => screen.findByTestId('ar-tracking-view');

async function layOutCameraView(layout) {
  await fireEvent(await findCameraView(), 'layout', { nativeEvent: { layout } });
}

async function startCamera() {
  await openAr();
  await layOutCameraView({ width: 390, height: 844 });
}

async function emitFrame(frame) {
  await fireEvent(await findCameraView(), 'trackingFrame', { nativeEvent: frame });
  await act(() => new Promise(requestAnimationFrame));
}

async function placeStorm() {
  await startCamera();
  await emitFrame(SURFACE_FRAME);
  await pressButton('Place storm');
}

test('a device without AR support has no AR button', async () => {
  mockTrackingModule.isSupported.mockResolvedValue(false);
  await renderArViewer();
  expect(mockTrackingModule.isSupported).toHaveBeenCalled();
  expect(screen.queryByRole('button', { name: 'AR' })).toBeNull();
});

describe('tiers', () => {
  test.each([
    { tier: 'plus', isLive: true, feature: 'liveAr' },
    { tier: 'pro', isLive: false, feature: 'archivedAr' },
  ])(
    '$tier gets the $feature paywall instead of the camera prompt',
    async ({ feature, ...options }) => {
      await openAr(options);
      expect(mockOpenPaywall).toHaveBeenCalledWith(feature);
      expect(mockTrackingModule.requestCameraPermission).not.toHaveBeenCalled();
    },
  );

  test('ultra opens an archived scan', async () => {
    await openAr({ tier: 'ultra', isLive: false });
    expect(await findCameraView()).toBeOnTheScreen();
  });

  test('AR closes when the subscription lapses', async () => {
    const services = await openAr();
    await findCameraView();
    await act(() => services.session.setTier('free'));
    await waitFor(() => expect(screen.queryByTestId('ar-tracking-view')).toBeNull());
  });
});

describe('with the camera denied', () => {
  beforeEach(async () => {
    mockTrackingModule.requestCameraPermission.mockResolvedValue({ granted: false });
    await openAr();
  });

  test('the prompt links to Settings', async () => {
    await pressButton('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('a retry starts the camera once it is allowed', async () => {
    mockTrackingModule.requestCameraPermission.mockResolvedValue({ granted: true });
    await pressButton('Try again');
    expect(await findCameraView()).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  test('a declined ARCore installation is offered again', async () => {
    mockTrackingModule.installArCore.mockResolvedValueOnce(false);
    await openAr();
    await pressButton('Install');
    expect(await findCameraView()).toBeOnTheScreen();
  });
}

test('a permission granted after AR was closed does not start the camera', async () => {
  const permission = Promise.withResolvers();
  mockTrackingModule.requestCameraPermission.mockReturnValue(permission.promise);
  await openAr();
  await pressButton('Close AR');
  await act(async () => permission.resolve({ granted: true }));
  expect(screen.queryByTestId('ar-tracking-view')).toBeNull();
});

test('a session error replaces the camera with a message', async () => {
  await openAr();
  await fireEvent(await findCameraView(), 'sessionError', {
    nativeEvent: { message: 'Sensor failed' },
  });
  expect(screen.getByText('AR isn’t working')).toBeOnTheScreen();
});

test('the drawing buffer is replaced when the camera view changes size', async () => {
  await startCamera();
  await layOutCameraView({ width: 844, height: 390 });
  expect(mockOnGlViewMount).toHaveBeenCalledTimes(2);
});

test('no blocking GL call is made while the app is inactive', async () => {
  await startCamera();
  await setAppState('inactive');
  await emitFrame(SURFACE_FRAME);
  expect(mockGl.flushEXP).not.toHaveBeenCalled();
});

describe('placement', () => {
  test('the storm cannot be placed without a surface', async () => {
    await startCamera();
    await emitFrame({ status: 'tracking', pose: POSE });
    expect(screen.getByRole('button', { name: 'Place storm' })).toBeDisabled();
  });

  test('placing the storm requests an anchor at the hit', async () => {
    await placeStorm();
    expect(await findCameraView()).toHaveProp('anchorPosition', HIT_POSITION);
  });

  test('Move removes the anchor', async () => {
    await placeStorm();
    await pressButton('Move');
    expect(await findCameraView()).toHaveProp('anchorPosition', null);
  });

  test('lost tracking is reported until it recovers', async () => {
    await placeStorm();
    await emitFrame({ status: 'lost' });
    expect(screen.getByText(/^Tracking lost.*tap Move/)).toBeOnTheScreen();
    await emitFrame(SURFACE_FRAME);
    expect(screen.queryByText(/^Tracking lost/)).toBeNull();
  });
});
