import { isVelocityProduct, type Product } from '@tornado/model/product';
import Rows2 from 'lucide-react-native/icons/rows-2';

import { IconButton } from '../../../ui/icon-button';
import type { Scan } from '../frames/frame-source';
import { getSelectedScan } from '../frames/frame-state';
import { getUnavailableReason } from '../products';
import { useViewerSession, useViewerState } from '../viewer-context';
import { hasTwoPanes } from '../viewer-store';

/** Velocity is checked against CC for debris; every other product against rotation. */
function chooseSecondProduct(product: Product, scan: Scan | undefined): Product {
  if (!isVelocityProduct(product)) return 'SRV';
  return getUnavailableReason('CC', scan) === null ? 'CC' : 'REF';
}

/** Two panes are for comparing gates, so they open with the inspector and close with it. */
export function PanesButton() {
  const { viewerStore, frameStore } = useViewerSession();
  const isSplit = useViewerState(hasTwoPanes);
  const togglePanes = () => {
    const { view, updateView } = viewerStore.getState();
    const scan = getSelectedScan(frameStore.getState());
    updateView({ secondProduct: isSplit ? null : chooseSecondProduct(view.product, scan) });
    viewerStore.setState({ tool: isSplit ? null : { kind: 'inspector' } });
  };
  return (
    <IconButton
      icon={Rows2}
      label="Two panes"
      variant="control"
      isOn={isSplit}
      onPress={togglePanes}
    />
  );
}
