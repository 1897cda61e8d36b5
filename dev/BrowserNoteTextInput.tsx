import {
  type ReactElement,
  type RefAttributes,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
} from 'react';
import { StyleSheet, Text, TextInput, type TextInputProps, View } from 'react-native';

import { TRANSPARENT } from '@/constants/theme';

/** As on a phone, the caret keeps its distance from the end of the text. */
function replaceValue(textarea: HTMLTextAreaElement, value: string): void {
  const caretOffset = Math.max(0, value.length - (textarea.value.length - textarea.selectionStart));
  textarea.value = value;
  textarea.setSelectionRange(caretOffset, caretOffset);
}

/**
 * react-native-web's TextInput cannot show nested Text. This stand-in draws `children` behind a
 * transparent textarea, and copies their text into it.
 */
export function BrowserNoteTextInput({
  ref,
  children,
  style,
  cursorColor,
  ...inputProps
}: TextInputProps & RefAttributes<TextInput>): ReactElement {
  const textRef = useRef<Text & HTMLElement>(null!);
  const textareaRef = useRef<TextInput & HTMLTextAreaElement>(null!);

  useImperativeHandle(ref, () => {
    const textarea = textareaRef.current;
    return Object.assign(textarea, { setSelection: textarea.setSelectionRange });
  }, []);

  useLayoutEffect(() => {
    const text = textRef.current.textContent;
    if (textareaRef.current.value !== text) replaceValue(textareaRef.current, text);
    textareaRef.current.style.caretColor = String(cursorColor);
  });

  // As on a phone, pressing a button leaves the focus in the input.
  useEffect(() => {
    function keepFocus(event: MouseEvent): void {
      const textarea = textareaRef.current;
      if (document.activeElement === textarea && event.target !== textarea) event.preventDefault();
    }
    document.addEventListener('mousedown', keepFocus, true);
    return () => document.removeEventListener('mousedown', keepFocus, true);
  }, []);

  // The browser's own undo history does not know of the editor's edits, and would corrupt the text.
  useEffect(() => {
    textareaRef.current.onbeforeinput = (event) => {
      if (event.inputType.startsWith('history')) event.preventDefault();
    };
  }, []);

  // Chromium takes many seconds to put a long text in a textarea, so a paste bypasses it.
  const { onChangeText } = inputProps;
  useEffect(() => {
    const textarea = textareaRef.current;
    textarea.onpaste = (event) => {
      event.preventDefault();
      const { value, selectionStart, selectionEnd } = textarea;
      const pastedText = event.clipboardData?.getData('text/plain') ?? '';
      textarea.selectionStart = selectionEnd;
      onChangeText?.(value.slice(0, selectionStart) + pastedText + value.slice(selectionEnd));
    };
  }, [onChangeText]);

  return (
    <View style={styles.frame}>
      <Text
        ref={textRef}
        aria-hidden
        testID="visible-text"
        allowFontScaling={false}
        style={[style, StyleSheet.absoluteFill]}
      >
        {children}
      </Text>
      <TextInput ref={textareaRef} {...inputProps} style={[style, styles.textarea]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  textarea: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    color: TRANSPARENT,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
