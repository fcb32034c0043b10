import type {CaseDetail} from '../../../src/api/generated/client';
import {generateId} from '../ids';
import {buildClient} from './clients';

export function buildCase(overrides: Partial<CaseDetail> = {}): CaseDetail {
  const {client = buildClient()} = overrides;
  return {
    id: generateId(),
    version: 1,
    clientId: client.id,
    client,
    title: 'Despido injustificado',
    status: 'open',
    notes: '',
    docketNumber: null,
    court: null,
    practiceArea: null,
    opposingParty: null,
    agreedFeeCentavos: null,
    paidCentavos: 0,
    owedCentavos: 0,
    createdAt: '2027-01-11T18:00:00Z',
    appointments: {items: [], nextCursor: null},
    hearings: [],
    deadlines: [],
    conflictingClients: [],
    opposingCases: [],
    ...overrides,
  };
}
