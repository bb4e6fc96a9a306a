import type { OutlookArea, OutlookProduct } from '@tornado/model/outlook';
import type { Hatch } from '@tornado/render/painter';

import type { ThemeName } from '../../ui/tokens';

export interface RiskLevel {
  label: string;
  name: string;
  meaning: string;
  colors: Record<ThemeName, string>;
}

const COLORS = {
  sage: { dark: '#9DB8A8', light: '#6F8F7C' },
  green: { dark: '#4FB286', light: '#1F8A5B' },
  brown: { dark: '#C4936B', light: '#8F5A2E' },
  yellow: { dark: '#F2DC55', light: '#B89600' },
  orange: { dark: '#F7A03A', light: '#D9680B' },
  red: { dark: '#FF6B66', light: '#C4242B' },
  pink: { dark: '#FF7AEB', light: '#B81FA8' },
  violet: { dark: '#A99BFF', light: '#6546D6' },
  blue: { dark: '#7FB2FF', light: '#1F5FBF' },
};

function createProbabilityLevel(percent: number, colors: RiskLevel['colors']): RiskLevel {
  const meaning = `${percent}% chance of a tornado within 25 miles`;
  return { label: (percent / 100).toFixed(2), name: `${percent}%`, meaning, colors };
}

/** In rising order. */
export const RISK_LEVELS: Record<OutlookProduct['kind'], RiskLevel[]> = {
  tornado: [
    createProbabilityLevel(2, COLORS.green),
    createProbabilityLevel(5, COLORS.brown),
    createProbabilityLevel(10, COLORS.yellow),
    createProbabilityLevel(15, COLORS.red),
    createProbabilityLevel(30, COLORS.pink),
    createProbabilityLevel(45, COLORS.violet),
    createProbabilityLevel(60, COLORS.blue),
  ],
  categorical: [
    {
      label: 'TSTM',
      name: 'Thunder',
      meaning: 'Thunderstorms, unlikely to be severe',
      colors: COLORS.sage,
    },
    {
      label: 'MRGL',
      name: 'Marginal',
      meaning: 'Marginal, 1 of 5: isolated severe storms possible',
      colors: COLORS.green,
    },
    {
      label: 'SLGT',
      name: 'Slight',
      meaning: 'Slight, 2 of 5: scattered severe storms possible',
      colors: COLORS.yellow,
    },
    {
      label: 'ENH',
      name: 'Enhanced',
      meaning: 'Enhanced, 3 of 5: many severe storms possible',
      colors: COLORS.orange,
    },
    {
      label: 'MDT',
      name: 'Moderate',
      meaning: 'Moderate, 4 of 5: widespread severe storms likely',
      colors: COLORS.red,
    },
    {
      label: 'HIGH',
      name: 'High',
      meaning: 'High, 5 of 5: an outbreak is expected',
      colors: COLORS.pink,
    },
  ],
};

interface IntensityLevel {
  label: string;
  meaning: string;
  hatches: Hatch[];
}

const SPARSE_HATCHES: Hatch[] = [{ spacing: 7, slope: 1 }];

/** In rising order. The conditional intensity groups (CIG) replaced SIGN in March 2026. */
export const INTENSITY_LEVELS: IntensityLevel[] = [
  {
    label: 'SIGN',
    meaning: '10% or more chance of an EF2 or stronger tornado',
    hatches: SPARSE_HATCHES,
  },
  { label: 'CIG1', meaning: 'If a tornado forms, it could reach EF2', hatches: SPARSE_HATCHES },
  {
    label: 'CIG2',
    meaning: 'If a tornado forms, it could reach EF3',
    hatches: [{ spacing: 4, slope: -1 }],
  },
  {
    label: 'CIG3',
    meaning: 'If a tornado forms, it could reach EF4 or more',
    hatches: [
      { spacing: 4, slope: 1 },
      { spacing: 4, slope: -1 },
    ],
  },
];

/** The levels that occur in `areas`, in rising order. */
export function selectLevels<Level extends { label: string }>(
  levels: Level[],
  areas: OutlookArea[],
): Level[] {
  return levels.filter((level) => areas.some(({ label }) => label === level.label));
}

export function selectUnknownAreas(
  kind: OutlookProduct['kind'],
  areas: OutlookArea[],
): OutlookArea[] {
  const knownLabels = [...RISK_LEVELS[kind], ...INTENSITY_LEVELS].map(({ label }) => label);
  return areas.filter(({ label }) => !knownLabels.includes(label));
}
