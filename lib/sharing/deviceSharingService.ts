import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { FILE_TYPES, type SharingService } from './SharingService';

const PICKER_MIME_TYPES = {
  txt: [FILE_TYPES.txt.mimeType],
  // Some Android document providers report a .json file as binary data or plain text.
  json: [FILE_TYPES.json.mimeType, 'application/octet-stream', FILE_TYPES.txt.mimeType],
};

export const deviceSharingService: SharingService = {
  async shareFile({ name, type, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    const { mimeType, uti } = FILE_TYPES[type];
    await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: name });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  async pickFile(type) {
    const { assets } = await getDocumentAsync({ type: PICKER_MIME_TYPES[type] });
    if (!assets) return null;
    const file = new File(assets[0].uri);
    return { name: assets[0].name, size: file.size, readBytes: () => file.bytes() };
  },
};
