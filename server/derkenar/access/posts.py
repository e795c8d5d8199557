from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_

from derkenar.access.clubs import is_club_member
from derkenar.access.lookup import get_row
from derkenar.access.users import is_not_blocked
from derkenar.access.viewer import VIEWER_ID, IdValue
from derkenar.models.base import ContentState
from derkenar.models.comment import Comment
from derkenar.models.post import Post
from derkenar.models.user import User


def is_post_visible(viewer_id: IdValue = VIEWER_ID) -> ColumnElement[bool]:
    """Authors always see their own posts, a removed one as its removal notice."""
    is_visible_to_others = and_(
        Post.state == ContentState.VISIBLE,
        is_not_blocked(Post.author_id, viewer_id),
        or_(~Post.is_members_only, is_club_member(Post.club_id, viewer_id)),
    )
    return and_(Post.deleted_at.is_(None), or_(Post.author_id == viewer_id, is_visible_to_others))


def is_comment_visible(viewer_id: IdValue = VIEWER_ID) -> ColumnElement[bool]:
    """Applies to the comments of a post that is visible itself."""
    return and_(
        Comment.deleted_at.is_(None),
        is_not_blocked(Comment.author_id, viewer_id),
        or_(Comment.state == ContentState.VISIBLE, Comment.author_id == viewer_id),
    )


def get_visible_post(viewer: User, post_id: UUID) -> Post:
    return get_row(Post, Post.id == post_id, is_post_visible(viewer.id))
