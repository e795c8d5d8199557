from uuid import UUID

from sqlalchemy import bindparam, delete
from sqlalchemy.dialects.postgresql import insert

from derkenar.access.content import require_not_removed
from derkenar.access.posts import lock_visible_post
from derkenar.access.users import require_social_write_access
from derkenar.database import update_row
from derkenar.extensions import db
from derkenar.models.notification import NotificationKind
from derkenar.models.post import Like
from derkenar.models.user import User
from derkenar.schemas.posts import LikeStateSchema
from derkenar.services.posts import notify_about_post

INSERT_LIKE = insert(Like).on_conflict_do_nothing().returning(Like.post_id)
DELETE_LIKE = (
    delete(Like)
    .where(Like.post_id == bindparam("post_id"), Like.user_id == bindparam("user_id"))
    .returning(Like.post_id)
)


def like_post(actor: User, post_id: UUID) -> LikeStateSchema:
    require_social_write_access(actor)
    post = lock_visible_post(actor, post_id)
    require_not_removed(post)
    if db.session.scalar(INSERT_LIKE, {"post_id": post.id, "user_id": actor.id}):
        update_row(post, {"like_count": post.like_count + 1})
        notify_about_post(actor, post, NotificationKind.POST_LIKED, [post.author_id])
    return LikeStateSchema(is_liked=True, like_count=post.like_count)


def unlike_post(actor: User, post_id: UUID) -> LikeStateSchema:
    post = lock_visible_post(actor, post_id)
    if db.session.scalar(DELETE_LIKE, {"post_id": post.id, "user_id": actor.id}):
        update_row(post, {"like_count": post.like_count - 1})
    return LikeStateSchema(is_liked=False, like_count=post.like_count)
