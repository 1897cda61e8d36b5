import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';

export function ShareTextButton({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const showToast = useShowToast();
  const [isSharing, setIsSharing] = useState(false);

  async function shareText(): Promise<void> {
    setIsSharing(true);
    try {
      await sharing.shareText(text);
    } catch {
      showToast(t('breakdown.shareFailed'));
    } finally {
      setIsSharing(false);
    }
  }

  return (
    <Button
      icon="share-outline"
      label={t('breakdown.share')}
      isBusy={isSharing}
      onPress={shareText}
    />
  );
}
