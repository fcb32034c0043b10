import type {DeadlineItem} from '../../api/generated/client';
import type {Tone} from '../../theme';
import {countDaysBetween} from '../../utils/dates';

export interface DeadlineStatus {
  name:
    | 'completed'
    | 'overdue'
    | 'dueToday'
    | 'dueTomorrow'
    | 'businessDaysLeft'
    | 'calendarDaysLeft';
  tone: Tone;
  dayCount?: number;
}

/** The server's first reminder comes this many business days before the due date. */
const URGENT_DAY_COUNT = 3;

export function getDeadlineStatus(
  {dueDate, completedAt, businessDaysLeft, countedOn}: DeadlineItem,
  today: string,
): DeadlineStatus {
  if (completedAt !== null) {
    return {name: 'completed', tone: 'success'};
  }
  const calendarDayCount = countDaysBetween(today, dueDate);
  if (calendarDayCount < 0) {
    return {name: 'overdue', tone: 'danger'};
  }
  if (calendarDayCount <= 1) {
    return {
      name: calendarDayCount === 0 ? 'dueToday' : 'dueTomorrow',
      tone: 'danger',
    };
  }
  // A count cached on an earlier day would overstate the time that is left.
  const isCountCurrent = businessDaysLeft !== null && countedOn === today;
  const dayCount = isCountCurrent ? businessDaysLeft : calendarDayCount;
  return {
    name: isCountCurrent ? 'businessDaysLeft' : 'calendarDaysLeft',
    tone: dayCount <= URGENT_DAY_COUNT ? 'danger' : 'neutral',
    dayCount,
  };
}
