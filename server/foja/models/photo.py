from datetime import datetime

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from foja.models.base import LawyerRecord


class Photo(LawyerRecord):
    """A profile photo as JPEG. Each upload gets a new `id`, and with it a new URL."""

    __tablename__ = "photos"
    __table_args__ = (UniqueConstraint("lawyer_id"),)

    content: Mapped[bytes]
    created_at: Mapped[datetime]
