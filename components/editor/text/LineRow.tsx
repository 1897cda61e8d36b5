import { memo, type RefObject } from 'react';
import { Text, View } from 'react-native';

import { HighlightedSpans } from '@/components/editor/HighlightedSpans';
import { defineStyles } from '@/context/PaletteContext';
import type { PageRow } from '@/lib/editor/pageRows';

import { IS_INPUT_TRANSPARENT } from './inputTransparency';
import { ResultCell, type GetCellProps } from './ResultCell';
import type { TextMetrics } from './useTextMetrics';

type Props = {
  row: PageRow;
  metrics: TextMetrics;
  columnWidth: number;
  getCellProps: GetCellProps;
  /** Set on the caret's line only. */
  caret?: { column: number; viewRef: RefObject<View | null>; isLineUnfinished: boolean };
};

/** A copy of the line, which wraps as the input does, and its result beside it. */
export const LineRow = memo(function LineRow(props: Props) {
  const { row, metrics, columnWidth, getCellProps, caret } = props;
  const { id, text, highlights, result, resultWidthEm } = row;
  const styles = useStyles();
  const hasResult = result !== null && result.kind !== 'none' && !caret?.isLineUnfinished;
  return (
    <View testID="line-row" style={result?.kind === 'total' && styles.total}>
      <View
        aria-hidden
        style={[styles.copy, { minHeight: metrics.lineHeight, marginRight: columnWidth }]}
      >
        <Text testID="line-copy" {...metrics.textProps}>
          <HighlightedSpans
            text={text}
            highlights={highlights}
            hasSyntheticBold={IS_INPUT_TRANSPARENT}
          />
        </Text>
        {caret && (
          <View ref={caret.viewRef} collapsable={false} style={styles.textBeforeCaret}>
            <Text {...metrics.textProps}>{text.slice(0, caret.column)}</Text>
          </View>
        )}
      </View>
      {hasResult && (
        <ResultCell
          lineId={id}
          line={result}
          widthEm={resultWidthEm}
          columnWidth={columnWidth}
          metrics={metrics}
          getCellProps={getCellProps}
        />
      )}
    </View>
  );
});

const useStyles = defineStyles((palette) => ({
  total: { backgroundColor: palette.accentTint },
  copy: { flexDirection: 'row', opacity: IS_INPUT_TRANSPARENT ? 1 : 0 },
  textBeforeCaret: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    opacity: 0,
  },
}));
