"""The days that a deadline count skips. A day that is not listed here is never skipped."""

from calendar import SATURDAY, SUNDAY
from collections.abc import Collection, Mapping
from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum, auto


class CalendarKey(StrEnum):
    WEEKENDS_ONLY = auto()
    AMPARO_ARTICLE_19 = auto()


class SkipReason(StrEnum):
    WEEKEND = auto()
    ADDED_BY_LAWYER = auto()
    NEW_YEARS_DAY = auto()
    CONSTITUTION_DAY = auto()
    BENITO_JUAREZ_BIRTHDAY = auto()
    LABOR_DAY = auto()
    BATTLE_OF_PUEBLA = auto()
    SEPTEMBER_14 = auto()
    INDEPENDENCE_DAY = auto()
    OCTOBER_12 = auto()
    REVOLUTION_DAY = auto()
    CHRISTMAS_DAY = auto()


@dataclass(frozen=True)
class CalendarDefinition:
    """Every calendar also skips Saturdays and Sundays."""

    legal_source: str | None
    holidays_by_month_and_day: Mapping[tuple[int, int], SkipReason]


CALENDAR_DEFINITIONS = {
    CalendarKey.WEEKENDS_ONLY: CalendarDefinition(legal_source=None, holidays_by_month_and_day={}),
    CalendarKey.AMPARO_ARTICLE_19: CalendarDefinition(
        legal_source="Ley de Amparo, art. 19",
        holidays_by_month_and_day={
            (1, 1): SkipReason.NEW_YEARS_DAY,
            (2, 5): SkipReason.CONSTITUTION_DAY,
            (3, 21): SkipReason.BENITO_JUAREZ_BIRTHDAY,
            (5, 1): SkipReason.LABOR_DAY,
            (5, 5): SkipReason.BATTLE_OF_PUEBLA,
            (9, 14): SkipReason.SEPTEMBER_14,
            (9, 16): SkipReason.INDEPENDENCE_DAY,
            (10, 12): SkipReason.OCTOBER_12,
            (11, 20): SkipReason.REVOLUTION_DAY,
            (12, 25): SkipReason.CHRISTMAS_DAY,
        },
    ),
}


@dataclass(frozen=True)
class BusinessCalendar:
    """A calendar definition and the dates that the lawyer added for one court."""

    key: CalendarKey = CalendarKey.WEEKENDS_ONLY
    non_business_dates: Collection[date] = ()

    def get_skip_reason(self, day: date) -> SkipReason | None:
        """Return why `day` is skipped, or None for a business day."""
        if day.weekday() in (SATURDAY, SUNDAY):
            return SkipReason.WEEKEND
        holidays = CALENDAR_DEFINITIONS[self.key].holidays_by_month_and_day
        if holiday := holidays.get((day.month, day.day)):
            return holiday
        return SkipReason.ADDED_BY_LAWYER if day in self.non_business_dates else None

    def add_business_days(self, day: date, day_count: int) -> date:
        """Return the date `day_count` business days after `day`, or before it if negative."""
        step = timedelta(days=1 if day_count > 0 else -1)
        for _ in range(abs(day_count)):
            day += step
            while self.get_skip_reason(day):
                day += step
        return day

    def count_business_days(self, *, after: date, through: date) -> int:
        return sum(
            not self.get_skip_reason(day) for day in list_dates(after=after, through=through)
        )


def list_dates(*, after: date, through: date) -> list[date]:
    return [after + timedelta(days=offset + 1) for offset in range((through - after).days)]
