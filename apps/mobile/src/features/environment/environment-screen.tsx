import type { LatLon } from '@tornado/model/geo';
import type { OutlookProduct } from '@tornado/model/outlook';
import List from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBestEffortStoredValue } from '../../services/use-stored-value';
import { IconButton } from '../../ui/icon-button';
import { Sheet } from '../../ui/sheet';
import { SPACING } from '../../ui/tokens';
import { FloatingControl } from '../map/floating-controls';
import { useViewerLayout } from '../viewer/layout/use-viewer-layout';
import { AreaList } from './area-list';
import { DiscussionSheet } from './discussion-sheet';
import { EnvironmentDock } from './environment-dock';
import { EnvironmentMap } from './environment-map';
import { FeedProblemBanner } from './feed-problem-banner';
import { ENVIRONMENT_LAYERS_PREFERENCE, OUTLOOK_KIND_PREFERENCE } from './layer-preferences';
import { OutlookPicker } from './outlook-picker';
import { OutlookSheet } from './outlook-sheet';
import { getOutlookTitle } from './outlook-text';
import { useDiscussions, useOutlook, useWatches } from './use-environment-feeds';
import { usePendingStart } from './use-pending-start';
import { WatchSheet } from './watch-sheet';

interface OpenSheet {
  type: 'outlook' | 'list' | 'area';
  position?: LatLon;
  areaId?: string;
}

export function EnvironmentScreen() {
  const { hasSidePanel } = useViewerLayout();
  const [layers] = useBestEffortStoredValue(ENVIRONMENT_LAYERS_PREFERENCE);
  const [kind, setKind] = useBestEffortStoredValue(OUTLOOK_KIND_PREFERENCE);
  const [day, setDay] = useState<OutlookProduct['day']>(1);
  const [sheet, setSheet] = useState<OpenSheet>();
  const product = { kind, day };
  const outlook = useOutlook(product);
  const outlookTitle = getOutlookTitle(product, usePendingStart(outlook.value));
  const watches = useWatches();
  const discussions = useDiscussions();

  const openList = () => setSheet({ type: 'list' });
  const openArea = (areaId: string) => setSheet({ type: 'area', areaId });
  const closeSheet = () => setSheet(undefined);
  const areaList = <AreaList watches={watches} discussions={discussions} onSelect={openArea} />;

  function selectProduct(selectedProduct: OutlookProduct) {
    setDay(selectedProduct.day);
    setKind(selectedProduct.kind);
  }

  return (
    <View style={[styles.screen, hasSidePanel && styles.row]}>
      <EnvironmentMap
        outlook={layers.outlook ? outlook.value : undefined}
        watches={layers.watches ? watches.items : undefined}
        discussions={layers.discussions ? discussions.items : undefined}
        onSelectArea={openArea}
        onSelectOutlook={(position) => setSheet({ type: 'outlook', position })}
      >
        <View style={styles.topRow}>
          <FloatingControl style={styles.picker}>
            <OutlookPicker
              title={outlookTitle}
              product={product}
              outlook={outlook}
              onChange={selectProduct}
            />
          </FloatingControl>
          <FloatingControl>
            <IconButton
              icon={List}
              label="All watches and discussions"
              variant="floating"
              onPress={openList}
            />
          </FloatingControl>
        </View>
        <FeedProblemBanner feeds={{ watches, discussions }} />
      </EnvironmentMap>
      <EnvironmentDock
        product={product}
        outlook={outlook}
        watches={watches}
        discussions={discussions}
        isSidePanel={hasSidePanel}
        areaList={areaList}
        onOpenOutlook={() => setSheet({ type: 'outlook' })}
      />
      <OutlookSheet
        title={outlookTitle}
        outlook={outlook}
        position={sheet?.position}
        isOpen={sheet?.type === 'outlook'}
        onClose={closeSheet}
      />
      <Sheet
        title="Watches and discussions"
        subtitle="In force across the country"
        isOpen={sheet?.type === 'list'}
        onClose={closeSheet}
      >
        <FeedProblemBanner feeds={{ watches, discussions }} />
        {areaList}
      </Sheet>
      <WatchSheet
        watch={watches.items.find(({ id }) => id === sheet?.areaId)}
        onOpenList={openList}
        onClose={closeSheet}
      />
      <DiscussionSheet
        discussion={discussions.items.find(({ productId }) => productId === sheet?.areaId)}
        onClose={closeSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  row: { flexDirection: 'row' },
  topRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  picker: { flexShrink: 1 },
});
