import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import type { NoteResult } from '@/lib/engine';

type Props = { result: NoteResult; isCaretLineUnfinished: boolean };

/** How many lines the note total counts and leaves out. Must be nested in a Text. */
export function LineCounts({ result, isCaretLineUnfinished }: Props): ReactElement {
  const { t } = useTranslation();
  const excludedCount = Math.max(0, result.excludedLineCount - (isCaretLineUnfinished ? 1 : 0));
  if (result.countedLineCount + excludedCount === 0) return <>{t('editor.footer.noAmounts')}</>;
  return (
    <>
      {t('editor.footer.counted', { count: result.countedLineCount })}
      {excludedCount > 0 && (
        <>
          {' · '}
          <AppText variant="caption" color="warning">
            {t('editor.footer.excluded', { count: excludedCount })}
          </AppText>
        </>
      )}
    </>
  );
}
