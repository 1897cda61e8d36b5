import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { SettingsRow } from '@/components/ui/SettingsRow';
import { Touchable } from '@/components/ui/Touchable';
import { useSettingsStore } from '@/context/StoresContext';

type Props = Pick<ComponentProps<typeof SettingsRow>, 'icon' | 'title' | 'description'> & {
  settingName: 'thousandsSeparator' | 'hapticsEnabled';
};

export function SwitchRow({ settingName, ...rowProps }: Props): ReactElement {
  const { settings, updateSettings } = useSettingsStore((state) => state);
  const isOn = settings[settingName];
  // The whole row is the control, because the switch alone is smaller than a touch target.
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      onPress={() => updateSettings({ [settingName]: !isOn })}
    >
      <SettingsRow
        {...rowProps}
        accessory={
          <View aria-hidden style={styles.indicator}>
            <Switch value={isOn} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
