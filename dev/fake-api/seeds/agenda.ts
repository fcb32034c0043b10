import {addDays, getLocalDate, toInstant} from '../../../src/utils/dates';
import type {FakeAccount} from '../account';
import {buildDeadline, buildHearing} from '../records/agenda';
import {findSeedCase} from './cases';

/** Adds hearings and deadlines to the seeded cases that are in court. */
export function addSeedAgenda(account: FakeAccount, now: Date): void {
  const {timezone} = account.profile;
  const getDate = (dayOffset: number): string =>
    addDays(getLocalDate(now.getTime(), timezone), dayOffset);
  const getInstant = (dayOffset: number, time: string): string =>
    toInstant(getDate(dayOffset), time, timezone);
  const support = findSeedCase(account, 'Pensión alimenticia');
  const debt = findSeedCase(account, 'Cobro de pagaré');
  const dismissal = findSeedCase(account, 'Despido injustificado');

  account.hearings = [
    buildHearing(support, {
      title: 'Audiencia de conciliación',
      startsAt: getInstant(7, '12:00'),
      location: support.court,
    }),
    buildHearing(dismissal, {
      startsAt: getInstant(15, '10:30'),
      location: 'Tribunal Laboral 4, sala 2',
    }),
  ];
  account.deadlines = [
    buildDeadline(dismissal, {
      title: 'Aclarar la demanda',
      dueDate: getDate(-4),
      completedAt: getInstant(-5, '13:00'),
    }),
    buildDeadline(dismissal, {dueDate: getDate(3)}),
    buildDeadline(debt, {title: 'Ofrecer pruebas', dueDate: getDate(7)}),
  ];
}
