import { applyRestore, previewRestore, shareBackup } from '@/lib/export/backup';

import { createFakeSharingService, createPickedFile } from './fakeSharingService';
import { waitUntilIdle, type StoreDriver } from './storeDriver';

export async function getBackupContent(app: StoreDriver) {
  const sharing = createFakeSharingService();
  await shareBackup(sharing, app.stores);
  return sharing.sharedFiles[0].content;
}

export function previewContent(app: StoreDriver, content: string | Uint8Array) {
  const sharing = createFakeSharingService();
  sharing.fileToPick = createPickedFile('backup.json', content);
  return previewRestore(sharing, app.stores);
}

export async function restoreContent(app: StoreDriver, content: string | Uint8Array) {
  const preview = await previewContent(app, content);
  const isWritten = await applyRestore(preview!.backup, app.stores);
  await waitUntilIdle(app);
  return isWritten;
}
