"""Periodic jobs that send due reminders. A record gets at most one reminder per local date."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.agenda.reminders import schedule_deadline_reminder
from foja.formatting import format_day, format_day_and_time
from foja.local_time import get_day_end, get_local_date
from foja.models import (
    CaseFile,
    Deadline,
    Hearing,
    Lawyer,
    NotificationTargetType,
    NotificationType,
)
from foja.notifications.service import create_notification
from foja.pagination import AnySelect
from foja.translations import translate

BATCH_SIZE = 2_000


def select_due_reminders(model: type[Deadline | Hearing], now: datetime) -> AnySelect:
    return (
        select(model, CaseFile, Lawyer)
        .join_from(model, CaseFile)
        .join(Lawyer, Lawyer.id == model.lawyer_id)
        .where(model.next_reminder_at <= now, Lawyer.is_listed)
        .order_by(model.next_reminder_at)
        .limit(BATCH_SIZE)
        .with_for_update(of=model, skip_locked=True)
        .execution_options(populate_existing=True)
    )


async def send_deadline_reminders(session: AsyncSession, *, now: datetime) -> None:
    for deadline, case, lawyer in await session.execute(select_due_reminders(Deadline, now)):
        today = get_local_date(now, lawyer.timezone)
        day_end = get_day_end(today, lawyer.timezone)
        schedule_deadline_reminder(deadline, timezone=lawyer.timezone, after=day_end)
        if deadline.due_date > today:
            message_key = "reminders.deadline_upcoming"
        elif deadline.due_date == today:
            message_key = "reminders.deadline_today"
        else:
            message_key = "reminders.deadline_overdue"
        await send_reminder(
            session,
            NotificationType.DEADLINE_REMINDER,
            message_key,
            lawyer=lawyer,
            case=case,
            title=deadline.title,
            when=format_day(deadline.due_date, lawyer.locale),
            now=now,
        )


async def send_hearing_reminders(session: AsyncSession, *, now: datetime) -> None:
    for hearing, case, lawyer in await session.execute(select_due_reminders(Hearing, now)):
        hearing.next_reminder_at = None
        if hearing.starts_at > now:
            await send_reminder(
                session,
                NotificationType.HEARING_REMINDER,
                "reminders.hearing",
                lawyer=lawyer,
                case=case,
                title=hearing.title,
                when=format_day_and_time(hearing.starts_at, lawyer.timezone, lawyer.locale),
                now=now,
            )


async def send_reminder(
    session: AsyncSession,
    notification_type: NotificationType,
    message_key: str,
    *,
    lawyer: Lawyer,
    case: CaseFile,
    title: str,
    when: str,
    now: datetime,
) -> None:
    values = {"title": title, "case_title": case.title, "when": when}
    await create_notification(
        session,
        lawyer_id=lawyer.id,
        notification_type=notification_type,
        target_type=NotificationTargetType.CASE,
        target_id=case.id,
        title=translate(lawyer.locale, f"{message_key}.title"),
        body=translate(lawyer.locale, f"{message_key}.body", **values),
        now=now,
    )
