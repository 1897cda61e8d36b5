import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { CaretLine } from '@/components/editor/useCaretLine';
import { AmountText } from '@/components/ui/AmountText';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_CHROME_FONT_SCALE, SPACE } from '@/constants/theme';
import { defineStyles } from '@/context/PaletteContext';
import { useCalculationSettings } from '@/context/StoresContext';
import type { EditorStore } from '@/lib/editor/editorState';
import { formatAmount } from '@/lib/engine';

import { describeLineCounts } from './describeLineCounts';
import { RecalculationProgress } from './RecalculationProgress';
import { SuggestionChips } from './SuggestionChips';

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_CHROME_FONT_SCALE };

type Props = { editor: EditorStore; caretLine: CaretLine; onOpenBreakdown: () => void };

/** The note total. Suggestions take the place of its label, so the text area never resizes. */
export function EditorFooter({ editor, caretLine, onOpenBreakdown }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const settings = useCalculationSettings();
  const result = useStore(editor, (state) => (state.resultRevision === null ? null : state.result));
  const isStale = useStore(editor, (state) => state.progress !== null);
  const hasSuggestions = caretLine.suggestions.length > 0;

  const [status, warning] =
    result && !isStale
      ? describeLineCounts(t, result, caretLine.isUnfinished)
      : [t('editor.footer.calculating')];
  const labels = !hasSuggestions && (
    <View style={styles.labels}>
      <AppText style={styles.title} {...TEXT_PROPS}>
        {t('editor.footer.total')}
      </AppText>
      <AppText variant="caption" color="mutedText" {...TEXT_PROPS}>
        {status}
        {warning && ' · '}
        <AppText variant="caption" color="warning">
          {warning}
        </AppText>
      </AppText>
    </View>
  );
  const summaryStyle = [styles.summary, !hasSuggestions && styles.fullWidth];

  return (
    <View style={styles.footer}>
      {hasSuggestions && <SuggestionChips editor={editor} suggestions={caretLine.suggestions} />}
      {result?.total ? (
        <Touchable
          aria-label={t('editor.footer.totalLabel', {
            total: formatAmount(result.total, settings),
          })}
          aria-valuetext={warning ? `${status}, ${warning}` : status}
          aria-busy={isStale}
          accessibilityHint={t('editor.footer.breakdownHint')}
          onPress={onOpenBreakdown}
          style={summaryStyle}
        >
          {labels}
          <AmountText
            amount={result.total}
            variant="display"
            color={isStale ? 'mutedText' : 'accent'}
            widthShare={0.45}
            {...TEXT_PROPS}
          />
          <Icon name="chevron-up" size={16} color="mutedText" />
        </Touchable>
      ) : (
        <View style={summaryStyle}>{labels}</View>
      )}
      <RecalculationProgress editor={editor} />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  footer: {
    height: 58,
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.lg,
    paddingRight: 14,
  },
  fullWidth: { flex: 1 },
  labels: { flex: 1 },
  title: { fontSize: 14, fontWeight: '700' },
}));
