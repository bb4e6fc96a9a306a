import { COLORS, MAX_FONT_SCALE } from '../../../ui/tokens';

/** Props for small text over the storm. The backing keeps it legible where bright echo is behind. */
export const OVERLAY_TEXT_PROPS = {
  variant: 'caption',
  maxFontSizeMultiplier: MAX_FONT_SCALE.control,
  style: { paddingHorizontal: 3, borderRadius: 4, backgroundColor: `${COLORS.dark.surface}E6` },
} as const;
