import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeBadge, getLineName } from '@/components/editor/describeResult';
import { useCopyText } from '@/components/editor/useCopyText';
import { AmountText } from '@/components/ui/AmountText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { SettingsSection } from '@/components/ui/SettingsSection';
import { useCalculationSettings } from '@/context/StoresContext';
import { formatLineResult, type LineResult } from '@/lib/engine';
import { formatLineWithResult } from '@/lib/export/noteText';

type Props = {
  line: LineResult;
  /** The word that refers to `line` from the caret's line, if there is one. */
  referenceName: string | null;
  onInsertReference: (name: string) => void;
  onDismiss: () => void;
};

export function ResultActionsSheet(props: Props): ReactElement {
  const { line, referenceName, onInsertReference, onDismiss } = props;
  const { t } = useTranslation();
  const settings = useCalculationSettings();
  const copyText = useCopyText();
  const { value, unit } = line;
  const plainResult = formatLineResult(line, { ...settings, thousandsSeparator: false });

  function copyAndDismiss(text: string, successMessage?: string): void {
    onDismiss();
    void copyText(text, successMessage);
  }

  return (
    <BottomSheet
      title={getLineName(line)}
      subtitle={describeBadge(t, line, settings)}
      titleAccessory={
        value !== null && <AmountText amount={{ value, unit }} variant="display" color="accent" />
      }
      onDismiss={onDismiss}
    >
      <SettingsSection>
        <SettingsRow
          icon="copy-outline"
          title={t('editor.result.copyPlain')}
          description={plainResult}
          accessory={false}
          onPress={() => copyAndDismiss(plainResult)}
        />
        <SettingsRow
          icon="document-text-outline"
          iconColor="info"
          title={t('editor.result.copyLine')}
          accessory={false}
          onPress={() =>
            copyAndDismiss(formatLineWithResult(line, settings), t('editor.clipboard.copiedLine'))
          }
        />
        {referenceName !== null && (
          <SettingsRow
            icon="link-outline"
            iconColor="success"
            title={t('editor.result.insertReference', { name: referenceName })}
            description={t('editor.result.insertReferenceDescription')}
            accessory={false}
            onPress={() => onInsertReference(referenceName)}
          />
        )}
      </SettingsSection>
    </BottomSheet>
  );
}
