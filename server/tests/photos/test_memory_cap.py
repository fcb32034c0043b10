"""Uploads that are built to exhaust memory, sent to a real API process with a memory limit."""

import asyncio
import resource
import sys

import pytest
from httpx import AsyncClient
from PIL import Image

from tests.auth.factories import build_bearer_header, post_login
from tests.http import get_error, get_field_errors
from tests.photos.images import encode_image, post_photo
from tests.processes import run_api_process
from tests.waiting import TIMEOUT_SECONDS

MIB = 1024 * 1024
MEMORY_CAP_BYTES = 400 * MIB

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="prlimit exists only on Linux")


@pytest.fixture(scope="module")
def capped_process(settings):
    with run_api_process(settings) as process:
        resource.prlimit(process.pid, resource.RLIMIT_DATA, (MEMORY_CAP_BYTES, MEMORY_CAP_BYTES))
        yield process


@pytest.fixture
async def capped_api(capped_process, account):
    async with AsyncClient(
        base_url=capped_process.url, timeout=TIMEOUT_SECONDS, trust_env=False
    ) as http_client:
        access_token = (await post_login(http_client)).json()["accessToken"]
        http_client.headers.update(build_bearer_header(access_token))
        yield http_client


# Pillow's own limit lies between the two sizes. As RGB, the smaller one takes 645 MiB.
@pytest.mark.parametrize("side_pixels", [13_000, 14_000])
async def test_pixel_bomb_is_refused(capped_api, side_pixels):
    upload = encode_image(Image.new("1", (side_pixels, side_pixels)), "PNG")

    response = await post_photo(capped_api, upload)

    assert get_field_errors(response) == {"file": "too_large"}


async def test_concurrent_uploads_of_largest_image_succeed(capped_api):
    upload = encode_image(Image.new("RGBA", (4096, 4096)), "PNG", compress_level=1)

    responses = await asyncio.gather(*(post_photo(capped_api, upload) for _ in range(4)))

    assert [response.status_code for response in responses] == [200] * 4


async def test_chunked_upload_larger_than_cap_is_refused(capped_api):
    async def generate_body():
        yield b'--a\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
        for _ in range(MEMORY_CAP_BYTES // MIB + 1):
            yield bytes(MIB)

    response = await capped_api.post(
        "/me/photo",
        content=generate_body(),
        headers={"Content-Type": "multipart/form-data; boundary=a"},
    )

    assert get_error(response) == (413, "payload_too_large")
