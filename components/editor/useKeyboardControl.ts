import { type RefObject, useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard, Platform, type TextInput } from 'react-native';
import { useStore } from 'zustand';

import { useSettingsStore } from '@/context/StoresContext';
import { useHardwareBack } from '@/context/useHardwareBack';
import type { EditorStore } from '@/lib/editor/editorState';

import type { KeyboardProps } from './text/NoteInput';

type KeyboardControl = {
  isEditing: boolean;
  isKeypadMode: boolean;
  keyboardProps: KeyboardProps;
  openKeyboard: () => void;
  closeKeyboard: () => void;
  toggleKeyboardMode: () => void;
};

/** Opens, closes and switches the system keyboard and the keypad. Both keep the input focused. */
export function useKeyboardControl(
  editor: EditorStore,
  inputRef: RefObject<TextInput | null>,
): KeyboardControl {
  const isEditing = useStore(editor, (state) => state.isEditing);
  const isKeypadMode = useSettingsStore((state) => state.settings.keyboardMode === 'keypad');
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const isSwitchingMode = useRef(false);

  function openKeyboard(): void {
    editor.setState({ isEditing: true });
    // A frame later, so that the input has its new props and text when it takes the focus.
    requestAnimationFrame(() => inputRef.current?.focus());
  }

  function closeKeyboard(): void {
    inputRef.current?.blur();
    editor.setState({ isEditing: false });
  }

  // showSoftInputOnFocus takes effect only at the next focus.
  function toggleKeyboardMode(): void {
    isSwitchingMode.current = true;
    inputRef.current?.blur();
    updateSettings({ keyboardMode: isKeypadMode ? 'system' : 'keypad' });
    openKeyboard();
  }

  useHardwareBack(closeKeyboard, isEditing && isKeypadMode);

  // Android's back button hides the system keyboard without blurring the input.
  const handleKeyboardHide = useEffectEvent(() => {
    if (!isKeypadMode && !isSwitchingMode.current) closeKeyboard();
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = Keyboard.addListener('keyboardDidHide', () => handleKeyboardHide());
    return () => subscription.remove();
  }, []);

  const keyboardProps: KeyboardProps = {
    showSoftInputOnFocus: !isKeypadMode,
    onFocus() {
      isSwitchingMode.current = false;
      editor.setState({ isEditing: true });
    },
    onBlur() {
      if (!isSwitchingMode.current) editor.setState({ isEditing: false });
    },
  };
  return {
    isEditing,
    isKeypadMode,
    keyboardProps,
    openKeyboard,
    closeKeyboard,
    toggleKeyboardMode,
  };
}
