"""A calendar as the API reports it. It shares no code with `compute_slots`."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from operator import itemgetter

from tests.blocking import BlockingClient, JsonObject
from tests.clock import MONDAY, format_instant


@dataclass(frozen=True)
class Snapshot:
    pending: list[JsonObject]
    completed: list[JsonObject]
    blocks: list[JsonObject]
    offered_slots: list[JsonObject]
    held_slots: list[JsonObject]

    @property
    def proposals(self) -> list[JsonObject]:
        return [build_proposed_period(item) for item in self.pending if item["proposal"]]

    @property
    def reserved_periods(self) -> list[JsonObject]:
        return self.pending + self.completed + self.proposals


def take_snapshot(lawyer: BlockingClient, directory: BlockingClient, lawyer_id: str) -> Snapshot:
    def list_items(client: BlockingClient, url: str) -> list[JsonObject]:
        return client.expect_success("GET", url)["items"]

    (day,) = lawyer.expect_success("GET", f"/availability?to={MONDAY}")["days"]
    return Snapshot(
        pending=list_items(lawyer, "/appointments?status=pending"),
        completed=list_items(lawyer, "/appointments?status=completed"),
        # The API orders ties by random id, and a replayed example must see the same order.
        blocks=sorted(list_items(lawyer, "/blocks"), key=itemgetter("startsAt", "endsAt")),
        offered_slots=list_items(directory, f"/directory/lawyers/{lawyer_id}/slots?to={MONDAY}"),
        held_slots=[slot for slot in day["slots"] if slot["closedReason"] == "proposed"],
    )


def build_proposed_period(appointment: JsonObject) -> JsonObject:
    starts_at = datetime.fromisoformat(appointment["proposal"]["proposedStartsAt"])
    return build_period(starts_at, appointment["durationMinutes"]) | {
        "id": appointment["proposal"]["id"],
        "appointmentId": appointment["id"],
    }


def build_period(starts_at: datetime, duration_minutes: int) -> JsonObject:
    ends_at = starts_at + timedelta(minutes=duration_minutes)
    return {"startsAt": format_instant(starts_at), "endsAt": format_instant(ends_at)}


def has_overlap(first: JsonObject, second: JsonObject) -> bool:
    # RFC 3339 strings in UTC, with whole seconds, sort chronologically.
    return max(first["startsAt"], second["startsAt"]) < min(first["endsAt"], second["endsAt"])
