from foja.adapters import Adapters
from foja.adapters.clock import SystemClock
from foja.adapters.smtp import SmtpMailSender
from foja.settings import Settings


def create_production_adapters(settings: Settings) -> Adapters:
    return Adapters(clock=SystemClock(), mail_sender=SmtpMailSender(settings))
