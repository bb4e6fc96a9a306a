import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../../ui/tokens';

const PREVIEW_HEIGHT_FRACTION = 0.32;
/** With less, as under a keyboard, the preview gives its room to the field and its keys. */
const MIN_HEIGHT_WITH_PREVIEW = 440;

interface EditorLayoutProps {
  preview: ReactNode;
  children: ReactNode;
}

/** Keeps the preview in sight, above or beside the controls. */
export function EditorLayout({ preview, children }: EditorLayoutProps) {
  const window = useWindowDimensions();
  const [availableHeight, setAvailableHeight] = useState(window.height);
  const isLandscape = window.width > window.height;
  const isCollapsed = !isLandscape && availableHeight < MIN_HEIGHT_WITH_PREVIEW;
  const previewHeight = Math.round(window.height * PREVIEW_HEIGHT_FRACTION);

  return (
    <View
      style={[styles.area, isLandscape && styles.row]}
      onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
    >
      <View
        aria-hidden={isCollapsed}
        style={[isLandscape && styles.fill, isCollapsed && styles.collapsed]}
      >
        <View style={isLandscape ? styles.sidePreview : { height: previewHeight }}>{preview}</View>
      </View>
      <View style={styles.area}>{children}</View>
    </View>
  );
}

export function EditorScrollView({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, rowGap: SPACING.sm, columnGap: SPACING.md },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  collapsed: { height: 0, overflow: 'hidden' },
  sidePreview: { flex: 1, marginBottom: SPACING.md },
  content: { gap: SPACING.md, paddingBottom: SPACING.xl },
});
