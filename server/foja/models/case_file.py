from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ColumnElement,
    Computed,
    FetchedValue,
    ForeignKey,
    Index,
    text,
)
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from foja.models.base import IdempotentRecord, Versioned

MAX_AGREED_FEE_CENTAVOS = 1_000_000_000


class CaseStatus(StrEnum):
    OPEN = auto()
    CLOSED = auto()


class CaseFile(Versioned, IdempotentRecord):
    __tablename__ = "case_files"
    __table_args__ = (
        CheckConstraint(
            f"agreed_fee_centavos BETWEEN 0 AND {MAX_AGREED_FEE_CENTAVOS}", "agreed_fee_range"
        ),
        Index(None, "lawyer_id", "created_at", "id"),
        Index(None, "lawyer_id", "status", "created_at", "id"),
        # With fastupdate, every search would also read a pending list of recent writes.
        Index(
            None,
            "lawyer_id",
            "opposing_party_pairs",
            postgresql_using="gin",
            postgresql_with={"fastupdate": "off"},
        ),
        Index(
            "ix_case_files_owed",
            "lawyer_id",
            postgresql_where=text("agreed_fee_centavos > paid_centavos"),
        ),
    )

    client_id: Mapped[UUID] = mapped_column(
        ForeignKey("clients.id", ondelete="CASCADE"), index=True
    )
    # Triggers copy the client's full_name here, so that a search reads only this table.
    client_name: Mapped[str] = mapped_column(server_default=FetchedValue())
    title: Mapped[str]
    status: Mapped[CaseStatus] = mapped_column(default=CaseStatus.OPEN)
    notes: Mapped[str] = mapped_column(default="")
    docket_number: Mapped[str | None]
    court: Mapped[str | None]
    practice_area: Mapped[str | None]
    opposing_party: Mapped[str | None]
    agreed_fee_centavos: Mapped[int | None]
    # The payments on the case and on its appointments. `foja.payments.totals` maintains it.
    paid_centavos: Mapped[int] = mapped_column(BigInteger, server_default="0")
    created_at: Mapped[datetime]

    # `foja.search` describes these SQL functions.
    search_text: Mapped[str] = mapped_column(
        Computed(
            "fold_text(VARIADIC ARRAY[title, docket_number, court, opposing_party, area_labels])",
            persisted=True,
        )
    )
    client_search_name: Mapped[str] = mapped_column(
        Computed("fold_text(VARIADIC ARRAY[client_name])", persisted=True)
    )
    court_key: Mapped[str] = mapped_column(
        Computed("fold_text(VARIADIC ARRAY[court])", persisted=True)
    )
    opposing_party_words: Mapped[list[str]] = mapped_column(
        Computed("extract_name_words(opposing_party)", persisted=True)
    )
    opposing_party_pairs: Mapped[list[str]] = mapped_column(
        Computed("pair_words(extract_name_words(opposing_party))", persisted=True)
    )
    # The names of practice_area in every locale, which make it searchable.
    area_labels: Mapped[str | None]

    @property
    def owed_centavos(self) -> int:
        return max((self.agreed_fee_centavos or 0) - self.paid_centavos, 0)

    @hybrid_property
    def has_agreed_fee(self) -> bool:
        """Whether the case's fee, even one of 0, covers its appointments."""
        return self.agreed_fee_centavos is not None

    @has_agreed_fee.inplace.expression
    @classmethod
    def _has_agreed_fee_expression(cls) -> ColumnElement[bool]:
        return cls.agreed_fee_centavos.is_not(None)
