"""Which changes mail the client. The mail's content is tested in `tests.mail`."""

import pytest

from tests.calendars import post_action, post_answer, post_booking, post_proposal
from tests.clock import SUNDAY, format_local_time
from tests.factories import create_client

pytestmark = pytest.mark.usefixtures("working_hours")

BOOKED = "Su cita con Irene Solís Vega está confirmada"
CANCELED = "Su cita con Irene Solís Vega fue cancelada"
MOVED = "Su cita con Irene Solís Vega cambió de horario"
RELOCATED = "Su cita con Irene Solís Vega cambió de lugar"
PROPOSED = "Irene Solís Vega le propone otro horario"
WITHDRAWN = "Su cita con Irene Solís Vega conserva su horario"


@pytest.fixture
def list_sent_subjects(send_outbox):
    async def list_subjects():
        return [mail.subject for mail in await send_outbox()]

    return list_subjects


async def test_booking_mails_client(directory_api, lawyer, list_sent_subjects):
    await post_booking(directory_api, lawyer)

    assert await list_sent_subjects() == [BOOKED]


async def test_client_cancellation_mails_client(directory_api, appointment, list_sent_subjects):
    await directory_api.post(f"/directory/appointments/{appointment.id}/cancel")

    assert await list_sent_subjects() == [CANCELED]


@pytest.mark.parametrize(
    ("starts_at", "expected"),
    [(format_local_time("17:00"), [BOOKED]), (format_local_time("09:00", SUNDAY), [])],
)
async def test_own_appointment_mails_client_only_when_in_future(
    lawyer_api, session, lawyer, list_sent_subjects, starts_at, expected
):
    client = await create_client(session, lawyer)
    payload = {
        "clientId": str(client.id),
        "startsAt": starts_at,
        "durationMinutes": 60,
        "feeCentavos": 0,
        "mode": "video",
    }

    (await lawyer_api.post("/appointments", json=payload)).raise_for_status()

    assert await list_sent_subjects() == expected


@pytest.mark.parametrize(
    ("action", "payload", "expected"),
    [
        ("cancel", {"reason": "Imprevisto"}, [CANCELED]),
        ("move", {"startsAt": format_local_time("17:00")}, [MOVED]),
        ("complete", {}, []),
        ("no-show", {}, []),
    ],
)
async def test_lawyer_action_sends_expected_mail(
    lawyer_api, appointment, clock, list_sent_subjects, action, payload, expected
):
    clock.set_time(appointment.starts_at)

    (await post_action(lawyer_api, appointment, action, **payload)).raise_for_status()

    assert await list_sent_subjects() == expected


@pytest.mark.parametrize(
    ("payload", "expected"),
    [
        ({"addressOverride": "Sala 3"}, [RELOCATED]),
        ({"videoUrlOverride": "https://call.example.com"}, []),
        ({"caseId": None}, []),
    ],
)
async def test_update_mails_client_only_when_location_changes(
    lawyer_api, appointment, list_sent_subjects, payload, expected
):
    response = await lawyer_api.patch(
        f"/appointments/{appointment.id}", json={"version": 1} | payload
    )

    assert (response.status_code, await list_sent_subjects()) == (200, expected)


@pytest.mark.parametrize(
    ("answer", "expected"), [("accept", [PROPOSED, MOVED]), ("decline", [PROPOSED])]
)
async def test_proposal_and_answer_send_expected_mail(
    lawyer_api, directory_api, appointment, list_sent_subjects, answer, expected
):
    proposal = (await post_proposal(lawyer_api, appointment)).json()["proposal"]

    await post_answer(directory_api, proposal, answer)

    assert await list_sent_subjects() == expected


async def test_withdrawal_mails_client(lawyer_api, appointment, list_sent_subjects):
    await post_proposal(lawyer_api, appointment)

    await lawyer_api.delete(f"/appointments/{appointment.id}/reschedule")

    assert await list_sent_subjects() == [PROPOSED, WITHDRAWN]
