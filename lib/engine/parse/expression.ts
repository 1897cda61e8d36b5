import type { SumKind } from '../tokenize/token';
import type { Span, TaxOperation } from '../types';
import type { Decimal, RoundingMode } from '../values/decimal';
import type { Value } from '../values/value';
import type { Unit } from '../vocabulary/units';

/** The lines that a sum covers; see SumAccumulator. */
export type SumRange = SumKind | 'openSection' | 'openSubtotal';

export type BinaryOperator = 'plus' | 'minus' | 'times' | 'divide' | 'power';

export type TaxStep = {
  type: 'tax';
  operation: TaxOperation;
  /** A setting, or the rate typed in the phrase. */
  rate: 'taxRate' | 'reducedTaxRate' | Decimal;
  /** Only the English +tax rounds an unmarked amount with decimals to cents. */
  isEnglish: boolean;
};

/** An operation on the value to its left. */
export type Step = Span &
  (
    | { type: BinaryOperator | 'discount' | 'markup'; operand: Expression }
    | TaxStep
    | { type: 'round'; mode: RoundingMode; step: Decimal }
    | { type: 'convert' | 'per'; unit: Unit }
    | { type: 'negate' | 'sqrt' | 'abs' }
  );

/** A chain is flat, so a line of thousands of terms needs no deep recursion. */
export type Chain = Span & { type: 'chain'; first: Expression; steps: Step[] };

export type Expression =
  | Chain
  | (Span & { type: 'literal'; value: Value })
  | (Span & { type: 'name'; name: string })
  | (Span & { type: 'previous' })
  | (Span & { type: 'sum'; range: SumRange; unit: Unit | null });

export function createChain(first: Expression, steps: Step[]): Expression {
  if (steps.length === 0) return first;
  const start = Math.min(first.start, steps[0].start);
  const end = Math.max(first.end, steps[steps.length - 1].end);
  return { type: 'chain', first, steps, start, end };
}

export function createLiteral(value: Value, { start, end }: Span): Expression {
  return { type: 'literal', value, start, end };
}

export function createSum(
  range: SumRange,
  { start, end }: Span,
  unit: Unit | null = null,
): Expression {
  return { type: 'sum', range, unit, start, end };
}

export function createBinaryStep(
  type: BinaryOperator | 'discount' | 'markup',
  operand: Expression,
): Step {
  return { type, operand, start: operand.start, end: operand.end };
}
