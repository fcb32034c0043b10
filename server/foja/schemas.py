"""Base classes of request and response bodies. JSON fields are camelCase."""

from typing import Generic, TypeVar
from uuid import UUID

from pydantic import AliasGenerator, BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

from foja.field_types import Version

ItemT = TypeVar("ItemT")


class RequestModel(BaseModel):
    # Unknown fields are refused, so that a misspelled optional field is not dropped silently.
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, extra="forbid")


class CreateRequest(RequestModel):
    """A create request. Repeating it with the same caller-generated `id` creates nothing."""

    id: UUID | None = None


class VersionedRequest(RequestModel):
    """An edit of the record as it was at `version`."""

    version: Version


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=AliasGenerator(serialization_alias=to_camel), from_attributes=True
    )


class Page(ResponseModel, Generic[ItemT]):
    """Subclass it for each item type, so that the OpenAPI schema gets a readable name."""

    items: list[ItemT]
    next_cursor: str | None
