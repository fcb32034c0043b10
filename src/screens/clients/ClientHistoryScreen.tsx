import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListSkeleton} from '../../components/ListSkeleton';
import type {AppScreenProps} from '../../types/navigation';
import {HistoryList} from '../agenda/HistoryList';
import {ClientLoader} from './ClientLoader';

export function ClientHistoryScreen({
  route,
}: AppScreenProps<'ClientHistory'>): ReactNode {
  const {t} = useTranslation('agenda');
  return (
    <ClientLoader
      clientId={route.params.clientId}
      title={t('history.title')}
      skeleton={<ListSkeleton />}>
      {({id, fullName, appointments}) => (
        <HistoryList
          owner={{type: 'client', id, firstPage: appointments}}
          ownerName={fullName}
        />
      )}
    </ClientLoader>
  );
}
