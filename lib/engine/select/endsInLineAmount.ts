import type { Token } from '../tokenize/token';
import { hasOnlyDigits, isPrice } from '../tokenize/tokenQueries';
import type { Decimal } from '../values/decimal';
import { COLUMN_WORDS } from '../vocabulary/contextWords';

import type { Run } from './splitRuns';

/** A receipt rounds the product to the last digit that it prints. */
function isRoundedProduct(amount: Decimal, hasDecimals: boolean, product: Decimal): boolean {
  return product
    .minus(amount)
    .abs()
    .lessThan(hasDecimals ? '0.01' : '1');
}

/**
 * Whether the last run is the product of the two numbers before it, as in the columns of a receipt
 * or an invoice: "2 @ $3.49 $6.98", "単価80円 数量4 金額320円".
 */
export function endsInLineAmount(tokens: Token[], runs: Run[]): boolean {
  const [amount, ...otherTokens] = runs[runs.length - 1].tokens;
  if (otherTokens.length > 0 || !isPrice(amount) || !amount.value) return false;
  const before = tokens.slice(0, tokens.indexOf(amount));
  const [first, second] = before.filter((token) => token.value).slice(-2);
  if (!first?.value || !second?.value) return false;
  // Three bare integers may be any list: Tips 5 10 50.
  const hasOperator = before.some((token) => token.syntaxRole === 'infix');
  if (!hasOperator && [first, second, amount].every(hasOnlyDigits)) {
    return false;
  }

  // The count may precede the item's name. After the unit price, a name would start another item.
  const unitPrice = isPrice(second) ? second : first;
  const namesOtherItem = before
    .slice(before.indexOf(unitPrice))
    .some(
      (token) => token.kind === 'word' && token.text[0] !== '/' && !COLUMN_WORDS.has(token.text),
    );
  const product = first.value.amount.times(second.value.amount);
  return (
    !namesOtherItem && isRoundedProduct(amount.value.amount, amount.value.hasDecimals, product)
  );
}
