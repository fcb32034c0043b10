import {i18n} from '../../i18n';
import {
  getDayCountError,
  parseCalculation,
  type CalculatorValues,
} from './calculatorValues';

const VALUES: CalculatorValues = {
  noticeDate: '2027-01-28',
  effectiveAfterDays: 0,
  dayCount: '10',
  calendar: 'weekends_only',
  nonBusinessDates: [],
};

it.each(['10', ' 10 ', '010'])('parses the day count %j as 10', dayCount => {
  expect(parseCalculation({...VALUES, dayCount})).toEqual({
    ...VALUES,
    dayCount: 10,
  });
});

it.each([{noticeDate: ''}, {effectiveAfterDays: null}, {dayCount: ''}])(
  'returns no calculation for %j',
  missingValue => {
    expect(parseCalculation({...VALUES, ...missingValue})).toBeNull();
  },
);

it.each([
  ['0', 'The minimum is 1'],
  ['366', 'The maximum is 365'],
  ['1.5', 'Check this field'],
  ['1e1', 'Check this field'],
])('refuses the day count %j', async (dayCount, expectedError) => {
  await i18n.changeLanguage('en');

  expect(getDayCountError(dayCount)).toBe(expectedError);
});
