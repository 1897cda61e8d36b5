import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '@/context/StoresContext';
import { loadStores } from '@/lib/stores/createStores';

import { StatusView } from './StatusView';

/** Its button retries every store that failed to load. */
export function LoadFailureView({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  return (
    <StatusView
      icon="alert-circle-outline"
      color="error"
      title={title}
      message={t('status.loadFailed')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: () => void loadStores(stores) }}
    />
  );
}
