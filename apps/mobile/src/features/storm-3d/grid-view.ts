// Where the 3D view looks: its first box and camera, the presets, and the box that a camera needs.
import type { SectionLine } from '@tornado/model/cross-section';
import { GRID_WIDTHS_M, type GridBox, type PlanePoint } from '@tornado/model/grid';
import { THRESHOLD_DBZ, type GridView, type OrbitCamera } from '@tornado/model/grid-view';
import type { StormMotion } from '@tornado/model/storm-motion';
import { advectPoint, getPlaneDistanceM, movePoint } from '@tornado/science/gridding/radar-plane';

/** Used when the motion is unknown. Most storms move northeast, which orients the presets. */
export const STATIONARY_MOTION: StormMotion = { headingDeg: 45, speedMps: 0 };

const [STORM_WIDTH_M, LINE_WIDTH_M, HURRICANE_WIDTH_M] = GRID_WIDTHS_M;
/** Most of a supercell's echo lies ahead of its circulation. */
const ECHO_OFFSET_M = 8000;

/** These are fractions of the box's width. */
const MAX_MAP_WIDTH = 1.5;
const MIN_CAMERA_DISTANCE = 0.45;
const MAX_CAMERA_DISTANCE = 1.9;
const MAX_TARGET_OFFSET = 0.2;
const SECTION_START_OFFSET = -0.07;
const SECTION_END_OFFSET = 0.24;

/**
 * Bearings are clockwise from the storm's heading, so the camera is on its inflow side. `distance`
 * and `lead`, the target's offset ahead of the focus, are fractions of the box's width.
 */
const PRESETS = {
  oblique: { bearingDeg: 105, pitchDeg: 16, distance: 0.82, lead: 0.07, heightM: 5600 },
  underAnvil: { bearingDeg: 67, pitchDeg: -6, distance: 0.66, lead: 0.04, heightM: 6000 },
  column: { bearingDeg: 89, pitchDeg: 19, distance: 0.56, lead: 0.02, heightM: 5600 },
  top: { bearingDeg: null, pitchDeg: 90, distance: 1.35, lead: 0.07, heightM: 0 },
};
/** In a wide box, near cells would hide the far ones from the usual oblique pitch. */
const WIDE_OBLIQUE_PITCH_DEG = 30;

export type PresetName = keyof typeof PRESETS;

/** What the presets frame: the main circulation, or else the centre of the box. */
export interface Focus extends PlanePoint {
  headingDeg: number;
}

export function getPresetCamera(name: PresetName, focus: Focus, { widthM }: GridBox): OrbitCamera {
  const { bearingDeg, pitchDeg, distance, lead, heightM } = PRESETS[name];
  const { eastM, northM } = movePoint(focus, focus.headingDeg, lead * widthM);
  return {
    eastM,
    northM,
    heightM,
    // From the south, north is up.
    bearingDeg: bearingDeg === null ? 180 : (focus.headingDeg + bearingDeg) % 360,
    pitchDeg: name === 'oblique' && widthM > STORM_WIDTH_M ? WIDE_OBLIQUE_PITCH_DEG : pitchDeg,
    distanceM: distance * widthM,
  };
}

/** A preset stays selected through zooming and auto-orbit, until a drag changes the pitch. */
export function findPreset(camera: OrbitCamera): PresetName | undefined {
  if (camera.pitchDeg === WIDE_OBLIQUE_PITCH_DEG) return 'oblique';
  const names = Object.keys(PRESETS) as PresetName[];
  return names.find((name) => PRESETS[name].pitchDeg === camera.pitchDeg);
}

/** Along the storm's motion, which cuts a supercell through its hook, vault and core. */
export function createSectionLine(focus: Focus, { widthM }: GridBox): SectionLine {
  const center = { eastM: focus.eastM, northM: focus.northM };
  return {
    start: movePoint(center, focus.headingDeg, SECTION_START_OFFSET * widthM),
    end: movePoint(center, focus.headingDeg, SECTION_END_OFFSET * widthM),
  };
}

