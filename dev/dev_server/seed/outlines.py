"""The schema of open_cases.toml."""

import tomllib
from pathlib import Path

from pydantic import BaseModel

from foja.lawyers.catalogs import PracticeArea
from foja.models import AppointmentMode


class AppointmentOutline(BaseModel, extra="forbid"):
    day: int
    hour: int
    mode: AppointmentMode = AppointmentMode.IN_PERSON
    note: str | None = None
    # The day of an awaiting proposal, at the same hour.
    proposed_day: int | None = None


class HearingOutline(BaseModel, extra="forbid"):
    title: str
    day: int
    hour: int
    location: str | None = None


class DeadlineOutline(BaseModel, extra="forbid"):
    title: str
    day: int
    # Set for a calculated deadline, unset for a typed date.
    day_count: int | None = None


class CaseOutline(BaseModel, extra="forbid"):
    client: str
    title: str
    age_days: int
    is_closed: bool = False
    is_referral: bool = False
    has_unpaid_appointment: bool = False
    practice_area: PracticeArea | None = None
    docket_serial: int | None = None
    court: str | None = None
    opposing_party: str | None = None
    notes: str = ""
    agreed_fee: int | None = None
    installments: list[int] = []
    appointments: list[AppointmentOutline] = []
    hearings: list[HearingOutline] = []
    deadlines: list[DeadlineOutline] = []


def load_open_cases() -> list[CaseOutline]:
    document = tomllib.loads(Path(__file__).with_name("open_cases.toml").read_text("utf-8"))
    return [CaseOutline(**entry) for entry in document["cases"]]
