import secrets

from sqlalchemy import delete, select, union, update

from derkenar.access.account_lock import lock_account_exclusively
from derkenar.database import commit_transaction, lock_rows, update_row
from derkenar.extensions import db
from derkenar.models.chat import Message
from derkenar.models.club import Club
from derkenar.models.comment import Comment
from derkenar.models.media import Media
from derkenar.models.note import Note, NoteReply
from derkenar.models.post import Like, Post
from derkenar.models.shelf_import import ShelfImport
from derkenar.models.user import User, UserRole, UserStatus
from derkenar.schemas.account import DeleteAccountRequest
from derkenar.services.account.passwords import require_password
from derkenar.services.account.references import CLEARED_REFERENCES, DELETED_REFERENCES
from derkenar.services.chat.messages import erase_messages
from derkenar.services.clubs.own_membership import leave_all_clubs
from derkenar.services.comments import erase_comments
from derkenar.services.follows import end_all_follows
from derkenar.services.media.purge import delete_unattached_media
from derkenar.services.moderation.sanctions import erase_removed_profiles
from derkenar.services.posts import erase_posts
from derkenar.services.readings.notes import erase_notes, erase_replies
from derkenar.services.shelf.entries import clear_shelf
from derkenar.services.video.calls import end_user_calls

ANONYMIZED_VALUES = {
    "status": UserStatus.DELETED,
    "display_name": "Deleted reader",
    "email": None,
    "email_verified_at": None,
    "password_hash": None,
    "bio": "",
    "city": None,
    "avatar_key": None,
    "role": UserRole.READER,
    "suspended_until": None,
}


def delete_account(actor: User, request: DeleteAccountRequest) -> None:
    require_password(actor, request.password)
    erase_account(actor, erase_content=request.erase_content)


def erase_account(user: User, *, erase_content: bool) -> None:
    """The steps follow the lock order: imports, clubs, events, books, posts, users."""
    exclude_own_writes(user)
    if user.status == UserStatus.DELETED:
        return

    # Keeps the import job from adding entries after `clear_shelf`.
    lock_rows(ShelfImport, ShelfImport.user_id == user.id)
    leave_all_clubs(user)
    end_user_calls(user.id)
    if erase_content:
        erase_club_covers(user)
        erase_messages(Message.sender_id == user.id)
        erase_notes(Note.author_id == user.id)
        erase_replies(NoteReply.author_id == user.id)

    clear_shelf(user)
    lock_related_posts(user)
    delete_likes(user)
    if erase_content:
        erase_posts(Post.author_id == user.id)
        erase_comments(Comment.author_id == user.id)

    end_all_follows(user)
    update_row(user, {**ANONYMIZED_VALUES, "handle": f"deleted_{secrets.token_hex(6)}"})
    erase_removed_profiles(user)
    remove_references(user)
    delete_unattached_media(Media.owner_id == user.id)


def exclude_own_writes(user: User) -> None:
    # Releases this request's shared lock, with which two deletions would wait for each other.
    commit_transaction()
    lock_account_exclusively(user.id)
    db.session.refresh(user)


def erase_club_covers(user: User) -> None:
    own_keys = select(Media.key).where(Media.owner_id == user.id)
    db.session.execute(update(Club).where(Club.cover_key.in_(own_keys)).values(cover_key=None))


def lock_related_posts(user: User) -> None:
    """Locking in id order prevents a deadlock between two concurrent deletions."""
    post_ids = union(
        select(Post.id).where(Post.author_id == user.id),
        select(Comment.post_id).where(Comment.author_id == user.id),
        select(Like.post_id).where(Like.user_id == user.id),
    )
    posts = select(Post.id).where(Post.id.in_(post_ids)).order_by(Post.id)
    db.session.execute(posts.with_for_update(key_share=True))


def delete_likes(user: User) -> None:
    likes = delete(Like).where(Like.user_id == user.id).returning(Like.post_id).cte()
    db.session.execute(
        update(Post).where(Post.id == likes.c.post_id).values(like_count=Post.like_count - 1)
    )


def remove_references(user: User) -> None:
    for column in DELETED_REFERENCES:
        db.session.execute(delete(column.class_).where(column == user.id))
    for column in CLEARED_REFERENCES:
        db.session.execute(update(column.class_).where(column == user.id).values({column: None}))
