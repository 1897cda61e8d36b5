import type { CalculationSettings, NoteResult } from '@/lib/engine';
import { getNoteTitle } from '@/lib/notes/noteSummary';
import { evaluateInSlices } from '@/lib/scheduling/evaluateInSlices';
import type { SharingService } from '@/lib/sharing/SharingService';

import type { ExportLabels } from './exportLabels';
import { buildFileName } from './fileName';
import { formatNoteCsv } from './noteCsv';
import { formatNoteText } from './noteText';

export type ExportFormat = 'txt' | 'csv';

type ExportRequest = {
  body: string;
  format: ExportFormat;
  settings: CalculationSettings;
  labels: ExportLabels;
  /** Only saves work, so it may be stale. */
  previousResult?: NoteResult;
};

/** Opens the share sheet with the note as a file. Rejects when it cannot be written or shared. */
export async function exportNote(sharing: SharingService, request: ExportRequest): Promise<void> {
  const { body, format, settings, labels, previousResult } = request;
  const result = await evaluateInSlices(body, settings, { previousResult });
  await sharing.shareFile({
    name: buildFileName(getNoteTitle(body), format, new Date(), labels.untitled),
    type: format,
    content:
      format === 'csv'
        ? formatNoteCsv(result, settings, labels.disclaimer)
        : formatNoteText(result, settings, labels),
  });
}
