import type { Hatch, PaintOptions } from '@tornado/render/painter';
import Svg, { Path, Rect } from 'react-native-svg';

const KEY_SIZE = 22;

interface AreaKeyProps {
  stroke: PaintOptions;
  isFilled?: boolean;
  hatches?: Hatch[];
}

/** A sample of how an area is drawn on the map. */
export function AreaKey({ stroke, isFilled = false, hatches = [] }: AreaKeyProps) {
  const { color, width = 1.5, dash } = stroke;
  return (
    <Svg aria-hidden width={KEY_SIZE} height={KEY_SIZE}>
      <Rect
        x={width / 2}
        y={width / 2}
        width={KEY_SIZE - width}
        height={KEY_SIZE - width}
        rx={3}
        fill={isFilled ? color : 'none'}
        fillOpacity={0.33}
        stroke={color}
        strokeWidth={width}
        strokeDasharray={dash}
      />
      {hatches.map((hatch) => (
        <Path key={hatch.slope} d={formatHatchPath(hatch)} stroke={color} />
      ))}
    </Svg>
  );
}

function formatHatchPath({ spacing, slope }: Hatch): string {
  let path = '';
  for (let x = -KEY_SIZE; x < 2 * KEY_SIZE; x += spacing * Math.SQRT2) {
    path += `M${x} 0l${-slope * KEY_SIZE} ${KEY_SIZE}`;
  }
  return path;
}
