import asyncio

from structlog.testing import capture_logs

from foja.celery_app import create_celery_app
from tests.calendars import post_booking


async def run_scheduled_tasks(settings, adapters):
    celery_app = create_celery_app(settings, adapters)
    for entry in celery_app.conf.beat_schedule.values():
        # In a thread, because each task starts its own event loop.
        await asyncio.to_thread(celery_app.tasks[entry["task"]])


async def test_every_scheduled_task_runs_without_error(settings, adapters, appointment, clock):
    with capture_logs() as log_entries:
        await run_scheduled_tasks(settings, adapters)

    assert log_entries == []


async def test_scheduled_tasks_send_queued_mail(
    settings, adapters, directory_api, lawyer, working_hours, mail_sender
):
    await post_booking(directory_api, lawyer)

    await run_scheduled_tasks(settings, adapters)

    assert [mail.recipient for mail in mail_sender.sent_mails] == ["rosa@example.com"]
