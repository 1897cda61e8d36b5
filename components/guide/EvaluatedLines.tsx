import { type ReactElement, useMemo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { HighlightedSpans } from '@/components/editor/HighlightedSpans';
import { ResultText } from '@/components/editor/ResultText';
import { AppText } from '@/components/ui/AppText';
import { SPACE } from '@/constants/theme';
import { useCalculationSettings } from '@/context/StoresContext';
import { evaluateNote, getLineHighlights } from '@/lib/engine';

type Props = { body: string; style?: StyleProp<ViewStyle> };

/** A short note, read-only, with its results under the current settings. */
export function EvaluatedLines({ body, style }: Props): ReactElement {
  const settings = useCalculationSettings();
  const result = useMemo(() => evaluateNote(body, settings), [body, settings]);
  return (
    <View style={[styles.lines, style]}>
      {result.lines.map((line, index) => (
        <View key={index} style={styles.line}>
          <AppText style={styles.text}>
            <HighlightedSpans
              text={line.text}
              highlights={getLineHighlights(line.text, index, result)}
            />
          </AppText>
          <ResultText line={line} style={styles.result} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACE.sm },
  // The result wraps below its line when there is no room beside it.
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.md },
  text: { maxWidth: '100%', fontSize: 16 },
  result: { maxWidth: '100%', marginLeft: 'auto' },
});
