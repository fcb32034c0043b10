import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {AppointmentStatus} from '../../api/generated/client';
import {flattenPages} from '../../api/pagination';
import {ListSkeleton} from '../../components/ListSkeleton';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {useAppointmentList} from '../../hooks/resources/appointments';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useNow} from '../../hooks/useNow';
import {useRefreshAll} from '../../hooks/useRefreshAll';
import {spacing} from '../../theme';
import {TodayAgenda} from '../agenda/TodayAgenda';
import {NotificationPermissionBanner} from '../notifications/NotificationPermissionBanner';
import {AppointmentActionSheet} from './AppointmentActionSheet';
import {AppointmentListHeader} from './AppointmentListHeader';
import {AppointmentRow} from './AppointmentRow';
import {
  buildAppointmentRows,
  OVERDUE_SECTION_ID,
  type AppointmentListRow,
} from './appointmentRows';
import {EmptyAppointmentList} from './EmptyAppointmentList';
import {useAppointmentActions} from './useAppointmentActions';

export function AppointmentListScreen(): ReactNode {
  const {t} = useTranslation('appointments');
  const {timeZone, formatDayHeading} = useDateFormatter();
  const now = useNow();
  const refreshAll = useRefreshAll();
  const [status, setStatus] = useState<AppointmentStatus>('pending');
  const query = useAppointmentList(status);
  const appointments = useMemo(() => flattenPages(query.data), [query.data]);
  const rows = useMemo(
    () => buildAppointmentRows(appointments, now, timeZone),
    [appointments, now, timeZone],
  );
  const {startAction, sheetProps} = useAppointmentActions(appointments);

  function renderRow({item: row}: {item: AppointmentListRow}): ReactElement {
    if (row.type === 'appointment') {
      return (
        <AppointmentRow
          appointment={row.appointment}
          isDateShown={row.sectionId === OVERDUE_SECTION_ID}
          onAction={startAction}
        />
      );
    }
    if (row.id === OVERDUE_SECTION_ID) {
      return (
        <SectionHeader
          title={t('list.overdueTitle')}
          caption={t('list.overdueCaption')}
        />
      );
    }
    return <SectionHeader {...formatDayHeading(row.id)} />;
  }

  return (
    <Screen
      header={
        <AppointmentListHeader status={status} onStatusChange={setStatus} />
      }>
      <PagedList
        key={status}
        testID="appointment-list"
        query={query}
        rows={rows}
        renderItem={renderRow}
        onRefresh={refreshAll}
        skeleton={<ListSkeleton leading="time" hasSectionHeader />}
        errorTitle={t('list.errorTitle')}
        ListHeaderComponent={
          <>
            <NotificationPermissionBanner style={styles.banner} />
            {status === 'pending' && <TodayAgenda style={styles.banner} />}
          </>
        }
        ListEmptyComponent={<EmptyAppointmentList status={status} />}
      />
      {sheetProps && <AppointmentActionSheet {...sheetProps} />}
    </Screen>
  );
}

const styles = StyleSheet.create({banner: {marginBottom: spacing.md}});
