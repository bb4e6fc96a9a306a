import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { getViewColors, selectColorTable } from '@tornado/model/color-settings';
import type { BuiltInProduct } from '@tornado/model/product';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { OptionRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { PRODUCT_INFO } from '../viewer/products';
import { getTableName, listProductTables } from './product-tables';
import { TableThumbnail } from './table-thumbnail';
import { useColorSettings, useColorStore } from './use-color-settings';

interface TablePickerProps {
  isOpen: boolean;
  product: BuiltInProduct;
  onClose: () => void;
}

/** Assigns a table to `product`, or starts a new one from the table in use. */
export function TablePicker({ isOpen, product, onClose }: TablePickerProps) {
  const navigation = useNavigation();
  const themeName = useTheme().name;
  const settings = useColorSettings();
  const store = useColorStore();
  const { mutate: assignTable, isError } = useMutation({
    mutationFn: (tableId: string | null) => store.assignTable(product, tableId),
  });

  const { [product]: assignedId, ...otherAssignments } = settings.colorTableByProduct;
  const unassignedSettings = { ...settings, colorTableByProduct: otherAssignments };
  const savedTables = listProductTables(settings, product);
  const assignedTable = savedTables.find(({ id }) => id === assignedId);
  const openEditor = (params: { product: BuiltInProduct; tableId?: string }) => {
    onClose();
    navigation.navigate('ColorEditor', params);
  };

  return (
    <Sheet isOpen={isOpen} title={PRODUCT_INFO[product].name} onClose={onClose}>
      <View role="radiogroup" aria-label="Color table">
        <OptionRow
          title={product === 'SRV' ? 'Same as velocity' : 'Built-in'}
          subtitle={getTableName(unassignedSettings, product)}
          leading={
            <TableThumbnail
              table={selectColorTable(getViewColors(unassignedSettings), product, themeName)}
            />
          }
          isSelected={!assignedTable}
          onPress={() => assignTable(null)}
        />
        {savedTables.map(({ id, name, table }) => (
          <OptionRow
            key={id}
            hasDivider
            title={name}
            leading={<TableThumbnail table={table} />}
            isSelected={id === assignedId}
            onPress={() => assignTable(id)}
          />
        ))}
      </View>
      <View style={styles.actions}>
        {isError && (
          <Banner tone="error" message="Couldn’t save this. It applies until you close the app." />
        )}
        {assignedTable && (
          <Button
            isCompact
            icon={Pencil}
            label="Edit"
            onPress={() => openEditor({ product, tableId: assignedTable.id })}
          />
        )}
        <Button
          isCompact
          label="Customize a copy"
          variant={assignedTable ? 'secondary' : 'primary'}
          onPress={() => openEditor({ product })}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.sm, marginTop: SPACING.md } });
