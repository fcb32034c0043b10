"""The directory's side: registers lawyers and books their slots, retrying with the same id."""

import asyncio
from collections import Counter
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from itertools import cycle
from time import perf_counter
from uuid import uuid4

from aiohttp import ClientError, ClientSession

from faults.stack import Stack
from tests.auth.factories import PASSWORD, build_bearer_header
from tests.lawyers.factories import build_registration

SLOT_MINUTES = 15
REQUEST_INTERVAL_SECONDS = 0.1
NO_CONNECTION = "no connection"
TIMEOUT = "timeout"


@dataclass(frozen=True)
class SignedInLawyer:
    id: str
    access_token: str


@dataclass
class BookingLog:
    acknowledged_ids: list[str] = field(default_factory=list)
    # The keys are HTTP statuses, NO_CONNECTION and TIMEOUT.
    outcome_counts: Counter[int | str] = field(default_factory=Counter)
    max_duration_seconds: float = 0


async def create_bookable_lawyer(http: ClientSession, stack: Stack) -> SignedInLawyer:
    url = stack.api_urls[0]
    lawyer_id = str(uuid4())
    credentials = {"email": f"{lawyer_id}@example.com", "password": PASSWORD}
    await http.post(
        f"{url}/directory/lawyers",
        json=build_registration(id=lawyer_id, **credentials),
        headers={"X-API-Key": stack.settings.directory_api_key.get_secret_value()},
    )
    await http.put(
        f"{url}/moderation/lawyers/{lawyer_id}/approval",
        json={"approvalStatus": "approved"},
        headers={"X-API-Key": stack.settings.moderation_api_key.get_secret_value()},
    )
    tokens = await (await http.post(f"{url}/auth/login", json=credentials)).json()
    await http.put(
        f"{url}/schedule",
        json={
            "version": 1,
            "slotMinutes": SLOT_MINUTES,
            "feeCentavos": 80_000,
            "modes": ["in_person"],
            "rules": [{"weekday": day, "start": "00:00", "end": "24:00"} for day in range(7)],
        },
        headers=build_bearer_header(tokens["accessToken"]),
    )
    return SignedInLawyer(lawyer_id, tokens["accessToken"])


async def book_until_stopped(
    http: ClientSession, stack: Stack, lawyer: SignedInLawyer, log: BookingLog, stop: asyncio.Event
) -> None:
    """Book consecutive slots, alternating between the API processes."""
    api_urls = cycle(stack.api_urls)
    api_key = stack.settings.directory_api_key.get_secret_value()
    starts_at = datetime.now(UTC).replace(minute=0, second=0, microsecond=0) + timedelta(days=2)
    while not stop.is_set():
        booking_id = str(uuid4())
        payload = {
            "id": booking_id,
            "lawyerId": lawyer.id,
            "startsAt": starts_at.isoformat(),
            "mode": "in_person",
            "client": {"directoryClientId": "1", "fullName": "Rosa", "email": "rosa@example.com"},
        }
        outcome = None
        while outcome != 201:
            start_time = perf_counter()
            outcome = await post_booking(http, next(api_urls), api_key, payload)
            log.max_duration_seconds = max(log.max_duration_seconds, perf_counter() - start_time)
            log.outcome_counts[outcome] += 1
            await asyncio.sleep(REQUEST_INTERVAL_SECONDS)
        log.acknowledged_ids.append(booking_id)
        starts_at += timedelta(minutes=SLOT_MINUTES)


async def post_booking(
    http: ClientSession, api_url: str, api_key: str, payload: object
) -> int | str:
    try:
        async with http.post(
            f"{api_url}/directory/appointments",
            json=payload,
            headers={"X-API-Key": api_key},
            raise_for_status=False,
        ) as response:
            return response.status
    except TimeoutError:
        return TIMEOUT
    except ClientError:
        return NO_CONNECTION
