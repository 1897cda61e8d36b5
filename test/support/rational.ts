// An oracle for the engine's arithmetic that shares no code with it: fractions of BigInts.

export function parseRational(decimal) {
  const [whole, fraction = ''] = decimal.split('.');
  return [BigInt(whole + fraction), 10n ** BigInt(fraction.length)];
}

export const RATIONAL_OPERATIONS = {
  '+': ([a, b], [c, d]) => [a * d + c * b, b * d],
  '−': ([a, b], [c, d]) => [a * d - c * b, b * d],
  '×': ([a, b], [c, d]) => [a * c, b * d],
  '÷': ([a, b], [c, d]) => roundToSignificantDigits([a * d * c, b * c * c], 20n),
};

/** Rounds half-even. The denominator must be positive. */
function roundToSignificantDigits([numerator, denominator], digitCount) {
  if (numerator === 0n) return [0n, 1n];
  const sign = numerator < 0n ? -1n : 1n;
  let [upScale, downScale] = [1n, 1n];
  const getDigits = () => (sign * numerator * upScale) / (denominator * downScale);
  while (getDigits() < 10n ** (digitCount - 1n)) upScale *= 10n;
  while (getDigits() >= 10n ** digitCount) downScale *= 10n;

  const digits = getDigits();
  const excess =
    2n * ((sign * numerator * upScale) % (denominator * downScale)) - denominator * downScale;
  const roundsUp = excess > 0n || (excess === 0n && digits % 2n === 1n);
  return [sign * (roundsUp ? digits + 1n : digits) * downScale, upScale];
}

export function areRationalsEqual([a, b], [c, d]) {
  return a * d === c * b;
}
