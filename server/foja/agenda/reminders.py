"""When hearings and deadlines are announced. `foja.agenda.tasks` sends what is due."""

from collections.abc import Iterable
from datetime import date, datetime, timedelta

from foja.deadlines.calculator import build_calendar
from foja.local_time import get_instant, get_local_date
from foja.models import Deadline, Hearing

REMINDER_MINUTE_OF_DAY = 8 * 60
ADVANCE_BUSINESS_DAYS = 3


def schedule_deadline_reminder(deadline: Deadline, *, timezone: str, after: datetime) -> None:
    """Set `next_reminder_at` to the deadline's first reminder later than `after`, if any."""
    if deadline.completed_at:
        deadline.next_reminder_at = None
        return
    calendar = build_calendar(deadline.calculation)
    reminder_dates = [
        calendar.add_business_days(deadline.due_date, -ADVANCE_BUSINESS_DAYS),
        deadline.due_date - timedelta(days=1),
        deadline.due_date,
    ]
    deadline.next_reminder_at = find_next_reminder(reminder_dates, timezone=timezone, after=after)


def schedule_hearing_reminder(hearing: Hearing, *, timezone: str, after: datetime) -> None:
    """Set `next_reminder_at` to the morning before the hearing's day, if later than `after`."""
    day_before = get_local_date(hearing.starts_at, timezone) - timedelta(days=1)
    hearing.next_reminder_at = find_next_reminder([day_before], timezone=timezone, after=after)


def find_next_reminder(dates: Iterable[date], *, timezone: str, after: datetime) -> datetime | None:
    instants = (get_instant(day, REMINDER_MINUTE_OF_DAY, timezone) for day in dates)
    return min((instant for instant in instants if instant > after), default=None)
