import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Inbox from 'lucide-react-native/icons/inbox';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { ActivityIndicator, View } from 'react-native';

import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { createThemedStyles, useTheme } from './theme';
import { RADIUS, SPACING } from './tokens';

const ICONS = { empty: Inbox, offline: WifiOff, error: CircleAlert };

interface StateViewProps {
  state: 'loading' | keyof typeof ICONS;
  title: string;
  /** Tells the user what to do next. */
  message?: string;
  /** Replaces the icon of the state. */
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

/** Fills the space of content that is loading, empty, offline or failed. */
export function StateView({ state, title, message, icon, action }: StateViewProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View role={state === 'error' ? 'alert' : 'status'} aria-live="polite" style={styles.view}>
      <View style={styles.symbol}>
        {state === 'loading' ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <Icon
            icon={icon ?? ICONS[state]}
            color={state === 'error' ? 'danger' : 'muted'}
            size={24}
          />
        )}
      </View>
      <Text variant="heading" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text color="muted" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {action && <Button isCompact variant="secondary" style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  view: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xl,
  },
  symbol: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.control,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  action: { marginTop: SPACING.md },
}));
