import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentListItem} from '../../api/generated/client';
import {AppointmentLink} from '../../components/AppointmentLink';
import {Banner} from '../../components/Banner';
import {IconLabel} from '../../components/IconLabel';
import {SectionHeader} from '../../components/SectionHeader';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useUnresolvedConflicts} from '../../hooks/useUnresolvedConflicts';
import {groupIntoSections} from '../../utils/arrays';
import {getLocalDate} from '../../utils/dates';

/** The appointments that prevent a block, by day. Each one opens its detail. */
export function BlockConflicts({
  conflicts,
}: {
  conflicts: AppointmentListItem[];
}): ReactNode {
  const {t} = useTranslation('blocks');
  const {timeZone, formatDayHeading} = useDateFormatter();
  const appointments = useUnresolvedConflicts(conflicts);
  const days = groupIntoSections(appointments, ({startsAt}) =>
    getLocalDate(startsAt, timeZone),
  );

  if (appointments.length === 0) {
    return (
      <Banner
        tone="success"
        icon={CircleCheck}
        message={t('conflicts.resolved')}
      />
    );
  }
  return (
    <>
      <Banner
        tone="danger"
        title={t('conflicts.title', {count: appointments.length})}
        message={t('conflicts.message', {count: appointments.length})}
      />
      {appointments.some(({proposal}) => proposal) && (
        <IconLabel icon={Hourglass} label={t('conflicts.proposalHint')} />
      )}
      {days.map(({key: date, data}) => (
        <Fragment key={date}>
          <SectionHeader {...formatDayHeading(date)} />
          {data.map(appointment => (
            <AppointmentLink key={appointment.id} appointment={appointment} />
          ))}
        </Fragment>
      ))}
    </>
  );
}
