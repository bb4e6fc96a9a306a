import { useNavigation } from '@react-navigation/native';
import { getViewColors, selectColorTable } from '@tornado/model/color-settings';
import { builtInProductSchema, type BuiltInProduct } from '@tornado/model/product';
import FileDown from 'lucide-react-native/icons/file-down';
import { useState } from 'react';

import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Page } from '../../ui/page';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { PRODUCT_INFO } from '../viewer/products';
import { ColorSetControl } from './color-set-control';
import { getTableName, listTables } from './product-tables';
import { TablePicker } from './table-picker';
import { TableThumbnail } from './table-thumbnail';
import { useColorSettings } from './use-color-settings';

export function ColorsScreen() {
  const navigation = useNavigation();
  return (
    <Page
      title="Colors"
      trailing={
        <Button
          isCompact
          icon={FileDown}
          label="Import"
          variant="secondary"
          onPress={() => navigation.navigate('ColorImport')}
        />
      }
      onBack={() => navigation.goBack()}
    >
      <Section title="Built-in colors">
        <ColorSetControl />
      </Section>
      <ProductsSection />
      <SavedTablesSection />
    </Page>
  );
}

function ProductsSection() {
  const settings = useColorSettings();
  const themeName = useTheme().name;
  const colors = getViewColors(settings);
  const [pickedProduct, setPickedProduct] = useState<BuiltInProduct>();
  return (
    <Section title="Products">
      <Card variant="rows">
        {builtInProductSchema.options.map((product, index) => (
          <ListRow
            key={product}
            hasDivider={index > 0}
            title={PRODUCT_INFO[product].name}
            subtitle={getTableName(settings, product)}
            leading={<TableThumbnail table={selectColorTable(colors, product, themeName)} />}
            onPress={() => setPickedProduct(product)}
          />
        ))}
      </Card>
      <TablePicker
        isOpen={pickedProduct !== undefined}
        product={pickedProduct ?? 'REF'}
        onClose={() => setPickedProduct(undefined)}
      />
    </Section>
  );
}

function SavedTablesSection() {
  const navigation = useNavigation();
  const savedTables = listTables(useColorSettings());
  return (
    <Section title="Your tables">
      {savedTables.length === 0 ? (
        <Text color="muted">None yet. Tap a product to customize it, or import a .pal file.</Text>
      ) : (
        <Card variant="rows">
          {savedTables.map(({ id, name, product, table }, index) => (
            <ListRow
              key={id}
              testID="saved-table"
              hasDivider={index > 0}
              title={name}
              subtitle={PRODUCT_INFO[product].name}
              leading={<TableThumbnail table={table} />}
              onPress={() => navigation.navigate('ColorEditor', { product, tableId: id })}
            />
          ))}
        </Card>
      )}
    </Section>
  );
}
