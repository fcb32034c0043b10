import type {SharedFile, ShareSheet} from '../../src/adapters/types';

export interface FakeShareSheet extends ShareSheet {
  sharedFiles: SharedFile[];
  sharedTexts: string[];
}

export function createFakeShareSheet(): FakeShareSheet {
  const sharedFiles: SharedFile[] = [];
  const sharedTexts: string[] = [];
  return {
    sharedFiles,
    sharedTexts,
    shareFile: async file => {
      sharedFiles.push(file);
    },
    shareText: async text => {
      sharedTexts.push(text);
    },
  };
}
