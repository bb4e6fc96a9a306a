import { Canvas } from '@shopify/react-native-skia';
import type { Size } from '@tornado/render/camera';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ViewProps } from 'react-native';

import { useSrgbCanvas } from '../map/use-srgb-canvas';

interface ChartFrameProps extends Pick<ViewProps, 'style' | 'testID'> {
  children: (size: Size) => ReactNode;
}

/** Renders a chart once its size is known. */
export function ChartFrame({ children, ...props }: ChartFrameProps) {
  const [size, setSize] = useState<Size>();
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A browser lays out a covered screen with no size.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }
  return (
    <View {...props} onLayout={handleLayout}>
      {size && children(size)}
    </View>
  );
}

export function ChartCanvas({ label, children }: { label: string; children: ReactNode }) {
  const ref = useRef<ComponentRef<typeof View>>(null);
  useSrgbCanvas(ref);
  return (
    <View ref={ref} accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
      <Canvas style={StyleSheet.absoluteFill} colorSpace="srgb">
        {children}
      </Canvas>
    </View>
  );
}
