import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';

import { PageHeader, type PageHeaderProps } from './page-header';
import { createThemedStyles } from './theme';
import { PAGE_COLUMN, SPACING } from './tokens';
import { useScreenFit } from './use-screen-fit';

const EDGES_ABOVE_TAB_BAR: Edge[] = ['top', 'left', 'right'];

interface PageProps extends PageHeaderProps {
  /** Pass `false` when a child, such as a `RecyclingList`, does the scrolling. */
  isScrollable?: boolean;
  /** Lifts the limit on the width, for content in two columns. */
  isWide?: boolean;
  /** Stays below the content and above the keyboard, for the main action. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen with a header, whose content avoids the system bars and the keyboard. */
export function Page({ isScrollable = true, isWide, footer, children, ...headerProps }: PageProps) {
  const styles = useStyles();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const { isShort } = useScreenFit();
  const columnStyle = [styles.column, isWide && styles.wideColumn];
  const barStyle = [columnStyle, styles.bar, isShort && styles.shortBar];
  return (
    <SafeAreaView edges={hasTabBar ? EDGES_ABOVE_TAB_BAR : undefined} style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={barStyle}>
          <PageHeader {...headerProps} />
        </View>
        {isScrollable ? (
          <ScrollView
            // Lets a keyboard scroll a page that has no control.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[columnStyle, styles.scrollContent]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[columnStyle, styles.fill]}>{children}</View>
        )}
        {footer && <View style={barStyle}>{footer}</View>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: PAGE_COLUMN,
  wideColumn: { maxWidth: '100%' },
  bar: { paddingVertical: SPACING.md, gap: SPACING.sm },
  shortBar: { paddingVertical: SPACING.xxs },
  scrollContent: {
    flexGrow: 1,
    paddingTop: SPACING.xxs,
    paddingBottom: SPACING.xl,
    gap: SPACING.xl,
  },
}));
