import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { ResultText } from '@/components/editor/ResultText';
import { AppText } from '@/components/ui/AppText';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import {
  BADGE_FONT_RATIO,
  fitFontSize,
  getResultBadge,
  RESULT_CELL_PADDING,
} from '@/lib/editor/resultLayout';
import type { LineResult } from '@/lib/engine';

import type { TextMetrics } from './useTextMetrics';

const RIGHT_PADDING = 14;

/** Returns a cell's labels and handlers, so that each of a page's 500 cells needs no hooks for them. */
export type GetCellProps = (lineId: number, line: LineResult) => TouchableProps;

type Props = {
  lineId: number;
  line: LineResult;
  widthEm: number;
  columnWidth: number;
  metrics: TextMetrics;
  getCellProps: GetCellProps;
};

export const ResultCell = memo(function ResultCell(props: Props) {
  const { lineId, line, widthEm, columnWidth, metrics, getCellProps } = props;
  const fontSize = fitFontSize(metrics.fontSize, widthEm, columnWidth - RESULT_CELL_PADDING);
  const badge = getResultBadge(line);
  return (
    <Touchable
      {...getCellProps(lineId, line)}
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
