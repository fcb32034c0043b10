"""The declarative base and the columns that several tables share."""

from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, DateTime, Enum, ForeignKey, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store the enum's values as text, so that a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=40,
        values_callable=lambda members: [member.value for member in members],
    )


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        list[str]: ARRAY(Text),
        datetime: DateTime(timezone=True),
        StrEnum: create_enum_type(StrEnum),
    }


class LawyerRecord(Base):
    """A row that belongs to one lawyer and is deleted with them."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    lawyer_id: Mapped[UUID] = mapped_column(
        ForeignKey("lawyers.id", ondelete="CASCADE"), sort_order=-1
    )


class IdempotentRecord(LawyerRecord):
    """A row whose create request can be repeated. See `foja.idempotency`."""

    __abstract__ = True

    payload_hash: Mapped[bytes | None]


class Versioned:
    """An editable row. Services increment `version` with every change."""

    version: Mapped[int] = mapped_column(default=1)
