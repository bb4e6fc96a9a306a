import { isWatch, type Warning, type WarningEvent } from '@tornado/model/warning';

import type { ThemeName } from '../../ui/tokens';

interface WarningStyle {
  /** For lines on the map, and for text and icons on a surface. */
  lineColors: Record<ThemeName, string>;
  lineWidth: number;
  /** The banner and the Alert sheet's header, in both themes. */
  fillColor: string;
  onFillColor: string;
}

const WHITE = '#FFFFFF';
const INK = '#131A23';

const EMERGENCY_STYLE: WarningStyle = {
  lineColors: { dark: '#FF7AEB', light: '#A3169A' },
  lineWidth: 4.5,
  fillColor: '#A3169A',
  onFillColor: WHITE,
};

const EVENT_STYLES: Record<WarningEvent, WarningStyle> = {
  tornadoWarning: {
    lineColors: { dark: '#FF6B66', light: '#C4242B' },
    lineWidth: 2.5,
    fillColor: '#C4242B',
    onFillColor: WHITE,
  },
  severeThunderstormWarning: {
    lineColors: { dark: '#FFC94D', light: '#8A5A00' },
    lineWidth: 1.5,
    fillColor: '#FFC94D',
    onFillColor: INK,
  },
  flashFloodWarning: {
    lineColors: { dark: '#5FE0A0', light: '#14703F' },
    lineWidth: 1.5,
    fillColor: '#14703F',
    onFillColor: WHITE,
  },
  tornadoWatch: {
    lineColors: { dark: '#FF9E99', light: '#B5443F' },
    lineWidth: 2,
    fillColor: '#FF9E99',
    onFillColor: INK,
  },
  severeThunderstormWatch: {
    lineColors: { dark: '#FFE29A', light: '#8A5A00' },
    lineWidth: 2,
    fillColor: '#FFE29A',
    onFillColor: INK,
  },
};

const EXTRA_LINE_WIDTHS = {
  base: 0,
  observed: 0.75,
  considerable: 0.75,
  destructive: 1.5,
  pds: 1.5,
  emergency: 3,
};

export function getWarningStyle({ event, level }: Pick<Warning, 'event' | 'level'>): WarningStyle {
  if (event === 'tornadoWarning' && level === 'emergency') return EMERGENCY_STYLE;
  const style = EVENT_STYLES[event];
  // A watch's long outline must not outweigh the warnings inside it.
  const extraWidth = EXTRA_LINE_WIDTHS[level] / (isWatch({ event }) ? 3 : 1);
  return { ...style, lineWidth: style.lineWidth + extraWidth };
}
