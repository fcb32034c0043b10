"""Reads of the lawyer's payments."""

from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from foja.errors import NotFoundError
from foja.models import Appointment, CaseFile, Client, Payment
from foja.pagination import KeysetQuery, PageRequest
from foja.payments.schemas import PaymentItem, PaymentPage

IS_OWNED = Payment.lawyer_id == bindparam("lawyer_id")
IS_COLLECTED_IN_RANGE = IS_OWNED & Payment.paid_on.between(
    bindparam("start_date"), bindparam("end_date")
)

SELECT_PAYMENTS = (
    select(
        Payment.id,
        Payment.version,
        Payment.appointment_id,
        CaseFile.id.label("case_id"),
        CaseFile.title.label("case_title"),
        Client.full_name.label("client_name"),
        Payment.paid_on,
        Payment.amount_centavos,
        Payment.method,
        Payment.reference,
    )
    .outerjoin_from(Payment, Appointment, Appointment.id == Payment.appointment_id)
    .outerjoin(CaseFile, CaseFile.id == func.coalesce(Payment.case_id, Appointment.case_id))
    .join(Client, Client.id == func.coalesce(Appointment.client_id, CaseFile.client_id))
)
SELECT_PAYMENT = SELECT_PAYMENTS.where(IS_OWNED, Payment.id == bindparam("payment_id"))
SELECT_LATEST_FIRST = SELECT_PAYMENTS.order_by(Payment.paid_on.desc(), Payment.created_at.desc())
SELECT_APPOINTMENT_PAYMENTS = SELECT_LATEST_FIRST.where(
    Payment.appointment_id == bindparam("appointment_id")
)
SELECT_CASE_PAYMENTS = SELECT_LATEST_FIRST.where(
    Payment.id.in_(
        union_all(
            select(Payment.id).where(Payment.case_id == bindparam("case_id")),
            select(Payment.id).join(Appointment).where(Appointment.case_id == bindparam("case_id")),
        )
    )
)
COLLECTED_QUERY = KeysetQuery(
    SELECT_PAYMENTS.where(IS_COLLECTED_IN_RANGE),
    sort_key=[Payment.paid_on, Payment.created_at, Payment.id],
    is_descending=True,
)


async def get_payment(session: AsyncSession, *, lawyer_id: UUID, payment_id: UUID) -> PaymentItem:
    parameters = {"lawyer_id": lawyer_id, "payment_id": payment_id}
    row = (await session.execute(SELECT_PAYMENT, parameters)).one_or_none()
    if row is None:
        raise NotFoundError("payment", payment_id)
    return PaymentItem.model_validate(row)


async def list_appointment_payments(
    session: AsyncSession, *, appointment: Appointment
) -> list[PaymentItem]:
    rows = await session.execute(SELECT_APPOINTMENT_PAYMENTS, {"appointment_id": appointment.id})
    return [PaymentItem.model_validate(row) for row in rows]


async def list_case_payments(session: AsyncSession, *, case: CaseFile) -> list[PaymentItem]:
    """Return the payments on the case and on its appointments."""
    rows = await session.execute(SELECT_CASE_PAYMENTS, {"case_id": case.id})
    return [PaymentItem.model_validate(row) for row in rows]


async def list_payments(
    session: AsyncSession, *, lawyer_id: UUID, start_date: date, end_date: date, page: PageRequest
) -> PaymentPage:
    rows, next_cursor = await COLLECTED_QUERY.fetch_page(
        session, page, lawyer_id=lawyer_id, start_date=start_date, end_date=end_date
    )
    return PaymentPage(items=rows, next_cursor=next_cursor)
