import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../ui/icon-button';
import { MARGIN, SPACING } from '../../ui/tokens';
import { TopRow } from '../viewer/layout/top-row';

interface ArOverlayProps {
  title?: ReactNode;
  banner?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** Fills the safe area with a header and `children`. Touches between the controls pass through. */
export function ArOverlay({ title, banner, onClose, children }: ArOverlayProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.overlay, insets]}>
      <TopRow
        button={<IconButton icon={X} label="Close AR" variant="floating" onPress={onClose} />}
        title={title}
        banner={banner}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', margin: MARGIN.map, gap: SPACING.sm, pointerEvents: 'box-none' },
});
