import type { SumRange } from '../parse/expression';
import type { LineKind } from '../types';
import type { Value } from '../values/value';
import type { Unit } from '../vocabulary/units';

import { createSegment, type Segment } from './segment';
import { mergeTallies, type Tally } from './tally';

/** The results of the lines evaluated so far. Values are summed only when a line reads a sum. */
export class Ledger {
  /** The nearest result above. Null when there is none or that line failed. */
  previousValue: Value | null = null;
  firstUnit: Unit | null = null;
  valueCount = 0;
  errorCount = 0;
  isBelowTotal = false;

  /** The segment that ends at the current line: on entry that of the previous evaluation, if any. */
  segment: Segment | null = null;

  private unsummedValues: Value[] = [];
  private noteTally: Tally = [];
  private sectionTally: Tally = [];
  private lastSectionTally: Tally = [];
  private subtotalTally: Tally = [];
  private lastSubtotalTally: Tally = [];

  recordResult(kind: LineKind, value: Value | null): void {
    if (kind === 'none') return;
    this.previousValue = value;
    if (kind === 'error') this.errorCount++;
    if (kind !== 'value' || !value) return;
    this.unsummedValues.push(value);
    this.firstUnit ??= value.unit;
    this.valueCount++;
    this.isBelowTotal = false;
  }

  getTally(range: SumRange): Tally {
    this.sumValues();
    const findNonEmpty = (...tallies: Tally[]): Tally =>
      tallies.find((tally) => tally.length > 0) ?? [];
    switch (range) {
      case 'grandTotal':
        return this.noteTally;
      case 'openSection':
        return this.sectionTally;
      case 'openSubtotal':
        return this.subtotalTally;
      case 'subtotal':
        return findNonEmpty(this.lastSubtotalTally, this.subtotalTally, this.lastSectionTally);
      case 'total':
      case 'average':
        return findNonEmpty(this.sectionTally, this.lastSectionTally);
    }
  }

  closeRange(range: 'section' | 'subtotal'): void {
    this.sumValues();
    if (range === 'subtotal') {
      this.lastSubtotalTally = this.subtotalTally;
    } else {
      this.lastSectionTally = this.getTally('total');
      this.sectionTally = [];
      this.isBelowTotal = true;
    }
    this.subtotalTally = [];
  }

  private sumValues(): void {
    if (this.unsummedValues.length === 0) return;
    // The first values of a section end the scope of the previous section's subtotal.
    if (this.sectionTally.length === 0) this.lastSubtotalTally = [];
    this.segment = createSegment(this.unsummedValues, this.segment);
    this.unsummedValues = [];
    const { tally } = this.segment;
    this.noteTally = mergeTallies(this.noteTally, tally);
    this.sectionTally = mergeTallies(this.sectionTally, tally);
    this.subtotalTally = mergeTallies(this.subtotalTally, tally);
  }
}
