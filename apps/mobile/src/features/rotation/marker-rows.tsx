import { getCompassPoint } from '@tornado/science/compass';
import { getBearingDeg, getDistanceM } from '@tornado/science/geodesy';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Tornado from 'lucide-react-native/icons/tornado';
import { View } from 'react-native';

import { ListRow } from '../../ui/list-row';
import { useViewerFormat, useViewerState } from '../viewer/viewer-context';
import type { RotationMarker } from './marker';
import { describeMarker } from './marker-description';

function getIcon({ type, feature }: RotationMarker) {
  if (type === 'couplet') return feature.sense === 'cyclonic' ? RotateCcw : RotateCw;
  return type === 'tvs' ? Tornado : CircleDot;
}

interface MarkerRowsProps {
  markers: RotationMarker[];
  onSelect: (marker: RotationMarker) => void;
}

export function MarkerRows({ markers, onSelect }: MarkerRowsProps) {
  const format = useViewerFormat();
  const site = useViewerState((state) => state.site);

  return (
    <View>
      {markers.map((marker, index) => {
        const { type, feature } = marker;
        const {
          title,
          facts: [mainFact],
        } = describeMarker(marker, format);
        const details = [
          type === 'couplet' ? feature.possibleDebris.length > 0 && 'Possible debris' : 'Official',
          mainFact && `${mainFact.label} ${mainFact.value}`,
          `${format.formatDistance(getDistanceM(site, feature))} ${getCompassPoint(getBearingDeg(site, feature))} of ${site.id}`,
        ];
        return (
          <ListRow
            key={marker.id}
            icon={getIcon(marker)}
            title={title}
            subtitle={details.filter(Boolean).join(' · ')}
            hasDivider={index > 0}
            onPress={() => onSelect(marker)}
          />
        );
      })}
    </View>
  );
}
