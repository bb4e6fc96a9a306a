import { convertPal } from '@tornado/formats/pal/convert';
import type { PalFile } from '@tornado/formats/pal/pal-file';
import { suggestProduct, type ProductSuggestion } from '@tornado/formats/pal/products';
import { builtInProductSchema, type BuiltInProduct } from '@tornado/model/product';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../services/services';
import { Button } from '../../../ui/button';
import { Chip } from '../../../ui/chip';
import { DiscardGuard } from '../../../ui/discard-guard';
import { Page } from '../../../ui/page';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';
import { PRODUCT_INFO } from '../../viewer/products';
import { FormScrollView, PreviewPage } from '../preview/preview-page';
import { TablePreview } from '../preview/table-preview';
import { NameField, useTableSubmission } from '../table-form';
import { getNameFromFileName, getUnusedName } from '../table-names';
import { useColorSettings } from '../use-color-settings';
import { ProblemList } from './problem-list';

export interface ImportSource {
  file: PalFile;
  /** Empty for pasted text. */
  fileName: string;
}

interface ImportReviewProps extends ImportSource {
  onBack: () => void;
}

interface ProductChoiceProps {
  hint: string;
  product: BuiltInProduct | undefined;
  onSelect: (product: BuiltInProduct) => void;
}

function describeSuggestion(file: PalFile, suggestion: ProductSuggestion | undefined): string {
  if (!suggestion) {
    return file.productCode
      ? `This table is for ${file.productCode}, which this app doesn’t have. You can use it for another product.`
      : 'This table doesn’t say which product it’s for. Choose one.';
  }
  const { name } = PRODUCT_INFO[suggestion.product];
  if (suggestion.source === 'productCode') return `This table says it’s for ${name}.`;
  const reason =
    suggestion.source === 'units' ? `Its units (${file.units}) suggest` : 'Its name suggests';
  return `${reason} ${name}. Check that before you save.`;
}

/** Shows a parsed file on the radar, and saves it for the product that the user confirms. */
export function ImportReview(props: ImportReviewProps) {
  const suggestion = suggestProduct(props.file, props.fileName);
  const [product, setProduct] = useState(suggestion?.product);
  const choice = { hint: describeSuggestion(props.file, suggestion), onSelect: setProduct };

  if (product) return <ImportForm {...props} {...choice} product={product} />;
  return (
    <Page title="Import colors" onBack={props.onBack}>
      <ProductChoice {...choice} product={undefined} />
      <DiscardGuard hasChanges />
    </Page>
  );
}

function ImportForm({
  file,
  fileName,
  onBack,
  ...choice
}: ImportReviewProps & ProductChoiceProps & { product: BuiltInProduct }) {
  const { product } = choice;
  const { createUuid } = useServices();
  const { savedTables } = useColorSettings();
  const [id] = useState(() => createUuid());
  const [name, setName] = useState(() =>
    getUnusedName(getNameFromFileName(fileName) || 'Imported', savedTables),
  );
  const { table, problems } = useMemo(() => convertPal(file, product), [file, product]);
  const submission = useTableSubmission({ id, name, product, table }, { isNew: true });

  return (
    <PreviewPage
      title="Import colors"
      subtitle={file.stops.length === 1 ? '1 color' : `${file.stops.length} colors`}
      preview={<TablePreview product={product} table={table} />}
      trailing={
        <Button
          isCompact
          label="Save"
          isBusy={submission.isPending}
          onPress={submission.saveTable}
        />
      }
      onBack={onBack}
    >
      {submission.notice}
      <FormScrollView>
        <ProblemList problems={problems} />
        <ProductChoice {...choice} />
        <NameField name={name} onChange={setName} />
      </FormScrollView>
      <DiscardGuard hasChanges={!submission.isSuccess} />
    </PreviewPage>
  );
}

function ProductChoice({ hint, product, onSelect }: ProductChoiceProps) {
  return (
    <Section title="Use it for">
      <Text variant="detail" color="muted">
        {hint}
      </Text>
      <View style={styles.chips}>
        {builtInProductSchema.options.map((option) => (
          <Chip
            key={option}
            label={PRODUCT_INFO[option].shortName}
            isSelected={option === product}
            onPress={() => onSelect(option)}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
});
