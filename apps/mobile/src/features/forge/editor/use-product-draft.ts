import type { ColorTable, ValueRange } from '@tornado/model/color-table';
import { rescaleColorTable } from '@tornado/model/color-table-edits';
import { productNameSchema, type CustomProduct } from '@tornado/model/custom-product';
import { findFormulaError } from '@tornado/model/formula/parse';
import { useCallback, useMemo, useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';

import { useServices } from '../../../services/services';
import { PRODUCT_INFO } from '../../viewer/products';
import { DEFAULT_COLOR_TABLE, STARTERS, type Starter } from '../starters';
import { useCustomProducts } from '../use-custom-products';
import { roundRangeOutward } from './value-range';

const NEW_FIELDS = { revision: 0, name: '', expression: '', colorTable: DEFAULT_COLOR_TABLE };

export type ProductDraft = ReturnType<typeof useProductDraft>;

/** The unsaved state of the saved product `productId`, or of a new product. */
export function useProductDraft(productId: string | undefined) {
  const { createUuid } = useServices();
  const products = useCustomProducts();
  const [initialFields] = useState<CustomProduct>(
    () => products.find(({ id }) => id === productId) ?? { ...NEW_FIELDS, id: createUuid() },
  );
  const isSaved = initialFields.id === productId;
  const [fields, setFields] = useState(initialFields);
  // The colours follow the formula's values until the user chooses any.
  const [isAutoFitted, setIsAutoFitted] = useState(!isSaved);
  const [sweepRange, setSweepRange] = useState<ValueRange>();
  const updateFields = (changes: Partial<CustomProduct>) =>
    setFields((oldFields) => ({ ...oldFields, ...changes }));

  const otherProducts = products.filter(({ id }) => id !== fields.id);
  const takenNames = [...otherProducts, ...Object.values(PRODUCT_INFO)].map(({ name }) =>
    name.toLowerCase(),
  );
  const name = fields.name.trim() || findUnusedName(takenNames);
  const nameError = findNameError(name, takenNames);
  const isStarter = STARTERS.some(
    ({ expression, colorTable }) =>
      expression === fields.expression && colorTable === fields.colorTable,
  );

  return {
    /** Valid unless `formulaError` or `nameError` is set. */
    product: useMemo(() => ({ ...fields, name }), [fields, name]),
    typedName: fields.name,
    formulaError: findFormulaError(fields.expression),
    nameError,
    /** Undefined for a new product. */
    savedName: isSaved ? initialFields.name : undefined,
    hasChanges: !shallow(fields, initialFields),
    /** Whether a starter would replace something that the user made. */
    hasOwnWork: fields.expression !== '' && !isStarter,
    /** The formula's values on the previewed sweep, rounded outward. */
    sweepRange,
    setName: (typedName: string) => updateFields({ name: typedName }),
    setExpression: (expression: string) => updateFields({ expression }),
    setColorTable: (colorTable: ColorTable) => {
      setIsAutoFitted(false);
      updateFields({ colorTable });
    },
    applyStarter: ({ name: starterName, expression, colorTable }: Starter) => {
      const hasOwnName = fields.name !== '' && STARTERS.every((starter) => starter.name !== name);
      setIsAutoFitted(false);
      updateFields({ expression, colorTable, name: hasOwnName ? fields.name : starterName });
    },
    updateSweepRange: useCallback(
      (exactRange: ValueRange | undefined) => {
        const range = exactRange && roundRangeOutward(exactRange);
        setSweepRange(range);
        if (!range || !isAutoFitted) return;
        setFields((oldFields) => ({
          ...oldFields,
          colorTable: rescaleColorTable(DEFAULT_COLOR_TABLE, range),
        }));
      },
      [isAutoFitted],
    ),
  };
}

function findUnusedName(takenNames: string[]): string {
  let number = 1;
  while (takenNames.includes(`custom ${number}`)) number++;
  return `Custom ${number}`;
}

function findNameError(name: string, takenNames: string[]): string | undefined {
  if (takenNames.includes(name.toLowerCase())) return 'Another product has this name.';
  return productNameSchema.safeParse(name).error?.issues[0]?.message;
}
