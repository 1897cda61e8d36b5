import type { ErrorCause, ErrorKind } from './errors';

export type TaxRounding = 'down' | 'halfUp' | 'up';

export type CalculationSettings = {
  /** A fraction: '0.1' is 10%. */
  taxRate: string;
  reducedTaxRate: string;
  taxRounding: TaxRounding;
  /** Decimal places shown, from 0 to 10, or -1 for auto. */
  decimals: number;
  thousandsSeparator: boolean;
};

/** `value` is a decimal string without an exponent. */
export type Amount = { value: string; unit: string | null };

/** UTF-16 offsets into one line. `end` is exclusive. */
export type Span = { start: number; end: number };

export type HighlightRole = 'number' | 'operator' | 'variable' | 'keyword' | 'comment' | 'heading';

export type Highlight = Span & { role: HighlightRole };

export type LineKind = 'none' | 'value' | 'assignment' | 'total' | 'error';

export type TaxOperation = 'add' | 'remove' | 'amount';

/** `rate` is a fraction. */
export type AppliedTax = { operation: TaxOperation; rate: string };

export type Diagnostic = {
  cause: ErrorCause;
  span: Span;
  /** The words, amounts, units or limit that the error reason names. */
  subjects: string[];
  /** True when more typing at the end of the line could resolve the error. */
  isIncomplete: boolean;
  /** The whole corrected line, where the error has one obvious fix. */
  fixedText: string | null;
};

export type LineResult = {
  index: number;
  /** The source line, without its line ending. */
  text: string;
  label: string;
  expression: string;
  kind: LineKind;
  value: string | null;
  unit: string | null;
  error: ErrorKind | null;
  diagnostic: Diagnostic | null;
  /** Null when the line applies no tax, or several different rates. */
  appliedTax: AppliedTax | null;
  /** The amount typed on a total line, only when it differs from the computed sum. */
  typedTotal: Amount | null;
};

export type NoteResult = {
  lines: LineResult[];
  total: Amount | null;
  /** Value lines that `total` includes. */
  countedLineCount: number;
  /** Error lines, and value lines whose unit or currency keeps them out of `total`. */
  excludedLineCount: number;
};
