import { memo, type ReactElement, type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Text, type TextInput, type TextInputProps } from 'react-native';

import { HighlightedSpans } from '@/components/editor/HighlightedSpans';
import { applyOpacity, TRANSPARENT } from '@/constants/theme';
import { usePalette } from '@/context/PaletteContext';
import { useServices } from '@/context/ServicesContext';
import type { EditorStore } from '@/lib/editor/editorState';
import type { PageRow } from '@/lib/editor/pageRows';

import { IS_INPUT_TRANSPARENT } from './inputTransparency';
import { useSelectionSync } from './useSelectionSync';
import type { SharedTextProps } from './useTextMetrics';

export type KeyboardProps = Pick<TextInputProps, 'showSoftInputOnFocus' | 'onFocus' | 'onBlur'>;

type LineSpansProps = Pick<PageRow, 'text' | 'highlights'> & { isFirst: boolean };

const LineSpans = memo(function LineSpans({ isFirst, ...spanProps }: LineSpansProps) {
  return (
    <>
      {!isFirst && '\n'}
      <HighlightedSpans {...spanProps} />
    </>
  );
});

type Props = {
  editor: EditorStore;
  rows: readonly PageRow[];
  inputRef: RefObject<TextInput | null>;
  textProps: SharedTextProps;
  keyboardProps: KeyboardProps;
  /** The native input has rejected a new page in favour of a keystroke, and must be remounted. */
  onStaleText: () => void;
};

/** Sets neither `maxLength` nor `autoCorrect={false}`, which can disable kana input. */
export function NoteInput({
  editor,
  rows,
  inputRef,
  textProps,
  keyboardProps,
  onStaleText,
}: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { NoteTextInput } = useServices();
  const changeHandlers = useSelectionSync(editor, inputRef, onStaleText);
  const [opensFocused] = useState(editor.getState().isEditing);
  return (
    <NoteTextInput
      ref={inputRef}
      aria-label={t('editor.input.label')}
      placeholder={t('editor.input.placeholder')}
      placeholderTextColor={palette.mutedText}
      cursorColor={palette.accent}
      selectionHandleColor={palette.accent}
      // iOS derives its caret and a translucent highlight from this colour. Android paints it as is.
      selectionColor={Platform.OS === 'ios' ? palette.accent : applyOpacity(palette.accent, 0.3)}
      multiline
      scrollEnabled={false}
      autoFocus={opensFocused}
      autoCapitalize="none"
      autoComplete="off"
      spellCheck={false}
      smartInsertDelete={false}
      disableFullscreenUI
      // Otherwise iOS focuses the input at the end of a scroll gesture that started on it.
      rejectResponderTermination={false}
      {...textProps}
      {...keyboardProps}
      {...changeHandlers}
      style={[textProps.style, IS_INPUT_TRANSPARENT && { color: TRANSPARENT }]}
    >
      <Text allowFontScaling={false}>
        {IS_INPUT_TRANSPARENT
          ? rows.map((row) => row.text).join('\n')
          : rows.map(({ id, text, highlights }, index) => (
              <LineSpans key={id} text={text} highlights={highlights} isFirst={index === 0} />
            ))}
      </Text>
    </NoteTextInput>
  );
}
