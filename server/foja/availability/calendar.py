"""The inputs of slot computation, as plain values."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from enum import IntEnum, auto
from typing import NamedTuple
from uuid import UUID

from foja.local_time import get_instant


class WeeklyRule(NamedTuple):
    weekday: int
    start_minute: int
    end_minute: int


class BookingLimits(NamedTuple):
    """Limits on directory bookings. They do not restrict the lawyer."""

    minimum_notice: timedelta
    buffer: timedelta
    max_advance: timedelta
    is_booking_paused: bool


class BusyKind(IntEnum):
    """In order of precedence: a slot shows the first kind that overlaps it."""

    APPOINTMENT = auto()
    HEARING = auto()
    BLOCK = auto()
    PROPOSAL = auto()


class BusyPeriod(NamedTuple):
    """The half-open interval that a record occupies. Periods sort by precedence, then start."""

    kind: BusyKind
    starts_at: datetime
    ends_at: datetime
    # For a proposal, the id of its appointment.
    record_id: UUID
    # The client's name, the hearing's title or the block's reason.
    label: str | None = None
    case_id: UUID | None = None


@dataclass(frozen=True, kw_only=True)
class Calendar:
    timezone: str
    slot_length: timedelta
    limits: BookingLimits
    rules: Sequence[WeeklyRule]
    busy_periods: Sequence[BusyPeriod]

    def get_working_hours(self, local_date: date) -> list[tuple[datetime, datetime]]:
        """Return the start and end instants of each rule on `local_date`, earliest first."""
        weekday = local_date.isoweekday() % 7
        return sorted(
            (
                get_instant(local_date, rule.start_minute, self.timezone),
                get_instant(local_date, rule.end_minute, self.timezone),
            )
            for rule in self.rules
            if rule.weekday == weekday
        )


def filter_overlapping(
    periods: Iterable[BusyPeriod], starts_at: datetime, ends_at: datetime
) -> list[BusyPeriod]:
    return [
        period for period in periods if period.starts_at < ends_at and starts_at < period.ends_at
    ]


def find_overlapping(
    periods: Iterable[BusyPeriod], starts_at: datetime, ends_at: datetime
) -> BusyPeriod | None:
    """Return the first of `filter_overlapping`. This runs for every slot, so it builds no list."""
    for period in periods:
        if period.starts_at < ends_at and starts_at < period.ends_at:
            return period
    return None
