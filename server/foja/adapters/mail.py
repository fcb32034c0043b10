from contextlib import AbstractAsyncContextManager
from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True, kw_only=True)
class Mail:
    recipient: str
    subject: str
    text: str
    html: str
    # An iCalendar file, and the value of its METHOD property.
    calendar: bytes | None = None
    calendar_method: str | None = None


class MailConnection(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Hand `mail` over for delivery, or raise."""


class MailSender(Protocol):
    def open_connection(self) -> AbstractAsyncContextManager[MailConnection]:
        """Connect for one or more mails. The caller closes the connection after a failure."""
