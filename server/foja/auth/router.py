from fastapi import APIRouter, Response

from foja.auth import service
from foja.auth.credentials import lock_verified_lawyer, verify_credentials
from foja.auth.dependencies import (
    SIGNED_IN_ERRORS,
    BearerDep,
    ClientAddressDep,
    RateLimiterDep,
    authenticate_lawyer,
)
from foja.auth.rate_limits import Attempt
from foja.auth.schemas import LoginRequest, RefreshTokenRequest, TokenPair
from foja.auth.tokens import InvalidTokenError, TokenType, decode_token
from foja.dependencies import NowDep, SettingsDep, TransactionDep
from foja.error_responses import build_error_response, document_errors
from foja.errors import ErrorCode
from foja.models import AuthSession

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/login",
    responses=document_errors(
        ErrorCode.INVALID_CREDENTIALS,
        ErrorCode.ACCOUNT_NOT_FOUND,
        ErrorCode.DELETION_REQUESTED,
        ErrorCode.RATE_LIMITED,
    ),
)
async def login(
    payload: LoginRequest,
    rate_limiter: RateLimiterDep,
    client_address: ClientAddressDep,
    session: TransactionDep,
    settings: SettingsDep,
    now: NowDep,
) -> TokenPair:
    """Starts a session. A lawyer who is not approved can sign in too."""
    async with rate_limiter.count_failure(Attempt("password", client_address, payload.email)):
        credentials = await verify_credentials(
            session, email=payload.email, password=payload.password
        )
    lawyer = await lock_verified_lawyer(session, credentials=credentials)
    return service.start_session(
        session, lawyer=lawyer, device_name=payload.device_name, secret=settings.jwt_secret, now=now
    )


@router.post("/refresh", response_model=TokenPair, responses=document_errors(*SIGNED_IN_ERRORS))
async def refresh_tokens(
    payload: RefreshTokenRequest, session: TransactionDep, settings: SettingsDep, now: NowDep
) -> TokenPair | Response:
    """Rotates the refresh token. Using a token after its successor revokes the session."""
    tokens = await service.rotate_refresh_token(
        session, refresh_token=payload.refresh_token, secret=settings.jwt_secret, now=now
    )
    if tokens is None:
        # Returned, not raised: an exception would roll the revocation back.
        return build_error_response(InvalidTokenError("refreshToken was already replaced"))
    return tokens


@router.post("/logout", status_code=204, responses=document_errors(*SIGNED_IN_ERRORS))
async def logout(
    bearer: BearerDep,
    session: TransactionDep,
    settings: SettingsDep,
    now: NowDep,
    payload: RefreshTokenRequest | None = None,
) -> None:
    """Revokes the session of `refreshToken` or, without a body, that of the Bearer token."""
    if payload is None:
        session_id = (await authenticate_lawyer(bearer, session, settings, now)).session_id
    else:
        session_id = decode_token(
            TokenType.REFRESH, payload.refresh_token, secret=settings.jwt_secret, now=now
        ).session_id
    await service.revoke_sessions(session, AuthSession.id == session_id)
