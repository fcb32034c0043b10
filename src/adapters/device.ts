import {Platform} from 'react-native';
import {getLocales, getTimeZone} from 'react-native-localize';
import type {Device} from './types';

export const device: Device = {
  platform: Platform.OS === 'android' ? 'android' : 'ios',
  // React Native exposes no iOS model, and the Xcode target supports only iPhones.
  modelName:
    Platform.OS === 'android'
      ? `${Platform.constants.Manufacturer} ${Platform.constants.Model}`
      : 'iPhone',
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  getTimeZone,
};
