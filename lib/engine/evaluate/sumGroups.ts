import { LineError } from '../errors';
import type { Span } from '../types';
import { convertAmount } from '../values/arithmetic';
import { type Decimal, ExactDecimal, UnboundedDecimal } from '../values/decimal';
import { createValue, type Value } from '../values/value';
import { UNSPECIFIED_CURRENCY } from '../vocabulary/currencies';
import type { Unit } from '../vocabulary/units';

type Group = Pick<Value, 'unit' | 'currency' | 'isPercent' | 'hasDecimals'> & {
  sum: Decimal;
  count: number;
};

/** The exact sums of a set of values, with a group per unit and currency, in no particular order. */
export type SumGroups = readonly Group[];

const EMPTY_SUM = new UnboundedDecimal(0);

function getGroup(
  groups: Group[],
  { unit, currency, isPercent, hasDecimals }: Value | Group,
): Group {
  for (let index = 0; index < groups.length; index++) {
    const group = groups[index];
    if (
      group.unit === unit &&
      group.currency === currency &&
      group.isPercent === isPercent &&
      group.hasDecimals === hasDecimals
    ) {
      return group;
    }
  }
  const group = { unit, currency, isPercent, hasDecimals, sum: EMPTY_SUM, count: 0 };
  groups.push(group);
  return group;
}

export function updateGroups(
  sumGroups: SumGroups,
  addedValues: Value[],
  removedValues: Value[],
): SumGroups {
  const groups = sumGroups.map((group) => ({ ...group }));
  for (const value of addedValues) {
    const group = getGroup(groups, value);
    group.sum = group.sum.plus(value.amount);
    group.count++;
  }
  for (const value of removedValues) {
    const group = getGroup(groups, value);
    group.sum = group.sum.minus(value.amount);
    group.count--;
  }
  return groups.filter((group) => group.count > 0);
}

export function mergeGroups(left: SumGroups, right: SumGroups): SumGroups {
  if (left.length === 0) return right;
  const groups = left.map((group) => ({ ...group }));
  for (const added of right) {
    const group = getGroup(groups, added);
    group.sum = group.sum.plus(added.sum);
    group.count += added.count;
  }
  return groups;
}

/** A line such as "金利 2%" states a rate, so it is not added to amounts. */
export function excludePercentages(sumGroups: SumGroups): SumGroups {
  return sumGroups.every((group) => group.isPercent)
    ? sumGroups
    : sumGroups.filter((group) => !group.isPercent);
}

export function countValues(sumGroups: SumGroups): number {
  return sumGroups.reduce((count, group) => count + group.count, 0);
}

export function listCurrencies(
  values: readonly Pick<Value, 'currency'>[],
): NonNullable<Value['currency']>[] {
  const currencies = values.flatMap(({ currency }) =>
    currency && currency !== UNSPECIFIED_CURRENCY ? [currency] : [],
  );
  return [...new Set(currencies)].sort();
}

/** Largest first within a dimension. */
export function listUnits(sumGroups: SumGroups): Unit[] {
  const units = new Set(sumGroups.flatMap(({ unit }) => (unit ? [unit] : [])));
  return [...units].sort(
    (left, right) => right.size.comparedTo(left.size) || (left.symbol < right.symbol ? -1 : 1),
  );
}

function checkUnits(sumGroups: SumGroups, targetUnit: Unit | null, span: Span): Unit | null {
  const units = listUnits(sumGroups);
  const unit = targetUnit ?? units[0] ?? null;
  const subjects = [[...new Set([...units, unit])].map((each) => each?.symbol).join(', ')];
  if (sumGroups.some((group) => group.unit?.dimension !== unit?.dimension)) {
    throw new LineError('mixedDimensionsInTotal', [span], { subjects });
  }
  if (!targetUnit && units.length > 1) {
    const fix = { start: span.end, end: span.end, replacement: ` to ${unit.symbol}` };
    throw new LineError('mixedUnitsInTotal', [span], { subjects: [...subjects, unit.symbol], fix });
  }
  return unit;
}

/** Different units add up only when `targetUnit` is given. Errors point at `span`. */
export function addGroups(sumGroups: SumGroups, targetUnit: Unit | null, span: Span): Value {
  const currencies = listCurrencies(sumGroups);
  if (currencies.length > 1) {
    throw new LineError('currencyMismatch', [span], { subjects: currencies });
  }
  const unit = checkUnits(sumGroups, targetUnit, span);
  const sum = sumGroups.reduce(
    (partialSum, group) => partialSum.plus(convertAmount(createValue(group.sum, group.unit), unit)),
    EMPTY_SUM,
  );
  const value = createValue(new ExactDecimal(sum), unit);
  value.currency = currencies[0] ?? sumGroups.find((group) => group.currency)?.currency ?? null;
  value.hasDecimals = sumGroups.some((group) => group.hasDecimals);
  return value;
}
