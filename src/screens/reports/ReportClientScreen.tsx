import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {StackHeader} from '../../components/StackHeader';
import type {AppScreenProps} from '../../types/navigation';
import {AppointmentFormLoader} from '../appointments/AppointmentFormLoader';
import {ReportForm} from './ReportForm';

export function ReportClientScreen({
  navigation,
  route,
}: AppScreenProps<'ReportClient'>): ReactNode {
  const {t} = useTranslation(['appointments', 'common']);
  const [isSubmitted, setIsSubmitted] = useState(false);

  if (isSubmitted) {
    return (
      <Screen
        header={<StackHeader title={t('report.title')} />}
        footer={
          <Button
            label={t('common:actions.done')}
            onPress={() => navigation.goBack()}
          />
        }>
        <ScreenScrollView>
          <EmptyState
            icon={ShieldCheck}
            tone="success"
            title={t('report.successTitle')}
            message={t('report.successMessage')}
          />
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <AppointmentFormLoader
      title={t('report.title')}
      appointmentId={route.params.appointmentId}>
      {appointment => (
        <ReportForm
          appointment={appointment}
          onSuccess={() => setIsSubmitted(true)}
        />
      )}
    </AppointmentFormLoader>
  );
}
