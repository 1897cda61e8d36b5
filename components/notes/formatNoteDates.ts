import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import type { TFunction } from 'i18next';

import type { DateHeading } from '@/lib/notes/groupNotesByDate';

/** The time for today, the month and day for this year, and the full date otherwise. */
export function formatEditDate(t: TFunction, timestamp: string, now: Date): string {
  if (isSameDay(timestamp, now)) return format(timestamp, t('notes.datePatterns.time'));
  if (isSameYear(timestamp, now)) return format(timestamp, t('notes.datePatterns.monthDay'));
  return format(timestamp, t('notes.datePatterns.fullDate'));
}

export function formatDateHeading(t: TFunction, heading: DateHeading): string {
  return heading.kind === 'month'
    ? format(heading.monthStart, t('notes.datePatterns.month'))
    : t(`notes.headings.${heading.kind}`);
}
