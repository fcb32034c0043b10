import {useQuery} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {profileQuery} from '../../api/profileQuery';
import {AppText} from '../../components/AppText';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {useLawyer} from '../../context/AuthContext';
import {TabHeader} from '../home/TabHeader';
import {AccountActions} from './AccountActions';
import {DirectoryProfileCard} from './DirectoryProfileCard';
import {PhotoUploadStatus} from './PhotoUploadStatus';
import {ProfileIdentity} from './ProfileIdentity';
import {SettingsLinks} from './SettingsLinks';
import {useProfilePhoto} from './useProfilePhoto';

/** Has no loading or error state: `RootNavigator` mounts the tabs only once the profile is known. */
export function LawyerProfileScreen(): ReactNode {
  const {t} = useTranslation('profile');
  const {email} = useLawyer();
  const {refetch} = useQuery(profileQuery);
  const photo = useProfilePhoto();

  return (
    <Screen
      header={
        <TabHeader title={t('title')}>
          <ProfileIdentity photo={photo} />
        </TabHeader>
      }>
      <ScreenScrollView onRefresh={refetch}>
        <PhotoUploadStatus photo={photo} />
        <DirectoryProfileCard />
        <SettingsLinks />
        <AccountActions />
        <AppText variant="caption" color="textMuted" align="center">
          {email}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
