from datetime import datetime

from sqlalchemy import ColumnElement, Computed, Index, UniqueConstraint, false
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from foja.models.base import IdempotentRecord, Versioned


class Client(Versioned, IdempotentRecord):
    """One lawyer's record of a person. Lawyers never share a row."""

    __tablename__ = "clients"
    __table_args__ = (
        UniqueConstraint("directory_client_id", "lawyer_id"),
        Index(None, "lawyer_id", "search_name", "id"),
        Index(None, "lawyer_id", "phone"),
    )

    # The directory's id for this person. None for a client whom the lawyer entered.
    directory_client_id: Mapped[str | None]
    full_name: Mapped[str]
    email: Mapped[str | None]
    phone: Mapped[str | None]
    city: Mapped[str | None]
    # The directory refuses this client's new bookings with this lawyer.
    is_blocked: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[datetime]

    # `foja.search` describes these SQL functions.
    search_name: Mapped[str] = mapped_column(
        Computed("fold_text(VARIADIC ARRAY[full_name])", persisted=True)
    )
    name_words: Mapped[list[str]] = mapped_column(
        Computed("extract_name_words(full_name)", persisted=True)
    )

    @hybrid_property
    def is_from_directory(self) -> bool:
        return self.directory_client_id is not None

    @is_from_directory.inplace.expression
    @classmethod
    def _is_from_directory_expression(cls) -> ColumnElement[bool]:
        return cls.directory_client_id.is_not(None)
