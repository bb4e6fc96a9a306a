import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { View } from 'react-native';

import { Chip } from '../../ui/chip';
import { ToggleRow } from '../../ui/toggle-row';
import { useViewerLayout } from '../viewer/layout/use-viewer-layout';
import { useViewerFormat, useViewerState } from '../viewer/viewer-context';
import { describeOfficialLayer, describeOfficialRotation } from './status-text';
import { useOfficialMarkers } from './use-official-markers';

export function CoupletsChip() {
  const { isNarrow } = useViewerLayout();
  const isOn = useViewerState((state) => state.view.showsCouplets);
  const updateView = useViewerState((state) => state.updateView);
  return (
    <Chip
      label="Couplets"
      icon={isNarrow ? undefined : RotateCcw}
      isOn={isOn}
      onPress={() => updateView({ showsCouplets: !isOn })}
    />
  );
}

/** The rows of the layers sheet. Each says why its markers are missing, if they are. */
export function OfficialMarkerOptions() {
  const format = useViewerFormat();
  const updateView = useViewerState((state) => state.updateView);
  const layers = useOfficialMarkers();
  return (
    <View>
      <ToggleRow
        title="Mesocyclone and TVS markers"
        subtitle={describeOfficialRotation(layers, format)}
        isOn={layers.tvs.status !== 'off'}
        onChange={(isOn) => updateView({ showsOfficialMarkers: isOn })}
      />
      <ToggleRow
        title="Storm tracks"
        subtitle={`Official tracks: ${describeOfficialLayer(layers.stormTracks, format)}`}
        isOn={layers.stormTracks.status !== 'off'}
        onChange={(isOn) => updateView({ showsStormTracks: isOn })}
      />
    </View>
  );
}
