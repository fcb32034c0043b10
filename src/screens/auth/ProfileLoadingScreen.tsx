import {useQuery} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {profileQuery} from '../../api/profileQuery';
import {BrandHeader} from '../../components/BrandHeader';
import {Button} from '../../components/Button';
import {ListSkeleton} from '../../components/ListSkeleton';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {useAuth} from '../../context/AuthContext';

/** Shown while the phone has a session but no profile, so the approval is unknown. */
export function ProfileLoadingScreen(): ReactNode {
  const {t} = useTranslation('auth');
  const {signOut} = useAuth();
  const query = useQuery(profileQuery);

  return (
    <Screen
      header={<BrandHeader />}
      footer={
        query.isError && (
          <Button label={t('signOut')} variant="text" onPress={signOut} />
        )
      }>
      <QueryView
        query={query}
        skeleton={<ListSkeleton leading="time" hasSectionHeader />}
        errorTitle={t('profileErrorTitle')}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
