"""Recomputes the stored `paid_centavos` columns, on which debts are indexed.

Call it, under `lock_lawyer`, after a payment changes or an appointment changes case.
"""

from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.models import Appointment, CaseFile, Payment

SUM_PAYMENTS = select(func.coalesce(func.sum(Payment.amount_centavos), 0))
SUM_APPOINTMENT_PAYMENTS = SUM_PAYMENTS.where(Payment.appointment_id == bindparam("appointment_id"))
SUM_CASE_PAYMENTS = select(
    SUM_PAYMENTS.where(Payment.case_id == bindparam("case_id")).scalar_subquery()
    + SUM_PAYMENTS.join(Appointment)
    .where(Appointment.case_id == bindparam("case_id"))
    .scalar_subquery()
)


async def update_paid_totals(session: AsyncSession, *, payment: Payment) -> None:
    """Update the totals that include `payment`, or included it before its deletion."""
    case_id = payment.case_id
    if payment.appointment_id:
        appointment = await session.get_one(Appointment, payment.appointment_id)
        total = await session.execute(SUM_APPOINTMENT_PAYMENTS, {"appointment_id": appointment.id})
        appointment.paid_centavos = total.scalar_one()
        case_id = appointment.case_id
    await update_case_total(session, case_id=case_id)


async def update_case_total(session: AsyncSession, *, case_id: UUID | None) -> None:
    if case_id:
        case = await session.get_one(CaseFile, case_id)
        total = await session.execute(SUM_CASE_PAYMENTS, {"case_id": case_id})
        case.paid_centavos = total.scalar_one()
