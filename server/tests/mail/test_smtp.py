"""The real sender, against a local SMTP server."""

from dataclasses import replace

import pytest
from fastapi_mail.errors import ConnectionErrors
from pydantic import SecretStr

from foja.adapters.mail import Mail
from foja.adapters.smtp import SmtpMailSender, build_connection_config

MAIL = Mail(
    recipient="jose.munoz@example.com",
    subject="Cita confirmada",
    text="Hola, José",
    html="<p>Hola, José</p>",
)


async def send_mail(settings, mail):
    async with SmtpMailSender(settings).open_connection() as connection:
        await connection.send_mail(mail)


async def test_mail_goes_from_configured_sender_to_recipient(smtp_server, smtp_settings):
    await send_mail(smtp_settings, MAIL)

    assert smtp_server.recipients == ["jose.munoz@example.com"]
    assert smtp_server.messages[0]["From"] == "Foja <foja@example.com>"


@pytest.mark.parametrize("recipient", ["muñoz@example.com", "rosa@muñoz.example.com"])
async def test_mail_reaches_non_ascii_address(smtp_server, smtp_settings, recipient):
    await send_mail(smtp_settings, replace(MAIL, recipient=recipient))

    assert smtp_server.recipients == [recipient]


async def test_mail_has_text_and_then_html_alternative(smtp_server, smtp_settings):
    await send_mail(smtp_settings, MAIL)

    [alternatives] = smtp_server.messages[0].iter_parts()
    parts = [(part.get_content_type(), part.get_content()) for part in alternatives.iter_parts()]
    assert parts == [("text/plain", MAIL.text), ("text/html", MAIL.html)]


@pytest.mark.parametrize(
    "subject",
    [
        "Su cita con Inés D'Ávila & Hijos <Norte>, S.C. está confirmada",
        "Appointment with =?utf-8?q?Other?= is confirmed",
        "Ñ" * 160,
    ],
    ids=["markup", "encoded word", "long"],
)
async def test_subject_arrives_unchanged(smtp_server, smtp_settings, subject):
    await send_mail(smtp_settings, replace(MAIL, subject=subject))

    assert smtp_server.messages[0]["Subject"] == subject


async def test_calendar_is_attached_with_its_method(smtp_server, smtp_settings):
    calendar = "BEGIN:VCALENDAR\r\nSUMMARY:Inés\r\nEND:VCALENDAR\r\n".encode()

    await send_mail(smtp_settings, replace(MAIL, calendar=calendar, calendar_method="CANCEL"))

    [attachment] = smtp_server.messages[0].iter_attachments()
    assert attachment.get_content_type() == "text/calendar"
    assert attachment.get_param("method") == "CANCEL"
    assert attachment.get_payload(decode=True) == calendar


async def test_sender_logs_in_with_configured_credentials(smtp_server, smtp_settings):
    credentials = {"smtp_username": "foja", "smtp_password": SecretStr("secret")}

    await send_mail(smtp_settings.model_copy(update=credentials), MAIL)

    assert smtp_server.logins == [(b"foja", b"secret")]


async def test_send_mail_raises_when_server_is_down(smtp_settings):
    with pytest.raises(ConnectionErrors):
        await send_mail(smtp_settings, MAIL)


@pytest.mark.parametrize(
    ("port", "expected_modes"), [(587, (True, False)), (25, (True, False)), (465, (False, True))]
)
def test_remote_host_requires_starttls_or_implicit_tls(settings, port, expected_modes):
    remote_settings = settings.model_copy(
        update={"smtp_host": "smtp.example.com", "smtp_port": port}
    )

    config = build_connection_config(remote_settings)

    modes = (config.MAIL_STARTTLS, config.MAIL_SSL_TLS)
    assert modes == expected_modes
