"""The tests' calendar: it is Sunday 2027-02-07 at 12:00 in Mexico City."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

SUNDAY = date(2027, 2, 7)
MONDAY = date(2027, 2, 8)
TUESDAY = date(2027, 2, 9)


def parse_local_time(local_time: str, local_date: date = MONDAY) -> datetime:
    """Return the UTC instant of `HH:MM` on `local_date` in Mexico City."""
    zone = ZoneInfo("America/Mexico_City")
    return datetime.combine(local_date, time.fromisoformat(local_time), zone).astimezone(UTC)


def format_instant(instant: datetime) -> str:
    """Return `instant` as the API writes it."""
    return instant.astimezone(UTC).isoformat().replace("+00:00", "Z")


def format_local_time(local_time: str, local_date: date = MONDAY) -> str:
    return format_instant(parse_local_time(local_time, local_date))


NOW = parse_local_time("12:00", SUNDAY)


class FakeClock:
    def __init__(self, instant: datetime = NOW) -> None:
        self._instant = instant

    def now(self) -> datetime:
        return self._instant

    def set_time(self, instant: datetime) -> None:
        self._instant = instant

    def advance_time(self, duration: timedelta) -> None:
        self._instant += duration
