import {randomUUID} from 'node:crypto';
import {setAppointmentStart} from '../../dev/directory/devRoutes';
import {TIME_ZONE} from '../../dev/playwright/config';
import * as api from '../../src/api/generated/client';
import {addDays, getLocalDate} from '../../src/utils/dates';
import type {TestLawyer} from './lawyers';

type Client = api.DirectoryBooking['client'] & {email: string};

export type TestAppointment = api.DirectoryAppointment & {client: Client};

interface BookingOptions extends Partial<
  Pick<api.DirectoryBooking, 'startsAt' | 'mode' | 'clientNote'>
> {
  client?: Partial<Client>;
}

/** Returns the `YYYY-MM-DD` date that is `dayOffset` days from the lawyer's today. */
export function getRelativeDate(dayOffset: number): string {
  return addDays(getLocalDate(Date.now(), TIME_ZONE), dayOffset);
}

/** Returns the instants that the directory offers on `date`. */
export async function listSlotStarts(
  lawyer: TestLawyer,
  date = getRelativeDate(1),
): Promise<string[]> {
  const {items} = await api.listDirectorySlots(lawyer.id, {
    from: date,
    to: date,
  });
  return items.map(slot => slot.startsAt);
}

/** Books through the directory: by default, tomorrow's first free slot for a new client. */
export async function bookAppointment(
  lawyer: TestLawyer,
  options: BookingOptions = {},
): Promise<TestAppointment> {
  const directoryClientId = randomUUID();
  const client = {
    directoryClientId,
    fullName: 'Jorge Ibáñez Ruiz',
    email: `${directoryClientId}@example.com`,
    phone: '+525555550142',
    ...options.client,
  };
  const appointment = await api.bookAppointment({
    lawyerId: lawyer.id,
    mode: 'in_person',
    ...options,
    startsAt: options.startsAt ?? (await listSlotStarts(lawyer))[0],
    client,
  });
  return {...appointment, client};
}

/** Books tomorrow's first free slot, then moves the pending appointment to yesterday. */
export async function bookPastAppointment(
  lawyer: TestLawyer,
  options: Omit<BookingOptions, 'startsAt'> = {},
): Promise<TestAppointment> {
  const {id, client} = await bookAppointment(lawyer, options);
  const yesterday = getRelativeDate(-1);
  const {days} = await api.getAvailability({from: yesterday, to: yesterday});
  const unusedSlot = days[0].slots.find(slot => slot.state === 'past')!;
  await setAppointmentStart(id, unusedSlot.startsAt);
  return {...(await api.getDirectoryAppointment(id)), client};
}
