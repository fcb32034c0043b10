import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListSkeleton} from '../../components/ListSkeleton';
import type {AppScreenProps} from '../../types/navigation';
import {HistoryList} from '../agenda/HistoryList';
import {CaseLoader} from './CaseLoader';

export function CaseHistoryScreen({
  route,
}: AppScreenProps<'CaseHistory'>): ReactNode {
  const {t} = useTranslation('agenda');
  return (
    <CaseLoader
      caseId={route.params.caseId}
      title={t('history.title')}
      skeleton={<ListSkeleton />}>
      {({id, title, appointments, hearings, deadlines}) => (
        <HistoryList
          owner={{type: 'case', id, firstPage: appointments}}
          ownerName={title}
          hearings={hearings}
          deadlines={deadlines}
        />
      )}
    </CaseLoader>
  );
}
