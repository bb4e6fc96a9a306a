import { AlphaType, Canvas, ColorType, Image, Skia } from '@shopify/react-native-skia';
import type { CrossSection } from '@tornado/model/cross-section';
import type { Product } from '@tornado/model/product';
import { drawCrossSection } from '@tornado/render/volume/section-image';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColorTable } from '../../viewer/use-color-table';

/** Fills its parent. */
export function CrossSectionImage({
  product,
  section,
}: {
  product: Product;
  section: CrossSection;
}) {
  const colorTable = useColorTable(product);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const image = useMemo(() => {
    const { width, height, pixels } = drawCrossSection(section, colorTable);
    const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
    return Skia.Image.MakeImage(info, Skia.Data.fromBytes(pixels), pixels.length / height);
  }, [section, colorTable]);

  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <Canvas style={StyleSheet.absoluteFill} colorSpace="srgb">
        <Image image={image} fit="fill" x={0} y={0} width={size.width} height={size.height} />
      </Canvas>
    </View>
  );
}
