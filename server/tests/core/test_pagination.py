from base64 import urlsafe_b64encode

import pytest

from foja.models import AppointmentStatus
from tests.calendars import create_block
from tests.factories import create_appointment
from tests.http import get_field_errors


async def list_page_ids(lawyer_api, path, **params):
    """Follow `nextCursor` to the end, and return the item ids of each page."""
    pages = []
    while True:
        body = (await lawyer_api.get(path, params=params)).json()
        pages.append([item["id"] for item in body["items"]])
        if body["nextCursor"] is None:
            return pages
        params["cursor"] = body["nextCursor"]


async def test_ascending_pages_return_tied_rows_once(lawyer_api, session, lawyer):
    blocks = [await create_block(session, lawyer, "09:00", "10:00") for _ in range(5)]
    ids = sorted(str(block.id) for block in blocks)

    pages = await list_page_ids(lawyer_api, "/blocks", limit=2)

    assert pages == [ids[:2], ids[2:4], ids[4:]]


async def test_descending_pages_end_without_empty_page(lawyer_api, session, lawyer):
    status = AppointmentStatus.CANCELED
    appointments = [await create_appointment(session, lawyer, status=status) for _ in range(4)]
    ids = sorted((str(appointment.id) for appointment in appointments), reverse=True)

    pages = await list_page_ids(lawyer_api, "/appointments", status=status, limit=2)

    assert pages == [ids[:2], ids[2:]]


@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({"cursor": "ñ"}, {"cursor": "invalid"}),
        ({"cursor": urlsafe_b64encode(b"[1]").decode()}, {"cursor": "invalid"}),
        ({"limit": 0}, {"limit": "too_small"}),
        ({"limit": 101}, {"limit": "too_large"}),
    ],
)
async def test_list_returns_422_for_invalid_page(lawyer_api, params, expected):
    response = await lawyer_api.get("/appointments", params=params)

    assert get_field_errors(response) == expected
