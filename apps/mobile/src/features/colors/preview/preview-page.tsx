import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Page } from '../../../ui/page';
import type { PageHeaderProps } from '../../../ui/page-header';
import { SPACING } from '../../../ui/tokens';
import { useScreenFit } from '../../../ui/use-screen-fit';

const MIN_PREVIEW_HEIGHT = 152;
/** Fits a formula and all of its keys. */
const PREFERRED_FORM_HEIGHT = 392;
const SIDE_FORM_WIDTH = 344;
/** With less, as above a keyboard, the preview is hidden so that the form stays usable. */
const MIN_HEIGHT_WITH_PREVIEW = 440;

interface PreviewPageProps extends PageHeaderProps {
  preview: ReactNode;
  /** The form. What can overflow goes in a `FormScrollView`. */
  children: ReactNode;
}

/** A page that keeps a preview in view, above or beside its form. */
export function PreviewPage({ preview, children, ...header }: PreviewPageProps) {
  const { isLandscape } = useScreenFit();
  const [availableHeight, setAvailableHeight] = useState(Infinity);
  const isCollapsed = !isLandscape && availableHeight < MIN_HEIGHT_WITH_PREVIEW;

  return (
    <Page {...header} isScrollable={false} isWide={isLandscape}>
      <View
        style={[styles.layout, isLandscape && styles.row]}
        onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
      >
        <View
          aria-hidden={isCollapsed}
          style={[isLandscape ? styles.sideSlot : styles.topSlot, isCollapsed && styles.collapsed]}
        >
          <View style={isCollapsed ? styles.hiddenPreview : styles.fill}>{preview}</View>
        </View>
        <View style={[styles.form, isLandscape ? styles.sideForm : styles.bottomForm]}>
          {children}
        </View>
      </View>
    </Page>
  );
}

export function FormScrollView({ children }: { children: ReactNode }) {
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
  layout: { flex: 1, rowGap: SPACING.sm, columnGap: SPACING.md },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  topSlot: { flexGrow: 2, flexBasis: MIN_PREVIEW_HEIGHT },
  sideSlot: { flex: 1, marginBottom: SPACING.xs },
  collapsed: { flexGrow: 0, flexBasis: 0, overflow: 'hidden' },
  // The map keeps a size while it is hidden, and with it its camera and its tiles.
  hiddenPreview: { height: MIN_PREVIEW_HEIGHT },
  form: { gap: SPACING.sm },
  sideForm: { width: SIDE_FORM_WIDTH },
  bottomForm: { flexGrow: 1, flexShrink: 1, flexBasis: PREFERRED_FORM_HEIGHT },
  content: { gap: SPACING.lg, paddingBottom: SPACING.xl },
});
