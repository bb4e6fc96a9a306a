import { getHurricaneCategory, type HurricaneEvent } from '@tornado/model/historic-event';
import { getStrongestLandfall } from '@tornado/science/catalogue/related-events';
import type { Size } from '@tornado/render/camera';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Line, Text as SvgText } from 'react-native-svg';

import { Card } from '../../ui/card';
import { Section } from '../../ui/section';
import { useTheme } from '../../ui/theme';
import { FONT_FAMILY } from '../../ui/tokens';
import { getIntensityColors } from '../archive/intensity-colors';
import { ChartFrame } from '../sounding/chart-frame';
import { formatHurricaneWind, type EventFormat } from './event-format';

const PADDING = { top: 22, right: 8, bottom: 22, left: 36 };
/** The lowest winds of categories 1, 3 and 5. */
const GRID_WINDS_KT = [64, 96, 137];
const MIN_TOP_WIND_KT = 100;
const HOURS_PER_DAY = 24;
const TICK_LABEL_WIDTH = 64;

interface WindChartProps {
  event: HurricaneEvent;
  format: EventFormat;
}

function listWindFixes({ pathWindsKt, pathOffsetsHours }: HurricaneEvent) {
  return pathWindsKt.flatMap((windKt, index) =>
    windKt === null ? [] : { windKt, offsetHours: pathOffsetsHours[index]! },
  );
}

/** Hidden for a hurricane with a single recorded wind. */
export function WindChart({ event, format }: WindChartProps) {
  const fixes = listWindFixes(event);
  if (fixes.length < 2) return null;
  const { value, unit } = formatHurricaneWind(
    Math.max(...fixes.map(({ windKt }) => windKt)),
    format,
  );
  return (
    <Card>
      <Section
        title="Sustained wind"
        footnote={`At most ${value} ${unit} in these days. Each dot is an entry in the best track.`}
      >
        <ChartFrame style={styles.chart}>
          {(size) => <WindPlot event={event} format={format} size={size} />}
        </ChartFrame>
      </Section>
    </Card>
  );
}

function WindPlot({ event, format, size }: WindChartProps & { size: Size }) {
  const { colors, name: themeName } = useTheme();
  const fixes = listWindFixes(event);
  const peak = fixes.reduce((strongest, fix) => (fix.windKt > strongest.windKt ? fix : strongest));
  const [startHours, endHours] = [fixes[0]!.offsetHours, fixes.at(-1)!.offsetHours];
  const topWindKt = Math.max(peak.windKt, MIN_TOP_WIND_KT);
  const right = size.width - PADDING.right;
  const bottom = size.height - PADDING.bottom;
  const pointsPerHour = (right - PADDING.left) / (endHours - startHours);

  const getX = (offsetHours: number) => PADDING.left + (offsetHours - startHours) * pointsPerHour;
  const getY = (windKt: number) => bottom - ((bottom - PADDING.top) * windKt) / topWindKt;
  const getLabelX = (offsetHours: number) =>
    Math.min(getX(offsetHours), size.width - 0.4 * TICK_LABEL_WIDTH);
  const getColor = (windKt: number) => getIntensityColors(getHurricaneCategory(windKt))[themeName];

  const dayStep = Math.ceil(TICK_LABEL_WIDTH / (pointsPerHour * HOURS_PER_DAY));
  const originLabel = getStrongestLandfall(event).kind === 'closePass' ? 'Closest' : 'Landfall';
  const peakWind = formatHurricaneWind(peak.windKt, format);
  const textProps = { fill: colors.muted, fontSize: 11, fontFamily: FONT_FAMILY.medium };
  return (
    <Svg aria-hidden {...size}>
      {GRID_WINDS_KT.filter((windKt) => windKt <= topWindKt).map((windKt) => (
        <G key={windKt}>
          <Line
            x1={PADDING.left}
            x2={right}
            y1={getY(windKt)}
            y2={getY(windKt)}
            stroke={colors.line}
          />
          <SvgText
            {...textProps}
            y={getY(windKt) + 4}
          >{`Cat ${getHurricaneCategory(windKt)}`}</SvgText>
        </G>
      ))}
      <Line x1={PADDING.left} x2={right} y1={bottom} y2={bottom} stroke={colors.line} />
      <Line
        x1={getX(0)}
        x2={getX(0)}
        y1={PADDING.top}
        y2={bottom}
        stroke={colors.muted}
        strokeDasharray="3 3"
      />
      {listTickDays(startHours, endHours, dayStep).map((day) => (
        <SvgText
          key={day}
          {...textProps}
          x={getLabelX(day * HOURS_PER_DAY)}
          y={size.height - 4}
          textAnchor="middle"
        >
          {day === 0 ? originLabel : formatDayOffset(day)}
        </SvgText>
      ))}
      {fixes.map(({ offsetHours, windKt }, index) => {
        const next = fixes[index + 1];
        const [x, y, color] = [getX(offsetHours), getY(windKt), getColor(windKt)];
        return (
          <G key={index}>
            {next && (
              <Line
                x1={x}
                y1={y}
                x2={getX(next.offsetHours)}
                y2={getY(next.windKt)}
                stroke={color}
                strokeWidth={2}
              />
            )}
            <Circle cx={x} cy={y} r={3} fill={color} />
          </G>
        );
      })}
      <SvgText
        {...textProps}
        fill={colors.text}
        x={getLabelX(peak.offsetHours)}
        y={getY(peak.windKt) - 9}
        textAnchor="middle"
      >
        {`${peakWind.value} ${peakWind.unit}`}
      </SvgText>
    </Svg>
  );
}

/** The multiples of `dayStep` between the two offsets. */
function listTickDays(startHours: number, endHours: number, dayStep: number): number[] {
  const firstIndex = Math.ceil(startHours / HOURS_PER_DAY / dayStep);
  const length = Math.floor(endHours / HOURS_PER_DAY / dayStep) - firstIndex + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) * dayStep);
}

function formatDayOffset(day: number): string {
  return `${day < 0 ? '−' : '+'}${Math.abs(day)} ${Math.abs(day) === 1 ? 'day' : 'days'}`;
}

const styles = StyleSheet.create({ chart: { height: 170 } });
