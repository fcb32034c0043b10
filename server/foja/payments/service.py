"""Writes to the lawyer's payments."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from foja.errors import FieldErrorCode, FieldValidationError
from foja.events.publisher import publish_resync
from foja.idempotency import find_created_record, hash_payload
from foja.local_time import get_local_date
from foja.locking import check_version, lock_lawyer
from foja.models import Appointment, CaseFile, Lawyer, Payment
from foja.payments.queries import get_payment
from foja.payments.schemas import (
    PaymentCreate,
    PaymentItem,
    PaymentUpdate,
    Settlement,
    SettlementStatus,
)
from foja.payments.totals import update_paid_totals
from foja.records import apply_changes, load_record


async def create_payment(
    session: AsyncSession, *, lawyer_id: UUID, payload: PaymentCreate, now: datetime
) -> PaymentItem:
    lawyer = await lock_lawyer(session, lawyer_id=lawyer_id)
    payment = await find_created_record(session, Payment, lawyer_id=lawyer_id, payload=payload)
    if payment is None:
        if payload.case_id:
            await load_record(session, CaseFile, lawyer_id=lawyer_id, record_id=payload.case_id)
        if payload.appointment_id:
            await load_record(
                session, Appointment, lawyer_id=lawyer_id, record_id=payload.appointment_id
            )
        payment = Payment(
            **payload.model_dump(),
            lawyer_id=lawyer_id,
            payload_hash=hash_payload(payload),
            created_at=now,
        )
        await save_payment(session, payment, lawyer=lawyer, now=now)
        await publish_resync(session, lawyer_id=lawyer_id)
    return await get_payment(session, lawyer_id=lawyer_id, payment_id=payment.id)


async def update_payment(
    session: AsyncSession,
    *,
    lawyer_id: UUID,
    payment_id: UUID,
    update: PaymentUpdate,
    now: datetime,
) -> PaymentItem:
    lawyer = await lock_lawyer(session, lawyer_id=lawyer_id)
    payment = await load_record(session, Payment, lawyer_id=lawyer_id, record_id=payment_id)
    check_version(payment, update.version)

    apply_changes(payment, update.model_dump(exclude={"version"}, exclude_unset=True))
    await save_payment(session, payment, lawyer=lawyer, now=now)
    await publish_resync(session, lawyer_id=lawyer_id)
    return await get_payment(session, lawyer_id=lawyer_id, payment_id=payment_id)


async def delete_payment(session: AsyncSession, *, lawyer_id: UUID, payment_id: UUID) -> None:
    await lock_lawyer(session, lawyer_id=lawyer_id)
    payment = await load_record(session, Payment, lawyer_id=lawyer_id, record_id=payment_id)
    await session.delete(payment)
    await update_paid_totals(session, payment=payment)
    await publish_resync(session, lawyer_id=lawyer_id)


async def settle_appointment(
    session: AsyncSession,
    appointment: Appointment,
    *,
    settlement: Settlement,
    lawyer: Lawyer,
    now: datetime,
) -> None:
    """Apply the paid or unpaid choice of a completion. The caller holds `lock_lawyer`.

    No payment is recorded if nothing is due: the fee is 0, prepaid or covered by the case's fee.
    """
    if settlement.status == SettlementStatus.UNPAID:
        appointment.is_marked_unpaid = True
        return

    case = await session.get(CaseFile, appointment.case_id) if appointment.case_id else None
    due_centavos = appointment.fee_centavos - appointment.paid_centavos
    if due_centavos <= 0 or (case and case.has_agreed_fee):
        return
    payment = Payment(
        lawyer_id=lawyer.id,
        appointment_id=appointment.id,
        paid_on=get_local_date(now, lawyer.timezone),
        amount_centavos=due_centavos,
        method=settlement.method,
        created_at=now,
    )
    await save_payment(session, payment, lawyer=lawyer, now=now)


async def save_payment(
    session: AsyncSession, payment: Payment, *, lawyer: Lawyer, now: datetime
) -> None:
    today = get_local_date(now, lawyer.timezone)
    if payment.paid_on > today:
        message = f"paidOn must be {today} or earlier, got {payment.paid_on}"
        raise FieldValidationError("paidOn", FieldErrorCode.TOO_LARGE, message)
    session.add(payment)
    await update_paid_totals(session, payment=payment)
