import type { ReactElement } from 'react';

import { TabScreen } from '@/components/ui/TabScreen';

export default function NotesRoute(): ReactElement {
  return <TabScreen title="Kazunote">{null}</TabScreen>;
}
