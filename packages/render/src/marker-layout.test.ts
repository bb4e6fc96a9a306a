import { getTowns } from '@tornado/model/towns';
import { describe, expect, test } from 'vitest';

import { getVisibleWorldBox, isPointInBox, panCamera, unprojectFromScreen } from './camera.ts';
import { getLayoutRegion } from './layout-region.ts';
import { findMarkerId, measureLabel } from './marker-layer.ts';
import { layOutMarkers } from './marker-layout.ts';
import type { MapMarker } from './overlay.ts';
import { createContext } from './test/headless.ts';
import { selectTownMarkers } from './town-markers.ts';
import townZoomTable from './town-zooms.generated.json' with { type: 'json' };

const CAMERA = { lat: 35.33, lon: -97.5, zoom: 8.7 };
const VIEWPORT = { width: 400, height: 700 };
const context = createContext();

function layOut(markers: MapMarker[], camera = CAMERA) {
  const region = getLayoutRegion(camera, VIEWPORT);
  return layOutMarkers(markers, selectTownMarkers(region), region, (label) =>
    measureLabel(context, label),
  );
}

function createMarker(id: string, x: number, overrides: Partial<MapMarker> = {}): MapMarker {
  const position = unprojectFromScreen({ x, y: 100 }, CAMERA, VIEWPORT);
  const symbol = { radius: 8, draw: () => undefined };
  return { id, position, symbol, label: { lines: [{ text: id }] }, ...overrides };
}

const getName = ({ marker }) => marker.label.lines[0].text;

describe('towns', () => {
  test('the generated zoom table matches the town table', () => {
    expect(townZoomTable.minZoomTenths).toHaveLength(getTowns().length);
  });

  test('a storm-scale view names the city and its suburbs', () => {
    const expected = ['Oklahoma City', 'Moore', 'Norman', 'Newcastle'];
    expect(layOut([]).towns.map(getName)).toEqual(expect.arrayContaining(expected));
  });

  test('a regional view names the city without its suburbs', () => {
    const names = layOut([], { ...CAMERA, zoom: 5 }).towns.map(getName);
    expect(names).toContain('Oklahoma City');
    expect(names).not.toContain('Moore');
  });

  test('panning changes no label in view', () => {
    const viewBox = getVisibleWorldBox(CAMERA, VIEWPORT);
    const getLabels = (camera) =>
      layOut([], camera).towns.filter(({ anchor }) => isPointInBox(anchor, viewBox));
    for (const distance of [-190, -70, 45, 160]) {
      expect(getLabels(panCamera(CAMERA, { x: distance, y: distance }))).toEqual(getLabels(CAMERA));
    }
  });

  test('a name moves aside for a marker on its town', () => {
    const findMoore = (markers) => layOut(markers).towns.find((town) => getName(town) === 'Moore');
    const { position } = findMoore([]).marker;

    const moore = findMoore([createMarker('report', 0, { position, label: undefined })]);

    expect(moore.labelPlacement.box.maxY).toBeLessThan(-8);
  });
});

describe('markers', () => {
  test('a label takes another side when a symbol is in its way', () => {
    const { markers } = layOut([createMarker('first', 100), createMarker('second', 130)]);
    expect(markers.map((placed) => placed.labelPlacement.side)).toEqual(['left', 'right']);
  });

  test('only an optional marker is dropped for overlapping another', () => {
    const { markers } = layOut([
      createMarker('first', 100),
      createMarker('required', 104),
      createMarker('optional', 96, { isOptional: true }),
    ]);
    expect(markers.map(getName)).toEqual(['first', 'required']);
  });

  test('a required label without a free side takes the least covered one', () => {
    const label = { lines: [{ text: 'required' }], sides: ['right', 'left'], isRequired: true };
    const obstacles = [70, 125, 145].map((x) => createMarker('obstacle', x));
    const { markers } = layOut([createMarker('required', 100, { label }), ...obstacles]);
    expect(markers[0].labelPlacement.side).toBe('left');
  });

  test('a marker is hidden below its minZoom', () => {
    expect(layOut([createMarker('first', 100, { minZoom: 9 })]).markers).toEqual([]);
  });

  test.each([
    [112, 'first'],
    [118, 'second'],
    [170, 'second'],
    [300, undefined],
  ])('a press at x = %i finds marker %s', (x, expected) => {
    const { markers } = layOut([createMarker('first', 100), createMarker('second', 130)]);
    const position = unprojectFromScreen({ x, y: 100 }, CAMERA, VIEWPORT);
    expect(findMarkerId(markers, position, CAMERA.zoom)).toBe(expected);
  });
});
