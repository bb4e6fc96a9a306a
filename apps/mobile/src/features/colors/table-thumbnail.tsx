import type { ColorTable } from '@tornado/model/color-table';
import { View } from 'react-native';

import { createThemedStyles } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { ColorBar } from '../viewer/controls/color-bar';

export function TableThumbnail({ table }: { table: ColorTable }) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <ColorBar colorTable={table} height={28} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    width: 72,
    overflow: 'hidden',
    borderRadius: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
}));
