"""Route guards: a lawyer's Bearer token, the two API keys and the rate limiter."""

from hmac import compare_digest
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import APIKeyHeader, HTTPAuthorizationCredentials, HTTPBearer
from pydantic import SecretStr

from foja.auth.identity import AuthenticatedLawyer, load_identity
from foja.auth.rate_limits import RateLimiter
from foja.auth.tokens import InvalidTokenError, TokenType, decode_token
from foja.dependencies import NowDep, SettingsDep, TransactionDep
from foja.errors import ApiError, ErrorCode

SIGNED_IN_ERRORS = (ErrorCode.INVALID_TOKEN,)
LAWYER_ERRORS = (ErrorCode.INVALID_TOKEN, ErrorCode.LAWYER_NOT_APPROVED)

bearer_scheme = HTTPBearer(scheme_name="AccessToken", auto_error=False)
directory_scheme = APIKeyHeader(name="X-API-Key", scheme_name="DirectoryKey", auto_error=False)
moderation_scheme = APIKeyHeader(name="X-API-Key", scheme_name="ModerationKey", auto_error=False)

BearerDep = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]


async def authenticate_lawyer(
    bearer: BearerDep, session: TransactionDep, settings: SettingsDep, now: NowDep
) -> AuthenticatedLawyer:
    if bearer is None:
        raise InvalidTokenError("the Authorization header must hold a Bearer token")
    claims = decode_token(TokenType.ACCESS, bearer.credentials, secret=settings.jwt_secret, now=now)
    return await load_identity(session, claims=claims)


SignedInLawyerDep = Annotated[AuthenticatedLawyer, Depends(authenticate_lawyer)]


async def require_approval(lawyer: SignedInLawyerDep) -> AuthenticatedLawyer:
    if not lawyer.is_approved:
        message = f"approvalStatus must be approved, got {lawyer.approval_status}"
        raise ApiError(ErrorCode.LAWYER_NOT_APPROVED, message)
    return lawyer


ApprovedLawyerDep = Annotated[AuthenticatedLawyer, Depends(require_approval)]


async def require_directory_key(
    api_key: Annotated[str | None, Depends(directory_scheme)], settings: SettingsDep
) -> None:
    check_api_key(api_key, settings.directory_api_key)


async def require_moderation_key(
    api_key: Annotated[str | None, Depends(moderation_scheme)], settings: SettingsDep
) -> None:
    check_api_key(api_key, settings.moderation_api_key)


def check_api_key(api_key: str | None, expected_key: SecretStr) -> None:
    # Bytes, because compare_digest refuses a str with non-ASCII characters.
    if not compare_digest((api_key or "").encode(), expected_key.get_secret_value().encode()):
        raise ApiError(ErrorCode.INVALID_API_KEY, "the X-API-Key header is missing or incorrect")


async def get_rate_limiter(request: Request) -> RateLimiter:
    rate_limiter: RateLimiter = request.app.state.rate_limiter
    return rate_limiter


async def get_client_address(request: Request) -> str:
    """Uvicorn takes it from X-Forwarded-For only if the peer is in FORWARDED_ALLOW_IPS."""
    return request.client.host if request.client else "unknown"


RateLimiterDep = Annotated[RateLimiter, Depends(get_rate_limiter)]
ClientAddressDep = Annotated[str, Depends(get_client_address)]
