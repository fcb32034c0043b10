from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from email.header import Header
from email.message import Message
from email.mime.text import MIMEText
from typing import cast

from fastapi_mail import (
    ConnectionConfig,
    FastMail,
    MessageSchema,
    MessageType,
    MultipartSubtypeEnum,
)
from fastapi_mail.connection import Connection
from pydantic import NameEmail, SecretStr

from foja.adapters.mail import Mail
from foja.settings import LOOPBACK_HOSTS, Settings

IMPLICIT_TLS_PORT = 465
TIMEOUT_SECONDS = 15


class SmtpConnection:
    def __init__(self, connection: Connection) -> None:
        self._connection = connection

    async def send_mail(self, mail: Mail) -> None:
        await self._connection.session.send_message(await self._build_message(mail))

    async def _build_message(self, mail: Mail) -> Message:
        schema = MessageSchema(
            recipients=[NameEmail("", mail.recipient)],
            # Always encoded, so that a name which looks like an encoded word stays literal.
            subject=Header(mail.subject, "utf-8", header_name="Subject").encode(),
            body=mail.text,
            subtype=MessageType.plain,
            alternative_body=mail.html,
            multipart_subtype=MultipartSubtypeEnum.alternative,
            headers={"Auto-Submitted": "auto-generated"},
        )
        message = cast(Message, await FastMail(self._connection.settings).get_message(schema))
        # fastapi-mail uses multipart/related, whose extra parts are inline resources.
        message.set_type("multipart/mixed")
        if mail.calendar and mail.calendar_method:
            attachment = MIMEText(mail.calendar.decode(), "calendar", "utf-8")
            attachment.set_param("method", mail.calendar_method)
            attachment.add_header("Content-Disposition", "attachment", filename="foja.ics")
            message.attach(attachment)
        return message


class SmtpMailSender:
    def __init__(self, settings: Settings) -> None:
        self._config = build_connection_config(settings)

    @asynccontextmanager
    async def open_connection(self) -> AsyncIterator[SmtpConnection]:
        async with Connection(self._config) as connection:
            yield SmtpConnection(connection)


def build_connection_config(settings: Settings) -> ConnectionConfig:
    uses_implicit_tls = settings.smtp_port == IMPLICIT_TLS_PORT
    return ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_SSL_TLS=uses_implicit_tls,
        MAIL_STARTTLS=not uses_implicit_tls and settings.smtp_host not in LOOPBACK_HOSTS,
        USE_CREDENTIALS=settings.smtp_username is not None,
        MAIL_USERNAME=settings.smtp_username or "",
        MAIL_PASSWORD=settings.smtp_password or SecretStr(""),
        MAIL_FROM=settings.mail_from,
        MAIL_FROM_NAME="Foja",
        TIMEOUT=TIMEOUT_SECONDS,
    )
