from foja.body_limit import MAX_JSON_BODY_BYTES
from foja.error_responses import STATUS_BY_ERROR_CODE
from foja.errors import ErrorCode
from tests.http import get_error


def test_every_error_code_has_status():
    assert set(STATUS_BY_ERROR_CODE) == set(ErrorCode)


async def test_unknown_path_returns_404_in_error_format(api):
    response = await api.get("/unknown")

    assert response.status_code == 404
    assert response.json() == {"code": "not_found", "message": "Not Found"}


async def test_unknown_method_returns_405_in_error_format(api):
    response = await api.delete("/ready")

    assert get_error(response) == (405, "method_not_allowed")


async def test_oversized_body_returns_413_in_error_format(api):
    response = await api.post("/auth/login", content=b" " * (MAX_JSON_BODY_BYTES + 1))

    assert get_error(response) == (413, "payload_too_large")
