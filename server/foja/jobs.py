"""The periodic jobs. Each finds its work in PostgreSQL, so a lost or repeated run is harmless."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta
from functools import partial

from foja.adapters import Adapters
from foja.agenda.tasks import send_deadline_reminders, send_hearing_reminders
from foja.auth.tasks import delete_expired_credentials
from foja.database import SessionFactory
from foja.deletion.tasks import erase_deleted_accounts
from foja.mail.reminders import queue_client_reminders
from foja.mail.tasks import send_due_mail
from foja.notifications.tasks import mail_undelivered_notifications
from foja.proposals.tasks import expire_proposals
from foja.settings import Settings


@dataclass(frozen=True)
class PeriodicJob:
    name: str
    interval_seconds: float
    run: Callable[[SessionFactory], Awaitable[None]]


def list_periodic_jobs(settings: Settings, adapters: Adapters) -> list[PeriodicJob]:
    def create_transactional_job(
        task: Callable[..., Awaitable[None]], interval_seconds: float, **arguments: object
    ) -> PeriodicJob:
        """Schedule `task(session, now=..., **arguments)`, with one transaction for each run."""

        async def run_task(session_factory: SessionFactory) -> None:
            async with session_factory.begin() as session:
                await task(session, now=adapters.clock.now(), **arguments)

        return PeriodicJob(task.__name__, interval_seconds, run_task)

    return [
        PeriodicJob(
            send_due_mail.__name__,
            settings.outbox_interval_seconds,
            partial(send_due_mail, settings=settings, adapters=adapters),
        ),
        create_transactional_job(
            mail_undelivered_notifications,
            settings.outbox_interval_seconds,
            delay=timedelta(seconds=settings.notification_mail_delay_seconds),
        ),
        create_transactional_job(expire_proposals, 30),
        create_transactional_job(send_deadline_reminders, 60),
        create_transactional_job(send_hearing_reminders, 60),
        create_transactional_job(queue_client_reminders, 60),
        PeriodicJob(
            erase_deleted_accounts.__name__,
            300,
            partial(erase_deleted_accounts, clock=adapters.clock),
        ),
        create_transactional_job(delete_expired_credentials, 600),
    ]
