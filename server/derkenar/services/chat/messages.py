"""Changes to a sent message. Each one locks the channel."""

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.dialects.postgresql import insert

from derkenar.access.chat import (
    get_access_by_name,
    get_readable_message,
    get_visible_message,
    require_channel_moderator,
)
from derkenar.access.clubs import select_member_ids
from derkenar.access.lookup import get_row
from derkenar.access.users import require_social_write_access
from derkenar.database import update_row
from derkenar.extensions import db
from derkenar.models.chat import Message, MessageKind, MessageReaction
from derkenar.models.poll import Poll
from derkenar.models.user import User
from derkenar.schemas.chat_requests import MessageRequest, PinMessageRequest, ReactToMessageRequest
from derkenar.services.chat.delivery import emit_message_change
from derkenar.services.chat.notifications import notify_about_pin
from derkenar.services.clubs.changes import emit_club_change
from derkenar.services.media.purge import delete_detached_media
from derkenar.utils.clock import get_current_time

ERASED_CONTENT = {
    "kind": MessageKind.TEXT,
    "text": "",
    "photo_key": None,
    "book_id": None,
    "reply_to_id": None,
    "is_spoiler": False,
    "spoiler_page": None,
    "spoiler_book_id": None,
    "spoiler_page_count": None,
    "is_pinned": False,
}


def delete_message(actor: User, request: MessageRequest) -> None:
    """A club admin can delete any message, also one that a block hides from them."""
    access = get_access_by_name(actor, request.channel, lock=True)
    if access.can_moderate:
        message = get_row(
            Message, Message.id == request.message_id, Message.channel_id == access.channel.id
        )
    else:
        message = get_visible_message(access, request.message_id)
    if message.sender_id != actor.id:
        require_channel_moderator(access)
        require_social_write_access(actor)

    if message.poll_id and access.club_id:
        emit_club_change(select_member_ids(access.club_id), access.club_id)
    if message.deleted_at is None:
        photo_keys = [message.photo_key] if message.photo_key else []
        erase_messages(Message.id == message.id)
        delete_detached_media(photo_keys)
        emit_message_change(message)


def erase_messages(condition: ColumnElement[bool]) -> None:
    """Clear the content of matching messages. Their rows keep the sequence and the client id."""
    message_ids = select(Message.id).where(condition)
    db.session.execute(delete(MessageReaction).where(MessageReaction.message_id.in_(message_ids)))
    db.session.execute(delete(Poll).where(Poll.id.in_(select(Message.poll_id).where(condition))))
    db.session.execute(
        update(Message)
        .where(condition, Message.deleted_at.is_(None))
        .values(**ERASED_CONTENT, deleted_at=get_current_time())
    )


def set_reaction(actor: User, request: ReactToMessageRequest) -> None:
    require_social_write_access(actor)
    access = get_access_by_name(actor, request.channel, lock=True)
    message = get_readable_message(access, request.message_id)

    identity = {"message_id": message.id, "user_id": actor.id}
    if request.kind is None:
        db.session.execute(delete(MessageReaction).filter_by(**identity))
    else:
        db.session.execute(
            insert(MessageReaction)
            .values(**identity, kind=request.kind)
            .on_conflict_do_update(index_elements=list(identity), set_={"kind": request.kind})
        )
    emit_message_change(message, affects_unread_count=False)


def set_pinned(actor: User, request: PinMessageRequest) -> None:
    """A channel has one pinned message, so pinning replaces the previous one."""
    require_social_write_access(actor)
    access = get_access_by_name(actor, request.channel, lock=True)
    require_channel_moderator(access)
    message = get_readable_message(access, request.message_id)
    if message.is_pinned == request.is_pinned:
        return

    pinned_message = db.session.scalar(
        select(Message).where(Message.channel_id == access.channel.id, Message.is_pinned)
    )
    if pinned_message:
        update_row(pinned_message, {"is_pinned": False})
        emit_message_change(pinned_message, affects_unread_count=False)
    if request.is_pinned:
        update_row(message, {"is_pinned": True})
        emit_message_change(message, affects_unread_count=False)
        notify_about_pin(access, message)
