import { z } from 'zod';

import { colorTableSchema } from './color-table.ts';
import { findFormulaError } from './formula/parse.ts';
import { createTextSchema } from './user-text.ts';

export const MAX_PRODUCT_NAME_LENGTH = 30;

export const expressionSchema = z.string().superRefine((expression, context) => {
  const error = findFormulaError(expression);
  if (error) context.addIssue(error.message);
});

export const productNameSchema = createTextSchema('name', MAX_PRODUCT_NAME_LENGTH).refine(
  (name) => name !== '',
  'Enter a name.',
);

/** Self-contained, so that a view which holds one draws the same after the original has changed. */
export const customProductSchema = z.object({
  id: z.uuid(),
  /** Incremented by each edit. */
  revision: z.int().nonnegative(),
  name: productNameSchema,
  expression: expressionSchema,
  colorTable: colorTableSchema,
});
export type CustomProduct = z.infer<typeof customProductSchema>;
