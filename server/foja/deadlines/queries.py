"""Reads of the lawyer's deadlines."""

from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.deadlines.calculator import build_calendar
from foja.deadlines.schemas import DeadlineItem
from foja.errors import NotFoundError
from foja.models import CaseFile, Deadline
from foja.pagination import AnyRow

MAX_COUNTDOWN_DAYS = 60

SELECT_DEADLINES = (
    select(
        Deadline.id,
        Deadline.version,
        Deadline.case_id,
        CaseFile.title.label("case_title"),
        CaseFile.client_name,
        Deadline.title,
        Deadline.due_date,
        Deadline.completed_at,
        Deadline.calculation,
    )
    .join_from(Deadline, CaseFile)
    .where(Deadline.lawyer_id == bindparam("lawyer_id"))
    .order_by(Deadline.due_date, Deadline.id)
)
SELECT_DEADLINE = SELECT_DEADLINES.where(Deadline.id == bindparam("deadline_id"))
SELECT_CASE_DEADLINES = SELECT_DEADLINES.where(Deadline.case_id == bindparam("case_id"))
SELECT_INCOMPLETE_DEADLINES = SELECT_DEADLINES.where(Deadline.completed_at.is_(None))


async def get_deadline(
    session: AsyncSession, *, lawyer_id: UUID, deadline_id: UUID, today: date
) -> DeadlineItem:
    parameters = {"lawyer_id": lawyer_id, "deadline_id": deadline_id}
    row = (await session.execute(SELECT_DEADLINE, parameters)).one_or_none()
    if row is None:
        raise NotFoundError("deadline", deadline_id)
    return build_deadline_item(row, today)


async def list_case_deadlines(
    session: AsyncSession, *, case: CaseFile, today: date
) -> list[DeadlineItem]:
    parameters = {"lawyer_id": case.lawyer_id, "case_id": case.id}
    rows = await session.execute(SELECT_CASE_DEADLINES, parameters)
    return [build_deadline_item(row, today) for row in rows]


async def list_incomplete_deadlines(
    session: AsyncSession, *, lawyer_id: UUID, today: date
) -> list[DeadlineItem]:
    rows = await session.execute(SELECT_INCOMPLETE_DEADLINES, {"lawyer_id": lawyer_id})
    return [build_deadline_item(row, today) for row in rows]


def build_deadline_item(row: AnyRow, today: date) -> DeadlineItem:
    business_days_left = None
    if row.completed_at is None and 0 <= (row.due_date - today).days <= MAX_COUNTDOWN_DAYS:
        calendar = build_calendar(row.calculation)
        business_days_left = calendar.count_business_days(after=today, through=row.due_date)
    return DeadlineItem(**row._asdict(), business_days_left=business_days_left, counted_on=today)
