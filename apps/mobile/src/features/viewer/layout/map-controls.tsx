import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MARGIN, SPACING } from '../../../ui/tokens';
import { FloatingControl } from '../../map/floating-controls';
import { ActionStack, type ViewerAction } from './action-stack';

interface MapControlsProps {
  title: ReactNode;
  banner?: ReactNode;
  notices?: ReactNode;
  mapButtons?: ReactNode;
  actions?: ViewerAction[];
}

/** Positions the controls that float over the map. Touches between them reach the map. */
export function MapControls({
  title,
  banner,
  notices,
  mapButtons,
  actions = [],
}: MapControlsProps) {
  const { top, left } = useSafeAreaInsets();
  return (
    <View style={[styles.controls, { top, left }]}>
      <FloatingControl style={styles.topRow}>
        {title}
        {banner}
      </FloatingControl>
      <FloatingControl style={styles.notices}>{notices}</FloatingControl>
      <FloatingControl style={styles.mapButtons}>{mapButtons}</FloatingControl>
      {actions.length > 0 && (
        <FloatingControl style={styles.actions}>
          <ActionStack actions={actions} />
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
});
