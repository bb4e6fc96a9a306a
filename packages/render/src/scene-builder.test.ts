import { describe, expect, test } from 'vitest';

import { panCamera, unprojectFromScreen } from './camera.ts';
import type { MapOverlay } from './overlay.ts';
import { ResourceCache } from './resource-cache.ts';
import { SceneBuilder } from './scene-builder.ts';
import { drawScene, getSceneKey } from './scene.ts';
import { createContext, renderMap, renderPixels, skia } from './test/headless.ts';
import { CODE_TABLE, createPatch } from './test/patches.ts';

/** The open Atlantic, where the bundled map draws nothing. */
const CAMERA = { lat: 30, lon: -50, zoom: 9 };
const VIEWPORT = { width: 100, height: 100 };
const PAGE = [0x0a, 0x0f, 0x16];
const RED = [255, 0, 0];

const getPosition = (x: number, y: number) => unprojectFromScreen({ x, y }, CAMERA, VIEWPORT);

function createSquareRing(min: number, max: number) {
  const corners = [
    getPosition(min, min),
    getPosition(max, min),
    getPosition(max, max),
    getPosition(min, max),
  ];
  return [...corners, corners[0]].map(({ lat, lon }) => [lon, lat]);
}

function createRadar() {
  const patches = [createPatch(() => 100)];
  return { site: { lat: 30, lon: -50.2 }, patches, colorTable: CODE_TABLE, isSmoothed: false };
}

const renderOverlay = (overlay: MapOverlay, radar?) =>
  renderMap({ overlays: [overlay], radar }, CAMERA, VIEWPORT);

describe('overlays', () => {
  test('a polygon is filled except for its hole', () => {
    const coordinates = [createSquareRing(10, 90), createSquareRing(40, 60)];
    const { getRgb } = renderOverlay({ shapes: [{ coordinates, fillColor: '#FF0000' }] });
    expect([getRgb(5, 50), getRgb(20, 50), getRgb(50, 50)]).toEqual([PAGE, RED, PAGE]);
  });

  test('a stroke’s width is in screen points', () => {
    const shape = {
      coordinates: [createSquareRing(20, 80)],
      strokes: [{ color: '#FF0000', width: 8 }],
    };
    const { getRgb } = renderOverlay({ shapes: [shape] });
    expect([14, 17, 22, 25].map((x) => getRgb(x, 50))).toEqual([PAGE, RED, RED, PAGE]);
  });

  test.each([
    ['belowRadar', [100, 255, 0]],
    ['belowLabels', RED],
  ] as const)('level %s decides whether the radar covers a shape', (level, expected) => {
    const shapes = [{ coordinates: [createSquareRing(10, 90)], fillColor: '#FF0000' }];
    expect(renderOverlay({ shapes, level }, createRadar()).getRgb(50, 50)).toEqual(expected);
  });

  test('a point set draws round dots', () => {
    const pointSets = [{ positions: [getPosition(30, 70)], color: '#FF0000', radius: 10 }];
    const { getRgb } = renderOverlay({ pointSets });
    expect([getRgb(38, 70), getRgb(38, 78)]).toEqual([RED, PAGE]);
  });

  test('empty shapes and point sets draw nothing', () => {
    const shapes = [{ coordinates: [[]], fillColor: '#FF0000' }];
    const pointSets = [{ positions: [], color: '#FF0000', radius: 2 }];
    expect(renderOverlay({ shapes, pointSets }).getRgb(50, 50)).toEqual(PAGE);
  });
});

test('the Oklahoma–Kansas line is drawn at 37° north without any tiles', () => {
  const { getRgb } = renderMap(
    {},
    { lat: 37, lon: -98.7, zoom: 7 },
    VIEWPORT,
    createContext({ typeface: null }),
  );
  const brightnessByRow = Array.from({ length: 100 }, (_, y) => getRgb(50, y)[0]);
  expect([49, 50]).toContain(brightnessByRow.indexOf(Math.max(...brightnessByRow)));
});

test('the scale bar is as long as the distance that it names', () => {
  // A point is 132.2 m here, so 10 km is 75.6 points.
  const scaleBar = { unit: { symbol: 'km', lengthM: 1000 }, corner: { x: 10, y: 64.5 } };
  const { getRgb } = renderMap({ scaleBar }, CAMERA, VIEWPORT);
  expect([8, 11, 84, 88].map((x) => getRgb(x, 50)[0] > 100)).toEqual([false, true, true, false]);
});

test('a scene stays aligned when it is drawn for a camera that has moved on', () => {
  const overlays = [
    { shapes: [{ coordinates: [createSquareRing(40, 60)], fillColor: '#FF0000' }] },
  ];
  const { scene } = new SceneBuilder().buildScene(createContext(), { overlays }, CAMERA, VIEWPORT);
  const movedCamera = panCamera({ ...CAMERA, zoom: 10 }, { x: 20, y: 0 });

  const { getRgb } = renderPixels(VIEWPORT, (canvas) =>
    drawScene(skia, canvas, scene, movedCamera),
  );

  expect([48, 51, 88, 91].map((x) => getRgb(x, 50))).toEqual([PAGE, RED, RED, PAGE]);
});

test('stepping to another sweep replaces only the radar picture', () => {
  const builder = new SceneBuilder();
  const context = createContext();
  const camera = { lat: 35.3, lon: -97.5, zoom: 8 };
  builder.buildScene(context, { radar: createRadar() }, camera, VIEWPORT);

  const { unusedPictures } = builder.buildScene(
    context,
    { radar: createRadar() },
    camera,
    VIEWPORT,
  );

  expect(unusedPictures).toHaveLength(1);
});

describe('the scene key', () => {
  const scaleBar = { unit: { symbol: 'km', lengthM: 1000 }, corner: { x: 10, y: 90 } };
  const builder = new SceneBuilder();
  const context = createContext();
  const buildKey = (radar) =>
    getSceneKey(builder.buildScene(context, { radar, scaleBar }, CAMERA, VIEWPORT).scene);

  test('is the same when nothing changed', () => {
    const radar = createRadar();
    expect(buildKey(radar)).toBe(buildKey({ ...radar }));
  });

  test('differs for another sweep', () => {
    expect(buildKey(createRadar())).not.toBe(buildKey(createRadar()));
  });
});

test('a town name is left out while a control overlaps it', () => {
  const moore = { lat: 35.33, lon: -97.476, zoom: 10 };
  const hasText = (controlBoxes) =>
    renderMap({ controlBoxes }, moore, VIEWPORT).pixels.some(
      (value, index) => index % 4 === 0 && value > 200,
    );
  expect(hasText([{ minX: 0, minY: 95, maxX: 5, maxY: 100 }])).toBe(true);
  expect(hasText([{ minX: 30, minY: 20, maxX: 70, maxY: 70 }])).toBe(false);
});

test('500 different sweeps do not grow Skia’s heap', () => {
  const builder = new SceneBuilder();
  const context = createContext({ resources: new ResourceCache() });
  const radar = createRadar();
  const sweep = createPatch(() => 100, { gateCount: 1832 });
  const heapBytes = globalThis.CanvasKit.HEAPU8.length;

  for (let step = 0; step < 500; step++) {
    const content = { radar: { ...radar, patches: [{ ...sweep }] } };
    const { unusedPictures } = builder.buildScene(context, content, CAMERA, VIEWPORT);
    unusedPictures.forEach((picture) => picture.dispose());
  }

  expect(globalThis.CanvasKit.HEAPU8.length).toBe(heapBytes);
});
