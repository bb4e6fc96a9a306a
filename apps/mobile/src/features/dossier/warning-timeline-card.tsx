import type { TimeSpan } from '@tornado/model/archive-api';
import type { TimelineItem, WarningTimeline } from '@tornado/model/dossier';
import type { TornadoEvent } from '@tornado/model/historic-event';
import { MS_PER_MINUTE } from '@tornado/model/units';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../ui/card';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { getWarningStyle } from '../warnings/warning-style';
import type { EventFormat } from './event-format';

const BAR_HEIGHT = 7;

const ITEM_LABELS: Record<TimelineItem['kind'], string> = {
  warning: 'Tornado warning issued',
  observed: 'Warning says tornado observed',
  pds: 'Particularly dangerous situation',
  emergency: 'Tornado emergency',
  expiry: 'Last warning due to expire',
};

interface WarningTimelineCardProps {
  event: TornadoEvent;
  timeline: WarningTimeline;
  format: EventFormat;
}

export function WarningTimelineCard({ event, timeline, format }: WarningTimelineCardProps) {
  const { name: themeName, colors } = useTheme();
  const getWarningColor = (isEmergency: boolean) =>
    getWarningStyle({ event: 'tornadoWarning', level: isEmergency ? 'emergency' : 'base' })
      .lineColors[themeName];

  const createTornadoRow = (timeMs: number, label: string) => ({
    timeMs,
    label,
    color: colors.text,
    isTimeExact: true,
  });
  const rows = [
    ...timeline.items.map((item) => ({
      ...item,
      label: ITEM_LABELS[item.kind],
      color: item.kind === 'expiry' ? colors.muted : getWarningColor(item.kind === 'emergency'),
    })),
    createTornadoRow(event.timeMs, 'Touchdown'),
    ...(event.endTimeMs === null ? [] : [createTornadoRow(event.endTimeMs, 'Tornado lifts')]),
  ].sort((first, second) => first.timeMs - second.timeMs);

  const timesMs = rows.map(({ timeMs }) => timeMs);
  const firstTimeMs = Math.min(...timesMs);
  const durationMs = Math.max(...timesMs) - firstTimeMs;
  const getBarStyle = ({ startTimeMs, endTimeMs }: TimeSpan, backgroundColor: string) => [
    styles.bar,
    {
      backgroundColor,
      left: `${(100 * (startTimeMs - firstTimeMs)) / durationMs}%`,
      width: `${(100 * (endTimeMs - startTimeMs)) / durationMs}%`,
    } as const,
  ];

  return (
    <Card>
      <Section
        title="Warning timeline"
        trailing={
          timeline.leadTimeMs !== null && (
            <Text variant="bodyStrong" color="accent">
              {Math.round(timeline.leadTimeMs / MS_PER_MINUTE)} min lead
            </Text>
          )
        }
      >
        <View aria-hidden style={styles.chart}>
          <View style={styles.lane}>
            {timeline.periods.map((period, index) => (
              <View key={index} style={getBarStyle(period, getWarningColor(period.isEmergency))} />
            ))}
          </View>
          <View style={[styles.lane, { backgroundColor: colors.control }]}>
            <View
              style={getBarStyle(
                { startTimeMs: event.timeMs, endTimeMs: event.endTimeMs ?? event.timeMs },
                colors.text,
              )}
            />
          </View>
        </View>
        {rows.map(({ timeMs, label, color, isTimeExact }) => (
          <View key={label} accessible style={styles.row}>
            <View style={[styles.dot, { backgroundColor: color }]} />
            <Text variant="detail" style={styles.label}>
              {label}
            </Text>
            <Text variant="label" isTabular>
              {isTimeExact ? '' : 'by '}
              {format.formatClock(timeMs)}
            </Text>
          </View>
        ))}
        <Text variant="caption" color="muted">
          NWS warnings, archived by the Iowa Environmental Mesonet
        </Text>
      </Section>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xxs, marginVertical: SPACING.xs },
  lane: { height: BAR_HEIGHT, borderRadius: RADIUS.pill },
  bar: {
    position: 'absolute',
    height: BAR_HEIGHT,
    minWidth: BAR_HEIGHT,
    borderRadius: RADIUS.pill,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  dot: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADIUS.pill },
  label: { flex: 1 },
});
