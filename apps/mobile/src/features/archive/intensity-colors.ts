import type { ThemeName } from '../../ui/tokens';

type ThemedColor = Record<ThemeName, string>;

const UNRATED_COLORS: ThemedColor = { dark: '#8FC7FF', light: '#2F5F96' };

/** By tornado rating or hurricane category. White text on each `light` value has a contrast of 4.5. */
const INTENSITY_COLORS: Partial<Record<number, ThemedColor>> = {
  1: { dark: '#5FD3C4', light: '#1F6F68' },
  2: { dark: '#F2DC55', light: '#7A6400' },
  3: { dark: '#F7A03A', light: '#A85400' },
  4: { dark: '#FF7455', light: '#C0301F' },
  5: { dark: '#FF5C9D', light: '#8E1247' },
};

export function getIntensityColors(magnitude: number | null): ThemedColor {
  return INTENSITY_COLORS[magnitude ?? 0] ?? UNRATED_COLORS;
}
