import type {
  PhotoPicker,
  PhotoPickResult,
  PhotoSource,
} from '../../src/adapters/types';

export interface FakePhotoPicker extends PhotoPicker {
  requestedSources: PhotoSource[];
  setResult(result: PhotoPickResult): void;
}

export function createFakePhotoPicker(): FakePhotoPicker {
  const requestedSources: PhotoSource[] = [];
  let result: PhotoPickResult = {status: 'canceled'};
  return {
    requestedSources,
    pickPhoto: async source => {
      requestedSources.push(source);
      return result;
    },
    setResult: value => {
      result = value;
    },
  };
}
