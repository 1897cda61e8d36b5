import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Wordmark } from '@/components/navigation/Wordmark';
import { StatusView } from '@/components/ui/StatusView';
import { TabScreen } from '@/components/ui/TabScreen';

/** Replaces every screen after a render error. An editor saves its pending text as it unmounts. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();

  async function returnToNotes(): Promise<void> {
    await retry();
    router.dismissTo('/');
  }

  return (
    <TabScreen title={<Wordmark />}>
      <StatusView
        icon="warning-outline"
        color="warning"
        title={t('status.crashTitle')}
        message={t('status.crashMessage')}
        action={{ label: t('status.backToNotes'), onPress: returnToNotes }}
      />
    </TabScreen>
  );
}
