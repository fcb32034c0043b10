"""Writes to the lawyer's clients."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.clients.queries import get_client
from foja.clients.schemas import ClientCreate, ClientDetail, ClientUpdate, DirectoryClientDetails
from foja.events.publisher import publish_resync
from foja.idempotency import find_created_record, hash_payload
from foja.locking import check_version, lock_lawyer
from foja.models import Client
from foja.records import apply_changes, load_record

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


async def create_client(
    session: AsyncSession, *, lawyer_id: UUID, payload: ClientCreate, now: datetime
) -> ClientDetail:
    """Create a client from outside the directory. A shared phone or email merges nothing."""
    client = await find_created_record(session, Client, lawyer_id=lawyer_id, payload=payload)
    if client is None:
        client = Client(
            **payload.model_dump(),
            lawyer_id=lawyer_id,
            payload_hash=hash_payload(payload),
            created_at=now,
        )
        session.add(client)
        await session.flush()
        await publish_resync(session, lawyer_id=lawyer_id)
    return await get_client(session, lawyer_id=lawyer_id, client_id=client.id, now=now)


async def update_client(
    session: AsyncSession, *, lawyer_id: UUID, client_id: UUID, update: ClientUpdate, now: datetime
) -> ClientDetail:
    await lock_lawyer(session, lawyer_id=lawyer_id)
    client = await load_record(session, Client, lawyer_id=lawyer_id, record_id=client_id)
    check_version(client, update.version)

    apply_changes(client, update.model_dump(exclude={"version"}, exclude_unset=True))
    await publish_resync(session, lawyer_id=lawyer_id)
    return await get_client(session, lawyer_id=lawyer_id, client_id=client_id, now=now)
