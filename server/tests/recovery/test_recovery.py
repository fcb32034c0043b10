import asyncio
import re
from datetime import timedelta

import pytest
from sqlalchemy import select

from foja.auth.tokens import hash_token
from foja.models import Locale, PasswordResetToken
from foja.recovery.service import MAX_VALID_LINKS
from tests.auth.factories import EMAIL, create_account, get_profile, post_login
from tests.clock import NOW
from tests.http import get_error
from tests.lawyers.factories import build_registration

NEW_PASSWORD = " otra contraseña & más "
LINK_PATTERN = re.compile(r"https://api\.example\.com/auth/reset\?token=([\w-]+)")


async def post_recover(api, email=EMAIL):
    return await api.post("/auth/recover", json={"email": email})


async def post_reset(api, token, **overrides):
    form = {"token": token, "password": NEW_PASSWORD, "confirmation": NEW_PASSWORD}
    return await api.post("/auth/reset", data=form | overrides)


@pytest.fixture
async def reset_token(api, account, send_outbox):
    await post_recover(api)
    [mail] = await send_outbox()
    return LINK_PATTERN.search(mail.text)[1]


@pytest.fixture
async def invitation_token(directory_api, send_outbox):
    await directory_api.post("/directory/lawyers", json=build_registration())
    [mail] = await send_outbox()
    return LINK_PATTERN.search(mail.text)[1]


async def test_recover_ignores_email_case_and_surrounding_spaces(api, account, send_outbox):
    await post_recover(api, "Irene.Solis@Example.com ")

    assert [mail.recipient for mail in await send_outbox()] == [EMAIL]


@pytest.mark.parametrize("email", [EMAIL, "unknown@example.com"])
async def test_recover_gives_same_answer_for_known_and_unknown_email(api, account, email):
    response = await post_recover(api, email)

    assert (response.status_code, response.content) == (202, b"")


async def test_recover_mails_nothing_after_deletion_request(api, session, send_outbox):
    await create_account(session, deletion_requested_at=NOW)

    await post_recover(api)

    assert await send_outbox() == []


async def test_recover_limits_number_of_valid_links(api, account, send_outbox):
    for _ in range(MAX_VALID_LINKS + 1):
        await post_recover(api)

    assert len(await send_outbox()) == MAX_VALID_LINKS


async def test_recovery_mail_is_in_lawyer_locale(api, session, send_outbox):
    await create_account(session, locale=Locale.EN)

    await post_recover(api)

    assert [mail.subject for mail in await send_outbox()] == ["Reset your Foja password"]


async def test_only_hash_of_reset_token_is_stored(session, reset_token):
    assert await session.scalar(select(PasswordResetToken.token_hash)) == hash_token(reset_token)


async def test_reset_sets_password(api, reset_token):
    await post_reset(api, reset_token)

    assert (await post_login(api, password=NEW_PASSWORD)).status_code == 200


async def test_reset_revokes_every_session(api, tokens, reset_token):
    await post_reset(api, reset_token)

    assert get_error(await get_profile(api, tokens)) == (401, "invalid_token")


async def test_link_still_works_after_mail_scanner_opened_it(api, reset_token):
    await api.get("/auth/reset", params={"token": reset_token})

    response = await post_reset(api, reset_token)

    assert response.status_code == 200


async def test_link_still_works_after_another_recovery_request(api, reset_token):
    await post_recover(api)

    response = await api.get("/auth/reset", params={"token": reset_token})

    assert response.status_code == 200


async def test_link_is_consumed_by_only_one_of_two_concurrent_submissions(api, reset_token):
    responses = await asyncio.gather(post_reset(api, reset_token), post_reset(api, reset_token))

    assert sorted(response.status_code for response in responses) == [200, 404]


async def test_recovery_link_expires_after_30_minutes(api, reset_token, clock):
    clock.advance_time(timedelta(minutes=30))

    response = await post_reset(api, reset_token)

    assert response.status_code == 404
    assert "Este enlace ya no sirve" in response.text


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"password": "corta"}, "Usa entre 10 y 128 caracteres"),
        ({"password": "a" * 129}, "Usa entre 10 y 128 caracteres"),
        ({"confirmation": "otra distinta"}, "Las contraseñas no coinciden"),
    ],
)
async def test_invalid_form_is_shown_again_with_its_token(
    api, reset_token, fields, expected_message
):
    response = await post_reset(api, reset_token, **fields)

    assert response.status_code == 422
    assert expected_message in response.text
    assert f'name="token" value="{reset_token}"' in response.text


async def test_reset_page_is_neither_cached_nor_sent_as_referrer(api, reset_token):
    response = await api.get("/auth/reset", params={"token": reset_token})

    assert response.headers["Cache-Control"] == "no-store"
    assert response.headers["Referrer-Policy"] == "no-referrer"


async def test_invitation_link_sets_first_password_within_7_days(api, invitation_token, clock):
    clock.advance_time(timedelta(days=6, hours=23))

    await post_reset(api, invitation_token)

    assert (await post_login(api, password=NEW_PASSWORD)).status_code == 200


async def test_invitation_link_expires_after_7_days(api, invitation_token, clock):
    clock.advance_time(timedelta(days=7))

    response = await api.get("/auth/reset", params={"token": invitation_token})

    assert response.status_code == 404
