import { CODE_NOT_SCANNED } from '@tornado/model/patch';
import { CODE_BELOW_THRESHOLD, CODE_RANGE_FOLDED } from '@tornado/model/volume';
import { getDestination } from '@tornado/science/geodesy';
import { describe, expect, test } from 'vitest';

import { PictureCache } from './picture-cache.ts';
import { buildRadarPicture, type RadarLayer } from './radar-layer.ts';
import { ResourceCache } from './resource-cache.ts';
import { drawScene } from './scene.ts';
import { createContext, renderPixels, skia } from './test/headless.ts';
import { CODE_TABLE, createPatch } from './test/patches.ts';

const KTLX = { lat: 35.3334, lon: -97.2778 };
const FAIRBANKS = { lat: 65.0351, lon: -147.5014 };
const SIZE = 48;
const VIEWPORT = { width: SIZE, height: SIZE };
const BLACK = [0, 0, 0];
const RADIANS = Math.PI / 180;

function createCamera(azimuthDeg: number, rangeKm: number, zoom = 11, site = KTLX) {
  return { ...getDestination(site, azimuthDeg, rangeKm * 1000), zoom };
}

function renderRadar(layer: Partial<RadarLayer>, camera, context = createContext()) {
  const radar = { site: KTLX, patches: [], colorTable: CODE_TABLE, isSmoothed: false, ...layer };
  const pictures = [buildRadarPicture(context, new PictureCache(), radar, camera.zoom)];
  const scene = { viewport: VIEWPORT, backgroundColor: '#000000', pictures, scaleBar: null };
  const { getRgb } = renderPixels(VIEWPORT, (canvas) => drawScene(skia, canvas, scene, camera));
  const colors = Array.from({ length: SIZE * SIZE }, (_, index) =>
    getRgb(index % SIZE, index / SIZE),
  );
  return { colors, centerColor: getRgb(SIZE / 2, SIZE / 2) };
}

/** Textbook formulas in float64, sharing no code with the renderer. */
function locatePixel(pixelIndex: number, camera, site, elevationDeg: number) {
  const radiansPerPixel = (2 * Math.PI) / (512 * 2 ** camera.zoom);
  const east = ((pixelIndex % SIZE) + 0.5 - SIZE / 2) * radiansPerPixel;
  const south = (Math.floor(pixelIndex / SIZE) + 0.5 - SIZE / 2) * radiansPerPixel;
  const mercatorY = Math.log(Math.tan(Math.PI / 4 + (camera.lat * RADIANS) / 2)) - south;
  const lat = 2 * Math.atan(Math.exp(mercatorY)) - Math.PI / 2;
  const lonDelta = (camera.lon - site.lon) * RADIANS + east;
  const siteLat = site.lat * RADIANS;

  const haversine =
    Math.sin((lat - siteLat) / 2) ** 2 +
    Math.cos(siteLat) * Math.cos(lat) * Math.sin(lonDelta / 2) ** 2;
  const bearing = Math.atan2(
    Math.sin(lonDelta) * Math.cos(lat),
    Math.cos(siteLat) * Math.sin(lat) - Math.sin(siteLat) * Math.cos(lat) * Math.cos(lonDelta),
  );
  const effectiveArc = 0.75 * 2 * Math.asin(Math.sqrt(haversine));
  const slantRangeM =
    ((6_371_000 / 0.75) * Math.sin(effectiveArc)) / Math.cos(elevationDeg * RADIANS + effectiveArc);
  return { azimuthDeg: (bearing / RADIANS + 360) % 360, slantRangeM };
}

