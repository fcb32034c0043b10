from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from foja.mail.content import MailContent
from foja.models import OutboxMail


def queue_mail(
    session: AsyncSession,
    *,
    lawyer_id: UUID,
    recipient: str,
    content: MailContent,
    now: datetime,
    ordering_key: UUID | None = None,
) -> None:
    """Add a mail to the outbox. The worker sends it only if this transaction commits."""
    session.add(
        OutboxMail(
            lawyer_id=lawyer_id,
            ordering_key=ordering_key,
            recipient=recipient,
            content=content.model_dump(mode="json"),
            next_attempt_at=now,
            created_at=now,
        )
    )
