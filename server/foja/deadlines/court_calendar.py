"""Suggests a case's calendar from the lawyer's last calculation for the same court."""

from uuid import UUID

from sqlalchemy import bindparam, false, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.deadlines.calendars import CalendarKey
from foja.deadlines.schemas import CourtCalendar
from foja.lawyers.catalogs import PracticeArea
from foja.models import CaseFile, Deadline
from foja.records import load_record

IS_SAME_CASE = CaseFile.id == bindparam("case_id")
IS_SAME_COURT = CaseFile.court_key == bindparam("court_key")

SELECT_LAST_CALCULATION = (
    select(Deadline.calculation)
    .join_from(Deadline, CaseFile)
    .where(
        Deadline.lawyer_id == bindparam("lawyer_id"),
        Deadline.calculated_at.is_not(None),
        # The planner expects the bare condition to match one row, and would sort every deadline.
        func.coalesce(IS_SAME_CASE | IS_SAME_COURT, false()),
    )
    .order_by(Deadline.calculated_at.desc())
    .limit(1)
)


async def get_court_calendar(
    session: AsyncSession, *, lawyer_id: UUID, case_id: UUID
) -> CourtCalendar:
    case = await load_record(session, CaseFile, lawyer_id=lawyer_id, record_id=case_id)
    # A NULL court_key equals nothing, so cases without a court share no dates.
    parameters = {"lawyer_id": lawyer_id, "case_id": case_id, "court_key": case.court_key or None}
    if calculation := await session.scalar(SELECT_LAST_CALCULATION, parameters):
        return CourtCalendar.model_validate(calculation)
    is_amparo = case.practice_area == PracticeArea.AMPARO
    calendar = CalendarKey.AMPARO_ARTICLE_19 if is_amparo else CalendarKey.WEEKENDS_ONLY
    return CourtCalendar(calendar=calendar, non_business_dates=[])
