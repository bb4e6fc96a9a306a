import { createMomentBundle } from '@tornado/model/test/moment-bundle';
import { expect, test } from 'vitest';

import { getPublicView } from './public-view';

test('two users 2 km apart, each centred on their position, publish the same view', () => {
  const { view } = createMomentBundle();
  const [first, second] = [35.32, 35.34].map((lat) =>
    getPublicView({ ...view, camera: { lat, lon: -97.49, zoom: 8.25 } }),
  );
  expect(first).toEqual(second);
});
