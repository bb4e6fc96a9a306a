import { THRESHOLD_DBZ, type GridView } from '@tornado/model/grid-view';
import Orbit from 'lucide-react-native/icons/orbit';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Slice from 'lucide-react-native/icons/slice';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Chip } from '../../../ui/chip';
import { IconButton } from '../../../ui/icon-button';
import { SegmentedControl } from '../../../ui/segmented-control';
import { Slider } from '../../../ui/slider';
import { SPACING } from '../../../ui/tokens';
import { useViewerLayout } from '../../viewer/layout/use-viewer-layout';
import { useViewerSession, useViewerState } from '../../viewer/viewer-context';
import {
  createSectionLine,
  findPreset,
  getBoxFocus,
  getPresetCamera,
  removeDrift,
  type Focus,
  type PresetName,
} from '../grid-view';
import type { VolumePicture } from '../loading/volume-picture';
import { updateGridView, useStorm3dSession, useVolumePicture } from '../storm-3d-context';
import { ColorPicker } from './color-picker';
import { ShellLegend } from './shell-legend';

const PRESET_OPTIONS: { value: PresetName; label: string }[] = [
  { value: 'oblique', label: 'Oblique' },
  { value: 'underAnvil', label: 'Under anvil' },
  { value: 'column', label: 'Column' },
  { value: 'top', label: 'Top' },
];
/** The Column preset hides the anvil, unless the user has chosen a threshold. */
const COLUMN_THRESHOLD_DBZ = 30;

function getFocus(view: GridView, { columns, reflectivity }: VolumePicture): Focus {
  const { headingDeg } = reflectivity.motion;
  const lowestRing = columns[0]?.[0];
  return lowestRing
    ? { ...removeDrift(lowestRing.center, view, reflectivity.timeMs), headingDeg }
    : getBoxFocus(view.box, headingDeg);
}

function getDefaultThresholdDbz(preset: PresetName | undefined): number {
  return preset === 'column' ? COLUMN_THRESHOLD_DBZ : THRESHOLD_DBZ.min;
}

/** The threshold, the camera presets and the tool switches. */
export function StormControls() {
  const { viewerStore } = useViewerSession();
  const { controller } = useStorm3dSession();
  const { isNarrow } = useViewerLayout();
  const isMotionReduced = useReducedMotion();
  const isAutoOrbiting = useStore(controller.store, (state) => state.isAutoOrbiting);
  const view = useViewerState((state) => state.view.gridView);
  const picture = useVolumePicture();
  const thresholdDbz = view?.thresholdDbz ?? THRESHOLD_DBZ.min;
  const preset = useStore(controller.store, ({ camera, targetCamera }) => {
    const settledCamera = targetCamera ?? camera;
    return settledCamera ? findPreset(settledCamera) : undefined;
  });

  const selectPreset = (name: PresetName) => {
    if (!view || !picture) return;
    if (thresholdDbz === getDefaultThresholdDbz(preset)) {
      updateGridView(viewerStore, { thresholdDbz: getDefaultThresholdDbz(name) });
    }
    controller.animateCamera(
      getPresetCamera(name, getFocus(view, picture), view.box),
      isMotionReduced,
    );
  };
  const toggleSection = () => {
    if (!view || !picture) return;
    const sectionLine = view.sectionLine
      ? null
      : createSectionLine(getFocus(view, picture), view.box);
    updateGridView(viewerStore, { sectionLine });
  };
  const toggleAutoOrbit = () => {
    if (!isAutoOrbiting) return controller.startAutoOrbit();
    controller.stopAnimation();
    controller.settleCamera();
  };

  return (
    <View>
      <Slider
        label="Hide echoes below"
        valueText={`${thresholdDbz} dBZ`}
        value={thresholdDbz}
        minimum={THRESHOLD_DBZ.min}
        maximum={THRESHOLD_DBZ.max}
        step={THRESHOLD_DBZ.step}
        track={<ShellLegend product="REF" minValue={thresholdDbz} />}
        onChange={(value) => updateGridView(viewerStore, { thresholdDbz: value })}
      />
      <View style={styles.presets}>
        <SegmentedControl
          label="View"
          options={PRESET_OPTIONS}
          value={preset}
          onChange={selectPreset}
        />
      </View>
      <View style={styles.chips}>
        <ColorPicker />
        <Chip
          label="Section"
          aria-label="Cross-section"
          icon={isNarrow ? undefined : Slice}
          isOn={Boolean(view?.sectionLine)}
          disabled={!picture}
          onPress={toggleSection}
        />
        <Chip
          label="Rotation"
          icon={isNarrow ? undefined : RotateCcw}
          isOn={view?.showsRotation ?? true}
          disabled={!picture}
          onPress={() => updateGridView(viewerStore, { showsRotation: !view?.showsRotation })}
        />
        <IconButton
          icon={Orbit}
          label="Auto-orbit"
          variant="control"
          isOn={isAutoOrbiting}
          disabled={!picture}
          onPress={toggleAutoOrbit}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  presets: { marginTop: SPACING.sm, marginBottom: SPACING.xxs },
  chips: { flexDirection: 'row', columnGap: SPACING.xxs },
});
