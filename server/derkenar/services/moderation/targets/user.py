import secrets
from uuid import UUID

from sqlalchemy import select

from derkenar.access.lookup import get_row
from derkenar.database import lock_row, update_row
from derkenar.extensions import db
from derkenar.models.base import ContentState
from derkenar.models.chat import Conversation, Message
from derkenar.models.comment import Comment
from derkenar.models.moderation import Sanction
from derkenar.models.post import Post
from derkenar.models.report import TargetType
from derkenar.models.user import User, UserStatus
from derkenar.queries.handles import is_handle_available
from derkenar.queries.moderation.terms import find_flagged_terms
from derkenar.services.moderation.evidence import ContentCopy, Evidence, report_flagged_terms
from derkenar.services.moderation.photos import set_photo_state
from derkenar.services.moderation.targets.comment import copy_comment
from derkenar.services.moderation.targets.message import copy_latest_messages
from derkenar.services.moderation.texts import replace_texts, restore_texts

DIRECT_MESSAGE_COUNT = 20
COMMENT_COUNT = 10


def collect_evidence(reporter: User, user_id: UUID) -> Evidence:
    """The context is what the user last wrote to the reporter, which a block hides from them."""
    user = get_row(User, User.id == user_id, User.status != UserStatus.DELETED)
    context = [*copy_direct_messages(user, reporter), *copy_comments(user, reporter)]
    context.sort(key=lambda content: content.published_at)
    return Evidence(TargetType.USER, user.id, copy_profile(user), context)


def set_state(user_id: UUID, state: ContentState, removal: Sanction) -> None:
    user = db.session.get_one(User, user_id)
    lock_row(user)
    if user.status == UserStatus.DELETED:
        return
    if state == ContentState.REMOVED:
        clear_profile(user, removal)
    else:
        restore_profile(user, removal)
    set_photo_state([removal.removed_avatar_key], state)


def clear_profile(user: User, removal: Sanction) -> None:
    """Users cannot choose a new handle, so only one with a flagged term is replaced."""
    handle = f"okur_{secrets.token_hex(6)}" if find_flagged_terms(user.handle) else user.handle
    removal.replaced_texts = replace_texts(
        user, {"handle": handle, "display_name": handle, "bio": ""}
    )
    removal.removed_avatar_key = user.avatar_key
    update_row(user, {"avatar_key": None})


def restore_profile(user: User, removal: Sanction) -> None:
    """Keeps whatever the user has set since the removal."""
    replaced_texts = dict(removal.replaced_texts)
    if not is_handle_available(str(replaced_texts["handle"]["original"])):
        del replaced_texts["handle"]
    restore_texts(user, replaced_texts)
    update_row(user, {"avatar_key": user.avatar_key or removal.removed_avatar_key})


def check_profile_terms(user: User, changed_text: str) -> None:
    """Only `changed_text` is matched, so that a reviewed profile is not queued by every edit."""
    report_flagged_terms(
        changed_text, lambda: Evidence(TargetType.USER, user.id, copy_profile(user))
    )


def copy_profile(user: User) -> ContentCopy:
    return ContentCopy(user.id, user.bio, user.created_at, photo_keys=[user.avatar_key])


def copy_direct_messages(sender: User, recipient: User) -> list[ContentCopy]:
    return copy_latest_messages(
        DIRECT_MESSAGE_COUNT,
        Conversation.first_user_id == min(sender.id, recipient.id),
        Conversation.second_user_id == max(sender.id, recipient.id),
        Message.channel_id == Conversation.chat_channel_id,
        Message.sender_id == sender.id,
    )


def copy_comments(author: User, post_author: User) -> list[ContentCopy]:
    comments = db.session.scalars(
        select(Comment)
        .join(Post)
        .where(
            Comment.author_id == author.id,
            Comment.deleted_at.is_(None),
            Post.author_id == post_author.id,
        )
        .order_by(Comment.created_at.desc())
        .limit(COMMENT_COUNT)
    )
    return [copy_comment(comment) for comment in comments]
