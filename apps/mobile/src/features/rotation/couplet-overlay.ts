import { clamp } from '@tornado/model/clamp';
import type { LatLon } from '@tornado/model/geo';
import type { Circulation, PossibleDebris } from '@tornado/model/rotation';
import type { MapMarker, MapOverlay, MapShape } from '@tornado/render/overlay';
import { createRingSymbol, SYMBOL_CASING_COLOR } from '@tornado/render/rotation-symbols';
import { getDistanceM } from '@tornado/science/geodesy';

import type { ThemeName } from '../../ui/tokens';
import type { Format } from '../settings/use-format';
import { ROTATION_KIND_LABELS, type CoupletMarker } from './marker';
import { DEBRIS_TEXT_COLORS, ROTATION_COLORS } from './rotation-colors';

/** The ring stands this far outside the velocity extremes, so that it never covers them. */
const RING_MARGIN_M = 1200;
const DEBRIS_MARGIN_M = 300;
/** In screen points. */
const MIN_RING_RADIUS = { tvs: 16, meso: 12 };
const MAX_RING_RADIUS = 80;
/** Up to this size a ring grows to enclose the debris outline, so that the two do not cross. */
const MAX_ENCLOSING_RADIUS = 70;
/** Farther out, the outline's strokes would fill the area that they enclose. */
const MAX_OUTLINE_METERS_PER_POINT = 160;
const MIN_MESO_LABEL_ZOOM = 6.5;

interface CoupletOverlayOptions {
  /** The tilt on the map. Each ring is drawn where the circulation crosses it. */
  tiltDeg: number | undefined;
  /** False over velocity, where the outline would hide the couplet. */
  outlinesDebris: boolean;
  metersPerPoint: number;
  format: Format;
  themeName: ThemeName;
}

export function createCoupletOverlay(
  markers: CoupletMarker[],
  options: CoupletOverlayOptions,
): MapOverlay {
  return {
    shapes: markers
      .flatMap(({ feature }) => findOutlinedDebris(feature, options) ?? [])
      .map(createDebrisShape),
    markers: markers.map((marker) => createRingMarker(marker, options)),
  };
}

function findOutlinedDebris(
  { possibleDebris }: Circulation,
  { tiltDeg, outlinesDebris, metersPerPoint }: CoupletOverlayOptions,
): PossibleDebris | undefined {
  if (!outlinesDebris || metersPerPoint > MAX_OUTLINE_METERS_PER_POINT) return undefined;
  return possibleDebris.find((debris) => debris.tiltDeg === tiltDeg);
}

function getEnclosingRadiusM(center: LatLon, debris: PossibleDebris | undefined): number {
  const corners = debris?.outline.flat() ?? [];
  return Math.max(0, ...corners.map((corner) => getDistanceM(center, corner) + DEBRIS_MARGIN_M));
}

function createDebrisShape({ outline }: PossibleDebris): MapShape {
  return {
    coordinates: outline.map((ring) => ring.map(({ lat, lon }) => [lon, lat])),
    strokes: [
      { color: SYMBOL_CASING_COLOR, width: 3 },
      { color: ROTATION_COLORS.debris, width: 1.25 },
    ],
  };
}

function createRingMarker(
  { id, feature }: CoupletMarker,
  options: CoupletOverlayOptions,
): MapMarker {
  const { tiltDeg, metersPerPoint, format, themeName } = options;
  const { kind, sense, deltaVMps, possibleDebris, evidence } = feature;
  const ring = feature.rings.find((candidate) => candidate.tiltDeg === tiltDeg);
  const position = ring ?? feature;
  const coupletRadius = ((ring?.radiusM ?? feature.widthM / 2) + RING_MARGIN_M) / metersPerPoint;
  const debrisRadius =
    getEnclosingRadiusM(position, findOutlinedDebris(feature, options)) / metersPerPoint;
  const radius = clamp(
    debrisRadius <= MAX_ENCLOSING_RADIUS ? Math.max(coupletRadius, debrisRadius) : coupletRadius,
    MIN_RING_RADIUS[kind],
    MAX_RING_RADIUS,
  );

  const lines: { text: string; color?: string; size?: number }[] = [
    { text: `${ROTATION_KIND_LABELS[kind]} · ${format.formatVelocity(deltaVMps)}` },
  ];
  if (possibleDebris.length > 0) {
    lines.push({ text: 'Possible debris', color: DEBRIS_TEXT_COLORS[themeName], size: 12 });
  }
  if (!ring) {
    lines.push({ text: 'Not seen at this tilt', size: 11 });
  } else if (!evidence.searchedTiltsDeg.includes(ring.tiltDeg)) {
    lines.push({ text: `${format.formatVelocity(ring.deltaVMps)} at this tilt`, size: 11 });
  }
  return {
    id,
    position,
    symbol: createRingSymbol(ROTATION_COLORS[kind], radius, sense),
    // Hooks open to the south-east, so a label there hides the least echo.
    label: {
      lines,
      sides: ['below', 'right', 'left', 'above'],
      isRequired: kind === 'tvs',
      minZoom: kind === 'meso' ? MIN_MESO_LABEL_ZOOM : 0,
    },
  };
}
