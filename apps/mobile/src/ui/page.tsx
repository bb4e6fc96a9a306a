import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';

import { PageHeader, type PageHeaderProps } from './page-header';
import { createThemedStyles } from './theme';
import { MARGIN, SIZE, SPACING } from './tokens';

const EDGES_ABOVE_TAB_BAR: Edge[] = ['top', 'left', 'right'];

interface PageProps extends PageHeaderProps {
  /** Pass `false` when a child, such as a FlashList, does the scrolling. */
  isScrollable?: boolean;
  /** Stays below the content and above the keyboard, for the main action. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen with a header, whose content avoids the system bars and the keyboard. */
export function Page({ isScrollable = true, footer, children, ...headerProps }: PageProps) {
  const styles = useStyles();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    <SafeAreaView edges={hasTabBar ? EDGES_ABOVE_TAB_BAR : undefined} style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.column, styles.bar]}>
          <PageHeader {...headerProps} />
        </View>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.scrollContent]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill]}>{children}</View>
        )}
        {footer && <View style={[styles.column, styles.bar]}>{footer}</View>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: MARGIN.page,
  },
  bar: { paddingVertical: SPACING.md, gap: SPACING.sm },
  scrollContent: { paddingTop: SPACING.xxs, paddingBottom: SPACING.xl, gap: SPACING.xl },
}));
