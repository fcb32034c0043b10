"""Dates, times and amounts as they appear in notifications and mail."""

from datetime import date, datetime
from zoneinfo import ZoneInfo

from babel.dates import format_date, get_timezone_location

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


def format_timezone(timezone: str, locale: Locale) -> str:
    """Return the zone's city, for example "Ciudad de México"."""
    return get_timezone_location(ZoneInfo(timezone), locale=locale, return_city=True)


def format_centavos(centavos: int) -> str:
    """Return, for example, "$1,250.50 MXN", which is the same in both locales."""
    pesos, remainder = divmod(centavos, 100)
    return f"${pesos:,}.{remainder:02} MXN"
