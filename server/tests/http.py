from typing import Any

from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient, Response

DIRECTORY_API_KEY = "test-directory-key-0123456789abcdef"
MODERATION_API_KEY = "test-moderation-key-0123456789abcdef"


def create_http_client(app: FastAPI, **options: Any) -> AsyncClient:  # noqa: ANN401
    """Create a client that calls `app` in process. `options` are those of AsyncClient."""
    return AsyncClient(transport=ASGITransport(app), base_url="https://api.example.com", **options)


def get_error(response: Response) -> tuple[int, str | None]:
    """Return the status and the error code, which is None in a success body."""
    return response.status_code, response.json().get("code")


def get_field_errors(response: Response) -> dict[str, str]:
    """Return the field error codes of a 422 response by field path."""
    assert response.status_code == 422, response.text
    return {error["field"]: error["code"] for error in response.json()["fieldErrors"]}


def get_item_values(response: Response, field: str) -> list[Any]:
    """Return `field` of each item in a successful list response."""
    return [item[field] for item in response.raise_for_status().json()["items"]]
