from typing import Annotated

from fastapi import APIRouter, Form, Response
from pydantic import TypeAdapter, ValidationError

from foja.auth.dependencies import ClientAddressDep, RateLimiterDep
from foja.auth.passwords import hash_password
from foja.auth.rate_limits import Attempt, RateLimitedError
from foja.auth.schemas import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, NewPassword
from foja.database import release_connection
from foja.dependencies import NowDep, TransactionDep
from foja.error_responses import document_errors
from foja.errors import ErrorCode
from foja.models import Lawyer, Locale
from foja.pages.rendering import HTML_CONTENT, render_message_page, render_page
from foja.recovery import service
from foja.recovery.schemas import RecoveryRequest

NEW_PASSWORD_ADAPTER = TypeAdapter[str](NewPassword)

router = APIRouter(prefix="/auth")


@router.post(
    "/recover",
    tags=["auth"],
    status_code=202,
    response_class=Response,
    responses=document_errors(ErrorCode.RATE_LIMITED),
)
async def recover_password(
    payload: RecoveryRequest,
    rate_limiter: RateLimiterDep,
    client_address: ClientAddressDep,
    session: TransactionDep,
    now: NowDep,
) -> None:
    """Mails a reset link. The answer is the same whether or not the account exists."""
    await rate_limiter.count_attempt(Attempt("recover", client_address, payload.email))
    await service.request_recovery(session, email=payload.email, now=now)


@router.get(
    "/reset",
    tags=["pages"],
    response_class=Response,
    responses={200: HTML_CONTENT, 404: HTML_CONTENT},
)
async def show_reset_form(
    session: TransactionDep, now: NowDep, token: str = "", locale: Locale = Locale.ES
) -> Response:
    """The page behind a recovery or invitation link. Opening it does not consume the link."""
    owner = await service.find_token_owner(session, token=token, now=now)
    if owner is None:
        return render_message_page("link_expired", locale, status_code=404)
    return render_reset_form(owner, token)


@router.post(
    "/reset",
    tags=["pages"],
    response_class=Response,
    responses={
        200: HTML_CONTENT,
        404: HTML_CONTENT,
        422: document_errors(ErrorCode.VALIDATION_FAILED)[422] | HTML_CONTENT,
        429: HTML_CONTENT,
    },
)
async def submit_reset_form(
    rate_limiter: RateLimiterDep,
    client_address: ClientAddressDep,
    session: TransactionDep,
    now: NowDep,
    token: Annotated[str, Form()] = "",
    password: Annotated[str, Form()] = "",
    confirmation: Annotated[str, Form()] = "",
    locale: Locale = Locale.ES,
) -> Response:
    """Sets the password, consumes the link and revokes every session."""
    try:
        await rate_limiter.count_attempt(Attempt("reset", client_address, token))
    except RateLimitedError as error:
        return render_message_page("rate_limited", locale, status_code=429, headers=error.headers)

    owner = await service.find_token_owner(session, token=token, now=now)
    if owner is None:
        return render_message_page("link_expired", locale, status_code=404)
    try:
        new_password = NEW_PASSWORD_ADAPTER.validate_python(password)
    except ValidationError:
        return render_reset_form(owner, token, invalid_field="password")
    if confirmation != password:
        return render_reset_form(owner, token, invalid_field="confirmation")

    await release_connection(session)
    password_hash = await hash_password(new_password)
    if not await service.reset_password(
        session, owner=owner, token=token, password_hash=password_hash, now=now
    ):
        return render_message_page("link_expired", locale, status_code=404)
    return render_message_page("password_saved", owner.locale)


def render_reset_form(owner: Lawyer, token: str, invalid_field: str | None = None) -> Response:
    return render_page(
        "reset.html",
        owner.locale,
        section="reset" if owner.password_hash else "invitation",
        status_code=422 if invalid_field else 200,
        email=owner.email,
        token=token,
        invalid_field=invalid_field,
        min_length=MIN_PASSWORD_LENGTH,
        max_length=MAX_PASSWORD_LENGTH,
    )
