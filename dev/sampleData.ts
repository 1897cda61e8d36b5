import { subHours } from 'date-fns/subHours';

import { buildNote } from '@/lib/notes/noteChanges';
import { loadStores, type Stores } from '@/lib/stores/createStores';
import type { Language } from '@/locales';

import { SAMPLE_CONTENT } from './sampleContent';

function getTimestamps(ageInHours: number): { createdAt: string; updatedAt: string } {
  const timestamp = subHours(new Date(), ageInHours).toISOString();
  return { createdAt: timestamp, updatedAt: timestamp };
}

/**
 * Adds the sample notes `sample-note-0`, `sample-note-1`, … and templates `sample-template-0`, …
 * An id that already exists is skipped, so edits to a sample survive a reload.
 */
export async function loadSampleData(stores: Stores, language: Language): Promise<void> {
  await loadStores(stores);
  const content = SAMPLE_CONTENT[language];

  const { notes, putNotes } = stores.notes.getState();
  const sampleNotes = content.notes.map(({ body, ageInHours }, index) =>
    buildNote({ id: `sample-note-${index}`, body, isPinned: false, ...getTimestamps(ageInHours) }),
  );
  putNotes(sampleNotes.filter(({ id }) => !notes.has(id)));

  const { templates, putTemplates } = stores.templates.getState();
  const sampleTemplates = content.templates.map((template, index) => ({
    id: `sample-template-${index}`,
    ...template,
    ...getTimestamps(index),
  }));
  putTemplates(sampleTemplates.filter(({ id }) => !templates.some((other) => other.id === id)));
}
