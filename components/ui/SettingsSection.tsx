import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SPACE } from '@/constants/theme';

import { Card } from './Card';
import { ICON_TILE_SIZE } from './IconTile';
import { SectionLabel } from './SectionLabel';

type Props = { title?: string; children: ReactNode };

/** Groups SettingsRow children on one card, with dividers that start at their titles. */
export function SettingsSection({ title, children }: Props): ReactElement {
  return (
    <View>
      {title !== undefined && <SectionLabel title={title} />}
      <Card dividerInset={ICON_TILE_SIZE + 2 * SPACE.md}>{children}</Card>
    </View>
  );
}
