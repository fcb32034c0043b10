import type {
  CaseDetail,
  DeadlineItem,
  HearingItem,
} from '../../../src/api/generated/client';
import {addMinutes} from '../../../src/utils/dates';
import {generateId} from '../ids';

type CaseFields = Pick<HearingItem, 'caseId' | 'caseTitle' | 'clientName'>;

export function getCaseFields({id, title, client}: CaseDetail): CaseFields {
  return {caseId: id, caseTitle: title, clientName: client.fullName};
}

/** By default, an hour on Tuesday 2027-02-16 at 10:30 in Mexico City. */
export function buildHearing(
  caseFile: CaseDetail,
  overrides: Partial<HearingItem> = {},
): HearingItem {
  const {startsAt = '2027-02-16T16:30:00Z'} = overrides;
  return {
    id: generateId(),
    version: 1,
    ...getCaseFields(caseFile),
    title: 'Audiencia preliminar',
    startsAt,
    endsAt: addMinutes(startsAt, 60),
    location: null,
    adjournedFrom: null,
    ...overrides,
  };
}

/** By default, due on Thursday 2027-02-11. Routes recompute the last two fields. */
export function buildDeadline(
  caseFile: CaseDetail,
  overrides: Partial<DeadlineItem> = {},
): DeadlineItem {
  return {
    id: generateId(),
    version: 1,
    ...getCaseFields(caseFile),
    title: 'Presentar réplica',
    dueDate: '2027-02-11',
    completedAt: null,
    calculation: null,
    businessDaysLeft: 3,
    countedOn: '2027-02-08',
    ...overrides,
  };
}
