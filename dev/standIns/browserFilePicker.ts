import type { FilePicker } from '@runback/app/src/services/interfaces/filePicker';
import { getDocumentAsync } from 'expo-document-picker';

export const browserFilePicker: FilePicker = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { name: file.name, sizeBytes: file.size, readBytes: () => file.arrayBuffer() } : null;
  },
};
