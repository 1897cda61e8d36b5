import type { TFunction } from 'i18next';

import type { Diagnostic } from '@/lib/engine';

export function describeError(t: TFunction, { cause, subjects }: Diagnostic): string {
  return t(`errors.${cause}`, { first: subjects[0], second: subjects[1] });
}
