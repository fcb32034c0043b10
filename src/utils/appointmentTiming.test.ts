import {getCountdownMinutes} from './appointmentTiming';

const appointment = {
  status: 'pending',
  startsAt: '2027-02-08T16:00:00Z',
  endsAt: '2027-02-08T17:00:00Z',
} as const;

it.each([
  ['14:59', null],
  ['15:00', 60],
  ['15:41', 19],
  ['16:00', 0],
  ['16:59', 0],
  ['17:00', null],
])('counts down at %s UTC as %p', (time, expected) => {
  const now = Date.parse(`2027-02-08T${time}:00Z`);

  expect(getCountdownMinutes(appointment, now)).toBe(expected);
});

it('has no countdown for a canceled appointment', () => {
  const now = Date.parse('2027-02-08T15:41:00Z');

  expect(
    getCountdownMinutes({...appointment, status: 'canceled'}, now),
  ).toBeNull();
});
