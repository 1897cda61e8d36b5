import { requireLineError } from '../errors';
import { createDiagnostic } from '../evaluate/createDiagnostic';
import { type Outcome, runAction } from '../evaluate/runAction';
import type { Binding, Scope } from '../evaluate/scope';
import { SumAccumulator } from '../evaluate/SumAccumulator';
import { parseSource } from '../parse/parseSource';
import type { Condition, Statement } from '../parse/statement';
import type { BindingKind } from '../tokenize/token';
import type { AppliedTax, CalculationSettings, Diagnostic, LineResult } from '../types';
import { areValuesEqual, type Value } from '../values/value';

import { createLineResult, getOnlyTax } from './createLineResult';
import { hasMarkedPrices } from './hasMarkedPrices';
import type { Dependency, LineRecord } from './lineRecord';

const RULED_LINE = /^\s*[^\s\wぁ-鿿]{3,}\s*$/;

function createBinding(
  kind: BindingKind,
  value: Value | null,
  previous: LineRecord | undefined,
): Binding {
  return previous?.binding?.kind === kind && previous.value === value
    ? previous.binding
    : { kind, value };
}

/** Evaluates the lines of one note from top to bottom, and records what each of them reads. */
export class LineEvaluator implements Scope {
  readonly accumulator = new SumAccumulator();
  readonly bindings = new Map<string, Binding>();
  appliedTaxes: AppliedTax[] = [];
  private dependencies: Dependency[] = [];
  private readsAccumulator = false;
  private isMarkedNote: boolean | undefined;

  constructor(
    readonly settings: CalculationSettings,
    private readonly lines: string[],
  ) {}

  getBinding(name: string): Binding | undefined {
    const binding = this.bindings.get(name);
    this.dependencies.push({ name, binding });
    return binding;
  }

  getAccumulator(): SumAccumulator {
    this.readsAccumulator = true;
    return this.accumulator;
  }

  checkCondition(condition: Condition): boolean {
    // Reading the accumulator makes the line run on every evaluation, which each condition needs.
    const accumulator = this.getAccumulator();
    if (condition !== 'hasMarkedPrices') return accumulator[condition];
    this.isMarkedNote ??= hasMarkedPrices(this.lines);
    return this.isMarkedNote;
  }

  /** `previous` is this line's record from the previous evaluation, possibly for another text. */
  evaluateLine(
    index: number,
    text: string,
    isFirstLine: boolean,
    previous: LineRecord | undefined,
  ): LineRecord {
    const isSameLine = previous?.result.text === text && previous.isFirstLine === isFirstLine;
    let record: LineRecord;
    if (isSameLine && this.isResultValid(previous)) {
      const hasMoved = previous.result.index !== index;
      record = hasMoved ? { ...previous, result: { ...previous.result, index } } : previous;
    } else {
      this.dependencies = [];
      const statement =
        isSameLine && this.isStatementValid(previous)
          ? previous.statement
          : parseSource(text, isFirstLine, this.getBindingKind);
      record = this.runStatement(index, text, isFirstLine, statement, previous);
    }
    this.commitRecord(record);
    return record;
  }

  private readonly getBindingKind = (name: string): BindingKind | undefined =>
    this.getBinding(name)?.kind;

  private isResultValid({ dependencies, readsAccumulator }: LineRecord): boolean {
    for (let index = 0; index < dependencies.length; index++) {
      if (this.bindings.get(dependencies[index].name) !== dependencies[index].binding) return false;
    }
    return !readsAccumulator;
  }

  private isStatementValid({ dependencies }: LineRecord): boolean {
    const kindsByName = new Map(dependencies.map(({ name, binding }) => [name, binding?.kind]));
    return [...kindsByName].every(([name, kind]) => this.getBindingKind(name) === kind);
  }

  private runStatement(
    index: number,
    text: string,
    isFirstLine: boolean,
    statement: Statement,
    previous: LineRecord | undefined,
  ): LineRecord {
    this.readsAccumulator = false;
    this.appliedTaxes = [];
    this.accumulator.segment = previous?.segment ?? null;

    let outcome: Outcome | null = null;
    let diagnostic: Diagnostic | null = null;
    try {
      outcome = runAction(statement.action, this);
    } catch (error) {
      diagnostic = createDiagnostic(requireLineError(error), text, statement.expressionSpan);
    }
    const result = createLineResult(index, text, statement, outcome, diagnostic);
    if (outcome && this.appliedTaxes.length > 0) result.appliedTax = getOnlyTax(this.appliedTaxes);
    if (statement.closes && result.kind !== 'value') {
      this.getAccumulator().closeRange(statement.closes);
    }

    // An equal result keeps its objects, so the lines that depend on it stay valid.
    let value: Value | null = outcome?.value ?? null;
    if (value && previous?.value && areValuesEqual(value, previous.value)) value = previous.value;
    const binding = this.canBind(statement, result)
      ? createBinding(statement.bindingKind, value, previous)
      : null;

    const { dependencies, readsAccumulator } = this;
    const segment = readsAccumulator ? this.accumulator.segment : null;
    return {
      result,
      statement,
      value,
      binding,
      isFirstLine,
      dependencies,
      readsAccumulator,
      segment,
    };
  }

  /** A label names its line only if the note never assigns that name. */
  private canBind({ name, bindingKind }: Statement, { kind }: LineResult): boolean {
    if (name === null || bindingKind === 'variable') return name !== null;
    if (kind === 'none') return false;
    const currentKind = this.getBindingKind(name);
    return currentKind !== 'variable' && currentKind !== 'forward';
  }

  private commitRecord({ result, statement, value, binding }: LineRecord): void {
    if (binding && statement.name !== null) this.bindings.set(statement.name, binding);
    this.accumulator.recordResult(result.kind, value);
    if (result.kind === 'value' && binding && value?.amount.isPositive()) {
      this.accumulator.hasDashedLabels = binding.kind === 'dashedLabel';
    }
    if (statement.closes === 'section') {
      this.accumulator.isLastTotalTyped =
        statement.action?.type === 'typedTotal' && value?.unit === null;
    }
    // A receipt's payment lines continue below a rule, but not below other text.
    if (result.kind === 'none' && this.accumulator.isBelowTotal) {
      this.accumulator.isBelowTotal = RULED_LINE.test(result.text);
    }
  }
}
