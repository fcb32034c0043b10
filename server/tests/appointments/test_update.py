import pytest

from foja.models import AppointmentMode, Client
from tests.calendars import get_appointment
from tests.factories import create_appointment, create_case, create_client
from tests.http import get_error, get_field_errors

OFFICE_ADDRESS = "Av. Reforma 222, piso 4"
VIDEO_URL = "https://meet.example.com/irene"


async def patch_appointment(lawyer_api, appointment, **payload):
    return await lawyer_api.patch(f"/appointments/{appointment.id}", json={"version": 1} | payload)


@pytest.fixture
async def case(session, appointment):
    return await create_case(session, await session.get(Client, appointment.client_id))


@pytest.fixture
async def profile_locations(session, lawyer):
    lawyer.office_address = OFFICE_ADDRESS
    lawyer.video_url = VIDEO_URL
    await session.flush()


async def test_update_links_case(lawyer_api, appointment, case):
    body = (await patch_appointment(lawyer_api, appointment, caseId=str(case.id))).json()

    assert (body["caseId"], body["version"]) == (str(case.id), 2)


async def test_update_unlinks_case_with_null(lawyer_api, appointment, case):
    await patch_appointment(lawyer_api, appointment, caseId=str(case.id))

    response = await patch_appointment(lawyer_api, appointment, version=2, caseId=None)

    assert response.json()["caseFile"] is None


async def test_update_keeps_omitted_case(lawyer_api, appointment, case):
    await patch_appointment(lawyer_api, appointment, caseId=str(case.id))

    response = await patch_appointment(lawyer_api, appointment, version=2, addressOverride="Sala 3")

    assert response.json()["caseId"] == str(case.id)


async def test_update_returns_422_for_another_clients_case(
    lawyer_api, session, lawyer, appointment
):
    case = await create_case(session, await create_client(session, lawyer))

    response = await patch_appointment(lawyer_api, appointment, caseId=str(case.id))

    assert get_field_errors(response) == {"caseId": "invalid"}


async def test_update_returns_409_for_outdated_version(lawyer_api, appointment):
    response = await patch_appointment(lawyer_api, appointment, version=0, caseId=None)

    assert get_error(response) == (409, "version_conflict")


@pytest.mark.parametrize(
    ("mode", "expected"),
    [(AppointmentMode.IN_PERSON, OFFICE_ADDRESS), (AppointmentMode.VIDEO, VIDEO_URL)],
)
async def test_location_defaults_to_profile(
    lawyer_api, session, lawyer, profile_locations, mode, expected
):
    appointment = await create_appointment(session, lawyer, mode=mode)

    assert (await get_appointment(lawyer_api, appointment))["location"] == expected


@pytest.mark.parametrize(
    ("mode", "expected"),
    [(AppointmentMode.IN_PERSON, "Sala 3"), (AppointmentMode.VIDEO, "https://call.example.com/a")],
)
async def test_override_replaces_profile_location(
    lawyer_api, session, lawyer, profile_locations, mode, expected
):
    appointment = await create_appointment(session, lawyer, mode=mode)

    response = await patch_appointment(
        lawyer_api, appointment, addressOverride="Sala 3", videoUrlOverride="call.example.com/a"
    )

    assert response.json()["location"] == expected


async def test_blank_override_restores_profile_location(
    lawyer_api, session, lawyer, profile_locations
):
    appointment = await create_appointment(session, lawyer, address_override="Sala 3")

    response = await patch_appointment(lawyer_api, appointment, addressOverride="")

    assert response.json()["location"] == OFFICE_ADDRESS


async def test_update_returns_422_for_http_video_link(lawyer_api, appointment):
    response = await patch_appointment(
        lawyer_api, appointment, videoUrlOverride="http://call.example.com"
    )

    assert get_field_errors(response) == {"videoUrlOverride": "invalid_url"}
