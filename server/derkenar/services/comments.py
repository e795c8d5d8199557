"""Every comment write locks the post, which keeps `comment_count` exact."""

from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, and_, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert

from derkenar.access.content import lock_editable_content, require_author, require_not_removed
from derkenar.access.lookup import get_row
from derkenar.access.posts import get_visible_comment, lock_visible_post, require_post_audience
from derkenar.access.users import require_social_write_access
from derkenar.database import lock_row, update_row
from derkenar.extensions import db
from derkenar.models.base import ContentState
from derkenar.models.comment import Comment
from derkenar.models.notification import NotificationKind
from derkenar.models.post import Post
from derkenar.models.user import User
from derkenar.services.mentions import find_mentioned_user_ids
from derkenar.services.moderation.targets.comment import check_comment_terms
from derkenar.services.notifications.delivery import find_recipient_ids
from derkenar.services.posts import build_post_notification, notify_about_post
from derkenar.utils.clock import get_current_time

COMMENT_BY_IDEMPOTENCY_KEY = select(Comment).where(
    Comment.author_id == bindparam("author_id"),
    Comment.idempotency_key == bindparam("idempotency_key"),
)
INSERT_COMMENT = insert(Comment).on_conflict_do_nothing().returning(Comment)


def create_comment(
    actor: User, post_id: UUID, text: str, idempotency_key: str | None = None
) -> Comment:
    """A repeated `idempotency_key` returns the first comment."""
    require_social_write_access(actor)
    post = lock_visible_post(actor, post_id)
    require_post_audience(actor, post)
    require_not_removed(post)

    identity = {"author_id": actor.id, "idempotency_key": idempotency_key or str(uuid4())}
    comment = db.session.scalar(INSERT_COMMENT, identity | {"post_id": post.id, "text": text})
    if comment is None:
        return db.session.scalars(COMMENT_BY_IDEMPOTENCY_KEY, identity).one()

    update_row(post, {"comment_count": post.comment_count + 1})
    notify_about_comment(actor, post, comment)
    check_comment_terms(comment)
    return comment


def notify_about_comment(actor: User, post: Post, comment: Comment) -> None:
    mentioned_ids = find_mentioned_user_ids(comment.text)
    notify_about_post(actor, post, NotificationKind.MENTIONED, mentioned_ids, comment)

    # The author hears of a comment once: as a mention, unless that category is turned off.
    mention = build_post_notification(actor, post, NotificationKind.MENTIONED, comment)
    if post.author_id not in mentioned_ids or not find_recipient_ids([post.author_id], mention):
        notify_about_post(actor, post, NotificationKind.POST_COMMENTED, [post.author_id], comment)


def update_comment(actor: User, comment_id: UUID, text: str) -> None:
    require_social_write_access(actor)
    comment = get_visible_comment(actor, comment_id)
    post = lock_visible_post(actor, comment.post_id)
    require_post_audience(actor, post)
    lock_editable_content(actor, comment)
    if text == comment.text:
        return

    mentioned_ids = find_mentioned_user_ids(text, previous_text=comment.text)
    update_row(comment, {"text": text, "edited_at": get_current_time()})
    notify_about_post(actor, post, NotificationKind.MENTIONED, mentioned_ids, comment)
    check_comment_terms(comment)


def delete_comment(actor: User, comment_id: UUID) -> None:
    """The comment's author and the post's author can delete it."""
    comment = get_row(Comment, Comment.id == comment_id)
    post = get_row(Post, Post.id == comment.post_id)
    if actor.id not in (comment.author_id, post.author_id):
        require_author(actor, get_visible_comment(actor, comment_id))
    lock_row(post)
    erase_comments(Comment.id == comment.id)


def erase_comments(condition: ColumnElement[bool]) -> None:
    """The caller holds the locks of the posts whose comments meet `condition`."""
    is_erasable = and_(condition, Comment.deleted_at.is_(None))
    counts = (
        select(Comment.post_id, func.count().label("comment_count"))
        .where(is_erasable, Comment.state == ContentState.VISIBLE)
        .group_by(Comment.post_id)
        .subquery()
    )
    db.session.execute(
        update(Post)
        .where(Post.id == counts.c.post_id)
        .values(comment_count=Post.comment_count - counts.c.comment_count)
    )
    db.session.execute(
        update(Comment).where(is_erasable).values(text="", deleted_at=get_current_time())
    )
