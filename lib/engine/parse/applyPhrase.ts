import { createBinaryStep, createChain, type Expression, type Step } from './expression';

/** One addend of a sum, and whether any phrase or a tax phrase has been applied to it. */
export type Term = {
  operator: 'plus' | 'minus';
  expression: Expression;
  hasPhrase: boolean;
  hasTax: boolean;
};

export function joinTerms(terms: Term[]): Expression {
  const { operator, expression: first } = terms[0];
  const steps: Step[] =
    operator === 'minus' ? [{ type: 'negate', start: first.start, end: first.end }] : [];
  for (let index = 1; index < terms.length; index++) {
    steps.push(createBinaryStep(terms[index].operator, terms[index].expression));
  }
  return createChain(first, steps);
}

/** Tax reaches back to the previous tax phrase, a discount to any phrase, and the rest to the start. */
function endsScope({ hasPhrase, hasTax }: Term, type: Step['type']): boolean {
  if (type === 'tax') return hasTax;
  return (type === 'discount' || type === 'markup') && hasPhrase;
}

function findScopeStart(terms: Term[], type: Step['type']): number {
  let start = terms.length - 1;
  while (start > 0 && !endsScope(terms[start - 1], type)) start--;
  // A percentage needs its base, so the last phrase of "1100 税抜 − 10% 税込" covers both terms.
  const { expression } = terms[start];
  return expression.type === 'literal' && expression.value.isPercent ? 0 : start;
}

/** Replaces the terms that a phrase covers with one. `steps` is the phrase and the factors after it. */
export function applyPhrase(terms: Term[], steps: Step[]): void {
  const scope = terms.splice(findScopeStart(terms, steps[0].type));
  const isSingleTerm = scope.length === 1;
  const base = isSingleTerm ? scope[0].expression : joinTerms(scope);
  // Extending a chain, and not nesting it, keeps the depth of the tree within the nesting limit.
  const expression =
    base.type === 'chain'
      ? { ...base, steps: [...base.steps, ...steps], end: steps[steps.length - 1].end }
      : createChain(base, steps);
  const hasTax = steps[0].type === 'tax' || scope.some((term) => term.hasTax);
  terms.push({
    operator: isSingleTerm ? scope[0].operator : 'plus',
    expression,
    hasPhrase: true,
    hasTax,
  });
}
