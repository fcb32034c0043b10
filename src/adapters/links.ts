import {Linking} from 'react-native';
import type {Links} from './types';

export const links: Links = {
  openUrl: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  onUrl: listener => {
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
