"""Writes to the lawyer's cases."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.cases.queries import get_case
from foja.cases.schemas import CaseCreate, CaseDetail, CaseUpdate
from foja.events.publisher import publish_resync
from foja.idempotency import find_created_record, hash_payload
from foja.locking import check_version, lock_lawyer
from foja.models import CaseFile, CaseStatus, Client, Lawyer, Locale
from foja.records import apply_changes, load_record
from foja.translations import translate

SELECT_OPEN_CASE_IDS = select(CaseFile.id).where(
    CaseFile.client_id == bindparam("client_id"), CaseFile.status == CaseStatus.OPEN
)


async def resolve_booking_case(
    session: AsyncSession, *, lawyer: Lawyer, client_id: UUID, now: datetime
) -> UUID | None:
    """Return the id of the case that a new appointment joins. The caller holds `lock_lawyer`.

    That is the client's only open case, a new case if there is none, or None if there are several.
    """
    open_case_ids = (await session.scalars(SELECT_OPEN_CASE_IDS, {"client_id": client_id})).all()
    if len(open_case_ids) > 1:
        return None
    if open_case_ids:
        return open_case_ids[0]

    title = translate(lawyer.locale, "cases.titles.first_consultation")
    case = CaseFile(lawyer_id=lawyer.id, client_id=client_id, title=title, created_at=now)
    session.add(case)
    await session.flush()
    return case.id


async def create_case(
    session: AsyncSession, *, lawyer_id: UUID, payload: CaseCreate, timezone: str, now: datetime
) -> CaseDetail:
    case = await find_created_record(session, CaseFile, lawyer_id=lawyer_id, payload=payload)
    if case is None:
        await load_record(session, Client, lawyer_id=lawyer_id, record_id=payload.client_id)
        case = CaseFile(
            **payload.model_dump(),
            lawyer_id=lawyer_id,
            area_labels=build_area_labels(payload.practice_area),
            payload_hash=hash_payload(payload),
            created_at=now,
        )
        session.add(case)
        await session.flush()
        await publish_resync(session, lawyer_id=lawyer_id)
    return await get_case(session, lawyer_id=lawyer_id, case_id=case.id, timezone=timezone, now=now)


async def update_case(
    session: AsyncSession, *, lawyer_id: UUID, case_id: UUID, update: CaseUpdate, now: datetime
) -> CaseDetail:
    lawyer = await lock_lawyer(session, lawyer_id=lawyer_id)
    case = await load_record(session, CaseFile, lawyer_id=lawyer_id, record_id=case_id)
    check_version(case, update.version)

    apply_changes(case, update.model_dump(exclude={"version"}, exclude_unset=True))
    case.area_labels = build_area_labels(case.practice_area)
    await publish_resync(session, lawyer_id=lawyer_id)
    return await get_case(
        session, lawyer_id=lawyer_id, case_id=case_id, timezone=lawyer.timezone, now=now
    )


def build_area_labels(practice_area: str | None) -> str | None:
    if practice_area is None:
        return None
    return " ".join(translate(locale, f"cases.practice_areas.{practice_area}") for locale in Locale)
