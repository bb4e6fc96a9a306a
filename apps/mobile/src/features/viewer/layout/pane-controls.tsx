import type { Product } from '@tornado/model/product';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '../../../ui/banner';
import { MARGIN, SPACING } from '../../../ui/tokens';
import { FloatingControl } from '../../map/floating-controls';
import { PaneProductChip } from '../controls/product-picker';
import { getSweepAddress } from '../frames/picture';
import { getProductInfo } from '../products';
import { useFrameState, useViewerState } from '../viewer-context';

/** What each of two panes shows over its map: its product, and the reason if it is blank. */
export function PaneControls({ paneIndex, product }: { paneIndex: number; product: Product }) {
  const { left } = useSafeAreaInsets();
  const view = useViewerState((state) => state.view);
  const blankReason = useFrameState(({ picture }) => {
    if (picture?.patchesByPane[paneIndex]?.length !== 0) return null;
    return getSweepAddress(view, picture.frame, product)
      ? 'hasn’t loaded yet'
      : 'isn’t in this sweep';
  });
  return (
    <View style={[styles.controls, { left }]}>
      {blankReason && <Banner message={`${getProductInfo(product).name} ${blankReason}.`} />}
      <FloatingControl>
        <PaneProductChip paneIndex={paneIndex} product={product} />
      </FloatingControl>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    right: 0,
    bottom: SPACING.sm,
    alignItems: 'flex-start',
    gap: SPACING.xxs,
    marginHorizontal: MARGIN.map,
    pointerEvents: 'box-none',
  },
});
