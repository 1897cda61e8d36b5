import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACE } from '@/constants/theme';

import { EvaluatedLines } from './EvaluatedLines';

const ROW_PADDING = 14;

type Props = { examples: readonly string[]; onSelect: (example: string) => void };

export function SyntaxExampleList({ examples, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card dividerInset={ROW_PADDING}>
      {examples.map((example) => (
        <Touchable
          key={example}
          accessibilityHint={t('guide.insertHint')}
          onPress={() => onSelect(example)}
          style={styles.row}
        >
          <EvaluatedLines body={example} style={styles.lines} />
          <Icon name="add-circle-outline" color="accent" />
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: 11,
  },
  lines: { flex: 1, gap: SPACE.xs },
});
