import pytest

from tests.auth.factories import PASSWORD, create_lawyer_client, get_profile, post_login
from tests.http import get_error, get_field_errors

NEW_PASSWORD = "una frase más larga"


@pytest.fixture
async def account_api(app, session, account):
    return await create_lawyer_client(app, session, account)


async def post_password(account_api, **overrides):
    payload = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
    return await account_api.post("/me/password", json=payload | overrides)


@pytest.mark.parametrize(("password", "expected_status"), [(NEW_PASSWORD, 200), (PASSWORD, 401)])
async def test_only_new_password_signs_in(api, account_api, password, expected_status):
    await post_password(account_api)

    assert (await post_login(api, password=password)).status_code == expected_status


async def test_change_password_revokes_only_other_sessions(api, account_api, tokens):
    await post_password(account_api)

    assert get_error(await get_profile(api, tokens)) == (401, "invalid_token")
    assert (await account_api.get("/me")).status_code == 200


async def test_change_password_mails_lawyer(account_api, send_outbox):
    await post_password(account_api)

    assert [mail.subject for mail in await send_outbox()] == ["Tu contraseña de Foja cambió"]


@pytest.mark.parametrize(
    ("field", "expected_code"),
    [("currentPassword", "incorrect_password"), ("newPassword", "too_short")],
)
async def test_change_password_reports_invalid_field(account_api, field, expected_code):
    response = await post_password(account_api, **{field: "corta"})

    assert get_field_errors(response) == {field: expected_code}
