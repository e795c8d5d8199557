from uuid import UUID

from sqlalchemy import ColumnElement, exists, or_, select

from derkenar.access.lookup import get_row
from derkenar.access.reports import was_member_since, was_not_blocked_at
from derkenar.database import lock_row, update_row
from derkenar.extensions import db
from derkenar.models.base import ContentState
from derkenar.models.chat import ChatChannel, Conversation, Message
from derkenar.models.club import Club, Membership, MembershipRole
from derkenar.models.moderation import Sanction
from derkenar.models.report import TargetType
from derkenar.models.user import User
from derkenar.services.chat.delivery import emit_message_change
from derkenar.services.moderation.evidence import (
    ContentCopy,
    Evidence,
    find_book_title,
    report_flagged_terms,
)
from derkenar.services.moderation.photos import set_photo_state

CONTEXT_MESSAGE_COUNT = 5


def collect_evidence(reporter: User, message_id: UUID) -> Evidence:
    message = get_row(
        Message,
        Message.id == message_id,
        Message.state == ContentState.VISIBLE,
        Message.deleted_at.is_(None),
        or_(
            was_not_blocked_at(Message.created_at, Message.sender_id, reporter),
            is_channel_admin(reporter),
        ),
        was_in_channel(reporter),
    )
    context = copy_latest_messages(
        CONTEXT_MESSAGE_COUNT,
        Message.channel_id == message.channel_id,
        Message.sequence < message.sequence,
    )
    return Evidence(TargetType.MESSAGE, message.id, copy_message(message), context)


def set_state(message_id: UUID, state: ContentState, _removal: Sanction) -> None:
    message = db.session.get_one(Message, message_id)
    lock_row(db.session.get_one(ChatChannel, message.channel_id))
    lock_row(message)
    update_row(message, {"state": state, "is_pinned": False})
    set_photo_state([message.photo_key], state)
    emit_message_change(message)


def check_message_terms(message: Message) -> None:
    """Earlier messages stay out of this report, because no participant chose to share them."""
    report_flagged_terms(
        message.text, lambda: Evidence(TargetType.MESSAGE, message.id, copy_message(message))
    )


def was_in_channel(user: User) -> ColumnElement[bool]:
    return or_(
        exists().where(
            Conversation.chat_channel_id == Message.channel_id,
            or_(Conversation.first_user_id == user.id, Conversation.second_user_id == user.id),
        ),
        exists().where(
            Club.chat_channel_id == Message.channel_id,
            was_member_since(Message.created_at, Club.id, user),
        ),
    )


def is_channel_admin(user: User) -> ColumnElement[bool]:
    """A club admin can read the messages that a block hides."""
    return exists().where(
        Club.chat_channel_id == Message.channel_id,
        Membership.club_id == Club.id,
        Membership.user_id == user.id,
        Membership.role != MembershipRole.MEMBER,
    )


def copy_latest_messages(count: int, *conditions: ColumnElement[bool]) -> list[ContentCopy]:
    """Copy the last `count` undeleted messages that meet `conditions`, oldest first."""
    messages = db.session.scalars(
        select(Message)
        .where(Message.deleted_at.is_(None), *conditions)
        .order_by(Message.sequence.desc())
        .limit(count)
    ).all()
    return [copy_message(message) for message in reversed(messages)]


def copy_message(message: Message) -> ContentCopy:
    title = find_book_title(message.book_id)
    return ContentCopy(
        message.sender_id, message.text, message.created_at, title, [message.photo_key]
    )
