import {
  addDays,
  countDaysBetween,
  getLocalDate,
  getLocalTime,
  toInstant,
} from './dates';

const MEXICO_CITY = 'America/Mexico_City';

it('keeps the local date when UTC is already on the next day', () => {
  expect(getLocalDate('2027-02-09T00:30:00Z', MEXICO_CITY)).toBe('2027-02-08');
});

it('applies no daylight saving time in Mexico City', () => {
  expect(getLocalTime('2027-07-12T16:00:00Z', MEXICO_CITY)).toBe('10:00');
});

it.each([
  ['2027-07-12', '11:00', MEXICO_CITY, '2027-07-12T17:00:00Z'],
  ['2027-07-12', '24:00', MEXICO_CITY, '2027-07-13T06:00:00Z'],
  ['2027-11-01', '09:00', 'America/Tijuana', '2027-11-01T16:00:00Z'],
  ['2027-11-08', '09:00', 'America/Tijuana', '2027-11-08T17:00:00Z'],
])('converts %s %s in %s to %s', (localDate, localTime, timeZone, expected) => {
  expect(toInstant(localDate, localTime, timeZone)).toBe(expected);
});

it('adds days across the end of a month', () => {
  expect(addDays('2027-02-22', 21)).toBe('2027-03-15');
});

it('counts a negative number of days to an earlier date', () => {
  expect(countDaysBetween('2027-03-15', '2027-03-13')).toBe(-2);
});
