import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Modal } from 'react-native-paper';

import { RADIUS, SPACE } from '@/constants/theme';
import { defineStyles } from '@/context/PaletteContext';

import { AppText } from './AppText';
import type { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { useToastDismissal } from './useToastDismissal';

export type DialogAction = ComponentProps<typeof Button>;

type Props = { title: string; children: ReactNode; actions: DialogAction[]; onDismiss: () => void };

/** Built on Paper's Modal, because Paper's Dialog cannot localize the scrim's label. */
export function DialogSurface({ title, children, actions, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  useToastDismissal();
  return (
    <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
      <View style={styles.viewport}>
        <Modal
          visible
          onDismiss={onDismiss}
          overlayAccessibilityLabel={t('common.close')}
          style={styles.wrapper}
          contentContainerStyle={styles.dialog}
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
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    borderRadius: RADIUS.xl,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  content: { gap: SPACE.md, padding: 20 },
}));
