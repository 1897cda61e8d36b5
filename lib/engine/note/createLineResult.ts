import { ERROR_KIND_BY_CAUSE } from '../errors';
import type { Outcome } from '../evaluate/runAction';
import type { Statement } from '../parse/statement';
import type { AppliedTax, Diagnostic, LineResult } from '../types';
import { toAmount } from '../values/value';

export function getOnlyTax([first, ...others]: AppliedTax[]): AppliedTax | null {
  const isUniform = others.every(
    (tax) => tax.rate === first.rate && tax.operation === first.operation,
  );
  return isUniform ? first : null;
}

export function createLineResult(
  index: number,
  text: string,
  statement: Statement,
  outcome: Outcome | null,
  diagnostic: Diagnostic | null,
): LineResult {
  const isText = !outcome && !diagnostic;
  return {
    index,
    text,
    label: isText ? text.trim() : statement.label,
    expression: isText ? '' : statement.expressionText,
    kind: outcome?.kind ?? (isText ? 'none' : 'error'),
    value: outcome?.value.amount.toFixed() ?? null,
    unit: outcome?.value.unit?.symbol ?? null,
    error: diagnostic && ERROR_KIND_BY_CAUSE[diagnostic.cause],
    diagnostic,
    appliedTax: null,
    typedTotal: outcome?.typedValue ? toAmount(outcome.typedValue) : null,
  };
}
