import type { LatLon } from '@tornado/model/geo';
import type { Outlook, OutlookProduct } from '@tornado/model/outlook';
import { isInsidePolygons } from '@tornado/science/polygons';

import { INTENSITY_LEVELS, RISK_LEVELS, selectLevels, selectUnknownAreas } from './outlook-levels';

export const DAY_NAMES = { 1: 'Today', 2: 'Tomorrow', 3: 'Day 3' };
export const KIND_NAMES = { tornado: 'Tornado outlook', categorical: 'Severe outlook' };

const DAY_PHRASES = { 1: 'today', 2: 'tomorrow', 3: 'on day 3' };
const KIND_EXPLANATIONS = {
  tornado: 'Official chance of a tornado within 25 miles of a point.',
  categorical: 'Official risk of tornadoes, large hail or damaging wind.',
};
const NO_AREA_HEADLINES = { tornado: 'Under 2% everywhere', categorical: 'No risk areas' };

/** `pendingStart` is the result of `usePendingStart`. */
export function getOutlookTitle({ kind, day }: OutlookProduct, pendingStart?: string): string {
  // No-break spaces keep the start time on one line.
  const period = pendingStart ? `From ${pendingStart}`.replaceAll(' ', '\u00A0') : DAY_NAMES[day];
  return `${KIND_NAMES[kind]} · ${period}`;
}

export function getOutlookHeadline(
  { kind, day }: OutlookProduct,
  { areas }: Outlook,
  pendingStart?: string,
): string {
  // An unknown level may be the highest, so no other is called that.
  const [unknownArea] = selectUnknownAreas(kind, areas);
  if (unknownArea) return `${DAY_NAMES[day]} includes: ${unknownArea.name}`;

  const highestLevel = selectLevels(RISK_LEVELS[kind], areas).at(-1);
  const period = pendingStart ? `from ${pendingStart}` : DAY_PHRASES[day];
  return highestLevel
    ? `Highest ${period}: ${highestLevel.name}`
    : `${NO_AREA_HEADLINES[kind]} ${period}`;
}

export function explainOutlook({ kind, areas, isIntensityMissing }: Outlook): string {
  const explanation = KIND_EXPLANATIONS[kind];
  if (selectLevels(INTENSITY_LEVELS, areas).length > 0) {
    return `${explanation} Hatching marks where one could be strong.`;
  }
  return isIntensityMissing && areas.length > 0
    ? `${explanation} Can’t load where one could be strong.`
    : explanation;
}

/** What the outlook says about a position inside one of its areas, risk first. */
export function describePosition({ kind, areas }: Outlook, position: LatLon): string {
  const localAreas = areas.filter(({ polygons }) => isInsidePolygons(position, polygons));
  const statements = [
    selectLevels(RISK_LEVELS[kind], localAreas).at(-1)?.meaning,
    selectLevels(INTENSITY_LEVELS, localAreas).at(-1)?.meaning,
    ...selectUnknownAreas(kind, localAreas).map(({ name }) => name),
  ].filter(Boolean);
  return `${statements.join('. ')}.`;
}
