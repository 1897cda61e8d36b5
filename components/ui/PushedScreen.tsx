import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN } from '@/constants/theme';
import { usePalette } from '@/context/PaletteContext';

import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';
import { ScreenHeader } from './ScreenHeader';

type Props = { title: string; actions?: ReactNode; children: ReactNode };

/** `children` handle the bottom safe area, so that lists and keypads can extend under it. */
export function PushedScreen({ title, actions, children }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const backButton = (
    <IconButton icon="chevron-back" label={t('common.back')} isTinted onPress={navigateBack} />
  );
  return (
    <View style={[styles.screen, { backgroundColor: palette.background }]}>
      <ScreenHeader variant="pushed" leading={backButton} title={title} actions={actions} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { ...CONTENT_COLUMN, flex: 1 },
});
