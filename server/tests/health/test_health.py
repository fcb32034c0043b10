import pytest


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "/health"), ("HEAD", "/health"), ("GET", "/ready")]
)
async def test_health_route_returns_204_without_token(api, method, path):
    response = await api.request(method, path)

    assert response.status_code == 204
