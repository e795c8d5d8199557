from datetime import datetime
from uuid import UUID

from derkenar.models.base import ContentState
from derkenar.models.chat import MessageKind, ReactionKind
from derkenar.schemas.base import ResponseModel
from derkenar.schemas.polls import PollSchema
from derkenar.schemas.summaries import BookSummarySchema, PhotoSchema, UserSummarySchema


class MessageSummarySchema(ResponseModel):
    """A message in a quote or preview. Only its sender receives one whose `state` is `removed`."""

    id: UUID
    sequence: int
    sender: UserSummarySchema
    kind: MessageKind
    text: str
    book_title: str | None
    is_spoiler: bool
    spoiler_page: int | None
    spoiler_page_count: int | None
    spoiler_book_id: UUID | None
    state: ContentState
    is_deleted: bool
    created_at: datetime


class ReactionCountSchema(ResponseModel):
    kind: ReactionKind
    count: int
    is_own: bool


class ReactionSchema(ResponseModel):
    kind: ReactionKind
    user: UserSummarySchema


class MessageSchema(MessageSummarySchema):
    channel: str
    client_message_id: str
    sender_id: UUID
    photo: PhotoSchema | None
    book: BookSummarySchema | None
    poll: PollSchema | None
    reply_to_id: UUID | None
    # Also null when the quoted message is deleted or hidden from the viewer.
    reply_to: MessageSummarySchema | None
    reactions: list[ReactionCountSchema]
    is_pinned: bool


class MessageHistorySchema(ResponseModel):
    """Consecutive messages in ascending `sequence`."""

    items: list[MessageSchema]
    has_older: bool


class ChannelStatusSchema(ResponseModel):
    channel: str
    last_sequence: int
    last_read_sequence: int
    unread_count: int
    is_muted: bool


class ChannelSchema(ChannelStatusSchema, MessageHistorySchema):
    """A channel's latest messages and the viewer's state in it."""

    can_moderate: bool
    pinned_message: MessageSchema | None


class ChatUnreadCountsSchema(ResponseModel):
    """`channels` holds the clubs and accepted conversations that have unread messages."""

    channels: list[ChannelStatusSchema]
    request_count: int


class MessageChangedSchema(ResponseModel):
    """Carries no content, since each viewer sees another version: read it with `message:get`."""

    channel: str
    message_id: UUID
    affects_unread_count: bool


class TypingSchema(ResponseModel):
    channel: str
    user: UserSummarySchema
    is_typing: bool
