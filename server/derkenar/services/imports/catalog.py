"""Adds the rows of a catalog file to the books table."""

from collections.abc import Iterator, Mapping
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass, field
from itertools import islice
from typing import IO

from derkenar.access.books import lock_resolved_books
from derkenar.extensions import db
from derkenar.models.book import Book
from derkenar.services.books.fields import copy_values
from derkenar.services.books.grouping import assign_works
from derkenar.services.books.indexing import PreparedBook, prepare_books, write_books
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


@dataclass(frozen=True)
class Batch:
    values_by_line_number: dict[int, BookValues]
    # One book for each row with a title and authors, which is inserted if its ISBN is unknown.
    new_book_by_isbn: dict[str | None, PreparedBook]
    rejected_rows: list[RejectedRow]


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
    batches = prepare_batches(records)
    with ThreadPoolExecutor(max_workers=1) as executor:
        next_batch = executor.submit(next, batches, None)
        while batch := next_batch.result():
            enlarge_pending_list()
            with db.session.no_autoflush:
                changed_books, result = collect_changes(batch, overwrite=overwrite)
                assign_works([prepared.book for prepared in changed_books])
            # Submitted only now, because this thread releases the GIL during the inserts.
            next_batch = executor.submit(next, batches, None)
            write_books(changed_books)
            yield result
    flush_pending_list()


def prepare_batches(records: Iterator[TableRecord]) -> Iterator[Batch]:
    """Runs in a thread without an application context, so it cannot use the database."""
    line_number_by_isbn: dict[str | None, int] = {}
    while batch_records := list(islice(records, BATCH_ROW_COUNT)):
        values_by_line_number = {}
        rejected_rows = []
        for record in batch_records:
            try:
                values_by_line_number[record.line_number] = map_unique_record(
                    record, line_number_by_isbn
                )
            except RowError as error:
                rejected_rows.append(RejectedRow(record.line_number, str(error)))
        books = [
            Book(**vars(values))
            for values in values_by_line_number.values()
            if values.title and values.authors
        ]
        new_book_by_isbn = {prepared.book.isbn13: prepared for prepared in prepare_books(books)}
        yield Batch(values_by_line_number, new_book_by_isbn, rejected_rows)


def map_unique_record(
    record: TableRecord, line_number_by_isbn: dict[str | None, int]
) -> BookValues:
    values = map_catalog_record(record)
    first_line_number = line_number_by_isbn.setdefault(values.isbn13, record.line_number)
    if first_line_number != record.line_number:
        message = f"isbn {values.isbn13} repeats line {first_line_number}"
        raise RowError(RowErrorCode.DUPLICATE_ROW, message)
    return values


def collect_changes(batch: Batch, *, overwrite: bool) -> tuple[list[PreparedBook], BatchResult]:
    isbns = [values.isbn13 for values in batch.values_by_line_number.values()]
    book_by_isbn = lock_books_by_isbn(isbns)

    result = BatchResult(rejected_rows=list(batch.rejected_rows))
    changed_books = []
    for line_number, values in batch.values_by_line_number.items():
        book = book_by_isbn.get(values.isbn13)
        if book is None and values.isbn13 not in batch.new_book_by_isbn:
            empty_field = "authors" if values.title else "title"
            result.rejected_rows.append(RejectedRow(line_number, f"{empty_field} is empty"))
        elif book is None:
            changed_books.append(batch.new_book_by_isbn[values.isbn13])
            result.added_count += 1
        # The ISBN of a merged duplicate is known, but its row does not describe the kept book.
        elif book.isbn13 == values.isbn13 and copy_values(vars(values), book, overwrite=overwrite):
            changed_books.extend(prepare_books([book]))
            result.updated_count += 1
        else:
            result.unchanged_count += 1
    result.rejected_rows.sort()
    return changed_books, result


def lock_books_by_isbn(isbns: list[str | None]) -> dict[str | None, Book]:
    id_by_isbn = resolve_book_ids(Book.isbn13, isbns)
    book_by_id = lock_resolved_books(list(id_by_isbn.values()))
    return {isbn: book_by_id[book_id] for isbn, book_id in id_by_isbn.items()}
