import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { type DialogAction, DialogSurface } from './DialogSurface';
import { ModalPortal } from './ModalPortal';

type Props = {
  title: string;
  message: string;
  /** Shown beside Cancel. Without it, the dialog has a single OK button. */
  confirmAction?: DialogAction;
  onDismiss: () => void;
};

/** Open for as long as it is mounted. */
export function MessageDialog({ title, message, confirmAction, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const actions: DialogAction[] = confirmAction
    ? [{ label: t('common.cancel'), variant: 'secondary', onPress: onDismiss }, confirmAction]
    : [{ label: t('common.ok'), onPress: onDismiss }];
  return (
    <ModalPortal>
      <DialogSurface title={title} actions={actions} onDismiss={onDismiss}>
        <AppText color="secondaryText">{message}</AppText>
      </DialogSurface>
    </ModalPortal>
  );
}
