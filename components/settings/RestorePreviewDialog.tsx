import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { DialogSurface } from '@/components/ui/DialogSurface';
import { MessageDialog } from '@/components/ui/MessageDialog';
import { ModalPortal } from '@/components/ui/ModalPortal';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { SettingsSection } from '@/components/ui/SettingsSection';
import type { RestorePreview } from '@/lib/export/backup';

const CHANGE_ROWS = [
  { name: 'notes', field: 'noteCount', icon: 'document-text-outline', iconColor: 'accent' },
  { name: 'templates', field: 'templateCount', icon: 'copy-outline', iconColor: 'success' },
  { name: 'settings', field: 'settingCount', icon: 'settings-outline', iconColor: 'warning' },
] as const;

type Props = { preview: RestorePreview; onConfirm: () => void; onDismiss: () => void };

export function RestorePreviewDialog({ preview, onConfirm, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const rows = CHANGE_ROWS.filter(({ field }) => preview[field] > 0);

  if (rows.length === 0) {
    return (
      <MessageDialog
        title={t('data.preview.noChangeTitle')}
        message={t('data.preview.noChangeMessage')}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <ModalPortal>
      <DialogSurface
        title={t('data.preview.title')}
        actions={[
          { label: t('common.cancel'), variant: 'secondary', onPress: onDismiss },
          { label: t('data.preview.confirm'), onPress: onConfirm },
        ]}
        onDismiss={onDismiss}
      >
        <SettingsSection>
          {rows.map(({ name, field, ...iconProps }) => (
            <SettingsRow
              key={field}
              {...iconProps}
              title={t(`${name}.title`)}
              value={t(name === 'settings' ? 'data.preview.changed' : 'data.preview.added', {
                itemCount: preview[field],
              })}
            />
          ))}
        </SettingsSection>
        <AppText color="secondaryText">{t('data.preview.message')}</AppText>
      </DialogSurface>
    </ModalPortal>
  );
}
