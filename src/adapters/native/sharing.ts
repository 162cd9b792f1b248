import Share from 'react-native-share';
import type { Sharing } from '../types';

export const sharing: Sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  async shareFile({ fileName, mimeType, base64Content }) {
    await Share.open({
      // With the singular `url` and `filename`, Android appends a second extension.
      urls: [`data:${mimeType};base64,${base64Content}`],
      filenames: [fileName],
      type: mimeType,
      failOnCancel: false,
      // The library's Android FileProvider exposes only the internal cache directory.
      useInternalStorage: true,
    });
  },
};
