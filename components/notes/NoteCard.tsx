import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AmountText } from '@/components/ui/AmountText';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import { useCalculationSettings } from '@/context/StoresContext';
import { formatAmount, getEvaluationKey } from '@/lib/engine';
import { getNotePreview, getNoteTotal } from '@/lib/notes/noteSummary';
import type { MatchingLine } from '@/lib/notes/searchNotes';
import type { Note } from '@/lib/storage/recordSchemas';

type Props = TouchableProps & {
  note: Note;
  dateText: string;
  /** Replaces the note's first lines. */
  matchingLine?: MatchingLine | null;
};

export function NoteCard({ note, dateText, matchingLine, ...touchableProps }: Props): ReactElement {
  const settings = useCalculationSettings();
  // After a change of settings, totals are recomputed in the background.
  const isTotalStale = note.totalSettingsKey !== getEvaluationKey(settings);
  const total = isTotalStale ? null : getNoteTotal(note);
  const labelParts = [
    note.title,
    total && formatAmount(total, settings),
    matchingLine?.text,
    dateText,
  ];
  return (
    <Card>
      <Touchable
        {...touchableProps}
        aria-label={labelParts.filter(Boolean).join(', ')}
        style={styles.content}
      >
        <View style={styles.row}>
          <AppText variant="cardTitle" numberOfLines={2} style={styles.text}>
            {note.title}
          </AppText>
          {isTotalStale && (
            <AppText variant="headline" color="mutedText">
              …
            </AppText>
          )}
          {total && (
            <AmountText amount={total} variant="headline" color="accent" widthShare={0.55} />
          )}
        </View>
        <View style={styles.row}>
          <AppText variant="detail" color="mutedText" numberOfLines={1} style={styles.text}>
            {matchingLine ? <MatchSpans {...matchingLine} /> : getNotePreview(note.body)}
          </AppText>
          <AppText variant="caption" color="mutedText">
            {dateText}
          </AppText>
        </View>
      </Touchable>
    </Card>
  );
}

function MatchSpans({ text, matchStart, matchEnd }: MatchingLine): ReactElement {
  return (
    <>
      {text.slice(0, matchStart)}
      <AppText variant="smallLabel" color="accent">
        {text.slice(matchStart, matchEnd)}
      </AppText>
      {text.slice(matchEnd)}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    minHeight: 72,
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 14,
    paddingVertical: SPACE.md,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
});
