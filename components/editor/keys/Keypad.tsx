import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/theme';
import type { EditorStore } from '@/lib/editor/editorState';

import { BackspaceKey } from './BackspaceKey';
import { Key, KEY_MARGIN, type KeyProps } from './Key';
import { TaxPhrasePanel } from './TaxPhrasePanel';

const ROW_COUNT = 4;
const ROW_HEIGHT = 52 + 2 * KEY_MARGIN;
/** In a shorter window, the rows shrink to leave room for the text. */
const MIN_FULL_SIZE_WINDOW_HEIGHT = 660;

export const Keypad = memo(function Keypad({ editor }: { editor: EditorStore }) {
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height < MIN_FULL_SIZE_WINDOW_HEIGHT;
  const [isTaxPanelOpen, setIsTaxPanelOpen] = useState(false);
  const { insertText, insertWord, deleteBackward } = editor.getState();

  const renderKey = (text: string, keyProps: Partial<KeyProps>): ReactElement => (
    <Key key={text} text={text} onPress={() => insertText(text)} {...keyProps} />
  );
  const renderDigit = (text: string): ReactElement => renderKey(text, { variant: 'digit' });

  return (
    <View style={{ height: ROW_COUNT * (isCompact ? MIN_TOUCH_SIZE : ROW_HEIGHT) }}>
      <View aria-hidden={isTaxPanelOpen} style={styles.rows}>
        <View style={styles.row}>
          {renderKey('(', { label: t('editor.keys.openParenthesis') })}
          {['7', '8', '9'].map(renderDigit)}
          <BackspaceKey onDelete={deleteBackward} />
        </View>
        <View style={styles.row}>
          {renderKey(')', { label: t('editor.keys.closeParenthesis') })}
          {['4', '5', '6'].map(renderDigit)}
          {renderKey('−', { label: t('editor.keys.minus') })}
        </View>
        <View style={styles.row}>
          <Key
            isWord
            hasAlternatives
            text={t('editor.taxPhrases.phrases.included')}
            accessibilityActions={[{ name: 'longpress', label: t('editor.keys.moreTaxPhrases') }]}
            onAccessibilityAction={() => setIsTaxPanelOpen(true)}
            onLongPress={() => setIsTaxPanelOpen(true)}
            onPress={() => insertWord(t('editor.taxPhrases.phrases.included'))}
          />
          {['1', '2', '3'].map(renderDigit)}
          {renderKey('+', { label: t('editor.keys.plus') })}
        </View>
        <View style={styles.row}>
          {renderKey(' ', { text: t('editor.keys.space'), isWord: true })}
          {['0', '00'].map(renderDigit)}
          {renderKey('.', { label: t('editor.keys.decimalPoint'), variant: 'digit' })}
          {renderKey('\n', {
            label: t('editor.keys.newLine'),
            icon: 'return-down-back',
            variant: 'primary',
          })}
        </View>
      </View>
      {isTaxPanelOpen && (
        <TaxPhrasePanel onSelect={insertWord} onDismiss={() => setIsTaxPanelOpen(false)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  rows: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
});
