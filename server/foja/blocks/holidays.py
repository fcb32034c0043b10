"""Mexico's statutory holidays (Ley Federal del Trabajo, art. 74), offered as blocks."""

from datetime import datetime, timedelta
from uuid import UUID

from holidays import country_holidays
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.blocks.schemas import Holiday, HolidayList
from foja.local_time import get_day_end, get_day_start, get_local_date
from foja.models import Locale, TimeBlock

HOLIDAY_HORIZON = timedelta(days=365)
LANGUAGE_BY_LOCALE = {Locale.ES: "es", Locale.EN: "en_US"}

SELECT_BLOCK_RANGES = select(TimeBlock.starts_at, TimeBlock.ends_at).where(
    TimeBlock.lawyer_id == bindparam("lawyer_id"), TimeBlock.ends_at > bindparam("now")
)


async def list_holidays(
    session: AsyncSession, *, lawyer_id: UUID, timezone: str, locale: Locale, now: datetime
) -> HolidayList:
    today = get_local_date(now, timezone)
    names_by_date = country_holidays(
        "MX", years=(today.year, today.year + 1), language=LANGUAGE_BY_LOCALE[locale]
    )
    result = await session.execute(SELECT_BLOCK_RANGES, {"lawyer_id": lawyer_id, "now": now})
    blocks = result.all()

    items = []
    for local_date, name in sorted(names_by_date.items()):
        if not today <= local_date < today + HOLIDAY_HORIZON:
            continue
        starts_at = get_day_start(local_date, timezone)
        ends_at = get_day_end(local_date, timezone)
        is_blocked = any(
            block.starts_at <= max(starts_at, now) and ends_at <= block.ends_at for block in blocks
        )
        items.append(
            Holiday(
                date=local_date,
                name=name,
                starts_at=starts_at,
                ends_at=ends_at,
                is_blocked=is_blocked,
            )
        )
    return HolidayList(items=items)
