import json

import pytest
from sqlalchemy import delete, text
from websockets.asyncio.client import connect

from foja.events.publisher import publish_resync
from foja.models import AuthSession
from tests.auth.factories import build_bearer_header, get_profile, post_login
from tests.calendars import create_rule, post_booking
from tests.events.messages import RESYNC, receive_close_code, receive_event
from tests.waiting import wait_until

TERMINATE_LISTENER = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
    " WHERE datname = current_database() AND application_name = 'foja-events'"
)


@pytest.fixture
async def websocket(open_socket, tokens):
    return await open_socket(tokens["accessToken"])


@pytest.fixture
def publish_notification(moderation_api, account):
    """Events keep their order, so receiving this one first shows that no other preceded it."""

    async def change_approval():
        path = f"/moderation/lawyers/{account.id}/approval"
        await moderation_api.put(path, json={"approvalStatus": "pending"})

    return change_approval


async def test_booking_sends_id_of_its_notification(
    api, directory_api, session, account, tokens, websocket
):
    await create_rule(session, account)

    appointment = (await post_booking(directory_api, account)).json()

    event = await receive_event(websocket)
    response = await api.get(
        f"/notifications/{event['notificationId']}",
        headers=build_bearer_header(tokens["accessToken"]),
    )
    assert (event["type"], response.json()["targetId"]) == ("notification", appointment["id"])


async def test_change_without_notification_sends_resync(api, tokens, websocket):
    await api.patch(
        "/me",
        json={"version": 1, "city": "Puebla"},
        headers=build_bearer_header(tokens["accessToken"]),
    )

    assert await receive_event(websocket) == RESYNC


async def test_other_lawyers_event_is_not_sent(
    session, other_lawyer, websocket, publish_notification
):
    await publish_resync(session, lawyer_id=other_lawyer.id)

    await publish_notification()
    assert (await receive_event(websocket))["type"] == "notification"


async def test_event_of_rolled_back_transaction_is_not_sent(
    session_factory, account, websocket, publish_notification
):
    async with session_factory() as transaction:
        await publish_resync(transaction, lawyer_id=account.id)
        await transaction.rollback()

    await publish_notification()
    assert (await receive_event(websocket))["type"] == "notification"


@pytest.mark.parametrize("message", ["text", "{}", '{"accessToken": "a.b.c"}', b"binary"])
async def test_socket_closes_with_4401_when_first_message_is_invalid(app, events_url, message):
    async with connect(events_url, proxy=None) as websocket:
        await websocket.send(message)

        assert await receive_close_code(websocket) == 4401


async def test_socket_closes_with_4401_when_no_message_arrives(app, events_url, monkeypatch):
    monkeypatch.setattr("foja.events.router.AUTHENTICATION_TIMEOUT_SECONDS", 0)

    async with connect(events_url, proxy=None) as websocket:
        assert await receive_close_code(websocket) == 4401


async def test_socket_refuses_token_of_revoked_session(api, events_url, tokens):
    await api.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})

    async with connect(events_url, proxy=None) as websocket:
        await websocket.send(json.dumps({"accessToken": tokens["accessToken"]}))

        assert await receive_close_code(websocket) == 4401


async def test_logout_closes_socket_with_4401(api, tokens, websocket):
    await api.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})

    assert await receive_close_code(websocket) == 4401


async def test_logout_of_other_session_keeps_socket_open(api, websocket, publish_notification):
    other_tokens = (await post_login(api)).json()

    await api.post("/auth/logout", json={"refreshToken": other_tokens["refreshToken"]})

    await publish_notification()
    assert (await receive_event(websocket))["type"] == "notification"


async def test_open_sockets_hold_no_database_connection(api, settings, tokens, open_socket):
    for _ in range(settings.database_pool_size + 1):
        await open_socket(tokens["accessToken"])

    assert (await get_profile(api, tokens)).status_code == 200


async def test_closed_socket_leaves_no_subscription(app, account, websocket):
    hub = app.state.event_hub
    assert len(hub.list_lawyer_subscriptions(account.id)) == 1

    await websocket.close()

    async def is_unsubscribed():
        return hub.list_lawyer_subscriptions(account.id) == []

    await wait_until(is_unsubscribed)


async def test_listener_sends_resync_after_reconnecting(session, websocket):
    await session.execute(TERMINATE_LISTENER)

    assert await receive_event(websocket) == RESYNC


async def test_listener_closes_socket_whose_revocation_it_missed(session, websocket):
    await session.execute(delete(AuthSession))

    await session.execute(TERMINATE_LISTENER)

    assert await receive_close_code(websocket) == 4401
