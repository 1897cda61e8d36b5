import type { SumRange } from '../parse/expression';
import type { LineKind } from '../types';
import type { Value } from '../values/value';
import type { Unit } from '../vocabulary/units';

import { createSegment, type Segment } from './segment';
import { mergeGroups, type SumGroups } from './sumGroups';

/** The results of the lines evaluated so far. Values are summed only when a line reads a sum. */
export class SumAccumulator {
  /** The nearest result above. Null when there is none or that line failed. */
  previousValue: Value | null = null;
  firstUnit: Unit | null = null;
  valueCount = 0;
  errorCount = 0;
  /** Whether the line directly above is a value line. */
  isBelowItem = false;
  isBelowTotal = false;
  /** Whether the last total line has a price typed on it, as a receipt's does. */
  isLastTotalTyped = false;
  /** Whether the last positive item has a dash between its label and its amount. */
  hasDashedLabels = false;

  /** The segment that ends at the current line: on entry that of the previous evaluation, if any. */
  segment: Segment | null = null;

  private unsummedValues: Value[] = [];
  private noteGroups: SumGroups = [];
  private sectionGroups: SumGroups = [];
  private lastSectionGroups: SumGroups = [];
  private subtotalGroups: SumGroups = [];
  private lastSubtotalGroups: SumGroups = [];

  recordResult(kind: LineKind, value: Value | null): void {
    this.isBelowItem = kind === 'value';
    if (kind === 'none') return;
    this.previousValue = value;
    if (kind === 'error') this.errorCount++;
    if (kind !== 'value' || !value) return;
    this.unsummedValues.push(value);
    this.firstUnit ??= value.unit;
    this.valueCount++;
    this.isBelowTotal = false;
  }

  get hasValues(): boolean {
    return this.valueCount > 0;
  }

  get isBelowTypedTotal(): boolean {
    return this.isBelowTotal && this.isLastTotalTyped;
  }

  /** An operand whose own range is empty falls back to the nearest earlier one. */
  getGroups(range: SumRange): SumGroups {
    this.sumValues();
    const findNonEmpty = (...candidates: SumGroups[]): SumGroups =>
      candidates.find((sumGroups) => sumGroups.length > 0) ?? [];
    switch (range) {
      case 'grandTotal':
        return this.noteGroups;
      case 'openSection':
        return this.sectionGroups;
      case 'openSubtotal':
        return this.subtotalGroups;
      case 'subtotal':
        return findNonEmpty(this.subtotalGroups, this.lastSubtotalGroups, this.lastSectionGroups);
      case 'lastSubtotal':
        return findNonEmpty(this.lastSubtotalGroups, this.subtotalGroups, this.lastSectionGroups);
      case 'total':
      case 'average':
        return findNonEmpty(this.sectionGroups, this.lastSectionGroups);
    }
  }

  closeRange(range: 'section' | 'subtotal'): void {
    this.sumValues();
    if (range === 'subtotal') {
      this.lastSubtotalGroups = this.subtotalGroups;
    } else {
      this.lastSectionGroups = this.getGroups('total');
      this.sectionGroups = [];
      this.isBelowTotal = true;
    }
    this.subtotalGroups = [];
  }

  private sumValues(): void {
    if (this.unsummedValues.length === 0) return;
    // The first values of a section end the scope of the previous section's subtotal.
    if (this.sectionGroups.length === 0) this.lastSubtotalGroups = [];
    this.segment = createSegment(this.unsummedValues, this.segment);
    this.unsummedValues = [];
    const { sumGroups } = this.segment;
    this.noteGroups = mergeGroups(this.noteGroups, sumGroups);
    this.sectionGroups = mergeGroups(this.sectionGroups, sumGroups);
    this.subtotalGroups = mergeGroups(this.subtotalGroups, sumGroups);
  }
}
