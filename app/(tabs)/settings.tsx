import { useScrollToTop } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AdSettingsSection } from '@/components/ads/AdSettingsSection';
import { AboutSection } from '@/components/settings/AboutSection';
import { AppearanceSection } from '@/components/settings/AppearanceSection';
import { CalculationSections } from '@/components/settings/CalculationSections';
import { DataSection } from '@/components/settings/DataSection';
import { LoadFailureView } from '@/components/ui/LoadFailureView';
import { TabScreen } from '@/components/ui/TabScreen';
import { SPACE } from '@/constants/theme';
import { useSettingsStore } from '@/context/StoresContext';

export default function SettingsRoute(): ReactElement {
  const { t } = useTranslation();
  const hasLoadFailed = useSettingsStore((state) => state.status === 'failed');
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <TabScreen title={t('settings.title')}>
      {hasLoadFailed ? (
        <LoadFailureView title={t('settings.loadFailed')} />
      ) : (
        <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
          <CalculationSections />
          <AdSettingsSection />
          <AppearanceSection />
          <DataSection />
          <AboutSection />
        </ScrollView>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xl },
});
