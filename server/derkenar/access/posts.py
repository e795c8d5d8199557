from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, or_, select

from derkenar.access.clubs import is_club_member, require_club_member
from derkenar.access.content import is_content_visible
from derkenar.access.lookup import get_row, get_selected_row
from derkenar.access.users import is_not_blocked
from derkenar.access.viewer import VIEWER_ID, IdValue
from derkenar.database import add_row_lock
from derkenar.extensions import db
from derkenar.models.base import ContentState
from derkenar.models.club import Club
from derkenar.models.comment import Comment
from derkenar.models.post import Post
from derkenar.models.user import User


def is_in_post_audience(viewer_id: IdValue = VIEWER_ID) -> ColumnElement[bool]:
    return or_(~Post.is_members_only, is_club_member(Post.club_id, viewer_id))


def is_post_visible(viewer_id: IdValue = VIEWER_ID) -> ColumnElement[bool]:
    """Authors always see their own posts, a removed one as its removal notice."""
    is_visible_to_others = and_(
        Post.state == ContentState.VISIBLE,
        is_not_blocked(Post.author_id, viewer_id),
        is_in_post_audience(viewer_id),
    )
    return and_(Post.deleted_at.is_(None), or_(Post.author_id == viewer_id, is_visible_to_others))


VISIBLE_POST = select(Post).where(Post.id == bindparam("post_id"), is_post_visible())
LOCKED_POST = add_row_lock(VISIBLE_POST, Post)


def get_visible_post(viewer: User, post_id: UUID) -> Post:
    return get_selected_row(VISIBLE_POST, viewer_id=viewer.id, post_id=post_id)


def lock_visible_post(viewer: User, post_id: UUID) -> Post:
    """Load the post and block other writers of it, its counters included, until commit."""
    return get_selected_row(LOCKED_POST, viewer_id=viewer.id, post_id=post_id)


def get_visible_comment(viewer: User, comment_id: UUID) -> Comment:
    return get_row(
        Comment,
        Comment.id == comment_id,
        is_content_visible(Comment, viewer.id),
        Post.id == Comment.post_id,
        is_post_visible(viewer.id),
    )


def require_post_audience(actor: User, visible_post: Post) -> None:
    """After leaving the club, an author can only read and delete their members-only post."""
    if visible_post.is_members_only and visible_post.author_id == actor.id:
        require_club_member(actor, db.session.get_one(Club, visible_post.club_id))
