import {screen} from '@testing-library/react-native';
import type {
  AppointmentDetail,
  CaseDetail,
  DeadlineItem,
  HearingItem,
} from '../../src/api/generated/client';
import {buildDeadline, buildHearing} from '../fake-api/records/agenda';
import {buildAppointment} from '../fake-api/records/appointments';
import {buildCase} from '../fake-api/records/cases';
import type {FakeEnvironment} from '../fakeEnvironment';
import {openScreen, renderApp} from './renderApp';

export interface CaseOptions {
  caseFile?: Partial<CaseDetail>;
  appointments?: Partial<AppointmentDetail>[];
  hearings?: Partial<HearingItem>[];
  deadlines?: Partial<DeadlineItem>[];
  /** Their clients are added too. */
  otherCases?: CaseDetail[];
}

type CaseEnvironment = FakeEnvironment & {caseFile: CaseDetail};

/** Renders the app for a lawyer with a case, its client and the given linked records. */
export async function renderAppWithCase({
  caseFile: overrides,
  appointments = [],
  hearings = [],
  deadlines = [],
  otherCases = [],
}: CaseOptions = {}): Promise<CaseEnvironment> {
  const caseFile = buildCase(overrides);
  const {id, title, status, client} = caseFile;
  const cases = [caseFile, ...otherCases];
  const environment = await renderApp({
    account: {
      cases,
      clients: cases.map(record => record.client),
      appointments: appointments.map(fields =>
        buildAppointment({client, caseFile: {id, title, status}, ...fields}),
      ),
      hearings: hearings.map(fields => buildHearing(caseFile, fields)),
      deadlines: deadlines.map(fields => buildDeadline(caseFile, fields)),
    },
  });
  return {...environment, caseFile};
}

/** Like `renderAppWithCase`, and opens the case's loaded detail. */
export async function openCase(
  options?: CaseOptions,
): Promise<CaseEnvironment> {
  const environment = await renderAppWithCase(options);
  await openScreen('CaseDetail', {caseId: environment.caseFile.id});
  await screen.findByText('Case details');
  return environment;
}
