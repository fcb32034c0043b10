from foja.adapters.mail import Mail
from foja.mail.content import MailContent
from foja.mail.ics import build_ics, get_calendar_method
from foja.settings import Settings
from foja.templating import render_template


def render_mail(content: MailContent, *, recipient: str, settings: Settings) -> Mail:
    base_urls = {
        "api": settings.public_base_url,
        "directory": settings.directory_base_url,
        None: "",
    }
    links = [(link.label, base_urls[link.site] + link.url) for link in content.links]

    calendar = calendar_method = None
    if content.event:
        calendar = build_ics(
            content.event, organizer_email=settings.mail_from, attendee_email=recipient
        )
        calendar_method = get_calendar_method(content.event)

    return Mail(
        recipient=recipient,
        subject=content.subject,
        text=render_template("mail/message.txt", content=content, links=links),
        html=render_template("mail/message.html", content=content, links=links),
        calendar=calendar,
        calendar_method=calendar_method,
    )
