import { getProductKey, type Product } from '@tornado/model/product';
import { View } from 'react-native';

import { OptionRow } from '../../../ui/list-row';
import { Sheet } from '../../../ui/sheet';
import { getSelectedScan } from '../../viewer/frames/frame-state';
import { getProductInfo, getUnavailableReason } from '../../viewer/products';
import { useFrameState } from '../../viewer/viewer-context';

interface ProductSheetProps<Option extends Product> {
  title: string;
  isOpen: boolean;
  options: { product: Option; description: string }[];
  selectedProduct: Option;
  onSelect: (product: Option) => void;
  onClose: () => void;
}

/** A choice among products. Those that the selected scan lacks are disabled, with the reason. */
export function ProductSheet<Option extends Product>({
  options,
  selectedProduct,
  onSelect,
  ...sheetProps
}: ProductSheetProps<Option>) {
  const scan = useFrameState(getSelectedScan);
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map(({ product, description }, index) => {
          const unavailableReason = getUnavailableReason(product, scan);
          return (
            <OptionRow
              key={getProductKey(product)}
              title={getProductInfo(product).name}
              subtitle={unavailableReason ?? description}
              isSelected={getProductKey(product) === getProductKey(selectedProduct)}
              disabled={unavailableReason !== null}
              hasDivider={index > 0}
              onPress={() => {
                onSelect(product);
                sheetProps.onClose();
              }}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
