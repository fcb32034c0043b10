import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Field} from '../../components/form/Field';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {useBookableSlots} from '../../hooks/resources/availability';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import type {LocalDateTime} from '../../utils/dates';
import {SLOT_HEIGHT, SlotBox} from '../availability/SlotBox';
import {SlotGrid} from '../availability/SlotGrid';

interface FreeTimeOptionsProps {
  start: LocalDateTime;
  appointmentId?: string;
  onTimeChange: (time: string) => void;
}

/** The bookable slots of `start.date`, as one-tap alternatives to the time picker. */
export function FreeTimeOptions({
  start,
  appointmentId,
  onTimeChange,
}: FreeTimeOptionsProps): ReactNode {
  const {t} = useTranslation('appointments', {keyPrefix: 'startTime'});
  const {formatTime} = useDateFormatter();
  const {data: slots, isPending} = useBookableSlots(start.date, appointmentId);

  if (isPending) {
    return (
      <Field label={t('freeSlots')}>
        <Skeleton isPadded={false}>
          <SkeletonBlock height={SLOT_HEIGHT} />
        </Skeleton>
      </Field>
    );
  }
  if (!slots?.length) {
    return (
      <AppText variant="caption" color="textMuted">
        {t(slots ? 'noFreeSlots' : 'freeSlotsFailed')}
      </AppText>
    );
  }
  return (
    <Field label={t('freeSlots')} hint={t('anyTimeHint')}>
      <View role="radiogroup" aria-label={t('freeSlots')}>
        <SlotGrid>
          {slots.map(({startsAt}) => {
            const time = formatTime(startsAt);
            const isSelected = time === start.time;
            return (
              <SlotBox
                key={startsAt}
                role="radio"
                aria-checked={isSelected}
                label={time}
                appearance={isSelected ? 'filled' : 'outlined'}
                onPress={() => onTimeChange(time)}
              />
            );
          })}
        </SlotGrid>
      </View>
    </Field>
  );
}
