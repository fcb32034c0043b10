from datetime import date
from uuid import UUID

from sqlalchemy import ARRAY, DateTime, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.income.periods import MonthRange, add_months
from foja.income.schemas import Income, MonthlyTotal
from foja.local_time import get_day_end, get_day_start
from foja.models import Appointment, Client, Payment
from foja.pagination import AnyRow, KeysetQuery, PageRequest
from foja.payments.queries import IS_COLLECTED_IN_RANGE

CHART_MONTH_COUNT = 6

# Only completed appointments have a completed_at.
IS_EARNED_IN_RANGE = (
    (Appointment.lawyer_id == bindparam("lawyer_id"))
    & (Appointment.completed_at >= bindparam("range_start"))
    & (Appointment.completed_at < bindparam("range_end"))
)

ITEM_QUERY = KeysetQuery(
    select(
        Appointment.id,
        Client.full_name.label("client_name"),
        Appointment.completed_at,
        Appointment.mode,
        Appointment.fee_centavos,
    )
    .join_from(Appointment, Client)
    .where(IS_EARNED_IN_RANGE),
    sort_key=[Appointment.completed_at, Appointment.id],
    is_descending=True,
)

# The 1-based position of the appointment's month in `month_starts`.
MONTH_NUMBER = func.width_bucket(
    Appointment.completed_at, bindparam("month_starts", type_=ARRAY(DateTime(timezone=True)))
).label("month_number")
SUM_FEES_BY_MONTH = (
    select(
        MONTH_NUMBER,
        func.sum(Appointment.fee_centavos).label("total_centavos"),
        func.count().label("appointment_count"),
    )
    .where(IS_EARNED_IN_RANGE)
    .group_by(MONTH_NUMBER)
)

SUM_COLLECTED = select(func.coalesce(func.sum(Payment.amount_centavos), 0)).where(
    IS_COLLECTED_IN_RANGE
)


def build_range_parameters(lawyer_id: UUID, months: MonthRange, timezone: str) -> dict[str, object]:
    """Return the values of IS_EARNED_IN_RANGE and IS_COLLECTED_IN_RANGE."""
    return {
        "lawyer_id": lawyer_id,
        "start_date": months.first_month,
        "end_date": months.end_date,
        "range_start": get_day_start(months.first_month, timezone),
        "range_end": get_day_end(months.end_date, timezone),
    }


def compute_average(total_centavos: int, appointment_count: int) -> int:
    """Divide in integers and round half up."""
    if appointment_count == 0:
        return 0
    return (2 * total_centavos + appointment_count) // (2 * appointment_count)


async def sum_fees_by_month(
    session: AsyncSession, *, lawyer_id: UUID, months: MonthRange, timezone: str
) -> dict[date, AnyRow]:
    """Return the SUM_FEES_BY_MONTH row of each month that has a completed appointment."""
    month_list = months.list_months()
    parameters = build_range_parameters(lawyer_id, months, timezone)
    parameters["month_starts"] = [get_day_start(month, timezone) for month in month_list]
    rows = await session.execute(SUM_FEES_BY_MONTH, parameters)
    return {month_list[row.month_number - 1]: row for row in rows}


async def get_income(
    session: AsyncSession, *, lawyer_id: UUID, months: MonthRange, timezone: str, page: PageRequest
) -> Income:
    chart = MonthRange(add_months(months.last_month, 1 - CHART_MONTH_COUNT), months.last_month)
    period_and_chart = MonthRange(min(months.first_month, chart.first_month), months.last_month)
    sums = await sum_fees_by_month(
        session, lawyer_id=lawyer_id, months=period_and_chart, timezone=timezone
    )
    period_sums = [row for month, row in sums.items() if month >= months.first_month]
    total_centavos = sum(row.total_centavos for row in period_sums)
    appointment_count = sum(row.appointment_count for row in period_sums)

    parameters = build_range_parameters(lawyer_id, months, timezone)
    items, next_cursor = await ITEM_QUERY.fetch_page(session, page, **parameters)
    return Income(
        items=items,
        next_cursor=next_cursor,
        start_date=months.first_month,
        end_date=months.end_date,
        total_centavos=total_centavos,
        appointment_count=appointment_count,
        average_centavos=compute_average(total_centavos, appointment_count),
        collected_centavos=await session.scalar(SUM_COLLECTED, parameters),
        monthly_totals=[
            MonthlyTotal(
                month=f"{month:%Y-%m}",
                total_centavos=sums[month].total_centavos if month in sums else 0,
            )
            for month in chart.list_months()
        ],
    )
