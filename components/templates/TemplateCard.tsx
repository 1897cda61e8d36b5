import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { type ColorName, SPACE } from '@/constants/theme';

type Props = {
  name: string;
  preview: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** A separate control that replaces the chevron. */
  accessory?: ReactNode;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

export function TemplateCard({
  name,
  preview,
  icon = 'copy-outline',
  iconColor = 'success',
  accessory,
  onPress,
  style,
}: Props): ReactElement {
  return (
    <Card style={[styles.card, style]}>
      <Touchable
        aria-label={name}
        accessibilityHint={preview}
        onPress={onPress}
        style={styles.content}
      >
        <IconTile icon={icon} color={iconColor} />
        <View style={styles.texts}>
          <AppText variant="label" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="detail" color="mutedText" numberOfLines={1}>
            {preview}
          </AppText>
        </View>
        {!accessory && <Icon name="chevron-forward" size={16} color="mutedText" />}
      </Touchable>
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2 },
  accessory: { marginRight: 10 },
});
