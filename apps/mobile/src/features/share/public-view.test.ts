import { createMomentBundle } from '@tornado/model/test/moment-bundle';
import { expect, test } from 'vitest';

import { createGridView, createSectionLine, STATIONARY_MOTION } from '../storm-3d/grid-view';
import { getPublicView, limitZoomNearUser } from './public-view';

test('two users 2 km apart, each centred on their position, publish the same view', () => {
  const { view } = createMomentBundle();
  const [first, second] = [35.32, 35.34].map((lat) =>
    getPublicView({ ...view, camera: { lat, lon: -97.49, zoom: 8.25 } }),
  );
  expect(first).toEqual(second);
});

test('two users 1 km apart, each opening 3D on their position, publish the same view', () => {
  const { view } = createMomentBundle();
  const [first, second] = [19_500, 20_500].map((eastM) => {
    const center = { eastM, northM: 4000 };
    const gridView = createGridView({
      center,
      visibleWidthM: 80_000,
      circulations: [],
      motion: STATIONARY_MOTION,
      timeMs: view.frameTimeMs,
    });
    const sectionLine = createSectionLine({ ...center, headingDeg: 45 }, gridView.box);
    return getPublicView({ ...view, mode: '3d', gridView: { ...gridView, sectionLine } });
  });
  expect(first).toEqual(second);
});

test.each([
  ['at its centre', { lat: 35.34, lon: -97.49 }, 10],
  ['5 km away', { lat: 35.385, lon: -97.49 }, 14],
  ['not located', undefined, 14],
])('a close-up with the user %s has the expected zoom', (_name, ownPosition, expectedZoom) => {
  const camera = { lat: 35.34, lon: -97.49, zoom: 14 };
  expect(limitZoomNearUser(camera, ownPosition).zoom).toBe(expectedZoom);
});
