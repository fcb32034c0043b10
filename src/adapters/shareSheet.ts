import {Buffer} from 'react-native-quick-crypto';
import Share from 'react-native-share';
import type {ShareSheet} from './types';

export const shareSheet: ShareSheet = {
  shareFile: async ({fileName, mimeType, content}) => {
    const base64 = Buffer.from(content).toString('base64');
    await Share.open({
      // With the singular `url` and `filename`, only Android appends an extension.
      urls: [`data:${mimeType};base64,${base64}`],
      filenames: [fileName],
      type: mimeType,
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
  shareText: async text => {
    await Share.open({message: text, failOnCancel: false});
  },
};
