"""Combines the shelf rows of users who shelved both books of a merge."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.orm import aliased

from derkenar.extensions import db
from derkenar.models.book import Book
from derkenar.models.shelf import EntryModelT, ShelfEntry, ShelfEntryVersion
from derkenar.services.shelf.entries import ENTRY_FIELDS
from derkenar.services.shelf.versions import ChangeTimestamp, is_superseded, record_change

# (user id, book id) to the change timestamps of that entry's fields.
TimestampIndex = dict[tuple[UUID, UUID], dict[str, list[float]]]


def merge_shelf_entries(duplicate: Book, target: Book) -> None:
    timestamps = {
        (version.user_id, version.book_id): version.timestamps
        for pair in load_row_pairs(ShelfEntryVersion, duplicate, target)
        for version in pair
    }
    for duplicate_entry, target_entry in load_row_pairs(ShelfEntry, duplicate, target):
        combine_entries(duplicate_entry, target_entry, timestamps)
        db.session.delete(duplicate_entry)


def merge_entry_versions(duplicate: Book, target: Book) -> None:
    for duplicate_version, target_version in load_row_pairs(ShelfEntryVersion, duplicate, target):
        for field, numbers in duplicate_version.timestamps.items():
            timestamp = ChangeTimestamp(*numbers)
            if not is_superseded(target_version, field, timestamp):
                record_change(target_version, [field], timestamp)
        db.session.delete(duplicate_version)


def combine_entries(source: ShelfEntry, target: ShelfEntry, timestamps: TimestampIndex) -> None:
    """Give `target` both notes and, for each other field, the value that was set later."""
    for field in ENTRY_FIELDS - {"note"}:
        source_seconds = get_change_seconds(source, field, timestamps)
        is_source_later = source_seconds > get_change_seconds(target, field, timestamps)
        value = getattr(source, field)
        if value is not None and (is_source_later or getattr(target, field) is None):
            setattr(target, field, value)
    distinct_notes = dict.fromkeys(filter(None, [target.note, source.note]))
    target.note = "\n\n".join(distinct_notes) or None
    target.updated_at = max(source.updated_at, target.updated_at)


def get_change_seconds(entry: ShelfEntry, field: str, timestamps: TimestampIndex) -> float:
    numbers = timestamps.get((entry.user_id, entry.book_id), {}).get(field)
    return ChangeTimestamp(*numbers).server_seconds if numbers else entry.updated_at.timestamp()


def load_row_pairs(
    model: type[EntryModelT], duplicate: Book, target: Book
) -> Sequence[Row[EntryModelT, EntryModelT]]:
    target_row = aliased(model)
    return db.session.execute(
        select(model, target_row)
        .join(target_row, target_row.user_id == model.user_id)
        .where(model.book_id == duplicate.id, target_row.book_id == target.id)
    ).all()
