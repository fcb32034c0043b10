import json
import sys

import pytest
from httpx import AsyncClient

from foja.logs import format_exception
from tests.auth.factories import EMAIL, build_bearer_header, post_login
from tests.processes import run_api_process
from tests.waiting import TIMEOUT_SECONDS


async def test_api_process_logs_json_with_request_id_and_no_personal_data(settings, account, capfd):
    with run_api_process(settings) as process:
        async with AsyncClient(
            base_url=process.url, timeout=TIMEOUT_SECONDS, trust_env=False
        ) as api:
            access_token = (await post_login(api)).json()["accessToken"]
            await api.get("/clients?query=secret-name", headers=build_bearer_header(access_token))
            await api.get("/auth/reset?token=secret-token", headers={"X-Request-ID": "reset-1"})
            await api.get(f"/calendar-feeds/{account.id}/secret-signature.ics")
            # A request is logged after its response, so this one flushes the previous line.
            await api.get("/health")

    stdout, stderr = capfd.readouterr()
    entries = [json.loads(line) for line in stdout.splitlines()]
    assert [entry["route"] for entry in entries if entry["request_id"] == "reset-1"] == [
        "/auth/reset"
    ]
    assert [text for text in ("secret-", EMAIL, access_token) if text in stdout + stderr] == []


def test_logged_exception_has_types_and_stack_but_no_message():
    try:
        raise RuntimeError(EMAIL) from ValueError(EMAIL)
    except RuntimeError:
        chain = format_exception(sys.exc_info())

    assert [error["type"] for error in chain] == ["RuntimeError", "ValueError"]
    assert __file__ in chain[0]["stack"][0]
    assert EMAIL not in json.dumps(chain)


@pytest.mark.parametrize(("request_id", "is_kept"), [("proxy-1", True), ('a" b', False)])
async def test_response_keeps_only_well_formed_request_id(api, request_id, is_kept):
    response = await api.get("/health", headers={"X-Request-ID": request_id})

    assert (response.headers["X-Request-ID"] == request_id) is is_kept
