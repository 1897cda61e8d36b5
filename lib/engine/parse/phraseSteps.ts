import { LineError } from '../errors';
import type { Token, TokenKind } from '../tokenize/token';
import type { Span, TaxOperation } from '../types';
import { ExactDecimal, ONE, ONE_HALF, type RoundingMode } from '../values/decimal';
import { createValue } from '../values/value';

import { createBinaryStep, createLiteral, type Step, type TaxStep } from './expression';

const FIFTY_PERCENT = { ...createValue(ONE_HALF), isPercent: true };

const TAX_OPERATIONS: Partial<Record<TokenKind, TaxOperation>> = {
  taxAdd: 'add',
  taxRemove: 'remove',
  taxAmount: 'amount',
};

const ROUNDING_MODES: Partial<Record<string, RoundingMode>> = {
  roundDown: 'down',
  roundUp: 'up',
  roundHalfUp: 'halfUp',
  round: 'halfUp',
  floor: 'floor',
  ceil: 'ceil',
};

/** `tokens` is one tax phrase, or one with 軽減 on either side. */
export function createTaxStep(tokens: Token[]): Span & TaxStep {
  const isReduced = tokens.some((token) => token.kind === 'reducedRate');
  const typedRate = tokens.find((token) => token.value)?.value?.amount;
  return {
    type: 'tax',
    operation: tokens.map((token) => TAX_OPERATIONS[token.kind]).find(Boolean) ?? 'add',
    rate: typedRate ?? (isReduced ? 'reducedTaxRate' : 'taxRate'),
    isEnglish: tokens.some((token) => /[a-z]/.test(token.text)),
    start: tokens[0].start,
    end: tokens[tokens.length - 1].end,
  };
}

function createHalfStep(token: Token): Step {
  return createBinaryStep('discount', createLiteral(FIFTY_PERCENT, token));
}

export function createSuperscriptStep(token: Token): Step {
  const exponent = createValue(new ExactDecimal(token.text.normalize('NFKC')));
  return createBinaryStep('power', createLiteral(exponent, token));
}

/** Returns the step of a one-token phrase, or null when `token` is not one. */
export function createKeywordStep(token: Token): Step | null {
  const { start, end, unit } = token;
  if (token.kind === 'half') return createHalfStep(token);
  if (token.kind === 'conversion') {
    if (!unit) throw new LineError('currencyConversion', [token]);
    return { type: 'convert', unit, start, end };
  }
  const mode = ROUNDING_MODES[token.kind];
  return mode ? { type: 'round', mode, step: token.value?.amount ?? ONE, start, end } : null;
}

export function createFunctionStep(token: Token): Step {
  const { text, start, end } = token;
  if (text === 'sqrt' || text === '√') return { type: 'sqrt', start, end };
  if (text === 'abs') return { type: 'abs', start, end };
  if (text === 'half of') return createHalfStep(token);
  const mode = ROUNDING_MODES[text];
  if (!mode) throw new LineError('unknownFunction', [token]);
  return { type: 'round', mode, step: ONE, start, end };
}
