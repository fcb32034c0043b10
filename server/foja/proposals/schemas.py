from typing import Annotated

from pydantic import Field

from foja.field_types import BlankAsNone, Instant, Text
from foja.schemas import VersionedRequest

ProposalMessage = Annotated[Text, Field(max_length=300)]


class ProposalCreate(VersionedRequest):
    """`version` is the appointment's."""

    proposed_starts_at: Instant
    message: Annotated[ProposalMessage | None, BlankAsNone] = None
