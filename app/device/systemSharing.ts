/** The system share sheet. */
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../src/services/interfaces/sharing';

export const systemSharing: Sharing = {
  writeTemporaryFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    return { name, mimeType, uri: file.uri };
  },
  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
  async shareText(message) {
    await Share.share({ message });
  },
};
