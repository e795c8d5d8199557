from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from derkenar.models.base import Base, ContentState, CreationTime, PrimaryKey


class ChatChannel(Base):
    """The message stream of one club or one conversation."""

    __tablename__ = "chat_channels"

    id: Mapped[PrimaryKey]
    last_sequence: Mapped[int] = mapped_column(default=0)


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


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("channel_id", "sequence"),
        UniqueConstraint("sender_id", "client_message_id"),
    )

    id: Mapped[PrimaryKey]
    channel_id: Mapped[UUID] = mapped_column(ForeignKey("chat_channels.id"))
    sequence: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_message_id: Mapped[str]
    text: Mapped[str]
    is_spoiler: Mapped[bool] = mapped_column(default=False)
    photo_key: Mapped[str | None] = mapped_column(ForeignKey("media.key"), index=True)
    state: Mapped[ContentState] = mapped_column(default=ContentState.VISIBLE)
    created_at: Mapped[CreationTime]
    deleted_at: Mapped[datetime | None]
