import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNoteActions } from '@/components/notes/useNoteActions';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useTemplateStore } from '@/context/StoresContext';
import { useShowToast } from '@/context/ToastContext';
import { splitLines } from '@/lib/engine';

import { NotePreviewCard } from './NotePreviewCard';

type Props = { body: string; onDone: () => void; onDismiss: () => void };

export function ExampleNoteSheet({ body, onDone, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const { openNewNote } = useNoteActions();
  const createTemplate = useTemplateStore((state) => state.createTemplate);
  const showToast = useShowToast();
  const [title, ...otherLines] = splitLines(body);

  function saveAsTemplate(): void {
    onDone();
    createTemplate(title, body);
    showToast(t('templates.saved'));
  }

  function openAsNote(): void {
    onDone();
    openNewNote(body);
  }

  return (
    <BottomSheet
      title={title}
      footer={
        <ButtonRow
          buttons={[
            { label: t('guide.saveAsTemplate'), variant: 'secondary', onPress: saveAsTemplate },
            { label: t('guide.openAsNote'), onPress: openAsNote },
          ]}
        />
      }
      onDismiss={onDismiss}
    >
      <NotePreviewCard body={otherLines.join('\n')} />
    </BottomSheet>
  );
}
