import type {
  DeadlineCreate,
  DeadlineItem,
  DeadlineUpdate,
} from '../../../src/api/generated/client';
import {
  addDays,
  countDaysBetween,
  getLocalDate,
} from '../../../src/utils/dates';
import type {FakeAccount} from '../account';
import {generateId} from '../ids';
import {buildDeadline, getCaseFields} from '../records/agenda';
import {
  findRecord,
  incrementVersion,
  type FakeRequest,
  type FakeRoutes,
} from '../routing';
import {getSkipReason, WEEKENDS_ONLY} from './deadlineCalculator';

function countBusinessDaysLeft(
  {dueDate, completedAt, calculation}: DeadlineItem,
  today: string,
): number | null {
  if (completedAt !== null || dueDate < today) {
    return null;
  }
  return Array.from({length: countDaysBetween(today, dueDate)}, (_, index) =>
    addDays(today, index + 1),
  ).filter(date => !getSkipReason(date, calculation ?? WEEKENDS_ONLY)).length;
}

function toDeadlineItem(
  account: FakeAccount,
  deadline: DeadlineItem,
  now: Date,
): DeadlineItem {
  const today = getLocalDate(now.getTime(), account.profile.timezone);
  return {
    ...deadline,
    ...getCaseFields(findRecord(account.cases, deadline.caseId)),
    businessDaysLeft: countBusinessDaysLeft(deadline, today),
    countedOn: today,
  };
}

export function listDeadlines(account: FakeAccount, now: Date): DeadlineItem[] {
  return account.deadlines
    .map(deadline => toDeadlineItem(account, deadline, now))
    .sort((first, second) => first.dueDate.localeCompare(second.dueDate));
}

export const deadlineRoutes = {
  'POST /deadlines': ({
    account,
    body,
    now,
  }: FakeRequest<DeadlineCreate>): DeadlineItem => {
    const deadline = buildDeadline(findRecord(account.cases, body.caseId), {
      ...body,
      id: body.id ?? generateId(),
    });
    account.deadlines.push(deadline);
    return toDeadlineItem(account, deadline, now);
  },

  'GET /deadlines/{id}': ({account, params, now}: FakeRequest): DeadlineItem =>
    toDeadlineItem(account, findRecord(account.deadlines, params.id), now),

  'PATCH /deadlines/{id}': ({
    account,
    params,
    body: {version, isCompleted, ...changes},
    now,
  }: FakeRequest<DeadlineUpdate>): DeadlineItem => {
    const deadline = findRecord(account.deadlines, params.id);
    incrementVersion(deadline, version);
    Object.assign(deadline, changes);
    if (isCompleted !== undefined) {
      deadline.completedAt = isCompleted ? now.toISOString() : null;
    }
    return toDeadlineItem(account, deadline, now);
  },

  'DELETE /deadlines/{id}': ({account, params}: FakeRequest): void => {
    const deadline = findRecord(account.deadlines, params.id);
    account.deadlines = account.deadlines.filter(other => other !== deadline);
  },
} satisfies FakeRoutes;
