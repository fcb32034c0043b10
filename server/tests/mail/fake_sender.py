from contextlib import AbstractAsyncContextManager, nullcontext
from typing import Self

from foja.adapters.mail import Mail


class FakeMailSender:
    """Records what it sends. It fails the next `failure_count` attempts."""

    def __init__(self) -> None:
        self.reset_state()

    def reset_state(self) -> None:
        self.failure_count = 0
        self.sent_mails: list[Mail] = []

    def open_connection(self) -> AbstractAsyncContextManager[Self]:
        return nullcontext(self)

    async def send_mail(self, mail: Mail) -> None:
        if self.failure_count > 0:
            self.failure_count -= 1
            raise ConnectionError(f"cannot deliver to {mail.recipient}")
        self.sent_mails.append(mail)
