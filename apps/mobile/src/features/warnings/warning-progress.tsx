import { clamp } from '@tornado/model/clamp';
import type { Warning } from '@tornado/model/warning';
import { View } from 'react-native';

import { Text } from '../../ui/text';
import { createThemedStyles, useTheme } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { useViewerFormat } from '../viewer/viewer-context';
import { useStatusTimeMs } from './use-map-time';
import { getWarningStyle } from './warning-style';

/** The issue and expiry times, over a bar whose coloured part is the time left. */
export function WarningProgress({ warning, isInForce }: { warning: Warning; isInForce: boolean }) {
  const styles = useStyles();
  const color = getWarningStyle(warning).lineColors[useTheme().name];
  const { formatTime, formatDuration } = useViewerFormat();
  const { issueTimeMs, expiryTimeMs } = warning;
  const remainingMs = expiryTimeMs - useStatusTimeMs();
  const remainingFraction = isInForce ? clamp(remainingMs / (expiryTimeMs - issueTimeMs), 0, 1) : 0;

  return (
    <View style={styles.progress}>
      <View style={styles.labels}>
        <Text variant="detail" color="muted">{`Issued ${formatTime(issueTimeMs)}`}</Text>
        {isInForce && (
          <Text
            variant="label"
            isTabular
            style={{ color }}
          >{`${formatDuration(remainingMs)} left`}</Text>
        )}
        <Text variant="detail" color="muted">
          {`${isInForce ? 'Expires' : 'Was to expire'} ${formatTime(expiryTimeMs)}`}
        </Text>
      </View>
      <View style={styles.track}>
        <View style={{ width: `${100 * remainingFraction}%`, backgroundColor: color }} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  progress: { gap: SPACING.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
  track: {
    height: 6,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.line,
  },
}));
