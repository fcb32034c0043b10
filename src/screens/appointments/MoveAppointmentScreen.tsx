import {useNavigation} from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import type {AppointmentListItem} from '../../api/generated/client';
import {Banner} from '../../components/Banner';
import {FormScreen} from '../../components/FormScreen';
import {showToast} from '../../components/showToast';
import {useMoveAppointment} from '../../hooks/resources/appointmentMutations';
import {useAppForm} from '../../hooks/useAppForm';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import type {AppScreenProps} from '../../types/navigation';
import {getLocalDate} from '../../utils/dates';
import {AppointmentFormLoader} from './AppointmentFormLoader';
import {AppointmentSummaryCard} from './AppointmentSummaryCard';
import {StartTimeField} from './StartTimeField';
import {createStartTimeSchema} from './startTimeSchema';

export function MoveAppointmentScreen({
  route,
}: AppScreenProps<'MoveAppointment'>): ReactNode {
  const {t} = useTranslation('appointments');
  return (
    <AppointmentFormLoader
      title={t('move.title')}
      appointmentId={route.params.appointmentId}>
      {appointment => <MoveForm appointment={appointment} />}
    </AppointmentFormLoader>
  );
}

function MoveForm({
  appointment,
}: {
  appointment: AppointmentListItem;
}): ReactNode {
  const {t} = useTranslation('appointments', {keyPrefix: 'move'});
  const navigation = useNavigation();
  const {today, timeZone} = useDateFormatter();
  const move = useMoveAppointment(appointment);
  const currentDate = getLocalDate(appointment.startsAt, timeZone);
  const form = useAppForm({
    schema: v.object({startsAt: createStartTimeSchema(timeZone)}),
    defaultValues: {
      startsAt: {date: currentDate < today ? today : currentDate, time: ''},
    },
    onSubmit: move.mutateAsync,
    onSuccess: () => {
      showToast(t('success'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={t('title')} form={form} submitLabel={t('submit')}>
      <AppointmentSummaryCard appointment={appointment} />
      <StartTimeField
        control={form.control}
        name="startsAt"
        appointmentId={appointment.id}
        minimumDate={today}
      />
      <Banner
        tone="primary"
        icon={Info}
        message={t(
          appointment.client.email ? 'hintWithEmail' : 'hintWithoutEmail',
        )}
      />
    </FormScreen>
  );
}
