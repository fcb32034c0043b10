"""Mail to a lawyer about their account."""

from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy.ext.asyncio import AsyncSession

from foja.mail.content import MailContent, MailLink
from foja.mail.outbox import queue_mail
from foja.models import Lawyer
from foja.translations import translate


class AccountMailKind(StrEnum):
    INVITATION = auto()
    RECOVERY = auto()
    PASSWORD_CHANGED = auto()
    DELETION_RECEIPT = auto()
    NOTIFICATION = auto()


def queue_account_mail(
    session: AsyncSession,
    *,
    kind: AccountMailKind,
    lawyer: Lawyer,
    now: datetime,
    link_path: str | None = None,
    **values: str,
) -> None:
    """`link_path` is a path on this server. `values` fill the placeholders of the kind's texts."""

    def get_text(name: str) -> str:
        return translate(lawyer.locale, f"account_mail.{kind}.{name}", **values)

    greeting = translate(lawyer.locale, "account_mail.common.greeting", name=lawyer.full_name)
    content = MailContent(
        locale=lawyer.locale,
        subject=get_text("subject"),
        heading=get_text("heading"),
        paragraphs=[greeting, get_text("body")],
        links=[MailLink(label=get_text("link"), url=link_path, site="api")] if link_path else [],
        footer=get_text("footer"),
    )
    queue_mail(session, lawyer_id=lawyer.id, recipient=lawyer.email, content=content, now=now)
