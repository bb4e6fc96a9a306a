// sum     = term { ("+" | "-") term }
// term    = factor { ("*" | "/") factor }
// factor  = ("+" | "-") factor | number | product | "(" sum ")"
//         | "abs" "(" sum ")" | ("min" | "max") "(" sum "," sum { "," sum } ")"
import {
  BASE_PRODUCTS,
  FormulaError,
  listFormulaInputs,
  MAX_EXPRESSION_LENGTH,
  MAX_NESTING_DEPTH,
  type Formula,
  type FunctionName,
  type Operator,
} from './syntax.ts';
import { tokenizeExpression, type Token } from './tokenize.ts';

const USAGE_HINTS: Record<FunctionName, string> = {
  abs: 'abs takes one value: abs(VEL).',
  min: 'min takes two or more values: min(REF, 60).',
  max: 'max takes two or more values: max(REF, 0).',
};

/** Throws FormulaError, which names the offending token. */
export function parseFormula(expression: string): Formula {
  const wholeSpan = { startIndex: 0, endIndex: expression.length };
  if (expression.length > MAX_EXPRESSION_LENGTH) {
    const message = `Keep the formula to ${MAX_EXPRESSION_LENGTH} characters or fewer`;
    throw new FormulaError(message, { ...wholeSpan, startIndex: MAX_EXPRESSION_LENGTH });
  }
  const tokens = tokenizeExpression(expression);
  if (tokens.length === 0) throw new FormulaError('Enter a formula', wholeSpan);

  const formula = new Parser(tokens).parseAll();
  if (listFormulaInputs(formula).length === 0) {
    const hint = `Add one of ${BASE_PRODUCTS.join(', ')}.`;
    throw new FormulaError('Use at least one product', wholeSpan, hint);
  }
  return formula;
}

export function findFormulaError(expression: string): FormulaError | undefined {
  try {
    parseFormula(expression);
    return undefined;
  } catch (error) {
    if (error instanceof FormulaError) return error;
    throw error;
  }
}

function createTokenError(problem: string, token: Token, hint?: string): FormulaError {
  return new FormulaError(`${problem}: ${token.text}`, token, hint);
}

/** Recursive descent over at least one token. */
class Parser {
  private readonly tokens: Token[];
  private index = 0;
  private depth = 0;

  constructor(tokens: Token[]) {
    this.tokens = tokens;
  }

  parseAll(): Formula {
    const formula = this.parseSum();
    const extraToken = this.tokens[this.index];
    if (extraToken) throw createExtraTokenError(extraToken);
    return formula;
  }

  private parseSum(): Formula {
    return this.parseChain(['+', '-'], () => this.parseTerm());
  }

  private parseTerm(): Formula {
    return this.parseChain(['*', '/'], () => this.parseFactor());
  }

  /** Left-associative. */
  private parseChain(operators: Operator[], parseOperand: () => Formula): Formula {
    let formula = parseOperand();
    for (;;) {
      const name = operators.find((operator) => operator === this.tokens[this.index]?.kind);
      if (!name) return formula;
      this.index++;
      formula = { kind: 'operation', name, operands: [formula, parseOperand()] };
    }
  }

  private parseFactor(): Formula {
    const token = this.tokens[this.index++];
    if (!token) throw createTokenError('Missing value after', this.tokens.at(-1)!);
    switch (token.kind) {
      case 'number':
        return { kind: 'number', value: token.value };
      case 'product':
        return { kind: 'product', product: token.product };
      case 'function':
        return this.parseCall(token, token.name);
      case '(':
        return this.parseEnclosed(token, () => this.parseSum());
      case '+':
        return this.parseFactor();
      case '-':
        return { kind: 'operation', name: 'negate', operands: [this.parseFactor()] };
      default:
        throw createTokenError('Missing value before', token);
    }
  }

  private parseCall(nameToken: Token, name: FunctionName): Formula {
    const openingToken = this.tokens[this.index++];
    if (openingToken?.kind !== '(') {
      throw createTokenError('Missing bracket after', nameToken, USAGE_HINTS[name]);
    }
    const operands = this.parseEnclosed(openingToken, () => this.parseArguments());
    if (name === 'abs' ? operands.length > 1 : operands.length < 2) {
      throw createTokenError('Wrong number of values for', nameToken, USAGE_HINTS[name]);
    }
    return { kind: 'operation', name, operands };
  }

  private parseArguments(): Formula[] {
    const operands = [this.parseSum()];
    const commaIndexes: number[] = [];
    while (this.tokens[this.index]?.kind === ',') {
      commaIndexes.push(this.index++);
      operands.push(this.parseSum());
    }
    // A lone comma must be the separator, but max(CC, 0,5) may mean max(CC, 0.5).
    if (commaIndexes.length > 1) commaIndexes.forEach((index) => this.rejectDecimalComma(index));
    return operands;
  }

  private rejectDecimalComma(commaIndex: number): void {
    const before = this.tokens[commaIndex - 1]!;
    const after = this.tokens[commaIndex + 1]!;
    const text = `${before.text},${after.text}`;
    if (before.endIndex + 1 !== after.startIndex || !/^\d+,\d+$/.test(text)) return;
    throw new FormulaError(
      `Unclear number: ${text}`,
      { startIndex: before.startIndex, endIndex: after.endIndex },
      `Write ${before.text}.${after.text}, or put a space after the comma.`,
    );
  }

  /** Parses what follows `openingToken`, then its closing parenthesis. */
  private parseEnclosed<Content>(openingToken: Token, parseContent: () => Content): Content {
    if (++this.depth > MAX_NESTING_DEPTH) {
      const hint = `Brackets can go ${MAX_NESTING_DEPTH} deep.`;
      throw createTokenError('Nested too deeply', openingToken, hint);
    }
    const content = parseContent();
    const closingToken = this.tokens[this.index++];
    if (!closingToken) throw createTokenError('Unclosed bracket', openingToken);
    if (closingToken.kind !== ')') throw createExtraTokenError(closingToken);
    this.depth--;
    return content;
  }
}

/** For a token that follows a complete value. */
function createExtraTokenError(token: Token): FormulaError {
  if (token.kind === ')') return createTokenError('Unmatched bracket', token);
  return token.kind === ','
    ? createTokenError('Unexpected token', token, 'Write numbers like 1000 or 0.95, with no comma.')
    : createTokenError('Missing operator before', token);
}
