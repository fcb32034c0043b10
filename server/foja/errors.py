"""Errors that services raise. `foja.error_responses` turns them into HTTP responses."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from enum import StrEnum, auto
from uuid import UUID

from pydantic import BaseModel


class ErrorCode(StrEnum):
    INVALID_CREDENTIALS = auto()
    ACCOUNT_NOT_FOUND = auto()
    INVALID_TOKEN = auto()
    INVALID_API_KEY = auto()
    LAWYER_NOT_APPROVED = auto()
    DELETION_REQUESTED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    VERSION_CONFLICT = auto()
    PAYLOAD_TOO_LARGE = auto()
    VALIDATION_FAILED = auto()
    SLOT_UNAVAILABLE = auto()
    BLOCK_CONFLICT = auto()
    APPOINTMENT_NOT_STARTED = auto()
    INVALID_STATE = auto()
    PROPOSAL_ALREADY_AWAITING = auto()
    FUTURE_APPOINTMENTS_EXIST = auto()
    CLIENT_BLOCKED = auto()
    RATE_LIMITED = auto()
    SERVER_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()


class FieldErrorCode(StrEnum):
    REQUIRED = auto()
    INVALID = auto()
    UNKNOWN_FIELD = auto()
    TOO_SHORT = auto()
    TOO_LONG = auto()
    TOO_SMALL = auto()
    TOO_LARGE = auto()
    INVALID_EMAIL = auto()
    INVALID_PHONE = auto()
    INVALID_URL = auto()
    INVALID_IMAGE = auto()
    INCORRECT_PASSWORD = auto()
    ALREADY_EXISTS = auto()
    IN_PAST = auto()
    NOT_AFTER_START = auto()
    OVERLAP = auto()


@dataclass(frozen=True)
class FieldError:
    """`field` is the dotted camelCase path of the input, such as `rules.1.start`."""

    field: str
    code: FieldErrorCode


class ApiError(Exception):
    """A refused request. `message` is technical English; callers translate `code`."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        field_errors: Sequence[FieldError] = (),
        conflicts: Sequence[BaseModel] = (),
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field_errors = field_errors
        self.conflicts = conflicts
        self.headers = headers


class NotFoundError(ApiError):
    """The record is missing or belongs to another lawyer. The response does not say which."""

    def __init__(self, resource: str, record_id: UUID) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{resource} {record_id} was not found")


class FieldValidationError(ApiError):
    """One field breaks a rule that its schema cannot express."""

    def __init__(self, field: str, code: FieldErrorCode, message: str | None = None) -> None:
        super().__init__(
            ErrorCode.VALIDATION_FAILED,
            message or f"{field}: {code}",
            field_errors=[FieldError(field, code)],
        )
