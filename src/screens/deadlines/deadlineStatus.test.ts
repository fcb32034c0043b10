import {buildDeadline} from '../../../dev/fake-api/records/agenda';
import {buildCase} from '../../../dev/fake-api/records/cases';
import {getDeadlineStatus} from './deadlineStatus';

const deadline = buildDeadline(buildCase(), {
  dueDate: '2027-02-15',
  businessDaysLeft: 5,
  countedOn: '2027-02-08',
});

it.each([
  ['2027-02-08', {name: 'businessDaysLeft', dayCount: 5, tone: 'neutral'}],
  ['2027-02-14', {name: 'dueTomorrow', tone: 'danger'}],
  ['2027-02-15', {name: 'dueToday', tone: 'danger'}],
  ['2027-02-16', {name: 'overdue', tone: 'danger'}],
])('on %s returns %j', (today, expected) => {
  expect(getDeadlineStatus(deadline, today)).toEqual(expected);
});

it('counts calendar days when countedOn is not today', () => {
  expect(getDeadlineStatus(deadline, '2027-02-12')).toEqual({
    name: 'calendarDaysLeft',
    dayCount: 3,
    tone: 'danger',
  });
});

it('never reports a completed deadline as overdue', () => {
  const completedDeadline = {...deadline, completedAt: '2027-02-15T18:00:00Z'};

  expect(getDeadlineStatus(completedDeadline, '2027-03-01').name).toBe(
    'completed',
  );
});
