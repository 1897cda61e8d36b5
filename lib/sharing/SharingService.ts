export const FILE_TYPES = {
  txt: { mimeType: 'text/plain', uti: 'public.plain-text' },
  csv: { mimeType: 'text/csv', uti: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', uti: 'public.json' },
} as const;

export type FileType = keyof typeof FILE_TYPES;

/** `name` includes the extension. `content` is written as UTF-8. */
export type TextFile = { name: string; type: FileType; content: string };

/** `size` is in bytes, and is known without reading the file. */
export type PickedFile = { name: string; size: number; readBytes(): Promise<Uint8Array> };

/** Each method rejects on failure. Dismissing the share sheet is not a failure. */
export interface SharingService {
  shareFile(file: TextFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(type: 'txt' | 'json'): Promise<PickedFile | null>;
}
