import type {AppointmentDetail} from '../../../src/api/generated/client';
import type {FakeAccount} from '../account';
import {buildCase} from '../records/cases';
import {buildClient} from '../records/clients';

/** The clients and cases that the seeded appointments embed. Each client has one case. */
export function buildSeedCases(
  appointments: AppointmentDetail[],
): Pick<FakeAccount, 'clients' | 'cases'> {
  const appointmentsByCaseId = new Map(
    appointments.map(appointment => [appointment.caseId, appointment]),
  );
  const cases = [...appointmentsByCaseId.values()].map(({caseFile, client}) =>
    buildCase({...caseFile, client: buildClient(client)}),
  );
  return {cases, clients: cases.map(({client}) => client)};
}
