from datetime import datetime
from enum import StrEnum, auto
from typing import TypedDict
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from derkenar.models.base import Base, CreationTime, PrimaryKey


class SanctionKind(StrEnum):
    REMOVAL = auto()
    SUSPENSION = auto()


class AppealState(StrEnum):
    OPEN = auto()
    ACCEPTED = auto()
    REJECTED = auto()


class AuditAction(StrEnum):
    REPORTS_DISMISSED = auto()
    CONTENT_REMOVED = auto()
    CONTENT_RESTORED = auto()
    USER_SUSPENDED = auto()
    SUSPENSION_LIFTED = auto()
    APPEAL_REJECTED = auto()
    TERM_ADDED = auto()
    TERM_DELETED = auto()
    BOOK_CREATED = auto()
    BOOK_EDITED = auto()
    BOOK_APPROVED = auto()
    BOOK_REJECTED = auto()
    BOOKS_MERGED = auto()
    EDITIONS_JOINED = auto()
    EDITION_SPLIT = auto()
    CORRECTION_APPLIED = auto()
    CORRECTION_DISMISSED = auto()


class ReplacedText(TypedDict):
    original: str | None
    replacement: str | None


class Sanction(Base):
    __tablename__ = "sanctions"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "appealed_at", "id", postgresql_where=text("appeal_state = 'open'")),
        CheckConstraint(
            "num_nulls(appeal_state, appeal_text, appealed_at) IN (0, 3)", name="complete_appeal"
        ),
    )

    id: Mapped[PrimaryKey]
    group_id: Mapped[UUID] = mapped_column(ForeignKey("report_groups.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[SanctionKind]
    # NULL on a suspension means permanent.
    suspended_until: Mapped[datetime | None]
    # What the removal of a profile or event overwrote, by attribute name, kept for its reversal.
    replaced_texts: Mapped[dict[str, ReplacedText]] = mapped_column(JSONB, default=dict)
    removed_avatar_key: Mapped[str | None] = mapped_column(ForeignKey("media.key"), index=True)
    appeal_state: Mapped[AppealState | None]
    appeal_text: Mapped[str | None]
    appealed_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
    reversed_at: Mapped[datetime | None]


class AuditEntry(Base):
    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[PrimaryKey]
    moderator_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    action: Mapped[AuditAction]
    group_id: Mapped[UUID | None] = mapped_column(ForeignKey("report_groups.id"))
    sanction_id: Mapped[UUID | None] = mapped_column(ForeignKey("sanctions.id"))
    book_id: Mapped[UUID | None] = mapped_column(ForeignKey("books.id"), index=True)
    # The term, or the book's title at the time.
    subject: Mapped[str | None]
    created_at: Mapped[CreationTime]


class FlaggedTerm(Base):
    """A moderator's edit of the starter list: an added term, or a deleted starter term."""

    __tablename__ = "flagged_terms"

    term: Mapped[str] = mapped_column(primary_key=True)
    is_listed: Mapped[bool]
