// The Jest set-up also fails these tests if a worklet of the map calls a plain function.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderWithProviders } from '../../../test/render-app';
import type { CameraController } from './camera-controller';
import { MapView } from './map-view';
import { useMapCamera } from './use-map-camera';

const CAMERA = { lat: 35.3, lon: -97.5, zoom: 8 };
const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 400, height: 600 } } };

function TestMap({ onMount, onSettled, onLongPress }) {
  const camera = useMapCamera(CAMERA, onSettled);
  useEffect(() => void onMount(camera), [camera, onMount]);
  return (
    <MapView camera={camera} accessibilityLabel="Map" testID="map" onLongPress={onLongPress} />
  );
}

async function renderMap(onLongPress?: () => void) {
  const onMount = jest.fn();
  const onSettled = jest.fn();
  await renderWithProviders(
    <TestMap onMount={onMount} onSettled={onSettled} onLongPress={onLongPress} />,
  );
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

test('jumpTo interrupts an animation', async () => {
  const { camera, layOutMap, waitForCamera } = await renderMap();
  await layOutMap();
  camera.animateTo({ lat: 40 });

  camera.jumpTo({ ...CAMERA, zoom: 6 });

  await waitForCamera({ ...CAMERA, zoom: 6 });
  expect(camera.state.transition.get()).toBeNull();
});

test('a long press reports the position under the finger', async () => {
  const onLongPress = jest.fn();
  const { layOutMap } = await renderMap(onLongPress);
  await layOutMap();

  fireGestureHandler(getByGestureTestId('map-long-press'), [
    { state: State.ACTIVE, x: 300, y: 300 },
  ]);

  // At zoom 8 the world is 131,072 points wide, so 100 points span 0.2747°.
  const position = { lat: expect.closeTo(35.3, 3), lon: expect.closeTo(-97.2253, 3) };
  await waitFor(() => expect(onLongPress).toHaveBeenCalledWith({ position }));
});
