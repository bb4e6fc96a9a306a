import type { SoundingIndices } from '@tornado/model/sounding';
import { MPS_PER_KNOT } from '@tornado/model/units';
import type { LayerTopKm } from '@tornado/render/sounding/chart-theme';
import { formatStp } from '@tornado/science/sounding/stp';

import type { Format } from '../settings/use-format';

interface FormattedIngredient {
  label: string;
  value: string;
  unit: string;
  /** The layer of the hodograph whose colour the label takes. */
  layerTopKm?: LayerTopKm;
}

/** STP, then its ingredients. */
export function listIndexFigures(indices: SoundingIndices, format: Format): FormattedIngredient[] {
  return [
    { label: 'STP', value: formatStp(indices.stp), unit: '' },
    ...Object.values(formatIngredients(indices, format)),
  ];
}

/** In display order. The LCL stays in metres for everyone, as forecasters and the formula give it. */
export function formatIngredients(
  indices: SoundingIndices,
  { formatNumber, formatQuantityParts }: Format,
): Record<Exclude<keyof SoundingIndices, 'stp'>, FormattedIngredient> {
  const shear = formatQuantityParts('velocity', indices.shear06Kt * MPS_PER_KNOT);
  return {
    srh01: { label: 'SRH 0–1', value: formatNumber(indices.srh01), unit: 'm²/s²', layerTopKm: 1 },
    srh03: { label: 'SRH 0–3', value: formatNumber(indices.srh03), unit: 'm²/s²', layerTopKm: 3 },
    shear06Kt: { label: 'Shear 0–6', ...shear, layerTopKm: 6 },
    mlcape: { label: 'CAPE', value: formatNumber(indices.mlcape), unit: 'J/kg' },
    mlcin: { label: 'CIN', value: formatNumber(indices.mlcin), unit: 'J/kg' },
    lclM: { label: 'LCL', value: formatNumber(indices.lclM), unit: 'm' },
  };
}
