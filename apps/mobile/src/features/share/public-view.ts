// The map opens centred on the user, so an exact camera would publish where they are.
import type { MapCamera } from '@tornado/model/radar-view';
import type { MomentView } from '@tornado/model/saved-moment';

const WORLD_POINTS_AT_ZOOM_0 = 512;
/** About 7 km at the default zoom. The picture moves by about half of this at most. */
const CENTER_STEP_POINTS = 32;
const ORBIT_CENTER_STEP_M = 2000;

function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}

export function roundMapCamera({ lat, lon, zoom }: MapCamera): MapCamera {
  const stepDeg = (360 * CENTER_STEP_POINTS) / (WORLD_POINTS_AT_ZOOM_0 * 2 ** Math.round(zoom));
  return { lat: roundToStep(lat, stepDeg), lon: roundToStep(lon, stepDeg), zoom };
}

/** The view that a link carries. */
export function getPublicView(view: MomentView): MomentView {
  const { gridView } = view;
  return {
    ...view,
    camera: roundMapCamera(view.camera),
    gridView: gridView && {
      ...gridView,
      camera: {
        ...gridView.camera,
        eastM: roundToStep(gridView.camera.eastM, ORBIT_CENTER_STEP_M),
        northM: roundToStep(gridView.camera.northM, ORBIT_CENTER_STEP_M),
      },
    },
  };
}
