import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { describeBadge, getLineName } from '@/components/editor/describeResult';
import { ResultText } from '@/components/editor/ResultText';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import { useCalculationSettings } from '@/context/StoresContext';
import {
  BADGE_FONT_RATIO,
  fitFontSize,
  getResultBadge,
  RESULT_CELL_PADDING,
} from '@/lib/editor/resultLayout';
import { formatLineResult, type LineResult } from '@/lib/engine';

import type { TextMetrics } from './useTextMetrics';

const RIGHT_PADDING = 14;

export type ResultHandlers = {
  onPress: (lineId: number) => void;
  onLongPress: (lineId: number) => void;
};

type Props = {
  lineId: number;
  line: LineResult;
  widthEm: number;
  columnWidth: number;
  metrics: TextMetrics;
  handlers: ResultHandlers;
};

export const ResultCell = memo(function ResultCell(props: Props) {
  const { lineId, line, widthEm, columnWidth, metrics, handlers } = props;
  const { t } = useTranslation();
  const settings = useCalculationSettings();
  const fontSize = fitFontSize(metrics.fontSize, widthEm, columnWidth - RESULT_CELL_PADDING);
  const badge = getResultBadge(line);

  const isError = line.kind === 'error';
  const name = getLineName(line);
  const label = isError
    ? t('editor.result.errorLabel', { name })
    : t('editor.result.label', { name, result: formatLineResult(line, settings) });

  return (
    <Touchable
      aria-label={badge === '' ? label : `${label}, ${describeBadge(t, line, settings)}`}
      accessibilityHint={t(isError ? 'editor.result.errorHint' : 'editor.result.copyHint')}
      accessibilityActions={[{ name: 'longpress', label: t('editor.result.moreActions') }]}
      onAccessibilityAction={() => handlers.onLongPress(lineId)}
      onPress={() => handlers.onPress(lineId)}
      onLongPress={() => handlers.onLongPress(lineId)}
      style={[styles.cell, { width: columnWidth, height: metrics.lineHeight }]}
    >
      {badge !== '' && (
        <AppText
          variant="smallLabel"
          color={line.typedTotal ? 'error' : 'warning'}
          allowFontScaling={false}
          style={{ fontSize: line.typedTotal ? fontSize : fontSize * BADGE_FONT_RATIO }}
        >
          {badge}
        </AppText>
      )}
      <ResultText
        testID="line-result"
        line={line}
        allowFontScaling={false}
        style={[styles.result, { fontSize }]}
      />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.xs,
    paddingLeft: RESULT_CELL_PADDING - RIGHT_PADDING,
    paddingRight: RIGHT_PADDING,
  },
  result: { flexShrink: 1 },
});
