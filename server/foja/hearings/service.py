"""Writes to the lawyer's hearings. An overlap is reported in the result and never refused."""

from datetime import datetime, timedelta
from uuid import UUID

from pydantic import MISSING
from sqlalchemy import inspect
from sqlalchemy.ext.asyncio import AsyncSession

from foja.agenda.reminders import schedule_hearing_reminder
from foja.appointments.start_time import check_new_start
from foja.events.publisher import publish_resync
from foja.hearings.queries import get_hearing
from foja.hearings.schemas import HearingAdjournment, HearingCreate, HearingDetail, HearingUpdate
from foja.idempotency import find_created_record, hash_payload
from foja.locking import check_version, lock_lawyer
from foja.models import CaseFile, Hearing, Lawyer
from foja.records import apply_changes, load_record


async def create_hearing(
    session: AsyncSession, *, lawyer_id: UUID, payload: HearingCreate, now: datetime
) -> HearingDetail:
    lawyer = await lock_lawyer(session, lawyer_id=lawyer_id)
    existing = await find_created_record(session, Hearing, lawyer_id=lawyer_id, payload=payload)
    if existing:
        return await get_hearing(session, lawyer_id=lawyer_id, hearing_id=existing.id, now=now)

    await load_record(session, CaseFile, lawyer_id=lawyer_id, record_id=payload.case_id)
    hearing = Hearing(
        **payload.model_dump(exclude={"duration_minutes"}),
        lawyer_id=lawyer_id,
        ends_at=payload.starts_at + timedelta(minutes=payload.duration_minutes),
        payload_hash=hash_payload(payload),
    )
    return await save_hearing(session, hearing, lawyer=lawyer, now=now)


async def update_hearing(
    session: AsyncSession,
    *,
    lawyer_id: UUID,
    hearing_id: UUID,
    update: HearingUpdate,
    now: datetime,
) -> HearingDetail:
    lawyer = await lock_lawyer(session, lawyer_id=lawyer_id)
    hearing = await load_record(session, Hearing, lawyer_id=lawyer_id, record_id=hearing_id)
    check_version(hearing, update.version)

    duration = hearing.ends_at - hearing.starts_at
    if update.duration_minutes is not MISSING:
        duration = timedelta(minutes=update.duration_minutes)
    changes = update.model_dump(exclude={"version", "duration_minutes"}, exclude_unset=True)
    apply_changes(hearing, changes)
    hearing.ends_at = hearing.starts_at + duration
    return await save_hearing(session, hearing, lawyer=lawyer, now=now)


async def adjourn_hearing(
    session: AsyncSession,
    *,
    lawyer_id: UUID,
    hearing_id: UUID,
    adjournment: HearingAdjournment,
    now: datetime,
) -> HearingDetail:
    lawyer = await lock_lawyer(session, lawyer_id=lawyer_id)
    hearing = await load_record(session, Hearing, lawyer_id=lawyer_id, record_id=hearing_id)
    check_version(hearing, adjournment.version)
    check_new_start(adjournment.starts_at, current_starts_at=hearing.starts_at, now=now)

    changes = {
        "adjourned_from": hearing.starts_at,
        "starts_at": adjournment.starts_at,
        "ends_at": adjournment.starts_at + (hearing.ends_at - hearing.starts_at),
    }
    apply_changes(hearing, changes)
    return await save_hearing(session, hearing, lawyer=lawyer, now=now)


async def delete_hearing(session: AsyncSession, *, lawyer_id: UUID, hearing_id: UUID) -> None:
    await lock_lawyer(session, lawyer_id=lawyer_id)
    hearing = await load_record(session, Hearing, lawyer_id=lawyer_id, record_id=hearing_id)
    await session.delete(hearing)
    await publish_resync(session, lawyer_id=lawyer_id)


async def save_hearing(
    session: AsyncSession, hearing: Hearing, *, lawyer: Lawyer, now: datetime
) -> HearingDetail:
    hearing.updated_at = now
    # Scheduling again drops a reminder that is due and not yet sent.
    if inspect(hearing).attrs.starts_at.history.has_changes():
        schedule_hearing_reminder(hearing, timezone=lawyer.timezone, after=now)
    session.add(hearing)
    await session.flush()
    await publish_resync(session, lawyer_id=lawyer.id)
    return await get_hearing(session, lawyer_id=lawyer.id, hearing_id=hearing.id, now=now)
