import { buildWarningVersions } from '../lifecycle.ts';
import { parseNwsAlerts } from '../nws-alerts.ts';

/** A watch gets no outline, and its sorted zone codes as its `areaName`. */
export function buildVersions(features: unknown[]) {
  return buildWarningVersions(parseNwsAlerts({ features }).items, {
    getZoneArea: (zoneCodes) => ({ polygons: [], areaName: zoneCodes.toSorted().join() }),
    isPdsByWatchId: {},
  });
}
