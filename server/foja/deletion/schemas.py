from pydantic import Field, StrictBool

from foja.schemas import RequestModel


class DeletionRequest(RequestModel):
    cancels_future_appointments: StrictBool = Field(
        description=(
            "First cancels the future appointments and mails their clients. It applies only to a"
            " lawyer who is not approved, and therefore cannot cancel them one by one."
        )
    )
