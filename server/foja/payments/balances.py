"""The balance of one appointment or case, and the appointment's unpaid mark."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.errors import ApiError, ErrorCode, NotFoundError
from foja.events.publisher import publish_resync
from foja.locking import check_version, lock_lawyer
from foja.models import Appointment, AppointmentStatus, CaseFile
from foja.payments.debts import IS_APPOINTMENT_OWED
from foja.payments.queries import list_appointment_payments, list_case_payments
from foja.payments.schemas import Balance, UnpaidMarkUpdate
from foja.records import apply_changes, load_record

SELECT_APPOINTMENT_DEBT = (
    select(Appointment, IS_APPOINTMENT_OWED, CaseFile.has_agreed_fee)
    .outerjoin_from(Appointment, CaseFile)
    .where(
        Appointment.lawyer_id == bindparam("lawyer_id"),
        Appointment.id == bindparam("appointment_id"),
    )
)


async def get_case_balance(session: AsyncSession, *, lawyer_id: UUID, case_id: UUID) -> Balance:
    case = await load_record(session, CaseFile, lawyer_id=lawyer_id, record_id=case_id)
    return Balance(
        version=case.version,
        fee_centavos=case.agreed_fee_centavos,
        paid_centavos=case.paid_centavos,
        owed_centavos=case.owed_centavos,
        is_marked_unpaid=False,
        is_covered_by_case_fee=False,
        payments=await list_case_payments(session, case=case),
    )


async def get_appointment_balance(
    session: AsyncSession, *, lawyer_id: UUID, appointment_id: UUID
) -> Balance:
    parameters = {"lawyer_id": lawyer_id, "appointment_id": appointment_id}
    row = (await session.execute(SELECT_APPOINTMENT_DEBT, parameters)).one_or_none()
    if row is None:
        raise NotFoundError("appointment", appointment_id)
    appointment, is_owed, is_covered = row
    return Balance(
        version=appointment.version,
        fee_centavos=appointment.fee_centavos,
        paid_centavos=appointment.paid_centavos,
        owed_centavos=appointment.fee_centavos - appointment.paid_centavos if is_owed else 0,
        is_marked_unpaid=appointment.is_marked_unpaid,
        is_covered_by_case_fee=is_covered,
        payments=await list_appointment_payments(session, appointment=appointment),
    )


async def update_unpaid_mark(
    session: AsyncSession,
    *,
    lawyer_id: UUID,
    appointment_id: UUID,
    update: UnpaidMarkUpdate,
    now: datetime,
) -> Balance:
    await lock_lawyer(session, lawyer_id=lawyer_id)
    appointment = await load_record(
        session, Appointment, lawyer_id=lawyer_id, record_id=appointment_id
    )
    check_version(appointment, update.version)
    if appointment.status != AppointmentStatus.COMPLETED:
        message = f"appointment status must be completed, got {appointment.status}"
        raise ApiError(ErrorCode.INVALID_STATE, message)

    apply_changes(appointment, {"is_marked_unpaid": update.is_marked_unpaid, "updated_at": now})
    await publish_resync(session, lawyer_id=lawyer_id)
    return await get_appointment_balance(
        session, lawyer_id=lawyer_id, appointment_id=appointment_id
    )
