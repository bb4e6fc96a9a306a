export interface MapTheme {
  page: string;
  text: string;
  mutedText: string;
  /** Drawn around labels. */
  halo: string;
  water: string;
  shoreline: string;
  stateLine: string;
  countyLine: string;
  motorway: string;
  majorRoad: string;
  minorRoad: string;
  /** Drawn under motorways and state lines, to keep them visible over any radar colour. */
  casing: string;
  ownPosition: string;
}

export const MAP_THEMES: Record<'dark' | 'light', MapTheme> = {
  dark: {
    page: '#0A0F16',
    text: '#F2F6FA',
    mutedText: '#A3B2C3',
    halo: '#0A0F16E6',
    water: '#0E1B2B',
    shoreline: '#4C7FAE59',
    stateLine: '#B4C2D2B3',
    countyLine: '#8FA0B466',
    motorway: '#C9D4E099',
    majorRoad: '#8493A673',
    minorRoad: '#74839647',
    casing: '#0A0F1659',
    ownPosition: '#3D8BFF',
  },
  light: {
    page: '#F5F3EE',
    text: '#131A23',
    mutedText: '#535E6B',
    halo: '#F5F3EEE6',
    water: '#DFE7EA',
    shoreline: '#4C7FAE59',
    stateLine: '#39434FB3',
    countyLine: '#535E6B66',
    motorway: '#39434F99',
    majorRoad: '#535E6B66',
    minorRoad: '#535E6B38',
    casing: '#F5F3EE66',
    ownPosition: '#1668E3',
  },
};
