"""The API's one error format: its schema, status codes and OpenAPI documentation."""

from typing import Any

from fastapi import Response
from pydantic import Field

from foja.appointments.schemas import AppointmentListItem
from foja.errors import ApiError, ErrorCode, FieldError
from foja.schemas import ResponseModel

STATUS_BY_ERROR_CODE = {
    ErrorCode.INVALID_CREDENTIALS: 401,
    ErrorCode.ACCOUNT_NOT_FOUND: 401,
    ErrorCode.INVALID_TOKEN: 401,
    ErrorCode.INVALID_API_KEY: 401,
    ErrorCode.LAWYER_NOT_APPROVED: 403,
    ErrorCode.DELETION_REQUESTED: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.VERSION_CONFLICT: 409,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.VALIDATION_FAILED: 422,
    ErrorCode.SLOT_UNAVAILABLE: 422,
    ErrorCode.BLOCK_CONFLICT: 422,
    ErrorCode.APPOINTMENT_NOT_STARTED: 422,
    ErrorCode.INVALID_STATE: 422,
    ErrorCode.PROPOSAL_ALREADY_AWAITING: 422,
    ErrorCode.FUTURE_APPOINTMENTS_EXIST: 422,
    ErrorCode.CLIENT_BLOCKED: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.SERVER_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}


class ErrorResponse(ResponseModel):
    """`fieldErrors` and `conflicts` are omitted when empty."""

    code: ErrorCode
    message: str
    field_errors: list[FieldError] = Field(default_factory=list)
    conflicts: list[AppointmentListItem] = Field(default_factory=list)


def build_error_response(error: ApiError) -> Response:
    empty_fields = {name for name in ("field_errors", "conflicts") if not getattr(error, name)}
    return Response(
        ErrorResponse.model_validate(error).model_dump_json(by_alias=True, exclude=empty_fields),
        status_code=STATUS_BY_ERROR_CODE[error.code],
        headers=error.headers,
        media_type="application/json",
    )


def document_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument of a route or router that can fail with `codes`."""
    codes_by_status: dict[int, list[ErrorCode]] = {}
    for code in codes:
        codes_by_status.setdefault(STATUS_BY_ERROR_CODE[code], []).append(code)
    return {
        status: {"model": ErrorResponse, "description": ", ".join(status_codes)}
        for status, status_codes in codes_by_status.items()
    }
