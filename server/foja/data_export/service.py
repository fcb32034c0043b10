"""Everything that is stored for a lawyer, as one JSON object with an array for each table."""

from collections.abc import AsyncIterator
from datetime import datetime
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy.ext.asyncio import AsyncSession

from foja.data_export.tables import OWNER_FILTER_BY_MODEL, build_export_statement

ROWS_PER_CHUNK = 1000


async def generate_export(
    session: AsyncSession, *, lawyer_id: UUID, now: datetime
) -> AsyncIterator[bytes]:
    """Yield the document in chunks. `session` must not have started its transaction."""
    # All tables come from one snapshot, so every reference in the export resolves.
    connection = await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})

    yield b'{"exportedAt":' + to_json(now)
    for model in OWNER_FILTER_BY_MODEL:
        yield b",\n" + to_json(to_camel(model.__tablename__)) + b":["
        result = await connection.stream(build_export_statement(model), {"owner_id": lawyer_id})
        separator = b"\n"
        async for rows in result.scalars().partitions(ROWS_PER_CHUNK):
            yield separator + ",\n".join(rows).encode()
            separator = b",\n"
        yield b"]"
    yield b"}\n"
