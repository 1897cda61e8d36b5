import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { ExampleNoteList } from '@/components/guide/ExampleNoteList';
import { BottomSheet } from '@/components/ui/BottomSheet';

import { TemplateCard } from './TemplateCard';

/** A card that opens the guide's example notes. */
export function ExampleNotesCard({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <TemplateCard
        icon="bulb-outline"
        iconColor="warning"
        name={t('guide.topics.exampleNotes')}
        preview={t('guide.exampleNotesSummary')}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      {isOpen && (
        <BottomSheet
          title={t('guide.topics.exampleNotes')}
          subtitle={t('guide.exampleNotesHint')}
          onDismiss={closeSheet}
        >
          <ExampleNoteList onDone={closeSheet} />
        </BottomSheet>
      )}
    </>
  );
}
