from uuid import UUID

from fastapi import APIRouter, Response

from foja.auth.dependencies import LAWYER_ERRORS, ApprovedLawyerDep
from foja.calendar_feed import service
from foja.calendar_feed.links import FEED_PATH
from foja.calendar_feed.rendering import render_feed
from foja.calendar_feed.schemas import CalendarFeedSettings, CalendarFeedUpdate
from foja.dependencies import NowDep, SettingsDep, TransactionDep
from foja.error_responses import document_errors
from foja.errors import ErrorCode

router = APIRouter(tags=["calendar-feed"])


@router.get("/calendar-feed", responses=document_errors(*LAWYER_ERRORS))
async def get_calendar_feed(
    session: TransactionDep, lawyer: ApprovedLawyerDep, settings: SettingsDep
) -> CalendarFeedSettings:
    return await service.get_feed_settings(session, lawyer_id=lawyer.id, settings=settings)


@router.put("/calendar-feed", responses=document_errors(*LAWYER_ERRORS, ErrorCode.VERSION_CONFLICT))
async def update_calendar_feed(
    update: CalendarFeedUpdate,
    session: TransactionDep,
    lawyer: ApprovedLawyerDep,
    settings: SettingsDep,
) -> CalendarFeedSettings:
    return await service.update_feed_settings(
        session, lawyer_id=lawyer.id, update=update, settings=settings
    )


@router.get(
    FEED_PATH,
    response_class=Response,
    responses={
        200: {"content": {"text/calendar": {"schema": {"type": "string"}}}},
        **document_errors(ErrorCode.NOT_FOUND),
    },
)
async def download_calendar_feed(
    link_id: UUID, signature: str, session: TransactionDep, settings: SettingsDep, now: NowDep
) -> Response:
    """Takes no token: calendar applications authenticate with the URL itself."""
    content = await render_feed(
        session, link_id=link_id, signature=signature, settings=settings, now=now
    )
    return Response(content, media_type="text/calendar", headers={"Cache-Control": "no-store"})
