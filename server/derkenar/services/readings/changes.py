"""What the writes of notes and checkpoints share."""

from typing import Any
from uuid import UUID

from derkenar.access.clubs import select_member_ids
from derkenar.access.readings import ReadingAccess
from derkenar.errors.common import InvalidInputError
from derkenar.errors.readings import PageCountRequiredError
from derkenar.extensions import db
from derkenar.models.reading import Reading
from derkenar.schemas.base import RequestModel
from derkenar.schemas.readings import ReadingChangedSchema
from derkenar.services.realtime import emit_to_users


def require_page_count(access: ReadingAccess, page: int) -> int:
    """Return the page count of the actor's edition, which must contain `page`."""
    page_count = access.progress.page_count
    if page_count is None:
        raise PageCountRequiredError
    if page > page_count:
        raise InvalidInputError(fields={"page": f"The user's edition has {page_count} pages"})
    return page_count


def build_changes(access: ReadingAccess, request: RequestModel) -> dict[str, Any]:
    """A new `page` is a page of the actor's edition, so it replaces `page_count` too."""
    changes = request.model_dump(exclude_unset=True)
    if "page" in changes:
        changes["page_count"] = require_page_count(access, changes["page"])
    return changes


def emit_reading_change(reading_id: UUID) -> None:
    member_ids = select_member_ids(db.session.get_one(Reading, reading_id).club_id)
    emit_to_users(member_ids, "reading:changed", ReadingChangedSchema(reading_id=reading_id))
