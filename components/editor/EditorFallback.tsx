import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadFailureView } from '@/components/ui/LoadFailureView';
import { LoadingView } from '@/components/ui/LoadingView';
import { navigateBack } from '@/components/ui/navigateBack';
import { PushedScreen } from '@/components/ui/PushedScreen';
import { StatusView } from '@/components/ui/StatusView';
import type { LoadStatus } from '@/lib/stores/loadState';

type Props = { recordType: 'note' | 'template'; status: LoadStatus };

/** Stands in for the editor while its record is loading, failed to load or does not exist. */
export function EditorFallback({ recordType, status }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <PushedScreen title={t(`${recordType}s.title`)}>
      {status === 'loading' && <LoadingView />}
      {status === 'failed' && <LoadFailureView title={t(`${recordType}s.loadFailed`)} />}
      {status === 'ready' && (
        <StatusView
          icon="document-outline"
          title={t(`editor.notFound.${recordType}`)}
          message={t('editor.notFound.message')}
          action={{ label: t('editor.notFound.action'), icon: 'arrow-back', onPress: navigateBack }}
        />
      )}
    </PushedScreen>
  );
}
