import { formatColor, parseColor } from '@tornado/model/color-table';
import { colord, type HsvaColor } from 'colord';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Slider } from '../../../ui/slider';
import { createThemedStyles } from '../../../ui/theme';
import { RADIUS, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { ParsedField } from './parsed-field';
import { Swatch } from './swatch';

const PRESET_COLORS = {
  Red: '#F01E1E',
  Orange: '#FF9214',
  Yellow: '#FFEB28',
  Green: '#1EC83C',
  Blue: '#1E78FF',
  Magenta: '#E632E6',
  White: '#FFFFFF',
};
/** `factor` converts the channel to the slider's whole numbers. */
const CHANNELS = [
  { key: 'h', label: 'Hue', maximum: 360, factor: 1, symbol: '°' },
  { key: 's', label: 'Saturation', maximum: 100, factor: 1, symbol: '%' },
  { key: 'v', label: 'Brightness', maximum: 100, factor: 1, symbol: '%' },
  { key: 'a', label: 'Opacity', maximum: 100, factor: 100, symbol: '%' },
] as const;
/** Fits a label and its value at the default text size. */
const SLIDER_WIDTH = 115;
const HUE_COLORS = ['#F00', '#FF0', '#0F0', '#0FF', '#00F', '#F0F', '#F00'];

type Channel = (typeof CHANNELS)[number];

interface ColorControlsProps {
  /** #RRGGBBAA. */
  color: string;
  /** `controlName` tells apart the edits of different controls, for undo. */
  onChange: (color: string, controlName: string) => void;
  /** Shown before the hex field, on its line. */
  leadingField?: ReactNode;
}

function formatHsva(hsva: HsvaColor): string {
  const { r, g, b, a } = colord(hsva).toRgb();
  return formatColor([r, g, b, Math.round(a * 255)]);
}

const getRgbHex = (color: string) => color.slice(0, 7).toUpperCase();
const getAlphaHex = (color: string) => color.slice(7);

function parseRgbHex(text: string) {
  const digits = /^#?([0-9A-F]{6})$/i.exec(text.trim())?.[1];
  return digits ? { value: `#${digits.toUpperCase()}` } : { error: 'Use 6 digits, like #FF8800' };
}

function getTrackGradient({ key, maximum, factor }: Channel, hsva: HsvaColor): string {
  const colors =
    key === 'h'
      ? HUE_COLORS
      : [0, maximum / factor].map((value) => formatHsva({ ...hsva, a: 1, [key]: value }));
  return `linear-gradient(to right, ${colors.join(', ')})`;
}

/** Edits one colour by hex code, preset or slider. */
export function ColorControls({ color, onChange, leadingField }: ColorControlsProps) {
  const styles = useStyles();
  const flexBasis = SLIDER_WIDTH * useWindowDimensions().fontScale;
  // Grey has no hue and black no saturation, so the sliders keep their own positions.
  const [sliderState, setSliderState] = useState<{ color: string; hsva: HsvaColor }>();
  const [r, g, b, alpha] = parseColor(color);
  const hsva =
    sliderState?.color === color ? sliderState.hsva : colord({ r, g, b, a: alpha / 255 }).toHsv();

  const changeChannel = ({ key, label, factor }: Channel, position: number) => {
    const newHsva = { ...hsva, [key]: position / factor };
    const converted = formatHsva(newHsva);
    // The sliders are coarser than a hex code, so each leaves alone what it does not control.
    const newColor =
      key === 'a'
        ? getRgbHex(color) + getAlphaHex(converted)
        : getRgbHex(converted) + getAlphaHex(color);
    setSliderState({ color: newColor, hsva: newHsva });
    onChange(newColor, label);
  };

  return (
    <View style={styles.controls}>
      <View style={styles.fields}>
        {leadingField}
        <ParsedField
          label="Hex color"
          autoCapitalize="characters"
          value={getRgbHex(color)}
          formatValue={getRgbHex}
          parseText={parseRgbHex}
          onChange={(rgbHex) => onChange(rgbHex + getAlphaHex(color), 'hex')}
        />
      </View>
      <View style={styles.presets}>
        {Object.entries(PRESET_COLORS).map(([name, rgbHex]) => (
          <Touchable
            key={name}
            aria-label={name}
            style={styles.preset}
            onPress={() => onChange(`${rgbHex}FF`, name)}
          >
            <Swatch color={rgbHex} size={30} />
          </Touchable>
        ))}
      </View>
      <View style={styles.sliders}>
        {CHANNELS.map((channel) => {
          const position = Math.round(hsva[channel.key] * channel.factor);
          const backgroundImage = getTrackGradient(channel, hsva);
          return (
            <View key={channel.key} style={[styles.slider, { flexBasis }]}>
              <Slider
                label={channel.label}
                valueText={`${position}${channel.symbol}`}
                value={position}
                minimum={0}
                maximum={channel.maximum}
                step={1}
                track={<View style={[styles.track, { backgroundImage }]} />}
                onChange={(newPosition) => changeChannel(channel, newPosition)}
              />
            </View>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: { gap: SPACING.sm },
  fields: { flexDirection: 'row', gap: SPACING.md },
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -SPACING.sm,
  },
  preset: { alignItems: 'center' },
  sliders: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  slider: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
  track: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.control },
}));
