import type { Span } from './types';

export const ERROR_KIND_BY_CAUSE = {
  missingOperand: 'syntax',
  missingOperator: 'syntax',
  unexpectedToken: 'syntax',
  unclosedParenthesis: 'syntax',
  decimalComma: 'syntax',
  invalidNumeral: 'syntax',
  multipleAmounts: 'syntax',
  unmarkedNumber: 'syntax',
  mixedFraction: 'syntax',
  countInSum: 'syntax',
  priceBasisInLabel: 'syntax',
  ambiguousDash: 'syntax',
  ambiguousTimeRange: 'syntax',
  unknownFunction: 'syntax',
  nonRealResult: 'syntax',
  lineTooLong: 'syntax',
  nestingTooDeep: 'syntax',
  zeroDivisor: 'divideByZero',
  emptyAverage: 'divideByZero',
  undefinedName: 'unknownVariable',
  failedName: 'unknownVariable',
  noPreviousResult: 'unknownVariable',
  incompatibleUnits: 'unitMismatch',
  incompatibleConversion: 'unitMismatch',
  quantityProduct: 'unitMismatch',
  quantityNotAllowed: 'unitMismatch',
  periodMismatch: 'unitMismatch',
  currencyMismatch: 'unitMismatch',
  currencyConversion: 'unitMismatch',
  mixedUnitsInTotal: 'unitMismatch',
  mixedDimensionsInTotal: 'unitMismatch',
  tooLarge: 'overflow',
  tooSmall: 'overflow',
} as const;

export type ErrorCause = keyof typeof ERROR_KIND_BY_CAUSE;
export type ErrorKind = (typeof ERROR_KIND_BY_CAUSE)[ErrorCause];

type ErrorDetails = {
  /** Defaults to the source text of each span. */
  subjects?: string[];
  fix?: Span & { replacement: string };
};

/** Fails one line. Spans are offsets into the normalized line; none means the whole expression. */
export class LineError extends Error {
  constructor(
    readonly errorCause: ErrorCause,
    readonly spans: Span[] = [],
    readonly details: ErrorDetails = {},
  ) {
    super(`The line failed with cause "${errorCause}".`);
  }
}

/** Narrows a caught value. Any other exception is a defect, so it is rethrown. */
export function requireLineError(error: unknown): LineError {
  if (error instanceof LineError) return error;
  throw error;
}
