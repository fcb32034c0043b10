from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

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
    languages: Mapped[list[str]] = mapped_column(default=list)
    locale: Mapped[Locale] = mapped_column(default=Locale.ES)
    timezone: Mapped[str] = mapped_column(default=Timezone.MEXICO_CITY.value)
    deletion_requested_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
