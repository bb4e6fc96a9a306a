// The server stores no custom product: each request carries the formula and the range to encode.
import { z } from 'zod';

import { clamp } from './clamp.ts';
import { getColorTableRange } from './color-table.ts';
import { expressionSchema, type CustomProduct } from './custom-product.ts';

const MAX_RANGE_MAGNITUDE = 1e12;
const rangeEndSchema = z.coerce.number().min(-MAX_RANGE_MAGNITUDE).max(MAX_RANGE_MAGNITUDE);

export const formulaParametersSchema = z
  .object({ expression: expressionSchema, min: rangeEndSchema, max: rangeEndSchema })
  .refine(({ min, max }) => min <= max, 'min must not exceed max');
export type FormulaParameters = z.infer<typeof formulaParametersSchema>;

/** FormulaParameters as a query string. It also identifies a custom product's patches. */
export const formulaQuerySchema = z.templateLiteral(['expression=', z.string()]);
export type FormulaQuery = z.infer<typeof formulaQuerySchema>;

export function isFormulaQuery(text: string): text is FormulaQuery {
  return text.startsWith('expression=');
}

/** Independent of the name and the colours, so changing those needs no request. */
export function getFormulaQuery({ expression, colorTable }: CustomProduct): FormulaQuery {
  const { min, max } = getColorTableRange(colorTable);
  const limitValue = (value: number) => clamp(value, -MAX_RANGE_MAGNITUDE, MAX_RANGE_MAGNITUDE);
  return `expression=${encodeURIComponent(expression)}&min=${limitValue(min)}&max=${limitValue(max)}`;
}

const valueRangeSchema = z.object({ min: z.number(), max: z.number() });

/** A formula's values on one cut. `ranges` is null when no gate has a value. */
export const formulaSummarySchema = z.object({
  ranges: z.object({ full: valueRangeSchema, withoutOutliers: valueRangeSchema }).nullable(),
});
export type FormulaSummary = z.infer<typeof formulaSummarySchema>;
