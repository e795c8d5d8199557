from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from derkenar.models.base import Base, ContentState, CreationTime, PrimaryKey

SORT_KEY = ["created_at", "id"]
VISIBILITY_COLUMNS = ["state", "is_members_only", "deleted_at"]


class PostKind(StrEnum):
    THOUGHT = auto()
    REVIEW = auto()


class Post(Base):
    __tablename__ = "posts"
    __table_args__ = (
        UniqueConstraint("author_id", "idempotency_key"),
        CheckConstraint("kind <> 'review' OR book_id IS NOT NULL", name="review_has_book"),
        # With the included columns, a feed chooses its posts without reading the table.
        Index("ix_posts_by_time", *SORT_KEY, postgresql_include=["author_id", "club_id"]),
        Index(
            "ix_posts_by_author",
            "author_id",
            *SORT_KEY,
            postgresql_include=["club_id", *VISIBILITY_COLUMNS],
        ),
        Index(
            "ix_posts_by_club",
            "club_id",
            *SORT_KEY,
            postgresql_include=["author_id", *VISIBILITY_COLUMNS],
            postgresql_where="club_id IS NOT NULL",
        ),
        Index(None, "book_id", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    idempotency_key: Mapped[str]
    kind: Mapped[PostKind]
    text: Mapped[str]
    is_spoiler: Mapped[bool] = mapped_column(default=False)
    book_id: Mapped[UUID | None] = mapped_column(ForeignKey("books.id"))
    rating: Mapped[float | None]
    club_id: Mapped[UUID | None] = mapped_column(ForeignKey("clubs.id"))
    # Set while the club requires approval and never cleared, so opening a club exposes nothing.
    is_members_only: Mapped[bool] = mapped_column(default=False)
    like_count: Mapped[int] = mapped_column(default=0)
    comment_count: Mapped[int] = mapped_column(default=0)
    state: Mapped[ContentState] = mapped_column(default=ContentState.VISIBLE)
    created_at: Mapped[CreationTime]
    edited_at: Mapped[datetime | None]
    # A deleted post keeps an empty row, so a late retry of its creation cannot restore it.
    deleted_at: Mapped[datetime | None]


class PostPhoto(Base):
    __tablename__ = "post_photos"
    __table_args__ = (CheckConstraint("position BETWEEN 0 AND 3", name="position_range"),)

    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id"), primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True)
    media_key: Mapped[str] = mapped_column(ForeignKey("media.key"), index=True)


class Like(Base):
    __tablename__ = "likes"

    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    created_at: Mapped[CreationTime]
