from datetime import timedelta

import jwt
import pytest

from foja.auth.tokens import load_signing_key
from foja.models import ApprovalStatus
from tests.auth.factories import build_bearer_header, get_profile
from tests.http import MODERATION_API_KEY, get_error


def read_claims(tokens):
    return jwt.decode(tokens["accessToken"], options={"verify_signature": False})


@pytest.mark.parametrize("authorization", [b"", b"Bearer", b"Bearer a.b.c", b"Bearer \xf1"])
async def test_request_returns_401_when_authorization_is_malformed(api, authorization):
    response = await api.get("/me", headers={"Authorization": authorization})

    assert get_error(response) == (401, "invalid_token")


async def test_access_token_expires_after_15_minutes(api, tokens, clock):
    clock.advance_time(timedelta(minutes=15))

    response = await get_profile(api, tokens)

    assert get_error(response) == (401, "invalid_token")


async def test_refresh_token_is_not_accepted_as_access_token(api, tokens):
    response = await api.get("/me", headers=build_bearer_header(tokens["refreshToken"]))

    assert get_error(response) == (401, "invalid_token")


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("x" * 32, "HS256"), "HS256"), (None, "none")]
)
async def test_request_returns_401_when_signature_is_not_ours(api, tokens, key, algorithm):
    access_token = jwt.encode(read_claims(tokens), key, algorithm)

    response = await api.get("/me", headers=build_bearer_header(access_token))

    assert get_error(response) == (401, "invalid_token")


@pytest.mark.parametrize("claim", ["exp", "sub", "sid", "aud"])
async def test_request_returns_401_when_claim_is_missing(api, tokens, settings, claim):
    claims = read_claims(tokens)
    del claims[claim]
    access_token = jwt.encode(claims, load_signing_key(settings.jwt_secret))

    response = await api.get("/me", headers=build_bearer_header(access_token))

    assert get_error(response) == (401, "invalid_token")


@pytest.mark.parametrize("approval_status", [ApprovalStatus.PENDING, ApprovalStatus.REJECTED])
async def test_request_returns_403_when_approval_was_lost_after_login(
    lawyer_api, lawyer, session, approval_status
):
    lawyer.approval_status = approval_status
    await session.flush()

    response = await lawyer_api.patch("/me", json={"version": 1})

    assert get_error(response) == (403, "lawyer_not_approved")


@pytest.mark.parametrize("api_key", ["", MODERATION_API_KEY, b"\xf1"])
async def test_directory_route_returns_401_when_api_key_differs(api, api_key):
    response = await api.get("/directory/lawyers", headers={"X-API-Key": api_key})

    assert get_error(response) == (401, "invalid_api_key")
