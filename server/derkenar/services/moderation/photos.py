from collections.abc import Sequence

from sqlalchemy import update

from derkenar.extensions import db
from derkenar.models.base import ContentState
from derkenar.models.media import Media


def set_photo_state(keys: Sequence[str | None], state: ContentState) -> None:
    """Removal invalidates the URLs of `keys` that were issued before it."""
    is_restricted = state == ContentState.REMOVED
    db.session.execute(update(Media).where(Media.key.in_(keys)).values(is_restricted=is_restricted))
