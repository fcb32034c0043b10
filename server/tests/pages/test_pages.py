import re
from uuid import UUID

import pytest

from foja.main import create_app
from foja.models import Locale
from tests.http import create_http_client, get_error

RECORD_ID = UUID("7d0b5a52-6f0c-4c59-9d55-0c3f6f1f0a11")
# The contents that LFPDPPP art. 15 requires.
REQUIRED_SECTION_IDS = {"controller", "data", "purposes", "limits", "rights", "changes"}


@pytest.mark.parametrize(
    ("target_type", "expected_url"),
    [
        ("appointment", f"foja://appointment/{RECORD_ID}"),
        ("case", f"foja://case/{RECORD_ID}"),
        ("profile", "foja://profile"),
    ],
)
async def test_open_page_links_to_app_without_reading_record(api, target_type, expected_url):
    response = await api.get(f"/open/{target_type}/{RECORD_ID}")

    assert f'href="{expected_url}"' in response.text


async def test_open_page_refuses_id_that_is_not_uuid(api):
    response = await api.get('/open/case/"><script>')

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize("locale", Locale)
async def test_privacy_notice_has_required_sections(api, locale):
    response = await api.get("/privacy", params={"locale": locale})

    assert set(re.findall(r'<h2 id="(\w+)"', response.text)) >= REQUIRED_SECTION_IDS


@pytest.mark.parametrize("locale", Locale)
async def test_privacy_notice_names_configured_operator(settings, clock, locale):
    operator = {
        "operator_name": "Directorio & Asociados",
        "operator_address": "Calle Uno 1, Puebla",
        "privacy_email": "privacidad@example.com",
    }
    api = create_http_client(create_app(settings.model_copy(update=operator), clock))

    response = await api.get("/privacy", params={"locale": locale})

    assert "Directorio &amp; Asociados" in response.text
    assert "Calle Uno 1, Puebla" in response.text
    assert 'href="mailto:privacidad@example.com"' in response.text
