import { useNavigation } from '@react-navigation/native';
import type { Insets } from '@tornado/render/camera';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Minimize from 'lucide-react-native/icons/minimize-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { MARGIN, MAX_FONT_SCALE, SIZE, SPACING } from '../../ui/tokens';
import { FloatingControl } from '../map/floating-controls';

export const TOP_BAR_HEIGHT = SIZE.touchTarget + 2 * SPACING.sm;

interface DossierTopBarProps {
  /** Set once the map has scrolled away. The bar is then opaque. */
  title: string | undefined;
  insets: Insets;
  isMapExpanded: boolean;
  onToggleMap: () => void;
  shareButton: ReactNode;
}

export function DossierTopBar({
  title,
  insets,
  isMapExpanded,
  onToggleMap,
  shareButton,
}: DossierTopBarProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isOverMap = title === undefined;
  return (
    <View
      style={[
        styles.bar,
        { paddingTop: insets.top + SPACING.sm, left: insets.left, right: insets.right },
        isOverMap ? styles.clearBar : styles.opaqueBar,
      ]}
    >
      <FloatingControl>
        <IconButton
          icon={ChevronLeft}
          label="Back"
          variant="floating"
          onPress={() => navigation.goBack()}
        />
      </FloatingControl>
      <View style={styles.title}>
        {!isOverMap && (
          <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE.control}>
            {title}
          </Text>
        )}
      </View>
      {isOverMap && (
        <FloatingControl>
          <IconButton
            icon={isMapExpanded ? Minimize : Maximize}
            label={isMapExpanded ? 'Close the full map' : 'Open the full map'}
            variant="floating"
            onPress={onToggleMap}
          />
        </FloatingControl>
      )}
      <FloatingControl>{shareButton}</FloatingControl>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    top: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: MARGIN.map,
    paddingBottom: SPACING.sm,
  },
  clearBar: { pointerEvents: 'box-none' },
  opaqueBar: { borderBottomWidth: 1, borderBottomColor: colors.line, backgroundColor: colors.page },
  title: { flex: 1, pointerEvents: 'none' },
}));
