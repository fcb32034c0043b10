import type {Adapters} from '../adapters/types';
import {i18n, resolveLanguage, type Language} from '.';

const LANGUAGE_KEY = 'language';

/** Uses the language chosen on this phone, else English if the account or the phone asks for it. */
export async function applyPreferredLanguage(
  {preferenceStorage, device}: Adapters,
  accountLanguage: Language | undefined,
): Promise<void> {
  const chosenTag = await preferenceStorage.getItem(LANGUAGE_KEY);
  const defaultTag =
    accountLanguage === 'en' ? accountLanguage : device.getLanguageTags()[0];
  await i18n.changeLanguage(resolveLanguage(chosenTag ?? defaultTag));
}

export async function chooseLanguage(
  {preferenceStorage}: Adapters,
  language: Language,
): Promise<void> {
  await preferenceStorage.setItem(LANGUAGE_KEY, language);
  await i18n.changeLanguage(language);
}
