import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { BreakdownSheet } from '@/components/breakdown/BreakdownSheet';
import { GuideSheet } from '@/components/guide/GuideSheet';
import { IconButton } from '@/components/ui/IconButton';
import { PushedScreen } from '@/components/ui/PushedScreen';
import { defineStyles } from '@/context/PaletteContext';
import { useToastOffset } from '@/context/ToastContext';
import type { EditorStore } from '@/lib/editor/editorState';

import { EditorFooter } from './footer/EditorFooter';
import { PageControls } from './footer/PageControls';
import { KEY_MARGIN } from './keys/Key';
import { Keypad } from './keys/Keypad';
import { Toolbar } from './keys/Toolbar';
import { LineSheet } from './sheets/LineSheet';
import { TextArea } from './text/TextArea';
import { useCaretLine } from './useCaretLine';
import { useKeyboardControl } from './useKeyboardControl';
import { useResultActions } from './useResultActions';

type Props = {
  editor: EditorStore;
  title: string;
  headerAction?: ReactNode;
  /** Shown between the header and the text. */
  notice?: ReactNode;
  /** Shown below the footer. */
  banner?: ReactNode;
};

/** The screen that notes and templates share. */
export function EditorLayout({ editor, title, headerAction, notice, banner }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const inputRef = useRef<TextInput>(null);
  const keyboard = useKeyboardControl(editor, inputRef);
  const caretLine = useCaretLine(editor);
  const result = useStore(editor, (state) => state.result);
  const { getCellProps, sheetLineId, closeLineSheet } = useResultActions();
  const [openSheet, setOpenSheet] = useState<'guide' | 'breakdown' | null>(null);
  const [controlsHeight, setControlsHeight] = useState(0);
  useToastOffset(controlsHeight);

  const closeSheet = (): void => setOpenSheet(null);
  const actions = (
    <>
      <IconButton
        icon="help-circle-outline"
        label={t('editor.header.guide')}
        onPress={() => setOpenSheet('guide')}
      />
      {headerAction}
      {keyboard.isEditing && (
        <IconButton
          icon="checkmark"
          isTinted
          label={t('editor.header.done')}
          onPress={keyboard.closeKeyboard}
        />
      )}
    </>
  );

  return (
    // The offset lets the system keyboard cover the bottom safe area.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <PushedScreen title={title} actions={actions}>
        {notice}
        <TextArea
          editor={editor}
          caretLine={caretLine}
          inputRef={inputRef}
          keyboardProps={keyboard.keyboardProps}
          getCellProps={getCellProps}
        />
        <View onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height)}>
          <PageControls editor={editor} />
          <EditorFooter
            editor={editor}
            caretLine={caretLine}
            onOpenBreakdown={() => setOpenSheet('breakdown')}
          />
          {banner}
          {keyboard.isEditing && (
            <View style={styles.keys}>
              <Toolbar
                editor={editor}
                isKeypadMode={keyboard.isKeypadMode}
                onToggleMode={keyboard.toggleKeyboardMode}
              />
              {keyboard.isKeypadMode && <Keypad editor={editor} />}
            </View>
          )}
        </View>
        <View style={[{ height: insets.bottom }, !keyboard.isEditing && styles.safeArea]} />
      </PushedScreen>

      {openSheet === 'guide' && (
        <GuideSheet onInsert={editor.getState().insertLines} onDismiss={closeSheet} />
      )}
      {openSheet === 'breakdown' && (
        <BreakdownSheet title={title} result={result} onDismiss={closeSheet} />
      )}
      {sheetLineId !== null && (
        <LineSheet
          editor={editor}
          lineId={sheetLineId}
          caretLineIndex={caretLine.lineIndex}
          onResumeEditing={keyboard.openKeyboard}
          onDismiss={closeLineSheet}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = defineStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  keys: {
    paddingHorizontal: 5,
    paddingVertical: KEY_MARGIN,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  safeArea: { backgroundColor: palette.surface },
}));
