import { getFormulaQuery } from '@tornado/model/formula-api';
import { useDeferredValue, useMemo, useState } from 'react';

import { RadarPreview } from '../../colors/preview/radar-preview';
import { LockedState } from '../../paywall/locked-state';
import { useFeatureGate } from '../../paywall/use-feature-gate';
import { useDebouncedValue } from './use-debounced-value';
import type { ProductDraft } from './use-product-draft';
import { ValueSummary } from './value-summary';

const REQUEST_DELAY_MS = 350;

/** The draft on the newest scan. It keeps the last valid formula, and starts on reflectivity. */
export function FormulaPreview({ draft }: { draft: ProductDraft }) {
  const { isUnlocked } = useFeatureGate('customProducts');
  const validProduct = draft.formulaError ? undefined : draft.product;

  // A change that needs a request waits for a pause. Any other, such as a colour, shows at once.
  const query = validProduct && getFormulaQuery(validProduct);
  const hasSettled = useDebouncedValue(query, REQUEST_DELAY_MS) === query;
  const [settledProduct, setSettledProduct] = useState(validProduct);
  if (hasSettled && validProduct && validProduct !== settledProduct)
    setSettledProduct(validProduct);
  const shownProduct = useDeferredValue(settledProduct);
  const view = useMemo(() => ({ product: shownProduct ?? ('REF' as const) }), [shownProduct]);

  if (!isUnlocked) return <LockedState feature="customProducts" />;
  return (
    <RadarPreview view={view}>
      <ValueSummary draft={draft} shownProduct={shownProduct} />
    </RadarPreview>
  );
}
