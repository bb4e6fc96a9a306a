import { useState } from 'react';
import { View } from 'react-native';

import { ConfirmDialog } from '../../../ui/confirm-dialog';
import { OptionRow } from '../../../ui/list-row';
import { STARTERS, type Starter } from '../starters';
import type { ProductDraft } from './use-product-draft';

export function StarterPicker({ draft }: { draft: ProductDraft }) {
  const [pendingStarter, setPendingStarter] = useState<Starter>();
  const chooseStarter = draft.hasOwnWork ? setPendingStarter : draft.applyStarter;

  function confirmStarter() {
    if (pendingStarter) draft.applyStarter(pendingStarter);
    setPendingStarter(undefined);
  }

  return (
    <View role="radiogroup" aria-label="Starter formulas">
      {STARTERS.map((starter, index) => (
        <OptionRow
          key={starter.name}
          title={starter.name}
          subtitle={`${starter.expression}\n${starter.description}`}
          isSelected={starter.expression === draft.product.expression}
          hasDivider={index > 0}
          onPress={() => chooseStarter(starter)}
        />
      ))}
      <ConfirmDialog
        isOpen={pendingStarter !== undefined}
        title="Replace your formula?"
        message="The starter takes the place of your formula and colors."
        confirmLabel="Replace"
        onConfirm={confirmStarter}
        onCancel={() => setPendingStarter(undefined)}
      />
    </View>
  );
}
