from collections.abc import Sequence
from datetime import timedelta
from functools import partial

from sqlalchemy import ColumnElement, delete, exists, or_, select

from derkenar.database import run_after_commit
from derkenar.extensions import db
from derkenar.integrations.media_storage import delete_media_files
from derkenar.models.base import list_referencing_columns
from derkenar.models.media import Media
from derkenar.utils.clock import get_current_time

UNATTACHED_MEDIA_LIFETIME = timedelta(days=1)


def purge_unattached_media() -> None:
    delete_unattached_media(Media.created_at < get_current_time() - UNATTACHED_MEDIA_LIFETIME)


def delete_detached_media(keys: Sequence[str]) -> None:
    """Delete the photos that a user took back, whose URLs would otherwise work until the purge."""
    if keys:
        delete_unattached_media(Media.key.in_(keys))


def delete_unattached_media(condition: ColumnElement[bool]) -> None:
    """Delete the unattached media that meet `condition`, and their files after commit."""
    # A locked row is being attached right now: see `require_own_media`.
    unattached_keys = (
        select(Media.key).where(condition, ~is_media_attached()).with_for_update(skip_locked=True)
    )
    deleted_keys = db.session.scalars(
        delete(Media).where(Media.key.in_(unattached_keys)).returning(Media.key)
    )
    for key in deleted_keys:
        run_after_commit(partial(delete_media_files, key))


def is_media_attached() -> ColumnElement[bool]:
    """True when any foreign key in the schema refers to the row."""
    return or_(*(exists().where(column == Media.key) for column in list_referencing_columns(Media)))
