/**
 * The products that a formula can read, in the units of product.ts. SRV depends on each viewer's
 * storm motion and HCA is a class number, so neither is a quantity of the gate itself.
 */
export const BASE_PRODUCTS = ['REF', 'VEL', 'SW', 'ZDR', 'CC', 'KDP'] as const;
export type BaseProduct = (typeof BASE_PRODUCTS)[number];

export const FUNCTION_NAMES = ['abs', 'min', 'max'] as const;
export type FunctionName = (typeof FUNCTION_NAMES)[number];

export type Operator = '+' | '-' | '*' | '/';

/** In UTF-16 code units. */
export const MAX_EXPRESSION_LENGTH = 200;
/** Open parentheses at any one point, those of functions included. */
export const MAX_NESTING_DEPTH = 10;

/** The syntax tree of an expression. */
export type Formula =
  | { kind: 'number'; value: number }
  | { kind: 'product'; product: BaseProduct }
  | { kind: 'operation'; name: Operator | FunctionName | 'negate'; operands: Formula[] };

/** UTF-16 indexes into an expression as it was typed. `endIndex` is exclusive. */
export interface TextSpan {
  startIndex: number;
  endIndex: number;
}

/** `message` and `hint` are shown to the user. */
export class FormulaError extends Error {
  override name = 'FormulaError';
  readonly span: TextSpan;
  readonly hint: string | undefined;

  constructor(message: string, { startIndex, endIndex }: TextSpan, hint?: string) {
    super(message);
    this.span = { startIndex, endIndex };
    this.hint = hint;
  }
}

/** The distinct products that `formula` reads, in the order of BASE_PRODUCTS. */
export function listFormulaInputs(formula: Formula): BaseProduct[] {
  return BASE_PRODUCTS.filter((product) => hasInput(formula, product));
}

function hasInput(formula: Formula, product: BaseProduct): boolean {
  return formula.kind === 'operation'
    ? formula.operands.some((operand) => hasInput(operand, product))
    : formula.kind === 'product' && formula.product === product;
}
