from datetime import date, timedelta

import pytest
import vobject

from foja.models import AppointmentStatus, ApprovalStatus
from tests.calendars import post_action
from tests.clock import NOW, format_local_time, parse_local_time
from tests.deadlines.factories import post_deadline
from tests.factories import create_appointment, create_case, create_client
from tests.hearings.factories import post_hearing
from tests.http import get_error


async def put_feed(lawyer_api, **overrides):
    current = (await lawyer_api.get("/calendar-feed")).json()
    payload = {"version": current["version"], "isEnabled": True, "includesClientNames": False}
    return await lawyer_api.put("/calendar-feed", json=payload | overrides)


async def list_events(api, url):
    """Parse with vobject, which shares no code with the icalendar library that writes the feed."""
    response = await api.get(url)
    calendar = vobject.readOne(response.raise_for_status().text, validate=True)
    return calendar.contents.get("vevent", [])


@pytest.fixture
async def feed_url(lawyer_api):
    return (await put_feed(lawyer_api)).json()["url"]


async def test_feed_is_off_by_default(lawyer_api):
    response = await lawyer_api.get("/calendar-feed")

    assert response.json() == {
        "version": 0,
        "isEnabled": False,
        "includesClientNames": False,
        "url": None,
    }


async def test_update_feed_returns_409_for_an_outdated_version(lawyer_api, feed_url):
    assert get_error(await put_feed(lawyer_api, version=0)) == (409, "version_conflict")


async def test_feed_publishes_an_appointment(api, feed_url, appointment):
    (event,) = await list_events(api, feed_url)

    assert (event.summary.value, event.dtstart.value, event.dtend.value) == (
        "Cita presencial",
        appointment.starts_at,
        appointment.ends_at,
    )


async def test_feed_publishes_a_hearing(api, lawyer_api, feed_url, case):
    await post_hearing(lawyer_api, case, "10:00")

    (event,) = await list_events(api, feed_url)

    assert (event.summary.value, event.dtend.value) == ("Audiencia", parse_local_time("11:30"))


async def test_feed_publishes_a_deadline_as_an_all_day_event(api, lawyer_api, feed_url, case):
    await post_deadline(lawyer_api, case, dueDate="2027-02-15")

    (event,) = await list_events(api, feed_url)

    assert (event.dtstart.value, event.dtend.value) == (date(2027, 2, 15), date(2027, 2, 16))


async def test_moved_appointment_updates_the_same_event(api, lawyer_api, feed_url, appointment):
    (original,) = await list_events(api, feed_url)

    await post_action(lawyer_api, appointment, "move", startsAt=format_local_time("17:00"))

    (event,) = await list_events(api, feed_url)
    assert (event.uid.value, event.dtstart.value) == (original.uid.value, parse_local_time("17:00"))
    assert int(event.sequence.value) > int(original.sequence.value)


async def test_feed_omits_canceled_old_and_foreign_appointments(
    api, session, lawyer, other_lawyer, feed_url
):
    await create_appointment(session, lawyer, status=AppointmentStatus.CANCELED)
    await create_appointment(session, lawyer, starts_at=NOW - timedelta(days=31))
    await create_appointment(session, other_lawyer)

    assert await list_events(api, feed_url) == []


async def test_feed_has_no_names_by_default(api, lawyer_api, session, lawyer, feed_url):
    client = await create_client(session, lawyer, full_name="Rosa Zamudio")
    case = await create_case(session, client, title="Divorcio Zamudio")
    await create_appointment(session, lawyer, client=client, case_id=case.id, client_note="Zamudio")
    await post_hearing(lawyer_api, case, title="Confesional de Zamudio", location="Casa Zamudio")
    await post_deadline(lawyer_api, case, title="Alegatos de Zamudio")

    events = await list_events(api, feed_url)

    assert ["Zamudio" in str(event) for event in events] == [False, False, False]


async def test_client_name_parses_back_unchanged(api, lawyer_api, session, lawyer, feed_url):
    full_name = "Inés D'Ávila & Hijos <Norte>, S.C.; sucesión de Ñuño Ibáñez Muñoz y Peñaloza"
    client = await create_client(session, lawyer, full_name=full_name)
    await create_appointment(session, lawyer, client=client)

    await put_feed(lawyer_api, includesClientNames=True)

    (event,) = await list_events(api, feed_url)
    assert event.summary.value == f"Cita presencial · {full_name}"


async def test_revoked_url_stays_invalid_after_enabling_again(api, lawyer_api, feed_url):
    await put_feed(lawyer_api, isEnabled=False)

    new_url = (await put_feed(lawyer_api)).json()["url"]

    assert [(await api.get(url)).status_code for url in (feed_url, new_url)] == [404, 200]


@pytest.mark.parametrize("signature", ["0" * 64, "ñ"])
async def test_wrong_signature_returns_404(api, feed_url, signature):
    response = await api.get(f"{feed_url.rpartition('/')[0]}/{signature}.ics")

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    ("column", "value"),
    [("approval_status", ApprovalStatus.PENDING), ("deletion_requested_at", NOW)],
)
async def test_unlisted_lawyers_feed_returns_404(api, session, lawyer, feed_url, column, value):
    setattr(lawyer, column, value)
    await session.flush()

    assert get_error(await api.get(feed_url)) == (404, "not_found")
