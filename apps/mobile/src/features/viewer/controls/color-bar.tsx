import { getGradientStops, parseColor, type ColorTable } from '@tornado/model/color-table';
import { memo, useId } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface ColorBarProps {
  colorTable: ColorTable;
  height: number;
}

/** A colour table from its lowest value to its highest, as wide as the parent. */
export const ColorBar = memo(function ColorBar({ colorTable, height }: ColorBarProps) {
  const gradientId = useId();
  return (
    <Svg width="100%" height={height}>
      <Defs>
        <LinearGradient id={gradientId}>
          {getGradientStops(colorTable).map(({ position, color }, index) => (
            // On phones a stop ignores the alpha of its colour.
            <Stop
              key={index}
              offset={position}
              stopColor={color.slice(0, 7)}
              stopOpacity={parseColor(color)[3] / 255}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
    </Svg>
  );
});
