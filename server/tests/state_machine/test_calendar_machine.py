"""Random sequences of calendar operations, all on one Monday so that they collide."""

import asyncio
from datetime import datetime, timedelta
from itertools import combinations, product

from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from foja.proposals.tasks import expire_proposals
from tests.auth.factories import create_lawyer_client
from tests.blocking import BlockingClient, run_on_loop
from tests.calendars import build_booking_payload, create_rule, post_proposal
from tests.clock import MONDAY, format_instant, parse_local_time
from tests.factories import create_appointment, create_case, create_client, create_lawyer
from tests.state_machine.snapshot import build_period, has_overlap, take_snapshot

FIRST_START = parse_local_time("08:00")
LAST_CLOCK_TIME = parse_local_time("16:00")

start_times = st.integers(0, 44).map(lambda step: FIRST_START + timedelta(minutes=15 * step))
durations = st.sampled_from([30, 45, 60, 90, 180])
working_hours = st.sampled_from(
    [
        [("09:00", "18:00")],
        [("09:30", "13:00"), ("13:00", "17:00")],
        [("08:00", "12:00"), ("15:00", "19:00")],
    ]
)


class CalendarMachine(RuleBasedStateMachine):
    def __init__(self, loop, app, session, directory_api):
        super().__init__()
        self.loop = loop
        self.app = app
        self.session = session
        self.clock = app.state.clock
        self.directory_api = BlockingClient(directory_api, loop)
        self.hearings = []

    @initialize()
    def start_calendar(self):
        self.clock.set_time(FIRST_START)
        run_on_loop(self.loop, self.create_records())
        self.state = take_snapshot(self.lawyer_api, self.directory_api, self.lawyer.id)

    async def create_records(self):
        self.lawyer = await create_lawyer(self.session)
        self.case = await create_case(self.session, await create_client(self.session, self.lawyer))
        await create_rule(self.session, self.lawyer, "09:00", "18:00")
        http_client = await create_lawyer_client(self.app, self.session, self.lawyer)
        self.lawyer_api = BlockingClient(http_client, self.loop)
        for start, proposed_start in (("09:00", "11:00"), ("15:00", "13:00")):
            starts_at = parse_local_time(start)
            appointment = await create_appointment(self.session, self.lawyer, starts_at=starts_at)
            await post_proposal(http_client, appointment, proposed_start)

    @property
    def upcoming(self):
        now = format_instant(self.clock.now())
        return [item for item in self.state.pending if item["startsAt"] > now]

    def post_action(self, appointment, action, **payload):
        url = f"/appointments/{appointment['id']}/{action}"
        return self.lawyer_api.send_request(
            "POST", url, {"version": appointment["version"]} | payload
        )

    def post_booking(self, starts_at):
        payload = build_booking_payload(self.lawyer, startsAt=starts_at)
        return self.directory_api.send_request("POST", "/directory/appointments", payload)

    def is_free(self, period, moved_id=None):
        others = self.state.reserved_periods + self.state.blocks + self.hearings
        return not any(
            has_overlap(period, other)
            for other in others
            if other.get("appointmentId", other["id"]) != moved_id
        )

    @precondition(lambda self: self.state.offered_slots)
    @rule(data=st.data())
    def book_offered_slot(self, data):
        slot = data.draw(st.sampled_from(self.state.offered_slots))
        assert self.post_booking(slot["startsAt"]).is_success

    @rule(starts_at=start_times.map(format_instant))
    def book_any_time(self, starts_at):
        is_offered = any(slot["startsAt"] == starts_at for slot in self.state.offered_slots)
        assert self.post_booking(starts_at).is_success == is_offered

    @rule(starts_at=start_times, minutes=durations)
    def create_own_appointment(self, starts_at, minutes):
        period = build_period(max(starts_at, self.clock.now()), minutes)
        payload = {
            "clientId": str(self.case.client_id),
            "startsAt": period["startsAt"],
            "durationMinutes": minutes,
            "feeCentavos": 0,
            "mode": "video",
        }
        response = self.lawyer_api.send_request("POST", "/appointments", payload)
        assert response.is_success == self.is_free(period)

    @precondition(lambda self: self.state.pending)
    @rule(data=st.data(), starts_at=start_times)
    def move_appointment(self, data, starts_at):
        appointment = data.draw(st.sampled_from(self.state.pending))
        period = build_period(starts_at, appointment["durationMinutes"])
        assert self.post_action(appointment, "move", startsAt=period["startsAt"]).is_success == (
            starts_at > self.clock.now()
            and period["startsAt"] != appointment["startsAt"]
            and self.is_free(period, moved_id=appointment["id"])
        )

    @precondition(lambda self: self.upcoming)
    @rule(data=st.data())
    def propose_offered_slot(self, data):
        appointment = data.draw(st.sampled_from(self.upcoming))
        url = f"/availability?to={MONDAY}&appointmentId={appointment['id']}"
        (day,) = self.lawyer_api.expect_success("GET", url)["days"]
        starts = [slot["startsAt"] for slot in day["slots"] if slot["isBookable"]]
        for starts_at in map(datetime.fromisoformat, starts):
            period = build_period(starts_at, appointment["durationMinutes"])
            assert self.is_free(period, moved_id=appointment["id"])
        if starts:
            starts_at = data.draw(st.sampled_from(starts))
            response = self.post_action(appointment, "reschedule", proposedStartsAt=starts_at)
            assert response.is_success == (appointment["proposal"] is None)

    @precondition(lambda self: self.state.proposals)
    @rule(data=st.data(), answer=st.sampled_from(["accept", "decline"]))
    def answer_proposal(self, data, answer):
        proposal = data.draw(st.sampled_from(self.state.proposals))
        url = f"/directory/proposals/{proposal['id']}/{answer}"
        assert self.directory_api.send_request("POST", url).is_success == (
            answer == "decline" or self.is_free(proposal, moved_id=proposal["appointmentId"])
        )

    @precondition(lambda self: self.state.proposals)
    @rule(data=st.data())
    def withdraw_proposal(self, data):
        appointment_id = data.draw(st.sampled_from(self.state.proposals))["appointmentId"]
        self.lawyer_api.expect_success("DELETE", f"/appointments/{appointment_id}/reschedule")

    @precondition(lambda self: self.state.pending)
    @rule(data=st.data())
    def cancel_as_lawyer(self, data):
        appointment = data.draw(st.sampled_from(self.state.pending))
        assert self.post_action(appointment, "cancel", reason="Imprevisto").is_success

    @precondition(lambda self: self.state.pending)
    @rule(data=st.data())
    def cancel_as_client(self, data):
        appointment_id = data.draw(st.sampled_from(self.state.pending))["id"]
        self.directory_api.expect_success(
            "POST", f"/directory/appointments/{appointment_id}/cancel"
        )

    @precondition(lambda self: self.state.pending)
    @rule(data=st.data(), action=st.sampled_from(["complete", "no-show"]))
    def close_appointment(self, data, action):
        appointment = data.draw(st.sampled_from(self.state.pending))
        has_started = appointment not in self.upcoming
        assert self.post_action(appointment, action).is_success == has_started

    @rule(starts_at=start_times, minutes=durations)
    def create_block(self, starts_at, minutes):
        period = build_period(max(starts_at, self.clock.now()), minutes)
        has_conflict = any(
            has_overlap(period, other) for other in self.state.pending + self.state.proposals
        )
        assert self.lawyer_api.send_request("POST", "/blocks", period).is_success != has_conflict

    @precondition(lambda self: self.state.blocks)
    @rule(data=st.data())
    def delete_block(self, data):
        block = data.draw(st.sampled_from(self.state.blocks))
        self.lawyer_api.expect_success("DELETE", f"/blocks/{block['id']}")

    @rule(starts_at=start_times.map(format_instant), minutes=durations)
    def create_hearing(self, starts_at, minutes):
        payload = {
            "caseId": str(self.case.id),
            "title": "Audiencia",
            "startsAt": starts_at,
            "durationMinutes": minutes,
        }
        self.hearings.append(self.lawyer_api.expect_success("POST", "/hearings", payload))

    @precondition(lambda self: self.hearings)
    @rule()
    def delete_hearing(self):
        self.lawyer_api.expect_success("DELETE", f"/hearings/{self.hearings.pop()['id']}")

    @rule(hours=working_hours, slot_minutes=durations, limit_minutes=st.sampled_from([0, 15, 60]))
    def update_schedule(self, hours, slot_minutes, limit_minutes):
        schedule = self.lawyer_api.expect_success("GET", "/schedule") | {
            "rules": [{"weekday": 1, "start": start, "end": end} for start, end in hours],
            "slotMinutes": slot_minutes,
            "bufferMinutes": limit_minutes,
            "minimumNoticeMinutes": limit_minutes,
        }
        self.lawyer_api.expect_success("PUT", "/schedule", schedule)

    @precondition(lambda self: self.clock.now() < LAST_CLOCK_TIME)
    @rule(minutes=durations)
    def advance_clock(self, minutes):
        self.clock.advance_time(timedelta(minutes=minutes))

    @rule()
    def run_expiry_job(self):
        run_on_loop(self.loop, expire_proposals(self.session, now=self.clock.now()))
        run_on_loop(self.loop, self.session.flush())

    @invariant()
    def check_calendar(self):
        """Nothing overlaps, and no slot stays held for a proposal that has ended."""
        state = self.state = take_snapshot(self.lawyer_api, self.directory_api, self.lawyer.id)
        pairs = [
            *combinations(state.reserved_periods, 2),
            *product(state.pending + state.proposals, state.blocks),
            *product(state.offered_slots, state.reserved_periods + state.blocks + self.hearings),
        ]
        assert [pair for pair in pairs if has_overlap(*pair)] == []
        for slot in state.held_slots:
            assert any(has_overlap(slot, proposal) for proposal in state.proposals)


async def test_nothing_overlaps_and_every_offered_slot_can_be_booked(app, session, directory_api):
    loop = asyncio.get_running_loop()

    @seed(20270208)
    def create_machine():
        return CalendarMachine(loop, app, session, directory_api)

    options = settings(
        max_examples=15,
        stateful_step_count=30,
        deadline=None,
        database=None,
        suppress_health_check=[HealthCheck.too_slow],
    )
    await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=options)
