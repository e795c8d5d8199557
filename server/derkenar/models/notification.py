from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from derkenar.models.base import Base, CreationTime, PrimaryKey


class NotificationKind(StrEnum):
    POST_LIKED = auto()
    POST_COMMENTED = auto()
    MENTIONED = auto()
    FOLLOWED = auto()
    DIRECT_MESSAGE = auto()
    CLUB_MESSAGE = auto()
    JOIN_REQUESTED = auto()
    JOIN_ACCEPTED = auto()
    JOIN_DECLINED = auto()
    ADMIN_APPOINTED = auto()
    OWNERSHIP_TRANSFERRED = auto()
    ANNOUNCEMENT_PINNED = auto()
    CALL_STARTED = auto()
    EVENT_CREATED = auto()
    EVENT_CHANGED = auto()
    EVENT_CANCELLED = auto()
    EVENT_DAY_REMINDER = auto()
    EVENT_HOUR_REMINDER = auto()
    WAITLIST_PROMOTED = auto()
    POLL_OPENED = auto()
    POLL_CLOSED = auto()
    POLL_TIED = auto()
    READING_STARTED = auto()
    CHECKPOINT_REMINDER = auto()
    NOTE_REPLIED = auto()
    REPORT_ACTIONED = auto()
    REPORT_DISMISSED = auto()
    CONTENT_REMOVED = auto()
    CONTENT_RESTORED = auto()
    ACCOUNT_SUSPENDED = auto()
    SUSPENSION_LIFTED = auto()
    APPEAL_REJECTED = auto()
    SUGGESTION_APPROVED = auto()
    SUGGESTION_REJECTED = auto()
    CORRECTION_APPLIED = auto()


class NotificationCategory(StrEnum):
    """A group of kinds that one toggle controls."""

    LIKES = auto()
    COMMENTS = auto()
    MENTIONS = auto()
    FOLLOWS = auto()
    MESSAGES = auto()
    CLUBS = auto()
    EVENTS = auto()
    READINGS = auto()


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("recipient_id", "deduplication_key"),
        Index(None, "recipient_id", "created_at", "id"),
        Index(None, "recipient_id", "group_key", "created_at", "id"),
        Index("ix_notifications_unread", "recipient_id", postgresql_where=text("read_at IS NULL")),
    )

    id: Mapped[PrimaryKey]
    recipient_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[NotificationKind]
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    link: Mapped[str]
    subject: Mapped[str]
    detail: Mapped[str | None]
    occurs_at: Mapped[datetime | None]
    # Users' text is read through these keys, never copied, so edits and removals apply to it.
    post_id: Mapped[UUID | None] = mapped_column(ForeignKey("posts.id"))
    comment_id: Mapped[UUID | None] = mapped_column(ForeignKey("comments.id"))
    message_id: Mapped[UUID | None] = mapped_column(ForeignKey("messages.id"))
    group_key: Mapped[str]
    deduplication_key: Mapped[str | None]
    created_at: Mapped[CreationTime]
    read_at: Mapped[datetime | None]


class NotificationSetting(Base):
    """A user's toggles for one category. Without a row both are on."""

    __tablename__ = "notification_settings"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    category: Mapped[NotificationCategory] = mapped_column(primary_key=True)
    is_enabled: Mapped[bool] = mapped_column(default=True)
    is_mail_enabled: Mapped[bool] = mapped_column(default=True)
