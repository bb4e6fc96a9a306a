/** The tops of the layers that the skew-T's height strip and the hodograph colour alike. */
export const LAYER_TOPS_KM = [1, 3, 6, 9] as const;
export type LayerTopKm = (typeof LAYER_TOPS_KM)[number];

export interface ChartTheme {
  background: string;
  text: string;
  mutedText: string;
  gridLine: string;
  freezingLine: string;
  dryAdiabat: string;
  moistAdiabat: string;
  temperature: string;
  dewpoint: string;
  cape: string;
  cin: string;
  inflow: string;
  layers: Record<LayerTopKm, string>;
}

export const CHART_THEMES: Record<'dark' | 'light', ChartTheme> = {
  dark: {
    background: '#121923',
    text: '#F2F6FA',
    mutedText: '#A3B2C3',
    gridLine: '#2C3949',
    freezingLine: '#4C6F94',
    dryAdiabat: '#C4936B30',
    moistAdiabat: '#5FE0A038',
    temperature: '#FF6B66',
    dewpoint: '#5FE0A0',
    cape: '#FF8F5E',
    cin: '#7FB2FF',
    inflow: '#5FE0A0',
    layers: { 1: '#FF8F5E', 3: '#F2DC55', 6: '#7FE6F2', 9: '#A99BFF' },
  },
  light: {
    background: '#FFFFFF',
    text: '#131A23',
    mutedText: '#535E6B',
    gridLine: '#DEDBD3',
    freezingLine: '#8FB0D1',
    dryAdiabat: '#B0703833',
    moistAdiabat: '#14703F40',
    temperature: '#C4242B',
    dewpoint: '#14703F',
    cape: '#C2490F',
    cin: '#1668E3',
    inflow: '#14703F',
    layers: { 1: '#C2490F', 3: '#8A6D00', 6: '#09748C', 9: '#6248D6' },
  },
};
