import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Chip } from '@/components/ui/Chip';
import { SHEET_PADDING } from '@/components/ui/SheetSurface';

import { ExampleNoteList } from './ExampleNoteList';
import { SyntaxExampleList } from './SyntaxExampleList';

const TOPICS = ['basics', 'tax', 'totals', 'names', 'units', 'time', 'exampleNotes'] as const;

type Props = {
  /** `text` can be several lines, and has no trailing line break. `onDismiss` follows. */
  onInsert: (text: string) => void;
  onDismiss: () => void;
};

export function GuideSheet({ onInsert, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const [selectedTopic, setSelectedTopic] = useState<(typeof TOPICS)[number]>('basics');
  const showsNotes = selectedTopic === 'exampleNotes';

  function insertExample(example: string): void {
    onInsert(example);
    onDismiss();
  }

  return (
    <BottomSheet
      title={t('guide.title')}
      subtitle={t(showsNotes ? 'guide.exampleNotesHint' : 'guide.insertHint')}
      onDismiss={onDismiss}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.topicScroller}
        contentContainerStyle={styles.topics}
      >
        {TOPICS.map((topic) => (
          <Chip
            key={topic}
            label={t(`guide.topics.${topic}`)}
            isSelected={topic === selectedTopic}
            onPress={() => setSelectedTopic(topic)}
          />
        ))}
      </ScrollView>
      <View style={styles.examples}>
        {showsNotes ? (
          <ExampleNoteList onDone={onDismiss} />
        ) : (
          <SyntaxExampleList
            examples={t(`guide.examples.${selectedTopic}`, { returnObjects: true })}
            onSelect={insertExample}
          />
        )}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  topicScroller: { marginHorizontal: -SHEET_PADDING },
  topics: { gap: 6, paddingHorizontal: SHEET_PADDING },
  // The height of the tallest topic, so that the chips do not move when one is selected.
  examples: { minHeight: 344 },
});
