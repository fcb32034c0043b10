from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Computed, Index, and_, text
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from foja.local_time import Timezone
from foja.models.base import Base, Versioned


class ApprovalStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()


class Locale(StrEnum):
    ES = auto()
    EN = auto()


class Lawyer(Versioned, Base):
    __tablename__ = "lawyers"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "search_city", "created_at", "id"),
        Index(
            None,
            "deletion_requested_at",
            postgresql_where=text("deletion_requested_at IS NOT NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Stored in lower case.
    email: Mapped[str] = mapped_column(unique=True)
    # None until an invited lawyer sets a password.
    password_hash: Mapped[str | None]
    approval_status: Mapped[ApprovalStatus] = mapped_column(default=ApprovalStatus.PENDING)
    rejection_reason: Mapped[str | None]
    full_name: Mapped[str]
    photo_id: Mapped[UUID | None]
    licence_number: Mapped[str]
    bio: Mapped[str] = mapped_column(default="")
    practice_areas: Mapped[list[str]] = mapped_column(default=list)
    city: Mapped[str]
    search_city: Mapped[str] = mapped_column(
        Computed("fold_text(VARIADIC ARRAY[city])", persisted=True)
    )
    office_address: Mapped[str | None]
    # The default link of video appointments.
    video_url: Mapped[str | None]
    languages: Mapped[list[str]] = mapped_column(default=list)
    locale: Mapped[Locale] = mapped_column(default=Locale.ES)
    timezone: Mapped[str] = mapped_column(default=Timezone.MEXICO_CITY.value)
    deletion_requested_at: Mapped[datetime | None]
    # Identifies a repeated registration request.
    payload_hash: Mapped[bytes | None]
    created_at: Mapped[datetime]

    @property
    def photo_url(self) -> str | None:
        return f"/photos/{self.photo_id}" if self.photo_id else None

    @hybrid_property
    def is_listed(self) -> bool:
        """Whether the directory may show and book the lawyer."""
        return (
            self.approval_status == ApprovalStatus.APPROVED and self.deletion_requested_at is None
        )

    @is_listed.inplace.expression
    @classmethod
    def _is_listed_expression(cls) -> ColumnElement[bool]:
        return and_(
            cls.approval_status == ApprovalStatus.APPROVED, cls.deletion_requested_at.is_(None)
        )
