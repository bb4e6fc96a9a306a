import type { ColorTable } from '@tornado/model/color-table';
import type { BuiltInProduct } from '@tornado/model/product';
import type { RadarView } from '@tornado/model/radar-view';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Page } from '../../../ui/page';
import type { PageHeaderProps } from '../../../ui/page-header';
import { SPACING } from '../../../ui/tokens';
import { RadarPreview } from './radar-preview';

interface PreviewPageProps extends PageHeaderProps {
  product: BuiltInProduct;
  table: ColorTable;
  /** Stays in view, above the scrolling content. */
  notice?: ReactNode;
  children: ReactNode;
}

/** A page whose content scrolls beside a preview of `table` that stays in view. */
export function PreviewPage({ product, table, notice, children, ...header }: PreviewPageProps) {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  // On a slow phone the controls keep up with the finger, and the map skips edits.
  const shownTable = useDeferredValue(table);
  const view = useMemo(
    (): Partial<RadarView> => ({
      product,
      colors: { colorSet: 'default', tableByProduct: { [product]: shownTable } },
    }),
    [product, shownTable],
  );
  return (
    <Page {...header} isScrollable={false}>
      <View style={[styles.layout, isLandscape && styles.row]}>
        <RadarPreview view={view} style={isLandscape ? styles.sidePreview : styles.preview} />
        <View style={styles.form}>
          {notice}
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, gap: SPACING.sm },
  row: { flexDirection: 'row' },
  preview: { flex: 3 },
  sidePreview: { flex: 5 },
  form: { flex: 5, gap: SPACING.sm },
  content: { gap: SPACING.lg, paddingBottom: SPACING.xl },
});
