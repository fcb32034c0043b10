"""The settings and adapters that the development API and worker share."""

from dev_server.mailbox import Mailbox
from foja.adapters import Adapters
from foja.adapters.clock import SystemClock
from foja.logs import configure_logging
from foja.settings import Settings

settings = Settings()
configure_logging(settings.log_level)

mailbox = Mailbox(settings.redis_url)
adapters = Adapters(clock=SystemClock(), mail_sender=mailbox)
