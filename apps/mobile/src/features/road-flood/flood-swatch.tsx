import type { FloodLevel } from '@tornado/model/road-flood';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../ui/theme';
import { FLOOD_COLORS, getFloodStrokes, LOW_SPOT_SYMBOL } from './flood-style';

/** A sample of the line that the map draws for `level`. */
export function LevelSwatch({ level }: { level: FloodLevel }) {
  return (
    <Svg aria-hidden width={27} height={8}>
      {getFloodStrokes(level, useTheme().name).map(({ color, width, dash }) => (
        <Path
          key={color}
          d="M4 4H23"
          stroke={color}
          strokeWidth={width}
          strokeDasharray={dash}
          strokeLinecap={dash ? 'butt' : 'round'}
        />
      ))}
    </Svg>
  );
}

export function LowSpotSwatch() {
  const { casing, veryHigh } = FLOOD_COLORS[useTheme().name];
  const { radius, outlinePath, wavesPath, strokeWidth } = LOW_SPOT_SYMBOL;
  const size = 2 * radius;
  return (
    <Svg aria-hidden width={27} height={size} viewBox={`${-radius} ${-radius} ${size} ${size}`}>
      <Path d={outlinePath} fill={veryHigh} />
      <Path
        d={wavesPath}
        fill="none"
        stroke={casing}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
}
