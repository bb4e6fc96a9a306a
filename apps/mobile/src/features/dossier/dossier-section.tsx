import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { Section } from '../../ui/section';
import { createThemedStyles } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

export function DossierSection(props: ComponentProps<typeof Section>) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Section {...props} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { paddingTop: SPACING.lg, borderTopWidth: 1, borderTopColor: colors.line },
}));
