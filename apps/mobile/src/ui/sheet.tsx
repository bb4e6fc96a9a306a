import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFlatList,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './icon-button';
import { MaxFontScaleContext } from './max-font-scale';
import { IsInsideSheetContext } from './sheet-context';
import { SheetPortal } from './sheet-host';
import { createThemedStyles } from './theme';
import { TitleBlock } from './title-block';
import { MARGIN, MAX_FONT_SCALE, RADIUS, SIZE, SPACING } from './tokens';
import { useDismissKey } from './use-dismiss-key';
import { useFocusRestoration } from './use-focus-restoration';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const ANIMATION = { duration: 220 };
/** In screen heights. The default of 21 mounts hundreds of rows after the sheet has opened. */
const LIST_WINDOW_SIZE = 5;

interface SheetProps {
  isOpen: boolean;
  /** Called when the user asks to close. The sheet stays open until `isOpen` is false. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Replaces the title row, including its close button. */
  header?: ReactNode;
  /**
   * `content` fits the children and scrolls them when they overflow. `list` takes the full height
   * and leaves scrolling to a `SheetList` child.
   */
  layout?: 'content' | 'list';
  /** Leaves the screen behind undimmed, for a sheet that describes what is shown there. */
  isBackdropClear?: boolean;
  children: ReactNode;
}

/**
 * A modal bottom sheet. Its children render in a portal at the root, so they can read the app's
 * contexts (services, theme, queries, navigation) but not those that a screen provides.
 */
export function Sheet(props: SheetProps) {
  // A sheet is hidden while another screen, such as the paywall, covers its own.
  const isVisible = useIsFocused() && props.isOpen;
  // The last content stays on screen during the closing animation.
  const [shownProps, setShownProps] = useState<SheetProps>();
  if (isVisible && shownProps !== props) setShownProps(props);

  useDismissKey(isVisible, props.onClose);
  useFocusRestoration(isVisible);
  useEffect(() => {
    if (isVisible || !shownProps) return;
    const timer = setTimeout(() => setShownProps(undefined), ANIMATION.duration);
    return () => clearTimeout(timer);
  }, [isVisible, shownProps]);

  if (!shownProps) return null;
  return (
    <SheetPortal isOpen={isVisible}>
      <SheetSurface {...shownProps} isOpen={isVisible} />
    </SheetPortal>
  );
}

function SheetSurface({
  isOpen,
  onClose,
  title,
  subtitle,
  header,
  layout = 'content',
  isBackdropClear,
  children,
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const [dragCloseCount, setDragCloseCount] = useState(0);

  // Also runs after a drag closed the sheet, and reopens it if the owner kept `isOpen` true.
  useEffect(() => {
    if (isOpen) sheetRef.current?.snapToIndex(0);
    else sheetRef.current?.close();
  }, [isOpen, dragCloseCount]);

  function handleClosed() {
    if (!isOpen) return;
    onClose();
    setDragCloseCount((count) => count + 1);
  }

  const titleRow = (
    <View style={styles.top}>
      <MaxFontScaleContext value={MAX_FONT_SCALE.control}>
        {header ?? (
          <View style={styles.header}>
            <TitleBlock
              title={title}
              subtitle={subtitle}
              titleProps={{ variant: 'title', role: 'heading', 'aria-level': 2 }}
            />
            <IconButton icon={X} label="Close" onPress={onClose} />
          </View>
        )}
      </MaxFontScaleContext>
      <View style={styles.handle} />
    </View>
  );

  return (
    <BottomSheet
      ref={sheetRef}
      enablePanDownToClose
      // Over-drag pads the sheet below the screen, and browsers scroll into that padding on focus.
      enableOverDrag={false}
      overDragResistanceFactor={0}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION}
      backdropComponent={isBackdropClear ? ClearBackdrop : Backdrop}
      backgroundComponent={Background}
      handleComponent={null}
      enableDynamicSizing={layout === 'content'}
      snapPoints={layout === 'list' ? FULL_HEIGHT_SNAP_POINTS : undefined}
      topInset={insets.top + SPACING.xl}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      style={{ marginHorizontal: Math.max(0, (width - SIZE.maxContentWidth) / 2) }}
      onClose={handleClosed}
    >
      <IsInsideSheetContext value>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={styles.dialog}
        >
          {layout === 'list' ? (
            <>
              {titleRow}
              <View style={[styles.body, styles.fill]}>{children}</View>
            </>
          ) : (
            <BottomSheetScrollView stickyHeaderIndices={[0]} keyboardShouldPersistTaps="handled">
              {titleRow}
              <View style={[styles.body, { paddingBottom: insets.bottom + SPACING.lg }]}>
                {children}
              </View>
            </BottomSheetScrollView>
          )}
        </View>
      </IsInsideSheetContext>
    </BottomSheet>
  );
}

/** A virtualised list for a sheet with `layout="list"`. */
export function SheetList<Item>(props: FlatListProps<Item>) {
  const insets = useSafeAreaInsets();
  return (
    <BottomSheetFlatList
      windowSize={LIST_WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
      {...props}
    />
  );
}

function ClearBackdrop(props: BottomSheetBackdropProps) {
  const styles = useStyles();
  return <Backdrop {...props} style={[props.style, styles.clearBackdrop]} />;
}

function Backdrop(props: BottomSheetBackdropProps) {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[styles.backdrop, props.style]}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

const TOP_CORNERS = { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet };

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  backdrop: { backgroundColor: colors.scrim },
  clearBackdrop: { backgroundColor: 'transparent' },
  background: { ...TOP_CORNERS, backgroundColor: colors.surface, pointerEvents: 'none' },
  dialog: { ...TOP_CORNERS, flex: 1, overflow: 'hidden' },
  top: { backgroundColor: colors.surface },
  handle: {
    position: 'absolute',
    top: SPACING.sm,
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.muted,
    opacity: 0.5,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
    paddingLeft: MARGIN.page,
    paddingRight: SPACING.xxs,
  },
  body: { paddingHorizontal: MARGIN.page },
}));
