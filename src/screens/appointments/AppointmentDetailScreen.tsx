import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {DetailSkeleton} from '../../components/DetailSkeleton';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {StackHeader} from '../../components/StackHeader';
import {hasDetail, useAppointment} from '../../hooks/resources/appointments';
import {useLeaveWhenNotFound} from '../../hooks/useLeaveWhenNotFound';
import type {AppScreenProps} from '../../types/navigation';
import {AppointmentFeesSection} from '../payments/AppointmentFeesSection';
import {AppointmentActionSheet} from './AppointmentActionSheet';
import {AppointmentClientCard} from './AppointmentClientCard';
import {AppointmentDetailFooter} from './AppointmentDetailFooter';
import {AppointmentDetailHeader} from './AppointmentDetailHeader';
import {AppointmentHistory} from './AppointmentHistory';
import {CancellationBanner} from './CancellationBanner';
import {CaseLinkCard} from './CaseLinkCard';
import {DetailFallback} from './DetailFallback';
import {LocationCard} from './LocationCard';
import {ProposalBanner} from './ProposalBanner';
import {useAppointmentActions} from './useAppointmentActions';

export function AppointmentDetailScreen({
  route,
}: AppScreenProps<'AppointmentDetail'>): ReactNode {
  const {t} = useTranslation('appointments');
  const query = useAppointment(route.params.appointmentId);
  const {data, error, refetch} = query;
  const {startAction, sheetProps} = useAppointmentActions(data ? [data] : []);
  useLeaveWhenNotFound(error);

  return (
    <Screen
      header={
        data ? (
          <AppointmentDetailHeader appointment={data} />
        ) : (
          <StackHeader title={t('detail.title')} />
        )
      }
      footer={
        data && (
          <AppointmentDetailFooter appointment={data} onAction={startAction} />
        )
      }>
      <QueryView
        query={query}
        skeleton={<DetailSkeleton rowCounts={[2, 1, 2]} />}
        errorTitle={t('detail.errorTitle')}>
        {appointment => (
          <ScreenScrollView onRefresh={refetch}>
            <ProposalBanner appointment={appointment} />
            <CancellationBanner appointment={appointment} />
            <AppointmentClientCard appointment={appointment} />
            {hasDetail(appointment) ? (
              <>
                {appointment.status === 'pending' && (
                  <LocationCard appointment={appointment} />
                )}
                <CaseLinkCard appointment={appointment} />
                <AppointmentFeesSection appointment={appointment} />
                <AppointmentHistory entries={appointment.history} />
              </>
            ) : (
              <DetailFallback error={error} onRetry={refetch} />
            )}
          </ScreenScrollView>
        )}
      </QueryView>
      {sheetProps && <AppointmentActionSheet {...sheetProps} />}
    </Screen>
  );
}
