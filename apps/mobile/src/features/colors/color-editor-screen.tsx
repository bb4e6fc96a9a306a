import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import {
  getViewColors,
  selectColorTable,
  type SavedColorTable,
} from '@tornado/model/color-settings';
import { useState } from 'react';

import type { RootStackParamList } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { Button } from '../../ui/button';
import { DiscardGuard } from '../../ui/discard-guard';
import { useTheme } from '../../ui/theme';
import { useFormat } from '../settings/use-format';
import { getDisplayUnit, PRODUCT_INFO } from '../viewer/products';
import { DeleteButton } from './delete-button';
import { ClassColorEditor } from './editor/class-color-editor';
import { ColorTableEditor } from './editor/color-table-editor';
import { ExportSection } from './export-section';
import { FormScrollView, PreviewPage } from './preview/preview-page';
import { TablePreview } from './preview/table-preview';
import { NameField, useTableSubmission } from './table-form';
import { getUnusedName } from './table-names';
import { useColorSettings } from './use-color-settings';

export function ColorEditorScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootStackParamList, 'ColorEditor'>) {
  const { product, tableId } = route.params;
  const { createUuid } = useServices();
  const settings = useColorSettings();
  const themeName = useTheme().name;
  const unit = getDisplayUnit(product, useFormat());

  const createTable = (): SavedColorTable => ({
    id: createUuid(),
    name: getUnusedName(`My ${PRODUCT_INFO[product].shortName}`, settings.savedTables),
    product,
    table: selectColorTable(getViewColors(settings), product, themeName),
  });
  const [original] = useState(
    () => settings.savedTables.find(({ id }) => id === tableId) ?? createTable(),
  );
  const [name, setName] = useState(original.name);
  const [table, setTable] = useState(original.table);
  const isNew = original.id !== tableId;
  const submission = useTableSubmission({ ...original, name, table }, { isNew });
  const hasChanges = name !== original.name || table !== original.table;

  return (
    <PreviewPage
      title={isNew ? 'New table' : 'Edit table'}
      subtitle={PRODUCT_INFO[product].shortName}
      preview={<TablePreview product={product} table={table} />}
      trailing={
        <Button
          isCompact
          label="Save"
          isBusy={submission.isPending}
          onPress={submission.saveTable}
        />
      }
      onBack={() => navigation.goBack()}
    >
      {submission.notice}
      <FormScrollView>
        {product === 'HCA' ? (
          <ClassColorEditor table={table} onChange={setTable} />
        ) : (
          <ColorTableEditor table={table} unit={unit} onChange={setTable} />
        )}
        <NameField name={name} onChange={setName} />
        <ExportSection name={name} product={product} table={table} />
        {!isNew && (
          <DeleteButton
            label="Delete table"
            name={original.name}
            message="Saved moments and shared links keep their colors."
            onDelete={submission.deleteTable}
          />
        )}
      </FormScrollView>
      <DiscardGuard hasChanges={hasChanges && !submission.isSuccess} />
    </PreviewPage>
  );
}
