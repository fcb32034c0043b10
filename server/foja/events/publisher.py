"""Publishes events to every API process. PostgreSQL delivers them when the transaction commits."""

from typing import Literal
from uuid import UUID

from pydantic import BaseModel, Field
from sqlalchemy import Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.events.schemas import NotificationEvent, ResyncEvent

EVENT_CHANNEL = "foja_events"

# Takes a serialized ChannelMessage as its `channel_message` parameter.
PG_NOTIFY = func.pg_notify(EVENT_CHANNEL, bindparam("channel_message", type_=Text))
SELECT_PG_NOTIFY = select(PG_NOTIFY)


class SessionRevokedEvent(BaseModel):
    type: Literal["session_revoked"] = "session_revoked"
    session_id: UUID


class ChannelMessage(BaseModel):
    lawyer_id: UUID
    event: NotificationEvent | ResyncEvent | SessionRevokedEvent = Field(discriminator="type")


async def publish_resync(session: AsyncSession, *, lawyer_id: UUID) -> None:
    """Tell the lawyer's open apps to refetch their data."""
    await publish_message(session, ChannelMessage(lawyer_id=lawyer_id, event=ResyncEvent()))


async def publish_session_revoked(
    session: AsyncSession, *, lawyer_id: UUID, session_id: UUID
) -> None:
    event = SessionRevokedEvent(session_id=session_id)
    await publish_message(session, ChannelMessage(lawyer_id=lawyer_id, event=event))


async def publish_message(session: AsyncSession, message: ChannelMessage) -> None:
    await session.execute(SELECT_PG_NOTIFY, {"channel_message": message.model_dump_json()})
