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

export type ErrorKind = 'syntax' | 'divideByZero' | 'unknownVariable' | 'unitMismatch' | 'overflow';

export type TaxOperation = 'add' | 'remove' | 'amount';

/** `rate` is a fraction. */
export type AppliedTax = { operation: TaxOperation; rate: string };
