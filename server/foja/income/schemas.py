from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from foja.models import AppointmentMode
from foja.schemas import Page, ResponseModel


class IncomeItem(ResponseModel):
    """A completed appointment."""

    id: UUID
    client_name: str
    completed_at: datetime
    mode: AppointmentMode
    fee_centavos: int


class MonthlyTotal(ResponseModel):
    month: str = Field(description="YYYY-MM")
    total_centavos: int


class Income(Page[IncomeItem]):
    """The totals cover the whole period, whatever the page."""

    start_date: date
    end_date: date = Field(description="The last day of the period's last month.")
    total_centavos: int = Field(description="Fees of completed appointments, by completedAt.")
    appointment_count: int
    average_centavos: int = Field(description="Rounded half up. 0 without appointments.")
    collected_centavos: int = Field(description="Payments received, by paidOn.")
    monthly_totals: list[MonthlyTotal] = Field(
        description="The six months that end with the period, oldest first."
    )
