from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated, Self
from uuid import UUID

from pydantic import MISSING, Field, StrictBool, StrictInt, model_validator

from foja.field_types import BlankAsNone, LocalDate, SingleLineText
from foja.models import PaymentMethod
from foja.models.case_file import MAX_AGREED_FEE_CENTAVOS
from foja.schemas import CreateRequest, Page, RequestModel, ResponseModel, VersionedRequest

AmountCentavos = Annotated[StrictInt, Field(ge=1, le=MAX_AGREED_FEE_CENTAVOS)]
Reference = Annotated[SingleLineText, Field(max_length=120)]


class PaymentCreate(CreateRequest):
    """Takes exactly one of `appointmentId` and `caseId`. `paidOn` is today or earlier."""

    appointment_id: UUID | None = None
    case_id: UUID | None = None
    paid_on: LocalDate
    amount_centavos: AmountCentavos
    method: PaymentMethod
    reference: Annotated[Reference | None, BlankAsNone] = None

    @model_validator(mode="after")
    def check_target(self) -> Self:
        if (self.appointment_id is None) == (self.case_id is None):
            raise ValueError("exactly one of appointmentId and caseId is required")
        return self


class PaymentUpdate(VersionedRequest):
    """An omitted field keeps its value, and null clears it."""

    paid_on: LocalDate | MISSING = MISSING
    amount_centavos: AmountCentavos | MISSING = MISSING
    method: PaymentMethod | MISSING = MISSING
    reference: Annotated[Reference | None, BlankAsNone] = None


class SettlementStatus(StrEnum):
    PAID = auto()
    UNPAID = auto()


class Settlement(RequestModel):
    """`paid` records what remains of the fee as received today. `unpaid` makes it a debt."""

    status: SettlementStatus
    method: PaymentMethod | None = None


class UnpaidMarkUpdate(VersionedRequest):
    is_marked_unpaid: StrictBool


class PaymentItem(ResponseModel):
    id: UUID
    version: int
    appointment_id: UUID | None
    case_id: UUID | None = Field(description="The payment's case, or that of its appointment.")
    case_title: str | None
    client_name: str
    paid_on: date
    amount_centavos: int
    method: PaymentMethod | None
    reference: str | None


class PaymentPage(Page[PaymentItem]):
    pass


class Balance(ResponseModel):
    """The money of one appointment or one case."""

    version: int = Field(description="The version of the appointment or the case.")
    fee_centavos: int | None = Field(description="Null for a case without an agreed fee.")
    paid_centavos: int
    owed_centavos: int
    is_marked_unpaid: bool
    is_covered_by_case_fee: bool
    payments: list[PaymentItem] = Field(description="Latest first.")


class Debt(ResponseModel):
    """The rest of an appointment's fee if `appointmentId` is set, otherwise of a case's fee."""

    client_id: UUID
    client_name: str
    case_id: UUID | None
    case_title: str | None
    appointment_id: UUID | None
    starts_at: datetime | None
    owed_centavos: int


class DebtPage(Page[Debt]):
    total_centavos: int = Field(description="The sum over all pages.")
