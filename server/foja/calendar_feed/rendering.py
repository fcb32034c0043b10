"""Renders the iCalendar document behind a feed URL."""

import asyncio
from datetime import datetime, timedelta
from uuid import UUID

from icalendar import TRANSP, Calendar, Event
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from foja.calendar_feed.entries import FeedEntry, list_feed_entries
from foja.calendar_feed.links import verify_signature
from foja.database import release_connection
from foja.errors import NotFoundError
from foja.models import CalendarFeed, Lawyer, Locale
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
    entries = await list_feed_entries(session, lawyer=lawyer, now=now)
    await release_connection(session)
    # Serializing a few hundred events takes long enough to delay other requests.
    return await asyncio.to_thread(
        serialize_feed,
        feed,
        entries,
        locale=lawyer.locale,
        base_url=settings.public_base_url,
        now=now,
    )


def serialize_feed(
    feed: CalendarFeed, entries: list[FeedEntry], *, locale: Locale, base_url: str, now: datetime
) -> bytes:
    calendar = Calendar.new(uid=feed.link_id, name="Foja", prodid="-//Foja//Feed//ES")
    # RFC 7986 requires the VALUE parameter, which Calendar.new omits.
    calendar.add("refresh-interval", REFRESH_INTERVAL, parameters={"VALUE": "DURATION"})
    for entry in entries:
        summary_parts = [translate(locale, f"calendar_feed.summaries.{entry.kind}")]
        if feed.includes_client_names:
            summary_parts += entry.private_details
        event = Event.new(
            uid=entry.id,
            sequence=entry.version,
            stamp=now,
            start=entry.start,
            end=entry.end,
            summary=" · ".join(summary_parts),
            url=base_url + entry.path,
            # An all-day deadline does not make the lawyer busy.
            transparency=TRANSP.OPAQUE if isinstance(entry.start, datetime) else TRANSP.TRANSPARENT,
        )
        calendar.add_component(event)
    return bytes(calendar.to_ical())
