import { decodeLevel3 } from '@tornado/formats/level3/decode';

import { summarizeField } from './field-summary.ts';
import type { Inspector, InspectRequest } from './inspector.ts';

/** A WMO heading such as `SDUS54 KOUN`, or the block divider of a product that has no heading. */
const SIGNATURE_PATTERN = /[A-Z]{4}\d\d [A-Z]{4} \d{6}|^.{18}\xff\xff/s;
const SIGNATURE_BYTES = 64;

const MARKER_KINDS = { mesocyclones: 'meso', tvs: 'tvs', stormTracks: 'cell' };

export const level3Inspector: Inspector = {
  formatName: 'Level III',
  canInspect: ({ bytes }) => SIGNATURE_PATTERN.test(bytes.toString('latin1', 0, SIGNATURE_BYTES)),
  inspect: inspectLevel3,
};

function inspectLevel3({ bytes }: InspectRequest) {
  const product = decodeLevel3(bytes);
  const { productCode, antenna, vcp } = product;
  const volumeTime = new Date(product.volumeTimeMs).toISOString();
  const header = { productCode, antenna, vcp, volumeTime };

  if (product.kind !== 'radial') {
    const markers = product.markers.map((marker) => ({
      kind: MARKER_KINDS[product.kind],
      ...marker,
    }));
    return { ...header, markers, problems: product.problems };
  }
  const sweep = {
    elevationDeg: product.elevationDeg,
    startTime: volumeTime,
    radials: product.field.azimuthsDeg.length,
    moments: { [product.quantity]: summarizeField(product.field) },
  };
  return { ...header, sweeps: [sweep], problems: [] };
}
