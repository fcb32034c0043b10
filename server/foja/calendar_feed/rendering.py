"""Renders the iCalendar document behind a feed URL."""

from datetime import datetime, timedelta
from uuid import UUID

from icalendar import TRANSP, Calendar, Event
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.calendar_feed.entries import list_feed_entries
from foja.calendar_feed.links import verify_signature
from foja.errors import NotFoundError
from foja.models import CalendarFeed, Lawyer
from foja.settings import Settings
from foja.translations import translate

REFRESH_INTERVAL = timedelta(hours=1)

SELECT_FEED = (
    select(CalendarFeed, Lawyer)
    .join_from(CalendarFeed, Lawyer)
    .where(CalendarFeed.link_id == bindparam("link_id"), Lawyer.is_listed)
)


async def render_feed(
    session: AsyncSession, *, link_id: UUID, signature: str, settings: Settings, now: datetime
) -> bytes:
    row = (await session.execute(SELECT_FEED, {"link_id": link_id})).one_or_none()
    if row is None or not verify_signature(link_id, signature, settings):
        raise NotFoundError("calendar feed", link_id)
    feed, lawyer = row

    calendar = Calendar.new(
        uid=link_id, name="Foja", prodid="-//Foja//Feed//ES", refresh_interval=REFRESH_INTERVAL
    )
    for entry in await list_feed_entries(session, lawyer=lawyer, now=now):
        summary_parts = [translate(lawyer.locale, f"calendar_feed.summaries.{entry.kind}")]
        if feed.includes_client_names:
            summary_parts += entry.private_details
        event = Event.new(
            uid=entry.id,
            sequence=entry.version,
            stamp=now,
            start=entry.start,
            end=entry.end,
            summary=" · ".join(summary_parts),
            url=settings.public_base_url + entry.path,
            # An all-day deadline does not make the lawyer busy.
            transparency=TRANSP.OPAQUE if isinstance(entry.start, datetime) else TRANSP.TRANSPARENT,
        )
        calendar.add_component(event)
    return bytes(calendar.to_ical())
