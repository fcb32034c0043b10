from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.appointments.conflicts import list_pending_conflicts
from foja.blocks.schemas import Block, BlockCreate, BlockPage
from foja.errors import ApiError, ErrorCode, FieldErrorCode, FieldValidationError
from foja.events.publisher import publish_resync
from foja.idempotency import find_created_record, hash_payload
from foja.local_time import get_local_date
from foja.locking import lock_lawyer
from foja.models import TimeBlock
from foja.pagination import KeysetQuery, PageRequest
from foja.records import load_record

CURRENT_BLOCKS = KeysetQuery(
    select(TimeBlock.id, TimeBlock.starts_at, TimeBlock.ends_at, TimeBlock.reason).where(
        TimeBlock.lawyer_id == bindparam("lawyer_id"), TimeBlock.ends_at > bindparam("now")
    ),
    sort_key=[TimeBlock.starts_at, TimeBlock.id],
)


async def list_blocks(
    session: AsyncSession, *, lawyer_id: UUID, page: PageRequest, now: datetime
) -> BlockPage:
    rows, next_cursor = await CURRENT_BLOCKS.fetch_page(session, page, lawyer_id=lawyer_id, now=now)
    return BlockPage(items=rows, next_cursor=next_cursor)


async def get_block(session: AsyncSession, *, lawyer_id: UUID, block_id: UUID) -> Block:
    block = await load_record(session, TimeBlock, lawyer_id=lawyer_id, record_id=block_id)
    return Block.model_validate(block)


async def create_block(
    session: AsyncSession, *, lawyer_id: UUID, payload: BlockCreate, now: datetime
) -> Block:
    lawyer = await lock_lawyer(session, lawyer_id=lawyer_id)
    if block := await find_created_record(session, TimeBlock, lawyer_id=lawyer_id, payload=payload):
        return Block.model_validate(block)

    check_block_range(payload, timezone=lawyer.timezone, now=now)
    starts_at = max(payload.starts_at, now)
    conflicts = await list_pending_conflicts(
        session, lawyer_id=lawyer_id, starts_at=starts_at, ends_at=payload.ends_at, now=now
    )
    if conflicts:
        message = f"the block overlaps {len(conflicts)} pending appointment(s) or proposed time(s)"
        raise ApiError(ErrorCode.BLOCK_CONFLICT, message, conflicts=conflicts)

    block = TimeBlock(
        id=payload.id,
        payload_hash=hash_payload(payload),
        lawyer_id=lawyer_id,
        starts_at=starts_at,
        ends_at=payload.ends_at,
        reason=payload.reason,
    )
    session.add(block)
    await session.flush()
    await publish_resync(session, lawyer_id=lawyer_id)
    return Block.model_validate(block)


def check_block_range(payload: BlockCreate, *, timezone: str, now: datetime) -> None:
    if payload.ends_at <= payload.starts_at:
        raise FieldValidationError("endsAt", FieldErrorCode.NOT_AFTER_START)
    if get_local_date(payload.starts_at, timezone) < get_local_date(now, timezone):
        raise FieldValidationError("startsAt", FieldErrorCode.IN_PAST)
    if payload.ends_at <= now:
        raise FieldValidationError("endsAt", FieldErrorCode.IN_PAST)


async def delete_block(session: AsyncSession, *, lawyer_id: UUID, block_id: UUID) -> None:
    await lock_lawyer(session, lawyer_id=lawyer_id)
    block = await load_record(session, TimeBlock, lawyer_id=lawyer_id, record_id=block_id)
    await session.delete(block)
    await publish_resync(session, lawyer_id=lawyer_id)
