"""Signed access and refresh tokens."""

import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum, auto
from functools import cache
from hashlib import sha256
from uuid import UUID

import jwt
from pydantic import SecretStr

from foja.errors import ApiError, ErrorCode

ALGORITHM = "HS256"
SESSION_IDLE_TIMEOUT = timedelta(days=60)


class TokenType(StrEnum):
    ACCESS = auto()
    REFRESH = auto()


TOKEN_LIFETIMES = {TokenType.ACCESS: timedelta(minutes=15), TokenType.REFRESH: SESSION_IDLE_TIMEOUT}


@dataclass(frozen=True)
class TokenClaims:
    lawyer_id: UUID
    session_id: UUID
    # In a rotated refresh token, the hash of the token that it replaces.
    predecessor_hash: str | None = None


class InvalidTokenError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.INVALID_TOKEN, message, headers={"WWW-Authenticate": "Bearer"})


@cache
def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)


def encode_token(
    token_type: TokenType, claims: TokenClaims, *, secret: SecretStr, now: datetime
) -> str:
    payload = {
        "aud": token_type,
        "sub": str(claims.lawyer_id),
        "sid": str(claims.session_id),
        "predecessor": claims.predecessor_hash,
        "exp": now + TOKEN_LIFETIMES[token_type],
        "jti": secrets.token_urlsafe(16),
    }
    return jwt.encode(payload, load_signing_key(secret), ALGORITHM)


def decode_token(
    token_type: TokenType, token: str, *, secret: SecretStr, now: datetime
) -> TokenClaims:
    try:
        payload = jwt.decode(
            token,
            load_signing_key(secret),
            algorithms=[ALGORITHM],
            audience=token_type,
            # PyJWT would compare `exp` with the system clock instead of `now`.
            options={"require": ["exp", "sub", "sid"], "verify_exp": False},
        )
        claims = TokenClaims(UUID(payload["sub"]), UUID(payload["sid"]), payload.get("predecessor"))
    except (jwt.InvalidTokenError, ValueError) as error:
        raise InvalidTokenError(f"{token_type} token is invalid") from error
    if payload["exp"] <= now.timestamp():
        raise InvalidTokenError(f"{token_type} token has expired")
    return claims


def hash_token(token: str) -> str:
    """Return the value to store for a high-entropy `token`."""
    return sha256(token.encode()).hexdigest()
