import { useNavigation } from '@react-navigation/native';
import Palette from 'lucide-react-native/icons/palette';

import { ListRow } from '../../ui/list-row';
import { useColorSettings } from './use-color-settings';

function describeAssignments(productCount: number): string {
  if (productCount === 0) return 'Choose, edit or import color tables';
  return productCount === 1
    ? '1 product uses your own table'
    : `${productCount} products use your own tables`;
}

/** Opens the Colors screen. */
export function ColorsRow() {
  const navigation = useNavigation();
  const { colorTableByProduct } = useColorSettings();
  return (
    <ListRow
      icon={Palette}
      title="Color schemes"
      subtitle={describeAssignments(Object.keys(colorTableByProduct).length)}
      onPress={() => navigation.navigate('Colors')}
    />
  );
}
