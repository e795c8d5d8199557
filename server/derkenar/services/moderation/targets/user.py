from uuid import UUID

from derkenar.access.lookup import get_row
from derkenar.database import lock_row, update_row
from derkenar.extensions import db
from derkenar.models.base import ContentState
from derkenar.models.chat import Conversation, Message
from derkenar.models.moderation import Sanction
from derkenar.models.report import TargetType
from derkenar.models.user import User, UserStatus
from derkenar.services.moderation.evidence import ContentCopy, Evidence, report_flagged_terms
from derkenar.services.moderation.photos import set_photo_state
from derkenar.services.moderation.targets.message import copy_latest_messages

DIRECT_MESSAGE_COUNT = 20


def collect_evidence(reporter: User, user_id: UUID) -> Evidence:
    """The context is the user's latest direct messages to the reporter, whatever the blocks."""
    user = get_row(User, User.id == user_id, User.status != UserStatus.DELETED)
    messages = copy_latest_messages(
        DIRECT_MESSAGE_COUNT,
        Conversation.first_user_id == min(user.id, reporter.id),
        Conversation.second_user_id == max(user.id, reporter.id),
        Message.channel_id == Conversation.chat_channel_id,
        Message.sender_id == user.id,
    )
    return Evidence(TargetType.USER, user.id, copy_profile(user), messages)


def set_state(user_id: UUID, state: ContentState, removal: Sanction) -> None:
    """Removal clears the avatar and the bio. Restoring keeps any that were set since."""
    user = db.session.get_one(User, user_id)
    lock_row(user)
    if user.status == UserStatus.DELETED:
        return
    if state == ContentState.REMOVED:
        update_row(removal, {"removed_bio": user.bio, "removed_avatar_key": user.avatar_key})
        update_row(user, {"bio": "", "avatar_key": None})
    else:
        avatar_key = user.avatar_key or removal.removed_avatar_key
        update_row(user, {"bio": user.bio or removal.removed_bio, "avatar_key": avatar_key})
    set_photo_state([removal.removed_avatar_key], state)


def check_profile_terms(user: User, changed_text: str) -> None:
    """Only `changed_text` is matched, so that a reviewed profile is not queued by every edit."""
    report_flagged_terms(
        changed_text, lambda: Evidence(TargetType.USER, user.id, copy_profile(user))
    )


def copy_profile(user: User) -> ContentCopy:
    return ContentCopy(user.id, user.bio, user.created_at, photo_keys=[user.avatar_key])
