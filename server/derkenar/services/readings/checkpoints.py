from uuid import UUID

from sqlalchemy import delete, func, select

from derkenar.access.lookup import get_row
from derkenar.access.readings import ReadingAccess, lock_managed_reading
from derkenar.database import insert_row, update_row
from derkenar.errors.readings import ReadingFinishedError, ScheduleFullError
from derkenar.extensions import db
from derkenar.models.reading import Checkpoint, CountThreshold, Reading
from derkenar.models.user import User
from derkenar.queries.readings.summaries import is_reading_of_work
from derkenar.schemas.readings import CreateCheckpointRequest, UpdateCheckpointRequest
from derkenar.services.readings.changes import (
    build_changes,
    emit_reading_change,
    require_page_count,
)

MAX_CHECKPOINT_COUNT = 30
MIN_THRESHOLD_DISTANCE = 0.05


def create_checkpoint(
    actor: User,
    reading_id: UUID,
    request: CreateCheckpointRequest,
    idempotency_key: str | None = None,
) -> Checkpoint:
    """A repeated `idempotency_key` returns the first checkpoint."""
    access = lock_schedule(actor, reading_id)
    checkpoints = db.session.scalars(select(Checkpoint).filter_by(reading_id=reading_id)).all()
    for checkpoint in checkpoints:
        if idempotency_key and checkpoint.idempotency_key == idempotency_key:
            return checkpoint
    if len(checkpoints) >= MAX_CHECKPOINT_COUNT:
        raise ScheduleFullError

    page_count = require_page_count(access, request.page)
    emit_reading_change(reading_id)
    return insert_row(
        Checkpoint(
            reading_id=reading_id,
            idempotency_key=idempotency_key,
            page_count=page_count,
            counted_position=reserve_threshold(access, request.page / page_count),
            **request.model_dump(),
        )
    )


def update_checkpoint(
    actor: User, reading_id: UUID, checkpoint_id: UUID, request: UpdateCheckpointRequest
) -> Checkpoint:
    access = lock_schedule(actor, reading_id)
    checkpoint = get_row(
        Checkpoint, Checkpoint.id == checkpoint_id, Checkpoint.reading_id == reading_id
    )
    changes = build_changes(access, request)
    if "page" in changes:
        position = changes["page"] / changes["page_count"]
        changes["counted_position"] = reserve_threshold(access, position)
    if request.due_on and request.due_on != checkpoint.due_on:
        changes["is_reminder_pending"] = True
    update_row(checkpoint, changes)
    emit_reading_change(reading_id)
    return checkpoint


def delete_checkpoint(actor: User, reading_id: UUID, checkpoint_id: UUID) -> None:
    lock_schedule(actor, reading_id)
    db.session.execute(delete(Checkpoint).filter_by(id=checkpoint_id, reading_id=reading_id))
    emit_reading_change(reading_id)


def lock_schedule(actor: User, reading_id: UUID) -> ReadingAccess:
    access = lock_managed_reading(actor, reading_id)
    if access.reading.finished_at:
        raise ReadingFinishedError
    return access


def reserve_threshold(access: ReadingAccess, position: float) -> float:
    """Return the position at which to count members for a checkpoint at `position`.

    A nearby earlier threshold is reused. An admin could otherwise find a member's exact page
    by moving a checkpoint and watching its count.
    """
    reading = access.reading
    distance = func.abs(CountThreshold.position - position)
    threshold = db.session.scalar(
        select(CountThreshold)
        .join(Reading)
        .where(Reading.club_id == reading.club_id, is_reading_of_work(reading.book_id))
        .where(distance < MIN_THRESHOLD_DISTANCE)
        .order_by(distance)
        .limit(1)
    )
    threshold = threshold or insert_row(CountThreshold(reading_id=reading.id, position=position))
    return threshold.position
