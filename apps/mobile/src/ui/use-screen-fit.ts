import { use } from 'react';
import { useWindowDimensions } from 'react-native';

import { MaxFontScaleContext } from './max-font-scale';

/** In points at the default text size. */
const MIN_ROW_WIDTH = 280;
const MIN_TALL_HEIGHT = 500;

export function useScreenFit() {
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = Math.min(fontScale, use(MaxFontScaleContext));
  return {
    /** Large text leaves no room for two texts side by side. */
    isNarrow: width / textScale < MIN_ROW_WIDTH,
    /** A phone in landscape. */
    isShort: height < MIN_TALL_HEIGHT && width > height,
    isLandscape: width > height,
  };
}
