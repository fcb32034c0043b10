from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.clients.schemas import DirectoryClientDetails
from foja.models import Client
from foja.records import apply_changes

SELECT_DIRECTORY_CLIENT = select(Client).where(
    Client.lawyer_id == bindparam("lawyer_id"),
    Client.directory_client_id == bindparam("directory_client_id"),
)


async def upsert_directory_client(
    session: AsyncSession, *, lawyer_id: UUID, details: DirectoryClientDetails, now: datetime
) -> Client:
    """Return the lawyer's record of a directory client. The caller holds `lock_lawyer`.

    The values in `details` replace the stored ones. A missing value erases nothing.
    """
    values = details.model_dump(exclude_none=True)
    client = await session.scalar(
        SELECT_DIRECTORY_CLIENT,
        {"lawyer_id": lawyer_id, "directory_client_id": details.directory_client_id},
    )
    if client is None:
        client = Client(lawyer_id=lawyer_id, created_at=now, **values)
        session.add(client)
    elif any(getattr(client, name) != value for name, value in values.items()):
        apply_changes(client, values)
    await session.flush()
    return client
