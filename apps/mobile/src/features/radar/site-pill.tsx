import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createThemedStyles, useTheme } from '../../ui/theme';
import { RADIUS, SIZE, SPACING, type ColorName } from '../../ui/tokens';
import { Touchable, type TouchableProps } from '../../ui/touchable';

interface SitePillProps extends Omit<TouchableProps, 'children'> {
  title: string;
  status: string;
  dotColor: ColorName;
  isLoading: boolean;
  /** False where the row is too full for it. */
  hasChevron?: boolean;
}

export function SitePill({
  title,
  status,
  dotColor,
  isLoading,
  hasChevron = true,
  ...props
}: SitePillProps) {
  'use memo';
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable testID="site-pill" aria-busy={isLoading} {...props} style={styles.pill}>
      <View style={styles.indicator}>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors.muted} style={styles.spinner} />
        ) : (
          <View style={[styles.dot, { backgroundColor: colors[dotColor] }]} />
        )}
      </View>
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color={dotColor === 'fresh' ? 'muted' : dotColor} isTabular>
          {status}
        </Text>
      </View>
      {hasChevron && <Icon icon={ChevronDown} color="muted" size={SIZE.smallIcon} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: 10,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  indicator: { width: SIZE.smallIcon, alignItems: 'center' },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
  spinner: { transform: [{ scale: 0.7 }] },
  // Wide enough for "59 min ago", so that the pill keeps its size while the loop plays.
  text: { flexShrink: 1, minWidth: 62, paddingBottom: 2 },
}));
