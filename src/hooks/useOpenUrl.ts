import {useTranslation} from 'react-i18next';
import {showToast} from '../components/showToast';
import {useAdapters} from '../context/AdaptersContext';

/** Returns a function that opens a link in another app, or says that none handles it. */
export function useOpenUrl(): (url: string) => void {
  const {t} = useTranslation();
  const {links} = useAdapters();

  return url => {
    links.openUrl(url).catch(() => showToast(t('linkFailed'), 'error'));
  };
}
