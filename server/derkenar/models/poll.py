from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from derkenar.models.base import Base, CreationTime, PrimaryKey


class PollKind(StrEnum):
    BOOK = auto()
    DATE = auto()


class Poll(Base):
    """Its message holds the question and decides who sees the poll."""

    __tablename__ = "polls"
    __table_args__ = (
        Index(None, "closes_at", postgresql_where=text("is_result_pending")),
        Index(None, "club_id", "closes_at"),
    )

    id: Mapped[PrimaryKey]
    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"))
    kind: Mapped[PollKind]
    allows_nominations: Mapped[bool]
    closes_at: Mapped[datetime]
    # True until the club has been notified of the result.
    is_result_pending: Mapped[bool] = mapped_column(default=True)


class PollOption(Base):
    __tablename__ = "poll_options"
    __table_args__ = (
        UniqueConstraint("poll_id", "book_id"),
        UniqueConstraint("poll_id", "starts_at"),
        CheckConstraint("(book_id IS NULL) <> (starts_at IS NULL)", name="book_or_date"),
        Index("uq_poll_options_winner", "poll_id", unique=True, postgresql_where=text("is_winner")),
    )

    id: Mapped[PrimaryKey]
    poll_id: Mapped[UUID] = mapped_column(ForeignKey("polls.id", ondelete="CASCADE"))
    position: Mapped[int]
    book_id: Mapped[UUID | None] = mapped_column(ForeignKey("books.id"), index=True)
    starts_at: Mapped[datetime | None]
    nominator_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    is_winner: Mapped[bool] = mapped_column(default=False)


class PollVote(Base):
    __tablename__ = "poll_votes"

    option_id: Mapped[UUID] = mapped_column(
        ForeignKey("poll_options.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    created_at: Mapped[CreationTime]
