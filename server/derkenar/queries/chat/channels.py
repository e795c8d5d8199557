from uuid import UUID

from sqlalchemy import ScalarSelect, and_, exists, func, select, union_all

from derkenar.access.chat import (
    CHANNEL_ID,
    CLUB_CHANNEL_PREFIX,
    CONVERSATION_CHANNEL_PREFIX,
    ChannelAccess,
    is_conversation_visible,
)
from derkenar.access.clubs import is_club_member
from derkenar.access.viewer import VIEWER_ID
from derkenar.extensions import db
from derkenar.models.chat import (
    ChannelUserState,
    ChatChannel,
    Conversation,
    ConversationParticipant,
    ConversationState,
)
from derkenar.models.club import Club
from derkenar.models.user import User
from derkenar.queries.chat.messages import find_pinned_message, get_history
from derkenar.queries.chat.unread_counts import select_club_unread_count, select_unread_count
from derkenar.queries.pagination import AnySelect
from derkenar.queries.rows import fetch_all, fetch_one
from derkenar.schemas.chat import ChannelSchema, ChannelStatusSchema, ChatUnreadCountsSchema
from derkenar.schemas.chat_requests import DEFAULT_HISTORY_LIMIT

# More than a screen of messages before the first unread one, so that no older page loads at once.
CONTEXT_MESSAGE_COUNT = 20

LAST_READ_SEQUENCE = func.coalesce(ChannelUserState.last_read_sequence, 0)


def select_statuses(channel_prefix: str, unread_count: ScalarSelect[int]) -> AnySelect:
    is_own_state = and_(
        ChannelUserState.channel_id == ChatChannel.id, ChannelUserState.user_id == VIEWER_ID
    )
    return (
        select(
            func.concat(channel_prefix, ChatChannel.id).label("channel"),
            ChatChannel.last_sequence,
            LAST_READ_SEQUENCE.label("last_read_sequence"),
            unread_count.label("unread_count"),
            ChannelUserState.is_muted.is_(True).label("is_muted"),
        )
        .select_from(ChatChannel)
        .outerjoin(ChannelUserState, is_own_state)
    )


CLUB_STATUSES = select_statuses(CLUB_CHANNEL_PREFIX, select_club_unread_count()).join(
    Club, Club.chat_channel_id == ChatChannel.id
)
CONVERSATION_STATUSES = select_statuses(
    CONVERSATION_CHANNEL_PREFIX, select_unread_count(ChatChannel.id)
)
CLUB_STATUS = CLUB_STATUSES.where(ChatChannel.id == CHANNEL_ID)
CONVERSATION_STATUS = CONVERSATION_STATUSES.where(ChatChannel.id == CHANNEL_ID)

UNREAD_STATUSES = union_all(
    CLUB_STATUSES.where(ChatChannel.last_sequence > LAST_READ_SEQUENCE, is_club_member(Club.id)),
    CONVERSATION_STATUSES.where(
        ChatChannel.last_sequence > LAST_READ_SEQUENCE,
        Conversation.chat_channel_id == ChatChannel.id,
        is_conversation_visible(),
        ConversationParticipant.state == ConversationState.ACCEPTED,
    ),
)
REQUEST_COUNT = select(func.count()).where(
    is_conversation_visible(), ConversationParticipant.state == ConversationState.REQUESTED
)
IS_CLUB_CHANNEL = select(exists().where(Club.chat_channel_id == CHANNEL_ID))


def get_channel_name(channel_id: UUID) -> str:
    is_club_channel = db.session.scalar(IS_CLUB_CHANNEL, {"channel_id": channel_id})
    return f"{CLUB_CHANNEL_PREFIX if is_club_channel else CONVERSATION_CHANNEL_PREFIX}{channel_id}"


def get_channel_status(access: ChannelAccess) -> ChannelStatusSchema:
    return fetch_one(
        CLUB_STATUS if access.club_id else CONVERSATION_STATUS,
        ChannelStatusSchema,
        viewer_id=access.actor.id,
        channel_id=access.channel.id,
    )


def get_channel(access: ChannelAccess) -> ChannelSchema:
    """The messages reach back beyond the first unread one, where the app opens the chat."""
    status = get_channel_status(access)
    limit = max(status.unread_count + CONTEXT_MESSAGE_COUNT, DEFAULT_HISTORY_LIMIT)
    history = get_history(access, status.last_sequence + 1, limit)
    return ChannelSchema(
        **dict(status),
        **dict(history),
        can_moderate=access.can_moderate,
        pinned_message=find_pinned_message(access) if access.club_id else None,
    )


def get_unread_counts(viewer: User) -> ChatUnreadCountsSchema:
    statuses = fetch_all(UNREAD_STATUSES, ChannelStatusSchema, viewer_id=viewer.id)
    return ChatUnreadCountsSchema(
        channels=[status for status in statuses if status.unread_count],
        request_count=db.session.scalars(REQUEST_COUNT, {"viewer_id": viewer.id}).one(),
    )
