import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useWindowDimensions, View } from 'react-native';

import { Chip } from '../../ui/chip';
import { ToggleRow } from '../../ui/toggle-row';
import { useViewerFormat, useViewerState } from '../viewer/viewer-context';
import { describeOfficialLayer, describeOfficialRotation } from './status-text';
import { useOfficialMarkers } from './use-official-markers';

/** On a narrower screen the product chip needs the icon's room. */
const MIN_ICON_WINDOW_WIDTH = 370;

export function CoupletsChip() {
  const { width, fontScale } = useWindowDimensions();
  const isOn = useViewerState((state) => state.view.showsCouplets);
  const updateView = useViewerState((state) => state.updateView);
  return (
    <Chip
      label="Couplets"
      icon={width / fontScale >= MIN_ICON_WINDOW_WIDTH ? RotateCcw : undefined}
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
