"""The rules that posts, comments, notes and note replies share."""

from sqlalchemy import ColumnElement, and_, or_

from derkenar.access.users import is_not_blocked
from derkenar.access.viewer import VIEWER_ID, IdValue
from derkenar.database import lock_row
from derkenar.errors.common import ForbiddenError, NotFoundError
from derkenar.errors.posts import ContentRemovedError
from derkenar.models.base import ContentState
from derkenar.models.comment import Comment
from derkenar.models.note import Note, NoteReply
from derkenar.models.post import Post
from derkenar.models.user import User

AuthoredContent = Post | Comment | Note | NoteReply


def is_content_visible(
    model: type[Comment] | type[Note] | type[NoteReply], viewer_id: IdValue = VIEWER_ID
) -> ColumnElement[bool]:
    """Applies within a visible post or reading. A visible note can still be redacted."""
    return and_(
        model.deleted_at.is_(None),
        is_not_blocked(model.author_id, viewer_id),
        or_(model.state == ContentState.VISIBLE, model.author_id == viewer_id),
    )


def require_author(actor: User, content: AuthoredContent) -> None:
    if content.author_id != actor.id:
        raise ForbiddenError("Only the author can change this content")


def require_not_removed(content: AuthoredContent) -> None:
    if content.state == ContentState.REMOVED:
        raise ContentRemovedError


def lock_editable_content(actor: User, content: AuthoredContent) -> None:
    require_author(actor, content)
    lock_row(content)
    if content.deleted_at:
        raise NotFoundError
    require_not_removed(content)
