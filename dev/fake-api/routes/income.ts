import type {
  GetIncomeParams,
  Income,
  IncomeItem,
  PaymentItem,
  PaymentPage,
} from '../../../src/api/generated/client';
import {addMonths} from '../../../src/screens/income/months';
import {addDays, getLocalDate} from '../../../src/utils/dates';
import type {FakeAccount} from '../account';
import {paginate, type FakeRequest, type FakeRoutes} from '../routing';
import {sumAmounts} from '../sum';

type IncomeRequest = FakeRequest<void, GetIncomeParams>;
type DateRange = Pick<Income, 'startDate' | 'endDate'>;

const CHART_MONTH_OFFSETS = [-5, -4, -3, -2, -1, 0];

function buildDateRange(firstMonth: string, lastMonth = firstMonth): DateRange {
  return {
    startDate: `${firstMonth}-01`,
    endDate: addDays(`${addMonths(lastMonth, 1)}-01`, -1),
  };
}

function resolveDateRange({account, query, now}: IncomeRequest): DateRange {
  const today = getLocalDate(now.getTime(), account.profile.timezone);
  const month =
    query.month ?? addMonths(today, query.period === 'last_month' ? -1 : 0);
  const isYear = query.period === 'year_to_date';
  return buildDateRange(isYear ? `${month.slice(0, 4)}-01` : month, month);
}

function listIncomeItems(
  {appointments, profile}: FakeAccount,
  {startDate, endDate}: DateRange,
): IncomeItem[] {
  return appointments
    .flatMap(({id, client, completedAt, mode, feeCentavos}) =>
      completedAt
        ? {id, clientName: client.fullName, completedAt, mode, feeCentavos}
        : [],
    )
    .filter(({completedAt}) => {
      const date = getLocalDate(completedAt, profile.timezone);
      return startDate <= date && date <= endDate;
    });
}

function listPayments(
  {payments}: FakeAccount,
  {startDate, endDate}: DateRange,
): PaymentItem[] {
  return payments.filter(
    ({paidOn}) => startDate <= paidOn && paidOn <= endDate,
  );
}

function sumFees(items: IncomeItem[]): number {
  return sumAmounts(items.map(item => item.feeCentavos));
}

export const incomeRoutes = {
  'GET /income': (request: IncomeRequest): Income => {
    const {account, query} = request;
    const range = resolveDateRange(request);
    const items = listIncomeItems(account, range);
    return {
      ...range,
      ...paginate(items, query),
      totalCentavos: sumFees(items),
      appointmentCount: items.length,
      averageCentavos: Math.round(sumFees(items) / Math.max(items.length, 1)),
      collectedCentavos: sumAmounts(
        listPayments(account, range).map(payment => payment.amountCentavos),
      ),
      monthlyTotals: CHART_MONTH_OFFSETS.map(offset => {
        const month = addMonths(range.endDate, offset);
        return {
          month,
          totalCentavos: sumFees(
            listIncomeItems(account, buildDateRange(month)),
          ),
        };
      }),
    };
  },

  'GET /income/payments': (request: IncomeRequest): PaymentPage =>
    paginate(
      listPayments(request.account, resolveDateRange(request)),
      request.query,
    ),

  // Only the columns that need no quoting or escaping.
  'GET /income/export': (request: IncomeRequest): ArrayBuffer => {
    const rows = listPayments(request.account, resolveDateRange(request)).map(
      ({paidOn, amountCentavos}) => `${paidOn},${amountCentavos / 100}`,
    );
    const bytes = ['\xEF\xBB\xBFDate,Collected', ...rows].join('\r\n');
    return Uint8Array.from(bytes, byte => byte.charCodeAt(0)).buffer;
  },
} satisfies FakeRoutes;
