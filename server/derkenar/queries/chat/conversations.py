from typing import Any
from uuid import UUID

from sqlalchemy import Boolean, ScalarSelect, bindparam, exists, func, or_, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import aliased

from derkenar.access.chat import is_conversation_visible, is_message_visible
from derkenar.access.viewer import VIEWER_ID
from derkenar.models.chat import (
    ChannelUserState,
    Conversation,
    ConversationParticipant,
    ConversationState,
    Message,
)
from derkenar.models.user import User
from derkenar.queries.chat.messages import select_message_summary
from derkenar.queries.chat.unread_counts import select_unread_count
from derkenar.queries.pagination import fetch_page, paginate_statement
from derkenar.queries.rows import fetch_one
from derkenar.queries.summaries import select_user_summary
from derkenar.queries.user_search import HAS_MATCHING_NAME, NAME_TSQUERY, build_name_tsquery
from derkenar.schemas.base import Page
from derkenar.schemas.conversations import ConversationQuery, ConversationSchema

REQUEST_FILTER = bindparam("request_filter", type_=Boolean)

IS_REQUEST = ConversationParticipant.state == ConversationState.REQUESTED
IS_MUTED = exists().where(
    ChannelUserState.channel_id == Conversation.chat_channel_id,
    ChannelUserState.user_id == VIEWER_ID,
    ChannelUserState.is_muted,
)
HAS_MATCHING_PEER = exists().where(User.id == ConversationParticipant.peer_id, HAS_MATCHING_NAME)


def select_last_message() -> ScalarSelect[Any]:
    message = aliased(Message)
    return (
        select_message_summary(message)
        .where(
            message.channel_id == Conversation.chat_channel_id,
            message.sequence > ConversationParticipant.cleared_sequence,
            is_message_visible(message),
        )
        .order_by(message.sequence.desc())
        .limit(1)
        .scalar_subquery()
    )


CONVERSATIONS = select(
    Conversation.id,
    Conversation.chat_channel_id,
    Conversation.last_message_at,
    array([Conversation.first_user_id, Conversation.second_user_id]).label("participant_ids"),
    select_user_summary(ConversationParticipant.peer_id).label("peer"),
    select_last_message().label("last_message"),
    select_unread_count(Conversation.chat_channel_id).label("unread_count"),
    IS_MUTED.label("is_muted"),
    IS_REQUEST.label("is_request"),
).where(is_conversation_visible())

CONVERSATION = CONVERSATIONS.where(Conversation.id == bindparam("conversation_id"))
LISTED_CONVERSATIONS = paginate_statement(
    CONVERSATIONS.where(
        ConversationParticipant.state != ConversationState.UNLISTED,
        or_(REQUEST_FILTER.is_(None), IS_REQUEST == REQUEST_FILTER),
        or_(NAME_TSQUERY.is_(None), HAS_MATCHING_PEER),
    ),
    order_by=[
        func.coalesce(Conversation.last_message_at, Conversation.created_at),
        Conversation.id,
    ],
    descending=True,
)


def get_conversation(viewer: User, conversation_id: UUID) -> ConversationSchema:
    return fetch_one(
        CONVERSATION, ConversationSchema, viewer_id=viewer.id, conversation_id=conversation_id
    )


def list_conversations(viewer: User, query: ConversationQuery) -> Page[ConversationSchema]:
    return fetch_page(
        LISTED_CONVERSATIONS,
        ConversationSchema,
        query,
        viewer_id=viewer.id,
        request_filter=query.is_request,
        name_tsquery=build_name_tsquery(query.q),
    )
