"""Dates, times and amounts as they appear in notifications and mail."""

from datetime import date, datetime
from zoneinfo import ZoneInfo

from babel.dates import format_date

from foja.models import Locale
from foja.translations import translate


def format_day(day: date, locale: Locale) -> str:
    """Return, for example, "lunes 8 de febrero"."""
    return format_date(day, translate(locale, "formats.date.day_pattern"), locale=locale)


def format_day_and_time(instant: datetime, timezone: str, locale: Locale) -> str:
    """Return, for example, "lunes 8 de febrero a las 10:00"."""
    local_time = instant.astimezone(ZoneInfo(timezone))
    # Spanish takes a singular article for one o'clock.
    name = "day_and_hour_one" if local_time.hour == 1 else "day_and_time"
    return translate(
        locale,
        f"formats.date.{name}",
        day=format_day(local_time.date(), locale),
        time=f"{local_time:%H:%M}",
    )
