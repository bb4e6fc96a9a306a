import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../ui/text';
import { createThemedStyles } from '../ui/theme';
import { RADIUS, SPACING } from '../ui/tokens';

const LABEL_HEIGHT = 16;

/** Shows `label` above every screen, and enlarges the top inset so that it covers no control. */
export function DataLabel({ label, children }: { label?: string; children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(() => ({ ...insets, top: insets.top + LABEL_HEIGHT }), [insets]);

  if (!label) return children;
  return (
    <>
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      <View style={[styles.label, { top: insets.top + SPACING.xxs }]}>
        <Text variant="caption" color="page" allowFontScaling={false}>
          {label}
        </Text>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: {
    position: 'absolute',
    alignSelf: 'center',
    justifyContent: 'center',
    height: LABEL_HEIGHT,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.muted,
    pointerEvents: 'none',
  },
}));
