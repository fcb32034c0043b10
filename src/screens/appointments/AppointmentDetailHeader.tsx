import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AppointmentListItem} from '../../api/generated/client';
import {HeaderText} from '../../components/HeaderText';
import {StackHeader} from '../../components/StackHeader';
import {Tag} from '../../components/Tag';
import {TimeZoneNotice} from '../../components/TimeZoneNotice';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useNow} from '../../hooks/useNow';
import {spacing} from '../../theme';
import {isOverdue} from '../../utils/appointmentTiming';
import {formatCentavos} from '../../utils/money';
import {capitalize, joinDetails} from '../../utils/text';
import {AppointmentMenu} from './AppointmentMenu';

export function AppointmentDetailHeader({
  appointment,
}: {
  appointment: AppointmentListItem;
}): ReactNode {
  const {t} = useTranslation(['appointments', 'common']);
  const {formatTimeRange, formatFullDay} = useDateFormatter();
  const status = isOverdue(appointment, useNow())
    ? 'overdue'
    : appointment.status;
  const {startsAt, endsAt, durationMinutes, mode, feeCentavos} = appointment;

  return (
    <StackHeader
      title={t('detail.title')}
      actions={<AppointmentMenu appointment={appointment} />}>
      <View>
        <View style={styles.timeRow}>
          <HeaderText variant="title">
            {formatTimeRange(startsAt, endsAt)}
          </HeaderText>
          <Tag tone="header" label={t(`detail.status.${status}`)} />
        </View>
        <HeaderText weight="medium">
          {capitalize(formatFullDay(startsAt))}
        </HeaderText>
        <HeaderText>
          {joinDetails(
            t('common:durationMinutes', {count: durationMinutes}),
            t(`common:modes.${mode}`),
            formatCentavos(feeCentavos),
          )}
        </HeaderText>
      </View>
      <TimeZoneNotice color="onHeader" />
    </StackHeader>
  );
}

const styles = StyleSheet.create({
  timeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginBottom: spacing.xs,
  },
});
