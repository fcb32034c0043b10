from datetime import datetime
from uuid import uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from foja.auth.passwords import hash_password
from foja.errors import FieldErrorCode, FieldValidationError
from foja.idempotency import hash_payload
from foja.lawyers.schemas import LawyerRegistration
from foja.lawyers.service import SELECT_LAWYER
from foja.mail.account import AccountMailKind
from foja.models import Lawyer, ScheduleSettings
from foja.recovery.service import queue_password_link


async def register_lawyer(
    session: AsyncSession, *, registration: LawyerRegistration, now: datetime
) -> Lawyer:
    """Create a pending lawyer. Call it before any other statement, as it hashes a password."""
    password_hash = await hash_password(registration.password) if registration.password else None
    lawyer = await session.scalar(
        insert(Lawyer)
        .values(
            **registration.model_dump(exclude={"id"}),
            id=registration.id or uuid4(),
            payload_hash=hash_payload(registration),
            password_hash=password_hash,
            created_at=now,
        )
        .on_conflict_do_nothing()
        .returning(Lawyer)
    )
    if lawyer is None:
        return await get_repeated_registration(session, registration)

    session.add(ScheduleSettings(lawyer_id=lawyer.id))
    if password_hash is None:
        queue_password_link(session, kind=AccountMailKind.INVITATION, lawyer=lawyer, now=now)
    return lawyer


async def get_repeated_registration(
    session: AsyncSession, registration: LawyerRegistration
) -> Lawyer:
    """Return the lawyer that an identical request created, or report the field that is taken."""
    lawyer = await session.scalar(SELECT_LAWYER, {"lawyer_id": registration.id})
    if lawyer is None:
        raise FieldValidationError("email", FieldErrorCode.ALREADY_EXISTS)
    if lawyer.payload_hash != hash_payload(registration):
        raise FieldValidationError("id", FieldErrorCode.ALREADY_EXISTS)
    return lawyer
