from fastapi import FastAPI
from httpx import AsyncClient, Request, Response
from passlib.hash import bcrypt_sha256
from sqlalchemy.ext.asyncio import AsyncSession

from foja.auth.tokens import TokenClaims, TokenType, encode_token
from foja.models import AuthSession, Lawyer
from tests.clock import NOW
from tests.factories import create_lawyer, insert_record
from tests.http import create_http_client

EMAIL = "irene.solis@example.com"
PASSWORD = "contraseña de prueba"
# The lowest cost keeps the tests fast.
PASSWORD_HASH = bcrypt_sha256.using(rounds=4).hash(PASSWORD)


async def create_account(session: AsyncSession, **overrides: object) -> Lawyer:
    """Insert a lawyer who signs in with EMAIL and PASSWORD."""
    values = {"email": EMAIL, "password_hash": PASSWORD_HASH}
    return await create_lawyer(session, **values | overrides)


async def create_auth_session(
    session: AsyncSession, lawyer: Lawyer, **overrides: object
) -> AuthSession:
    values = {
        "lawyer_id": lawyer.id,
        "refresh_token_hash": "unused",
        "created_at": NOW,
        "last_used_at": NOW,
    }
    return await insert_record(session, AuthSession(**values | overrides))


def create_access_token(app: FastAPI, auth_session: AuthSession) -> str:
    return encode_token(
        TokenType.ACCESS,
        TokenClaims(auth_session.lawyer_id, auth_session.id),
        secret=app.state.settings.jwt_secret,
        now=app.state.clock.now(),
    )


async def create_lawyer_client(app: FastAPI, session: AsyncSession, lawyer: Lawyer) -> AsyncClient:
    """Create a client that stays signed in as `lawyer`, however far a test moves the clock."""
    auth_session = await create_auth_session(session, lawyer)

    def add_access_token(request: Request) -> Request:
        request.headers.update(build_bearer_header(create_access_token(app, auth_session)))
        return request

    return create_http_client(app, auth=add_access_token)


def build_bearer_header(access_token: str) -> dict[str, str]:
    return {"Authorization": f"Bearer {access_token}"}


async def post_login(api: AsyncClient, **overrides: str) -> Response:
    return await api.post("/auth/login", json={"email": EMAIL, "password": PASSWORD} | overrides)


async def post_refresh(api: AsyncClient, tokens: dict[str, str]) -> Response:
    return await api.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


async def get_profile(api: AsyncClient, tokens: dict[str, str]) -> Response:
    return await api.get("/me", headers=build_bearer_header(tokens["accessToken"]))
