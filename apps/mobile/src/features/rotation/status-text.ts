// "None" is said only of a search that ran and found nothing.
import type { Format } from '../settings/use-format';
import type { Couplets } from './use-couplets';
import type { OfficialLayer, OfficialLayers } from './use-official-markers';

const COUPLET_STATUS_TEXTS = {
  off: 'Couplets are off',
  loading: 'Checking for couplets…',
  noVelocity: 'Couldn’t check for couplets: no velocity',
  failed: 'Couldn’t check for couplets',
  checked: 'No couplets found',
};

const OFFICIAL_STATUS_TEXTS = {
  off: 'hidden',
  loading: 'loading…',
  noneDetected: 'none',
  pending: 'not issued yet',
  notAvailable: 'not available',
  sourceFailed: 'couldn’t load',
};

function appendTime(text: string, timeMs: number | undefined, format: Format): string {
  return timeMs === undefined ? text : `${text} at ${format.formatTime(timeMs)}`;
}

/** "1 TVS level · 6 meso level", or why there are no markers. */
export function describeCouplets(
  { status, markers, otherPassTimeMs }: Couplets,
  format: Format,
): string {
  const tvsCount = markers.filter(({ feature }) => feature.kind === 'tvs').length;
  const mesoCount = markers.length - tvsCount;
  const counts = [
    tvsCount > 0 && `${tvsCount} TVS level`,
    mesoCount > 0 && `${mesoCount} meso level`,
  ];
  const text =
    markers.length > 0 ? counts.filter(Boolean).join(' · ') : COUPLET_STATUS_TEXTS[status];
  return appendTime(text, otherPassTimeMs, format);
}

/** "3", "none at 3:11 PM" or "not available". */
export function describeOfficialLayer(
  { status, markers, earlierTimeMs }: OfficialLayer,
  format: Format,
): string {
  const text = status === 'detected' ? String(markers.length) : OFFICIAL_STATUS_TEXTS[status];
  return appendTime(text, earlierTimeMs, format);
}

/** "Official TVS: 1 · meso: not available". */
export function describeOfficialRotation(
  { tvs, mesocyclones }: OfficialLayers,
  format: Format,
): string {
  const tvsText = describeOfficialLayer(tvs, format);
  const mesocycloneText = describeOfficialLayer(mesocyclones, format);
  return tvsText === mesocycloneText && tvs.status !== 'detected'
    ? `Official markers: ${tvsText}`
    : `Official TVS: ${tvsText} · meso: ${mesocycloneText}`;
}
