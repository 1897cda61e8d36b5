import * as fc from 'fast-check';

import { dependentLine, fragmentLine } from '@/test/support/noteArbitraries';

import { evaluateNote, DEFAULT_CALCULATION_SETTINGS as SETTINGS, startEvaluation } from '..';

const line = fc.oneof(
  { arbitrary: dependentLine, weight: 9 },
  { arbitrary: fragmentLine, weight: 1 },
);
const edit = fc.record({
  index: fc.nat(30),
  deleteCount: fc.nat(2),
  insertedLines: fc.array(line, { maxLength: 3 }),
  taxRate: fc.constantFrom('0.1', '0.1', '0.1', '0.1', '0.2'),
});

it('agrees with a full evaluation after any sequence of edits', () => {
  const note = fc.array(line, { maxLength: 30, size: 'max' });
  const property = fc.property(note, fc.array(edit), (initialLines, edits) => {
    const lines = [...initialLines];
    let result = evaluateNote(lines.join('\n'), SETTINGS);
    for (const { index, deleteCount, insertedLines, taxRate } of edits) {
      lines.splice(index % (lines.length + 1), deleteCount, ...insertedLines);
      const settings = { ...SETTINGS, taxRate };
      result = evaluateNote(lines.join('\n'), settings, result);
      expect(result).toEqual(evaluateNote(lines.join('\n'), settings));
    }
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

it('keeps the result object of a line that an edit does not affect', () => {
  const before = evaluateNote('a = 1\nb = 2\nb × 2', SETTINGS);
  const after = evaluateNote('a = 5\nb = 2\nb × 2', SETTINGS, before);
  expect(after.lines[2]).toBe(before.lines[2]);
});

it('leaves previousResult reusable', () => {
  const before = evaluateNote('1\n2\n3\n4', SETTINGS);
  evaluateNote('9\n2\n3\n4', SETTINGS, before);
  expect(evaluateNote('1\n2\n3\n5', SETTINGS, before).total.value).toBe('11');
});

it('gives the same result in slices', () => {
  const body = '値引 -50\n100\n合計\n値引 = 1';
  const evaluation = startEvaluation(body, SETTINGS);
  let result = null;
  while (!result) result = evaluation.processLines(1);
  expect(result).toEqual(evaluateNote(body, SETTINGS));
});
