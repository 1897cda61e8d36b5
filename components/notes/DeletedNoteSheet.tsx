import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { SPACE } from '@/constants/theme';
import { useNoteStore } from '@/context/StoresContext';
import { useShowToast } from '@/context/ToastContext';
import { truncateText } from '@/lib/notes/truncateText';
import type { Note } from '@/lib/storage/recordSchemas';

const MAX_PREVIEW_LENGTH = 2000;

type Props = { note: Note; subtitle: string; onPurge: () => void; onDismiss: () => void };

export function DeletedNoteSheet({ note, subtitle, onPurge, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const restoreNote = useNoteStore((state) => state.restoreNote);
  const showToast = useShowToast();

  function restoreAndDismiss(): void {
    restoreNote(note.id);
    showToast(t('deletedNotes.restored'));
    onDismiss();
  }

  return (
    <BottomSheet
      title={note.title}
      subtitle={subtitle}
      footer={
        <ButtonRow
          buttons={[
            { label: t('deletedNotes.purge'), variant: 'destructiveSecondary', onPress: onPurge },
            { label: t('deletedNotes.restore'), onPress: restoreAndDismiss },
          ]}
        />
      }
      onDismiss={onDismiss}
    >
      <Card>
        <AppText color="secondaryText" style={styles.body}>
          {truncateText(note.body, MAX_PREVIEW_LENGTH).trim()}
          {note.body.length > MAX_PREVIEW_LENGTH && '…'}
        </AppText>
      </Card>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ body: { padding: SPACE.lg, lineHeight: 26 } });
