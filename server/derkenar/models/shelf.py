from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from derkenar.models.base import Base, PrimaryKey
from derkenar.utils.clock import get_current_time


class Shelf(StrEnum):
    READ = "read"
    READING = "reading"
    WANT = "want"


class ShelfEntry(Base):
    __tablename__ = "shelf_entries"
    __table_args__ = (
        UniqueConstraint("user_id", "book_id"),
        CheckConstraint("rating BETWEEN 0.5 AND 5", name="rating_range"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    book_id: Mapped[UUID] = mapped_column(ForeignKey("books.id"), index=True)
    shelf: Mapped[Shelf]
    rating: Mapped[float | None]
    finished_at: Mapped[date | None]
    current_page: Mapped[int | None]
    # The user's own page count, for a book whose record has none.
    page_count: Mapped[int | None]
    note: Mapped[str | None]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
