from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from derkenar.models.base import Base, ContentState, CreationTime, PrimaryKey
from derkenar.models.reading import PagePosition


class Note(Base):
    """A margin note. `page` and `page_count` are those of its author's edition."""

    __tablename__ = "notes"
    __table_args__ = (
        UniqueConstraint("author_id", "reading_id", "idempotency_key"),
        CheckConstraint("page BETWEEN 1 AND page_count", name="page_within_edition"),
        Index(
            "ix_notes_by_position",
            "reading_id",
            "position",
            "created_at",
            "id",
            postgresql_include=["author_id", "state", "deleted_at", "page", "page_count"],
        ),
    )

    id: Mapped[PrimaryKey]
    reading_id: Mapped[UUID] = mapped_column(ForeignKey("readings.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    idempotency_key: Mapped[str | None]
    page: Mapped[int]
    page_count: Mapped[int]
    position: Mapped[PagePosition]
    quotation: Mapped[str | None]
    text: Mapped[str]
    state: Mapped[ContentState] = mapped_column(default=ContentState.VISIBLE)
    created_at: Mapped[CreationTime]
    edited_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]


class NoteReply(Base):
    __tablename__ = "note_replies"
    __table_args__ = (
        UniqueConstraint("author_id", "note_id", "idempotency_key"),
        Index(None, "note_id", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    note_id: Mapped[UUID] = mapped_column(ForeignKey("notes.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    idempotency_key: Mapped[str | None]
    text: Mapped[str]
    state: Mapped[ContentState] = mapped_column(default=ContentState.VISIBLE)
    created_at: Mapped[CreationTime]
    edited_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]
