"""Maps every exception that can leave a route to the API's error format."""

from typing import Any

import sqlalchemy.exc
import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException

from foja.database import DatabaseConnectionError
from foja.error_responses import build_error_response
from foja.errors import ApiError, ErrorCode, FieldError, FieldErrorCode
from foja.request_log import REQUEST_ID_HEADER

logger = structlog.get_logger()

MAX_REPORTED_FIELD_ERRORS = 100

# The custom validators use a FieldErrorCode as their pydantic error type.
FIELD_ERROR_CODE_BY_PYDANTIC_TYPE = {code.value: code for code in FieldErrorCode} | {
    "missing": FieldErrorCode.REQUIRED,
    "extra_forbidden": FieldErrorCode.UNKNOWN_FIELD,
    "string_too_short": FieldErrorCode.TOO_SHORT,
    "string_too_long": FieldErrorCode.TOO_LONG,
    "greater_than": FieldErrorCode.TOO_SMALL,
    "greater_than_equal": FieldErrorCode.TOO_SMALL,
    "less_than": FieldErrorCode.TOO_LARGE,
    "less_than_equal": FieldErrorCode.TOO_LARGE,
}

ERROR_CODE_BY_FRAMEWORK_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handlers.update(
        {
            ApiError: handle_api_error,
            RequestValidationError: handle_validation_error,
            HTTPException: handle_framework_error,
            DatabaseConnectionError: handle_database_outage,
            ConnectionError: handle_database_outage,
            TimeoutError: handle_database_outage,
            sqlalchemy.exc.TimeoutError: handle_database_outage,
            sqlalchemy.exc.DBAPIError: handle_statement_error,
            Exception: handle_unexpected_error,
        }
    )


async def handle_api_error(request: Request, error: ApiError) -> Response:
    return build_error_response(error)


async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
    details = error.errors()[:MAX_REPORTED_FIELD_ERRORS]
    field_errors = [
        FieldError(
            get_field_path(detail),
            FIELD_ERROR_CODE_BY_PYDANTIC_TYPE.get(detail["type"], FieldErrorCode.INVALID),
        )
        for detail in details
    ]
    message = "; ".join(f"{get_field_path(detail)}: {detail['msg']}" for detail in details)
    return build_error_response(
        ApiError(ErrorCode.VALIDATION_FAILED, message, field_errors=field_errors)
    )


def get_field_path(detail: dict[str, Any]) -> str:
    """Return the dotted path of a pydantic error, or `body` when it concerns the whole body."""
    source, *path = detail["loc"]
    # The location of a JSON syntax error is a character offset, not a field.
    if not path or detail["type"] == "json_invalid":
        return str(source)
    return ".".join(map(str, path))


async def handle_framework_error(request: Request, error: HTTPException) -> Response:
    # FastAPI's remaining status is 400, for a body that it cannot parse.
    code = ERROR_CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.VALIDATION_FAILED)
    return build_error_response(ApiError(code, error.detail, headers=error.headers))


async def handle_database_outage(request: Request, error: Exception) -> Response:
    logger.error("database_unavailable", exc_info=error)
    message = f"the database is unavailable ({type(error).__name__})"
    return build_error_response(ApiError(ErrorCode.SERVICE_UNAVAILABLE, message))


async def handle_statement_error(request: Request, error: sqlalchemy.exc.DBAPIError) -> Response:
    if not error.connection_invalidated:
        raise error
    return await handle_database_outage(request, error)


async def handle_unexpected_error(request: Request, error: Exception) -> Response:
    # Starlette raises the exception again after this response, and the server logs it.
    # The response bypasses RequestLogMiddleware, which adds the header to all others.
    headers = {REQUEST_ID_HEADER: structlog.contextvars.get_contextvars()["request_id"]}
    return build_error_response(
        ApiError(ErrorCode.SERVER_ERROR, "unexpected server error", headers=headers)
    )
