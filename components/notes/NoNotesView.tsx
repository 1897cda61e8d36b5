import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NotePreviewCard } from '@/components/guide/NotePreviewCard';
import { StatusView } from '@/components/ui/StatusView';
import { SPACE } from '@/constants/theme';

export function NoNotesView({ onCreateNote }: { onCreateNote: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusView
      icon="calculator-outline"
      title={t('notes.emptyTitle')}
      message={t('notes.emptyMessage')}
      action={{ label: t('notes.newNote'), icon: 'add', onPress: onCreateNote }}
    >
      <NotePreviewCard body={t('notes.emptySample')} style={styles.sample} />
    </StatusView>
  );
}

const styles = StyleSheet.create({ sample: { width: '100%', maxWidth: 420, marginTop: SPACE.sm } });
