import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { MIN_TOUCH_SIZE } from '@/constants/theme';
import type { EditorStore } from '@/lib/editor/editorState';

import { Key, KEY_MARGIN } from './Key';

const OPERATORS = [
  { symbol: '×', name: 'multiply' },
  { symbol: '÷', name: 'divide' },
  { symbol: '%', name: 'percent' },
  { symbol: '=', name: 'equals' },
] as const;
const TOTAL_KEYWORD = '合計';

type Props = { editor: EditorStore; isKeypadMode: boolean; onToggleMode: () => void };

export function Toolbar({ editor, isKeypadMode, onToggleMode }: Props): ReactElement {
  const { t } = useTranslation();
  const canUndo = useStore(editor, (state) => state.undoSteps.length > 0);
  const canRedo = useStore(editor, (state) => state.redoSteps.length > 0);
  const { insertText, insertTotal, undoEdit, redoEdit } = editor.getState();
  return (
    <View role="toolbar" style={styles.toolbar}>
      <Key
        size="toolbar"
        variant="digit"
        isWord
        text={isKeypadMode ? t('editor.keys.letters') : '123'}
        label={t(isKeypadMode ? 'editor.keys.showKeyboard' : 'editor.keys.showKeypad')}
        onPress={onToggleMode}
      />
      {OPERATORS.map(({ symbol, name }) => (
        <Key
          key={name}
          size="toolbar"
          text={symbol}
          label={t(`editor.keys.${name}`)}
          onPress={() => insertText(symbol)}
        />
      ))}
      <Key
        size="toolbar"
        isWord
        text={TOTAL_KEYWORD}
        label={t('editor.keys.total')}
        onPress={() => insertTotal(TOTAL_KEYWORD)}
      />
      <Key
        size="toolbar"
        variant="bare"
        icon="arrow-undo-outline"
        label={t('editor.keys.undo')}
        disabled={!canUndo}
        onPress={undoEdit}
      />
      <Key
        size="toolbar"
        variant="bare"
        icon="arrow-redo-outline"
        label={t('editor.keys.redo')}
        disabled={!canRedo}
        onPress={redoEdit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { height: MIN_TOUCH_SIZE + 2 * KEY_MARGIN, flexDirection: 'row' },
});
