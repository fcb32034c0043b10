"""Oversized and malformed input, sent to an API process that has a memory cap."""

import resource
import sys

import pytest
from httpx import AsyncClient

from tests.http import get_error, get_field_errors
from tests.processes import run_api_process
from tests.waiting import TIMEOUT_SECONDS

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="prlimit is Linux only")

MEBIBYTE = 1024 * 1024
MEMORY_CAP_BYTES = 256 * MEBIBYTE
JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.fixture(scope="module")
async def capped_api(settings):
    with run_api_process(settings) as process:
        resource.prlimit(process.pid, resource.RLIMIT_DATA, (MEMORY_CAP_BYTES, MEMORY_CAP_BYTES))
        async with AsyncClient(
            base_url=process.url, timeout=TIMEOUT_SECONDS, trust_env=False
        ) as http_client:
            yield http_client


async def generate_body(byte_count):
    for _ in range(byte_count // MEBIBYTE):
        yield b" " * MEBIBYTE


@pytest.mark.parametrize(
    "headers", [{"Content-Length": str(MEMORY_CAP_BYTES)}, {}], ids=["declared", "chunked"]
)
async def test_body_as_large_as_memory_cap_returns_413(capped_api, headers):
    response = await capped_api.post(
        "/auth/login", content=generate_body(MEMORY_CAP_BYTES), headers=JSON_HEADERS | headers
    )

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"[" * 100_000 + b"]" * 100_000, id="nested_arrays"),
        pytest.param(b'{"a":' * 40_000 + b"1" + b"}" * 40_000, id="nested_objects"),
        pytest.param(b'{"email":' + b"[" * 800 + b"]" * 800 + b"}", id="nested_field"),
        pytest.param(b'{"email":' + b"9" * 200_000 + b"}", id="long_number"),
        pytest.param(b'{"\\ud800":1}', id="surrogate_key"),
        pytest.param(b'{"email":"\xff"}', id="invalid_utf8"),
        pytest.param(b'{"email":', id="truncated"),
    ],
)
async def test_malformed_json_returns_422(capped_api, content):
    response = await capped_api.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "validation_failed")


async def test_error_response_lists_at_most_100_fields(capped_api):
    payload = {f"f{index}": 0 for index in range(20_000)}

    response = await capped_api.post("/auth/login", json=payload)

    assert len(get_field_errors(response)) == 100
