import { readFileSync } from 'node:fs';

/** Skia's mock loads no font, and an export waits for one. */
export function loadTypeface() {
  const skiaModule = jest.requireMock('@shopify/react-native-skia');
  const { Data, Typeface } = skiaModule.Skia;
  const fontPath = require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
  const typeface = Typeface.MakeFreeTypeFaceFromData(Data.fromBytes(readFileSync(fontPath)));
  jest.spyOn(skiaModule, 'useTypeface').mockReturnValue(typeface);
}
