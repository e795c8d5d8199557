from datetime import date
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from derkenar.models.base import Base, CreationTime, PrimaryKey
from derkenar.models.shelf import Shelf
from derkenar.utils.tables.errors import RowErrorCode


class ShelfImportState(StrEnum):
    MATCHING = auto()
    AWAITING_CONFIRMATION = auto()
    APPLYING = auto()
    COMPLETED = auto()
    FAILED = auto()


class ShelfImportRowStatus(StrEnum):
    QUEUED = auto()
    MATCHED = auto()
    UNCERTAIN = auto()
    NEW = auto()
    UNREADABLE = auto()


class ShelfImportRowOutcome(StrEnum):
    ADDED = auto()
    UPDATED = auto()
    UNCHANGED = auto()
    SKIPPED = auto()


class ShelfImport(Base):
    __tablename__ = "shelf_imports"
    __table_args__ = (
        Index(None, "advanced_at", postgresql_where=text("state IN ('matching', 'applying')")),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # None for pasted ISBNs.
    file_name: Mapped[str | None]
    state: Mapped[ShelfImportState] = mapped_column(default=ShelfImportState.MATCHING)
    created_at: Mapped[CreationTime]
    # The job takes the import that has waited longest, so a large one delays no other.
    advanced_at: Mapped[CreationTime]


class ShelfImportRow(Base):
    __tablename__ = "shelf_import_rows"
    __table_args__ = (Index(None, "import_id", "line_number", "id"),)

    id: Mapped[PrimaryKey]
    import_id: Mapped[UUID] = mapped_column(ForeignKey("shelf_imports.id", ondelete="CASCADE"))
    line_number: Mapped[int]
    status: Mapped[ShelfImportRowStatus]
    outcome: Mapped[ShelfImportRowOutcome | None]
    # Why an unreadable row is skipped; on any other row, which cell was left out.
    error_code: Mapped[RowErrorCode | None]
    book_values: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # The matched or chosen book. With None, a pending book is created from `book_values`.
    book_id: Mapped[UUID | None] = mapped_column(ForeignKey("books.id"), index=True)
    exported_book_id: Mapped[UUID | None]
    candidate_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    # None until the user maps `custom_shelf`.
    shelf: Mapped[Shelf | None]
    custom_shelf: Mapped[str | None]
    rating: Mapped[float | None]
    finished_at: Mapped[date | None]
    current_page: Mapped[int | None]
    page_count: Mapped[int | None]
    note: Mapped[str | None]
    # The latest date in the row, compared with the time of the stored entry's last change.
    last_activity_date: Mapped[date | None]
