from datetime import datetime

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped

from foja.models.base import IdempotentRecord, Versioned


class Client(Versioned, IdempotentRecord):
    """One lawyer's record of a person. Lawyers never share a row."""

    __tablename__ = "clients"
    __table_args__ = (
        UniqueConstraint("directory_client_id", "lawyer_id"),
        Index(None, "lawyer_id"),
    )

    # The directory's id for this person. None for a client whom the lawyer entered.
    directory_client_id: Mapped[str | None]
    full_name: Mapped[str]
    email: Mapped[str | None]
    phone: Mapped[str | None]
    city: Mapped[str | None]
    created_at: Mapped[datetime]
