import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNoteActions } from '@/components/notes/useNoteActions';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { SettingsSection } from '@/components/ui/SettingsSection';
import { useStores } from '@/context/StoresContext';
import { useShowToast } from '@/context/ToastContext';
import { useHapticFeedback } from '@/context/useHapticFeedback';
import type { Template } from '@/lib/storage/recordSchemas';

import { TemplateNameDialog } from './TemplateNameDialog';

type Props = { template: Template; onDismiss: () => void };

/** The sheet of actions for one template, and the rename dialog that it leads to. */
export function TemplateActions({ template, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const { templates } = useStores();
  const { openNewNote } = useNoteActions();
  const showToast = useShowToast();
  const triggerHaptic = useHapticFeedback();
  const [isRenaming, setIsRenaming] = useState(false);

  function startNote(): void {
    onDismiss();
    openNewNote(template.body);
  }

  function deleteWithUndo(): void {
    const { deleteTemplate, restoreTemplate } = templates.getState();
    deleteTemplate(template.id);
    triggerHaptic('delete');
    showToast(t('templates.deleted'), {
      label: t('common.undo'),
      onPress: () => restoreTemplate(template.id),
    });
    onDismiss();
  }

  if (isRenaming) {
    return (
      <TemplateNameDialog
        title={t('templates.renameTitle')}
        initialName={template.name}
        onSubmit={(name) => templates.getState().renameTemplate(template.id, name)}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <BottomSheet title={template.name} onDismiss={onDismiss}>
      <SettingsSection>
        <SettingsRow icon="add" title={t('templates.startNote')} onPress={startNote} />
        <SettingsRow
          icon="pencil-outline"
          iconColor="info"
          title={t('templates.rename')}
          onPress={() => setIsRenaming(true)}
        />
        <SettingsRow
          icon="trash-outline"
          iconColor="error"
          title={t('common.delete')}
          accessory={false}
          onPress={deleteWithUndo}
        />
      </SettingsSection>
    </BottomSheet>
  );
}
