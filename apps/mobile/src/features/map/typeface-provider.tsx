import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useTypeface, type SkTypeface } from '@shopify/react-native-skia';
import { createContext, type ReactNode } from 'react';

/** The font of every map and chart. Null until it has loaded. */
export const TypefaceContext = createContext<SkTypeface | null>(null);

/** Loads the font once, because a browser that has gone offline cannot fetch it for a new map. */
export function TypefaceProvider({ children }: { children: ReactNode }) {
  return <TypefaceContext value={useTypeface(Inter_600SemiBold)}>{children}</TypefaceContext>;
}
