from collections.abc import AsyncIterator
from functools import partial
from tempfile import TemporaryFile
from typing import IO, Annotated

from fastapi import APIRouter, Depends
from fastapi.responses import StreamingResponse

from foja.auth.dependencies import LAWYER_ERRORS, ApprovedLawyerDep
from foja.data_export.service import generate_export
from foja.database import release_connection
from foja.dependencies import NowDep, TransactionDep
from foja.error_responses import document_errors
from foja.local_time import get_local_date

CHUNK_BYTES = 256 * 1024

router = APIRouter(tags=["privacy"], responses=document_errors(*LAWYER_ERRORS))


async def open_spool_file() -> AsyncIterator[IO[bytes]]:
    """Yield an unnamed temporary file, which is closed after the response was sent."""
    with TemporaryFile() as file:
        yield file


@router.get(
    "/me/export",
    response_class=StreamingResponse,
    responses={200: {"content": {"application/json": {"schema": {"type": "object"}}}}},
)
async def export_data(
    lawyer: ApprovedLawyerDep,
    session: TransactionDep,
    now: NowDep,
    spool_file: Annotated[IO[bytes], Depends(open_spool_file)],
) -> StreamingResponse:
    """One JSON file with an array for each kind of record. The photo is in base64."""
    await release_connection(session)
    # Spooled, so that a slow download holds neither a database connection nor memory.
    async for chunk in generate_export(session, lawyer_id=lawyer.id, now=now):
        spool_file.write(chunk)
    headers = {
        "Content-Length": str(spool_file.tell()),
        "Content-Disposition": (
            f'attachment; filename="foja-{get_local_date(now, lawyer.timezone)}.json"'
        ),
    }
    spool_file.seek(0)
    chunks = iter(partial(spool_file.read, CHUNK_BYTES), b"")
    return StreamingResponse(chunks, media_type="application/json", headers=headers)
