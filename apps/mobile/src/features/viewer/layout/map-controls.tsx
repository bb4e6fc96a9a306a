import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../../ui/icon-button';
import { DENSE_MAX_FONT_SCALE, MaxFontScaleContext } from '../../../ui/max-font-scale';
import { MARGIN, SIZE, SPACING } from '../../../ui/tokens';
import { FloatingControl } from '../../map/floating-controls';
import { ActionStack, type ViewerAction } from './action-stack';
import { arrangeControls, SCALE_BAR_CLEARANCE } from './control-arrangement';
import { TopRow } from './top-row';

const ROW_PITCH = SIZE.touchTarget + SPACING.sm;

interface LowerControlsProps {
  mapButtons?: ReactNode;
  actions?: ViewerAction[];
  /** Folds the buttons and actions behind one button, even where they would fit. */
  isCompact?: boolean;
}

interface MapControlsProps extends LowerControlsProps {
  title: ReactNode;
  banner?: ReactNode;
  notices?: ReactNode;
}

/** Positions the controls that float over the map. Touches between them reach the map. */
export function MapControls({ title, banner, notices, ...lowerProps }: MapControlsProps) {
  const { top, left } = useSafeAreaInsets();
  return (
    <View style={[styles.controls, { top, left }]}>
      <TopRow title={title} banner={banner} />
      <FloatingControl style={styles.notices}>
        <MaxFontScaleContext value={DENSE_MAX_FONT_SCALE}>{notices}</MaxFontScaleContext>
      </FloatingControl>
      <LowerControls {...lowerProps} />
    </View>
  );
}

/** Every arrangement has the same tree, so that a change of arrangement closes no button's sheet. */
function LowerControls({ mapButtons, actions = [], isCompact }: LowerControlsProps) {
  const [freeHeight, setFreeHeight] = useState(Infinity);
  const [buttonsLength, setButtonsLength] = useState(0);
  const [isOpen, setIsOpen] = useState(false);
  const arrangement = isCompact
    ? 'folded'
    : arrangeControls({ freeHeight, buttonsLength, actionCount: actions.length });
  const isFolded = arrangement === 'folded';
  if (isOpen && !isFolded) setIsOpen(false);
  const hasButtonRow = isFolded || arrangement === 'buttonRow';
  const hasActionRow = isFolded || arrangement === 'actionRow';
  const hiddenStyle = isFolded && !isOpen && styles.hidden;

  return (
    <View
      style={styles.lower}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0) setFreeHeight(layout.height);
      }}
    >
      <FloatingControl
        style={[
          isFolded ? styles.foldedButtons : [styles.left, hasButtonRow && styles.raised],
          hiddenStyle,
        ]}
      >
        <View
          style={[styles.buttons, hasButtonRow && styles.row]}
          onLayout={({ nativeEvent: { layout } }) => {
            if (layout.width > 0) setButtonsLength(Math.max(layout.width, layout.height));
          }}
        >
          {mapButtons}
        </View>
      </FloatingControl>
      <FloatingControl
        style={[
          isFolded ? styles.foldedActions : [styles.right, hasActionRow && styles.raised],
          hiddenStyle,
        ]}
      >
        {actions.length > 0 && <ActionStack actions={actions} isHorizontal={hasActionRow} />}
      </FloatingControl>
      {isFolded && (
        <FloatingControl style={styles.right}>
          <IconButton
            icon={Ellipsis}
            label="More controls"
            variant="floating"
            isOn={isOpen}
            onPress={() => setIsOpen(!isOpen)}
          />
        </FloatingControl>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    margin: MARGIN.map,
    gap: SPACING.xxs,
    pointerEvents: 'box-none',
  },
  notices: { maxWidth: 420, gap: SPACING.xxs, pointerEvents: 'box-none' },
  lower: { flex: 1, pointerEvents: 'box-none' },
  left: { position: 'absolute', left: 0, bottom: 0 },
  right: { position: 'absolute', right: 0, bottom: 0 },
  raised: { bottom: SCALE_BAR_CLEARANCE },
  foldedButtons: { position: 'absolute', right: 0, bottom: ROW_PITCH },
  foldedActions: { position: 'absolute', right: 0, bottom: 2 * ROW_PITCH },
  hidden: { display: 'none' },
  buttons: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
});
