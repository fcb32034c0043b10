from datetime import timedelta
from uuid import uuid4

import pytest

from foja.models import ApprovalStatus, NotificationType
from tests.clock import NOW, format_instant
from tests.http import get_error
from tests.notifications.factories import insert_notification

SINGLE_NOTIFICATION_ROUTES = [
    ("GET", ""),
    ("POST", "/read"),
    ("POST", "/acknowledge"),
    ("DELETE", ""),
]


@pytest.fixture
async def notification(session, lawyer):
    return await insert_notification(session, lawyer)


async def get_page(lawyer_api, **params):
    return (await lawyer_api.get("/notifications", params=params)).json()


def list_titles(page):
    return [item["title"] for item in page["items"]]


async def test_list_notifications_pages_newest_first(lawyer_api, session, lawyer):
    for minute in range(3):
        created_at = NOW + timedelta(minutes=minute)
        await insert_notification(session, lawyer, title=str(minute), created_at=created_at)

    first_page = await get_page(lawyer_api, limit=2)
    second_page = await get_page(lawyer_api, limit=2, cursor=first_page["nextCursor"])

    assert (list_titles(first_page), list_titles(second_page)) == (["2", "1"], ["0"])


async def test_unread_count_includes_notifications_beyond_page(lawyer_api, session, lawyer):
    for read_at in (None, None, NOW):
        await insert_notification(session, lawyer, read_at=read_at)

    page = await get_page(lawyer_api, limit=1)

    assert page["unreadCount"] == 2


async def test_list_notifications_excludes_other_lawyers(other_lawyer_api, notification):
    assert await get_page(other_lawyer_api) == {"items": [], "nextCursor": None, "unreadCount": 0}


@pytest.mark.parametrize(("is_delivered", "expected"), [(True, ["shown"]), (False, ["new"])])
async def test_list_notifications_filters_by_delivery(
    lawyer_api, session, lawyer, is_delivered, expected
):
    await insert_notification(session, lawyer, title="new")
    await insert_notification(session, lawyer, title="shown", delivered_at=NOW)

    assert list_titles(await get_page(lawyer_api, isDelivered=is_delivered)) == expected


async def test_unapproved_lawyer_lists_only_approval_changes(
    lawyer_api, session, lawyer, notification
):
    lawyer.approval_status = ApprovalStatus.PENDING
    await insert_notification(
        session, lawyer, type=NotificationType.APPROVAL_CHANGED, title="approval"
    )

    page = await get_page(lawyer_api)

    assert (list_titles(page), page["unreadCount"]) == (["approval"], 1)


async def test_acknowledge_marks_delivered_but_not_read(lawyer_api, notification):
    item = (await lawyer_api.post(f"/notifications/{notification.id}/acknowledge")).json()

    assert (item["deliveredAt"], item["readAt"]) == (format_instant(NOW), None)


async def test_read_marks_read_and_delivered(lawyer_api, notification):
    item = (await lawyer_api.post(f"/notifications/{notification.id}/read")).json()

    assert item["readAt"] == item["deliveredAt"] == format_instant(NOW)


async def test_repeated_read_keeps_first_time(lawyer_api, notification, clock):
    await lawyer_api.post(f"/notifications/{notification.id}/read")
    clock.advance_time(timedelta(hours=1))

    response = await lawyer_api.post(f"/notifications/{notification.id}/read")

    assert response.json()["readAt"] == format_instant(NOW)


async def test_read_all_affects_only_own_notifications(
    lawyer_api, other_lawyer_api, session, other_lawyer, notification
):
    await insert_notification(session, other_lawyer)

    await lawyer_api.post("/notifications/read-all")

    assert (await get_page(lawyer_api))["unreadCount"] == 0
    assert (await get_page(other_lawyer_api))["unreadCount"] == 1


async def test_delete_removes_only_that_notification(lawyer_api, session, lawyer, notification):
    await insert_notification(session, lawyer, title="kept")

    await lawyer_api.delete(f"/notifications/{notification.id}")

    assert list_titles(await get_page(lawyer_api)) == ["kept"]


@pytest.mark.parametrize(("method", "suffix"), SINGLE_NOTIFICATION_ROUTES)
async def test_route_returns_404_when_notification_is_missing(lawyer_api, method, suffix):
    response = await lawyer_api.request(method, f"/notifications/{uuid4()}{suffix}")

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(("method", "suffix"), SINGLE_NOTIFICATION_ROUTES)
async def test_route_returns_404_for_other_lawyers_notification(
    other_lawyer_api, notification, method, suffix
):
    response = await other_lawyer_api.request(method, f"/notifications/{notification.id}{suffix}")

    assert get_error(response) == (404, "not_found")
