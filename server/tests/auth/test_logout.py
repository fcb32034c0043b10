from tests.auth.factories import build_bearer_header, get_profile, post_login, post_refresh
from tests.http import get_error


async def test_logout_revokes_session_of_refresh_token(api, tokens):
    await api.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})

    assert get_error(await get_profile(api, tokens)) == (401, "invalid_token")


async def test_logout_without_body_revokes_session_of_bearer_token(api, tokens):
    await api.post("/auth/logout", headers=build_bearer_header(tokens["accessToken"]))

    assert get_error(await post_refresh(api, tokens)) == (401, "invalid_token")


async def test_logout_keeps_other_sessions(api, tokens):
    other_tokens = (await post_login(api)).json()

    await api.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})

    assert (await get_profile(api, other_tokens)).status_code == 200


async def test_logout_can_be_repeated(api, tokens):
    await api.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})

    response = await api.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})

    assert response.status_code == 204
