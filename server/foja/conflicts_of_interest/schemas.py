from uuid import UUID

from foja.models import CaseStatus
from foja.schemas import ResponseModel


class ConflictingClient(ResponseModel):
    """A client whose name matches an opposing party."""

    id: UUID
    full_name: str


class OpposingCase(ResponseModel):
    """A case whose opposing party matches a client's name."""

    id: UUID
    title: str
    status: CaseStatus
    opposing_party: str
    client_name: str


class ConflictsOfInterest(ResponseModel):
    clients: list[ConflictingClient]
    cases: list[OpposingCase]
