import type {
  HearingAdjournment,
  HearingCreate,
  HearingDetail,
  HearingItem,
  HearingUpdate,
} from '../../../src/api/generated/client';
import {addMinutes, countMinutesBetween} from '../../../src/utils/dates';
import type {FakeAccount} from '../account';
import {generateId} from '../ids';
import {buildHearing, getCaseFields} from '../records/agenda';
import {
  findRecord,
  incrementVersion,
  type FakeRequest,
  type FakeRoutes,
} from '../routing';
import {listByStatus, toListItem} from './appointments';

export function listHearings({hearings, cases}: FakeAccount): HearingItem[] {
  return hearings
    .map(hearing => ({
      ...hearing,
      ...getCaseFields(findRecord(cases, hearing.caseId)),
    }))
    .sort((first, second) => first.startsAt.localeCompare(second.startsAt));
}

function getHearingDetail(
  account: FakeAccount,
  hearingId: string,
): HearingDetail {
  const hearing = findRecord(listHearings(account), hearingId);
  const conflicts = listByStatus(account, 'pending')
    .filter(
      ({startsAt, endsAt}) =>
        startsAt < hearing.endsAt && hearing.startsAt < endsAt,
    )
    .map(toListItem);
  return {...hearing, conflicts};
}

function applyUpdate(hearing: HearingItem, update: HearingUpdate): void {
  const {
    version,
    durationMinutes = countMinutesBetween(hearing.startsAt, hearing.endsAt),
    ...changes
  } = update;
  incrementVersion(hearing, version);
  Object.assign(hearing, changes);
  hearing.endsAt = addMinutes(hearing.startsAt, durationMinutes);
}

export const hearingRoutes = {
  'POST /hearings': ({
    account,
    body: {durationMinutes, ...fields},
  }: FakeRequest<HearingCreate>): HearingDetail => {
    const hearing = buildHearing(findRecord(account.cases, fields.caseId), {
      ...fields,
      id: fields.id ?? generateId(),
      endsAt: addMinutes(fields.startsAt, durationMinutes),
    });
    account.hearings.push(hearing);
    return getHearingDetail(account, hearing.id);
  },

  'GET /hearings/{id}': ({account, params}: FakeRequest): HearingDetail =>
    getHearingDetail(account, params.id),

  'PATCH /hearings/{id}': ({
    account,
    params,
    body,
  }: FakeRequest<HearingUpdate>): HearingDetail => {
    applyUpdate(findRecord(account.hearings, params.id), body);
    return getHearingDetail(account, params.id);
  },

  'POST /hearings/{id}/adjourn': ({
    account,
    params,
    body,
  }: FakeRequest<HearingAdjournment>): HearingDetail => {
    const hearing = findRecord(account.hearings, params.id);
    const previousStartsAt = hearing.startsAt;
    applyUpdate(hearing, body);
    hearing.adjournedFrom = previousStartsAt;
    return getHearingDetail(account, params.id);
  },

  'DELETE /hearings/{id}': ({account, params}: FakeRequest): void => {
    const hearing = findRecord(account.hearings, params.id);
    account.hearings = account.hearings.filter(other => other !== hearing);
  },
} satisfies FakeRoutes;
