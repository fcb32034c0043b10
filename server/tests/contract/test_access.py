"""Access control on every operation. A new route is covered as soon as it is in OpenAPI."""

from collections import defaultdict
from datetime import timedelta
from uuid import uuid4

import pytest

from foja.models import ApprovalStatus
from tests.auth.factories import build_bearer_header, create_access_token, create_auth_session
from tests.contract.operations import LAWYER_OPERATIONS, OPERATIONS
from tests.databases import dump_rows
from tests.http import DIRECTORY_API_KEY, MODERATION_API_KEY, get_error

PUBLIC_OPERATION_IDS = {
    "check_health",
    "check_readiness",
    "login",
    "refresh_tokens",
    "recover_password",
    "show_reset_form",
    "submit_reset_form",
    "get_photo",
    "open_in_app",
    "show_privacy_notice",
    "download_calendar_feed",
}
UNAPPROVED_OPERATION_IDS = {
    "get_profile",
    "logout",
    "register_device",
    "request_deletion",
    "list_notifications",
    "get_notification",
    "mark_notification_read",
    "mark_all_notifications_read",
    "acknowledge_notification",
    "delete_notification",
}
KEY_SCHEME_BY_PATH_PREFIX = {"directory": "DirectoryKey", "moderation": "ModerationKey"}
WRONG_KEY_BY_SCHEME = {"DirectoryKey": MODERATION_API_KEY, "ModerationKey": DIRECTORY_API_KEY}

MISSING_ID = str(uuid4())
MISSING_IDS = defaultdict(lambda: MISSING_ID)

KEY_OPERATIONS = [item for item in OPERATIONS if item.security_schemes & set(WRONG_KEY_BY_SCHEME)]
APPROVED_OPERATIONS = [
    item for item in LAWYER_OPERATIONS if str(item) not in UNAPPROVED_OPERATION_IDS
]
LIST_OPERATIONS = [
    item for item in LAWYER_OPERATIONS if item.method == "GET" and "{" not in item.path
]
LAWYER_ID_INPUTS = [(item, name) for item in LAWYER_OPERATIONS for name in item.id_names]


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
def test_operation_declares_expected_security(operation):
    scheme = KEY_SCHEME_BY_PATH_PREFIX.get(operation.path.split("/")[1], "AccessToken")
    expected = set() if str(operation) in PUBLIC_OPERATION_IDS else {scheme}

    assert operation.security_schemes == expected


@pytest.fixture
async def invalid_credentials(app, session, lawyer, clock):
    """Request headers that must not authenticate a lawyer, by name."""
    expired_token = create_access_token(app, await create_auth_session(session, lawyer))
    clock.advance_time(timedelta(minutes=16))
    revoked_session = await create_auth_session(session, lawyer)
    revoked_token = create_access_token(app, revoked_session)
    await session.delete(revoked_session)
    await session.flush()
    return {
        "no_token": {},
        "expired_token": build_bearer_header(expired_token),
        "revoked_session": build_bearer_header(revoked_token),
        "api_key": {"X-API-Key": MODERATION_API_KEY},
    }


@pytest.mark.parametrize("operation", LAWYER_OPERATIONS, ids=str)
async def test_invalid_credentials_return_401(api, invalid_credentials, operation):
    errors = {}
    for name, headers in invalid_credentials.items():
        api.headers = headers
        errors[name] = get_error(await operation.send_request(api, MISSING_IDS))

    assert errors == dict.fromkeys(invalid_credentials, (401, "invalid_token"))


@pytest.mark.parametrize("status", [ApprovalStatus.PENDING, ApprovalStatus.REJECTED])
@pytest.mark.parametrize("operation", APPROVED_OPERATIONS, ids=str)
async def test_unapproved_lawyer_gets_403(lawyer_api, session, lawyer, operation, status):
    lawyer.approval_status = status
    await session.flush()

    response = await operation.send_request(lawyer_api, MISSING_IDS)

    assert get_error(response) == (403, "lawyer_not_approved")


@pytest.mark.parametrize(
    "operation", [item for item in LAWYER_OPERATIONS if item not in APPROVED_OPERATIONS], ids=str
)
async def test_unapproved_lawyer_gets_no_client_data(
    lawyer_api, session, lawyer, own_ids, operation
):
    lawyer.approval_status = ApprovalStatus.PENDING
    await session.flush()

    response = await operation.send_request(lawyer_api, own_ids)

    assert response.status_code != 403
    assert "Rosa Elena" not in response.text


@pytest.mark.parametrize("operation", KEY_OPERATIONS, ids=str)
async def test_wrong_api_key_returns_401(api, operation):
    (scheme,) = operation.security_schemes
    api.headers["X-API-Key"] = WRONG_KEY_BY_SCHEME[scheme]

    response = await operation.send_request(api, MISSING_IDS)

    assert get_error(response) == (401, "invalid_api_key")


@pytest.mark.parametrize("operation", KEY_OPERATIONS, ids=str)
async def test_access_token_does_not_replace_api_key(lawyer_api, operation):
    response = await operation.send_request(lawyer_api, MISSING_IDS)

    assert get_error(response) == (401, "invalid_api_key")


@pytest.mark.parametrize("operation", [item for item in KEY_OPERATIONS if item.id_names], ids=str)
async def test_key_route_returns_404_for_missing_record(directory_api, moderation_api, operation):
    http_client = directory_api if "DirectoryKey" in operation.security_schemes else moderation_api

    response = await operation.send_request(http_client, MISSING_IDS)

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(("operation", "id_name"), LAWYER_ID_INPUTS, ids=str)
async def test_another_lawyers_id_is_treated_as_missing(
    lawyer_api, engine, own_ids, other_ids, operation, id_name
):
    other_id = other_ids[id_name]
    rows_before = await dump_rows(engine)
    missing = await operation.send_request(lawyer_api, own_ids | {id_name: MISSING_ID}, id_name)

    response = await operation.send_request(lawyer_api, own_ids | {id_name: other_id}, id_name)

    assert get_error(response) == (404, "not_found")
    assert response.text == missing.text.replace(MISSING_ID, other_id)
    assert await dump_rows(engine) == rows_before


@pytest.mark.parametrize("operation", LIST_OPERATIONS, ids=str)
async def test_list_has_no_record_of_another_lawyer(lawyer_api, other_ids, operation):
    response = await operation.send_request(lawyer_api, {})

    assert response.status_code == 200
    assert [text for text in [*other_ids.values(), "Rosa Elena"] if text in response.text] == []
