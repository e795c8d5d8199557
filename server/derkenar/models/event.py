from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from derkenar.models.base import Base, CreationTime, PrimaryKey


class EventKind(StrEnum):
    MEETUP = auto()
    ONLINE = auto()
    WORKSHOP = auto()


class EventState(StrEnum):
    SCHEDULED = auto()
    CANCELLED = auto()


class RsvpAnswer(StrEnum):
    GOING = auto()
    NOT_GOING = auto()


class Event(Base):
    __tablename__ = "events"
    __table_args__ = (
        CheckConstraint("ends_at > starts_at", name="ends_after_start"),
        CheckConstraint("going_count <= capacity", name="going_within_capacity"),
        UniqueConstraint("club_id", "idempotency_key"),
        Index(None, "club_id", "ends_at"),
    )

    id: Mapped[PrimaryKey]
    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"))
    # The admin who last wrote the title, location or description.
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    kind: Mapped[EventKind]
    is_online: Mapped[bool]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    location: Mapped[str | None]
    capacity: Mapped[int | None]
    book_id: Mapped[UUID | None] = mapped_column(ForeignKey("books.id"), index=True)
    state: Mapped[EventState] = mapped_column(default=EventState.SCHEDULED)
    going_count: Mapped[int] = mapped_column(default=0)
    # Counts edits, so that a calendar replaces an older copy of the event.
    revision: Mapped[int] = mapped_column(default=0)
    reminder_due_at: Mapped[datetime | None] = mapped_column(index=True)
    idempotency_key: Mapped[str | None]
    created_at: Mapped[CreationTime]


class Rsvp(Base):
    __tablename__ = "rsvps"
    __table_args__ = (Index(None, "event_id", "answer", "created_at", "user_id"),)

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    answer: Mapped[RsvpAnswer]
    created_at: Mapped[CreationTime]


class WaitlistEntry(Base):
    """Entries are promoted to RSVPs in the order of their ids."""

    __tablename__ = "waitlist_entries"
    __table_args__ = (UniqueConstraint("event_id", "user_id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[CreationTime]
