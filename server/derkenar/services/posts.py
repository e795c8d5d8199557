from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, select, update
from sqlalchemy.dialects.postgresql import insert

from derkenar.access.books import lock_visible_book
from derkenar.access.clubs import lock_visible_club, require_club_member
from derkenar.access.content import require_author, require_not_removed
from derkenar.access.lookup import get_row
from derkenar.access.media import require_own_media
from derkenar.access.posts import get_visible_post, lock_visible_post, require_post_audience
from derkenar.access.users import require_social_write_access
from derkenar.database import lock_row, update_row
from derkenar.errors.common import InvalidInputError
from derkenar.errors.posts import PostAlreadyPublishedError
from derkenar.extensions import db
from derkenar.models.book import Book
from derkenar.models.club import ClubVisibility
from derkenar.models.comment import Comment
from derkenar.models.notification import NotificationKind
from derkenar.models.post import Like, Post, PostKind
from derkenar.models.user import User
from derkenar.schemas.posts import CreatePostRequest, UpdatePostRequest
from derkenar.schemas.shelf import ChangeTiming
from derkenar.services.media.purge import delete_detached_media
from derkenar.services.mentions import find_mentioned_user_ids
from derkenar.services.moderation.targets.post import check_post_terms
from derkenar.services.notifications.content import NotificationContent
from derkenar.services.notifications.delivery import notify_users
from derkenar.services.post_photos import attach_photos, detach_photos, replace_photos
from derkenar.services.shelf.entries import rate_book, rate_locked_book
from derkenar.utils.clock import get_current_time

POST_BY_IDEMPOTENCY_KEY = select(Post).where(
    Post.author_id == bindparam("author_id"), Post.idempotency_key == bindparam("idempotency_key")
)
INSERT_POST = insert(Post).on_conflict_do_nothing().returning(Post)


def create_post(actor: User, request: CreatePostRequest, idempotency_key: str) -> Post:
    """A repeated `idempotency_key` returns the first post, even if it would be refused now."""
    identity = {"author_id": actor.id, "idempotency_key": idempotency_key}
    if existing_post := db.session.scalar(POST_BY_IDEMPOTENCY_KEY, identity):
        # The client applies any other difference as an edit, which cannot change these two.
        if existing_post.deleted_at or existing_post.club_id != request.club_id:
            raise PostAlreadyPublishedError
        return existing_post

    values, book = validate_new_post(actor, request)
    post = db.session.scalar(INSERT_POST, identity | values)
    if post is None:
        # A concurrent request with the same key committed first.
        return db.session.scalars(POST_BY_IDEMPOTENCY_KEY, identity).one()

    attach_photos(post, request.photo_keys)
    if book and post.rating:
        rate_locked_book(actor, book, post.rating, request)
    notify_about_post(actor, post, NotificationKind.MENTIONED, find_mentioned_user_ids(post.text))
    check_post_terms(post)
    return post


def validate_new_post(
    actor: User, request: CreatePostRequest
) -> tuple[dict[str, Any], Book | None]:
    """Return the column values of the post and its locked book."""
    require_social_write_access(actor)
    validate_review_fields(request.kind, request.book_id, request.rating)
    values = request.model_dump(exclude={"photo_keys", *ChangeTiming.model_fields})
    if request.club_id:
        # Without the lock, a post could stay public in a club that starts to require approval.
        club = lock_visible_club(actor, request.club_id)
        require_club_member(actor, club)
        values["is_members_only"] = club.visibility == ClubVisibility.APPROVAL
    # Without the lock, a concurrent merge would leave the post on the duplicate.
    book = lock_visible_book(actor, request.book_id) if request.book_id else None
    require_own_media(actor, request.photo_keys)
    return values | {"book_id": book and book.id}, book


def validate_review_fields(kind: PostKind, book_id: UUID | None, rating: float | None) -> None:
    if kind == PostKind.REVIEW and book_id is None:
        raise InvalidInputError(fields={"bookId": "Required when kind is review"})
    if kind != PostKind.REVIEW and rating is not None:
        raise InvalidInputError(fields={"rating": "Allowed only when kind is review"})


def update_post(actor: User, post_id: UUID, request: UpdatePostRequest) -> None:
    require_social_write_access(actor)
    post = get_visible_post(actor, post_id)
    require_author(actor, post)
    require_post_audience(actor, post)

    values = request.model_dump(exclude_unset=True, exclude={"photo_keys"})
    if request.book_id and request.book_id != post.book_id:
        values["book_id"] = lock_visible_book(actor, request.book_id).id
    book_id, rating = values.get("book_id", post.book_id), values.get("rating", post.rating)
    if book_id and rating and (book_id, rating) != (post.book_id, post.rating):
        # This locks the book, so it precedes the lock of the post.
        rate_book(actor, book_id, rating, ChangeTiming())

    post = lock_visible_post(actor, post_id)
    require_not_removed(post)
    changes = {name: value for name, value in values.items() if value != getattr(post, name)}
    if changes:
        apply_changes(actor, post, changes)
    if "photo_keys" in request.model_fields_set:
        replace_photos(actor, post, request.photo_keys or [])
    if "text" in changes:
        check_post_terms(post)


def apply_changes(actor: User, post: Post, changes: dict[str, Any]) -> None:
    validate_review_fields(
        changes.get("kind", post.kind),
        changes.get("book_id", post.book_id),
        changes.get("rating", post.rating),
    )
    mentioned_ids = find_mentioned_user_ids(changes.get("text", ""), previous_text=post.text)
    update_row(post, changes | {"edited_at": get_current_time()})
    notify_about_post(actor, post, NotificationKind.MENTIONED, mentioned_ids)


def delete_post(actor: User, post_id: UUID) -> None:
    """Erase the post with its likes and comments. A review's shelf rating stays."""
    post = get_row(Post, Post.id == post_id)
    if post.author_id != actor.id:
        require_author(actor, get_visible_post(actor, post_id))
    lock_row(post)
    erase_posts(Post.id == post.id)


def erase_posts(condition: ColumnElement[bool]) -> None:
    """The caller holds the locks of the posts that meet `condition`."""
    post_ids = select(Post.id).where(condition)
    erased = {"text": "", "deleted_at": get_current_time()}
    delete_detached_media(detach_photos(condition))
    db.session.execute(delete(Like).where(Like.post_id.in_(post_ids)))
    db.session.execute(update(Comment).where(Comment.post_id.in_(post_ids)).values(erased))
    db.session.execute(
        update(Post)
        .where(condition, Post.deleted_at.is_(None))
        .values(**erased, rating=None, like_count=0, comment_count=0)
    )


def notify_about_post(
    actor: User,
    post: Post,
    kind: NotificationKind,
    user_ids: Sequence[UUID],
    comment: Comment | None = None,
) -> None:
    recipient_ids = [user_id for user_id in user_ids if user_id != actor.id]
    if recipient_ids:
        notify_users(recipient_ids, build_post_notification(actor, post, kind, comment))


def build_post_notification(
    actor: User, post: Post, kind: NotificationKind, comment: Comment | None
) -> NotificationContent:
    return NotificationContent(kind, f"posts/{post.id}", actor, post=post, comment=comment)
