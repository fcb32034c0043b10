import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from foja.auth.identity import load_identity
from foja.auth.tokens import InvalidTokenError, TokenType, decode_token
from foja.database import DatabaseConnectionError
from foja.dependencies import NowDep, SessionFactoryDep, SettingsDep
from foja.errors import ApiError, ErrorCode
from foja.events.hub import EventHub, Subscription
from foja.events.schemas import ResyncEvent, ServerEvent, SocketAuthentication

AUTHENTICATION_TIMEOUT_SECONDS = 10
INVALID_TOKEN_CLOSE_CODE = 4401

router = APIRouter(tags=["events"])


@router.get(
    "/events",
    status_code=101,
    responses={
        "1XX": {
            "model": SocketAuthentication | ServerEvent,
            "description": "The messages of the WebSocket.",
        }
    },
)
async def connect_to_events() -> None:
    """A WebSocket of live events. A request without the upgrade headers is refused.

    Send `SocketAuthentication` within 10 seconds. The socket stays open after the access token
    expires. It closes with code 4401 if the token is refused or its session is revoked.
    """
    raise ApiError(ErrorCode.VALIDATION_FAILED, "/events requires a WebSocket upgrade")


@router.websocket("/events")
async def stream_events(
    websocket: WebSocket, session_factory: SessionFactoryDep, settings: SettingsDep, now: NowDep
) -> None:
    hub: EventHub = websocket.app.state.event_hub
    await websocket.accept()
    try:
        access_token = await receive_access_token(websocket)
        claims = decode_token(TokenType.ACCESS, access_token, secret=settings.jwt_secret, now=now)
        # Subscribing before the session check leaves no gap in which a revocation is missed.
        with hub.open_subscription(claims.lawyer_id, claims.session_id) as subscription:
            async with session_factory() as session:
                await load_identity(session, claims=claims)
            subscription.add_event(ResyncEvent())
            await serve_subscription(websocket, subscription)
    except InvalidTokenError as error:
        raise WebSocketException(INVALID_TOKEN_CLOSE_CODE) from error
    except (DatabaseConnectionError, SQLAlchemyError, OSError) as error:
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER) from error
    except WebSocketDisconnect:
        return


async def receive_access_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            message = await websocket.receive_text()
        return SocketAuthentication.model_validate_json(message).access_token
    # Starlette raises KeyError for a binary frame.
    except (TimeoutError, KeyError, ValidationError) as error:
        raise InvalidTokenError("the first message must hold accessToken") from error


async def serve_subscription(websocket: WebSocket, subscription: Subscription) -> None:
    """Send the subscription's events until either side closes the socket."""
    sender = asyncio.create_task(send_events(websocket, subscription))
    try:
        while (await websocket.receive())["type"] != "websocket.disconnect":
            continue
    finally:
        sender.cancel()


async def send_events(websocket: WebSocket, subscription: Subscription) -> None:
    with suppress(WebSocketDisconnect):
        while events := await subscription.take_events():
            for event in events:
                await websocket.send_text(event.model_dump_json(by_alias=True))
        await websocket.close(INVALID_TOKEN_CLOSE_CODE)
