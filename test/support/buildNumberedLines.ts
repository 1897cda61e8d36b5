/** Returns the lines "milk 1" to "milk <lineCount>" as one text. */
export function buildNumberedLines(lineCount: number) {
  return Array.from({ length: lineCount }, (_, index) => `milk ${index + 1}`).join('\n');
}
