import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {flattenPages} from '../../api/pagination';
import {HeaderText} from '../../components/HeaderText';
import {JoinedCardRow} from '../../components/JoinedCardRow';
import {ListSkeleton} from '../../components/ListSkeleton';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import {
  useLinkedAppointments,
  type AppointmentOwner,
} from '../../hooks/resources/linkedAppointments';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {buildAgendaEntries, type AgendaRecords} from './agendaEntries';
import {AgendaEntryRow} from './AgendaEntryRow';

interface HistoryListProps extends Omit<AgendaRecords, 'appointments'> {
  owner: AppointmentOwner;
  ownerName: string;
}

/** A screen with every past entry of a case or a client. */
export function HistoryList({
  owner,
  ownerName,
  ...records
}: HistoryListProps): ReactNode {
  const {t} = useTranslation('agenda', {keyPrefix: 'history'});
  const query = useLinkedAppointments(owner);
  const {pastEntries} = buildAgendaEntries(
    {...records, appointments: flattenPages(query.data)},
    useDateFormatter(),
  );

  return (
    <Screen
      header={
        <StackHeader title={t('title')}>
          <HeaderText variant="strong" numberOfLines={2}>
            {ownerName}
          </HeaderText>
        </StackHeader>
      }>
      <PagedList
        testID="history-list"
        query={query}
        rows={pastEntries}
        hasRowGap={false}
        renderItem={({item, index}) => (
          <JoinedCardRow index={index} rowCount={pastEntries.length}>
            <AgendaEntryRow entry={item} />
          </JoinedCardRow>
        )}
        skeleton={<ListSkeleton />}
        errorTitle={t('errorTitle')}
      />
    </Screen>
  );
}
