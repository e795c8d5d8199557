from typing import Any
from uuid import UUID

from sqlalchemy import (
    JSON,
    ColumnElement,
    Select,
    Text,
    bindparam,
    case,
    func,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import aliased

from derkenar.access.chat import (
    CHANNEL_ID,
    ChannelAccess,
    get_channel_access,
    get_readable_message,
    is_message_readable,
    is_message_visible,
    require_channel_moderator,
)
from derkenar.access.lookup import get_row
from derkenar.access.users import is_not_blocked
from derkenar.access.viewer import VIEWER_ID
from derkenar.models.base import ContentState
from derkenar.models.book import Book
from derkenar.models.chat import Message, MessageReaction
from derkenar.models.user import User
from derkenar.queries.pagination import ROW_LIMIT, AnySelect, fetch_page, paginate_statement
from derkenar.queries.polls import select_message_poll
from derkenar.queries.rows import build_json_object, fetch_all, fetch_one
from derkenar.queries.summaries import (
    Fields,
    label_fields,
    select_book_summary,
    select_photo,
    select_user_summary,
)
from derkenar.schemas.base import Page, PageQuery
from derkenar.schemas.chat import MessageHistorySchema, MessageSchema, ReactionSchema


def get_message_summary_fields(message: type[Message]) -> Fields:
    book_title = select(Book.title).where(Book.id == message.book_id).correlate_except(Book)
    return {
        "id": message.id,
        "sequence": message.sequence,
        "sender": select_user_summary(message.sender_id),
        "kind": message.kind,
        "text": message.text,
        "book_title": book_title.scalar_subquery(),
        "is_spoiler": message.is_spoiler,
        "spoiler_page": message.spoiler_page,
        "spoiler_page_count": message.spoiler_page_count,
        "spoiler_book_id": message.spoiler_book_id,
        "state": message.state,
        "is_deleted": message.deleted_at.is_not(None),
        "created_at": message.created_at,
    }


def select_message_summary(message: type[Message]) -> Select[Any]:
    summary = build_json_object(**get_message_summary_fields(message))
    return select(summary).correlate_except(message)


def select_quoted_message() -> ColumnElement[Any]:
    quoted = aliased(Message)
    summary = select_message_summary(quoted).where(
        quoted.id == Message.reply_to_id, is_message_readable(quoted)
    )
    return case((Message.reply_to_id.is_not(None), summary.scalar_subquery()))


def select_reaction_counts() -> ColumnElement[Any]:
    counts = (
        select(
            MessageReaction.kind,
            func.count().label("user_count"),
            func.bool_or(MessageReaction.user_id == VIEWER_ID).label("is_own"),
            func.min(MessageReaction.created_at).label("first_created_at"),
        )
        .where(MessageReaction.message_id == Message.id, is_not_blocked(MessageReaction.user_id))
        .group_by(MessageReaction.kind)
        .correlate(Message)
        .subquery()
    )
    count = build_json_object(kind=counts.c.kind, count=counts.c.user_count, is_own=counts.c.is_own)
    count_list = func.json_agg(aggregate_order_by(count, counts.c.first_created_at), type_=JSON)
    return select(func.coalesce(count_list, literal_column("'[]'", JSON))).scalar_subquery()


CHANNEL_MESSAGES: AnySelect = select(
    *label_fields(get_message_summary_fields(Message)),
    bindparam("channel_name", type_=Text).label("channel"),
    Message.client_message_id,
    Message.sender_id,
    Message.reply_to_id,
    Message.is_pinned,
    select_photo(Message.photo_key).label("photo"),
    select_book_summary(Message.book_id).label("book"),
    select_message_poll().label("poll"),
    select_quoted_message().label("reply_to"),
    select_reaction_counts().label("reactions"),
).where(Message.channel_id == CHANNEL_ID, Message.sequence > bindparam("cleared_sequence"))

MESSAGE = CHANNEL_MESSAGES.where(Message.id == bindparam("message_id"), is_message_visible())
PINNED_MESSAGE = CHANNEL_MESSAGES.where(Message.is_pinned, is_message_readable())
HISTORY = (
    CHANNEL_MESSAGES.where(Message.sequence < bindparam("before_sequence"), is_message_visible())
    .order_by(Message.sequence.desc())
    .limit(ROW_LIMIT)
)
BLOCKED_MESSAGES = paginate_statement(
    CHANNEL_MESSAGES.where(
        ~is_not_blocked(Message.sender_id),
        Message.state == ContentState.VISIBLE,
        Message.deleted_at.is_(None),
    ),
    order_by=[Message.sequence],
    descending=True,
)
REACTIONS = paginate_statement(
    select(MessageReaction.kind, select_user_summary(MessageReaction.user_id).label("user")).where(
        MessageReaction.message_id == bindparam("message_id"),
        is_not_blocked(MessageReaction.user_id),
    ),
    order_by=[MessageReaction.created_at, MessageReaction.user_id],
    descending=False,
)


def build_parameters(access: ChannelAccess, **parameters: object) -> dict[str, object]:
    return {
        "viewer_id": access.actor.id,
        "channel_id": access.channel.id,
        "channel_name": access.channel_name,
        "cleared_sequence": access.cleared_sequence,
    } | parameters


def get_message(access: ChannelAccess, message_id: UUID) -> MessageSchema:
    return fetch_one(MESSAGE, MessageSchema, **build_parameters(access, message_id=message_id))


def get_broadcast_message(access: ChannelAccess, message_id: UUID) -> MessageSchema:
    """Read a new message without a viewer, so that it holds nobody's shelf entry."""
    parameters = build_parameters(access, message_id=message_id, viewer_id=None)
    return fetch_one(MESSAGE, MessageSchema, **parameters)


def find_pinned_message(access: ChannelAccess) -> MessageSchema | None:
    messages = fetch_all(PINNED_MESSAGE, MessageSchema, **build_parameters(access))
    return messages[0] if messages else None


def get_history(
    access: ChannelAccess, before_sequence: int | None, limit: int
) -> MessageHistorySchema:
    if before_sequence is None:
        before_sequence = access.channel.last_sequence + 1
    parameters = build_parameters(access, before_sequence=before_sequence, row_limit=limit + 1)
    newest_first = fetch_all(HISTORY, MessageSchema, **parameters)
    return MessageHistorySchema(
        items=newest_first[:limit][::-1], has_older=len(newest_first) > limit
    )


def list_blocked_messages(viewer: User, channel_id: UUID, query: PageQuery) -> Page[MessageSchema]:
    """List what blocks hide from a club admin, who must still be able to moderate it."""
    access = get_channel_access(viewer, channel_id)
    require_channel_moderator(access)
    return fetch_page(BLOCKED_MESSAGES, MessageSchema, query, **build_parameters(access))


def list_reactions(viewer: User, message_id: UUID, query: PageQuery) -> Page[ReactionSchema]:
    channel_id = get_row(Message, Message.id == message_id).channel_id
    message = get_readable_message(get_channel_access(viewer, channel_id), message_id)
    return fetch_page(REACTIONS, ReactionSchema, query, viewer_id=viewer.id, message_id=message.id)
