/*
 * chain      = product { ("+" | "−") product | phrase { factor } }
 * phrase     = tax | rounding | conversion | "半額" | "割引" unary | adjustment
 * product    = (adjustment [product] | unary) { factor }
 * factor     = ("×" | "÷" | "@" | "の" | "of") unary | "の" (adjustment | "半額")
 * adjustment = primary ("引き" | "off" | "増")
 * unary      = ("−" | "+") unary | power
 * power      = primary [rate] ["²" | "³" | "^" unary]
 * primary    = amount | name | "前" | sum [conversion] | function primary | "(" chain ")"
 */
import { LineError } from '../errors';
import { isSumKind, type Token, type TokenKind } from '../tokenize/token';
import { isAdjustment, isPercent, isTaxPhrase, startsOperand } from '../tokenize/tokenQueries';

import { applyPhrase, joinTerms, type Term } from './applyPhrase';
import {
  type BinaryOperator,
  createBinaryStep,
  createChain,
  createLiteral,
  createSum,
  type Expression,
  type Step,
} from './expression';
import {
  createFunctionStep,
  createKeywordStep,
  createSuperscriptStep,
  createTaxStep,
} from './phraseSteps';
import { TokenCursor } from './TokenCursor';

const ADDITIVE_OPERATORS: Partial<Record<TokenKind, Term['operator']>> = {
  plus: 'plus',
  positive: 'plus',
  minus: 'minus',
  negative: 'minus',
};
const MULTIPLICATIVE_OPERATORS: Partial<Record<TokenKind, BinaryOperator>> = {
  times: 'times',
  at: 'times',
  of: 'times',
  divide: 'divide',
};

function createUnexpectedTokenError(token: Token, previous: Token | undefined): LineError {
  if (previous && startsOperand(token)) return new LineError('missingOperator', [previous, token]);
  return new LineError('unexpectedToken', [token]);
}

function negateExpression(operand: Expression, { start, end }: Token | Step): Expression {
  return createChain(operand, [{ type: 'negate', start, end }]);
}

function parseGroup(cursor: TokenCursor, open: Token): Expression {
  const inner = cursor.parseNested(parseChain);
  if (!cursor.next) {
    const fix = { start: inner.end, end: inner.end, replacement: ')' };
    throw new LineError('unclosedParenthesis', [{ start: open.start, end: inner.end }], { fix });
  }
  if (cursor.next.kind !== 'close') {
    throw createUnexpectedTokenError(cursor.next, cursor.peekToken(-1));
  }
  return { type: 'chain', first: inner, steps: [], start: open.start, end: cursor.takeToken().end };
}

function parsePrimary(cursor: TokenCursor): Expression {
  const token = cursor.takeToken();
  const { kind, start, end } = token;
  if (token.value && token.syntaxRole === 'operand') return createLiteral(token.value, token);
  if (kind === 'name') return { type: 'name', name: token.text, start, end };
  if (kind === 'open') return parseGroup(cursor, token);
  if (kind === 'previous') return { type: 'previous', start, end };
  if (kind === 'function') {
    const step = createFunctionStep(token);
    return createChain(
      cursor.next?.kind === 'open' ? parsePrimary(cursor) : cursor.parseNested(parsePrimary),
      [step],
    );
  }
  if (!isSumKind(kind)) throw new LineError('unexpectedToken', [token]);
  const isConverted = cursor.next?.kind === 'conversion' && cursor.next.unit !== null;
  return createSum(kind, token, isConverted ? cursor.takeToken().unit : null);
}

function parsePower(cursor: TokenCursor): Expression {
  const base = parsePrimary(cursor);
  if (cursor.next?.syntaxRole !== 'postfix' && cursor.next?.kind !== 'power') return base;
  const steps: Step[] = [];
  if (cursor.next?.kind === 'per') {
    const { unit, start, end } = cursor.takeToken();
    if (unit) steps.push({ type: 'per', unit, start, end });
  }
  if (cursor.next?.kind === 'superscript') {
    steps.push(createSuperscriptStep(cursor.takeToken()));
  } else if (cursor.next?.kind === 'power') {
    cursor.takeToken();
    steps.push(createBinaryStep('power', cursor.parseNested(parseUnary)));
  }
  return createChain(base, steps);
}

