import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletedNoteBrowser } from '@/components/notes/DeletedNoteBrowser';
import { PushedScreen } from '@/components/ui/PushedScreen';
import { useToastOffset } from '@/context/ToastContext';

export default function RecentlyDeletedRoute(): ReactElement {
  const { t } = useTranslation();
  useToastOffset(0);
  return (
    <PushedScreen title={t('deletedNotes.title')}>
      <DeletedNoteBrowser />
    </PushedScreen>
  );
}
