from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, Integer, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from derkenar.models.base import Base, CreationTime
from derkenar.models.book_index import KeyText
from derkenar.utils.ids import generate_ordered_id

STAR_COUNT = 5
IS_PENDING = text("status = 'pending' AND merged_into_id IS NULL")


class BookStatus(StrEnum):
    PUBLISHED = auto()
    PENDING = auto()
    REJECTED = auto()


class Book(Base):
    """One edition. Write it with `save_books`, which maintains its keys, work and indexes."""

    __tablename__ = "books"
    __table_args__ = (
        CheckConstraint("isbn13 ~ '^[0-9]{13}$'", name="isbn13_format"),
        CheckConstraint("rating_count >= 0", name="rating_count_not_negative"),
        CheckConstraint("shelf_count >= 0", name="shelf_count_not_negative"),
        # Not partial: before the first ANALYZE, the planner takes an index over the listed books
        # for a tiny one and scans all of it for every lookup.
        Index(None, "shelf_count", "id"),
        Index(None, "weighted_rating", "id", postgresql_where=text("rating_count > 0")),
        Index(None, "created_at", "id"),
        Index(None, "work_id", "id", postgresql_include=["status", "merged_into_id"]),
        Index(None, "shelf_count", "created_at", "id", postgresql_where=IS_PENDING),
        Index(None, "original_work_key", postgresql_where=text("original_work_key IS NOT NULL")),
        Index(None, "merged_into_id", postgresql_where=text("merged_into_id IS NOT NULL")),
    )
    __mapper_args__ = {"eager_defaults": False}  # noqa: RUF012 - SQLAlchemy's own attribute

    id: Mapped[UUID] = mapped_column(primary_key=True, default=generate_ordered_id)
    isbn13: Mapped[str | None] = mapped_column(unique=True)
    title: Mapped[str]
    original_title: Mapped[str | None]
    authors: Mapped[list[str]] = mapped_column(default=list)
    translators: Mapped[list[str]] = mapped_column(default=list)
    publisher: Mapped[str | None]
    year: Mapped[int | None]
    pages: Mapped[int | None]
    description: Mapped[str | None]
    cover_key: Mapped[str | None] = mapped_column(ForeignKey("media.key"), index=True)
    created_at: Mapped[CreationTime]

    status: Mapped[BookStatus] = mapped_column(default=BookStatus.PUBLISHED)
    suggested_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    rejection_reason: Mapped[str | None]
    # Always a book that is not merged itself, so one step resolves an old id.
    merged_into_id: Mapped[UUID | None] = mapped_column(ForeignKey("books.id"))

    shelf_count: Mapped[int] = mapped_column(default=0)
    rating_sum: Mapped[float] = mapped_column(default=0)
    rating_count: Mapped[int] = mapped_column(default=0)
    # Rating counts for 1 to 5 stars. A half star counts toward the next whole star.
    rating_distribution: Mapped[list[int]] = mapped_column(
        ARRAY(Integer), default=lambda: [0] * STAR_COUNT
    )
    # Five prior ratings of 3 keep a single rating of 5 from outranking hundreds of 4.5.
    weighted_rating: Mapped[float] = mapped_column(
        Computed("(rating_sum + 15) / (rating_count + 5)", persisted=True)
    )

    # The editions of one work share a work_id. See utils/book_keys.py for the keys.
    work_id: Mapped[UUID] = mapped_column(default=generate_ordered_id)
    title_key: Mapped[KeyText] = mapped_column(default="", index=True)
    work_key: Mapped[KeyText | None] = mapped_column(index=True)
    original_work_key: Mapped[KeyText | None]
    # Set when a moderator splits the edition off; automatic grouping then ignores it.
    is_work_locked: Mapped[bool] = mapped_column(default=False)

    @property
    def is_listed(self) -> bool:
        return self.status == BookStatus.PUBLISHED and self.merged_into_id is None
