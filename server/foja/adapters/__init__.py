from dataclasses import dataclass

from foja.adapters.clock import Clock
from foja.adapters.mail import MailSender


@dataclass(frozen=True, kw_only=True)
class Adapters:
    """The external effects that an entry point passes to the periodic jobs."""

    clock: Clock
    mail_sender: MailSender
