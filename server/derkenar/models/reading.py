from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from derkenar.models.base import Base, CreationTime, PrimaryKey

# The fraction of the book that ends with `page`. It orders the pages of different editions.
PagePosition = Annotated[
    float, mapped_column(Computed("page::double precision / page_count", persisted=True))
]


class Reading(Base):
    """A club's reading of one work. `book_id` is the edition that the club chose."""

    __tablename__ = "readings"
    __table_args__ = (
        Index(
            "uq_readings_current",
            "club_id",
            unique=True,
            postgresql_where=text("finished_at IS NULL"),
        ),
        Index(None, "club_id", "started_at", "id"),
        CheckConstraint(
            "deleted_at IS NULL OR finished_at IS NOT NULL", name="deleted_is_finished"
        ),
    )

    id: Mapped[PrimaryKey]
    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"))
    book_id: Mapped[UUID] = mapped_column(ForeignKey("books.id"), index=True)
    started_at: Mapped[CreationTime]
    finished_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]


class Checkpoint(Base):
    __tablename__ = "checkpoints"
    __table_args__ = (
        UniqueConstraint("reading_id", "idempotency_key"),
        CheckConstraint("page BETWEEN 1 AND page_count", name="page_within_edition"),
        Index(None, "due_on", postgresql_where=text("is_reminder_pending")),
    )

    id: Mapped[PrimaryKey]
    reading_id: Mapped[UUID] = mapped_column(ForeignKey("readings.id"))
    idempotency_key: Mapped[str | None]
    page: Mapped[int]
    page_count: Mapped[int]
    position: Mapped[PagePosition]
    # The position of the CountThreshold at which members count as having reached the checkpoint.
    counted_position: Mapped[float]
    label: Mapped[str]
    due_on: Mapped[date]
    is_reminder_pending: Mapped[bool] = mapped_column(default=True)


class CountThreshold(Base):
    """A position at which a club has counted its members. It outlives its checkpoint."""

    __tablename__ = "count_thresholds"

    reading_id: Mapped[UUID] = mapped_column(ForeignKey("readings.id"), primary_key=True)
    position: Mapped[float] = mapped_column(primary_key=True)
