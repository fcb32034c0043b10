import {useNavigation} from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ClientDetail} from '../../api/generated/client';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ContactButtons} from '../../components/ContactButtons';
import {DetailSkeleton} from '../../components/DetailSkeleton';
import {RecordHeader} from '../../components/RecordHeader';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {SectionHeader} from '../../components/SectionHeader';
import {ShowMoreLink} from '../../components/ShowMoreLink';
import {ValueList} from '../../components/ValueList';
import {useConnectivity} from '../../context/ConnectivityContext';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useVisibleItems} from '../../hooks/useVisibleItems';
import type {AppScreenProps} from '../../types/navigation';
import {formatNationalPhone} from '../../utils/phone';
import {joinDetails} from '../../utils/text';
import {buildAgendaEntries} from '../agenda/agendaEntries';
import {AgendaEntryGroup} from '../agenda/AgendaEntryGroup';
import {HistorySection} from '../agenda/HistorySection';
import {CaseCard} from '../cases/CaseCard';
import {BlockedClientBanner} from './BlockedClientBanner';
import {ClientLoader} from './ClientLoader';
import {OpposingCasesBanner} from './OpposingCasesBanner';

interface LoadedClientProps {
  client: ClientDetail;
  onRefresh: () => Promise<unknown>;
}

export function ClientDetailScreen({
  route,
}: AppScreenProps<'ClientDetail'>): ReactNode {
  const {t} = useTranslation('clients');
  return (
    <ClientLoader
      clientId={route.params.clientId}
      title={t('detail.title')}
      skeleton={<DetailSkeleton rowCounts={[3, 1, 1]} />}>
      {(client, refetch) => (
        <LoadedClient client={client} onRefresh={refetch} />
      )}
    </ClientLoader>
  );
}

function LoadedClient({client, onRefresh}: LoadedClientProps): ReactNode {
  const {t} = useTranslation(['clients', 'cases', 'appointments']);
  const navigation = useNavigation();
  const {isOnline} = useConnectivity();
  const {id: clientId, phone, email} = client;
  const cases = useVisibleItems(client.cases);
  const {pendingEntries, pastEntries} = buildAgendaEntries(
    {appointments: client.appointments.items},
    useDateFormatter(),
  );
  const origin = t(
    client.isFromDirectory ? 'detail.fromDirectory' : 'detail.ownClient',
  );

  return (
    <Screen
      header={
        <RecordHeader
          title={t('detail.title')}
          name={client.fullName}
          caption={joinDetails(origin, client.city)}
          editLabel={t('edit.title')}
          onEdit={() => navigation.navigate('EditClient', {clientId})}
        />
      }
      footer={
        <Button
          icon={CalendarPlus}
          label={t('appointments:create.title')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('NewAppointment', {clientId})}
        />
      }>
      <ScreenScrollView onRefresh={onRefresh}>
        <BlockedClientBanner client={client} />
        <OpposingCasesBanner cases={client.opposingCases} />
        <ContactButtons phone={phone} email={email} />
        <ValueList
          items={[
            {
              label: t('form.phone'),
              value: phone && formatNationalPhone(phone),
            },
            {label: t('detail.email'), value: email},
            {
              label: t('detail.attendance'),
              value: t('detail.noShowCount', {count: client.noShowCount}),
            },
          ]}
        />
        {pendingEntries.length > 0 && (
          <>
            <SectionHeader title={t('detail.pendingAppointments')} />
            <AgendaEntryGroup entries={pendingEntries} />
          </>
        )}
        <SectionHeader
          title={t('cases:list.title')}
          action={{
            label: t('cases:create.title'),
            disabled: !isOnline,
            onPress: () => navigation.navigate('NewCase', {clientId}),
          }}
        />
        {cases.items.map(caseFile => (
          <CaseCard key={caseFile.id} caseFile={caseFile} />
        ))}
        <ShowMoreLink list={cases} />
        {client.cases.length === 0 && (
          <Card>
            <AppText color="textMuted">{t('detail.noCases')}</AppText>
          </Card>
        )}
        <HistorySection
          entries={pastEntries}
          onShowAll={() => navigation.navigate('ClientHistory', {clientId})}
        />
      </ScreenScrollView>
    </Screen>
  );
}
