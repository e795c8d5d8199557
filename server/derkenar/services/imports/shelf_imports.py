"""The user's steps of a shelf import. `shelf_job` does the matching and applying between them."""

from collections.abc import Sequence
from datetime import timedelta
from threading import Lock
from typing import IO
from uuid import UUID

from limits import RateLimitItemPerHour
from sqlalchemy import delete, update

from derkenar.access.lookup import get_row
from derkenar.access.shelf_imports import get_own_shelf_import
from derkenar.access.users import require_social_write_access
from derkenar.database import insert_row, lock_row, update_row
from derkenar.errors.common import InvalidInputError
from derkenar.errors.imports import ImportStateConflictError
from derkenar.extensions import db
from derkenar.integrations.rate_limits import enforce_rate_limit
from derkenar.models.shelf_import import (
    ShelfImport,
    ShelfImportRow,
    ShelfImportRowStatus,
    ShelfImportState,
)
from derkenar.models.user import User
from derkenar.schemas.shelf_imports import IsbnImportRequest, ShelfMappingRequest
from derkenar.services.imports.shelf_files import parse_isbn_list, parse_shelf_file
from derkenar.utils.clock import get_current_time
from derkenar.utils.tables.cells import clean_cell
from derkenar.utils.threads import run_cpu_bound

IMPORT_LIMIT = RateLimitItemPerHour(30)
IMPORT_RETENTION = timedelta(days=30)
MAX_FILE_NAME_LENGTH = 100
# Parsing imports text codecs on first use, which is unsafe in concurrent `run_cpu_bound` calls.
PARSING_LOCK = Lock()


def create_file_import(actor: User, stream: IO[bytes], file_name: str) -> ShelfImport:
    authorize_new_import(actor)
    with PARSING_LOCK:
        rows = run_cpu_bound(lambda: parse_shelf_file(stream))
    return insert_import(actor, rows, clean_cell(file_name)[:MAX_FILE_NAME_LENGTH])


def create_isbn_import(actor: User, request: IsbnImportRequest) -> ShelfImport:
    authorize_new_import(actor)
    rows = run_cpu_bound(lambda: parse_isbn_list(request.text, request.shelf))
    return insert_import(actor, rows, file_name=None)


def set_row_book(actor: User, import_id: UUID, row_id: UUID, book_id: UUID | None) -> None:
    shelf_import = lock_own_import(actor, import_id)
    row = get_row(
        ShelfImportRow, ShelfImportRow.id == row_id, ShelfImportRow.import_id == import_id
    )
    if shelf_import.state != ShelfImportState.AWAITING_CONFIRMATION:
        raise ImportStateConflictError
    if row.status != ShelfImportRowStatus.UNCERTAIN or book_id not in [*row.candidate_ids, None]:
        raise InvalidInputError(fields={"bookId": "Not a candidate of this row"})
    row.book_id = book_id


def confirm_import(actor: User, import_id: UUID, mappings: Sequence[ShelfMappingRequest]) -> None:
    require_social_write_access(actor)
    shelf_import = lock_own_import(actor, import_id)
    if shelf_import.state in (ShelfImportState.APPLYING, ShelfImportState.COMPLETED):
        return
    if shelf_import.state != ShelfImportState.AWAITING_CONFIRMATION:
        raise ImportStateConflictError

    own_rows = update(ShelfImportRow).where(ShelfImportRow.import_id == import_id)
    for mapping in mappings:
        db.session.execute(
            own_rows.where(ShelfImportRow.custom_shelf == mapping.name).values(shelf=mapping.shelf)
        )
    update_row(shelf_import, {"state": ShelfImportState.APPLYING})


def delete_import(actor: User, import_id: UUID) -> None:
    shelf_import = lock_own_import(actor, import_id)
    if shelf_import.state == ShelfImportState.APPLYING:
        raise ImportStateConflictError
    db.session.delete(shelf_import)


def delete_expired_shelf_imports() -> None:
    expiry_time = get_current_time() - IMPORT_RETENTION
    db.session.execute(delete(ShelfImport).where(ShelfImport.advanced_at < expiry_time))


def authorize_new_import(actor: User) -> None:
    # An import creates pending books, whose titles other users see.
    require_social_write_access(actor)
    enforce_rate_limit(IMPORT_LIMIT, f"shelf-import:{actor.id}")


def insert_import(actor: User, rows: list[ShelfImportRow], file_name: str | None) -> ShelfImport:
    shelf_import = insert_row(ShelfImport(user_id=actor.id, file_name=file_name))
    for row in rows:
        row.import_id = shelf_import.id
    db.session.add_all(rows)
    db.session.flush()
    return shelf_import


def lock_own_import(actor: User, import_id: UUID) -> ShelfImport:
    shelf_import = get_own_shelf_import(actor, import_id)
    lock_row(shelf_import)
    return shelf_import
