import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Modal } from 'react-native-paper';

import { RADIUS, SPACE } from '@/constants/theme';
import { defineStyles } from '@/context/PaletteContext';

import { AppText } from './AppText';
import type { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { useToastDismissal } from './useToastDismissal';

const MAX_WIDTH = 420;

export type DialogAction = ComponentProps<typeof Button>;

type Props = { title: string; children: ReactNode; actions: DialogAction[]; onDismiss: () => void };

/** Built on Paper's Modal, because Paper's Dialog cannot localize the scrim's label. */
export function DialogSurface({ title, children, actions, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const width = Math.min(MAX_WIDTH, useWindowDimensions().width - 2 * SPACE.xl);
  useToastDismissal();
  return (
    <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
      <View style={styles.viewport}>
        <Modal
          visible
          onDismiss={onDismiss}
          overlayAccessibilityLabel={t('common.close')}
          style={styles.wrapper}
          contentContainerStyle={[styles.dialog, { width }]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="always"
            contentContainerStyle={styles.content}
          >
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {children}
            <ButtonRow buttons={actions} />
          </ScrollView>
        </Modal>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = defineStyles((palette) => ({
  viewport: { flex: 1 },
  wrapper: { padding: SPACE.xl },
  // On iOS, Paper splits this style between two painted views. Only the outer one gets `width` and
  // `flexShrink`, and only the inner one gets `maxWidth` and `maxHeight`.
  dialog: {
    flexShrink: 1,
    maxHeight: '100%',
    alignSelf: 'center',
    borderRadius: RADIUS.xl,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  content: { gap: SPACE.md, padding: 20 },
}));
