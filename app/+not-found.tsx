import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Wordmark } from '@/components/navigation/Wordmark';
import { StatusView } from '@/components/ui/StatusView';
import { TabScreen } from '@/components/ui/TabScreen';

export default function NotFoundRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={<Wordmark />}>
      <StatusView
        icon="compass-outline"
        title={t('status.notFoundTitle')}
        message={t('status.notFoundMessage')}
        action={{ label: t('status.backToNotes'), onPress: () => router.dismissTo('/') }}
      />
    </TabScreen>
  );
}
