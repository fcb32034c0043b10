from uuid import uuid4

import pytest

from foja.models import ApprovalStatus
from tests.auth.factories import create_account, create_lawyer_client, post_login
from tests.clock import NOW
from tests.http import get_error

PATH = "/me/deletion-request"


async def test_request_lists_future_appointments_in_refusal(lawyer_api, appointment):
    response = await lawyer_api.post(PATH)

    assert get_error(response) == (422, "future_appointments_exist")
    assert [item["id"] for item in response.json()["conflicts"]] == [str(appointment.id)]


@pytest.fixture
async def pending_lawyer_api(lawyer_api, session, lawyer):
    lawyer.approval_status = ApprovalStatus.PENDING
    await session.flush()
    return lawyer_api


async def test_refusal_hides_appointments_from_unapproved_lawyer(pending_lawyer_api, appointment):
    response = await pending_lawyer_api.post(PATH)

    assert get_error(response) == (422, "future_appointments_exist")
    assert "conflicts" not in response.json()


async def test_unapproved_lawyer_can_cancel_future_appointments_with_request(
    pending_lawyer_api, session, appointment
):
    response = await pending_lawyer_api.post(PATH, json={"cancelsFutureAppointments": True})

    await session.refresh(appointment)
    assert (response.status_code, appointment.canceled_by) == (204, "lawyer")


async def test_cancellation_with_request_mails_client_a_reason(
    pending_lawyer_api, appointment, send_outbox
):
    await pending_lawyer_api.post(PATH, json={"cancelsFutureAppointments": True})

    text_by_recipient = {mail.recipient: mail.text for mail in await send_outbox()}
    assert "Motivo: Ya no atiende citas" in text_by_recipient["jose.munoz@example.com"]


async def test_approved_lawyer_must_cancel_each_appointment(lawyer_api, appointment):
    response = await lawyer_api.post(PATH, json={"cancelsFutureAppointments": True})

    assert get_error(response) == (422, "future_appointments_exist")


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


async def test_moderator_can_cancel_request(api, moderation_api, session):
    account = await create_account(session, deletion_requested_at=NOW)

    await moderation_api.delete(f"/moderation/lawyers/{account.id}/deletion-request")

    assert (await post_login(api)).status_code == 200


async def test_cancel_request_returns_404_when_lawyer_is_missing(moderation_api):
    response = await moderation_api.delete(f"/moderation/lawyers/{uuid4()}/deletion-request")

    assert get_error(response) == (404, "not_found")
