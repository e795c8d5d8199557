"""Matches import rows to books: by exported id or ISBN, then by folded title and author."""

from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import defer

from derkenar.access.books import is_book_discoverable
from derkenar.extensions import db
from derkenar.models.book import Book
from derkenar.models.shelf import ShelfEntry
from derkenar.models.shelf_import import ShelfImportRow, ShelfImportRowStatus
from derkenar.services.imports.book_lookup import resolve_book_ids
from derkenar.services.imports.book_rows import BookValues
from derkenar.services.imports.shelf_rows import mark_unreadable
from derkenar.utils.book_keys import build_title_key, is_same_person
from derkenar.utils.tables.errors import RowErrorCode

MAX_CANDIDATE_COUNT = 5


class Candidate(NamedTuple):
    book: Book
    is_shelved: bool


def match_rows(user_id: UUID, rows: Sequence[ShelfImportRow]) -> None:
    match_by_identifier(user_id, rows)

    unmatched_rows = [row for row in rows if row.status == ShelfImportRowStatus.QUEUED]
    title_keys = [build_title_key(row.book_values["title"] or "") for row in unmatched_rows]
    candidates_by_title_key = load_candidates(user_id, title_keys)
    for row, title_key in zip(unmatched_rows, title_keys, strict=True):
        match_by_title(row, candidates_by_title_key[title_key])


def match_by_identifier(user_id: UUID, rows: Sequence[ShelfImportRow]) -> None:
    id_by_exported_id = resolve_book_ids(Book.id, (row.exported_book_id for row in rows))
    id_by_isbn = resolve_book_ids(Book.isbn13, (row.book_values["isbn13"] for row in rows))
    is_found = Book.id.in_([*id_by_exported_id.values(), *id_by_isbn.values()])
    visible_ids = set(
        db.session.scalars(select(Book.id).where(is_found, is_book_discoverable(user_id)))
    )

    for row in rows:
        isbn13 = row.book_values["isbn13"]
        book_id = id_by_exported_id.get(row.exported_book_id) or id_by_isbn.get(isbn13)
        if book_id in visible_ids:
            row.status = ShelfImportRowStatus.MATCHED
            row.book_id = book_id
        elif book_id:
            mark_unreadable(row, RowErrorCode.REJECTED_BOOK)


def load_candidates(user_id: UUID, title_keys: list[str]) -> defaultdict[str, list[Candidate]]:
    has_entry = exists().where(ShelfEntry.user_id == user_id, ShelfEntry.book_id == Book.id)
    statement = (
        select(Book, has_entry)
        .where(Book.title_key.in_(title_keys), Book.merged_into_id.is_(None))
        .where(is_book_discoverable(user_id))
        .options(defer(Book.description))
    )
    candidates_by_title_key = defaultdict(list)
    for book, is_shelved in db.session.execute(statement):
        candidates_by_title_key[book.title_key].append(Candidate(book, is_shelved))
    return candidates_by_title_key


def match_by_title(row: ShelfImportRow, candidates: list[Candidate]) -> None:
    values = BookValues(**row.book_values)
    if not values.title:
        mark_unreadable(row, RowErrorCode.UNKNOWN_ISBN)
    elif candidates:
        choose_candidate(row, values, candidates)
    elif values.authors:
        row.status = ShelfImportRowStatus.NEW
    else:
        mark_unreadable(row, RowErrorCode.MISSING_AUTHOR)


def choose_candidate(row: ShelfImportRow, values: BookValues, candidates: list[Candidate]) -> None:
    """Match the one possible edition, or preselect the likeliest for the user to confirm."""
    ranked = sorted(candidates, key=lambda item: rank_candidate(item, values), reverse=True)
    by_same_author = [item for item in ranked if has_same_author(item.book, values)]
    # Two different ISBNs are two editions, and each edition keeps its own ratings.
    possible_editions = [
        item for item in by_same_author if not (values.isbn13 and item.book.isbn13)
    ]

    row.book_id = possible_editions[0].book.id if possible_editions else None
    if len(possible_editions) == 1 or any(item.is_shelved for item in possible_editions):
        row.status = ShelfImportRowStatus.MATCHED
    else:
        row.status = ShelfImportRowStatus.UNCERTAIN
        offered = (by_same_author or ranked)[:MAX_CANDIDATE_COUNT]
        row.candidate_ids = [item.book.id for item in offered]


def rank_candidate(candidate: Candidate, values: BookValues) -> tuple[int, ...]:
    book = candidate.book
    shared_detail_count = sum(
        bool(getattr(values, name)) and getattr(values, name) == getattr(book, name)
        for name in ("translators", "publisher", "year", "pages")
    )
    return candidate.is_shelved, shared_detail_count, book.is_listed, book.shelf_count, book.id.int


def has_same_author(book: Book, values: BookValues) -> bool:
    return any(is_same_person(first, second) for first in book.authors for second in values.authors)
