from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from derkenar.models.base import Base, CreationTime, PrimaryKey

IS_OPEN_SQL = text("state = 'open'")
# A decision sanctions one user, and the author of an event or club can change between reports.
GROUP_KEY = ["target_id", "target_type", "author_id"]


class TargetType(StrEnum):
    POST = auto()
    COMMENT = auto()
    USER = auto()
    MESSAGE = auto()
    CLUB = auto()
    NOTE = auto()
    NOTE_REPLY = auto()
    EVENT = auto()
    JOIN_NOTE = auto()


class ReportReason(StrEnum):
    HARASSMENT = auto()
    BULLYING = auto()
    RACISM = auto()
    HOMOPHOBIA = auto()
    MISOGYNY = auto()
    SPAM = auto()
    OTHER = auto()
    FLAGGED_TERM = auto()


class ReportState(StrEnum):
    OPEN = auto()
    DISMISSED = auto()
    ACTIONED = auto()


class ReportDecision(StrEnum):
    DISMISS = auto()
    REMOVE = auto()
    SUSPEND_TEMPORARILY = auto()
    SUSPEND_PERMANENTLY = auto()


class ReportGroup(Base):
    """The reports of one target that one decision closes. A later report opens a new group."""

    __tablename__ = "report_groups"
    __table_args__ = (
        Index("uq_report_groups_open", *GROUP_KEY, unique=True, postgresql_where=IS_OPEN_SQL),
        Index(None, "priority", "created_at", "id", postgresql_where=IS_OPEN_SQL),
        CheckConstraint("(decision IS NULL) = (state = 'open')", name="decision_unless_open"),
    )

    id: Mapped[PrimaryKey]
    target_type: Mapped[TargetType]
    target_id: Mapped[UUID]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # The most severe reason among the reports, and its priority. The queue starts at priority 0.
    reason: Mapped[ReportReason]
    priority: Mapped[int]
    state: Mapped[ReportState] = mapped_column(default=ReportState.OPEN)
    decision: Mapped[ReportDecision | None]
    handled_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[CreationTime]


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("reporter_id", "target_type", "target_id"),
        CheckConstraint(
            "(reporter_id IS NULL) = (reason = 'flagged_term')", name="reporter_unless_flagged"
        ),
        Index(None, "group_id", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    group_id: Mapped[UUID] = mapped_column(ForeignKey("report_groups.id"))
    reporter_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    target_type: Mapped[TargetType]
    target_id: Mapped[UUID]
    reason: Mapped[ReportReason]
    # The reporter's note, or the terms that matched.
    note: Mapped[str | None]
    created_at: Mapped[CreationTime]


class Snapshot(Base):
    """Content as it was when reported. Position 0 is the target; the rest is its context."""

    __tablename__ = "snapshots"
    __table_args__ = (UniqueConstraint("report_id", "position"),)

    id: Mapped[PrimaryKey]
    report_id: Mapped[UUID] = mapped_column(ForeignKey("reports.id"))
    position: Mapped[int]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    author_handle: Mapped[str]
    author_name: Mapped[str]
    # The name of the club, event or book that the content belongs to.
    title: Mapped[str | None]
    text: Mapped[str]
    published_at: Mapped[datetime]


class SnapshotPhoto(Base):
    """The foreign key keeps the photo out of the purge of unattached media."""

    __tablename__ = "snapshot_photos"

    snapshot_id: Mapped[UUID] = mapped_column(ForeignKey("snapshots.id"), primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True)
    media_key: Mapped[str] = mapped_column(ForeignKey("media.key"), index=True)
