"""Writes of one user's shelf. Each locks the book first, which keeps its totals exact."""

from typing import Any
from uuid import UUID

from sqlalchemy import and_, delete, select

from derkenar.access.books import (
    BOOK_ID,
    lock_books,
    lock_visible_book,
    lock_visible_books,
)
from derkenar.access.viewer import VIEWER_ID
from derkenar.database import update_row
from derkenar.errors.shelf import DifferentWorkError, EditionAlreadyShelvedError, NotOnShelfError
from derkenar.extensions import db
from derkenar.models.book import Book
from derkenar.models.shelf import Shelf, ShelfEntry, ShelfEntryVersion
from derkenar.models.user import User
from derkenar.schemas.shelf import ChangeTiming, SetShelfEntryRequest
from derkenar.services.shelf.book_columns import build_book_columns
from derkenar.services.shelf.totals import replace_rating
from derkenar.services.shelf.versions import build_timestamp, is_superseded, record_change
from derkenar.utils.clock import get_current_time
from derkenar.utils.pages import convert_page

PUBLIC_FIELDS = {"shelf", "rating", "finished_at"}
ENTRY_FIELDS = PUBLIC_FIELDS | {"current_page", "page_count", "note"}

ENTRY_WITH_VERSION = (
    select(ShelfEntry, ShelfEntryVersion)
    .select_from(User)
    .outerjoin(ShelfEntry, and_(ShelfEntry.user_id == User.id, ShelfEntry.book_id == BOOK_ID))
    .outerjoin(
        ShelfEntryVersion,
        and_(ShelfEntryVersion.user_id == User.id, ShelfEntryVersion.book_id == BOOK_ID),
    )
    .where(User.id == VIEWER_ID)
    .execution_options(populate_existing=True)
)


def set_shelf_entry(actor: User, book_id: UUID, request: SetShelfEntryRequest) -> ShelfEntry:
    """Create or update the entry, skipping each field that holds a newer change."""
    book = lock_visible_book(actor, book_id)
    entry, version = load_entry(actor, book)
    return apply_request(book, entry, version, request)


def rate_book(actor: User, book_id: UUID, rating: float, timing: ChangeTiming) -> None:
    """Set the rating of a review, unless the user changed or removed it after `timing`."""
    rate_locked_book(actor, lock_visible_book(actor, book_id), rating, timing)


def rate_locked_book(actor: User, book: Book, rating: float, timing: ChangeTiming) -> None:
    entry, version = load_entry(actor, book)
    request = SetShelfEntryRequest(
        rating=rating, changed_at=timing.changed_at, sent_at=timing.sent_at
    )
    if not is_superseded(version, "rating", build_timestamp(request)):
        apply_request(book, entry, version, request)


def remove_shelf_entry(actor: User, book_id: UUID, timing: ChangeTiming) -> None:
    """Delete the entry, unless any of its fields changed after `timing`."""
    book = lock_visible_book(actor, book_id)
    entry, version = load_entry(actor, book)
    timestamp = build_timestamp(timing)
    if any(is_superseded(version, field, timestamp) for field in ENTRY_FIELDS):
        return
    record_change(version, ENTRY_FIELDS, timestamp)
    if entry:
        subtract_entry(book, entry.rating)
        db.session.delete(entry)


def switch_edition(actor: User, source_id: UUID, target_id: UUID) -> ShelfEntry:
    """Move the entry to another edition of its work, with its rating, dates and note."""
    source, target = lock_visible_books(actor, source_id, target_id)
    if source.work_id != target.work_id:
        raise DifferentWorkError
    entry, source_version = load_entry(actor, source)
    target_entry, target_version = load_entry(actor, target)
    if target_entry and entry in (None, target_entry):
        return target_entry
    if target_entry:
        raise EditionAlreadyShelvedError
    if entry is None:
        raise NotOnShelfError

    for version in (source_version, target_version):
        record_change(version, ENTRY_FIELDS, build_timestamp(ChangeTiming()))
    move_entry(entry, source, target)
    return entry


def clear_shelf(actor: User) -> None:
    """Delete every entry of `actor` and subtract it from its book's totals."""
    is_own_entry = ShelfEntry.user_id == actor.id
    book_ids = db.session.scalars(select(ShelfEntry.book_id).where(is_own_entry)).all()
    books_by_id = {book.id: book for book in lock_books(book_ids)}
    deleted_entries = db.session.execute(
        delete(ShelfEntry)
        .where(is_own_entry, ShelfEntry.book_id.in_(book_ids))
        .returning(ShelfEntry.book_id, ShelfEntry.rating)
    )
    for book_id, rating in deleted_entries:
        subtract_entry(books_by_id[book_id], rating)
    db.session.execute(delete(ShelfEntryVersion).where(ShelfEntryVersion.user_id == actor.id))


def load_entry(actor: User, book: Book) -> tuple[ShelfEntry | None, ShelfEntryVersion]:
    parameters = {"viewer_id": actor.id, "book_id": book.id}
    entry, stored_version = db.session.execute(ENTRY_WITH_VERSION, parameters).one()
    version = stored_version or ShelfEntryVersion(user_id=actor.id, book_id=book.id, timestamps={})
    return entry, version


def apply_request(
    book: Book, entry: ShelfEntry | None, version: ShelfEntryVersion, request: SetShelfEntryRequest
) -> ShelfEntry:
    timestamp = build_timestamp(request)
    requested_changes = request.model_dump(include=ENTRY_FIELDS, exclude_unset=True)
    if entry and entry.shelf == Shelf.WANT and request.current_page:
        requested_changes.setdefault("shelf", Shelf.READING)
    changes = {
        field: value
        for field, value in requested_changes.items()
        if not is_superseded(version, field, timestamp)
    }

    entry = entry or add_entry(version.user_id, book, choose_initial_shelf(changes))
    record_change(version, changes, timestamp)
    replace_rating(book, entry.rating, changes.get("rating", entry.rating))
    if any(getattr(entry, field) != changes[field] for field in PUBLIC_FIELDS & changes.keys()):
        entry.updated_at = get_current_time()
    update_row(entry, changes)
    return entry


def choose_initial_shelf(changes: dict[str, Any]) -> Shelf:
    fields_with_value = {field for field, value in changes.items() if value is not None}
    if not fields_with_value:
        raise NotOnShelfError
    if "shelf" in fields_with_value:
        return Shelf(changes["shelf"])
    if fields_with_value & {"rating", "finished_at"}:
        return Shelf.READ
    return Shelf.READING if fields_with_value & {"current_page", "page_count"} else Shelf.WANT


def add_entry(user_id: UUID, book: Book, shelf: Shelf) -> ShelfEntry:
    entry = ShelfEntry(user_id=user_id, book_id=book.id, shelf=shelf, **build_book_columns(book))
    db.session.add(entry)
    book.shelf_count += 1
    return entry


def subtract_entry(book: Book, rating: float | None) -> None:
    book.shelf_count -= 1
    replace_rating(book, rating, None)


def move_entry(entry: ShelfEntry, source: Book, target: Book) -> None:
    subtract_entry(source, entry.rating)
    target.shelf_count += 1
    replace_rating(target, None, entry.rating)
    if entry.current_page:
        source_page_count = source.pages or entry.page_count
        entry.current_page = convert_page(entry.current_page, source_page_count, target.pages)
    update_row(entry, {"book_id": target.id, "page_count": None, **build_book_columns(target)})
