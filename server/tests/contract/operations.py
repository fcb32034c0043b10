"""Every HTTP operation of the OpenAPI document, with a valid request derived from its schemas."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any

from httpx import AsyncClient, Response
from pydantic.alias_generators import to_snake

from foja.api import create_api
from tests.clock import SUNDAY, format_local_time

Schema = dict[str, Any]

OPENAPI_DOCUMENT = create_api().openapi()

EXAMPLE_BY_FORMAT = {
    "date": str(SUNDAY),
    "date-time": format_local_time("17:00"),
    "email": "ejemplo@example.com",
}
EXAMPLE_BY_TYPE = {"string": "Texto de ejemplo válido", "boolean": False, "array": []}


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: Schema

    def __str__(self) -> str:
        return self.definition["operationId"]

    @property
    def security_schemes(self) -> set[str]:
        return {name for requirement in self.definition.get("security", []) for name in requirement}

    @property
    def body_schema(self) -> Schema:
        content = self.definition.get("requestBody", {}).get("content", {})
        return resolve_schema(content.get("application/json", {}).get("schema", {}))

    @property
    def id_names(self) -> list[str]:
        """The snake_case names of the record ids in the path, the query and the body."""
        schemas = (
            self.get_parameter_schema("path"),
            self.get_parameter_schema("query"),
            self.body_schema,
        )
        return [
            to_snake(name)
            for schema in schemas
            for name, field in schema.get("properties", {}).items()
            if is_record_id(name, field)
        ]

    def get_parameter_schema(self, location: str) -> Schema:
        """Return the parameters in `location` as one object schema."""
        parameters = [
            item for item in self.definition.get("parameters", []) if item["in"] == location
        ]
        return {
            "properties": {item["name"]: item["schema"] for item in parameters},
            "required": [item["name"] for item in parameters if item["required"]],
        }

    async def send_request(
        self, http_client: AsyncClient, ids: Mapping[str, str], optional_name: str | None = None
    ) -> Response:
        """Send the required inputs, and the optional one named `optional_name`."""
        path_values = build_object(self.get_parameter_schema("path"), ids)
        return await http_client.request(
            self.method,
            self.path.format_map(path_values),
            params=build_object(self.get_parameter_schema("query"), ids, optional_name),
            json=build_object(self.body_schema, ids, optional_name) if self.body_schema else None,
        )


def resolve_schema(schema: Schema) -> Schema:
    """Follow references, and take the first alternative of a nullable schema."""
    if "anyOf" in schema:
        return resolve_schema(schema["anyOf"][0])
    if "$ref" in schema:
        return OPENAPI_DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return schema


def is_record_id(name: str, schema: Schema) -> bool:
    # `id` is the caller-generated id of a record that does not exist yet.
    return name != "id" and resolve_schema(schema).get("format") == "uuid"


def build_object(
    schema: Schema, ids: Mapping[str, str], optional_name: str | None = None
) -> dict[str, Any]:
    return {
        name: ids[to_snake(name)] if is_record_id(name, field) else build_value(field, ids)
        for name, field in schema["properties"].items()
        if name in schema.get("required", []) or to_snake(name) == optional_name
    }


def build_value(schema: Schema, ids: Mapping[str, str]) -> object:
    schema = resolve_schema(schema)
    if "enum" in schema:
        return schema["enum"][0]
    if schema["type"] == "object":
        return build_object(schema, ids)
    if schema["type"] == "integer":
        return max(int(schema.get("minimum", 1)), 1)
    return EXAMPLE_BY_FORMAT.get(schema.get("format"), EXAMPLE_BY_TYPE[schema["type"]])


# The WebSocket authenticates with its first message. `tests.events` covers it.
OPERATIONS = [
    Operation(method.upper(), path, definition)
    for path, definitions in OPENAPI_DOCUMENT["paths"].items()
    for method, definition in definitions.items()
    if "101" not in definition["responses"]
]
LAWYER_OPERATIONS = [item for item in OPERATIONS if "AccessToken" in item.security_schemes]
