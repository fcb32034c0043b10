import pytest
from pydantic import ValidationError

from foja.settings import Settings


def build_settings(settings, **overrides):
    return Settings(**settings.model_dump() | overrides)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("database_url", "mysql://localhost/foja"),
        ("jwt_secret", "a" * 31),
        ("directory_api_key", ""),
        ("public_base_url", "http://api.example.com"),
        ("directory_base_url", "directory.example.com"),
    ],
)
def test_settings_name_invalid_value(settings, name, value):
    with pytest.raises(ValidationError, match=name):
        build_settings(settings, **{name: value})


@pytest.mark.parametrize(
    ("url", "expected"),
    [
        ("https://api.example.com/", "https://api.example.com"),
        ("http://localhost:8000", "http://localhost:8000"),
    ],
)
def test_settings_accept_base_url(settings, url, expected):
    assert build_settings(settings, public_base_url=url).public_base_url == expected


def test_settings_error_does_not_print_secret(settings):
    with pytest.raises(ValidationError) as error:
        build_settings(settings, jwt_secret="short-secret")

    assert "short-secret" not in str(error.value)
