import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMutation } from '@tanstack/react-query';
import { MAX_PRODUCT_NAME_LENGTH } from '@tornado/model/custom-product';
import { countCharacters } from '@tornado/model/user-text';
import { useEffect, useState } from 'react';

import type { RootStackParamList } from '../../navigation/routes';
import { requestPersistentStorage } from '../../services/persistent-storage';
import { useServices } from '../../services/services';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { DiscardGuard } from '../../ui/discard-guard';
import { SegmentedControl } from '../../ui/segmented-control';
import { TextField } from '../../ui/text-field';
import { DeleteButton } from '../colors/delete-button';
import { FormScrollView, PreviewPage } from '../colors/preview/preview-page';
import { useFeatureGate } from '../paywall/use-feature-gate';
import { FormulaEditor } from './editor/formula-editor';
import { FormulaPreview } from './editor/formula-preview';
import { ProductColors } from './editor/product-colors';
import { StarterPicker } from './editor/starter-picker';
import { useProductDraft } from './editor/use-product-draft';
import { createProductStore } from './product-store';

const TAB_OPTIONS = [
  { value: 'formula', label: 'Formula' },
  { value: 'starters', label: 'Starters' },
  { value: 'colors', label: 'Colors' },
  { value: 'name', label: 'Name' },
] as const;
type Tab = (typeof TAB_OPTIONS)[number]['value'];

export function ForgeScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootStackParamList, 'Forge'>) {
  const store = createProductStore(useServices().keyValueStore);
  const { runIfUnlocked } = useFeatureGate('customProducts');
  const draft = useProductDraft(route.params?.productId);
  const { product, formulaError, nameError } = draft;
  const [tab, setTab] = useState<Tab>('formula');
  const [rejectedExpression, setRejectedExpression] = useState<string>();
  const write = useMutation({
    mutationFn: (action: 'save' | 'delete') =>
      action === 'save' ? store.saveProduct(product) : store.deleteProduct(product.id),
    onSuccess: () => void requestPersistentStorage(),
  });

  // In an effect, so that the discard guard is off by the time the screen closes.
  useEffect(() => {
    if (write.isSuccess) navigation.goBack();
  }, [write.isSuccess, navigation]);

  function saveProduct() {
    if (formulaError) {
      setRejectedExpression(product.expression);
      setTab('formula');
    } else if (nameError) {
      setTab('name');
    } else {
      runIfUnlocked(() => write.mutate('save'));
    }
  }

  const deleteButton = draft.savedName !== undefined && (
    <DeleteButton
      label="Delete product"
      name={draft.savedName}
      message="Saved moments and links that show it will still open."
      onDelete={() => write.mutate('delete')}
    />
  );

  return (
    <PreviewPage
      title="Product Forge"
      subtitle={product.name}
      preview={<FormulaPreview draft={draft} />}
      onBack={() => navigation.goBack()}
      trailing={<Button isCompact label="Save" disabled={write.isPending} onPress={saveProduct} />}
    >
      {write.isError && (
        <Banner tone="error" message={`Couldn’t ${write.variables} this product. Try again.`} />
      )}
      <SegmentedControl label="Edit" options={TAB_OPTIONS} value={tab} onChange={setTab} />
      {tab === 'formula' ? (
        <FormulaEditor
          expression={product.expression}
          error={formulaError}
          isRejected={rejectedExpression === product.expression}
          onChange={draft.setExpression}
          footer={deleteButton}
        />
      ) : (
        <FormScrollView key={tab}>
          {tab === 'starters' && <StarterPicker draft={draft} />}
          {tab === 'colors' && <ProductColors draft={draft} />}
          {tab === 'name' && (
            <TextField
              label="Name"
              value={draft.typedName}
              placeholder={product.name}
              hint="Shown in the product picker, and in anything you share."
              error={nameError}
              counter={`${countCharacters(draft.typedName)} / ${MAX_PRODUCT_NAME_LENGTH}`}
              returnKeyType="done"
              onChangeText={draft.setName}
            />
          )}
          {deleteButton}
        </FormScrollView>
      )}
      <DiscardGuard hasChanges={draft.hasChanges && !write.isSuccess} />
    </PreviewPage>
  );
}
