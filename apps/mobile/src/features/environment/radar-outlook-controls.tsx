import type { Outlook, OutlookProduct } from '@tornado/model/outlook';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { View } from 'react-native';

import { useBestEffortStoredValue } from '../../services/use-stored-value';
import { IconButton } from '../../ui/icon-button';
import { ToggleRow } from '../../ui/toggle-row';
import type { FeedState } from '../feeds/use-feed';
import { OUTLOOK_KIND_PREFERENCE, RADAR_OUTLOOK_LAYERS_PREFERENCE } from './layer-preferences';
import { OutlookSheet } from './outlook-sheet';
import { getOutlookTitle, KIND_NAMES } from './outlook-text';
import { usePendingStart } from './use-pending-start';

export function OutlookLayerOptions() {
  const [layers, setLayers] = useBestEffortStoredValue(RADAR_OUTLOOK_LAYERS_PREFERENCE);
  const [kind] = useBestEffortStoredValue(OUTLOOK_KIND_PREFERENCE);
  const rows = [
    { key: 'outlook', title: KIND_NAMES[kind], subtitle: 'Today’s official risk areas' },
    {
      key: 'discussions',
      title: 'Mesoscale discussions',
      subtitle: 'Dotted where forecasters see a threat',
    },
  ] as const;
  return (
    <View>
      {rows.map(({ key, title, subtitle }) => (
        <ToggleRow
          key={key}
          title={title}
          subtitle={subtitle}
          isOn={layers[key]}
          onChange={(isOn) => setLayers({ ...layers, [key]: isOn })}
        />
      ))}
    </View>
  );
}

/** An outlook area often fills the radar map, so this opens its legend and text in place of a tap. */
export function OutlookLegendButton({
  product,
  outlook,
}: {
  product: OutlookProduct;
  outlook: FeedState<Outlook>;
}) {
  const [isOpen, setIsOpen] = useState(false);
  const title = getOutlookTitle(product, usePendingStart(outlook.value));
  return (
    <>
      <IconButton variant="floating" icon={Info} label={title} onPress={() => setIsOpen(true)} />
      <OutlookSheet
        title={title}
        outlook={outlook}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
