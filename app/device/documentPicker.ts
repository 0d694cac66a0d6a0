import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FilePicker } from '../src/services/interfaces/filePicker';

export const documentPicker: FilePicker = {
  async pickFile() {
    // No MIME filter: Android document providers report CSV files under several unrelated types.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readBytes: () => file.arrayBuffer() };
  },
};
