import pytest
from PIL import Image
from PIL.PngImagePlugin import PngInfo

from foja.photos.router import MAX_PHOTO_BYTES
from tests.http import get_error, get_field_errors
from tests.photos.images import PNG, encode_image, post_photo

NOISE_IMAGE = Image.effect_noise((64, 64), 50)


@pytest.fixture
async def photo_url(lawyer_api):
    return (await post_photo(lawyer_api)).json()["photoUrl"]


async def test_photo_url_serves_jpeg_without_credentials(api, photo_url):
    response = await api.get(photo_url)

    assert (response.status_code, response.headers["Content-Type"]) == (200, "image/jpeg")


async def test_upload_replaces_previous_photo_and_its_url(api, lawyer_api, photo_url):
    new_photo_url = (await post_photo(lawyer_api)).json()["photoUrl"]

    assert (await api.get(new_photo_url)).status_code == 200
    assert get_error(await api.get(photo_url)) == (404, "not_found")


async def test_upload_does_not_conflict_with_profile_edit(lawyer_api, photo_url):
    response = await lawyer_api.patch("/me", json={"version": 1, "city": "Puebla"})

    assert response.json()["photoUrl"] == photo_url


async def test_delete_photo_removes_it(api, lawyer_api, photo_url):
    response = await lawyer_api.delete("/me/photo")

    assert response.json()["photoUrl"] is None
    assert get_error(await api.get(photo_url)) == (404, "not_found")


async def test_delete_photo_keeps_other_lawyers_photo(api, other_lawyer_api, photo_url):
    await other_lawyer_api.delete("/me/photo")

    assert (await api.get(photo_url)).status_code == 200


async def test_photo_is_hidden_after_deletion_request(api, lawyer_api, photo_url):
    await lawyer_api.post("/me/deletion-request")

    assert get_error(await api.get(photo_url)) == (404, "not_found")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg/>", id="SVG"),
        pytest.param(encode_image(NOISE_IMAGE, "WEBP"), id="WebP"),
        pytest.param(encode_image(NOISE_IMAGE, "JPEG")[:1000], id="truncated JPEG"),
        pytest.param(encode_image(NOISE_IMAGE, "PNG")[:1000], id="truncated PNG"),
    ],
)
async def test_upload_refuses_other_content_and_keeps_photo(lawyer_api, photo_url, content):
    response = await post_photo(lawyer_api, content)

    assert get_field_errors(response) == {"file": "invalid_image"}
    assert (await lawyer_api.get("/me")).json()["photoUrl"] == photo_url


@pytest.mark.parametrize("size", [(4097, 4096), (1, 16_385), (16_385, 1)])
async def test_upload_refuses_too_many_pixels(lawyer_api, size):
    response = await post_photo(lawyer_api, encode_image(Image.new("1", size), "PNG"))

    assert get_field_errors(response) == {"file": "too_large"}


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(MAX_PHOTO_BYTES, 200), (MAX_PHOTO_BYTES + 1, 413)]
)
async def test_upload_limits_file_size(lawyer_api, byte_count, expected_status):
    response = await post_photo(lawyer_api, PNG.ljust(byte_count, b"\0"))

    assert response.status_code == expected_status


async def test_upload_refuses_text_chunks_that_inflate_beyond_limit(lawyer_api):
    text_chunks = PngInfo()
    for index in range(3):
        text_chunks.add_text(f"comment {index}", "a" * 1_000_000, zip=True)

    response = await post_photo(lawyer_api, encode_image(NOISE_IMAGE, "PNG", pnginfo=text_chunks))

    assert get_field_errors(response) == {"file": "invalid_image"}
