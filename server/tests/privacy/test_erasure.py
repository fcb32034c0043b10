from datetime import timedelta

import pytest
from sqlalchemy import select, text
from structlog.testing import capture_logs

from foja.deletion.service import GRACE_PERIOD
from foja.jobs import list_periodic_jobs
from foja.models import Lawyer
from tests.clock import NOW
from tests.databases import dump_rows
from tests.factories import create_lawyer
from tests.privacy.practice import fill_every_table


@pytest.fixture
def run_erasure_after(settings, adapters, session_factory, clock):
    jobs_by_name = {job.name: job for job in list_periodic_jobs(settings, adapters)}

    async def run_job(duration):
        clock.advance_time(duration)
        await jobs_by_name["erase_deleted_accounts"].run(session_factory)

    return run_job


@pytest.fixture
async def undeletable_lawyer(session):
    """The oldest deletion request. A foreign key makes its DELETE fail."""
    lawyer = await create_lawyer(session, deletion_requested_at=NOW - timedelta(days=1))
    await session.execute(text("CREATE TABLE lawyer_references (id uuid REFERENCES lawyers)"))
    await session.execute(text("INSERT INTO lawyer_references VALUES (:id)"), {"id": lawyer.id})
    yield lawyer
    await session.execute(text("DROP TABLE lawyer_references"))


async def test_erasure_removes_every_row_of_lawyer_and_no_other(
    engine, session, other_lawyer, run_erasure_after
):
    await fill_every_table(session, other_lawyer)
    expected_rows = await dump_rows(engine)
    await fill_every_table(session, await create_lawyer(session, deletion_requested_at=NOW))

    await run_erasure_after(GRACE_PERIOD)

    assert await dump_rows(engine) == expected_rows


async def test_erasure_changes_nothing_during_grace_period(engine, session, run_erasure_after):
    await create_lawyer(session, deletion_requested_at=NOW)
    expected_rows = await dump_rows(engine)

    await run_erasure_after(GRACE_PERIOD - timedelta(seconds=1))

    assert await dump_rows(engine) == expected_rows


async def test_erasure_keeps_restored_account(moderation_api, session, run_erasure_after):
    lawyer = await create_lawyer(session, deletion_requested_at=NOW)
    await moderation_api.delete(f"/moderation/lawyers/{lawyer.id}/deletion-request")

    await run_erasure_after(GRACE_PERIOD)

    assert list(await session.scalars(select(Lawyer.id))) == [lawyer.id]


async def test_failed_erasure_does_not_stop_others(session, undeletable_lawyer, run_erasure_after):
    await create_lawyer(session, deletion_requested_at=NOW)

    await run_erasure_after(GRACE_PERIOD)

    assert list(await session.scalars(select(Lawyer.id))) == [undeletable_lawyer.id]


async def test_failed_erasure_is_logged_as_failure(undeletable_lawyer, run_erasure_after):
    with capture_logs() as log_entries:
        await run_erasure_after(GRACE_PERIOD)

    assert [entry["event"] for entry in log_entries] == ["account_erasure_failed"]
