import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsSection } from '@/components/ui/SettingsSection';
import { useCalculationSettings, useSettingsStore } from '@/context/StoresContext';
import { type CalculationSettings, evaluateNote, formatLineResult } from '@/lib/engine';
import { settingsSchema } from '@/lib/storage/settingsSchema';

import { ChoiceRow } from './ChoiceRow';
import { RateRow } from './RateRow';
import { SwitchRow } from './SwitchRow';

const AUTO_DECIMALS = -1;
const DECIMALS_OPTIONS = [AUTO_DECIMALS, 0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
const DECIMALS_SAMPLE = '200 ÷ 3';
const SEPARATOR_SAMPLE = '1234567.5';

export function CalculationSections(): ReactElement {
  const { t } = useTranslation();
  const settings = useCalculationSettings();
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const roundingSample = t('settings.roundingSample');

  function formatSample(line: string, patch?: Partial<CalculationSettings>): string {
    const sampleSettings = { ...settings, ...patch };
    return formatLineResult(evaluateNote(line, sampleSettings).lines[0], sampleSettings);
  }

  return (
    <>
      <SettingsSection title={t('settings.sections.tax')}>
        <RateRow settingName="taxRate" icon="receipt-outline" />
        <RateRow settingName="reducedTaxRate" icon="basket-outline" />
        <ChoiceRow
          icon="cut-outline"
          iconColor="warning"
          title={t('settings.rounding')}
          description={`${roundingSample} → ${formatSample(roundingSample)}`}
          options={settingsSchema.shape.taxRounding.options}
          selectedOption={settings.taxRounding}
          formatOption={(taxRounding) => t(`settings.roundingOptions.${taxRounding}`)}
          sample={{
            text: roundingSample,
            formatResult: (taxRounding) => formatSample(roundingSample, { taxRounding }),
          }}
          onSelect={(taxRounding) => updateSettings({ taxRounding })}
        />
      </SettingsSection>
      <SettingsSection title={t('settings.sections.numbers')}>
        <ChoiceRow
          icon="calculator-outline"
          title={t('settings.decimals')}
          options={DECIMALS_OPTIONS}
          selectedOption={settings.decimals}
          formatOption={(count) =>
            count === AUTO_DECIMALS
              ? t('settings.autoDecimals')
              : t('settings.decimalCount', { count })
          }
          sample={{
            text: DECIMALS_SAMPLE,
            formatResult: (decimals) => formatSample(DECIMALS_SAMPLE, { decimals }),
          }}
          onSelect={(decimals) => updateSettings({ decimals })}
        />
        <SwitchRow
          settingName="thousandsSeparator"
          icon="reorder-three-outline"
          title={t('settings.separator')}
          description={formatSample(SEPARATOR_SAMPLE)}
        />
      </SettingsSection>
    </>
  );
}
