import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useStorageFailureStore, useStores } from '@/context/StoresContext';
import { useShowToast } from '@/context/ToastContext';

/**
 * Reports each storage failure in a toast. Retries failed writes when the app leaves the
 * foreground, and purges expired notes when it returns.
 */
export function useStorageMaintenance(): void {
  const { t } = useTranslation();
  const { notes, flushWrites } = useStores();
  const showToast = useShowToast();
  const { writeFailure, unreadableRecordCount, clearWriteFailure, clearUnreadableRecords } =
    useStorageFailureStore((state) => state);

  useEffect(() => {
    if (!writeFailure) return;
    showToast(t('status.writeFailed'), {
      label: t('status.retryWrite'),
      onPress: () => void flushWrites(),
    });
    clearWriteFailure();
  }, [writeFailure, clearWriteFailure, flushWrites, showToast, t]);

  useEffect(() => {
    if (unreadableRecordCount === 0) return;
    showToast(t('status.unreadableRecords', { count: unreadableRecordCount }));
    clearUnreadableRecords();
  }, [unreadableRecordCount, clearUnreadableRecords, showToast, t]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') notes.getState().purgeExpiredNotes();
      else void flushWrites();
    });
    return () => subscription.remove();
  }, [notes, flushWrites]);
}
