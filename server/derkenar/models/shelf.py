from datetime import date, datetime
from enum import StrEnum, auto
from typing import TypeVar
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from derkenar.models.base import Base, PrimaryKey
from derkenar.models.book_index import KeyText
from derkenar.utils.clock import get_current_time


class Shelf(StrEnum):
    READ = auto()
    READING = auto()
    WANT = auto()


def build_sort_index(name: str, *sort_columns: str) -> Index:
    return Index(f"ix_shelf_entries_by_{name}", "user_id", "shelf", *sort_columns, "book_id")


class ShelfEntry(Base):
    __tablename__ = "shelf_entries"
    __table_args__ = (
        UniqueConstraint("user_id", "book_id"),
        CheckConstraint("rating BETWEEN 0.5 AND 5", name="rating_range"),
        # Covers the queries that find followees and club members among the readers of a book.
        Index(
            "ix_shelf_entries_by_book",
            "book_id",
            postgresql_include=["user_id", "shelf", "rating", "current_page", "page_count"],
        ),
        Index(None, "user_id", "shelf", "is_book_rejected"),
        build_sort_index("update_time", "updated_at"),
        build_sort_index("finish_date", "finish_sort_key", "updated_at"),
        build_sort_index("rating", "rating_sort_key", "updated_at"),
        build_sort_index("title", "title_sort_key"),
        build_sort_index("author", "author_sort_key", "title_sort_key"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    book_id: Mapped[UUID] = mapped_column(ForeignKey("books.id"))
    shelf: Mapped[Shelf]
    rating: Mapped[float | None]
    finished_at: Mapped[date | None]
    # Other users see this time, so changes of the private fields below leave it alone.
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    current_page: Mapped[int | None]
    # The user's own page count, for a book whose record has none.
    page_count: Mapped[int | None]
    note: Mapped[str | None]

    # Keyset pagination cannot order by NULL.
    finish_sort_key: Mapped[date] = mapped_column(
        Computed("coalesce(finished_at, DATE '0001-01-01')", persisted=True)
    )
    rating_sort_key: Mapped[float] = mapped_column(Computed("coalesce(rating, 0)", persisted=True))

    # Copied from the book by `build_book_columns`, so that a shelf pages without a join.
    title_sort_key: Mapped[KeyText] = mapped_column(default="")
    author_sort_key: Mapped[KeyText] = mapped_column(default="")
    search_text: Mapped[KeyText] = mapped_column(default="")
    is_book_rejected: Mapped[bool] = mapped_column(default=False)


class ShelfEntryVersion(Base):
    """When each field of an entry last changed. The row outlives the entry's removal."""

    __tablename__ = "shelf_entry_versions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    book_id: Mapped[UUID] = mapped_column(ForeignKey("books.id"), primary_key=True)
    # Field name to the two numbers of a `ChangeTimestamp`.
    timestamps: Mapped[dict[str, list[float]]] = mapped_column(JSONB)


# Both models have one row per user and book.
EntryModelT = TypeVar("EntryModelT", ShelfEntry, ShelfEntryVersion)
