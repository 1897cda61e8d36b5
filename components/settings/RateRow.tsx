import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { type FieldValidation, TextFieldDialog } from '@/components/ui/TextFieldDialog';
import { useSettingsStore } from '@/context/StoresContext';
import { formatPercent, parsePercent } from '@/lib/engine';
import { settingsSchema } from '@/lib/storage/settingsSchema';

type Props = { settingName: 'taxRate' | 'reducedTaxRate'; icon: IconName };

export function RateRow({ settingName, icon }: Props): ReactElement {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettingsStore((state) => state);
  const [isEditing, setIsEditing] = useState(false);
  const title = t(`settings.${settingName}`);
  const percentText = formatPercent(settings[settingName]);

  function validateRate(text: string): FieldValidation {
    const result = settingsSchema.shape[settingName].safeParse(parsePercent(text));
    return result.success ? { value: result.data } : { errorMessage: t('settings.rateInvalid') };
  }

  return (
    <>
      <SettingsRow
        icon={icon}
        iconColor="warning"
        title={title}
        value={percentText}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <TextFieldDialog
          title={title}
          label={t('settings.rateLabel')}
          initialText={percentText.replace('%', '')}
          inputMode="decimal"
          validateText={validateRate}
          onSubmit={(rate) => updateSettings({ [settingName]: rate })}
          onDismiss={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
