import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { FONT_FAMILY, MIN_TOUCH_SIZE, RADIUS, SPACE, TEXT_VARIANTS } from '@/constants/theme';
import { defineStyles, usePalette } from '@/context/PaletteContext';

type Props = { query: string; onChangeQuery: (query: string) => void };

export function SearchField({ query, onChangeQuery }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={t('notes.search')}
        placeholder={t('notes.search')}
        placeholderTextColor={palette.mutedText}
        value={query}
        autoCapitalize="none"
        enterKeyHint="search"
        onChangeText={onChangeQuery}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { outlineWidth: isFocused ? 2 : 0 }]}
      />
      <View style={[styles.adornment, styles.searchIcon]}>
        <Icon name="search-outline" size={18} color="mutedText" />
      </View>
      {query !== '' && (
        <Touchable
          aria-label={t('notes.clearSearch')}
          onPress={() => onChangeQuery('')}
          style={[styles.adornment, styles.clearButton]}
        >
          <Icon name="close-circle" size={18} color="mutedText" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  field: { marginHorizontal: SPACE.lg, marginTop: SPACE.lg, marginBottom: SPACE.xs },
  input: {
    ...TEXT_VARIANTS.body,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: MIN_TOUCH_SIZE - SPACE.xs,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: palette.border,
    outlineStyle: 'solid',
    outlineOffset: -2,
    outlineColor: palette.accent,
    backgroundColor: palette.card,
    color: palette.text,
    fontFamily: FONT_FAMILY,
  },
  adornment: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  searchIcon: { left: 0, pointerEvents: 'none' },
  clearButton: { right: 0 },
}));
