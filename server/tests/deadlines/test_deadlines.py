from uuid import uuid4

import pytest

from tests.clock import NOW, format_instant
from tests.deadlines.factories import build_calculation, post_deadline
from tests.factories import create_case
from tests.http import get_error


@pytest.fixture
async def deadline_path(lawyer_api, case):
    response = await post_deadline(lawyer_api, case, calculation=build_calculation())
    return f"/deadlines/{response.json()['id']}"


async def test_create_deadline_stores_the_confirmed_date(lawyer_api, case):
    values = {"dueDate": "2027-02-12", "calculation": build_calculation()}

    response = await post_deadline(lawyer_api, case, **values)

    assert response.status_code == 201
    assert response.json().items() >= values.items()


async def test_create_deadline_is_idempotent(lawyer_api, case):
    first = await post_deadline(lawyer_api, case, id=str(uuid4()))

    second = await post_deadline(lawyer_api, case, id=first.json()["id"])

    assert second.json() == first.json()


async def test_new_calculation_does_not_move_the_due_date(lawyer_api, deadline_path):
    calculation = build_calculation(nonBusinessDates=["2027-02-01"])

    response = await lawyer_api.patch(
        deadline_path, json={"version": 1, "calculation": calculation}
    )

    assert response.json().items() >= {"dueDate": "2027-02-15", "calculation": calculation}.items()


@pytest.mark.parametrize(
    ("calculation", "expected_status"), [(build_calculation(), 422), (None, 201)]
)
async def test_criminal_case_takes_only_a_typed_date(
    lawyer_api, session, client, calculation, expected_status
):
    case = await create_case(session, client, practice_area="criminal")

    response = await post_deadline(lawyer_api, case, calculation=calculation)

    assert response.status_code == expected_status


async def test_completion_sets_completed_at_and_keeps_the_calculation(lawyer_api, deadline_path):
    response = await lawyer_api.patch(deadline_path, json={"version": 1, "isCompleted": True})

    expected = {"completedAt": format_instant(NOW), "calculation": build_calculation()}
    assert response.json().items() >= expected.items()


async def test_completion_can_be_undone(lawyer_api, deadline_path):
    await lawyer_api.patch(deadline_path, json={"version": 1, "isCompleted": True})

    response = await lawyer_api.patch(deadline_path, json={"version": 2, "isCompleted": False})

    assert response.json()["completedAt"] is None


async def test_update_deadline_returns_409_for_an_outdated_version(lawyer_api, deadline_path):
    response = await lawyer_api.patch(deadline_path, json={"version": 0, "dueDate": "2027-02-16"})

    assert get_error(response) == (409, "version_conflict")


async def test_deleted_deadline_returns_404(lawyer_api, deadline_path):
    await lawyer_api.delete(deadline_path)

    assert get_error(await lawyer_api.get(deadline_path)) == (404, "not_found")


@pytest.mark.parametrize(
    ("due_date", "added_dates", "expected"),
    [
        ("2027-02-06", [], None),
        ("2027-02-07", [], 0),
        ("2027-02-15", [], 6),
        ("2027-02-15", ["2027-02-10"], 5),
        ("2028-02-15", [], None),
    ],
)
async def test_business_days_left_follows_the_calendar(
    lawyer_api, case, due_date, added_dates, expected
):
    calculation = build_calculation(nonBusinessDates=added_dates)

    response = await post_deadline(lawyer_api, case, dueDate=due_date, calculation=calculation)

    assert response.json()["businessDaysLeft"] == expected
