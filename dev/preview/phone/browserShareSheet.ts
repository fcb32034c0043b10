import type {ShareSheet} from '../../../src/adapters/types';

/** Downloads a shared file and copies shared text to the clipboard. */
export const browserShareSheet: ShareSheet = {
  async shareFile({fileName, mimeType, content}) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], {type: mimeType}));
    link.download = fileName;
    link.click();
  },
  shareText: text => navigator.clipboard.writeText(text),
};