export function getBoxFocus(box: GridBox, headingDeg: number): Focus {
  const { eastM, northM } = movePoint(box, headingDeg, -PRESETS.oblique.lead * box.widthM);
  return { eastM, northM, headingDeg };
}

interface MapState {
  center: PlanePoint;
  /** Across the shorter side of the map. */
  visibleWidthM: number;
  /** Most significant first. */
  circulations: PlanePoint[];
  motion: StormMotion;
  timeMs: number;
}

/** Frames the main circulation on the map and follows it through time, or else the map's area. */
export function createGridView(map: MapState): GridView {
  const { center, visibleWidthM, motion } = map;
  const circulation = map.circulations.find(
    (position) => getPlaneDistanceM(center, position) < visibleWidthM / 2,
  );
  const areaWidthM =
    GRID_WIDTHS_M.find((widthM) => visibleWidthM < MAX_MAP_WIDTH * widthM) ?? HURRICANE_WIDTH_M;
  const isStormView = circulation !== undefined && areaWidthM <= LINE_WIDTH_M;
  const box: GridBox = isStormView
    ? { ...movePoint(circulation, motion.headingDeg, ECHO_OFFSET_M), widthM: STORM_WIDTH_M }
    : { ...center, widthM: areaWidthM };
  const focus = isStormView
    ? { ...circulation, headingDeg: motion.headingDeg }
    : getBoxFocus(box, motion.headingDeg);
  return {
    anchorTimeMs: map.timeMs,
    drift: box.widthM === STORM_WIDTH_M ? motion : STATIONARY_MOTION,
    box,
    camera: getPresetCamera('oblique', focus, box),
    sectionLine: null,
    sectionProduct: 'REF',
    thresholdDbz: THRESHOLD_DBZ.min,
    colorProduct: 'REF',
    showsRotation: true,
  };
}

/** Returns `box` itself until the camera has panned or zoomed far enough to need another. */
export function fitBoxToCamera(box: GridBox, camera: OrbitCamera): GridBox {
  const isWideEnough = (widthM: number) => camera.distanceM <= MAX_CAMERA_DISTANCE * widthM;
  const keepsWidth =
    isWideEnough(box.widthM) && camera.distanceM >= MIN_CAMERA_DISTANCE * box.widthM;
  const widthM = keepsWidth ? box.widthM : (GRID_WIDTHS_M.find(isWideEnough) ?? HURRICANE_WIDTH_M);
  const isCentered = getPlaneDistanceM(box, camera) <= MAX_TARGET_OFFSET * widthM;
  if (widthM === box.widthM && isCentered) return box;
  return { eastM: camera.eastM, northM: camera.northM, widthM };
}

/** Centres the view on `point`, a position at `timeMs`, unless that is near its centre already. */
export function bringIntoView(view: GridView, point: PlanePoint, timeMs: number): GridView {
  const center = removeDrift(point, view, timeMs);
  if (getPlaneDistanceM(view.box, center) <= MAX_TARGET_OFFSET * view.box.widthM) return view;
  const box = { ...view.box, ...center };
  const focus = { ...center, headingDeg: view.drift.headingDeg };
  const sectionLine = view.sectionLine && createSectionLine(focus, box);
  return { ...view, box, camera: { ...view.camera, ...center }, sectionLine };
}

/** Moves a point from the view's anchor time to `timeMs`. */
export function applyDrift<Point extends PlanePoint>(point: Point, view: GridView, timeMs: number) {
  return advectPoint(point, view.drift, timeMs - view.anchorTimeMs);
}

/** Moves a point from `timeMs` to the view's anchor time. */
export function removeDrift<Point extends PlanePoint>(
  point: Point,
  view: GridView,
  timeMs: number,
) {
  return advectPoint(point, view.drift, view.anchorTimeMs - timeMs);
}

export function getSectionLineAt(view: GridView, timeMs: number): SectionLine | null {
  if (!view.sectionLine) return null;
  const { start, end } = view.sectionLine;
  return { start: applyDrift(start, view, timeMs), end: applyDrift(end, view, timeMs) };
}
