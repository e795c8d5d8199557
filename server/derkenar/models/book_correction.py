from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from derkenar.models.base import Base, CreationTime, PrimaryKey


class BookCorrection(Base):
    """A user's proposed change to a book. The row exists until a moderator decides on it."""

    __tablename__ = "book_corrections"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[PrimaryKey]
    book_id: Mapped[UUID] = mapped_column(ForeignKey("books.id"), index=True)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # Proposed values by Book attribute name.
    changes: Mapped[dict[str, Any]] = mapped_column(JSONB)
    note: Mapped[str | None]
    created_at: Mapped[CreationTime]
