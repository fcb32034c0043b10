"""The mail sender's stand-in."""

from contextlib import AbstractAsyncContextManager, nullcontext
from typing import Self
from uuid import UUID, uuid4

from redis.asyncio import Redis

from foja.adapters.mail import Mail
from foja.schemas import ResponseModel

MAILBOX_KEY = "foja:dev:mailbox"
MAX_MAIL_COUNT = 200


class StoredMail(ResponseModel):
    id: UUID
    recipient: str
    subject: str
    text: str
    html: str
    calendar: str | None


class Mailbox:
    """Stores mail in Redis, because the worker sends it and the API process lists it."""

    def __init__(self, redis_url: str) -> None:
        self._redis_url = redis_url

    def open_connection(self) -> AbstractAsyncContextManager[Self]:
        return nullcontext(self)

    async def send_mail(self, mail: Mail) -> None:
        stored_mail = StoredMail(
            id=uuid4(),
            recipient=mail.recipient,
            subject=mail.subject,
            text=mail.text,
            html=mail.html,
            calendar=mail.calendar.decode() if mail.calendar else None,
        )
        async with Redis.from_url(self._redis_url) as redis:
            await redis.lpush(MAILBOX_KEY, stored_mail.model_dump_json())
            await redis.ltrim(MAILBOX_KEY, 0, MAX_MAIL_COUNT - 1)

    async def list_mail(self) -> list[StoredMail]:
        """Return the stored mail, newest first."""
        async with Redis.from_url(self._redis_url) as redis:
            entries = await redis.lrange(MAILBOX_KEY, 0, -1)
        return [StoredMail.model_validate_json(entry) for entry in entries]
