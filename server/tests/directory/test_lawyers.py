from datetime import timedelta
from uuid import uuid4

import pytest

from foja.models import ApprovalStatus
from tests.auth.factories import PASSWORD, build_bearer_header, post_login
from tests.clock import NOW
from tests.factories import create_lawyer
from tests.http import get_error, get_field_errors
from tests.lawyers.factories import build_registration

UNLISTED_STATES = [
    {"approval_status": ApprovalStatus.PENDING},
    {"approval_status": ApprovalStatus.REJECTED},
    {"deletion_requested_at": NOW},
]


async def post_registration(directory_api, **overrides):
    return await directory_api.post("/directory/lawyers", json=build_registration(**overrides))


async def list_ids(directory_api, **params):
    response = await directory_api.get("/directory/lawyers", params=params)
    return [item["id"] for item in response.json()["items"]]


async def test_registered_lawyer_signs_in_as_pending(api, directory_api):
    await post_registration(directory_api, password=PASSWORD)

    assert (await post_login(api)).json()["approvalStatus"] == "pending"


async def test_registered_lawyer_has_default_schedule(api, directory_api, moderation_api):
    lawyer_id = (await post_registration(directory_api, password=PASSWORD)).json()["id"]
    await moderation_api.put(
        f"/moderation/lawyers/{lawyer_id}/approval", json={"approvalStatus": "approved"}
    )
    headers = build_bearer_header((await post_login(api)).json()["accessToken"])

    schedule = (await api.get("/schedule", headers=headers)).json()

    assert (schedule["slotMinutes"], schedule["feeCentavos"], schedule["rules"]) == (60, 0, [])


async def test_register_lawyer_refuses_taken_email_in_any_case(directory_api, lawyer):
    response = await post_registration(directory_api, email=lawyer.email.upper())

    assert get_field_errors(response) == {"email": "already_exists"}


async def test_register_lawyer_refuses_short_password(directory_api):
    response = await post_registration(directory_api, password="a" * 9)

    assert get_field_errors(response) == {"password": "too_short"}


async def test_repeated_registration_creates_nothing_twice(directory_api, send_outbox):
    lawyer_id = str(uuid4())
    first_response = await post_registration(directory_api, id=lawyer_id)

    response = await post_registration(directory_api, id=lawyer_id)

    assert (response.status_code, response.json()) == (201, first_response.json())
    assert len(await send_outbox()) == 1


async def test_register_lawyer_refuses_id_of_other_lawyer(directory_api, lawyer):
    response = await post_registration(directory_api, id=str(lawyer.id))

    assert get_field_errors(response) == {"id": "already_exists"}


async def test_public_profile_omits_private_fields(directory_api, lawyer):
    profile = (await directory_api.get(f"/directory/lawyers/{lawyer.id}")).json()

    assert profile["fullName"] == lawyer.full_name
    assert profile.keys().isdisjoint({"email", "videoUrl"})


async def test_get_lawyer_returns_404_when_missing(directory_api):
    response = await directory_api.get(f"/directory/lawyers/{uuid4()}")

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("state", UNLISTED_STATES)
async def test_get_lawyer_returns_404_when_unlisted(directory_api, session, state):
    lawyer = await create_lawyer(session, **state)

    response = await directory_api.get(f"/directory/lawyers/{lawyer.id}")

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("state", UNLISTED_STATES)
async def test_list_lawyers_omits_unlisted(directory_api, session, lawyer, state):
    await create_lawyer(session, **state)

    assert await list_ids(directory_api) == [str(lawyer.id)]


@pytest.mark.parametrize("params", [{"city": " MERIDA"}, {"practiceArea": "tax"}])
async def test_list_lawyers_applies_filter(directory_api, session, lawyer, params):
    matching_lawyer = await create_lawyer(session, city="Mérida", practice_areas=["civil", "tax"])

    assert await list_ids(directory_api, **params) == [str(matching_lawyer.id)]


async def test_list_lawyers_continues_after_cursor(directory_api, session, lawyer):
    newer_lawyer = await create_lawyer(session, created_at=NOW + timedelta(hours=1))
    cursor = (await directory_api.get("/directory/lawyers?limit=1")).json()["nextCursor"]

    assert await list_ids(directory_api, cursor=cursor) == [str(newer_lawyer.id)]
