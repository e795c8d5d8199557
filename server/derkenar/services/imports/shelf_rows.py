"""Maps the rows of a Goodreads, StoryGraph or Derkenar export to import rows."""

import re
from collections.abc import Mapping, Sequence
from contextlib import suppress
from datetime import date
from decimal import ROUND_HALF_UP, Decimal
from uuid import UUID

from derkenar.models.shelf import Shelf
from derkenar.models.shelf_import import ShelfImportRow, ShelfImportRowStatus
from derkenar.schemas.shelf import (
    MAX_NOTE_LENGTH,
    MAX_PAGE_COUNT,
    MIN_FINISH_DATE,
    get_max_finish_date,
)
from derkenar.schemas.shelf_imports import MAX_SHELF_NAME_LENGTH
from derkenar.services.imports.book_rows import (
    BOOK_COLUMN_NAMES,
    CELL_PARSERS,
    ISBN13_COLUMN_NAMES,
    ISBN_COLUMN_NAMES,
    BookValues,
)
from derkenar.utils.tables import cells
from derkenar.utils.tables.dates import DateOrder, infer_date_order, parse_date_cell
from derkenar.utils.tables.errors import RowError, RowErrorCode
from derkenar.utils.tables.header import TableSchema, normalize_label
from derkenar.utils.tables.parser import TableRecord

SHELF_SCHEMA = TableSchema(
    column_names={
        "book_id": ["derkenar id"],
        "isbn13": ISBN13_COLUMN_NAMES,
        "isbn": ISBN_COLUMN_NAMES,
        **BOOK_COLUMN_NAMES,
        "contributors": ["contributors"],
        "shelf": ["exclusive shelf", "read status", "shelf", "raf", "durum"],
        "rating": ["my rating", "star rating", "rating", "puan", "puanım"],
        "finished_at": ["date read", "last date read", "bitiş tarihi", "okuma tarihi"],
        "added_at": ["date added"],
        "current_page": ["current page"],
        "page_count": ["my page count"],
        "review": ["my review", "review", "inceleme", "yorum"],
        "note": ["private notes", "note", "notes", "not", "notlar"],
    },
    required_field_groups=[["title", "isbn13", "isbn"]],
)
SHELF_BY_LABEL = {
    **dict.fromkeys(["read", "okudum", "okundu"], Shelf.READ),
    **dict.fromkeys(["reading", "currentlyreading", "okuyorum", "okunuyor"], Shelf.READING),
    **dict.fromkeys(["want", "toread", "wanttoread", "okuyacagim", "okunacak"], Shelf.WANT),
}
RATING_PATTERN = re.compile(r"[0-4](?:\.[0-9]{1,20})?|5(?:\.0{1,20})?")
# "İnce Memed (İnce Memed, #2)": only the number tells this volume from the first.
LATER_VOLUME_PATTERN = re.compile(r"^(.+) \(\1,? #(?!1\))(\d+)\)$")
TRANSLATOR_SUFFIX = "(Translator)"


def map_shelf_records(records: Sequence[TableRecord]) -> list[ShelfImportRow]:
    date_order = infer_date_order(
        record.values.get(field, "") for record in records for field in ("finished_at", "added_at")
    )
    return [map_shelf_record(record, date_order) for record in records]


def map_shelf_record(record: TableRecord, date_order: DateOrder | None) -> ShelfImportRow:
    book, isbn_error_code = read_book(record.values)
    row = ShelfImportRow(
        line_number=record.line_number,
        status=ShelfImportRowStatus.QUEUED,
        error_code=isbn_error_code,
        book_values=vars(book),
        exported_book_id=parse_book_id(record.values.get("book_id", "")),
    )
    if record.syntax_error:
        mark_unreadable(row, RowErrorCode.MALFORMED_ROW)
    elif not (book.isbn13 or book.title):
        mark_unreadable(row, isbn_error_code or RowErrorCode.MISSING_TITLE)
    else:
        try:
            read_entry(row, record.values, date_order)
        except RowError as error:
            mark_unreadable(row, error.code)
    return row


