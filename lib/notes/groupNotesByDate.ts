import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subDays } from 'date-fns/subDays';

import type { Note } from '@/lib/storage/recordSchemas';

const RECENT_PERIODS = [
  { kind: 'today', dayCount: 0 },
  { kind: 'yesterday', dayCount: 1 },
  { kind: 'previous7Days', dayCount: 7 },
  { kind: 'previous30Days', dayCount: 30 },
] as const;

export type DateHeading =
  | { kind: 'pinned' | (typeof RECENT_PERIODS)[number]['kind'] }
  | { kind: 'month'; monthStart: Date };

/** `key` is unique within one list. */
export type NoteGroup = { key: string; heading: DateHeading; notes: Note[] };

/** The period that holds `timestamp`, in local time. `startsAt` is an ISO timestamp. */
function getPeriod(timestamp: string, now: Date): { heading: DateHeading; startsAt: string } {
  for (const { kind, dayCount } of RECENT_PERIODS) {
    const startsAt = startOfDay(subDays(now, dayCount)).toISOString();
    if (timestamp >= startsAt) return { heading: { kind }, startsAt };
  }
  const monthStart = startOfMonth(timestamp);
  return { heading: { kind: 'month', monthStart }, startsAt: monthStart.toISOString() };
}

/** `notes` must be in the order of `getListedNotes`. Groups without notes are left out. */
export function groupNotesByDate(notes: readonly Note[], now: Date): NoteGroup[] {
  const pinnedGroup: NoteGroup = { key: 'pinned', heading: { kind: 'pinned' }, notes: [] };
  const groups = [pinnedGroup];
  let periodStartsAt: string | null = null;
  for (const note of notes) {
    if (!note.isPinned && (periodStartsAt === null || note.updatedAt < periodStartsAt)) {
      const { heading, startsAt } = getPeriod(note.updatedAt, now);
      groups.push({ key: `${heading.kind}:${startsAt}`, heading, notes: [] });
      periodStartsAt = startsAt;
    }
    groups[groups.length - 1].notes.push(note);
  }
  return groups.filter((group) => group.notes.length > 0);
}
