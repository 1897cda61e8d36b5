import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SPACE } from '@/constants/theme';

import { EvaluatedLines } from './EvaluatedLines';

type Props = { body: string; style?: StyleProp<ViewStyle> };

export function NotePreviewCard({ body, style }: Props): ReactElement {
  return (
    <Card style={style}>
      <EvaluatedLines body={body} style={styles.lines} />
    </Card>
  );
}

const styles = StyleSheet.create({ lines: { padding: SPACE.lg } });
