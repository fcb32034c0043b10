"""Reads of the lawyer's hearings."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.appointments.conflicts import list_pending_conflicts
from foja.errors import NotFoundError
from foja.hearings.schemas import HearingDetail, HearingItem
from foja.models import CaseFile, Hearing

SELECT_HEARINGS = (
    select(
        Hearing.id,
        Hearing.version,
        Hearing.case_id,
        CaseFile.title.label("case_title"),
        CaseFile.client_name,
        Hearing.title,
        Hearing.starts_at,
        Hearing.ends_at,
        Hearing.location,
        Hearing.adjourned_from,
    )
    .join_from(Hearing, CaseFile)
    .where(Hearing.lawyer_id == bindparam("lawyer_id"))
    .order_by(Hearing.starts_at, Hearing.id)
)
SELECT_HEARING = SELECT_HEARINGS.where(Hearing.id == bindparam("hearing_id"))
SELECT_CASE_HEARINGS = SELECT_HEARINGS.where(Hearing.case_id == bindparam("case_id"))
SELECT_HEARINGS_AFTER = SELECT_HEARINGS.where(Hearing.ends_at > bindparam("ends_after"))


async def get_hearing(
    session: AsyncSession, *, lawyer_id: UUID, hearing_id: UUID, now: datetime
) -> HearingDetail:
    parameters = {"lawyer_id": lawyer_id, "hearing_id": hearing_id}
    row = (await session.execute(SELECT_HEARING, parameters)).one_or_none()
    if row is None:
        raise NotFoundError("hearing", hearing_id)
    conflicts = await list_pending_conflicts(
        session, lawyer_id=lawyer_id, starts_at=row.starts_at, ends_at=row.ends_at, now=now
    )
    return HearingDetail(**row._asdict(), conflicts=conflicts)


async def list_case_hearings(session: AsyncSession, *, case: CaseFile) -> list[HearingItem]:
    parameters = {"lawyer_id": case.lawyer_id, "case_id": case.id}
    rows = await session.execute(SELECT_CASE_HEARINGS, parameters)
    return [HearingItem.model_validate(row) for row in rows]


async def list_hearings(
    session: AsyncSession, *, lawyer_id: UUID, ends_after: datetime
) -> list[HearingItem]:
    parameters = {"lawyer_id": lawyer_id, "ends_after": ends_after}
    rows = await session.execute(SELECT_HEARINGS_AFTER, parameters)
    return [HearingItem.model_validate(row) for row in rows]
