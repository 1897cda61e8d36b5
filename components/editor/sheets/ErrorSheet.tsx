import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SPACE } from '@/constants/theme';
import { defineStyles } from '@/context/PaletteContext';
import type { Diagnostic, LineResult } from '@/lib/engine';
import { describeError } from '@/locales/describeError';

type Props = {
  line: LineResult;
  diagnostic: Diagnostic;
  onFix: (fixedText: string) => void;
  onEdit: (column: number) => void;
  onDismiss: () => void;
};

export function ErrorSheet({ line, diagnostic, onFix, onEdit, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { span, fixedText } = diagnostic;
  return (
    <BottomSheet
      title={t('editor.error.title')}
      subtitle={t('editor.lineNumber', { lineNumber: line.index + 1 })}
      onDismiss={onDismiss}
    >
      <Card style={styles.source}>
        <AppText numberOfLines={4} style={styles.sourceText}>
          {line.text.slice(0, span.start)}
          <Text style={styles.errorSpan}>{line.text.slice(span.start, span.end)}</Text>
          {line.text.slice(span.end)}
        </AppText>
      </Card>
      <AppText color="secondaryText" style={styles.reason}>
        {describeError(t, diagnostic)}
      </AppText>
      {fixedText !== null && (
        <Button
          icon="sparkles-outline"
          label={t('editor.error.fix', { text: fixedText.trim() })}
          onPress={() => onFix(fixedText)}
        />
      )}
      <Button variant="secondary" label={t('editor.error.edit')} onPress={() => onEdit(span.end)} />
    </BottomSheet>
  );
}

const useStyles = defineStyles((palette) => ({
  source: { padding: SPACE.lg, backgroundColor: palette.inset },
  sourceText: { fontSize: 16 },
  errorSpan: { color: palette.error, fontWeight: '700', textDecorationLine: 'underline' },
  reason: { lineHeight: 22, marginBottom: SPACE.sm },
}));
