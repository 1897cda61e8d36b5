import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TemplateBrowser } from '@/components/templates/TemplateBrowser';
import { TabScreen } from '@/components/ui/TabScreen';

export default function TemplatesRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('templates.title')}>
      <TemplateBrowser />
    </TabScreen>
  );
}
