from pydantic import Field

from foja.deadlines.schemas import DeadlineItem
from foja.hearings.schemas import HearingItem
from foja.schemas import ResponseModel


class Agenda(ResponseModel):
    """Not paged, so that the app's offline copy omits nothing. Both lists are soonest first."""

    hearings: list[HearingItem] = Field(description="Today's and later ones.")
    deadlines: list[DeadlineItem] = Field(description="All incomplete ones, overdue included.")
