from dataclasses import dataclass
from uuid import UUID

from pydantic import MISSING
from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncSession

from foja.availability.calendar import WeeklyRule
from foja.events.publisher import publish_resync
from foja.locking import check_version, lock_lawyer
from foja.models import AvailabilityRule, ScheduleSettings
from foja.records import apply_changes
from foja.schedule.rules import format_rules, parse_rules
from foja.schedule.schemas import Schedule, ScheduleUpdate

# The rules come as one nested array, so that a schedule takes one row and one round trip.
SELECT_SCHEDULE = select(
    ScheduleSettings,
    func.array(
        select(
            array(
                [
                    AvailabilityRule.weekday,
                    AvailabilityRule.start_minute,
                    AvailabilityRule.end_minute,
                ]
            )
        )
        .where(AvailabilityRule.lawyer_id == ScheduleSettings.lawyer_id)
        .scalar_subquery()
    ),
).where(ScheduleSettings.lawyer_id == bindparam("lawyer_id"))


@dataclass(frozen=True)
class StoredSchedule:
    settings: ScheduleSettings
    rules: list[WeeklyRule]


async def load_schedule(session: AsyncSession, *, lawyer_id: UUID) -> StoredSchedule:
    settings, rules = (await session.execute(SELECT_SCHEDULE, {"lawyer_id": lawyer_id})).one()
    return StoredSchedule(settings, [WeeklyRule(*rule) for rule in rules])


async def get_schedule(session: AsyncSession, *, lawyer_id: UUID, timezone: str) -> Schedule:
    return build_schedule(await load_schedule(session, lawyer_id=lawyer_id), timezone)


async def update_schedule(
    session: AsyncSession, *, lawyer_id: UUID, update: ScheduleUpdate
) -> Schedule:
    """Replace the settings and rules. Existing appointments keep their time, duration and fee."""
    rules = parse_rules(update.rules)
    lawyer = await lock_lawyer(session, lawyer_id=lawyer_id)
    settings = await session.get_one(ScheduleSettings, lawyer_id)
    check_version(settings, update.version)

    values = update.model_dump(exclude={"version", "modes", "rules", "timezone"})
    apply_changes(settings, values | {"modes": sorted(set(update.modes))})
    if update.timezone not in (MISSING, lawyer.timezone):
        apply_changes(lawyer, {"timezone": update.timezone})

    await session.execute(delete(AvailabilityRule).where(AvailabilityRule.lawyer_id == lawyer_id))
    session.add_all(AvailabilityRule(lawyer_id=lawyer_id, **rule._asdict()) for rule in rules)
    await publish_resync(session, lawyer_id=lawyer_id)
    return build_schedule(StoredSchedule(settings, rules), lawyer.timezone)


def build_schedule(schedule: StoredSchedule, timezone: str) -> Schedule:
    settings = schedule.settings
    return Schedule(
        version=settings.version,
        slot_minutes=settings.slot_minutes,
        fee_centavos=settings.fee_centavos,
        modes=settings.modes,
        rules=format_rules(schedule.rules),
        timezone=timezone,
        minimum_notice_minutes=settings.minimum_notice_minutes,
        buffer_minutes=settings.buffer_minutes,
        max_advance_days=settings.max_advance_days,
        is_booking_paused=settings.is_booking_paused,
    )
