from uuid import UUID

from sqlalchemy import bindparam, select

from derkenar.access.books import lock_visible_book, lock_visible_books
from derkenar.access.chat import CHANNEL_ID, ChannelAccess, get_access_by_name, get_visible_message
from derkenar.access.media import require_own_media
from derkenar.access.readings import get_progress
from derkenar.access.users import require_social_write_access
from derkenar.database import insert_row
from derkenar.errors.chat import ReplyTargetUnavailableError
from derkenar.errors.common import InvalidInputError, NotFoundError
from derkenar.extensions import db
from derkenar.models.chat import Message, MessageKind
from derkenar.models.shelf import ShelfEntry
from derkenar.models.user import User
from derkenar.queries.chat.messages import get_broadcast_message, get_message
from derkenar.queries.readings.readings import find_current_reading
from derkenar.schemas.chat import MessageSchema
from derkenar.schemas.chat_requests import SendMessageRequest
from derkenar.services.chat.conversations import record_direct_message
from derkenar.services.chat.delivery import emit_new_message
from derkenar.services.chat.notifications import notify_about_message
from derkenar.services.moderation.targets.message import check_message_terms

SENT_MESSAGE_ID = select(Message.id).where(
    Message.sender_id == bindparam("sender_id"),
    Message.channel_id == CHANNEL_ID,
    Message.client_message_id == bindparam("client_message_id"),
)


def send_message(actor: User, request: SendMessageRequest) -> MessageSchema:
    require_social_write_access(actor)
    access = get_access_by_name(actor, request.channel, lock=True)
    identity = {
        "sender_id": actor.id,
        "channel_id": access.channel.id,
        "client_message_id": request.client_message_id,
    }
    if sent_message_id := db.session.scalar(SENT_MESSAGE_ID, identity):
        return get_message(access, sent_message_id)

    message = build_message(access, request)
    delivered_message = publish_message(access, message)
    check_message_terms(message)
    notify_about_message(access, message)
    return delivered_message


def publish_message(access: ChannelAccess, message: Message) -> MessageSchema:
    """Append the actor's unsaved `message` and deliver it. `access` must hold the channel lock."""
    access.channel.last_sequence += 1
    message.sequence = access.channel.last_sequence
    message.channel_id = access.channel.id
    message.sender_id = access.actor.id
    insert_row(message)
    if access.conversation_id:
        record_direct_message(access, message)

    delivered_message = get_broadcast_message(access, message.id)
    emit_new_message(access.channel.id, delivered_message)
    return delivered_message


def build_message(access: ChannelAccess, request: SendMessageRequest) -> Message:
    message = Message(
        client_message_id=request.client_message_id,
        text=request.text,
        is_spoiler=request.is_spoiler,
        spoiler_page=request.spoiler_page,
    )
    if request.photo_key:
        require_own_media(access.actor, [request.photo_key])
        message.kind = MessageKind.PHOTO
        message.photo_key = request.photo_key
    spoiler_book_id = find_spoiler_book_id(access, request)
    if request.book_id and spoiler_book_id:
        # Takes both locks in id order, so that two senders cannot deadlock.
        lock_visible_books(access.actor, request.book_id, spoiler_book_id)
    if request.book_id:
        message.kind = MessageKind.BOOK
        message.book_id = lock_visible_book(access.actor, request.book_id).id
    if request.reply_to_id:
        message.reply_to_id = get_reply_target(access, request.reply_to_id).id
    if spoiler_book_id:
        set_spoiler_edition(access.actor, message, spoiler_book_id)
    return message


def get_reply_target(access: ChannelAccess, message_id: UUID) -> Message:
    try:
        return get_visible_message(access, message_id)
    except NotFoundError as error:
        raise ReplyTargetUnavailableError from error


def find_spoiler_book_id(access: ChannelAccess, request: SendMessageRequest) -> UUID | None:
    """In a club, a page without a book refers to the sender's edition of the current reading."""
    if request.spoiler_book_id or not (request.spoiler_page and access.club_id):
        return request.spoiler_book_id
    reading = find_current_reading(access.club_id)
    if reading is None:
        return None
    progress = get_progress(access.actor, reading.book_id)
    return progress.book_id if request.spoiler_page <= (progress.page_count or 0) else None


def set_spoiler_edition(actor: User, message: Message, book_id: UUID) -> None:
    book = lock_visible_book(actor, book_id)
    page_count = book.pages or db.session.scalar(
        select(ShelfEntry.page_count).filter_by(user_id=actor.id, book_id=book.id)
    )
    if page_count and message.spoiler_page and message.spoiler_page > page_count:
        raise InvalidInputError(fields={"spoilerPage": f"The book has {page_count} pages"})
    message.spoiler_book_id = book.id
    message.spoiler_page_count = page_count
