"""The state that the seed's steps share."""

from dataclasses import dataclass, field
from datetime import date, datetime
from random import Random
from typing import TypeVar
from uuid import uuid4

from foja.deadlines.calendars import BusinessCalendar, CalendarKey
from foja.local_time import get_instant, get_local_date
from foja.models import Base, Lawyer
from foja.models.base import LawyerRecord

RecordT = TypeVar("RecordT", bound=LawyerRecord)

CALENDAR = BusinessCalendar(CalendarKey.AMPARO_ARTICLE_19)


@dataclass
class SeedContext:
    lawyer: Lawyer
    now: datetime
    # A fixed seed gives every developer the same people.
    random: Random = field(default_factory=lambda: Random(0))
    records: list[Base] = field(default_factory=list)
    occupied_starts: set[datetime] = field(default_factory=set)

    def add_record(self, record: RecordT) -> RecordT:
        record.id = uuid4()
        record.lawyer_id = self.lawyer.id
        self.records.append(record)
        return record

    def get_date(self, day: int) -> date:
        """Return the date `day` business days from today."""
        return CALENDAR.add_business_days(get_local_date(self.now, self.lawyer.timezone), day)

    def get_start(self, local_date: date, hour: int) -> datetime:
        return get_instant(local_date, hour * 60, self.lawyer.timezone)

    def reserve_hour(self, day: int, hour: int) -> datetime:
        starts_at = self.get_start(self.get_date(day), hour)
        self.occupied_starts.add(starts_at)
        return starts_at
