import {
  FILE_TYPES,
  type PickedFile,
  type SharingService,
  type TextFile,
} from '@/lib/sharing/SharingService';

async function downloadFile({ name, type, content }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: FILE_TYPES[type].mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    size: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

/** A download stands in for the share sheet, and a file input for the document picker. */
export const browserSharingService: SharingService = {
  shareFile: downloadFile,

  shareText: (text) => downloadFile({ name: 'shared-text.txt', type: 'txt', content: text }),

  pickFile: (type) =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = `.${type}`;
      input.onchange = () => resolve(input.files?.[0] ? toPickedFile(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),
};
