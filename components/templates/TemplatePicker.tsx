import { router } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadFailureView } from '@/components/ui/LoadFailureView';
import { LoadingView } from '@/components/ui/LoadingView';
import { navigateBack } from '@/components/ui/navigateBack';
import { SheetSurface } from '@/components/ui/SheetSurface';
import { useNoteStore, useTemplateStore } from '@/context/StoresContext';

import { getTemplatePreview } from './getTemplatePreview';
import { TemplateCard } from './TemplateCard';

export function TemplatePicker(): ReactElement {
  const { t } = useTranslation();
  const { status, templates } = useTemplateStore((state) => state);
  const createNote = useNoteStore((state) => state.createNote);
  const hasCreatedNote = useRef(false);

  function startNote(body: string): void {
    // Navigation is asynchronous, so a double tap can arrive before the sheet closes.
    if (hasCreatedNote.current) return;
    hasCreatedNote.current = true;
    router.replace(`/note/${createNote(body).id}`);
  }

  return (
    <SheetSurface title={t('notes.newNote')} onDismiss={navigateBack}>
      <TemplateCard
        icon="add"
        iconColor="accent"
        name={t('templates.blank')}
        preview={t('templates.blankDescription')}
        onPress={() => startNote('')}
      />
      {templates.map((template) => (
        <TemplateCard
          key={template.id}
          name={template.name}
          preview={getTemplatePreview(t, template)}
          onPress={() => startNote(template.body)}
        />
      ))}
      {status === 'loading' && <LoadingView />}
      {status === 'failed' && <LoadFailureView title={t('templates.loadFailed')} />}
    </SheetSurface>
  );
}
