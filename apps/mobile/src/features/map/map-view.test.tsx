import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';

import { renderWithProviders } from '../../../test/render-app';
import type { CameraController } from './camera-controller';
import { MapView } from './map-view';
import { collectWorklets, findUnusableCaptures } from './test/worklet-captures';
import { useMapCamera } from './use-map-camera';

const CAMERA = { lat: 35.3, lon: -97.5, zoom: 8 };
const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 400, height: 600 } } };

/** Every argument of the calls through which the map hands code to the UI thread. */
const mockArguments: unknown[] = [];

function mockRecordArguments(moduleName: string, functionNames: string[]) {
  const actual = jest.requireActual(moduleName);
  return new Proxy(actual, {
    get: (target, name: string) =>
      functionNames.includes(name)
        ? (...args: unknown[]) => {
            mockArguments.push(...args);
            return target[name](...args);
          }
        : target[name],
  });
}

jest.mock('react-native-reanimated', () =>
  mockRecordArguments('react-native-reanimated', ['useAnimatedReaction', 'useDerivedValue']),
);
jest.mock('react-native-worklets', () =>
  mockRecordArguments('react-native-worklets', ['scheduleOnUI']),
);
jest.mock('react-native-gesture-handler', () =>
  mockRecordArguments('react-native-gesture-handler', [
    'usePanGesture',
    'usePinchGesture',
    'useTapGesture',
    'useLongPressGesture',
  ]),
);

function TestMap({ onMount, onSettled }) {
  const camera = useMapCamera(CAMERA, onSettled);
  useEffect(() => void onMount(camera), [camera, onMount]);
  return <MapView camera={camera} accessibilityLabel="Map" testID="map" />;
}

async function renderMap() {
  const onMount = jest.fn();
  const onSettled = jest.fn();
  await renderWithProviders(<TestMap onMount={onMount} onSettled={onSettled} />);
  const camera: CameraController = onMount.mock.calls[0][0];
  return {
    camera,
    layOutMap: () => fireEvent(screen.getByTestId('map'), 'layout', LAYOUT_EVENT),
    waitForCamera: (expected: object) =>
      waitFor(() => expect(onSettled).toHaveBeenLastCalledWith(expect.objectContaining(expected))),
  };
}

test('the accessibility action zooms in by one level', async () => {
  const { layOutMap, waitForCamera } = await renderMap();
  await layOutMap();

  await fireEvent(screen.getByLabelText('Map'), 'accessibilityAction', {
    nativeEvent: { actionName: 'zoomIn' },
  });

  await waitForCamera({ ...CAMERA, zoom: 9 });
});

test('fitBounds before the first layout uses the size of the map', async () => {
  const { camera, layOutMap, waitForCamera } = await renderMap();
  // At zoom 5 the world is 16,384 points wide, so 400 points span 8.789°.
  camera.fitBounds({ west: -100, east: -91.211, south: 35, north: 36 });

  await layOutMap();

  await waitForCamera({ zoom: expect.closeTo(5, 3) });
});

test('every worklet of the map can run on a phone’s UI thread', async () => {
  const { camera, layOutMap, waitForCamera } = await renderMap();
  await layOutMap();
  await act(() => {
    camera.animateTo({ zoom: 7 });
    camera.jumpTo({ ...CAMERA, zoom: 6 });
  });
  await waitForCamera({ zoom: 6 });

  const worklets = collectWorklets(mockArguments);

  const names = worklets.map((worklet) => worklet.name);
  expect(names).toEqual(
    expect.arrayContaining(['drawScaleBar', 'flingCamera', 'replaceScene', 'animateCameraChange']),
  );
  expect(worklets.flatMap(findUnusableCaptures)).toEqual([]);
});