describe('projection', () => {
  const getPatternCode = (row: number, column: number) => 2 + ((row * 37 + column) % 251);

  test.each([
    { name: 'at the lowest tilt', azimuthDeg: 256, rangeKm: 38, zoom: 9 },
    { name: 'at a 19.5° tilt', azimuthDeg: 120, rangeKm: 45, zoom: 9, elevationDeg: 19.5 },
    { name: 'across north', azimuthDeg: 0, rangeKm: 30, zoom: 9 },
    { name: 'at 450 km', azimuthDeg: 40, rangeKm: 450, zoom: 8 },
    { name: 'at the maximum zoom', azimuthDeg: 200, rangeKm: 100, zoom: 14 },
    { name: 'at 65° north', azimuthDeg: 310, rangeKm: 440, zoom: 8, site: FAIRBANKS },
  ])(
    'each pixel shows the gate under it $name',
    ({ azimuthDeg, rangeKm, zoom, elevationDeg = 0.5, site = KTLX }) => {
      const camera = createCamera(azimuthDeg, rangeKm, zoom, site);
      const patch = createPatch(getPatternCode, { elevationDeg, gateCount: 1832 });

      const { colors } = renderRadar({ site, patches: [patch] }, camera);

      const wrongPixels = colors.filter(([code], index) => {
        const expected = locatePixel(index, camera, site, elevationDeg);
        const column = Math.round((expected.slantRangeM - 2125) / 250);
        return code !== getPatternCode(Math.floor(expected.azimuthDeg / 0.5), column);
      });
      // float32 may put a pixel centre within centimetres of a gate's edge on the other side.
      expect(wrongPixels.length).toBeLessThanOrEqual(2);
    },
  );

  test('draws nothing past the last gate', () => {
    const { centerColor } = renderRadar(
      { patches: [createPatch(() => 100)] },
      createCamera(45, 52.3),
    );
    expect(centerColor).toEqual(BLACK);
  });

  test('decodes values with the scale and offset of the patch', () => {
    const patch = createPatch(() => 166, { scale: 2, offset: 66 });
    expect(renderRadar({ patches: [patch] }, createCamera(45, 20)).centerColor).toEqual([
      50, 255, 0,
    ]);
  });
});

describe.each([false, true])('flags with isSmoothed %s', (isSmoothed) => {
  const renderCode = (code: number) =>
    renderRadar({ patches: [createPatch(() => code)], isSmoothed }, createCamera(90, 20));

  test('below threshold is transparent', () => {
    expect(renderCode(CODE_BELOW_THRESHOLD).centerColor).toEqual(BLACK);
  });

  test('range folded has its own colour', () => {
    expect(renderCode(CODE_RANGE_FOLDED).centerColor).toEqual([0, 0, 255]);
  });

  test('not scanned is hatched', () => {
    const greens = renderCode(CODE_NOT_SCANNED).colors.map(([, green]) => green);
    expect(Math.min(...greens)).toBeGreaterThan(0);
    expect(Math.max(...greens)).toBeGreaterThan(2 * Math.min(...greens));
  });
});

describe('a window over a sweep', () => {
  const sweep = createPatch(() => 50);
  const renderWindow = (code: number, azimuthDeg: number) => {
    const window = createPatch(() => code, { firstAzimuthDeg: 345, azimuthCount: 60 });
    return renderRadar({ patches: [sweep, window] }, createCamera(azimuthDeg, 20)).centerColor;
  };

  test('covers its own azimuths, across north', () => {
    const codes = [344.5, 345.5, 14.5, 15.5].map((azimuthDeg) => renderWindow(200, azimuthDeg)[0]);
    expect(codes).toEqual([50, 200, 200, 50]);
  });

  test('erases the sweep where it found no echo', () => {
    expect(renderWindow(CODE_BELOW_THRESHOLD, 5)).toEqual(BLACK);
  });

  test('shows the sweep where it has not scanned', () => {
    expect(renderWindow(CODE_NOT_SCANNED, 5)).toEqual([50, 255, 0]);
  });
});

