"""Merges a duplicate book into the record that stays."""

from collections.abc import Callable
from uuid import UUID

from sqlalchemy import update

from derkenar.access.books import lock_visible_books
from derkenar.access.users import require_moderator
from derkenar.database import update_row
from derkenar.errors.common import InvalidInputError
from derkenar.extensions import db
from derkenar.models.base import Base, list_referencing_columns
from derkenar.models.book import Book, BookStatus
from derkenar.models.moderation import AuditAction
from derkenar.models.poll import PollOption
from derkenar.models.shelf import ShelfEntry, ShelfEntryVersion
from derkenar.models.user import User
from derkenar.services.books.fields import copy_values
from derkenar.services.books.indexing import save_books
from derkenar.services.catalog.shelf_merging import merge_entry_versions, merge_shelf_entries
from derkenar.services.catalog.suggestions import notify_suggester
from derkenar.services.moderation.audit import record_book_action
from derkenar.services.polls.merging import merge_poll_options
from derkenar.services.shelf.totals import recompute_book_totals

INHERITED_FIELDS = [
    "original_title",
    "translators",
    "publisher",
    "year",
    "pages",
    "description",
    "cover_key",
]
# A table whose book column is under a unique constraint first combines its colliding rows.
# The functions run in this order and take the duplicate and the target.
CONFLICT_RESOLVERS: dict[type[Base], Callable[[Book, Book], None]] = {
    ShelfEntry: merge_shelf_entries,
    ShelfEntryVersion: merge_entry_versions,
    PollOption: merge_poll_options,
}


def merge_books(actor: User, duplicate_id: UUID, target_id: UUID) -> Book:
    """Move every reference to the target. The duplicate's row stays to resolve its id."""
    require_moderator(actor)
    duplicate, target = lock_visible_books(actor, duplicate_id, target_id)
    if duplicate_id == target_id:
        raise InvalidInputError(fields={"targetBookId": "Must differ from the merged book"})
    if duplicate is target:
        return target

    inherit_details(duplicate, target)
    duplicate.merged_into_id = target.id
    # Deletes the duplicate's search index rows, which must not move.
    save_books([duplicate])
    move_references(duplicate, target)
    recompute_book_totals([duplicate.id, target.id])
    save_books([target])

    record_book_action(actor, AuditAction.BOOKS_MERGED, target)
    if duplicate.status == BookStatus.PENDING and target.is_listed:
        notify_suggester(duplicate, target)
    return target


def inherit_details(duplicate: Book, target: Book) -> None:
    """Fill the target's empty fields. Only the ISBN is taken from an unreviewed duplicate."""
    if target.isbn13 is None:
        isbn13 = duplicate.isbn13
        update_row(duplicate, {"isbn13": None})
        target.isbn13 = isbn13
    if duplicate.status == BookStatus.PUBLISHED:
        values = {name: getattr(duplicate, name) for name in INHERITED_FIELDS}
        copy_values(values, target, overwrite=False)
        update_row(target, {"status": BookStatus.PUBLISHED, "rejection_reason": None})


def move_references(duplicate: Book, target: Book) -> None:
    for resolve_conflicts in CONFLICT_RESOLVERS.values():
        resolve_conflicts(duplicate, target)
        db.session.flush()
    for column in list_referencing_columns(Book):
        statement = update(column.table).where(column == duplicate.id)
        db.session.execute(statement.values({column: target.id}))
