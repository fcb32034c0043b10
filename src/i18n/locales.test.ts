import {i18n, resolveLanguage} from '.';
import {en} from '../assets/locales/en';
import {es} from '../assets/locales/es';

function listKeys(strings: object, prefix = ''): string[] {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? prefix + key
      : listKeys(value, `${prefix}${key}.`),
  );
}

it('has the same keys in Spanish and English', () => {
  expect(listKeys(en).sort()).toEqual(listKeys(es).sort());
});

it('interpolates text literally', () => {
  const date = "D'Ávila & <Norte> $t(loading) {{time}}";

  expect(i18n.t('dates.onDate', {date, lng: 'en'})).toBe(`on ${date}`);
});

it.each([
  ['en-US', 'en'],
  ['es-MX', 'es'],
  ['fr-FR', 'es'],
])('resolves %s to %s', (languageTag, expected) => {
  expect(resolveLanguage(languageTag)).toBe(expected);
});
