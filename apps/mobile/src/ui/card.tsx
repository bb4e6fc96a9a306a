import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from './theme';
import { RADIUS, SPACING } from './tokens';

interface CardProps extends ViewProps {
  /** `rows` is for list rows, which have their own vertical padding. */
  variant?: 'content' | 'rows';
}

export function Card({ variant = 'content', style, ...props }: CardProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, styles[variant], style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  content: { paddingVertical: SPACING.lg, gap: SPACING.md },
  rows: { paddingVertical: SPACING.xxs },
}));
