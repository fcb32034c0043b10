import type {
  AppointmentDetail,
  CaseDetail,
} from '../../../src/api/generated/client';
import type {FakeAccount} from '../account';
import {buildCase} from '../records/cases';
import {buildClient} from '../records/clients';

const DETAILS_BY_TITLE: Record<string, Partial<CaseDetail>> = {
  'Pensión alimenticia': {
    docketNumber: '318/2026',
    court: 'Juzgado 12 de lo Familiar',
    practiceArea: 'family',
    opposingParty: 'Ricardo Beltrán Soto',
  },
  'Cobro de pagaré': {
    docketNumber: '907/2026',
    court: 'Juzgado 31 de lo Civil',
    practiceArea: 'commercial',
    opposingParty: 'Refacciones del Valle, S.A. de C.V.',
  },
  'Despido injustificado': {
    docketNumber: '1482/2026',
    court: 'Tribunal Laboral 4',
    practiceArea: 'labor',
    opposingParty: 'Textiles La Aurora, S.A. de C.V.',
    agreedFeeCentavos: 2_500_000,
    notes:
      'Antigüedad de 6 años. Faltan los recibos de nómina de octubre y noviembre.',
  },
  'Sucesión intestamentaria': {practiceArea: 'estates'},
};

/** The clients and cases that the seeded appointments embed, and a referral's closed case. */
export function buildSeedCases(
  appointments: AppointmentDetail[],
): Pick<FakeAccount, 'clients' | 'cases'> {
  const appointmentsByCaseId = new Map(
    appointments.map(appointment => [appointment.caseId, appointment]),
  );
  const openCases = [...appointmentsByCaseId.values()]
    .map(({caseFile, client}) =>
      buildCase({...caseFile, client: buildClient(client)}),
    )
    .map(caseFile => ({...caseFile, ...DETAILS_BY_TITLE[caseFile.title]}));
  const closedCase = buildCase({
    title: 'Contrato de compraventa',
    status: 'closed',
    client: buildClient({
      fullName: 'Pablo Zúñiga León',
      email: null,
      phone: '+525655500188',
      isFromDirectory: false,
    }),
  });
  const cases = [...openCases, closedCase];
  return {cases, clients: cases.map(({client}) => client)};
}

export function findSeedCase({cases}: FakeAccount, title: string): CaseDetail {
  const caseFile = cases.find(candidate => candidate.title === title);
  if (caseFile === undefined) {
    throw new Error(`No seeded case has the title ${title}`);
  }
  return caseFile;
}
