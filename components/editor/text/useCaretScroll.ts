import { type RefObject, useCallback, useEffect, useRef } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

import type { EditorStore } from '@/lib/editor/editorState';

/** Lets the rows lay out, and lets a tap's selection arrive after its focus event. */
const SCROLL_DELAY_MS = 50;

type CaretScroll = {
  scrollProps: ScrollViewProps;
  scrollRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  /** For a view whose bottom edge is that of the caret's wrapped row. */
  caretRef: RefObject<View | null>;
};

/** Scrolls the caret's row into view when the caret moves or, while editing, the layout changes. */
export function useCaretScroll(editor: EditorStore, lineHeight: number): CaretScroll {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const caretRef = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const scheduleScroll = useCallback(() => {
    function scrollToRow(rowBottom: number): void {
      const { top, height } = viewport.current;
      const margin = Math.min(lineHeight, height - lineHeight) / 2;
      const maxTop = Math.max(0, rowBottom - lineHeight - margin);
      const y = Math.min(Math.max(top, rowBottom + margin - height), maxTop);
      if (y !== top) scrollRef.current?.scrollTo({ y, animated: false });
    }

    clearTimeout(timer.current);
    timer.current = setTimeout(() => {
      if (!contentRef.current) return;
      caretRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) =>
        scrollToRow(top + Math.max(height, lineHeight)),
      );
    }, SCROLL_DELAY_MS);
  }, [lineHeight]);

  useEffect(
    () =>
      editor.subscribe((state, previous) => {
        if (state.selection !== previous.selection) scheduleScroll();
      }),
    [editor, scheduleScroll],
  );

  function handleResize(): void {
    if (editor.getState().isEditing) scheduleScroll();
  }

  return {
    scrollRef,
    contentRef,
    caretRef,
    scrollProps: {
      scrollEventThrottle: 16,
      onScroll({ nativeEvent }) {
        viewport.current.top = nativeEvent.contentOffset.y;
      },
      onLayout({ nativeEvent }) {
        viewport.current.height = nativeEvent.layout.height;
        handleResize();
      },
      onContentSizeChange: handleResize,
    },
  };
}
