from uuid import UUID

from fastapi import APIRouter, Response, UploadFile

from foja.auth.dependencies import LAWYER_ERRORS, ApprovedLawyerDep
from foja.database import release_connection
from foja.dependencies import NowDep, TransactionDep
from foja.error_responses import document_errors
from foja.errors import ApiError, ErrorCode
from foja.lawyers.schemas import Profile
from foja.photos import service
from foja.photos.processing import convert_upload

MAX_PHOTO_BYTES = 2 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024
# A week, so that a removed photo also leaves caches.
PHOTO_CACHE_CONTROL = "public, max-age=604800, immutable"

router = APIRouter(tags=["profile"])


@router.post(
    "/me/photo",
    max_body_size=MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES,
    responses=document_errors(*LAWYER_ERRORS),
)
async def upload_photo(
    file: UploadFile, lawyer: ApprovedLawyerDep, session: TransactionDep, now: NowDep
) -> Profile:
    """Takes a JPEG or PNG of at most 2 MiB and 4096² pixels, and stores its central square."""
    upload = await file.read()
    if len(upload) > MAX_PHOTO_BYTES:
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, f"file must be at most {MAX_PHOTO_BYTES} bytes")
    await release_connection(session)
    content = await convert_upload(upload)
    return Profile.model_validate(
        await service.replace_photo(session, lawyer_id=lawyer.id, content=content, now=now)
    )


@router.delete("/me/photo", responses=document_errors(*LAWYER_ERRORS))
async def delete_photo(lawyer: ApprovedLawyerDep, session: TransactionDep) -> Profile:
    return Profile.model_validate(await service.delete_photo(session, lawyer_id=lawyer.id))


@router.get(
    "/photos/{photo_id}",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {}}}, **document_errors(ErrorCode.NOT_FOUND)},
)
async def get_photo(photo_id: UUID, session: TransactionDep) -> Response:
    return Response(
        await service.get_photo_content(session, photo_id=photo_id),
        media_type="image/jpeg",
        headers={"Cache-Control": PHOTO_CACHE_CONTROL},
    )
