import { readFileSync } from 'node:fs';

import { getRecordingPath, hasRecordings } from '@tornado/dev/recordings';
import { parseIemDiscussions } from '@tornado/formats/outlooks/iem-discussions';
import { parseOutlookLayer } from '@tornado/formats/outlooks/spc-outlook';
import { getCameraForBounds, projectToScreen, unprojectFromScreen } from '@tornado/render/camera';
import { createContext, renderMap } from '@tornado/render/test/headless';
import { getPolygonBounds, isInsidePolygons } from '@tornado/science/polygons';
import { describe, expect, test } from 'vitest';

import { createDiscussionOverlay } from './discussion-overlay';
import { createOutlookOverlay } from './outlook-overlay';

const VIEWPORT = { width: 200, height: 200 };
const PADDING = { top: 20, right: 20, bottom: 20, left: 20 };
const OCEAN_SQUARE = JSON.parse('[[[[-41,29],[-39,29],[-39,31],[-41,31],[-41,29]]]]');

/** Draws `overlay` fitted to `polygons`. `isPainted` compares a pixel with the bare map. */
function drawOverlay(overlay, polygons) {
  const camera = getCameraForBounds(getPolygonBounds(polygons), VIEWPORT, { padding: PADDING });
  const context = createContext({ typeface: null });
  const [bareMap, map] = [[], [{ ...overlay, level: 'aboveLabels' }]].map((overlays) =>
    renderMap({ overlays }, camera, VIEWPORT, context),
  );
  return {
    camera,
    isPainted: ({ x, y }) => String(map.getRgb(x, y)) !== String(bareMap.getRgb(x, y)),
  };
}

function drawArea(area, kind = 'tornado') {
  return drawOverlay(createOutlookOverlay({ kind, areas: [area] }, 'dark'), area.polygons);
}

function measurePaintedFraction(label: string): number {
  const { isPainted } = drawArea({ label, polygons: OCEAN_SQUARE });
  const pixels = Array.from({ length: 1600 }, (_, index) => ({
    x: 80 + (index % 40),
    y: 80 + index / 40,
  }));
  return pixels.filter(isPainted).length / pixels.length;
}

test('hatching is denser for each higher intensity, and never solid', () => {
  const [first, second, third] = ['CIG1', 'CIG2', 'CIG3'].map(measurePaintedFraction);
  expect(first).toBeGreaterThan(0.1);
  expect(second).toBeGreaterThan(first);
  expect(third).toBeGreaterThan(second);
  expect(third).toBeLessThan(0.9);
});

test('an unknown label is outlined and not filled', () => {
  const { isPainted, camera } = drawArea({ label: 'NEW', polygons: OCEAN_SQUARE });
  expect(isPainted(projectToScreen({ lat: 30, lon: -41 }, camera, VIEWPORT))).toBe(true);
  expect(isPainted({ x: 100, y: 100 })).toBe(false);
});

describe.skipIf(!hasRecordings)('recordings', () => {
  const readJson = (name: string) =>
    JSON.parse(readFileSync(getRecordingPath('feeds', name), 'utf8'));
  const samples = Array.from({ length: 400 }, (_, index) => ({
    x: 5 + 10 * (index % 20),
    y: 5 + 10 * Math.floor(index / 20),
  }));

  test.each([
    ['day1otlk_cat_20240506_high.lyr', 'categorical'],
    ['day1otlk_cat_20260517.nolyr', 'categorical'],
    ['day2otlk_cat_20260517.nolyr', 'categorical'],
    ['day3otlk_cat_20260517.nolyr', 'categorical'],
    ['day1otlk_torn_20211211_sign.nolyr', 'tornado'],
    ['day1otlk_torn_20261122', 'tornado'],
  ])('each risk area of %s is filled inside, and clear outside and in its holes', (name, kind) => {
    const { areas } = parseOutlookLayer(readJson(`spc/${name}.geojson`));
    for (const area of areas.filter(({ label }) => label !== 'SIGN')) {
      const { camera, isPainted } = drawArea(area, kind);
      const isInside = (point) =>
        isInsidePolygons(unprojectFromScreen(point, camera, VIEWPORT), area.polygons);
      const isNearOutline = ({ x, y }) =>
        [-3, -1, 0, 1, 3].some((xOffset, _index, offsets) =>
          offsets.some(
            (yOffset) => isInside({ x: x + xOffset, y: y + yOffset }) !== isInside({ x, y }),
          ),
        );
      expect(
        samples.filter((point) => isPainted(point) !== isInside(point) && !isNearOutline(point)),
      ).toEqual([]);
    }
  });

  test('each discussion is outlined through all of its vertices', () => {
    for (const discussion of parseIemDiscussions(readJson('iem/spc_mcd_20261122.geojson')).items) {
      // The light casing differs from the dark map in the gaps between dots too.
      const { camera, isPainted } = drawOverlay(
        createDiscussionOverlay([discussion], 'light'),
        discussion.polygons,
      );
      const vertices = discussion.polygons
        .flat(2)
        .map(([lon, lat]) => projectToScreen({ lat, lon }, camera, VIEWPORT));
      expect(vertices.filter(isPainted)).toEqual(vertices);
    }
  });
});
