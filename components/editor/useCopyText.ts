import { setStringAsync } from 'expo-clipboard';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/context/ToastContext';
import { useHapticFeedback } from '@/context/useHapticFeedback';

type CopyText = (text: string, successMessage?: string) => Promise<void>;

/** The returned function reports its outcome in a toast, which by default quotes `text`. */
export function useCopyText(): CopyText {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const triggerHaptic = useHapticFeedback();
  return useCallback(
    async (text, successMessage = t('editor.clipboard.copied', { text })) => {
      const isCopied = await setStringAsync(text).catch(() => false);
      if (isCopied) triggerHaptic('success');
      showToast(isCopied ? successMessage : t('editor.clipboard.failed'));
    },
    [showToast, t, triggerHaptic],
  );
}
