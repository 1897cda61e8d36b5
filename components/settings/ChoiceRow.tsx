import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';

const RADIO_SIZE = 22;

type Props<Value> = Pick<
  ComponentProps<typeof SettingsRow>,
  'icon' | 'iconColor' | 'title' | 'description'
> & {
  options: readonly Value[];
  selectedOption: Value;
  formatOption: (option: Value) => string;
  /** Shows in the sheet what each option does to the line `sample.text`. */
  sample?: { text: string; formatResult: (option: Value) => string };
  onSelect: (option: Value) => void;
};

/** A row that opens its options in a sheet. */
export function ChoiceRow<Value extends string | number>({
  options,
  selectedOption,
  formatOption,
  sample,
  onSelect,
  ...rowProps
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function renderOption(option: Value): ReactElement {
    const isSelected = option === selectedOption;
    return (
      <Touchable
        key={option}
        role="radio"
        aria-checked={isSelected}
        onPress={() => {
          setIsOpen(false);
          onSelect(option);
        }}
        style={styles.option}
      >
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={RADIO_SIZE}
          color={isSelected ? 'accent' : 'mutedText'}
        />
        <View style={styles.texts}>
          <AppText variant="label" color={isSelected ? 'accent' : 'text'}>
            {formatOption(option)}
          </AppText>
          {sample && (
            <AppText color="mutedText" isTabular>
              {sample.formatResult(option)}
            </AppText>
          )}
        </View>
      </Touchable>
    );
  }

  return (
    <>
      <SettingsRow
        {...rowProps}
        value={formatOption(selectedOption)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet
          title={rowProps.title}
          subtitle={sample && t('settings.sample', { text: sample.text })}
          onDismiss={() => setIsOpen(false)}
        >
          <Card dividerInset={SPACE.lg + RADIO_SIZE + SPACE.md}>{options.map(renderOption)}</Card>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
});
