import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../ui/icon-button';
import { SPACING } from '../../../ui/tokens';
import { ViewerSheet } from '../layout/viewer-sheet';

/** Opens the layers sheet, whose sections are `children`. */
export function LayersButton({ children }: { children: ReactNode }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Layers} label="Layers" variant="floating" onPress={() => setIsOpen(true)} />
      <ViewerSheet title="Layers" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <View style={styles.sections}>{children}</View>
      </ViewerSheet>
    </>
  );
}

const styles = StyleSheet.create({ sections: { gap: SPACING.lg } });
