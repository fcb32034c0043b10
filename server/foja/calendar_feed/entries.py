"""Collects the appointments, hearings and deadlines that the feed publishes."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.deadlines.queries import list_incomplete_deadlines
from foja.deadlines.schemas import DeadlineItem
from foja.hearings.queries import list_hearings
from foja.hearings.schemas import HearingItem
from foja.local_time import get_local_date
from foja.models import Appointment, AppointmentStatus, Client, Lawyer
from foja.pagination import AnyRow

HISTORY_DURATION = timedelta(days=30)

SELECT_APPOINTMENTS = (
    select(
        Appointment.id,
        Appointment.version,
        Appointment.starts_at,
        Appointment.ends_at,
        Appointment.mode,
        # With a join, the planner reads the clients of every lawyer.
        select(Client.full_name).where(Client.id == Appointment.client_id).label("client_name"),
    )
    .where(
        Appointment.lawyer_id == bindparam("lawyer_id"),
        Appointment.status.in_([AppointmentStatus.PENDING, AppointmentStatus.COMPLETED]),
        Appointment.starts_at >= bindparam("range_start"),
    )
    .order_by(Appointment.starts_at)
)


@dataclass(frozen=True, kw_only=True)
class FeedEntry:
    id: UUID
    version: int
    # Dates for an all-day entry. `end` is exclusive.
    start: date | datetime
    end: date | datetime
    # Names a summary in calendar_feed.toml, which holds no client or case data.
    kind: str
    # Published only if the lawyer turned client names on.
    private_details: list[str]
    # The page that opens the record in the app.
    path: str


async def list_feed_entries(
    session: AsyncSession, *, lawyer: Lawyer, now: datetime
) -> list[FeedEntry]:
    range_start = now - HISTORY_DURATION
    today = get_local_date(now, lawyer.timezone)
    appointments = await session.execute(
        SELECT_APPOINTMENTS, {"lawyer_id": lawyer.id, "range_start": range_start}
    )
    hearings = await list_hearings(session, lawyer_id=lawyer.id, ends_after=range_start)
    deadlines = await list_incomplete_deadlines(session, lawyer_id=lawyer.id, today=today)
    return [
        *map(build_appointment_entry, appointments),
        *map(build_hearing_entry, hearings),
        *map(build_deadline_entry, deadlines),
    ]


def build_appointment_entry(appointment: AnyRow) -> FeedEntry:
    return FeedEntry(
        id=appointment.id,
        version=appointment.version,
        start=appointment.starts_at,
        end=appointment.ends_at,
        kind=appointment.mode,
        private_details=[appointment.client_name],
        path=f"/open/appointment/{appointment.id}",
    )


def build_hearing_entry(hearing: HearingItem) -> FeedEntry:
    return FeedEntry(
        id=hearing.id,
        version=hearing.version,
        start=hearing.starts_at,
        end=hearing.ends_at,
        kind="hearing",
        private_details=[hearing.client_name, hearing.title],
        path=f"/open/case/{hearing.case_id}",
    )


def build_deadline_entry(deadline: DeadlineItem) -> FeedEntry:
    return FeedEntry(
        id=deadline.id,
        version=deadline.version,
        start=deadline.due_date,
        end=deadline.due_date + timedelta(days=1),
        kind="deadline",
        private_details=[deadline.client_name, deadline.title],
        path=f"/open/case/{deadline.case_id}",
    )
