import type {
  AvailabilityDay,
  ClosedReason,
  Slot,
} from '../../api/generated/client';
import type {SlotAppearance} from './SlotBox';

export type SlotKind = 'free' | 'booked' | 'blocked' | 'hearing' | ClosedReason;

export const slotAppearances: Record<SlotKind, SlotAppearance> = {
  free: 'outlined',
  booked: 'filled',
  blocked: 'muted',
  hearing: 'muted',
  proposed: 'highlighted',
  paused: 'dashed',
  minimum_notice: 'dashed',
  max_advance: 'dashed',
  buffer: 'dashed',
  does_not_fit: 'dashed',
};

export function getSlotKind({state, hearingId, closedReason}: Slot): SlotKind {
  if (state === 'booked') {
    return 'booked';
  }
  if (state === 'blocked') {
    return hearingId ? 'hearing' : 'blocked';
  }
  return closedReason ?? 'free';
}

/**
 * Drops the days and slots that have passed. It compares with `now`, because a cached response
 * may be older than its slots. A booked or blocked slot stays until it ends.
 */
export function getUpcomingDays(
  days: AvailabilityDay[],
  today: string,
  now: number,
): AvailabilityDay[] {
  const isUpcoming = ({state, startsAt, endsAt}: Slot) =>
    state !== 'past' && Date.parse(state === 'free' ? startsAt : endsAt) > now;

  return days
    .filter(day => day.date >= today)
    .map(day =>
      day.date === today ? {...day, slots: day.slots.filter(isUpcoming)} : day,
    );
}

export function countBookableSlots(slots: Slot[]): number {
  return slots.filter(slot => slot.isBookable).length;
}

/** Returns the booked or blocked fraction of `slots`, from 0 to 1. */
export function getOccupancy(slots: Slot[]): number {
  const takenCount = slots.filter(slot => slot.state !== 'free').length;
  return slots.length === 0 ? 0 : takenCount / slots.length;
}

/** Returns "María F." for "María Fernanda Núñez". Particles such as "de" give no initial. */
export function abbreviateName(fullName: string): string {
  const [firstWord, ...otherWords] = fullName.split(' ');
  const initial = [...otherWords.join('')].find(
    character => character !== character.toLowerCase(),
  );
  return initial ? `${firstWord} ${initial}.` : firstWord;
}
