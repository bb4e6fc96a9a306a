// The map opens centred on the user, and 3D opens on the map's centre, so an exact centre would
// publish where they are.
import type { LatLon } from '@tornado/model/geo';
import type { PlanePoint } from '@tornado/model/grid';
import type { MapCamera } from '@tornado/model/radar-view';
import type { MomentView } from '@tornado/model/saved-moment';
import type { VolumeScene } from '@tornado/render/volume/volume-scene';
import { getDistanceM } from '@tornado/science/geodesy';

const WORLD_POINTS_AT_ZOOM_0 = 512;
/** About 10 km at the default zoom. The picture moves by about half of this at most. */
const CENTER_STEP_POINTS = 32;
const PLANE_STEP_M = 2000;
/** At this zoom, `CENTER_STEP_POINTS` is about 2 km. */
const MAX_ZOOM_NEAR_USER = 10;
const NEAR_USER_RADIUS_M = 1000;

function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}

export function roundMapCamera({ lat, lon, zoom }: MapCamera): MapCamera {
  const stepDeg = (360 * CENTER_STEP_POINTS) / (WORLD_POINTS_AT_ZOOM_0 * 2 ** Math.round(zoom));
  return { lat: roundToStep(lat, stepDeg), lon: roundToStep(lon, stepDeg), zoom };
}

export function roundPlanePoint<Point extends PlanePoint>(point: Point): Point {
  return {
    ...point,
    eastM: roundToStep(point.eastM, PLANE_STEP_M),
    northM: roundToStep(point.northM, PLANE_STEP_M),
  };
}

/** Zooms out of a close-up of the user's position, which rounding alone would not hide. */
export function limitZoomNearUser(camera: MapCamera, ownPosition: LatLon | undefined): MapCamera {
  const isNearUser = ownPosition && getDistanceM(camera, ownPosition) < NEAR_USER_RADIUS_M;
  return isNearUser && camera.zoom > MAX_ZOOM_NEAR_USER
    ? { ...camera, zoom: MAX_ZOOM_NEAR_USER }
    : camera;
}

/** The view that a link carries. */
export function getPublicView(view: MomentView): MomentView {
  const { gridView } = view;
  return {
    ...view,
    camera: roundMapCamera(view.camera),
    gridView: gridView && {
      ...gridView,
      box: roundPlanePoint(gridView.box),
      camera: roundPlanePoint(gridView.camera),
      // Its ends start at fixed offsets from the exact centre.
      sectionLine: null,
    },
  };
}

/** The 3D scene that an export draws. */
export function getPublicScene<Scene extends VolumeScene>(scene: Scene): Scene {
  const isPublic = ({ isScreenOnly }: { isScreenOnly?: boolean }) => !isScreenOnly;
  return {
    ...scene,
    groundLines: scene.groundLines.filter(isPublic),
    lines: scene.lines.filter(isPublic),
    labels: scene.labels.filter(isPublic),
  };
}
