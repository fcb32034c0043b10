from pydantic import Field, StrictBool

from foja.schemas import ResponseModel, VersionedRequest


class CalendarFeedUpdate(VersionedRequest):
    """Disabling the feed revokes its URL. Enabling it again creates another."""

    is_enabled: StrictBool
    includes_client_names: StrictBool


class CalendarFeedSettings(ResponseModel):
    version: int
    is_enabled: bool
    includes_client_names: bool = Field(
        description="Also covers the titles of hearings and deadlines, which may name people."
    )
    url: str | None
