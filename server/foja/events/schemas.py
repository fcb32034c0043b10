"""Messages of the `/events` WebSocket."""

from typing import Literal
from uuid import UUID

from pydantic import ConfigDict

from foja.schemas import RequestModel, ResponseModel


class SocketAuthentication(RequestModel):
    """The app's first and only message."""

    access_token: str


class BaseEvent(ResponseModel):
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)


class NotificationEvent(BaseEvent):
    """A notification was created."""

    type: Literal["notification"] = "notification"
    notification_id: UUID


class ResyncEvent(BaseEvent):
    """Any data may have changed. Sent on connect, and after a change with no notification."""

    type: Literal["resync"] = "resync"


ServerEvent = NotificationEvent | ResyncEvent
