import { StyleSheet, View } from 'react-native';
import { Defs, Ellipse, G, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';

import { useTheme } from '../../ui/theme';
import { HERO_SIZE, RINGS, SHELLS } from './hero-shapes';

const SKY_COLORS = { dark: '#15233A', light: '#D3E4F3' };
const RANGE_RING_RADII = [70, 130, 190];

/** A decorative storm that fills its parent and fades into the page. */
export function PaywallHero() {
  const { name, colors } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="paywall-sky" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={SKY_COLORS[name]} />
            <Stop offset="1" stopColor={colors.page} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#paywall-sky)" />
      </Svg>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${HERO_SIZE.width} ${HERO_SIZE.height}`}
        preserveAspectRatio="xMidYMax meet"
        style={StyleSheet.absoluteFill}
      >
        <G fill="none" stroke={colors.line}>
          {RANGE_RING_RADII.map((radius) => (
            <Ellipse key={radius} cx={HERO_SIZE.width / 2} cy={226} rx={radius} ry={radius / 7} />
          ))}
        </G>
        {SHELLS.map(({ color, path, opacity }) => (
          <Path
            key={color}
            d={path}
            fill={color}
            fillOpacity={opacity}
            stroke={color}
            strokeOpacity={0.55}
          />
        ))}
        <G fill="none" stroke="#EAFDFF" strokeWidth={1.3}>
          {RINGS.map((ring) => (
            <Ellipse key={ring.cy} {...ring} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
