import type { LineRecord } from './lineRecord';

/**
 * Returns, for each of `lines`, its record from the previous evaluation: the one with the same
 * text or, for an edited line, the one at its position.
 */
export function matchRecords(lines: string[], records: LineRecord[]): (LineRecord | undefined)[] {
  if (records.length === 0) return [];
  const maxMatchCount = Math.min(lines.length, records.length);
  let start = 0;
  while (start < maxMatchCount && lines[start] === records[start].result.text) start++;
  let linesEnd = lines.length;
  let recordsEnd = records.length;
  while (
    linesEnd > start &&
    recordsEnd > start &&
    lines[linesEnd - 1] === records[recordsEnd - 1].result.text
  ) {
    linesEnd--;
    recordsEnd--;
  }

  const replacedRecords = records.slice(start, recordsEnd);
  const recordsByText = new Map(replacedRecords.map((record) => [record.result.text, record]));
  const middle = lines
    .slice(start, linesEnd)
    .map((text, index) => recordsByText.get(text) ?? replacedRecords[index]);
  return records.slice(0, start).concat(middle, records.slice(recordsEnd));
}
