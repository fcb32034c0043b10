import {useAdapters} from '../context/AdaptersContext';
import {useLanguage} from '../context/LanguageContext';
import {useOpenUrl} from './useOpenUrl';

/** Returns a function that opens the server's privacy notice in the browser. */
export function useOpenPrivacyNotice(): () => void {
  const {apiBaseUrl} = useAdapters();
  const {language} = useLanguage();
  const openUrl = useOpenUrl();
  return () => openUrl(`${apiBaseUrl}/privacy?locale=${language}`);
}
