import * as fc from 'fast-check';

import { evaluateLines, getResultText } from '@/test/support/engineResults';
import { fragmentLine } from '@/test/support/noteArbitraries';
import { areRationalsEqual, parseRational, RATIONAL_OPERATIONS } from '@/test/support/rational';

import { getLineHighlights, splitLines } from '.';

const OPTIONS = { seed: 1, numRuns: 1000 };

const literal = fc
  .tuple(fc.integer({ min: 1, max: 999 }), fc.constantFrom('', '.5', '.07', '.125'))
  .map(([whole, fraction]) => ({
    text: whole + fraction,
    rational: parseRational(whole + fraction),
  }));

function combineOperands(operand) {
  return fc
    .tuple(operand, fc.constantFrom(...Object.keys(RATIONAL_OPERATIONS)), operand)
    .filter(([, operator, right]) => operator !== '÷' || right.rational[0] !== 0n)
    .map(([left, operator, right]) => ({
      text: `(${left.text} ${operator} ${right.text})`,
      rational: RATIONAL_OPERATIONS[operator](left.rational, right.rational),
    }));
}

const expression = combineOperands(combineOperands(fc.oneof(literal, combineOperands(literal))));
const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.string(), fragmentLine);

it('returns a result for each line of any string', () => {
  const property = fc.property(fc.array(anyText), (lines) => {
    expect(evaluateLines(lines).lines.map((line) => line.text)).toEqual(
      splitLines(lines.join('\n')),
    );
  });
  fc.assert(property, OPTIONS);
});

it('returns ordered highlights inside any line', () => {
  const property = fc.property(anyText, (text) => {
    const offsets = [
      0,
      ...getLineHighlights(text, 0).flatMap(({ start, end }) => [start, end]),
      text.length,
    ];
    expect(offsets).toEqual([...offsets].sort((left, right) => left - right));
  });
  fc.assert(property, OPTIONS);
});

it('agrees with rational arithmetic', () => {
  const property = fc.property(expression, ({ text, rational }) => {
    expect(areRationalsEqual(parseRational(evaluateLines([text]).lines[0].value), rational)).toBe(
      true,
    );
  });
  fc.assert(property, OPTIONS);
});

it('parses a displayed result back to itself', () => {
  const settings = fc.record({
    decimals: fc.integer({ min: -1, max: 10 }),
    thousandsSeparator: fc.boolean(),
  });
  const factor = fc.constantFrom(
    '',
    ' × 1 km',
    ' × 1 in',
    ' × 1 L',
    ' × 1 m²',
    ' × 1 坪',
    ' × 1 day',
  );
  const property = fc.property(expression, factor, settings, ({ text }, unitFactor, overrides) => {
    const displayed = getResultText(text + unitFactor, overrides);
    expect(getResultText(displayed, overrides)).toBe(displayed);
  });
  fc.assert(property, OPTIONS);
});
