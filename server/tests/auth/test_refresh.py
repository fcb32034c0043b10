import asyncio
from datetime import timedelta
from hashlib import sha256

import pytest
from sqlalchemy import select

from foja.models import AuthSession
from tests.auth.factories import get_profile, post_refresh
from tests.http import get_error


async def test_refresh_replaces_expired_access_token(api, tokens, clock):
    clock.advance_time(timedelta(hours=1))

    response = await post_refresh(api, tokens)

    assert (await get_profile(api, response.json())).status_code == 200


async def test_refresh_rotates_refresh_token(api, tokens):
    response = await post_refresh(api, tokens)

    assert response.json()["refreshToken"] != tokens["refreshToken"]


async def test_session_stores_only_hash_of_refresh_token(tokens, session):
    stored_value = await session.scalar(select(AuthSession.refresh_token_hash))

    assert stored_value == sha256(tokens["refreshToken"].encode()).hexdigest()


async def test_refresh_accepts_previous_token_after_lost_response(api, tokens):
    second_tokens = (await post_refresh(api, tokens)).json()
    await post_refresh(api, second_tokens)

    response = await post_refresh(api, second_tokens)

    assert response.status_code == 200


@pytest.mark.parametrize("kept_index", [0, 1])
async def test_refresh_accepts_either_result_of_concurrent_refreshes(api, tokens, kept_index):
    responses = await asyncio.gather(post_refresh(api, tokens), post_refresh(api, tokens))

    response = await post_refresh(api, responses[kept_index].json())

    assert response.status_code == 200


async def test_refresh_revokes_session_when_token_is_reused_after_successor(api, tokens):
    second_tokens = (await post_refresh(api, tokens)).json()
    third_tokens = (await post_refresh(api, second_tokens)).json()

    response = await post_refresh(api, tokens)

    assert get_error(response) == (401, "invalid_token")
    assert get_error(await get_profile(api, third_tokens)) == (401, "invalid_token")


async def test_refresh_returns_401_after_60_idle_days(api, tokens, clock):
    clock.advance_time(timedelta(days=60))

    response = await post_refresh(api, tokens)

    assert get_error(response) == (401, "invalid_token")


async def test_refresh_restarts_idle_period(api, tokens, clock):
    clock.advance_time(timedelta(days=59))
    second_tokens = (await post_refresh(api, tokens)).json()
    clock.advance_time(timedelta(days=59))

    response = await post_refresh(api, second_tokens)

    assert response.status_code == 200


async def test_refresh_refuses_access_token_and_keeps_session(api, tokens):
    response = await post_refresh(api, {"refreshToken": tokens["accessToken"]})

    assert get_error(response) == (401, "invalid_token")
    assert (await get_profile(api, tokens)).status_code == 200
