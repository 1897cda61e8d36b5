import { type ReactElement, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { SPACE } from '@/constants/theme';

import type { OutcomeControl } from './outcomeControls';

export function OutcomePicker({ control }: { control: OutcomeControl }): ReactElement {
  const selectedOption = useSyncExternalStore(control.subscribe, control.getValue);
  return (
    <View role="radiogroup" aria-label={control.title}>
      <AppText variant="overline" color="mutedText">
        {control.title}
      </AppText>
      <View style={styles.options}>
        {control.options.map((option) => (
          <Chip
            key={option}
            label={option}
            isSelected={option === selectedOption}
            onPress={() => control.setValue(option)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
