import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CaseDetail} from '../../api/generated/client';
import {DetailSkeleton} from '../../components/DetailSkeleton';
import {RecordHeader} from '../../components/RecordHeader';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import type {AppScreenProps} from '../../types/navigation';
import {joinDetails} from '../../utils/text';
import {buildAgendaEntries} from '../agenda/agendaEntries';
import {HistorySection} from '../agenda/HistorySection';
import {ClientContactCard} from '../clients/ClientContactCard';
import {OpposingCasesBanner} from '../clients/OpposingCasesBanner';
import {CaseFeesSection} from '../payments/CaseFeesSection';
import {CaseAgendaSection} from './CaseAgendaSection';
import {CaseDataSection} from './CaseDataSection';
import {CaseLoader} from './CaseLoader';
import {CaseNotesSection} from './CaseNotesSection';
import {CaseStatusButton} from './CaseStatusButton';
import {ConflictingClientsBanner} from './ConflictingClientsBanner';

interface LoadedCaseProps {
  caseFile: CaseDetail;
  onRefresh: () => Promise<unknown>;
}

export function CaseDetailScreen({
  route,
}: AppScreenProps<'CaseDetail'>): ReactNode {
  const {t} = useTranslation('cases');
  return (
    <CaseLoader
      caseId={route.params.caseId}
      title={t('detail.title')}
      skeleton={<DetailSkeleton rowCounts={[1, 3, 1]} />}>
      {(caseFile, refetch) => (
        <LoadedCase caseFile={caseFile} onRefresh={refetch} />
      )}
    </CaseLoader>
  );
}

function LoadedCase({caseFile, onRefresh}: LoadedCaseProps): ReactNode {
  const {t} = useTranslation('cases');
  const navigation = useNavigation();
  const {id: caseId, clientId, docketNumber, court} = caseFile;
  const {pendingEntries, pastEntries} = buildAgendaEntries(
    {...caseFile, appointments: caseFile.appointments.items},
    useDateFormatter(),
  );

  return (
    <Screen
      header={
        <RecordHeader
          title={t('detail.title')}
          name={caseFile.title}
          caption={joinDetails(
            docketNumber && t('docketLabel', {docketNumber}),
            court,
          )}
          status={t(`status.${caseFile.status}`)}
          editLabel={t('edit.title')}
          onEdit={() => navigation.navigate('EditCase', {caseId})}
        />
      }>
      <ScreenScrollView onRefresh={onRefresh}>
        <ConflictingClientsBanner clients={caseFile.conflictingClients} />
        <OpposingCasesBanner cases={caseFile.opposingCases} />
        <ClientContactCard
          client={caseFile.client}
          onPress={() => navigation.navigate('ClientDetail', {clientId})}
        />
        <CaseAgendaSection caseFile={caseFile} entries={pendingEntries} />
        <CaseNotesSection caseFile={caseFile} />
        <CaseFeesSection caseId={caseId} />
        <HistorySection
          entries={pastEntries}
          onShowAll={() => navigation.navigate('CaseHistory', {caseId})}
        />
        <CaseDataSection caseFile={caseFile} />
        <CaseStatusButton
          caseFile={caseFile}
          hasPendingEntries={pendingEntries.length > 0}
        />
      </ScreenScrollView>
    </Screen>
  );
}
