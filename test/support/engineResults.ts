import {
  DEFAULT_CALCULATION_SETTINGS,
  evaluateNote,
  formatAmount,
  formatLineResult,
} from '@/lib/engine';

export function evaluateLines(lines, overrides = {}) {
  return evaluateNote(lines.join('\n'), { ...DEFAULT_CALCULATION_SETTINGS, ...overrides });
}

/** Returns the results column, with an error's kind after its "?". */
export function getResultTexts(lines, overrides = {}) {
  const settings = { ...DEFAULT_CALCULATION_SETTINGS, ...overrides };
  return evaluateLines(lines, overrides).lines.map(
    (line) => formatLineResult(line, settings) + (line.error ?? ''),
  );
}

/** Returns the result of `line` below a title. */
export function getResultText(line, overrides = {}) {
  return getResultTexts(['Title', line], overrides)[1];
}

export function getLastResultText(lines) {
  return getResultTexts(lines).at(-1);
}

export function getTotalText(lines) {
  const { total } = evaluateLines(lines);
  return total && formatAmount(total, DEFAULT_CALCULATION_SETTINGS);
}
