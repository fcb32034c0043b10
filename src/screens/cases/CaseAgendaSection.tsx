import {useNavigation} from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Gavel from 'lucide-react-native/icons/gavel';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CaseDetail} from '../../api/generated/client';
import {ActionSheet, type SheetAction} from '../../components/ActionSheet';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {SectionHeader} from '../../components/SectionHeader';
import {TimeZoneNotice} from '../../components/TimeZoneNotice';
import {useConnectivity} from '../../context/ConnectivityContext';
import {useSheet} from '../../hooks/useSheet';
import type {AgendaEntry} from '../agenda/agendaEntries';
import {AgendaEntryGroup} from '../agenda/AgendaEntryGroup';

interface CaseAgendaSectionProps {
  caseFile: CaseDetail;
  entries: AgendaEntry[];
}

export function CaseAgendaSection({
  caseFile: {id: caseId, clientId, title},
  entries,
}: CaseAgendaSectionProps): ReactNode {
  const {t} = useTranslation(['cases', 'common']);
  const navigation = useNavigation();
  const {isOnline} = useConnectivity();
  const sheet = useSheet();
  const actions: SheetAction[] = [
    {
      icon: CalendarPlus,
      label: t('agenda.appointment'),
      description: t('agenda.appointmentHint'),
      onPress: () => navigation.navigate('NewAppointment', {clientId, caseId}),
    },
    {
      icon: Gavel,
      label: t('agenda.hearing'),
      description: t('agenda.hearingHint'),
      onPress: () => navigation.navigate('NewHearing', {caseId}),
    },
    {
      icon: AlarmClock,
      label: t('agenda.deadline'),
      description: t('agenda.deadlineHint'),
      onPress: () => navigation.navigate('NewDeadline', {caseId}),
    },
  ];

  return (
    <>
      <SectionHeader
        title={t('agenda.title')}
        action={{
          label: t('common:actions.add'),
          disabled: !isOnline,
          onPress: sheet.open,
        }}
      />
      {entries.length > 0 ? (
        <>
          <AgendaEntryGroup entries={entries} />
          <TimeZoneNotice />
        </>
      ) : (
        <Card>
          <AppText color="textMuted">{t('agenda.empty')}</AppText>
        </Card>
      )}
      <ActionSheet
        {...sheet.props}
        title={t('agenda.addTitle')}
        subtitle={title}
        actions={actions}
      />
    </>
  );
}
