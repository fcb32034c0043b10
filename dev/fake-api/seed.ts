import testLogins from '../test-logins.json';
import {buildAccount, type FakeAccount} from './account';
import {buildProfile} from './records/profile';
import {addSeedAgenda} from './seeds/agenda';
import {buildSeedAppointments} from './seeds/appointments';
import {buildSeedCalendar} from './seeds/calendar';
import {buildSeedCases} from './seeds/cases';
import {addSeedPayments} from './seeds/payments';
import {buildSeedNotifications} from './seeds/notifications';

function buildBusyAccount(now: Date): FakeAccount {
  const profile = buildProfile({
    bio: 'Litigante con doce años de experiencia en derecho familiar y laboral.',
    practiceAreas: ['family', 'labor', 'amparo'],
    languages: ['es', 'en'],
    officeAddress: 'Av. Insurgentes Sur 1602, piso 4, Benito Juárez',
  });
  const appointments = buildSeedAppointments(now, profile);
  const account = buildAccount({
    profile,
    appointments,
    ...buildSeedCases(appointments),
    notifications: buildSeedNotifications(now, profile, appointments),
    ...buildSeedCalendar(now),
  });
  addSeedAgenda(account, now);
  addSeedPayments(account, now);
  return account;
}

/** The lawyers of test-logins.json, in its order: busy, new, pending and rejected. */
export function buildSeedAccounts(now: Date): FakeAccount[] {
  const accounts = [
    buildBusyAccount(now),
    buildAccount(),
    buildAccount({profile: buildProfile({approvalStatus: 'pending'})}),
    buildAccount({
      profile: buildProfile({
        approvalStatus: 'rejected',
        rejectionReason:
          'La cédula profesional no coincide con el nombre registrado.',
      }),
    }),
  ];
  return accounts.map((account, index) => {
    const {email, password, fullName} = testLogins[index];
    return {
      ...account,
      password,
      profile: {...account.profile, email, fullName},
    };
  });
}
