"""Writes confirmed import rows to the user's shelf."""

from collections.abc import Sequence
from datetime import UTC, date, datetime, time
from uuid import UUID

from sqlalchemy import select

from derkenar.access.books import lock_resolved_books
from derkenar.extensions import db
from derkenar.models.book import Book
from derkenar.models.shelf import EntryModelT, ShelfEntry, ShelfEntryVersion
from derkenar.models.shelf_import import ShelfImportRow, ShelfImportRowOutcome, ShelfImportRowStatus
from derkenar.schemas.shelf import MAX_NOTE_LENGTH, MAX_UTC_OFFSET
from derkenar.services.imports.book_lookup import resolve_book_ids
from derkenar.services.imports.pending_books import assign_pending_books
from derkenar.services.shelf.book_columns import build_book_columns
from derkenar.services.shelf.entries import ENTRY_FIELDS
from derkenar.services.shelf.totals import recompute_book_totals
from derkenar.services.shelf.versions import ChangeTimestamp
from derkenar.utils.clock import get_current_time
from derkenar.utils.tables.errors import RowErrorCode

UNKNOWN_ACTIVITY_DATE = date(1970, 1, 1)


def apply_rows(user_id: UUID, rows: Sequence[ShelfImportRow]) -> None:
    for row in rows:
        if error_code := find_skip_reason(row):
            row.outcome = ShelfImportRowOutcome.SKIPPED
            row.error_code = error_code
    usable_rows = [row for row in rows if row.outcome is None]
    assign_pending_books(user_id, [row for row in usable_rows if row.book_id is None])
    write_entries(user_id, usable_rows)


def find_skip_reason(row: ShelfImportRow) -> RowErrorCode | None:
    if row.status == ShelfImportRowStatus.UNREADABLE:
        return row.error_code
    if row.shelf is None:
        return RowErrorCode.UNMAPPED_SHELF
    if row.book_id is None and not row.book_values["authors"]:
        return RowErrorCode.MISSING_AUTHOR
    return None


def write_entries(user_id: UUID, rows: Sequence[ShelfImportRow]) -> None:
    resolved_ids = resolve_book_ids(Book.id, (row.book_id for row in rows))
    books = lock_resolved_books(list(resolved_ids.values()))
    book_ids = [book.id for book in books.values()]
    entries = load_by_book_id(ShelfEntry, user_id, book_ids)
    versions = load_by_book_id(ShelfEntryVersion, user_id, book_ids)

    for row in rows:
        book = books[resolved_ids[row.book_id]]
        if book.id not in entries:
            entries[book.id] = add_entry(user_id, book, row)
            row.outcome = ShelfImportRowOutcome.ADDED
        elif update_entry(entries[book.id], versions.get(book.id), row):
            row.outcome = ShelfImportRowOutcome.UPDATED
        else:
            row.outcome = ShelfImportRowOutcome.UNCHANGED
    recompute_book_totals(book_ids)


def load_by_book_id(
    model: type[EntryModelT], user_id: UUID, book_ids: list[UUID]
) -> dict[UUID, EntryModelT]:
    statement = select(model).where(model.user_id == user_id, model.book_id.in_(book_ids))
    return {stored_row.book_id: stored_row for stored_row in db.session.scalars(statement)}


def add_entry(user_id: UUID, book: Book, row: ShelfImportRow) -> ShelfEntry:
    entry = ShelfEntry(
        user_id=user_id,
        book_id=book.id,
        updated_at=get_activity_time(row) if row.last_activity_date else get_current_time(),
        **{field: getattr(row, field) for field in ENTRY_FIELDS},
        **build_book_columns(book),
    )
    db.session.add(entry)
    return entry


def update_entry(entry: ShelfEntry, version: ShelfEntryVersion | None, row: ShelfImportRow) -> bool:
    """Copy the row's values that are newer than the entry's. Returns whether any differed."""
    changes = {
        field: getattr(row, field)
        for field in ENTRY_FIELDS - {"note"}
        if getattr(row, field) not in (None, getattr(entry, field))
        and is_row_newer(row, entry, version, field)
    }
    if row.note and row.note not in (entry.note or ""):
        note = "\n\n".join(filter(None, [entry.note, row.note]))
        is_note_edited = version is not None and "note" in version.timestamps
        if is_note_edited or len(note) > MAX_NOTE_LENGTH:
            row.error_code = RowErrorCode.NOTE_KEPT
        else:
            changes["note"] = note

    for field, value in changes.items():
        setattr(entry, field, value)
    if changes:
        entry.updated_at = max(entry.updated_at, get_activity_time(row))
    return bool(changes)


def is_row_newer(
    row: ShelfImportRow, entry: ShelfEntry, version: ShelfEntryVersion | None, field: str
) -> bool:
    """True when `field` was never set, or last set or cleared before the row's latest date."""
    activity_time = get_activity_time(row)
    if getattr(entry, field) is not None and activity_time <= entry.updated_at:
        return False
    if version and field in version.timestamps:
        return (
            activity_time.timestamp() > ChangeTimestamp(*version.timestamps[field]).server_seconds
        )
    return True


def get_activity_time(row: ShelfImportRow) -> datetime:
    """Return the moment at which the row's latest date began in the earliest time zone."""
    activity_date = row.last_activity_date or UNKNOWN_ACTIVITY_DATE
    return datetime.combine(activity_date, time.min, UTC) - MAX_UTC_OFFSET
