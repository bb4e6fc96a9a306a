import FlaskConical from 'lucide-react-native/icons/flask-conical';

import { ListRow, type ListRowProps } from '../../ui/list-row';
import { LockBadge } from '../paywall/lock-badge';
import { useFeatureGate } from '../paywall/use-feature-gate';
import { MAX_CUSTOM_PRODUCT_COUNT } from './product-store';
import { useCustomProducts } from './use-custom-products';

export function NewProductRow(props: Pick<ListRowProps, 'hasDivider' | 'onPress'>) {
  const { isUnlocked } = useFeatureGate('customProducts');
  const isFull = useCustomProducts().length >= MAX_CUSTOM_PRODUCT_COUNT;
  return (
    <ListRow
      icon={FlaskConical}
      title="New custom product"
      subtitle={
        isFull
          ? `You have ${MAX_CUSTOM_PRODUCT_COUNT}. Delete one to make another.`
          : 'Combine products with your own formula'
      }
      trailing={isUnlocked ? undefined : <LockBadge feature="customProducts" />}
      disabled={isFull}
      {...props}
    />
  );
}
