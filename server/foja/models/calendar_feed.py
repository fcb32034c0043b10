from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from foja.models.base import Base, Versioned


class CalendarFeed(Versioned, Base):
    """A lawyer's iCalendar feed settings. The row exists from the first time they are saved."""

    __tablename__ = "calendar_feeds"

    lawyer_id: Mapped[UUID] = mapped_column(
        ForeignKey("lawyers.id", ondelete="CASCADE"), primary_key=True
    )
    # None while the feed is off. The URL also needs a signature, which is not stored.
    link_id: Mapped[UUID | None] = mapped_column(unique=True)
    includes_client_names: Mapped[bool]
