import { type ReactElement, type RefObject, useDeferredValue, useMemo, useState } from 'react';
import { ScrollView, type TextInput, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { CaretLine } from '@/components/editor/useCaretLine';
import { SPACE } from '@/constants/theme';
import { defineStyles } from '@/context/PaletteContext';
import { useCalculationSettings } from '@/context/StoresContext';
import type { EditorStore } from '@/lib/editor/editorState';
import { createRowBuilder } from '@/lib/editor/pageRows';
import { getResultColumnWidth } from '@/lib/editor/resultLayout';

import { LineRow } from './LineRow';
import { type KeyboardProps, NoteInput } from './NoteInput';
import type { GetCellProps } from './ResultCell';
import { useCaretScroll } from './useCaretScroll';
import { useTextMetrics } from './useTextMetrics';

/** Fills the tallest screen. */
const INITIAL_ROW_COUNT = 50;

type Props = {
  editor: EditorStore;
  caretLine: CaretLine;
  inputRef: RefObject<TextInput | null>;
  keyboardProps: KeyboardProps;
  getCellProps: GetCellProps;
};

/** The input lies over the rows in one scroll view, so text and results cannot drift apart. */
export function TextArea(props: Props): ReactElement {
  const { editor, caretLine, inputRef, keyboardProps, getCellProps } = props;
  const styles = useStyles();
  const metrics = useTextMetrics();
  const settings = useCalculationSettings();
  const [remountCount, setRemountCount] = useState(0);
  const { scrollProps, scrollRef, contentRef, caretRef } = useCaretScroll(
    editor,
    metrics.lineHeight,
  );

  const pageState = useStore(
    editor,
    useShallow(({ lines, page, result }) => ({ lines, page, result })),
  );
  const buildRows = useMemo(() => createRowBuilder(settings), [settings]);
  const rows = useMemo(() => buildRows(pageState), [buildRows, pageState]);
  // The rows below the first screen render in the background, so that a long page opens at once.
  const maxRowCount = useDeferredValue(Infinity, INITIAL_ROW_COUNT);

  const widestResultEm = Math.max(...rows.map((row) => row.resultWidthEm));
  const columnWidth = getResultColumnWidth(widestResultEm * metrics.fontSize, metrics.editorWidth);
  const caretRowIndex = caretLine.lineIndex - pageState.page.start;
  const caret = {
    column: caretLine.column,
    viewRef: caretRef,
    isLineUnfinished: caretLine.isUnfinished,
  };

  function remountInput(): void {
    editor.setState({ isEditing: false });
    setRemountCount((count) => count + 1);
  }

  return (
    <ScrollView
      ref={scrollRef}
      testID="text-area"
      keyboardShouldPersistTaps="always"
      alwaysBounceVertical={false}
      style={styles.viewport}
      contentContainerStyle={styles.container}
      {...scrollProps}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <View style={[styles.resultColumn, { width: columnWidth }]} />
        {rows.slice(0, maxRowCount).map((row, index) => (
          <LineRow
            key={row.id}
            row={row}
            metrics={metrics}
            columnWidth={columnWidth}
            getCellProps={getCellProps}
            caret={index === caretRowIndex ? caret : undefined}
          />
        ))}
        <View style={[styles.columnRule, { right: columnWidth - 1 }]} />
        <View style={[styles.inputFrame, { right: columnWidth }]}>
          <NoteInput
            // A mounted iOS input that holds Japanese text ignores a new font size.
            key={`${metrics.fontSize}:${remountCount}`}
            editor={editor}
            rows={rows}
            inputRef={inputRef}
            textProps={metrics.textProps}
            keyboardProps={keyboardProps}
            onStaleText={remountInput}
          />
        </View>
      </View>
    </ScrollView>
  );
}

const useStyles = defineStyles((palette) => ({
  viewport: { flex: 1, backgroundColor: palette.surface },
  container: { flexGrow: 1 },
  // The bottom padding holds a new line until its row exists, so the input never scrolls itself.
  content: { flexGrow: 1, paddingTop: SPACE.md, paddingBottom: 2 * SPACE.xxl },
  resultColumn: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    backgroundColor: palette.inset,
  },
  columnRule: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: palette.border,
  },
  inputFrame: { position: 'absolute', top: SPACE.md, left: 0, bottom: 0 },
}));
