import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { MARGIN, MAX_FONT_SCALE, RADIUS, SPACING } from '../../ui/tokens';
import { PlaybackBar } from '../viewer/controls/playback-bar';
import { useViewerFormat, useViewerState } from '../viewer/viewer-context';
import type { PlacementStore } from './placement-store';
import { formatScale } from './scale-text';

const SCALE_STEP = Math.SQRT2;
const ROTATION_STEP_RAD = Math.PI / 4;

/** The timeline, the scale, and a button for each gesture. */
export function ArDock({ store, onPlace }: { store: PlacementStore; onPlace: () => void }) {
  const styles = useStyles();
  const hasSurface = useStore(store, (state) => state.candidate !== null);
  const isPlaced = useStore(store, (state) => state.placement !== null);
  const { scaleStorm, rotateStorm, clearPlacement } = store.getState();

  return (
    <View style={styles.dock}>
      <View style={styles.row}>
        {isPlaced ? (
          <>
            <ScaleReadout store={store} />
            <IconButton
              icon={Minus}
              label="Smaller"
              variant="control"
              onPress={() => scaleStorm(1 / SCALE_STEP)}
            />
            <IconButton
              icon={Plus}
              label="Larger"
              variant="control"
              onPress={() => scaleStorm(SCALE_STEP)}
            />
            <IconButton
              icon={RotateCw}
              label="Turn"
              variant="control"
              onPress={() => rotateStorm(ROTATION_STEP_RAD)}
            />
            <Chip label="Move" onPress={clearPlacement} />
          </>
        ) : (
          <Button
            isCompact
            label="Place storm"
            disabled={!hasSurface}
            style={styles.flexible}
            onPress={onPlace}
          />
        )}
      </View>
      <PlaybackBar />
    </View>
  );
}

function ScaleReadout({ store }: { store: PlacementStore }) {
  const styles = useStyles();
  const format = useViewerFormat();
  const gridWidthM = useViewerState((state) => state.view.gridView?.box.widthM);
  const scaleText = useStore(store, ({ placement }) =>
    placement && gridWidthM ? formatScale(gridWidthM, placement.radiusM, format) : '—',
  );
  return (
    <View accessible style={styles.flexible}>
      <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE.control}>
        Scale
      </Text>
      <Text
        testID="ar-scale"
        variant="label"
        isTabular
        maxFontSizeMultiplier={MAX_FONT_SCALE.control}
      >
        {scaleText}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dock: {
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xxs,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: MARGIN.map,
  },
  flexible: { flex: 1 },
}));
