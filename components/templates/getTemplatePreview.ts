import type { TFunction } from 'i18next';

import { getNotePreview, getNoteTitle, isBlankText } from '@/lib/notes/noteSummary';
import type { Template } from '@/lib/storage/recordSchemas';

/** The first lines of `body` on one line, without a title that repeats `name`. */
export function getTemplatePreview(t: TFunction, { name, body }: Template): string {
  if (isBlankText(body)) return t('templates.emptyBody');
  const title = getNoteTitle(body);
  const preview = getNotePreview(body);
  if (preview === '') return title;
  return title === name ? preview : `${title} · ${preview}`;
}
