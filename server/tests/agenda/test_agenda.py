from datetime import timedelta

from foja.models import CaseStatus
from tests.clock import SUNDAY, TUESDAY, format_local_time
from tests.deadlines.factories import post_deadline
from tests.factories import create_case
from tests.hearings.factories import post_hearing


async def test_agenda_lists_hearings_from_the_start_of_today(lawyer_api, case):
    for local_date in (TUESDAY, SUNDAY - timedelta(days=1), SUNDAY):
        await post_hearing(lawyer_api, case, "09:00", local_date)

    agenda = (await lawyer_api.get("/agenda")).json()

    assert [hearing["startsAt"] for hearing in agenda["hearings"]] == [
        format_local_time("09:00", SUNDAY),
        format_local_time("09:00", TUESDAY),
    ]


async def test_agenda_lists_overdue_deadlines_first(lawyer_api, case):
    for due_date in ("2027-03-01", "2026-12-01"):
        await post_deadline(lawyer_api, case, dueDate=due_date)

    agenda = (await lawyer_api.get("/agenda")).json()

    assert [deadline["dueDate"] for deadline in agenda["deadlines"]] == ["2026-12-01", "2027-03-01"]


async def test_agenda_omits_completed_deadlines(lawyer_api, case):
    deadline = (await post_deadline(lawyer_api, case)).json()
    await lawyer_api.patch(f"/deadlines/{deadline['id']}", json={"version": 1, "isCompleted": True})

    assert (await lawyer_api.get("/agenda")).json()["deadlines"] == []


async def test_agenda_keeps_the_deadline_of_a_closed_case(lawyer_api, session, client):
    await post_deadline(lawyer_api, await create_case(session, client, status=CaseStatus.CLOSED))

    assert len((await lawyer_api.get("/agenda")).json()["deadlines"]) == 1


async def test_agenda_omits_another_lawyers_items(lawyer_api, other_lawyer_api, case):
    await post_hearing(lawyer_api, case)
    await post_deadline(lawyer_api, case)

    assert (await other_lawyer_api.get("/agenda")).json() == {"hearings": [], "deadlines": []}
