/** Returns the lines "item 1" to "item <lineCount>" as one text. */
export function buildNumberedLines(lineCount: number) {
  return Array.from({ length: lineCount }, (_, index) => `item ${index + 1}`).join('\n');
}
