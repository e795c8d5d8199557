from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from derkenar.models.base import Base, CreationTime, PrimaryKey


class BookStatus(StrEnum):
    PUBLISHED = "published"
    PENDING = "pending"
    REJECTED = "rejected"


class Book(Base):
    __tablename__ = "books"
    __table_args__ = (
        CheckConstraint("isbn13 ~ '^[0-9]{13}$'", name="isbn13_format"),
        CheckConstraint("rating_count >= 0", name="rating_count_not_negative"),
    )

    id: Mapped[PrimaryKey]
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
    rating_sum: Mapped[float] = mapped_column(default=0)
    rating_count: Mapped[int] = mapped_column(default=0)
    status: Mapped[BookStatus] = mapped_column(default=BookStatus.PUBLISHED)
    suggested_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[CreationTime]
