import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../../ui/icon-button';
import { MARGIN, SPACING } from '../../../ui/tokens';
import { FloatingControl } from '../../map/floating-controls';
import { ActionStack, type ViewerAction } from './action-stack';

/** A row of actions is wide enough to cover the scale bar and the map's attribution. */
const SCALE_BAR_CLEARANCE = 36;

interface MapControlsProps {
  title: ReactNode;
  banner?: ReactNode;
  notices?: ReactNode;
  mapButtons?: ReactNode;
  actions?: ViewerAction[];
  /** Folds the buttons and actions behind one button, to leave a small map uncovered. */
  isCompact?: boolean;
  /** Lays the actions in a row, for a map that a tall dock has shortened. */
  isFlat?: boolean;
}

/** Positions the controls that float over the map. Touches between them reach the map. */
export function MapControls({
  title,
  banner,
  notices,
  mapButtons,
  actions = [],
  isCompact,
  isFlat,
}: MapControlsProps) {
  const { top, left } = useSafeAreaInsets();
  return (
    <View style={[styles.controls, { top, left }]}>
      <FloatingControl style={styles.topRow}>
        {title}
        {banner}
      </FloatingControl>
      <FloatingControl style={styles.notices}>{notices}</FloatingControl>
      {isCompact ? (
        <FoldedControls mapButtons={mapButtons} actions={actions} />
      ) : (
        <>
          <FloatingControl style={styles.mapButtons}>{mapButtons}</FloatingControl>
          <FloatingControl style={[styles.actions, isFlat && styles.flatActions]}>
            {actions.length > 0 && <ActionStack actions={actions} isHorizontal={isFlat} />}
          </FloatingControl>
        </>
      )}
    </View>
  );
}

function FoldedControls({
  mapButtons,
  actions,
}: {
  mapButtons: ReactNode;
  actions: ViewerAction[];
}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FloatingControl style={[styles.actions, styles.folded]}>
      {isOpen && actions.length > 0 && <ActionStack actions={actions} isHorizontal />}
      {isOpen && <View style={styles.buttonRow}>{mapButtons}</View>}
      <IconButton
        icon={Ellipsis}
        label="More controls"
        variant="floating"
        isOn={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
    </FloatingControl>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    margin: MARGIN.map,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  topRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  notices: { maxWidth: 420, gap: SPACING.sm, pointerEvents: 'box-none' },
  mapButtons: { position: 'absolute', bottom: 0, left: 0, gap: SPACING.sm },
  actions: { position: 'absolute', right: 0, bottom: 0 },
  flatActions: { bottom: SCALE_BAR_CLEARANCE },
  folded: { alignItems: 'flex-end', gap: SPACING.sm, pointerEvents: 'box-none' },
  buttonRow: { flexDirection: 'row', gap: SPACING.sm },
});
