"""Streams a period's completed appointments and then its payments as one CSV table."""

from codecs import BOM_UTF8
from collections.abc import AsyncIterator, Sequence
from uuid import UUID

from sqlalchemy import select

from foja.database import SessionFactory
from foja.income.csv_format import encode_rows, format_amount_cell, format_text_cell
from foja.income.periods import MonthRange
from foja.income.service import IS_EARNED_IN_RANGE, build_range_parameters
from foja.local_time import get_local_date
from foja.models import Appointment, CaseFile, Client, Locale, Payment
from foja.pagination import AnyRow, KeysetQuery, PageRequest
from foja.payments.queries import IS_COLLECTED_IN_RANGE, SELECT_PAYMENTS
from foja.translations import translate

BATCH_SIZE = 500
COLUMNS = ("date", "type", "client", "case", "docket", "fee", "collected", "method", "reference")

APPOINTMENT_QUERY = KeysetQuery(
    select(
        Appointment.completed_at,
        Appointment.fee_centavos,
        Client.full_name.label("client_name"),
        CaseFile.title.label("case_title"),
        CaseFile.docket_number,
    )
    .join_from(Appointment, Client)
    .outerjoin(CaseFile, CaseFile.id == Appointment.case_id)
    .where(IS_EARNED_IN_RANGE),
    sort_key=[Appointment.completed_at, Appointment.id],
)
PAYMENT_QUERY = KeysetQuery(
    SELECT_PAYMENTS.add_columns(CaseFile.docket_number).where(IS_COLLECTED_IN_RANGE),
    sort_key=[Payment.paid_on, Payment.created_at, Payment.id],
)


def build_file_name(months: MonthRange, locale: Locale) -> str:
    is_one_month = months.first_month == months.last_month
    period = f"{months.first_month:%Y-%m}" if is_one_month else f"{months.first_month:%Y}"
    return translate(locale, "income.export.file_name", period=period)


async def stream_income_csv(
    session_factory: SessionFactory,
    *,
    lawyer_id: UUID,
    months: MonthRange,
    timezone: str,
    locale: Locale,
) -> AsyncIterator[bytes]:
    # Without the byte order mark, Excel decodes the file as Windows-1252.
    yield BOM_UTF8 + encode_rows(
        [[translate(locale, f"income.columns.{name}") for name in COLUMNS]]
    )

    parameters = build_range_parameters(lawyer_id, months, timezone)
    async for rows in fetch_batches(session_factory, APPOINTMENT_QUERY, parameters):
        yield encode_rows(format_appointment(row, timezone, locale) for row in rows)
    async for rows in fetch_batches(session_factory, PAYMENT_QUERY, parameters):
        yield encode_rows(format_payment(row, locale) for row in rows)


async def fetch_batches(
    session_factory: SessionFactory, query: KeysetQuery, parameters: dict[str, object]
) -> AsyncIterator[Sequence[AnyRow]]:
    """Use one session per batch, so that a slow download holds no connection."""
    cursor = None
    while True:
        async with session_factory() as session:
            page = PageRequest(cursor=cursor, limit=BATCH_SIZE)
            rows, cursor = await query.fetch_rows(session, page, **parameters)
        yield rows
        if cursor is None:
            return


def format_appointment(row: AnyRow, timezone: str, locale: Locale) -> list[str]:
    return build_cells(
        row,
        date=get_local_date(row.completed_at, timezone).isoformat(),
        type=translate(locale, "income.export.appointment"),
        fee=format_amount_cell(row.fee_centavos),
    )


def format_payment(row: AnyRow, locale: Locale) -> list[str]:
    return build_cells(
        row,
        date=row.paid_on.isoformat(),
        type=translate(locale, "income.export.payment"),
        collected=format_amount_cell(row.amount_centavos),
        method=translate(locale, f"income.methods.{row.method}") if row.method else "",
        reference=format_text_cell(row.reference),
    )


def build_cells(row: AnyRow, **cells: str) -> list[str]:
    """Return `cells` and the row's client and case in the order of COLUMNS."""
    cells["client"] = format_text_cell(row.client_name)
    cells["case"] = format_text_cell(row.case_title)
    cells["docket"] = format_text_cell(row.docket_number)
    return [cells.get(name, "") for name in COLUMNS]
