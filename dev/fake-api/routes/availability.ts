import type {
  Availability,
  GetAvailabilityParams,
  Slot,
} from '../../../src/api/generated/client';
import {
  addDays,
  countDaysBetween,
  getLocalDate,
} from '../../../src/utils/dates';
import type {FakeAccount} from '../account';
import {buildSlot} from '../records/calendar';
import type {FakeRequest, FakeRoutes} from '../routing';

const DEFAULT_DAYS_AFTER_FROM = 14;

function markStoredSlot(
  {appointments, blocks, hearings}: FakeAccount,
  slot: Slot,
): Slot {
  const {startsAt, endsAt} = slot;
  const overlapsSlot = (period: Pick<Slot, 'startsAt' | 'endsAt'>): boolean =>
    period.startsAt < endsAt && startsAt < period.endsAt;
  const hearing = hearings.find(overlapsSlot);
  if (hearing) {
    return buildSlot({
      startsAt,
      endsAt,
      state: 'blocked',
      hearingId: hearing.id,
      caseId: hearing.caseId,
      label: hearing.title,
    });
  }
  const block = blocks.find(overlapsSlot);
  if (block) {
    return buildSlot({
      startsAt,
      endsAt,
      state: 'blocked',
      blockId: block.id,
      label: block.reason,
    });
  }
  const appointment = appointments.find(
    ({proposal}) => proposal?.proposedStartsAt === startsAt,
  );
  if (appointment) {
    return buildSlot({
      startsAt,
      endsAt,
      closedReason: 'proposed',
      appointmentId: appointment.id,
      label: appointment.client.fullName,
    });
  }
  return slot;
}

/** Each active appointment replaces the stored slot that has its start. */
function listSlots(account: FakeAccount): Slot[] {
  const bookedSlots = account.appointments
    .filter(({status}) => status !== 'canceled')
    .map(({id, startsAt, endsAt, client}) =>
      buildSlot({
        startsAt,
        endsAt,
        state: 'booked',
        appointmentId: id,
        label: client.fullName,
      }),
    );
  const otherSlots = account.slots
    .filter(
      slot => !bookedSlots.some(({startsAt}) => startsAt === slot.startsAt),
    )
    .map(slot => markStoredSlot(account, slot));

  return [...bookedSlots, ...otherSlots].sort(
    (first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt),
  );
}

export const availabilityRoutes = {
  'GET /availability': ({
    account,
    query,
    now,
  }: FakeRequest<void, GetAvailabilityParams>): Availability => {
    const {timezone} = account.profile;
    const from = query.from ?? getLocalDate(now.getTime(), timezone);
    const to = query.to ?? addDays(from, DEFAULT_DAYS_AFTER_FROM);
    const days = Array.from(
      {length: countDaysBetween(from, to) + 1},
      (_, index) => ({
        date: addDays(from, index),
        slots: [] as Slot[],
      }),
    );

    for (const slot of listSlots(account)) {
      const slotDate = getLocalDate(slot.startsAt, timezone);
      days.find(({date}) => date === slotDate)?.slots.push(slot);
    }
    return {timezone, hasWorkingHours: account.schedule.rules.length > 0, days};
  },
} satisfies FakeRoutes;
