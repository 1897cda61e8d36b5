import type { Condition } from '../parse/statement';
import type { BindingKind } from '../tokenize/token';
import type { AppliedTax, CalculationSettings } from '../types';
import type { Value } from '../values/value';

import type { SumAccumulator } from './SumAccumulator';

/** `value` is null for a forward name, and for a name whose line failed. */
export type Binding = { kind: BindingKind; value: Value | null };

/** All that evaluating one line reads from the rest of the note. */
export type Scope = {
  settings: CalculationSettings;
  getBinding: (name: string) => Binding | undefined;
  getAccumulator: () => SumAccumulator;
  checkCondition: (condition: Condition) => boolean;
  /** Collects the taxes that the line applies. */
  appliedTaxes: AppliedTax[];
};
