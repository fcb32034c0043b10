import {buildSlot} from '../../../dev/fake-api/records/calendar';
import {abbreviateName, getOccupancy, getUpcomingDays} from './slots';

describe('getUpcomingDays', () => {
  const date = '2027-02-09';

  it.each([
    ['free', '15:59', 1],
    ['free', '16:00', 0],
    ['past', '16:00', 0],
    ['booked', '16:59', 1],
    ['booked', '17:00', 0],
    ['blocked', '16:59', 1],
  ] as const)(
    'keeps a %s slot of 16:00Z at %sZ %i times',
    (state, time, expectedCount) => {
      const slots = [buildSlot({state, startsAt: `${date}T16:00:00Z`})];

      const [day] = getUpcomingDays(
        [{date, slots}],
        date,
        Date.parse(`${date}T${time}Z`),
      );

      expect(day.slots).toHaveLength(expectedCount);
    },
  );

  it('drops the days before today', () => {
    const days = ['2027-02-08', date].map(dayDate => ({
      date: dayDate,
      slots: [],
    }));

    expect(getUpcomingDays(days, date, Date.parse(date))).toEqual([days[1]]);
  });
});

describe('getOccupancy', () => {
  it.each([
    [[], 0],
    [['free', 'free', 'booked', 'blocked'], 0.5],
  ] as const)('of %j is %d', (states, expected) => {
    expect(getOccupancy(states.map(state => buildSlot({state})))).toBe(
      expected,
    );
  });
});

describe('abbreviateName', () => {
  it.each([
    ['María Fernanda Núñez', 'María F.'],
    ['Luis Ángel Treviño', 'Luis Á.'],
    ['Juan de la Barrera', 'Juan B.'],
    ['Ximena', 'Ximena'],
  ])('shortens %s to %s', (fullName, expected) => {
    expect(abbreviateName(fullName)).toBe(expected);
  });
});
