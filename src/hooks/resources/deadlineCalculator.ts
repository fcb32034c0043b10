import {
  keepPreviousData,
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  calculateDeadline,
  getCourtCalendar,
  listDeadlineCalendars,
  type CalculatedDeadline,
  type CourtCalendar,
  type DeadlineCalculation,
  type DeadlineCalendar,
} from '../../api/generated/client';

interface CalculatorSettings {
  calendars: DeadlineCalendar[];
  /** What the lawyer last used for the case's court. */
  courtCalendar: CourtCalendar;
}

export function useCalculatorSettings(
  caseId: string,
): UseQueryResult<CalculatorSettings> {
  return useQuery({
    queryKey: ['deadlines', 'calculatorSettings', caseId],
    queryFn: async ({signal}) => {
      const [{items}, courtCalendar] = await Promise.all([
        listDeadlineCalendars({signal}),
        getCourtCalendar(caseId, {signal}),
      ]);
      return {calendars: items, courtCalendar};
    },
    meta: {isTransient: true},
  });
}

/** The server does the counting. While `isPlaceholderData` is true, `data` is for an earlier input. */
export function useCalculatedDeadline(
  calculation: DeadlineCalculation | null,
): UseQueryResult<CalculatedDeadline> {
  return useQuery({
    queryKey: ['deadlines', 'calculation', calculation],
    queryFn: calculation
      ? ({signal}) => calculateDeadline(calculation, {signal})
      : skipToken,
    placeholderData: keepPreviousData,
    meta: {isTransient: true},
  });
}

/** Returns the due date of the query's own input, never that of an earlier one. */
export function getCurrentDueDate({
  data,
  isPlaceholderData,
}: UseQueryResult<CalculatedDeadline>): string | undefined {
  return isPlaceholderData ? undefined : data?.dueDate;
}
