"""Writes to the lawyer's deadlines."""

from datetime import datetime
from uuid import UUID

from pydantic import MISSING
from sqlalchemy.ext.asyncio import AsyncSession

from foja.agenda.reminders import schedule_deadline_reminder
from foja.deadlines.queries import get_deadline
from foja.deadlines.schemas import DeadlineCalculation, DeadlineCreate, DeadlineItem, DeadlineUpdate
from foja.errors import FieldErrorCode, FieldValidationError
from foja.events.publisher import publish_resync
from foja.idempotency import find_created_record, hash_payload
from foja.lawyers.catalogs import PracticeArea
from foja.local_time import get_local_date
from foja.locking import check_version, lock_lawyer
from foja.models import CaseFile, Deadline
from foja.records import apply_changes, load_record


async def create_deadline(
    session: AsyncSession, *, lawyer_id: UUID, payload: DeadlineCreate, now: datetime
) -> DeadlineItem:
    lawyer = await lock_lawyer(session, lawyer_id=lawyer_id)
    deadline = await find_created_record(session, Deadline, lawyer_id=lawyer_id, payload=payload)
    if deadline is None:
        case = await load_record(session, CaseFile, lawyer_id=lawyer_id, record_id=payload.case_id)
        deadline = Deadline(
            **payload.model_dump(exclude={"calculation"}),
            lawyer_id=lawyer_id,
            payload_hash=hash_payload(payload),
        )
        set_calculation(deadline, payload.calculation, case=case, now=now)
        schedule_deadline_reminder(deadline, timezone=lawyer.timezone, after=now)
        await save_deadline(session, deadline)
    today = get_local_date(now, lawyer.timezone)
    return await get_deadline(session, lawyer_id=lawyer_id, deadline_id=deadline.id, today=today)


async def update_deadline(
    session: AsyncSession,
    *,
    lawyer_id: UUID,
    deadline_id: UUID,
    update: DeadlineUpdate,
    now: datetime,
) -> DeadlineItem:
    lawyer = await lock_lawyer(session, lawyer_id=lawyer_id)
    deadline = await load_record(session, Deadline, lawyer_id=lawyer_id, record_id=deadline_id)
    check_version(deadline, update.version)
    previous_timing = (deadline.due_date, deadline.calculation, deadline.completed_at)

    if "calculation" in update.model_fields_set:
        case = await session.get_one(CaseFile, deadline.case_id)
        set_calculation(deadline, update.calculation, case=case, now=now)
    if update.is_completed is not MISSING:
        deadline.completed_at = (deadline.completed_at or now) if update.is_completed else None
    apply_changes(deadline, update.model_dump(include={"title", "due_date"}))
    # Scheduling again drops a reminder that is due and not yet sent.
    if (deadline.due_date, deadline.calculation, deadline.completed_at) != previous_timing:
        schedule_deadline_reminder(deadline, timezone=lawyer.timezone, after=now)
    await save_deadline(session, deadline)
    today = get_local_date(now, lawyer.timezone)
    return await get_deadline(session, lawyer_id=lawyer_id, deadline_id=deadline_id, today=today)


async def delete_deadline(session: AsyncSession, *, lawyer_id: UUID, deadline_id: UUID) -> None:
    await lock_lawyer(session, lawyer_id=lawyer_id)
    deadline = await load_record(session, Deadline, lawyer_id=lawyer_id, record_id=deadline_id)
    await session.delete(deadline)
    await publish_resync(session, lawyer_id=lawyer_id)


def set_calculation(
    deadline: Deadline, calculation: DeadlineCalculation | None, *, case: CaseFile, now: datetime
) -> None:
    serialized = calculation.model_dump(mode="json") if calculation else None
    if serialized == deadline.calculation:
        return
    # Art. 22 of the Ley de Amparo counts criminal matters from moment to moment.
    if calculation and case.practice_area == PracticeArea.CRIMINAL:
        message = "calculation must be null when the case's practiceArea is criminal"
        raise FieldValidationError("calculation", FieldErrorCode.INVALID, message)
    deadline.calculation = serialized
    deadline.calculated_at = now if calculation else None


async def save_deadline(session: AsyncSession, deadline: Deadline) -> None:
    session.add(deadline)
    await session.flush()
    await publish_resync(session, lawyer_id=deadline.lawyer_id)
