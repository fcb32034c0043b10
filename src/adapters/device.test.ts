import {device} from './device';

jest.mock('react-native-localize', () => ({
  getLocales: () => [{languageTag: 'en-US'}, {languageTag: 'es-MX'}],
}));

it('lists the language tags in order of preference', () => {
  expect(device.getLanguageTags()).toEqual(['en-US', 'es-MX']);
});
