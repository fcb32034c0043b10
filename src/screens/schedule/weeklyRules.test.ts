import {
  addRange,
  copyWeekday,
  enableWeekday,
  findOverlappingRule,
} from './weeklyRules';

const MONDAY_MORNING = {weekday: 1, start: '09:00', end: '13:00'};

describe('findOverlappingRule', () => {
  it.each([
    ['12:00', '15:00'],
    ['08:00', '09:05'],
    ['10:00', '11:00'],
    ['00:00', '24:00'],
  ])('finds the rule that %s to %s overlaps', (start, end) => {
    expect(
      findOverlappingRule([MONDAY_MORNING], {weekday: 1, start, end}),
    ).toBe(MONDAY_MORNING);
  });

  it.each([
    {weekday: 1, start: '13:00', end: '15:00'},
    {weekday: 1, start: '08:00', end: '09:00'},
    {weekday: 2, start: '09:00', end: '13:00'},
  ])('finds none for $start to $end on weekday $weekday', rule => {
    expect(findOverlappingRule([MONDAY_MORNING], rule)).toBeUndefined();
  });
});

describe('addRange', () => {
  it.each([
    [
      {start: '09:00', end: '13:00'},
      {start: '16:00', end: '19:00'},
    ],
    [
      {start: '15:00', end: '18:00'},
      {start: '09:00', end: '14:00'},
    ],
    [
      {start: '09:00', end: '18:00'},
      {start: '19:00', end: '21:00'},
    ],
  ])('adds a free range beside %o', (existing, expected) => {
    const rules = addRange([{weekday: 1, ...existing}], 1);

    expect(rules.at(-1)).toEqual({weekday: 1, ...expected});
  });
});

describe('copyWeekday', () => {
  it('replaces the ranges of the target weekdays only', () => {
    const tuesday = {weekday: 2, start: '16:00', end: '18:00'};
    const friday = {weekday: 5, start: '10:00', end: '12:00'};

    const rules = copyWeekday([MONDAY_MORNING, tuesday, friday], 1, [2]);

    expect(rules).toEqual([
      MONDAY_MORNING,
      friday,
      {...MONDAY_MORNING, weekday: 2},
    ]);
  });
});

describe('enableWeekday', () => {
  it('copies the closest earlier weekday, with Sunday last', () => {
    const friday = {weekday: 5, start: '10:00', end: '12:00'};

    const rules = enableWeekday([MONDAY_MORNING, friday], 0);

    expect(rules.at(-1)).toEqual({...friday, weekday: 0});
  });

  it('starts the first weekday with a morning', () => {
    expect(enableWeekday([], 1)).toEqual([
      {weekday: 1, start: '09:00', end: '14:00'},
    ]);
  });
});
