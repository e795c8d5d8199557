"""Advances shelf imports one batch a transaction, so a restart resumes at the next batch."""

import logging
from collections.abc import Sequence

from sqlalchemy import ColumnElement, select
from sqlalchemy.exc import OperationalError

from derkenar.database import claim_row, commit_transaction, update_row
from derkenar.errors.catalog import IsbnTakenError
from derkenar.extensions import db
from derkenar.models.shelf_import import (
    ShelfImport,
    ShelfImportRow,
    ShelfImportRowStatus,
    ShelfImportState,
)
from derkenar.services.imports.shelf_matching import match_rows
from derkenar.services.imports.shelf_writing import apply_rows
from derkenar.utils.clock import get_current_time

BATCH_ROW_COUNT = 250

logger = logging.getLogger(__name__)


def process_shelf_imports() -> None:
    while shelf_import := claim_import():
        try:
            with db.session.begin_nested():
                process_batch(shelf_import)
        except (OperationalError, IsbnTakenError):
            # A deadlock, a lost connection or a concurrent insert: the next run repeats the batch.
            raise
        except Exception:
            logger.exception("Shelf import %s failed", shelf_import.id)
            shelf_import.state = ShelfImportState.FAILED
        shelf_import.advanced_at = get_current_time()
        commit_transaction()
        db.session.expire_all()


def claim_import() -> ShelfImport | None:
    is_running = ShelfImport.state.in_([ShelfImportState.MATCHING, ShelfImportState.APPLYING])
    return claim_row(ShelfImport, is_running, order_by=ShelfImport.advanced_at)


def process_batch(shelf_import: ShelfImport) -> None:
    if shelf_import.state == ShelfImportState.MATCHING:
        if rows := load_batch(shelf_import, ShelfImportRow.status == ShelfImportRowStatus.QUEUED):
            match_rows(shelf_import.user_id, rows)
        else:
            update_row(shelf_import, {"state": ShelfImportState.AWAITING_CONFIRMATION})
    elif rows := load_batch(shelf_import, ShelfImportRow.outcome.is_(None)):
        apply_rows(shelf_import.user_id, rows)
    else:
        update_row(shelf_import, {"state": ShelfImportState.COMPLETED})


def load_batch(
    shelf_import: ShelfImport, condition: ColumnElement[bool]
) -> Sequence[ShelfImportRow]:
    return db.session.scalars(
        select(ShelfImportRow)
        .where(ShelfImportRow.import_id == shelf_import.id, condition)
        .order_by(ShelfImportRow.line_number, ShelfImportRow.id)
        .limit(BATCH_ROW_COUNT)
    ).all()
