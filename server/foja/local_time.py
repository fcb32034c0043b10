"""Conversions between instants and a lawyer's local calendar."""

from datetime import UTC, date, datetime, time, timedelta
from enum import StrEnum
from zoneinfo import ZoneInfo

MINUTES_PER_DAY = 24 * 60
ONE_MINUTE = timedelta(minutes=1)


class Timezone(StrEnum):
    """Mexico's IANA time zones."""

    MEXICO_CITY = "America/Mexico_City"
    BAHIA_BANDERAS = "America/Bahia_Banderas"
    CANCUN = "America/Cancun"
    CHIHUAHUA = "America/Chihuahua"
    CIUDAD_JUAREZ = "America/Ciudad_Juarez"
    HERMOSILLO = "America/Hermosillo"
    MATAMOROS = "America/Matamoros"
    MAZATLAN = "America/Mazatlan"
    MERIDA = "America/Merida"
    MONTERREY = "America/Monterrey"
    OJINAGA = "America/Ojinaga"
    TIJUANA = "America/Tijuana"


def get_local_date(instant: datetime, timezone: str) -> date:
    return instant.astimezone(ZoneInfo(timezone)).date()


def get_instant(local_date: date, minute_of_day: int, timezone: str) -> datetime:
    """Return the UTC instant at which clocks in `timezone` show that date and minute."""
    midnight = datetime.combine(local_date, time.min, ZoneInfo(timezone))
    return (midnight + minute_of_day * ONE_MINUTE).astimezone(UTC)


def get_day_start(local_date: date, timezone: str) -> datetime:
    return get_instant(local_date, 0, timezone)


def get_day_end(local_date: date, timezone: str) -> datetime:
    """Return the exclusive end of `local_date`, which is the start of the next day."""
    return get_instant(local_date, MINUTES_PER_DAY, timezone)
