import { View } from 'react-native';

import { createThemedStyles } from '../../../ui/theme';
import { RADIUS, SIZE } from '../../../ui/tokens';

/** A colour over the page's, which is how a translucent one looks on the map. */
export function Swatch({ color, size = SIZE.smallIcon }: { color: string; size?: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.outline, { width: size, height: size }]}>
      <View style={[styles.fill, { backgroundColor: color }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  outline: {
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.muted,
    backgroundColor: colors.page,
  },
  fill: { flex: 1 },
}));
