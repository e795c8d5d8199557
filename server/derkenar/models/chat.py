from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, column
from sqlalchemy.orm import Mapped, mapped_column

from derkenar.models.base import Base, ContentState, CreationTime, PrimaryKey


class MessageKind(StrEnum):
    TEXT = auto()
    PHOTO = auto()
    BOOK = auto()
    POLL = auto()


class ReactionKind(StrEnum):
    HEART = auto()
    THUMBS_UP = auto()
    LAUGH = auto()
    SURPRISE = auto()
    SAD = auto()
    THANKS = auto()


class ConversationState(StrEnum):
    """Where a conversation is listed for one of its participants."""

    UNLISTED = auto()
    REQUESTED = auto()
    ACCEPTED = auto()


class ChatChannel(Base):
    """The message stream of one club or one conversation."""

    __tablename__ = "chat_channels"

    id: Mapped[PrimaryKey]
    last_sequence: Mapped[int] = mapped_column(default=0)


class ChannelUserState(Base):
    """A user's read marker and mute setting. Without a row both have their defaults."""

    __tablename__ = "channel_user_states"

    channel_id: Mapped[UUID] = mapped_column(ForeignKey("chat_channels.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    last_read_sequence: Mapped[int] = mapped_column(default=0)
    is_muted: Mapped[bool] = mapped_column(default=False)


class Conversation(Base):
    __tablename__ = "conversations"
    __table_args__ = (
        UniqueConstraint("first_user_id", "second_user_id"),
        CheckConstraint("first_user_id < second_user_id", name="ordered_participants"),
    )

    id: Mapped[PrimaryKey]
    first_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    second_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    chat_channel_id: Mapped[UUID] = mapped_column(ForeignKey("chat_channels.id"), unique=True)
    last_message_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]


class ConversationParticipant(Base):
    """One user's side of a conversation."""

    __tablename__ = "conversation_participants"
    __table_args__ = (Index(None, "user_id", "state"),)

    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    peer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    state: Mapped[ConversationState] = mapped_column(default=ConversationState.UNLISTED)
    # The user deleted the messages up to this sequence; the peer keeps them.
    cleared_sequence: Mapped[int] = mapped_column(default=0)


def build_sparse_index(column_name: str) -> Index:
    return Index(None, column_name, postgresql_where=column(column_name).is_not(None))


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("channel_id", "sequence"),
        UniqueConstraint("sender_id", "channel_id", "client_message_id"),
        CheckConstraint("is_spoiler OR spoiler_page IS NULL", name="page_only_on_spoiler"),
        Index("uq_messages_pinned", "channel_id", unique=True, postgresql_where="is_pinned"),
        build_sparse_index("book_id"),
        build_sparse_index("poll_id"),
        build_sparse_index("spoiler_book_id"),
    )

    id: Mapped[PrimaryKey]
    channel_id: Mapped[UUID] = mapped_column(ForeignKey("chat_channels.id"))
    sequence: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_message_id: Mapped[str]
    kind: Mapped[MessageKind] = mapped_column(default=MessageKind.TEXT)
    text: Mapped[str]
    photo_key: Mapped[str | None] = mapped_column(ForeignKey("media.key"), index=True)
    book_id: Mapped[UUID | None] = mapped_column(ForeignKey("books.id"))
    poll_id: Mapped[UUID | None] = mapped_column(ForeignKey("polls.id", ondelete="SET NULL"))
    reply_to_id: Mapped[UUID | None] = mapped_column(ForeignKey("messages.id"))

    is_spoiler: Mapped[bool] = mapped_column(default=False)
    spoiler_page: Mapped[int | None]
    # The edition that `spoiler_page` refers to, and its page count when the message was sent.
    spoiler_book_id: Mapped[UUID | None] = mapped_column(ForeignKey("books.id"))
    spoiler_page_count: Mapped[int | None]

    is_pinned: Mapped[bool] = mapped_column(default=False)
    state: Mapped[ContentState] = mapped_column(default=ContentState.VISIBLE)
    created_at: Mapped[CreationTime]
    deleted_at: Mapped[datetime | None]


class MessageReaction(Base):
    __tablename__ = "message_reactions"

    message_id: Mapped[UUID] = mapped_column(ForeignKey("messages.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    kind: Mapped[ReactionKind]
    created_at: Mapped[CreationTime]
