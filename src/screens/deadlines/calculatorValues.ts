import * as v from 'valibot';
import type {
  CourtCalendar,
  DeadlineCalculation,
} from '../../api/generated/client';
import {CalculateDeadlineBody} from '../../api/generated/validation';
import {translateIssue} from '../../i18n/errorMessages';

export interface CalculatorValues extends CourtCalendar {
  noticeDate: string;
  effectiveAfterDays: number | null;
  dayCount: string;
}

const fields = CalculateDeadlineBody.entries;

const dayCountSchema = v.pipe(
  v.string(),
  v.trim(),
  v.digits(),
  v.transform(Number),
  fields.dayCount,
);

const calculationSchema = v.object({...fields, dayCount: dayCountSchema});

/** Only the court's calendar is prefilled: any other default could pass unnoticed into the due date. */
export function buildCalculatorValues(
  courtCalendar: CourtCalendar,
  calculation: DeadlineCalculation | null,
): CalculatorValues {
  return calculation
    ? {...calculation, dayCount: String(calculation.dayCount)}
    : {
        ...courtCalendar,
        noticeDate: '',
        effectiveAfterDays: null,
        dayCount: '',
      };
}

/** Returns null while a value is missing or invalid. */
export function parseCalculation(
  values: CalculatorValues,
): DeadlineCalculation | null {
  const result = v.safeParse(calculationSchema, values);
  return result.success ? result.output : null;
}

export function getDayCountError(dayCount: string): string | undefined {
  if (dayCount === '') {
    return undefined;
  }
  return v.safeParse(dayCountSchema, dayCount, {message: translateIssue})
    .issues?.[0].message;
}
