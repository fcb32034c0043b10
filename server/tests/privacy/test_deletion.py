from datetime import timedelta
from uuid import uuid4

from foja.deletion.service import GRACE_PERIOD
from foja.deletion.tasks import erase_deleted_accounts
from foja.models import ApprovalStatus
from tests.auth.factories import create_account, create_lawyer_client, post_login
from tests.clock import NOW
from tests.databases import dump_rows
from tests.factories import create_lawyer
from tests.http import get_error
from tests.privacy.practice import fill_every_table

PATH = "/me/deletion-request"


async def test_request_lists_future_appointments_in_refusal(lawyer_api, appointment):
    response = await lawyer_api.post(PATH)

    assert get_error(response) == (422, "future_appointments_exist")
    assert [item["id"] for item in response.json()["conflicts"]] == [str(appointment.id)]


async def test_refusal_hides_appointments_from_unapproved_lawyer(
    lawyer_api, session, lawyer, appointment
):
    lawyer.approval_status = ApprovalStatus.PENDING
    await session.flush()

    response = await lawyer_api.post(PATH)

    assert get_error(response) == (422, "future_appointments_exist")
    assert "conflicts" not in response.json()


async def test_request_ignores_past_pending_appointment(lawyer_api, appointment, clock):
    clock.set_time(appointment.ends_at)

    assert (await lawyer_api.post(PATH)).status_code == 204


async def test_request_revokes_every_session(app, lawyer_api, session, lawyer):
    second_device_api = await create_lawyer_client(app, session, lawyer)

    await lawyer_api.post(PATH)

    assert get_error(await lawyer_api.get("/me")) == (401, "invalid_token")
    assert get_error(await second_device_api.get("/me")) == (401, "invalid_token")


async def test_request_unlists_lawyer(lawyer_api, directory_api, lawyer):
    await lawyer_api.post(PATH)

    assert (await directory_api.get(f"/directory/lawyers/{lawyer.id}")).status_code == 404


async def test_request_mails_receipt_with_erasure_date(lawyer_api, lawyer, send_outbox):
    await lawyer_api.post(PATH)

    [mail] = await send_outbox()
    assert mail.recipient == lawyer.email
    assert "El lunes 22 de febrero borraremos" in mail.text


async def test_erasure_removes_every_row_of_lawyer_and_no_other(engine, session, other_lawyer):
    await fill_every_table(session, other_lawyer)
    expected_rows = await dump_rows(engine)
    await fill_every_table(session, await create_lawyer(session, deletion_requested_at=NOW))

    await erase_deleted_accounts(session, now=NOW + GRACE_PERIOD)

    assert await dump_rows(engine) == expected_rows


async def test_erasure_changes_nothing_during_grace_period(engine, session):
    await create_lawyer(session, deletion_requested_at=NOW)
    expected_rows = await dump_rows(engine)

    await erase_deleted_accounts(session, now=NOW + GRACE_PERIOD - timedelta(seconds=1))

    assert await dump_rows(engine) == expected_rows


async def test_moderator_can_cancel_request(api, moderation_api, session):
    account = await create_account(session, deletion_requested_at=NOW)

    await moderation_api.delete(f"/moderation/lawyers/{account.id}/deletion-request")

    await erase_deleted_accounts(session, now=NOW + GRACE_PERIOD)
    assert (await post_login(api)).status_code == 200


async def test_cancel_request_returns_404_when_lawyer_is_missing(moderation_api):
    response = await moderation_api.delete(f"/moderation/lawyers/{uuid4()}/deletion-request")

    assert get_error(response) == (404, "not_found")
