"""Compares what the callers saw with what PostgreSQL and the SMTP server hold."""

import re
from collections import Counter
from dataclasses import dataclass
from email import message_from_bytes
from pathlib import Path
from typing import cast

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from faults.bookings import NO_CONNECTION, BookingLog
from faults.sockets import SocketObserver
from faults.stack import Stack
from foja.models import Appointment, Notification, NotificationType, OutboxMail

# The client's confirmation links to the directory, and the lawyer's fallback mail to the app.
MAIL_LINK_PREFIXES = ("/appointments/", "/open/appointment/")
MAIL_LINK_PATTERN = re.compile(f"(?:{'|'.join(MAIL_LINK_PREFIXES)})[0-9a-f-]+")


@dataclass(frozen=True)
class Check:
    description: str
    has_passed: bool


async def is_all_mail_sent(session: AsyncSession) -> bool:
    has_work = exists(OutboxMail.id) | exists().where(Notification.mailed_at.is_(None))
    return not await session.scalar(select(has_work))


async def run_checks(
    session: AsyncSession, stack: Stack, log: BookingLog, observers: list[SocketObserver]
) -> list[Check]:
    booking_ids = sorted(log.acknowledged_ids)
    stored_ids = sorted(map(str, await session.scalars(select(Appointment.id))))
    notifications = list(await session.scalars(select(Notification)))
    notified_ids = sorted(
        str(notification.target_id)
        for notification in notifications
        if notification.type == NotificationType.NEW_APPOINTMENT
    )
    expected_links = {prefix + item for prefix in MAIL_LINK_PREFIXES for item in booking_ids}
    link_counts = count_mailed_links(stack.mail_directory)

    return [
        Check(f"{len(booking_ids)} acknowledged bookings exist once", stored_ids == booking_ids),
        Check("each booking has one notification", notified_ids == booking_ids),
        Check(
            f"{len(link_counts)} of {len(expected_links)} mails arrived, "
            f"with {link_counts.total() - len(link_counts)} duplicates",
            link_counts.keys() == expected_links,
        ),
        Check(
            f"{len(observers)} sockets know every notification, "
            f"after {sum(observer.resync_count for observer in observers)} resyncs",
            all(is_synchronized(observer, notifications) for observer in observers),
        ),
        Check(
            f"every answer was 201 or 503; the slowest took {log.max_duration_seconds:.1f} s",
            log.outcome_counts.keys() <= {201, 503, NO_CONNECTION},
        ),
        Check("no other process exited", all(process.is_running for process in stack.processes)),
    ]


def is_synchronized(observer: SocketObserver, notifications: list[Notification]) -> bool:
    return observer.notification_ids == {
        str(notification.id)
        for notification in notifications
        if str(notification.lawyer_id) == observer.lawyer.id
    }


def count_mailed_links(mail_directory: Path) -> Counter[str]:
    link_counts: Counter[str] = Counter()
    for path in (mail_directory / "new").iterdir():
        for part in message_from_bytes(path.read_bytes()).walk():
            if part.get_content_type() == "text/plain":
                text = cast(bytes, part.get_payload(decode=True)).decode()
                link_counts.update(MAIL_LINK_PATTERN.findall(text))
    return link_counts
