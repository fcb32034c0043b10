"""The lawyer's feed settings."""

from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from foja.calendar_feed.links import build_feed_url
from foja.calendar_feed.schemas import CalendarFeedSettings, CalendarFeedUpdate
from foja.events.publisher import publish_resync
from foja.locking import check_version, lock_lawyer
from foja.models import CalendarFeed
from foja.settings import Settings


async def get_feed_settings(
    session: AsyncSession, *, lawyer_id: UUID, settings: Settings
) -> CalendarFeedSettings:
    return build_feed_settings(await load_feed(session, lawyer_id=lawyer_id), settings)


async def update_feed_settings(
    session: AsyncSession, *, lawyer_id: UUID, update: CalendarFeedUpdate, settings: Settings
) -> CalendarFeedSettings:
    await lock_lawyer(session, lawyer_id=lawyer_id)
    feed = await load_feed(session, lawyer_id=lawyer_id)
    check_version(feed, update.version)

    feed.link_id = (feed.link_id or uuid4()) if update.is_enabled else None
    feed.includes_client_names = update.includes_client_names
    feed.version += 1
    session.add(feed)
    await publish_resync(session, lawyer_id=lawyer_id)
    return build_feed_settings(feed, settings)


async def load_feed(session: AsyncSession, *, lawyer_id: UUID) -> CalendarFeed:
    """Return the stored row, or an unsaved one with the defaults."""
    feed = await session.get(CalendarFeed, lawyer_id)
    return feed or CalendarFeed(lawyer_id=lawyer_id, version=0, includes_client_names=False)


def build_feed_settings(feed: CalendarFeed, settings: Settings) -> CalendarFeedSettings:
    return CalendarFeedSettings(
        version=feed.version,
        is_enabled=feed.link_id is not None,
        includes_client_names=feed.includes_client_names,
        url=build_feed_url(feed.link_id, settings) if feed.link_id else None,
    )
