"""Adds the rows of a catalog file to the books table."""

from collections.abc import Iterator, Mapping
from dataclasses import dataclass, field
from itertools import islice
from typing import IO

from derkenar.access.books import lock_resolved_books
from derkenar.models.book import Book
from derkenar.services.books.indexing import save_books
from derkenar.services.books.pending_list import enlarge_pending_list, flush_pending_list
from derkenar.services.imports.book_lookup import resolve_book_ids
from derkenar.services.imports.book_rows import CATALOG_SCHEMA, BookValues, map_catalog_record
from derkenar.utils.tables.errors import RowError, RowErrorCode
from derkenar.utils.tables.header import override_columns
from derkenar.utils.tables.parser import TableRecord, parse_table

MAX_CATALOG_BYTES = 500 * 1024 * 1024
BATCH_ROW_COUNT = 1000


@dataclass(frozen=True, order=True)
class RejectedRow:
    line_number: int
    reason: str


@dataclass
class BatchResult:
    added_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    rejected_rows: list[RejectedRow] = field(default_factory=list)


def parse_catalog(
    stream: IO[bytes],
    column_name_by_field: Mapping[str, str] | None = None,
    sheet_name: str | None = None,
) -> Iterator[TableRecord]:
    schema = override_columns(CATALOG_SCHEMA, column_name_by_field or {})
    return parse_table(stream, schema, MAX_CATALOG_BYTES, sheet_name)


def import_catalog(records: Iterator[TableRecord], *, overwrite: bool) -> Iterator[BatchResult]:
    """Write `records` one batch at a time. The caller commits or rolls back each batch."""
    line_number_by_isbn: dict[str | None, int] = {}
    while batch := list(islice(records, BATCH_ROW_COUNT)):
        result = BatchResult()
        values_by_line_number = {}
        for record in batch:
            try:
                values_by_line_number[record.line_number] = map_unique_record(
                    record, line_number_by_isbn
                )
            except RowError as error:
                result.rejected_rows.append(RejectedRow(record.line_number, str(error)))
        enlarge_pending_list()
        write_books(values_by_line_number, result, overwrite=overwrite)
        result.rejected_rows.sort()
        yield result
    flush_pending_list()


def map_unique_record(
    record: TableRecord, line_number_by_isbn: dict[str | None, int]
) -> BookValues:
    values = map_catalog_record(record)
    first_line_number = line_number_by_isbn.setdefault(values.isbn13, record.line_number)
    if first_line_number != record.line_number:
        message = f"isbn {values.isbn13} repeats line {first_line_number}"
        raise RowError(RowErrorCode.DUPLICATE_ROW, message)
    return values


def write_books(
    values_by_line_number: Mapping[int, BookValues], result: BatchResult, *, overwrite: bool
) -> None:
    isbns = [values.isbn13 for values in values_by_line_number.values()]
    book_by_isbn = lock_books_by_isbn(isbns)

    changed_books = []
    for line_number, values in values_by_line_number.items():
        book = book_by_isbn.get(values.isbn13)
        if book is None and not (values.title and values.authors):
            empty_field = "authors" if values.title else "title"
            result.rejected_rows.append(RejectedRow(line_number, f"{empty_field} is empty"))
        elif book is None:
            changed_books.append(Book(**vars(values)))
            result.added_count += 1
        # The ISBN of a merged duplicate is known, but its row does not describe the kept book.
        elif book.isbn13 == values.isbn13 and copy_values(vars(values), book, overwrite=overwrite):
            changed_books.append(book)
            result.updated_count += 1
        else:
            result.unchanged_count += 1
    save_books(changed_books)


def lock_books_by_isbn(isbns: list[str | None]) -> dict[str | None, Book]:
    id_by_isbn = resolve_book_ids(Book.isbn13, isbns)
    book_by_id = lock_resolved_books(list(id_by_isbn.values()))
    return {isbn: book_by_id[book_id] for isbn, book_id in id_by_isbn.items()}


def copy_values(values: Mapping[str, object], book: Book, *, overwrite: bool) -> bool:
    """Copy non-empty `values` into `book`'s empty fields, or into all with `overwrite`.

    Returns whether `book` changed.
    """
    has_changed = False
    for name, value in values.items():
        stored_value = getattr(book, name)
        if value and value != stored_value and (overwrite or not stored_value):
            setattr(book, name, value)
            has_changed = True
    return has_changed