def mark_unreadable(row: ShelfImportRow, error_code: RowErrorCode) -> None:
    row.status = ShelfImportRowStatus.UNREADABLE
    row.error_code = error_code


def read_book(values: Mapping[str, str]) -> tuple[BookValues, RowErrorCode | None]:
    """Return the book and, when no ISBN cell is usable, the reason."""
    values = {"translators": extract_translators(values.get("contributors", "")), **values}
    book = BookValues()
    for name in BOOK_COLUMN_NAMES.keys() & values.keys():
        # These cells only help to identify the book, so a bad one does not cost the row.
        with suppress(RowError):
            setattr(book, name, CELL_PARSERS[name](values[name]))
    book.title = book.title and LATER_VOLUME_PATTERN.sub(r"\1 \2", book.title)

    isbn_error_code = None
    for field in ("isbn13", "isbn"):
        try:
            book.isbn13 = book.isbn13 or cells.parse_isbn_cell(values.get(field, ""))
        except RowError as error:
            isbn_error_code = isbn_error_code or error.code
    return book, None if book.isbn13 else isbn_error_code


def read_entry(row: ShelfImportRow, values: Mapping[str, str], order: DateOrder | None) -> None:
    row.rating = parse_rating(values.get("rating", ""))
    row.current_page = cells.parse_page_cell(values.get("current_page", ""), MAX_PAGE_COUNT)
    row.page_count = cells.parse_page_cell(values.get("page_count", ""), MAX_PAGE_COUNT)
    texts = [cells.convert_html_to_text(values.get("review", "")), values.get("note", "")]
    row.note = cells.parse_text_cell("\n\n".join(filter(None, texts)), "note", MAX_NOTE_LENGTH)
    read_dates(row, values, order)

    shelf_name = values.get("shelf", Shelf.READ if row.rating or row.finished_at else "")
    row.shelf = SHELF_BY_LABEL.get(normalize_label(shelf_name))
    if row.shelf is None:
        row.custom_shelf = shelf_name[:MAX_SHELF_NAME_LENGTH].strip()


def read_dates(row: ShelfImportRow, values: Mapping[str, str], order: DateOrder | None) -> None:
    try:
        row.finished_at = parse_past_date(values.get("finished_at", ""), order)
    except RowError as error:
        if error.code != RowErrorCode.PARTIAL_DATE:
            raise
        row.error_code = error.code

    added_at = None
    # The date added is not imported; without it the row only counts as older.
    with suppress(RowError):
        added_at = parse_past_date(values.get("added_at", ""), order)
    row.last_activity_date = max(filter(None, [row.finished_at, added_at]), default=None)


def parse_past_date(cell: str, order: DateOrder | None) -> date | None:
    value = parse_date_cell(cell, order)
    if value and not MIN_FINISH_DATE <= value <= get_max_finish_date():
        raise RowError(RowErrorCode.INVALID_DATE, f"date {cell!r} is out of range")
    return value


def parse_rating(cell: str) -> float | None:
    """Round half up to a half star, and to at least 0.5. Zero means unrated."""
    text = cells.remove_placeholder(cell).replace(",", ".") or "0"
    if not RATING_PATTERN.fullmatch(text):
        raise RowError(RowErrorCode.INVALID_RATING, f"rating {cell!r} is not from 0 to 5")
    if Decimal(text) == 0:
        return None
    half_star_count = int((Decimal(text) * 2).to_integral_value(ROUND_HALF_UP))
    return max(half_star_count, 1) / 2


def parse_book_id(cell: str) -> UUID | None:
    try:
        return UUID(cell)
    except ValueError:
        return None


def extract_translators(contributors: str) -> str:
    """Reduce StoryGraph's "A (Translator), B (Narrator)" to a cell of translator names."""
    return "|".join(
        contributor.removesuffix(TRANSLATOR_SUFFIX)
        for contributor in contributors.split(",")
        if contributor.endswith(TRANSLATOR_SUFFIX)
    )
