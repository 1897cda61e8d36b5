import type { Binding } from '../evaluate/scope';
import type { LineRecord } from '../note/lineRecord';
import { FORWARD_BINDING, getRecords } from '../note/NoteEvaluation';
import { parseSource } from '../parse/parseSource';
import type { Amount, NoteResult } from '../types';

export type Variable = { name: string; amount: Amount };

const nameIndexesByResult = new WeakMap<NoteResult, Map<string, LineRecord[]>>();

/** The lines that bind each name, in note order. */
function getNameIndex(result: NoteResult): Map<string, LineRecord[]> {
  const cachedIndex = nameIndexesByResult.get(result);
  if (cachedIndex) return cachedIndex;
  const nameIndex = new Map<string, LineRecord[]>();
  for (const record of getRecords(result)) {
    const { name } = record.statement;
    if (!record.binding || name === null) continue;
    const records = nameIndex.get(name);
    if (records) records.push(record);
    else nameIndex.set(name, [record]);
  }
  nameIndexesByResult.set(result, nameIndex);
  return nameIndex;
}

function findRecordAbove(records: LineRecord[], lineIndex: number): LineRecord | undefined {
  let low = 0;
  let high = records.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (records[middle].result.index < lineIndex) low = middle + 1;
    else high = middle;
  }
  return records[low - 1];
}

export function findBinding(
  result: NoteResult,
  name: string,
  lineIndex: number,
): Binding | undefined {
  const records = getNameIndex(result).get(name);
  if (!records) return undefined;
  const isAssigned = records[0].binding?.kind === 'variable';
  return findRecordAbove(records, lineIndex)?.binding ?? (isAssigned ? FORWARD_BINDING : undefined);
}

/** Returns the variables that have a value on line `lineIndex`, the newest name first. */
export function listVariables(result: NoteResult, lineIndex: number): Variable[] {
  return [...getNameIndex(result).values()].reverse().flatMap((records) => {
    const line = findRecordAbove(records, lineIndex)?.result;
    if (line?.kind !== 'assignment' || line.value === null) return [];
    return [{ name: line.label, amount: { value: line.value, unit: line.unit } }];
  });
}

/** Returns the word that gives the result of line `sourceIndex` on line `targetIndex`, if any. */
export function getReferenceName(
  result: NoteResult,
  sourceIndex: number,
  targetIndex: number,
): string | null {
  const record = getRecords(result)[sourceIndex];
  const name = record?.statement.name;
  if (!name || !record.value || findBinding(result, name, targetIndex) !== record.binding) {
    return null;
  }

  const getBindingKind = (word: string): Binding['kind'] | undefined =>
    findBinding(result, word, targetIndex)?.kind;
  const isReference = (word: string): boolean => {
    const { action } = parseSource(`_ = ${word}`, false, getBindingKind);
    return (
      action?.type === 'assignment' &&
      action.expression.type === 'name' &&
      action.expression.name === name
    );
  };
  return [record.result.label, name].find(isReference) ?? null;
}
