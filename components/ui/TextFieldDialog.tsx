import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';

import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/context/PaletteContext';

import { AppText } from './AppText';
import { DialogSurface } from './DialogSurface';
import { ModalPortal } from './ModalPortal';

export type FieldValidation = { value: string } | { errorMessage: string };

type Props = {
  title: string;
  label: string;
  initialText: string;
  inputMode?: TextInputProps['inputMode'];
  validateText: (text: string) => FieldValidation;
  /** Called after `onDismiss`, with the validated value. */
  onSubmit: (value: string) => void;
  onDismiss: () => void;
};

/** Open for as long as it is mounted. */
export function TextFieldDialog(props: Props): ReactElement {
  // Portal updates its children one render late, so state outside it would disturb the IME.
  return (
    <ModalPortal>
      <TextFieldForm {...props} />
    </ModalPortal>
  );
}

function TextFieldForm({
  title,
  label,
  initialText,
  inputMode,
  validateText,
  onSubmit,
  onDismiss,
}: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [text, setText] = useState(initialText);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const validation = validateText(text);
  // An empty field is an error only once it is submitted.
  const isErrorShown = 'errorMessage' in validation && (wasSubmitted || text !== '');

  function submitText(): void {
    setWasSubmitted(true);
    if ('errorMessage' in validation) return;
    onDismiss();
    onSubmit(validation.value);
  }

  return (
    <DialogSurface
      title={title}
      actions={[
        { label: t('common.cancel'), variant: 'secondary', onPress: onDismiss },
        { label: t('common.save'), onPress: submitText },
      ]}
      onDismiss={onDismiss}
    >
      {/* Paper's floating label is clipped at large text sizes. */}
      <AppText aria-hidden variant="smallLabel" color="secondaryText" style={styles.label}>
        {label}
      </AppText>
      <TextInput
        mode="outlined"
        aria-label={label}
        value={text}
        error={isErrorShown}
        inputMode={inputMode}
        autoFocus
        selectTextOnFocus
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={submitText}
        outlineStyle={styles.outline}
        style={{ backgroundColor: palette.surface }}
      />
      {isErrorShown && (
        <AppText role="alert" aria-live="polite" variant="detail" color="error">
          {validation.errorMessage}
        </AppText>
      )}
    </DialogSurface>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: -SPACE.xs },
  outline: { borderRadius: RADIUS.md },
});
