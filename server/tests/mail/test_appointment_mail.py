from datetime import timedelta

import pytest
from icalendar import Calendar
from markupsafe import escape

from foja.mail.appointments import AppointmentMailKind, queue_appointment_mail
from foja.models import AppointmentMode, ApprovalStatus, Locale
from tests.calendars import create_rule, post_action, post_booking, post_proposal
from tests.clock import NOW, format_local_time, parse_local_time
from tests.factories import create_appointment, create_client, create_lawyer

NAME = "Inés D'Ávila & Hijos <Norte>, S.C."
TWO_LINE_NOTE = "Tengo audiencia; disculpe, por favor.\n<b>Le llamo</b> & vemos"
OFFICE_ADDRESS = "Av. Juárez 12, piso 3, Centro"
VIDEO_URL = "https://meet.example.com/irene?room=1&pin=2"


@pytest.fixture
def send_booking_mail(session, send_outbox):
    async def send_mail(lawyer, client=None, **appointment_overrides):
        client = client or await create_client(session, lawyer)
        appointment = await create_appointment(
            session, lawyer, client=client, **appointment_overrides
        )
        queue_appointment_mail(
            session,
            kind=AppointmentMailKind.BOOKED,
            lawyer=lawyer,
            client=client,
            appointment=appointment,
            now=NOW,
        )
        await session.flush()
        [mail] = await send_outbox()
        return mail

    return send_mail


def parse_event(mail):
    [event] = Calendar.from_ical(mail.calendar).events
    return event


async def test_name_is_literal_in_subject_and_text(session, send_booking_mail):
    mail = await send_booking_mail(await create_lawyer(session, full_name=NAME))

    assert NAME in mail.subject
    assert NAME in mail.text


async def test_name_is_escaped_once_in_html(session, send_booking_mail):
    mail = await send_booking_mail(await create_lawyer(session, full_name=NAME))

    assert "Inés D&#39;Ávila &amp; Hijos &lt;Norte&gt;, S.C." in mail.html
    assert "<Norte>" not in mail.html
    assert "&amp;amp;" not in mail.html


async def test_name_parses_back_unchanged_from_ics(session, send_booking_mail):
    event = parse_event(await send_booking_mail(await create_lawyer(session, full_name=NAME)))

    assert (event.summary, event.organizer.name) == (f"Cita con {NAME}", NAME)


async def test_two_line_reason_stays_text_in_every_part(lawyer_api, appointment, send_outbox):
    await post_action(lawyer_api, appointment, "cancel", reason=TWO_LINE_NOTE)

    [mail] = await send_outbox()
    assert TWO_LINE_NOTE in mail.text
    assert str(escape(TWO_LINE_NOTE)).replace("\n", "<br>") in mail.html
    assert parse_event(mail).description == TWO_LINE_NOTE


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({}, "Lunes 8 de febrero a las 10:00 (hora de Ciudad de México)"),
        ({"timezone": "America/Tijuana"}, "Lunes 8 de febrero a las 08:00 (hora de Tijuana)"),
        ({"locale": Locale.EN}, "Monday, February 8 at 10:00 (Mexico City time)"),
    ],
)
async def test_time_follows_lawyer_zone_and_locale(session, send_booking_mail, overrides, expected):
    mail = await send_booking_mail(await create_lawyer(session, **overrides))

    assert expected in mail.text


async def test_mail_shows_fee(lawyer, send_booking_mail):
    mail = await send_booking_mail(lawyer, fee_centavos=125_005)

    assert "Honorarios: $1,250.05 MXN" in mail.text


async def test_mail_omits_client_note(lawyer, send_booking_mail):
    mail = await send_booking_mail(lawyer, client_note="divorcio")

    assert "divorcio" not in mail.text + mail.html + mail.calendar.decode()


@pytest.mark.parametrize(
    ("overrides", "expected_location"),
    [
        ({}, OFFICE_ADDRESS),
        ({"address_override": "Notaría 8"}, "Notaría 8"),
        ({"mode": AppointmentMode.VIDEO}, VIDEO_URL),
    ],
)
async def test_mail_and_event_show_location(
    session, send_booking_mail, overrides, expected_location
):
    lawyer = await create_lawyer(session, office_address=OFFICE_ADDRESS, video_url=VIDEO_URL)

    mail = await send_booking_mail(lawyer, **overrides)

    assert expected_location in mail.text
    assert parse_event(mail).location == expected_location


async def test_mail_to_own_client_has_no_directory_link(session, lawyer, send_booking_mail):
    client = await create_client(session, lawyer, directory_client_id=None)

    mail = await send_booking_mail(lawyer, client)

    assert "directory.example.com" not in mail.text


async def test_client_without_email_gets_no_mail(lawyer_api, session, lawyer, send_outbox):
    client = await create_client(session, lawyer, email=None)
    appointment = await create_appointment(session, lawyer, client=client)

    response = await post_action(lawyer_api, appointment, "cancel", reason="Imprevisto")

    assert (response.status_code, await send_outbox()) == (200, [])


async def test_proposal_mail_links_to_answer_and_has_no_event(
    lawyer_api, working_hours, appointment, send_outbox
):
    await post_proposal(lawyer_api, appointment)

    [mail] = await send_outbox()
    assert f"https://directory.example.com/appointments/{appointment.id}" in mail.text
    assert mail.calendar is None


async def test_event_spans_appointment(lawyer, send_booking_mail):
    event = parse_event(await send_booking_mail(lawyer, duration_minutes=45))

    assert (event.start, event.duration) == (parse_local_time("10:00"), timedelta(minutes=45))


async def test_booking_move_and_cancellation_update_same_event(
    directory_api, lawyer_api, session, lawyer, send_outbox
):
    await create_rule(session, lawyer)
    appointment_id = (await post_booking(directory_api, lawyer)).json()["id"]
    await lawyer_api.post(
        f"/appointments/{appointment_id}/move",
        json={"version": 1, "startsAt": format_local_time("17:00")},
    )
    await directory_api.post(f"/directory/appointments/{appointment_id}/cancel")

    mails = await send_outbox()

    events = [parse_event(mail) for mail in mails]
    assert {event.uid for event in events} == {appointment_id}
    assert [event.sequence for event in events] == [1, 2, 3]
    assert [mail.calendar_method for mail in mails] == ["REQUEST", "REQUEST", "CANCEL"]


@pytest.mark.parametrize(
    ("approval_status", "has_profile_link"),
    [(ApprovalStatus.APPROVED, True), (ApprovalStatus.PENDING, False)],
)
async def test_cancellation_links_to_profile_only_while_lawyer_is_listed(
    directory_api, session, send_outbox, approval_status, has_profile_link
):
    lawyer = await create_lawyer(session, approval_status=approval_status)
    appointment = await create_appointment(session, lawyer)

    await directory_api.post(f"/directory/appointments/{appointment.id}/cancel")

    [mail] = await send_outbox()
    assert (f"/lawyers/{lawyer.id}" in mail.text) is has_profile_link
