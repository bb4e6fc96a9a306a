import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { SPACING } from './tokens';

interface SectionProps {
  title: string;
  /** Shown at the end of the title line. */
  trailing?: ReactNode;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, trailing, footnote, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        {trailing}
      </View>
      {children}
      {footnote ? (
        <Text variant="detail" color="muted">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
