from uuid import uuid4

import pytest
from sqlalchemy import select

from foja.models import Locale, Notification
from foja.notifications.appointments import AppointmentChange, notify_appointment_change
from tests.clock import NOW, parse_local_time
from tests.factories import create_lawyer

CLIENT_NAME = "Inés D'Ávila & Hijos <Norte>, {S.C.}"


async def notify_lawyer(session, lawyer, **overrides):
    arguments = {
        "change": AppointmentChange.BOOKED,
        "appointment_id": uuid4(),
        "client_name": CLIENT_NAME,
        "starts_at": parse_local_time("10:00"),
    }
    await notify_appointment_change(session, lawyer=lawyer, now=NOW, **arguments | overrides)
    return await session.scalar(select(Notification))


async def test_notification_targets_appointment(session, lawyer):
    appointment_id = uuid4()

    notification = await notify_lawyer(session, lawyer, appointment_id=appointment_id)

    assert (notification.target_type, notification.target_id) == ("appointment", appointment_id)


@pytest.mark.parametrize(
    ("locale", "expected_body"),
    [
        (Locale.ES, f"{CLIENT_NAME} reservó el lunes 8 de febrero a las 10:00."),
        (Locale.EN, f"{CLIENT_NAME} booked Monday, February 8 at 10:00."),
    ],
)
async def test_notification_body_is_in_lawyer_locale(session, locale, expected_body):
    lawyer = await create_lawyer(session, locale=locale)

    notification = await notify_lawyer(session, lawyer)

    assert notification.body == expected_body


async def test_notification_body_is_in_lawyer_timezone(session):
    lawyer = await create_lawyer(session, timezone="America/Tijuana")

    notification = await notify_lawyer(session, lawyer)

    assert notification.body.endswith("a las 08:00.")


async def test_notification_body_uses_singular_article_at_one_oclock(session, lawyer):
    notification = await notify_lawyer(session, lawyer, starts_at=parse_local_time("01:30"))

    assert notification.body.endswith("a la 01:30.")


@pytest.mark.parametrize("change", AppointmentChange)
async def test_notification_names_client_only_in_body(session, lawyer, change):
    notification = await notify_lawyer(session, lawyer, change=change)

    assert CLIENT_NAME in notification.body
    assert CLIENT_NAME not in notification.title
