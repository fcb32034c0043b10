from datetime import datetime
from typing import Annotated

from pydantic import Field

from foja.field_types import BlankAsNone, Text
from foja.lawyers.schemas import LawyerAccount
from foja.models import ApprovalStatus
from foja.schemas import Page, RequestModel

RejectionReason = Annotated[Text, Field(max_length=500)]


class ApprovalDecision(RequestModel):
    """`rejectionReason` is shown to the lawyer, and is kept only while they are rejected."""

    approval_status: ApprovalStatus
    rejection_reason: Annotated[RejectionReason | None, BlankAsNone] = None


class ModeratedLawyer(LawyerAccount):
    deletion_requested_at: datetime | None
    created_at: datetime


class ModeratedLawyerPage(Page[ModeratedLawyer]):
    pass
