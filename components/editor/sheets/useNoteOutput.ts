import { useTranslation } from 'react-i18next';

import { useCopyText } from '@/components/editor/useCopyText';
import { useServices } from '@/context/ServicesContext';
import { useCalculationSettings } from '@/context/StoresContext';
import { useShowToast } from '@/context/ToastContext';
import type { EditorStore } from '@/lib/editor/editorState';
import { joinLines } from '@/lib/editor/lineEdits';
import { type ExportFormat, exportNote } from '@/lib/export/exportNote';
import { formatNoteText } from '@/lib/export/noteText';
import { evaluateInSlices } from '@/lib/scheduling/evaluateInSlices';

export type OutputTarget = ExportFormat | 'clipboard';

/** The returned function sends the editor's current text, and reports a failure in a toast. */
export function useNoteOutput(editor: EditorStore): (target: OutputTarget) => Promise<void> {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const settings = useCalculationSettings();
  const showToast = useShowToast();
  const copyText = useCopyText();

  return async function sendNote(target) {
    const body = joinLines(editor.getState().lines);
    const previousResult = editor.getState().result;
    const labels = {
      total: t('editor.footer.total'),
      disclaimer: t('settings.disclaimer'),
      untitled: t('notes.newNote'),
    };
    if (target === 'clipboard') {
      const result = await evaluateInSlices(body, settings, { previousResult });
      await copyText(formatNoteText(result, settings, labels), t('editor.clipboard.copiedNote'));
    } else {
      await exportNote(sharing, { body, format: target, settings, labels, previousResult }).catch(
        () => showToast(t('editor.menu.exportFailed')),
      );
    }
  };
}
