import CalendarX from 'lucide-react-native/icons/calendar-x';
import UserX from 'lucide-react-native/icons/user-x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentListItem} from '../../api/generated/client';
import {Banner} from '../../components/Banner';

/** Says who canceled the appointment and why. Renders nothing in the other states. */
export function CancellationBanner({
  appointment,
}: {
  appointment: AppointmentListItem;
}): ReactNode {
  const {t} = useTranslation('appointments', {keyPrefix: 'detail'});
  const {canceledBy, cancellationType, cancelReason} = appointment;

  if (canceledBy === null) {
    return null;
  }
  if (cancellationType === 'no_show') {
    return (
      <Banner
        tone="danger"
        icon={UserX}
        title={t('noShowTitle')}
        message={t('noShowMessage')}
      />
    );
  }
  return (
    <Banner
      tone="danger"
      icon={CalendarX}
      title={t(`canceledBy.${canceledBy}`)}
      message={
        cancelReason ? t('quotation', {text: cancelReason}) : t('noReason')
      }
    />
  );
}
