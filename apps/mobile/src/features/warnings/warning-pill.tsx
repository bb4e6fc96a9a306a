import { isWatch, type Warning, type WarningLevel } from '@tornado/model/warning';
import { getWarningTitle, WARNING_EVENT_NAMES } from '@tornado/model/warning-names';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { RADIUS, SIZE, SPACING } from '../../ui/tokens';
import { Touchable, type TouchableProps } from '../../ui/touchable';
import type { FeedState } from '../feeds/use-feed';
import { useViewerLayout } from '../viewer/layout/use-viewer-layout';
import { useViewerFormat, useViewerSession } from '../viewer/viewer-context';
import { WarningIcon } from './warning-icon';
import { getWarningStyle } from './warning-style';

/** These levels would make the title too long, so they lead the second line. */
const LEVEL_LABELS: Partial<Record<WarningLevel, string>> = {
  observed: 'Observed',
  considerable: 'Considerable',
  destructive: 'Destructive',
};

interface WarningPillProps {
  warning: Warning;
  isStale: boolean;
  onPress: () => void;
}

/** Names the worst warning in view. */
export function WarningPill({ warning, isStale, onPress }: WarningPillProps) {
  const { source, is3d } = useViewerSession();
  const hasIcon = !useViewerLayout().isNarrow && !is3d;
  const { formatTime, formatTimeParts } = useViewerFormat();
  const { fillColor, onFillColor } = getWarningStyle(warning);
  const levelLabel = LEVEL_LABELS[warning.level];
  const title = levelLabel ? WARNING_EVENT_NAMES[warning.event] : getWarningTitle(warning);
  const prefix = [isStale && 'Stale', levelLabel].filter(Boolean).join(' · ');
  const expiryTime = formatTime(warning.expiryTimeMs);
  const liveSubtitle = prefix ? `${prefix} · until ${expiryTime}` : `Until ${expiryTime}`;
  // A replayed warning must never pass for one in force.
  const replaySubtitle = `Archive · ${levelLabel ?? `until ${formatTimeParts(warning.expiryTimeMs).clock}`}`;
  return (
    <Pill
      icon={hasIcon && <WarningIcon event={warning.event} color={onFillColor} />}
      title={title.replace('Thunderstorm', 'T-storm')}
      subtitle={source.isLive ? liveSubtitle : replaySubtitle}
      textColor={onFillColor}
      style={{ backgroundColor: fillColor, borderColor: fillColor }}
      onPress={onPress}
    />
  );
}

interface FeedStatusPillProps {
  feed: FeedState<unknown>;
  /** All of them lie outside the view. */
  warnings: Warning[];
  onPress: () => void;
}

/** Takes the place of `WarningPill` when no warning is known to be in view. */
export function FeedStatusPill({ feed, warnings, onPress }: FeedStatusPillProps) {
  const { formatTime } = useViewerFormat();
  const { colors } = useTheme();
  const { freshness, lastSuccessTimeMs } = feed;
  const warningCount = warnings.filter((warning) => !isWatch(warning)).length;
  const [title, subtitle] = (
    {
      fresh: ['No warnings in view', warningCount > 0 ? `${warningCount} elsewhere` : undefined],
      loading: ['Checking warnings…'],
      stale: [
        'Warnings are stale',
        lastSuccessTimeMs ? `As of ${formatTime(lastSuccessTimeMs)}` : undefined,
      ],
      unavailable: ['Can’t get warnings', 'Use another source'],
    } as const
  )[freshness];
  const hasProblem = freshness === 'stale' || freshness === 'unavailable';
  return (
    <Pill
      icon={hasProblem && <Icon icon={TriangleAlert} color="caution" size={SIZE.smallIcon} />}
      title={title}
      subtitle={subtitle}
      textColor={hasProblem ? colors.caution : colors.muted}
      style={{ backgroundColor: colors.surface, borderColor: colors.line }}
      onPress={onPress}
    />
  );
}

interface PillProps extends Pick<TouchableProps, 'style' | 'onPress'> {
  icon: ReactNode;
  title: string;
  subtitle: string | undefined;
  textColor: string;
}

function Pill({ icon, title, subtitle, textColor, style, onPress }: PillProps) {
  const textProps = { style: { color: textColor } };
  return (
    <Touchable
      testID="warning-pill"
      aria-live="polite"
      style={[styles.pill, style]}
      onPress={onPress}
    >
      {icon}
      <View style={styles.text}>
        <Text variant="label" {...textProps}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" {...textProps}>
            {subtitle}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
  },
  text: { flexShrink: 1, paddingHorizontal: 2 },
});
