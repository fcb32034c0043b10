import unicodedata

import pytest
from sqlalchemy import update

from foja.auth.credentials import IncorrectPasswordError, lock_verified_lawyer, verify_credentials
from foja.auth.passwords import hash_password, verify_password
from foja.models import ApprovalStatus, Lawyer
from tests.auth.factories import EMAIL, PASSWORD, create_account, get_profile, post_login
from tests.clock import NOW
from tests.http import get_error, get_field_errors


async def test_login_returns_access_token_of_account(api, account):
    response = await post_login(api)

    profile = (await get_profile(api, response.json())).json()
    assert profile["id"] == str(account.id)


@pytest.mark.parametrize("approval_status", ApprovalStatus)
async def test_login_returns_approval_status(api, session, approval_status):
    await create_account(session, approval_status=approval_status)

    response = await post_login(api)

    assert response.json()["approvalStatus"] == approval_status


async def test_login_ignores_email_case_and_surrounding_spaces(api, account):
    response = await post_login(api, email="Irene.Solis@Example.com ")

    assert response.status_code == 200


async def test_login_accepts_decomposed_password(api, account):
    response = await post_login(api, password=unicodedata.normalize("NFD", PASSWORD))

    assert response.status_code == 200


@pytest.mark.parametrize("password", ["short", f"{PASSWORD} ", PASSWORD.upper()])
async def test_login_returns_invalid_credentials_when_password_differs(api, account, password):
    response = await post_login(api, password=password)

    assert get_error(response) == (401, "invalid_credentials")


async def test_login_returns_invalid_credentials_when_account_has_no_password(api, session):
    await create_account(session, password_hash=None)

    response = await post_login(api)

    assert get_error(response) == (401, "invalid_credentials")


async def test_login_returns_account_not_found_when_email_is_unknown(api):
    response = await post_login(api)

    assert get_error(response) == (401, "account_not_found")


async def test_login_returns_403_when_deletion_was_requested(api, session):
    await create_account(session, deletion_requested_at=NOW)

    response = await post_login(api)

    assert get_error(response) == (403, "deletion_requested")


async def test_login_returns_422_when_password_contains_nul(api, account):
    response = await post_login(api, password=f"{PASSWORD}\x00")

    assert get_field_errors(response) == {"password": "invalid"}


async def test_verify_password_compares_bytes_beyond_bcrypt_limit():
    password_hash = await hash_password("a" * 72 + "first")

    assert not await verify_password("a" * 72 + "second", password_hash)


async def test_lock_verified_lawyer_fails_when_password_changed_after_verification(
    session, account
):
    credentials = await verify_credentials(session, email=EMAIL, password=PASSWORD)
    await session.execute(update(Lawyer).values(password_hash="changed"))

    with pytest.raises(IncorrectPasswordError):
        await lock_verified_lawyer(session, credentials=credentials)
