import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { projectToGround } from '@tornado/render/volume/ground-map';
import { VolumeRenderer } from '@tornado/render/volume/volume-renderer';
import { getDestination } from '@tornado/science/geodesy';
import { AppState } from 'react-native';

import { NetworkError } from '../../services/api-client';
import { pressButton, renderViewer, SITE } from '../rotation/test/render-viewer';
import { DrawnContent } from '../viewer/drawn-content';
import { createScanDetails } from '../viewer/test/manual-frame-source';
import { setAppState } from './test/app-state';
import { createGridBytes } from './test/grid-responses';

const mockGl = { drawingBufferWidth: 390, drawingBufferHeight: 844, isContextLost: () => false };

jest.mock('expo-gl', () => {
  const { useEffect, useEffectEvent } = jest.requireActual('react');
  // Any other call succeeds and draws nothing. With a `then`, no promise could resolve to it.
  const gl = new Proxy(
    {},
    { get: (_, name) => (name === 'then' ? undefined : (mockGl[name] ?? (() => true))) },
  );
  function GLView({ onContextCreate }) {
    const createContext = useEffectEvent(() => onContextCreate(gl));
    useEffect(() => createContext(), []);
    return null;
  }
  GLView.createContextAsync = async () => gl;
  return { GLView };
});

beforeEach(() => {
  AppState.currentState = 'active';
  mockGl.getProgramParameter = () => true;
  mockGl.flushEXP = jest.fn();
});

/** Like a real response, this one arrives in a later task than its request. */
async function respondWithMotion() {
  await new Promise((resolve) => setImmediate(resolve));
  return { motion: { headingDeg: 60, speedMps: 15, source: 'official' } };
}

function renderProViewer({
  tier = 'pro',
  position,
  respondWithGrid = createGridBytes,
  ...options
} = {}) {
  const handleRequest = (path) => (path.includes('/grids/') ? respondWithGrid(path) : undefined);
  const responders = { 'storm-motion': respondWithMotion, ...options.responders };
  return renderViewer({
    ...options,
    responders,
    serviceOptions: { tier, position, handleRequest },
  });
}

async function open3d(options?) {
  await renderProViewer(options);
  await fireEvent.press(screen.getByRole('button', { name: '3D' }));
  await screen.findByRole('button', { name: 'Back to map' });
}

async function layOutCanvas() {
  const layout = { width: 390, height: 600 };
  await fireEvent(await screen.findByTestId('storm-3d'), 'layout', { nativeEvent: { layout } });
}

test('labels the vertical exaggeration, and returns to the map', async () => {
  await open3d();
  expect(await screen.findByText('Heights ×1.5')).toBeOnTheScreen();
  await pressButton('Back to map');
  expect(await screen.findByTestId('radar-map')).toBeOnTheScreen();
});

test('shows a saved 3D view in 2D after the subscription has lapsed', async () => {
  await renderProViewer({ tier: 'free', view: { siteId: 'KFDR', mode: '3d' } });
  expect(screen.getByTestId('radar-map')).toBeOnTheScreen();
});

test('says how high a partial volume was scanned', async () => {
  await open3d({ respondWithGrid: (path) => createGridBytes(path, [0.5, 1.3]) });
  expect(await screen.findByText('Not scanned above the 1.3° tilt')).toBeOnTheScreen();
});

test('does not present a failed rotation request as no rotation', async () => {
  await open3d({ responders: { rotation: () => Promise.reject(new Error('Request failed')) } });
  expect(await screen.findByText('Rotation didn’t load')).toBeOnTheScreen();
});

test('disables colouring by correlation for a scan without dual polarization', async () => {
  await open3d({ details: createScanDetails(1, { isDualPol: false }) });
  await pressButton(/^Color by/);
  expect(await screen.findByRole('radio', { name: /^Correlation/ })).toBeDisabled();
});

test('loads a failed grid again on request', async () => {
  const respondWithGrid = jest.fn().mockRejectedValue(new NetworkError('Connection lost'));
  await open3d({ respondWithGrid });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  respondWithGrid.mockImplementation(createGridBytes);
  await fireEvent.press(retryButton);

  expect(await screen.findByLabelText('The storm in 3D')).toBeOnTheScreen();
});

test('reports a cross-section that did not load', async () => {
  await open3d();
  await screen.findByLabelText('The storm in 3D');
  await pressButton('Cross-section');
  expect(await screen.findByText('Didn’t load. Tap to try again.')).toBeOnTheScreen();
});

test('explains a graphics driver that cannot link the shaders', async () => {
  mockGl.getProgramParameter = () => false;
  await open3d();
  await layOutCanvas();
  expect(await screen.findByText('3D couldn’t start')).toBeOnTheScreen();
});

test('defers its blocking GL calls until the app is active again', async () => {
  await open3d();
  await setAppState('inactive');
  await layOutCanvas();
  await act(() => new Promise(requestAnimationFrame));
  expect(mockGl.flushEXP).not.toHaveBeenCalled();

  await setAppState('active');

  await waitFor(() => expect(mockGl.flushEXP).toHaveBeenCalled());
});

test('leaves the position marker on screen out of an export', async () => {
  const position = getDestination(SITE, 240, 31_000);
  const marker = expect.objectContaining({ position: projectToGround(SITE, position) });
  const setStorm = jest.spyOn(DrawnContent.prototype, 'setStorm');
  const renderBitmap = jest
    .spyOn(VolumeRenderer.prototype, 'renderBitmap')
    .mockReturnValue({ width: 1, height: 1, pixels: new Uint8Array(4) });
  await open3d({ position });
  await waitFor(() => expect(setStorm.mock.lastCall[0].labels).toContainEqual(marker));

  await pressButton('Save');
  await fireEvent.press(await screen.findByTestId('submit-moment'));
  await screen.findByText('Saved to your Library');

  const [exportedScene] = renderBitmap.mock.lastCall;
  expect(exportedScene.labels).not.toHaveLength(0);
  expect(exportedScene.labels).not.toContainEqual(marker);
});
