from collections.abc import Iterator

import pytest
from aiosmtpd.controller import Controller

from foja.settings import Settings
from tests.mail.smtp_handler import RecordingHandler
from tests.network import LOOPBACK_ADDRESS, find_free_port


@pytest.fixture
def smtp_settings(settings: Settings) -> Settings:
    return settings.model_copy(update={"smtp_port": find_free_port()})


@pytest.fixture
def smtp_server(smtp_settings: Settings) -> Iterator[RecordingHandler]:
    handler = RecordingHandler()
    controller = Controller(
        handler,
        hostname=LOOPBACK_ADDRESS,
        port=smtp_settings.smtp_port,
        authenticator=handler.authenticate_client,
        auth_require_tls=False,
    )
    controller.start()
    yield handler
    controller.stop()
