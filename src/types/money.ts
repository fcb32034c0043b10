import type {IncomePeriod} from '../api/generated/client';

/** One of the named periods, or any `YYYY-MM` month. */
export type IncomeRange = {period: IncomePeriod} | {month: string};

/** The record that a payment or a balance belongs to. */
export type PaymentTarget = {appointmentId: string} | {caseId: string};
