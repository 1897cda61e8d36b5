import type { PickedFile, SharingService, TextFile } from '@/lib/sharing/SharingService';

export type FakeSharingService = SharingService & {
  sharedFiles: TextFile[];
  sharedTexts: string[];
  /** What `pickFile` resolves to. Null is a cancelled picker. */
  fileToPick: PickedFile | null;
  /** Makes every method reject. */
  isFailing: boolean;
};

/** A string `content` is encoded as UTF-8. */
export function createPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = new Uint8Array(Buffer.from(content));
  return { name, size: bytes.length, readBytes: async () => bytes };
}

export function createFakeSharingService(): FakeSharingService {
  function throwIfFailing() {
    if (service.isFailing) throw new Error('Simulated sharing failure.');
  }

  const service: FakeSharingService = {
    sharedFiles: [],
    sharedTexts: [],
    fileToPick: null,
    isFailing: false,
    async shareFile(file) {
      throwIfFailing();
      service.sharedFiles.push(file);
    },
    async shareText(text) {
      throwIfFailing();
      service.sharedTexts.push(text);
    },
    async pickFile() {
      throwIfFailing();
      return service.fileToPick;
    },
  };
  return service;
}
