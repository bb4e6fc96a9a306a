import { MAX_RADAR_RANGE_M } from '@tornado/model/patch-window';
import { getBeamHeightM, getSlantRangeM } from '@tornado/science/beam-geometry';
import { getDistanceM } from '@tornado/science/geodesy';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../ui/chip';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';
import type { FrameState } from '../frames/frame-state';
import { findCut } from '../frames/timeline';
import { ViewerSheet } from '../layout/viewer-sheet';
import { useFrameState, useViewerFormat, useViewerState } from '../viewer-context';

function formatTilt(tiltDeg: number): string {
  return `${tiltDeg.toFixed(1)}°`;
}

function getSelectedTiltDeg({ frames, selectedIndex }: FrameState): number | undefined {
  const frame = frames[selectedIndex];
  return frame && findCut(frame)?.tiltDeg;
}

/** Shows the tilt that is drawn, which trails the selected one while that loads. */
export function TiltChip() {
  const [isOpen, setIsOpen] = useState(false);
  const tiltDeg = useFrameState((state) => state.picture?.tiltDeg ?? getSelectedTiltDeg(state));
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <Chip
        label={tiltDeg === undefined ? 'Tilt' : formatTilt(tiltDeg)}
        aria-label={tiltDeg === undefined ? 'Tilt' : `Tilt: ${formatTilt(tiltDeg)}`}
        trailingIcon={ChevronsUpDown}
        disabled={tiltDeg === undefined}
        onPress={() => setIsOpen(true)}
      />
      <ViewerSheet title="Tilt" isOpen={isOpen} onClose={closeSheet}>
        <TiltOptions onSelect={closeSheet} />
      </ViewerSheet>
    </>
  );
}

export function TiltOptions({ onSelect }: { onSelect?: () => void }) {
  const updateView = useViewerState((state) => state.updateView);
  const tiltsDeg = useFrameState((state) => state.tiltsDeg);
  const selectedTiltDeg = useFrameState(getSelectedTiltDeg);

  if (selectedTiltDeg === undefined) {
    return <Text color="muted">Tilts appear once a scan has loaded.</Text>;
  }
  return (
    <View style={styles.options}>
      <View style={styles.grid}>
        {tiltsDeg.map((tiltDeg) => (
          <Chip
            key={tiltDeg}
            label={formatTilt(tiltDeg)}
            isSelected={tiltDeg === selectedTiltDeg}
            style={styles.cell}
            onPress={() => {
              updateView({ tiltDeg });
              onSelect?.();
            }}
          />
        ))}
      </View>
      <BeamHeightNote tiltDeg={selectedTiltDeg} />
    </View>
  );
}

/** Nearer the radar, the lowest beam's height would round to zero. */
const MIN_RANGE_M = 6000;

function BeamHeightNote({ tiltDeg }: { tiltDeg: number }) {
  const { formatBeamHeight } = useViewerFormat();
  const distanceM = useViewerState((state) => getDistanceM(state.site, state.view.camera));
  const hasBeam = distanceM >= MIN_RANGE_M && distanceM <= MAX_RADAR_RANGE_M;
  const heightM = getBeamHeightM(getSlantRangeM(distanceM, tiltDeg), tiltDeg);
  return (
    <Text variant="detail" color="muted">
      Low tilts look nearest the ground.
      {hasBeam &&
        ` At the center of the map, this one is ${formatBeamHeight(heightM)} above the radar.`}
    </Text>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xxs },
  cell: { width: '25%', paddingHorizontal: SPACING.xxs },
});
