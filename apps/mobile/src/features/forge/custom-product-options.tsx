import { getProductKey } from '@tornado/model/product';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { SIZE, SPACING } from '../../ui/tokens';
import { LockBadge } from '../paywall/lock-badge';
import { useFeatureGate } from '../paywall/use-feature-gate';
import { ProductOption, ProductSwatch } from '../viewer/controls/product-option';
import { useViewerSession } from '../viewer/viewer-context';
import { NewProductRow } from './new-product-row';
import { useCustomProducts } from './use-custom-products';
import { useOpenForge } from './use-open-forge';
import { useCarriedProducts } from './use-selectable-products';

interface CustomProductOptionsProps {
  paneIndex: number;
  /** Also called before another screen opens. */
  onSelect?: () => void;
}

/** The rows of the product picker that follow the built-in products. */
export function CustomProductOptions({ paneIndex, onSelect }: CustomProductOptionsProps) {
  const { viewerStore } = useViewerSession();
  const { isUnlocked } = useFeatureGate('customProducts');
  const openForge = useOpenForge();
  const ownProducts = useCustomProducts();
  const carriedProducts = useCarriedProducts();
  const optionProps = { paneIndex, onSelect, hasDivider: true };

  const openEditor = (productId?: string) => {
    onSelect?.();
    viewerStore.setState({ forgePaneIndex: paneIndex });
    openForge(productId);
  };

  return (
    <>
      {carriedProducts.map((product) => (
        <ProductOption key={getProductKey(product)} product={product} {...optionProps} />
      ))}
      {ownProducts.map((product) =>
        isUnlocked ? (
          <View key={product.id} style={styles.row}>
            <ProductOption product={product} style={styles.option} {...optionProps} />
            <View style={styles.editButton}>
              <IconButton
                icon={Pencil}
                label={`Edit ${product.name}`}
                onPress={() => openEditor(product.id)}
              />
            </View>
          </View>
        ) : (
          <ListRow
            key={product.id}
            title={product.name}
            subtitle={product.expression}
            leading={<ProductSwatch product={product} />}
            trailing={<LockBadge feature="customProducts" />}
            hasDivider
            onPress={() => openEditor(product.id)}
          />
        ),
      )}
      <NewProductRow hasDivider onPress={() => openEditor()} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  option: { paddingRight: SIZE.touchTarget + SPACING.xxs },
  editButton: { position: 'absolute', right: 0 },
});
