from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from foja.auth.tasks import delete_expired_credentials
from foja.auth.tokens import SESSION_IDLE_TIMEOUT
from foja.models import AuthSession, PasswordResetToken
from tests.auth.factories import (
    EMAIL,
    build_bearer_header,
    create_auth_session,
    create_lawyer_client,
    get_profile,
    post_login,
    post_refresh,
)
from tests.clock import NOW
from tests.http import get_error


async def list_sessions(lawyer_api):
    return (await lawyer_api.get("/me/sessions")).json()["items"]


async def test_list_sessions_describes_device(api, account):
    tokens = (await post_login(api, deviceName="iPhone de Irene")).json()
    api.headers.update(build_bearer_header(tokens["accessToken"]))
    await api.put("/devices", json={"token": "installation-1", "platform": "ios"})

    [item] = await list_sessions(api)

    assert (item["deviceName"], item["platform"]) == ("iPhone de Irene", "ios")


async def test_list_sessions_marks_only_current_session(lawyer_api, session, lawyer):
    await create_auth_session(session, lawyer, created_at=NOW - timedelta(days=1))

    assert [item["isCurrent"] for item in await list_sessions(lawyer_api)] == [True, False]


async def test_list_sessions_omits_expired_session(lawyer_api, session, lawyer):
    await create_auth_session(session, lawyer, last_used_at=NOW - SESSION_IDLE_TIMEOUT)

    assert len(await list_sessions(lawyer_api)) == 1


async def test_list_sessions_omits_other_lawyers_session(lawyer_api, other_lawyer_api):
    assert len(await list_sessions(lawyer_api)) == 1


async def test_revoke_session_refuses_both_of_its_tokens(app, api, session, account, tokens):
    lost_session_id = await session.scalar(select(AuthSession.id))
    second_device_api = await create_lawyer_client(app, session, account)

    await second_device_api.delete(f"/me/sessions/{lost_session_id}")

    assert get_error(await get_profile(api, tokens)) == (401, "invalid_token")
    assert get_error(await post_refresh(api, tokens)) == (401, "invalid_token")


async def test_revoke_session_returns_404_when_missing(lawyer_api):
    assert get_error(await lawyer_api.delete(f"/me/sessions/{uuid4()}")) == (404, "not_found")


async def test_revoke_session_returns_404_for_other_lawyers_session(
    lawyer_api, session, other_lawyer
):
    auth_session = await create_auth_session(session, other_lawyer)

    response = await lawyer_api.delete(f"/me/sessions/{auth_session.id}")

    assert get_error(response) == (404, "not_found")


async def test_cleanup_deletes_only_expired_sessions(session, lawyer):
    await create_auth_session(session, lawyer, last_used_at=NOW - SESSION_IDLE_TIMEOUT)
    active_session = await create_auth_session(session, lawyer)

    await delete_expired_credentials(session, now=NOW)

    assert list(await session.scalars(select(AuthSession.id))) == [active_session.id]


async def test_cleanup_deletes_only_expired_reset_tokens(api, session, account, clock):
    await api.post("/auth/recover", json={"email": EMAIL})
    clock.advance_time(timedelta(hours=1))
    await api.post("/auth/recover", json={"email": EMAIL})

    await delete_expired_credentials(session, now=clock.now())

    [expires_at] = await session.scalars(select(PasswordResetToken.expires_at))
    assert expires_at > clock.now()
