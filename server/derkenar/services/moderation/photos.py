from collections.abc import Sequence

from sqlalchemy import select, update

from derkenar.extensions import db
from derkenar.models.base import ContentState
from derkenar.models.media import Media
from derkenar.models.report import Report, ReportGroup, Snapshot, SnapshotPhoto
from derkenar.queries.moderation.snapshots import IS_TARGET_SNAPSHOT


def set_photo_state(keys: Sequence[str | None], state: ContentState) -> None:
    """Removal invalidates the URLs of `keys` that were issued before it."""
    is_restricted = state == ContentState.REMOVED
    db.session.execute(update(Media).where(Media.key.in_(keys)).values(is_restricted=is_restricted))


def list_reported_photo_keys(group: ReportGroup) -> Sequence[str]:
    return db.session.scalars(
        select(SnapshotPhoto.media_key)
        .join(Snapshot)
        .join(Report)
        .where(Report.group_id == group.id, IS_TARGET_SNAPSHOT)
    ).all()
