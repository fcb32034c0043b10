import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {resolveLanguage, type Language} from '../i18n';
import {
  applyPreferredLanguage,
  chooseLanguage,
} from '../i18n/preferredLanguage';
import {useAdapters} from './AdaptersContext';
import {useAuth} from './AuthContext';
import {useRequiredContext} from './useRequiredContext';

interface LanguageSetting {
  language: Language;
  /** Stores the choice on this phone. It does not change the account's `locale`. */
  setLanguage: (language: Language) => Promise<void>;
}

const LanguageContext = createContext<LanguageSetting | null>(null);

/** Renders nothing until the stored choice is loaded, so no screen flashes in another language. */
export function LanguageProvider({children}: {children: ReactNode}): ReactNode {
  const adapters = useAdapters();
  const accountLanguage = useAuth().lawyer?.locale;
  const language = resolveLanguage(useTranslation().i18n.language);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    void applyPreferredLanguage(adapters, accountLanguage).finally(() =>
      setIsLoaded(true),
    );
  }, [adapters, accountLanguage]);

  const setting = useMemo<LanguageSetting>(
    () => ({language, setLanguage: value => chooseLanguage(adapters, value)}),
    [adapters, language],
  );
  return (
    isLoaded && <LanguageContext value={setting}>{children}</LanguageContext>
  );
}

export function useLanguage(): LanguageSetting {
  return useRequiredContext(LanguageContext, 'LanguageProvider');
}
