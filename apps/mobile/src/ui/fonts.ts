import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

import { FONT_FAMILY } from './tokens';

/** Font files by family name. The package's root module would bundle all 18 styles. */
export const FONT_ASSETS = {
  [FONT_FAMILY.regular]: Inter_400Regular,
  [FONT_FAMILY.medium]: Inter_500Medium,
  [FONT_FAMILY.semibold]: Inter_600SemiBold,
  [FONT_FAMILY.bold]: Inter_700Bold,
};
