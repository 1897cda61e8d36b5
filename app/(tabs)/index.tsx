import type { ReactElement } from 'react';

import { Wordmark } from '@/components/navigation/Wordmark';
import { NoteBrowser } from '@/components/notes/NoteBrowser';
import { TabScreen } from '@/components/ui/TabScreen';

export default function NotesRoute(): ReactElement {
  return (
    <TabScreen title={<Wordmark />}>
      <NoteBrowser />
    </TabScreen>
  );
}
