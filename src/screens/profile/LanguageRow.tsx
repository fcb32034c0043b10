import Globe from 'lucide-react-native/icons/globe';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Locale} from '../../api/generated/client';
import {AppText} from '../../components/AppText';
import {SelectSheet} from '../../components/form/SelectSheet';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {useLawyer} from '../../context/AuthContext';
import {useConnectivity} from '../../context/ConnectivityContext';
import {useLanguage} from '../../context/LanguageContext';
import {useUpdateProfile} from '../../hooks/resources/profile';
import {useSheet} from '../../hooks/useSheet';

export function LanguageRow(): ReactNode {
  const {t} = useTranslation('profile', {keyPrefix: 'language'});
  const {isOnline} = useConnectivity();
  const {language, setLanguage} = useLanguage();
  const {version, locale: accountLanguage} = useLawyer();
  const profileUpdate = useUpdateProfile({isErrorInline: false});
  const sheet = useSheet();

  // Clients' mail follows the account's `locale`, so the phone's language alone never changes it.
  function changeLanguage(locale: Locale): void {
    void setLanguage(locale);
    profileUpdate.mutate(
      {version, locale},
      {onError: () => setLanguage(language)},
    );
  }

  return (
    <>
      <ListRow
        title={t('title')}
        subtitle={
          accountLanguage === language
            ? undefined
            : t(`accountLanguage.${accountLanguage}`)
        }
        leading={<IconTile icon={Globe} />}
        trailing={<AppText color="textMuted">{t(language)}</AppText>}
        disabled={!isOnline}
        onPress={sheet.open}
      />
      <SelectSheet
        {...sheet.props}
        title={t('title')}
        subtitle={t('subtitle')}
        options={Object.values(Locale).map(value => ({value, label: t(value)}))}
        value={language}
        onChange={changeLanguage}
      />
    </>
  );
}
