import type { ThemeName } from '../../ui/tokens';

/** Lines have a dark casing, so they keep their colours in both themes. */
export const ROTATION_COLORS = {
  tvs: '#FFFFFF',
  meso: '#7FE6F2',
  debris: '#C4BAFF',
  officialTvs: '#FF6B66',
  officialMesocyclone: '#FFC94D',
  stormTrack: '#F2F6FA',
  pastTrack: '#8FA0B4',
};

export const DEBRIS_TEXT_COLORS: Record<ThemeName, string> = {
  dark: ROTATION_COLORS.debris,
  light: '#4A2FC4',
};
