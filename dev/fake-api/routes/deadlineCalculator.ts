import type {
  CalculatedDay,
  CalculatedDeadline,
  CourtCalendar,
  DeadlineCalculation,
  DeadlineCalendar,
  DeadlineCalendarList,
  SkipReason,
} from '../../../src/api/generated/client';
import {addDays} from '../../../src/utils/dates';
import {moment} from '../../../src/utils/moment';
import {findRecord, type FakeRequest, type FakeRoutes} from '../routing';

const ISO_SATURDAY = 6;

export const WEEKENDS_ONLY: CourtCalendar = {
  calendar: 'weekends_only',
  nonBusinessDates: [],
};

const CALENDARS: DeadlineCalendar[] = [
  {key: 'weekends_only', legalSource: null, holidays: []},
  {
    key: 'amparo_article_19',
    legalSource: 'Ley de Amparo, art. 19',
    holidays: [
      {month: 1, day: 1, skipReason: 'new_years_day'},
      {month: 2, day: 5, skipReason: 'constitution_day'},
      {month: 3, day: 21, skipReason: 'benito_juarez_birthday'},
      {month: 5, day: 1, skipReason: 'labor_day'},
      {month: 5, day: 5, skipReason: 'battle_of_puebla'},
      {month: 9, day: 14, skipReason: 'september_14'},
      {month: 9, day: 16, skipReason: 'independence_day'},
      {month: 10, day: 12, skipReason: 'october_12'},
      {month: 11, day: 20, skipReason: 'revolution_day'},
      {month: 12, day: 25, skipReason: 'christmas_day'},
    ],
  },
];

export function getSkipReason(
  date: string,
  {calendar, nonBusinessDates}: CourtCalendar,
): SkipReason | null {
  const parsedDate = moment.utc(date);
  if (parsedDate.isoWeekday() >= ISO_SATURDAY) {
    return 'weekend';
  }
  const holiday = CALENDARS.find(({key}) => key === calendar)?.holidays.find(
    ({month, day}) =>
      month === parsedDate.month() + 1 && day === parsedDate.date(),
  );
  return (
    holiday?.skipReason ??
    (nonBusinessDates.includes(date) ? 'added_by_lawyer' : null)
  );
}

/** `dayNumber` is 0 on the effective date and negative before it. */
function buildBusinessDay(date: string, dayNumber: number): CalculatedDay {
  if (dayNumber > 0) {
    return {date, role: 'counted', dayNumber, skipReason: null};
  }
  const role = dayNumber === 0 ? 'effective' : 'waiting';
  return {date, role, dayNumber: null, skipReason: null};
}

export const deadlineCalculatorRoutes = {
  'GET /deadline-calendars': (): DeadlineCalendarList => ({items: CALENDARS}),

  'GET /cases/{id}/court-calendar': ({
    account,
    params,
  }: FakeRequest): CourtCalendar => {
    const {id} = findRecord(account.cases, params.id);
    const {calendar, nonBusinessDates} =
      account.deadlines
        .filter(({caseId}) => caseId === id)
        .flatMap(({calculation}) => calculation ?? [])
        .at(-1) ?? WEEKENDS_ONLY;
    return {calendar, nonBusinessDates};
  },

  'POST /deadlines/calculate': ({
    body,
  }: FakeRequest<DeadlineCalculation>): CalculatedDeadline => {
    let date = body.noticeDate;
    let dayNumber = -body.effectiveAfterDays;
    const days: CalculatedDay[] = [
      {date, role: 'notice', dayNumber: null, skipReason: null},
    ];
    while (dayNumber < body.dayCount) {
      date = addDays(date, 1);
      const skipReason = getSkipReason(date, body);
      if (skipReason) {
        days.push({date, role: 'skipped', dayNumber: null, skipReason});
      } else {
        dayNumber += 1;
        days.push(buildBusinessDay(date, dayNumber));
      }
    }
    const effectiveDay = days.find(({role}) => role === 'effective') ?? days[0];
    return {effectiveDate: effectiveDay.date, dueDate: date, days};
  },
} satisfies FakeRoutes;
