import { HEIGHT_EXAGGERATION } from '@tornado/render/volume/scene-space';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../ui/text';
import { useViewerFormat, useViewerState } from '../../viewer/viewer-context';
import { formatBeamHeight } from '../scene/annotations';
import type { StormScene } from '../scene/storm-scene';
import { useVolumePicture } from '../storm-3d-context';
import { listCoverageNotes } from './coverage-notes';
import { OVERLAY_TEXT_PROPS } from './overlay-text';

/** The vertical exaggeration, and anything else that could mislead. */
export function SceneCaptions({ scene }: { scene: StormScene }) {
  const format = useViewerFormat();
  const picture = useVolumePicture();
  const colorProduct = useViewerState((state) => state.view.gridView?.colorProduct ?? 'REF');
  const notes = picture
    ? listCoverageNotes(picture, colorProduct, (heightM) => formatBeamHeight(heightM, format))
    : [];
  return (
    <View style={styles.captions}>
      <Text {...OVERLAY_TEXT_PROPS} color="muted">
        Heights ×{HEIGHT_EXAGGERATION[scene.reflectivity.grid.box.widthM]}
      </Text>
      {notes.map((note) => (
        <Text key={note} {...OVERLAY_TEXT_PROPS} color="caution">
          {note}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  captions: { flex: 1, alignItems: 'flex-end', gap: 2, pointerEvents: 'none' },
});
