import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {AvailabilityDay, Slot} from '../../api/generated/client';
import {Card} from '../../components/Card';
import {SectionHeader} from '../../components/SectionHeader';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {capitalize} from '../../utils/text';
import {SlotBox} from './SlotBox';
import {SlotGrid} from './SlotGrid';
import {
  abbreviateName,
  countBookableSlots,
  getSlotKind,
  slotAppearances,
} from './slots';

interface DayCardProps {
  day: AvailabilityDay;
  onSlotPress: (slot: Slot) => void;
}

export const DayCard = memo(function DayCardContent({
  day: {date, slots},
  onSlotPress,
}: DayCardProps): ReactNode {
  const {t} = useTranslation('availability');
  const {today, formatPattern, formatTime} = useDateFormatter();
  const isToday = date === today;
  const dayName = formatPattern(date, 'dddd D');

  function getCaption(slot: Slot): string | undefined {
    const kind = getSlotKind(slot);
    if (kind === 'free') {
      return undefined;
    }
    if (kind === 'booked' && slot.label) {
      return abbreviateName(slot.label);
    }
    if (kind === 'blocked' && slot.label) {
      return slot.label;
    }
    return t(`slotKinds.${kind}`);
  }

  function renderSlot(slot: Slot): ReactNode {
    const kind = getSlotKind(slot);
    const time = formatTime(slot.startsAt);
    const caption = getCaption(slot);
    // A set, because the caption of most kinds is the kind's name.
    const nameParts = new Set([dayName, time, caption, t(`slotKinds.${kind}`)]);
    return (
      <SlotBox
        key={`${slot.startsAt}/${slot.appointmentId ?? slot.hearingId}`}
        aria-label={[...nameParts].filter(Boolean).join(', ')}
        accessibilityHint={slot.label ?? undefined}
        label={time}
        caption={caption}
        appearance={slotAppearances[kind]}
        onPress={() => onSlotPress(slot)}
      />
    );
  }

  return (
    <Card>
      <SectionHeader
        placement="card"
        title={isToday ? t('todayTitle', {dayName}) : capitalize(dayName)}
        caption={
          slots.length > 0
            ? t('freeCount', {count: countBookableSlots(slots)})
            : t(isToday ? 'noSlotsLeft' : 'noHours')
        }
      />
      {slots.length > 0 && <SlotGrid>{slots.map(renderSlot)}</SlotGrid>}
    </Card>
  );
});