describe('smoothing', () => {
  const renderSmoothed = (getCode, azimuthDeg = 90) =>
    renderRadar({ patches: [createPatch(getCode)], isSmoothed: true }, createCamera(azimuthDeg, 27))
      .colors;

  test.each([CODE_BELOW_THRESHOLD, CODE_RANGE_FOLDED, CODE_NOT_SCANNED])(
    'does not mix flag %i into the values beside it',
    (flag) => {
      const colors = renderSmoothed((_, column) => (column < 100 ? 128 : flag));

      // Green is the opacity, and red is the code multiplied by it.
      const codes = colors
        .filter(([, green]) => green > 100)
        .map(([red, green]) => (255 * red) / green);
      expect(codes.length).toBeGreaterThan(500);
      expect(codes.filter((code) => Math.abs(code - 128) > 2)).toEqual([]);
    },
  );

  test('blends the last radial with the first', () => {
    const colors = renderSmoothed((row) => (row < 360 ? 200 : 100), 0);
    expect(Math.abs(colors[SIZE / 2][0] - 150)).toBeLessThan(8);
  });

  test.each([1, 0.5])(
    'draws no radial streaks from 1° by 1 km gates on %f° rows',
    (azimuthStepDeg) => {
      const getCode = (row: number) => (Math.floor(row * azimuthStepDeg) % 2 ? 120 : 100);
      const layout = { gateSpacingM: 1000, azimuthStepDeg, azimuthCount: 360 / azimuthStepDeg };
      const layer = { patches: [createPatch(getCode, layout)], isSmoothed: true };
      const codes = renderRadar(layer, createCamera(90, 27)).colors.map(([code]) => code);
      expect(Math.max(...codes) - Math.min(...codes)).toBeLessThanOrEqual(2);
    },
  );

  test('does not overshoot the measured values of coarse gates', () => {
    const patch = createPatch((_, column) => (column < 25 ? 100 : 200), { gateSpacingM: 1000 });
    const { colors } = renderRadar({ patches: [patch], isSmoothed: true }, createCamera(90, 27, 9));
    const codes = colors.map(([code]) => code);
    expect([Math.min(...codes), Math.max(...codes)]).toEqual([100, 200]);
  });
});

test.each([
  [60, 80],
  [150, 100],
  [240, 120],
])(
  'a storm moving toward 60° at 20 m/s turns 100 m/s at azimuth %i into %i',
  (azimuthDeg, expected) => {
    const layer = {
      patches: [createPatch(() => 100)],
      stormMotion: { headingDeg: 60, speedMps: 20 },
    };
    expect(renderRadar(layer, createCamera(azimuthDeg, 20)).centerColor[0]).toBe(expected);
  },
);

test('a dragged storm motion replaces the recorded one', () => {
  const radar = {
    site: KTLX,
    patches: [createPatch(() => 100)],
    colorTable: CODE_TABLE,
    isSmoothed: false,
    stormMotion: { headingDeg: 60, speedMps: 20 },
    isMotionDraggable: true,
  };
  const camera = createCamera(240, 20);
  // A cache that keeps nothing shows that the scene owns all that a drag needs.
  const context = createContext({ resources: new ResourceCache(1) });
  const pictures = [buildRadarPicture(context, new PictureCache(), radar, camera.zoom)];
  const scene = { viewport: VIEWPORT, backgroundColor: '#000000', pictures, scaleBar: null };

  const { getRgb } = renderPixels(VIEWPORT, (canvas) =>
    drawScene(skia, canvas, scene, camera, { headingDeg: 240, speedMps: 30 }),
  );
  expect(getRgb(SIZE / 2, SIZE / 2)).toEqual([70, 255, 0]);
});

test('the reflectivity mask dims weak echo only', () => {
  const getOpacity = (dbz: number) => {
    const layer = { patches: [createPatch(() => 100)], reflectivityMask: createPatch(() => dbz) };
    return renderRadar(layer, createCamera(90, 20)).centerColor[1] / 255;
  };
  expect(getOpacity(35)).toBe(1);
  expect(getOpacity(20)).toBeCloseTo(0.35, 1);
});

test('a picture still draws after the cache has disposed its textures', () => {
  const context = createContext({ resources: new ResourceCache(1) });
  const { centerColor } = renderRadar(
    { patches: [createPatch(() => 100)] },
    createCamera(90, 20),
    context,
  );
  expect(centerColor).toEqual([100, 255, 0]);
});

test('codes that are a view of a larger buffer survive the phones’ Data.fromBytes', () => {
  const fromBytes = (bytes: Uint8Array) => skia.Data.fromBytes(new Uint8Array(bytes.buffer));
  const context = createContext({ skia: { ...skia, Data: { fromBytes } } });
  const patch = createPatch((_, column) => 2 + column);
  const codes = new Uint8Array(50 + patch.codes.length).subarray(50);
  codes.set(patch.codes);

  const { centerColor } = renderRadar(
    { patches: [{ ...patch, codes }] },
    createCamera(90, 27.125),
    context,
  );

  expect(centerColor).toEqual([102, 255, 0]);
});
