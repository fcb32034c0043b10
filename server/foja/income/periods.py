"""Income periods, which are runs of whole months in the lawyer's calendar."""

from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum, auto


class IncomePeriod(StrEnum):
    THIS_MONTH = auto()
    LAST_MONTH = auto()
    YEAR_TO_DATE = auto()


@dataclass(frozen=True)
class MonthRange:
    """Inclusive. A month is represented by its first day."""

    first_month: date
    last_month: date

    @property
    def end_date(self) -> date:
        return add_months(self.last_month, 1) - timedelta(days=1)

    def list_months(self) -> list[date]:
        months = [self.first_month]
        while months[-1] < self.last_month:
            months.append(add_months(months[-1], 1))
        return months


def add_months(month: date, month_count: int) -> date:
    year_offset, month_index = divmod(month.month - 1 + month_count, 12)
    return date(month.year + year_offset, month_index + 1, 1)


def resolve_period(period: IncomePeriod, today: date) -> MonthRange:
    this_month = today.replace(day=1)
    match period:
        case IncomePeriod.THIS_MONTH:
            return MonthRange(this_month, this_month)
        case IncomePeriod.LAST_MONTH:
            last_month = add_months(this_month, -1)
            return MonthRange(last_month, last_month)
        case IncomePeriod.YEAR_TO_DATE:
            return MonthRange(this_month.replace(month=1), this_month)
