import {buildAccount, type FakeAccount} from './account';
import {buildProfile} from './records/profile';
import {buildSeedAppointments} from './seeds/appointments';
import {buildSeedCalendar} from './seeds/calendar';
import {addSeedPayments} from './seeds/payments';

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
    ...buildSeedCalendar(now),
  });
  addSeedPayments(account, now);
  return account;
}

/** A busy, a new, a pending and a rejected lawyer, in that order. */
export function buildSeedAccounts(now: Date): FakeAccount[] {
  return [
    buildBusyAccount(now),
    buildAccount({profile: buildProfile({email: 'nuevo@example.com'})}),
    buildAccount({
      profile: buildProfile({
        email: 'pendiente@example.com',
        approvalStatus: 'pending',
      }),
    }),
    buildAccount({
      profile: buildProfile({
        email: 'rechazado@example.com',
        approvalStatus: 'rejected',
        rejectionReason:
          'La cédula profesional no coincide con el nombre registrado.',
      }),
    }),
  ];
}
