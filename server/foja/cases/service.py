from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.models import CaseFile, CaseStatus, Lawyer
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
