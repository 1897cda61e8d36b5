import type { ErrorCause } from '@/lib/engine';

export const errors: Record<ErrorCause, string> = {
  missingOperand: 'Nothing follows “{{first}}”. Type a number after it, or delete it.',
  missingOperator: '“{{first}}” and “{{second}}” have no operator between them. Type × or + there.',
  unexpectedToken:
    '“{{first}}” can’t be calculated here. Type the number it applies to, or delete it.',
  unclosedParenthesis: '“{{first}}” is never closed. Type ) after it.',
  decimalComma:
    '“{{first}}” has a comma that doesn’t mark thousands. Use a point for decimals, as in 1.5.',
  invalidNumeral: '“{{first}}” isn’t a number. Write it in digits, as in 12,000.',
  multipleAmounts:
    'This line has two amounts, “{{first}}” and “{{second}}”. Join them with +, × or ÷, or give each its own line.',
  unmarkedNumber:
    '“{{first}}” isn’t written like the other amounts here. Add its currency sign or unit to count it, or start the line with // to leave it out.',
  mixedFraction:
    '“{{first}}” and “{{second}}” could be one amount or two. For one, write {{first}} and {{second}}.',
  countInSum:
    '“{{first}}” is a count, so it can’t be added to a price. Type × and its price after it.',
  priceBasisInLabel:
    '“{{first}}” is part of the calculation. Write it after the price, as in 198円/100g × 350g.',
  ambiguousDash:
    'The “{{first}}” could be a minus or just a separator. Type − to subtract, or a colon before a price.',
  ambiguousTimeRange:
    '“{{first}}” could end in the morning or the evening. Add am and pm, or use 24-hour times such as 17:30 and 05:30.',
  unknownFunction: '“{{first}}” isn’t available. You can use sqrt, abs, round, floor and ceil.',
  nonRealResult: '“{{first}}” takes the root of a negative number. Use a number that is 0 or more.',
  lineTooLong:
    'This line is over {{first}} characters. Split it into shorter lines to calculate it.',
  nestingTooDeep:
    'This line is nested more than {{first}} levels deep. Split it into several lines.',
  zeroDivisor: '“{{first}}” divides by zero. Divide by another number.',
  emptyAverage: '“{{first}}” has nothing to average. Write the amounts on lines above it.',
  undefinedName: '“{{first}}” has no value yet. Write {{first}} = … on a line above.',
  failedName: 'The line that gives “{{first}}” its value has no result. Fix that line first.',
  noPreviousResult: '“{{first}}” needs a result above it. Write or fix the line above.',
  incompatibleUnits:
    'The units of “{{first}}” and “{{second}}” don’t match. Give both the same kind of unit.',
  incompatibleConversion:
    '“{{first}}” doesn’t go with “{{second}}”. Convert between units of one kind, as in 3 kg to g.',
  quantityProduct:
    '“{{first}}” and “{{second}}” both have a unit. Delete one of the units to multiply them.',
  quantityNotAllowed:
    'Tax, powers and roots need a number without a unit. Delete “{{first}}”, or mark the price with $ or ¥.',
  periodMismatch:
    '“{{first}}” and “{{second}}” are different periods. Write both in the same one, as in $50/month × 3 months.',
  currencyMismatch:
    '“{{first}}” and “{{second}}” are different currencies. Multiply one by its exchange rate, as in $20 × ¥150.',
  currencyConversion:
    '“{{first}}” needs an exchange rate. Multiply by the rate instead, as in $20 × ¥150.',
  mixedUnitsInTotal:
    'The lines above have different units ({{first}}). Write “total to {{second}}” to convert and add them.',
  mixedDimensionsInTotal:
    'The lines above can’t all be added in one unit ({{first}}). Total each kind separately, or start a line with // to leave it out.',
  tooLarge: '“{{first}}” is too large. Keep numbers below 10^30.',
  tooSmall: '“{{first}}” is too close to zero. Keep numbers at 10^-100 or more.',
};
