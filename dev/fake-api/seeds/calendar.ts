import {
  OFFICE_WEEK_RULES,
  WORKING_WEEKDAYS,
} from '../../../src/screens/schedule/weeklyRules';
import {addDays, getLocalDate, toInstant} from '../../../src/utils/dates';
import type {FakeAccount} from '../account';
import {
  buildBlock,
  buildHoliday,
  buildSchedule,
  buildSlot,
} from '../records/calendar';

const DAY_COUNT = 45;
const SLOT_TIMES = '09:00 10:00 11:00 12:00 13:00 16:00 17:00 18:00'.split(' ');
const FIXED_DATE_HOLIDAYS = {
  '01-01': 'Año Nuevo',
  '05-01': 'Día del Trabajo',
  '09-16': 'Día de la Independencia',
  '12-25': 'Navidad',
};

type Calendar = Pick<FakeAccount, 'schedule' | 'slots' | 'blocks' | 'holidays'>;

export function buildSeedCalendar(now: Date): Calendar {
  const schedule = buildSchedule({
    feeCentavos: 80_000,
    modes: ['in_person', 'video'],
    rules: OFFICE_WEEK_RULES,
  });
  const today = getLocalDate(now.getTime(), schedule.timezone);
  const getInstant = (dayOffset: number, time: string): string =>
    toInstant(addDays(today, dayOffset), time, schedule.timezone);
  const datesOfYear = Array.from({length: 365}, (_, index) =>
    addDays(today, index),
  );

  return {
    schedule,
    slots: datesOfYear
      .slice(0, DAY_COUNT)
      .filter(date => WORKING_WEEKDAYS.includes(new Date(date).getUTCDay()))
      .flatMap(date =>
        SLOT_TIMES.map(time =>
          buildSlot({startsAt: toInstant(date, time, schedule.timezone)}),
        ),
      ),
    blocks: [
      buildBlock({
        startsAt: getInstant(1, '11:00'),
        endsAt: getInstant(1, '14:00'),
        reason: 'Notaría',
      }),
      buildBlock({
        startsAt: getInstant(10, '00:00'),
        endsAt: getInstant(12, '00:00'),
        reason: 'Diligencia en Toluca',
      }),
    ],
    holidays: datesOfYear.flatMap(date =>
      Object.entries(FIXED_DATE_HOLIDAYS)
        .filter(([monthAndDay]) => date.endsWith(monthAndDay))
        .map(([, name]) => buildHoliday(date, name)),
    ),
  };
}
