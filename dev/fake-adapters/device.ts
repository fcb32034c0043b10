import type {Device} from '../../src/adapters/types';

export interface FakeDevice extends Device {
  setLanguageTags(languageTags: string[]): void;
  setTimeZone(timeZone: string): void;
}

export function createFakeDevice(): FakeDevice {
  let languageTags = ['es-MX'];
  let timeZone = 'America/Mexico_City';
  return {
    platform: 'android',
    modelName: 'Google Pixel 9',
    getLanguageTags: () => languageTags,
    getTimeZone: () => timeZone,
    setLanguageTags: value => {
      languageTags = value;
    },
    setTimeZone: value => {
      timeZone = value;
    },
  };
}
