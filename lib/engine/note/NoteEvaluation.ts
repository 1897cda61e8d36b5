import type { Binding } from '../evaluate/scope';
import type { Segment } from '../evaluate/segment';
import { getEvaluationKey } from '../evaluationKey';
import { findAssignedName } from '../parse/parseSource';
import { splitLines } from '../splitLines';
import type { CalculationSettings, LineResult, NoteResult } from '../types';

import { LineEvaluator } from './LineEvaluator';
import type { LineRecord } from './lineRecord';
import { matchRecords } from './matchRecords';
import { summarizeNote } from './summarizeNote';

type EvaluationState = {
  settings: CalculationSettings;
  records: LineRecord[];
  lastSegment: Segment | null;
};

/** Kept beside each result, so that a NoteResult is plain data. */
const statesByResult = new WeakMap<NoteResult, EvaluationState>();

export const FORWARD_BINDING: Binding = { kind: 'forward', value: null };

export function getRecords(result: NoteResult): LineRecord[] {
  return statesByResult.get(result)?.records ?? [];
}

/** A substring can keep its whole parent alive, so each edited line would retain a copy of the note. */
function detachSubstring(text: string): string {
  return ` ${text}`.slice(1);
}

/** A resumable evaluation. A first pass collects the assigned names, and a second evaluates. */
export class NoteEvaluation {
  private readonly lines: string[];
  private readonly firstLineIndex: number;
  private readonly previousRecords: (LineRecord | undefined)[];
  private readonly previousSegment: Segment | null;
  private readonly evaluator: LineEvaluator;
  private readonly records: LineRecord[] = [];
  private readonly lineResults: LineResult[] = [];
  private scannedLineCount = 0;

  constructor(body: string, settings: CalculationSettings, previousResult?: NoteResult) {
    const state = previousResult && statesByResult.get(previousResult);
    const previous =
      state && getEvaluationKey(state.settings) === getEvaluationKey(settings) ? state : null;
    this.lines = splitLines(body);
    this.firstLineIndex = this.lines.findIndex((text) => text.trim() !== '');
    this.previousRecords = matchRecords(this.lines, previous?.records ?? []);
    this.previousSegment = previous?.lastSegment ?? null;
    this.evaluator = new LineEvaluator({ ...settings }, this.lines);
  }

  /** Processes up to `lineCount` lines. Returns the result once the whole note is evaluated. */
  processLines(lineCount: number): NoteResult | null {
    const scanCount = Math.min(lineCount, this.lines.length - this.scannedLineCount);
    this.scanLines(this.scannedLineCount + scanCount);
    this.evaluateLines(Math.min(this.records.length + lineCount - scanCount, this.lines.length));
    return this.records.length === this.lines.length ? this.createResult() : null;
  }

  /** From 0 to 1. */
  getProgress(): number {
    return this.records.length / this.lines.length;
  }

  private scanLines(end: number): void {
    const { lines, previousRecords } = this;
    for (let index = this.scannedLineCount; index < end; index++) {
      const previous = previousRecords[index];
      let name: string | null;
      if (previous?.result.text === lines[index]) {
        lines[index] = previous.result.text;
        name = previous.statement.bindingKind === 'variable' ? previous.statement.name : null;
      } else {
        if (previousRecords.length > 0) lines[index] = detachSubstring(lines[index]);
        name = findAssignedName(lines[index]);
      }
      if (name !== null) this.evaluator.bindings.set(name, FORWARD_BINDING);
    }
    this.scannedLineCount = end;
  }

  private evaluateLines(end: number): void {
    const { lines, previousRecords, evaluator, records, lineResults, firstLineIndex } = this;
    for (let index = records.length; index < end; index++) {
      const record = evaluator.evaluateLine(
        index,
        lines[index],
        index === firstLineIndex,
        previousRecords[index],
      );
      records.push(record);
      lineResults.push(record.result);
    }
  }

  private createResult(): NoteResult {
    const { accumulator, settings } = this.evaluator;
    accumulator.segment = this.previousSegment;
    const result = { lines: this.lineResults, ...summarizeNote(accumulator) };
    statesByResult.set(result, {
      settings,
      records: this.records,
      lastSegment: accumulator.segment,
    });
    return result;
  }
}
