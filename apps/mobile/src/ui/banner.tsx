import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { RADIUS, SIZE, SPACING } from './tokens';
import { Touchable } from './touchable';
import { useScreenFit } from './use-screen-fit';

const TONES = {
  info: { icon: Info, color: 'muted' },
  offline: { icon: WifiOff, color: 'caution' },
  caution: { icon: TriangleAlert, color: 'caution' },
  error: { icon: CircleAlert, color: 'danger' },
} as const;

interface BannerProps {
  message: string;
  tone?: keyof typeof TONES;
  /** Replaces the icon of the tone. */
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

/** A status message beside content that stays usable. It is opaque, so it can lie over a map. */
export function Banner({ message, tone = 'info', icon, action }: BannerProps) {
  const styles = useStyles();
  const { isNarrow } = useScreenFit();
  return (
    <View role={tone === 'error' ? 'alert' : 'status'} aria-live="polite" style={styles.banner}>
      <Icon icon={icon ?? TONES[tone].icon} color={TONES[tone].color} size={SIZE.smallIcon} />
      <View style={[styles.content, isNarrow ? styles.column : styles.row]}>
        <Text variant="detail" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable style={styles.action} onPress={action.onPress}>
            <Text variant="label" color="accent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  content: { flexGrow: 1, flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  column: { alignItems: 'flex-start' },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.sm },
  action: { alignItems: 'center' },
}));
