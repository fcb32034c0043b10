"""The feed's secret URL. It is signed, so the database alone does not reveal it."""

import hmac
from uuid import UUID

from foja.settings import Settings

FEED_PATH = "/calendar-feeds/{link_id}/{signature}.ics"


def sign_link(link_id: UUID, settings: Settings) -> str:
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.digest(key, f"calendar-feed:{link_id}".encode(), "sha256").hex()


def verify_signature(link_id: UUID, signature: str, settings: Settings) -> bool:
    return hmac.compare_digest(signature.encode(), sign_link(link_id, settings).encode())


def build_feed_url(link_id: UUID, settings: Settings) -> str:
    path = FEED_PATH.format(link_id=link_id, signature=sign_link(link_id, settings))
    return settings.public_base_url + path
