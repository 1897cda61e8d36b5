import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CARD_GAP, CardList } from '@/components/ui/CardList';
import { FLOATING_BUTTON_INSET, FloatingButton } from '@/components/ui/FloatingButton';
import { IconButton } from '@/components/ui/IconButton';
import { LoadFailureView } from '@/components/ui/LoadFailureView';
import { LoadingView } from '@/components/ui/LoadingView';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { StatusView } from '@/components/ui/StatusView';
import { SPACE } from '@/constants/theme';
import { useTemplateStore } from '@/context/StoresContext';
import type { Template } from '@/lib/storage/recordSchemas';

import { ExampleNotesCard } from './ExampleNotesCard';
import { getTemplatePreview } from './getTemplatePreview';
import { TemplateActions } from './TemplateActions';
import { TemplateCard } from './TemplateCard';
import { TemplateNameDialog } from './TemplateNameDialog';

function openTemplate({ id }: Template): void {
  router.navigate(`/template/${id}`);
}

/** The user's templates, or the state that replaces them. */
export function TemplateBrowser(): ReactElement {
  const { t } = useTranslation();
  const { status, templates, createTemplate } = useTemplateStore((state) => state);
  const [isCreating, setIsCreating] = useState(false);
  const [selectedTemplate, setSelectedTemplate] = useState<Template | null>(null);
  const createAction = { label: t('templates.newTemplate'), onPress: () => setIsCreating(true) };

  function renderItem({ item }: { item: Template }): ReactElement {
    return (
      <TemplateCard
        name={item.name}
        preview={getTemplatePreview(t, item)}
        accessory={
          <IconButton
            icon="ellipsis-horizontal"
            label={t('templates.actions', { name: item.name })}
            onPress={() => setSelectedTemplate(item)}
          />
        }
        onPress={() => openTemplate(item)}
        style={styles.card}
      />
    );
  }

  if (status === 'loading') return <LoadingView />;
  if (status === 'failed') return <LoadFailureView title={t('templates.loadFailed')} />;
  return (
    <>
      {templates.length === 0 ? (
        <StatusView
          icon="copy-outline"
          title={t('templates.emptyTitle')}
          message={t('templates.emptyMessage')}
          action={{ ...createAction, icon: 'add' }}
        >
          <ExampleNotesCard style={styles.centeredCard} />
        </StatusView>
      ) : (
        <>
          <CardList
            data={templates}
            renderItem={renderItem}
            keyExtractor={(template) => template.id}
            ListHeaderComponent={
              <>
                <ExampleNotesCard style={styles.headerCard} />
                <SectionLabel title={t('templates.listHeading')} />
              </>
            }
            bottomInset={FLOATING_BUTTON_INSET}
          />
          <FloatingButton {...createAction} />
        </>
      )}
      {isCreating && (
        <TemplateNameDialog
          title={t('templates.newTemplate')}
          initialName=""
          onSubmit={(name) => openTemplate(createTemplate(name, ''))}
          onDismiss={() => setIsCreating(false)}
        />
      )}
      {selectedTemplate && (
        <TemplateActions template={selectedTemplate} onDismiss={() => setSelectedTemplate(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: CARD_GAP },
  headerCard: { marginTop: SPACE.lg },
  centeredCard: { width: '100%', maxWidth: 420, marginTop: SPACE.sm },
});