function parseUnary(cursor: TokenCursor): Expression {
  const sign =
    cursor.next && cursor.next.syntaxRole !== 'operand' && ADDITIVE_OPERATORS[cursor.next.kind];
  if (!sign) return parsePower(cursor);
  const token = cursor.takeToken();
  const operand = cursor.parseNested(parseUnary);
  return sign === 'minus' ? negateExpression(operand, token) : operand;
}

function parseAdjustment(cursor: TokenCursor): Step & { operand: Expression } {
  const operand = parsePrimary(cursor);
  const { kind, end } = cursor.takeToken();
  return { type: kind === 'off' ? 'discount' : 'markup', operand, start: operand.start, end };
}

function parsePhrase(cursor: TokenCursor, token: Token): Step | null {
  if (token.syntaxRole === 'operand' && isAdjustment(cursor.peekToken(1))) {
    return parseAdjustment(cursor);
  }
  if (token.kind === 'discount') {
    cursor.takeToken();
    return createBinaryStep('discount', parseUnary(cursor));
  }
  if (isTaxPhrase(token)) {
    const second = cursor.peekToken(1);
    // A repeated phrase is a typing error, and would add the tax twice.
    if (second?.kind === token.kind) throw new LineError('unexpectedToken', [second]);
    const isPair =
      isTaxPhrase(second) && (token.kind === 'reducedRate') !== (second?.kind === 'reducedRate');
    return createTaxStep(isPair ? [cursor.takeToken(), cursor.takeToken()] : [cursor.takeToken()]);
  }
  const step = createKeywordStep(token);
  if (step) cursor.takeToken();
  return step;
}

function parseFactors(cursor: TokenCursor, steps: Step[]): Step[] {
  for (;;) {
    const operator = cursor.next && MULTIPLICATIVE_OPERATORS[cursor.next.kind];
    if (!operator) return steps;
    const isShare = cursor.takeToken().text === 'の';
    const phrase = isShare && cursor.next ? parsePhrase(cursor, cursor.next) : null;
    steps.push(phrase ?? createBinaryStep(operator, parseUnary(cursor)));
  }
}

/** "20% off 500" has its base on the right. Without a base, 100円引き is −100. */
function parseLeadingAdjustment(cursor: TokenCursor): Expression {
  const isShare = isPercent(cursor.next);
  const step = parseAdjustment(cursor);
  if (startsOperand(cursor.next)) return createChain(cursor.parseNested(parseProduct), [step]);
  if (isShare) throw new LineError('unexpectedToken', [step]);
  return step.type === 'discount' ? negateExpression(step.operand, step) : step.operand;
}

function parseProduct(cursor: TokenCursor): Expression {
  const first = isAdjustment(cursor.peekToken(1))
    ? parseLeadingAdjustment(cursor)
    : parseUnary(cursor);
  return cursor.next ? createChain(first, parseFactors(cursor, [])) : first;
}

function parseChain(cursor: TokenCursor): Expression {
  const first = parseProduct(cursor);
  if (!cursor.next) return first;
  const terms: Term[] = [{ operator: 'plus', expression: first, hasPhrase: false, hasTax: false }];
  while (cursor.next) {
    const operator = ADDITIVE_OPERATORS[cursor.next.kind];
    if (operator) {
      cursor.takeToken();
      terms.push({ operator, expression: parseProduct(cursor), hasPhrase: false, hasTax: false });
      continue;
    }
    const phrase = parsePhrase(cursor, cursor.next);
    if (!phrase) break;
    applyPhrase(terms, parseFactors(cursor, [phrase]));
  }
  return joinTerms(terms);
}

export function parseExpression(tokens: Token[]): Expression {
  const cursor = new TokenCursor(tokens);
  if (tokens.length === 1) return parsePrimary(cursor);
  const expression = parseChain(cursor);
  if (cursor.next) throw createUnexpectedTokenError(cursor.next, cursor.peekToken(-1));
  return expression;
}
