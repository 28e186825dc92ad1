import { File, Paths } from 'expo-file-system';
import { Share } from 'react-native';

import type { SharingService } from '../services';

export const shareSheet: SharingService = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareFile({ name, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    try {
      file.write(content);
      await Share.share({ url: file.uri });
    } finally {
      // "Save to Files" may have moved it.
      if (file.exists) file.delete();
    }
  },
};
