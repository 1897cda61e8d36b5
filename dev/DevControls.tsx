import { reloadAppAsync } from 'expo';
import { usePathname } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { useStores } from '@/context/StoresContext';
import { selectLanguage } from '@/locales';

import type { FakeAdService } from './fakeAdService';
import type { FakeBillingService } from './fakeBillingService';
import { launchParameters } from './launchParameters';
import { createOutcomeControls } from './outcomeControls';
import { OutcomePicker } from './OutcomePicker';
import { loadSampleData } from './sampleData';

type Props = { ads: FakeAdService; billing: FakeBillingService };

/** A sheet that selects the fakes' outcomes. A long press on the Settings header opens it. */
export function DevControls({ ads, billing }: Props): ReactElement | null {
  const { i18n } = useTranslation();
  const stores = useStores();
  const insets = useSafeAreaInsets();
  const pathname = usePathname();
  const [isOpen, setIsOpen] = useState(false);

  function loadSamples(): void {
    void loadSampleData(stores, selectLanguage([i18n.language]));
  }

  const loadSamplesOnLaunch = useEffectEvent(loadSamples);
  useEffect(() => {
    if (launchParameters.has('samples')) loadSamplesOnLaunch();
  }, []);

  if (pathname !== '/settings') return null;
  return (
    <>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onLongPress={() => setIsOpen(true)}
        style={[styles.headerOverlay, { top: insets.top }]}
      />
      {isOpen && (
        <BottomSheet
          title="Developer controls"
          subtitle="The app requests a banner once in 60 s. A reload resets that timer."
          onDismiss={() => setIsOpen(false)}
        >
          <Button
            label="Load sample notes"
            onPress={() => {
              loadSamples();
              setIsOpen(false);
            }}
          />
          {createOutcomeControls(ads, billing).map((control) => (
            <OutcomePicker key={control.field} control={control} />
          ))}
          <Button label="Reload app" variant="secondary" onPress={reloadAppAsync} />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  headerOverlay: { position: 'absolute', left: 0, right: 0, height: 52, cursor: 'auto' },
});
