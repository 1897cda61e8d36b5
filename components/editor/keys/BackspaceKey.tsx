import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Key } from './Key';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 70;

export function BackspaceKey({ onDelete }: { onDelete: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isRepeating, setIsRepeating] = useState(false);

  useEffect(() => {
    if (!isRepeating) return undefined;
    onDelete();
    const timer = setInterval(onDelete, REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRepeating, onDelete]);

  return (
    <Key
      icon="backspace-outline"
      label={t('editor.keys.backspace')}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={onDelete}
      onLongPress={() => setIsRepeating(true)}
      onPressOut={() => setIsRepeating(false)}
    />
  );
}
