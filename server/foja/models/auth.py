from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from foja.models.base import Base, LawyerRecord


class DevicePlatform(StrEnum):
    IOS = auto()
    ANDROID = auto()


class AuthSession(LawyerRecord):
    """One sign-in on one device. Deleting the row revokes its tokens."""

    __tablename__ = "auth_sessions"
    __table_args__ = (Index(None, "lawyer_id"),)

    # Hash of the refresh token that was used last, or of the first one until it is used.
    refresh_token_hash: Mapped[str]
    device_name: Mapped[str | None]
    created_at: Mapped[datetime]
    # Updated by a token refresh, not by every request.
    last_used_at: Mapped[datetime]


class DeviceToken(Base):
    """An app installation, which belongs to one session at a time."""

    __tablename__ = "device_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), unique=True
    )
    platform: Mapped[DevicePlatform]
    updated_at: Mapped[datetime]


class PasswordResetToken(Base):
    """The secret of a recovery or invitation link."""

    __tablename__ = "password_reset_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    lawyer_id: Mapped[UUID] = mapped_column(
        ForeignKey("lawyers.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]
