from collections.abc import Collection

from sqlalchemy import ColumnElement, select

from derkenar.errors.common import NotFoundError
from derkenar.errors.media import MediaNotFoundError
from derkenar.extensions import db
from derkenar.models.media import Media
from derkenar.models.user import User
from derkenar.utils.media_urls import is_signature_valid


def require_own_media(actor: User, keys: Collection[str]) -> None:
    """Check that `actor` may attach each key, and keep the purge off them until commit."""
    if lock_media_keys(keys, Media.owner_id == actor.id, ~Media.is_restricted) != set(keys):
        raise MediaNotFoundError


def lock_media_keys(keys: Collection[str], *conditions: ColumnElement[bool]) -> set[str]:
    """Return the `keys` that meet `conditions`, and prevent their deletion until commit."""
    if not keys:
        return set()
    statement = select(Media.key).where(Media.key.in_(keys), *conditions)
    return set(db.session.scalars(statement.with_for_update(read=True, key_share=True)))


def require_signed_url(key: str, expires: int, signature: str) -> None:
    media = db.session.get(Media, key)
    if media is None or not is_signature_valid(key, expires, signature, media.is_restricted):
        raise NotFoundError
