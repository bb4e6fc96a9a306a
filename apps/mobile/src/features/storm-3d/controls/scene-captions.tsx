import { HEIGHT_EXAGGERATION } from '@tornado/render/volume/scene-space';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../ui/text';
import type { StormScene } from '../scene/storm-scene';
import { OVERLAY_TEXT_PROPS } from './overlay-text';

/** The vertical exaggeration, and anything else that could mislead. */
export function SceneCaptions({ scene }: { scene: StormScene }) {
  return (
    <View style={styles.captions}>
      <Text {...OVERLAY_TEXT_PROPS} color="muted">
        Heights ×{HEIGHT_EXAGGERATION[scene.reflectivity.grid.box.widthM]}
      </Text>
      {scene.coverageNotes.map((note) => (
        <Text key={note} {...OVERLAY_TEXT_PROPS} color="caution">
          {note}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  captions: { alignItems: 'flex-end', gap: 2, pointerEvents: 'none' },
});
