"""Maps the book columns of a table to the fields of a book."""

from collections.abc import Callable
from dataclasses import dataclass, field
from functools import partial
from typing import Any

from derkenar.schemas.books import (
    MAX_DESCRIPTION_LENGTH,
    MAX_NAME_COUNT,
    MAX_NAME_LENGTH,
    MAX_TITLE_LENGTH,
    MAX_YEAR,
    MIN_YEAR,
)
from derkenar.schemas.shelf import MAX_PAGE_COUNT
from derkenar.utils.tables import cells
from derkenar.utils.tables.errors import RowError, RowErrorCode
from derkenar.utils.tables.header import TableSchema
from derkenar.utils.tables.names import split_names
from derkenar.utils.tables.parser import TableRecord

BOOK_COLUMN_NAMES = {
    "title": [
        *("title", "book title", "book name", "book"),
        *("kitap adı", "kitabın adı", "kitap ismi", "kitap", "eser adı", "başlık", "ürün adı"),
    ],
    "original_title": [
        *("original title", "original name"),
        *("orijinal adı", "orijinal ad", "orjinal adı", "özgün adı", "özgün ad"),
    ],
    "authors": [
        *("author", "authors", "author name", "author names"),
        *("yazar", "yazarı", "yazarlar", "yazar adı", "yazarın adı"),
    ],
    "translators": [
        *("translator", "translators", "translator name"),
        *("çevirmen", "çevirmeni", "çevirmenler", "çevirmen adı", "çeviren", "çeviri"),
    ],
    "publisher": [
        *("publisher", "publisher name"),
        *("yayınevi", "yayınevi adı", "yayıncı", "yayımcı", "yayınlayan"),
    ],
    "year": [
        *("year", "year published", "publication year", "publish year"),
        *("publish date", "published date", "publication date"),
        *("yıl", "yılı", "yayın yılı", "yayım yılı", "basım yılı", "baskı yılı"),
        *("yayın tarihi", "yayım tarihi", "basım tarihi", "baskı tarihi"),
    ],
    "pages": [
        *("pages", "page count", "page number", "number of pages"),
        *("sayfa", "sayfa sayısı", "sayfa adedi"),
    ],
}
ISBN13_COLUMN_NAMES = ["isbn13", "ean", "barcode", "barkod", "barkod no"]
ISBN_COLUMN_NAMES = ["isbn", "isbn10", "isbn no", "isbn numarası", "isbn/uid"]

CATALOG_SCHEMA = TableSchema(
    column_names={
        "isbn": ISBN13_COLUMN_NAMES + ISBN_COLUMN_NAMES,
        **BOOK_COLUMN_NAMES,
        "description": ["description", "summary", "açıklama", "tanıtım", "özet", "arka kapak"],
    },
    required_field_groups=[["isbn"], ["title"], ["authors"]],
)


@dataclass
class BookValues:
    isbn13: str | None = None
    title: str | None = None
    original_title: str | None = None
    authors: list[str] = field(default_factory=list)
    translators: list[str] = field(default_factory=list)
    publisher: str | None = None
    year: int | None = None
    pages: int | None = None
    description: str | None = None


def map_catalog_record(record: TableRecord) -> BookValues:
    """Return the book in a catalog row. Raises RowError for its first unusable cell."""
    if record.syntax_error:
        raise RowError(RowErrorCode.MALFORMED_ROW, record.syntax_error)
    isbn13 = cells.parse_isbn_cell(record.values.get("isbn", ""))
    if isbn13 is None:
        raise RowError(RowErrorCode.INVALID_ISBN, "isbn is empty")
    values = {
        name: parse_cell(record.values[name])
        for name, parse_cell in CELL_PARSERS.items()
        if name in record.values
    }
    return BookValues(isbn13=isbn13, **values)


def parse_names(cell: str, field: str) -> list[str]:
    names = split_names(cell)
    if len(names) > MAX_NAME_COUNT:
        message = f"{field} has {len(names)} names; the limit is {MAX_NAME_COUNT}"
        raise RowError(RowErrorCode.TEXT_TOO_LONG, message)
    for name in names:
        cells.parse_text_cell(name, field, MAX_NAME_LENGTH)
    return names


def parse_optional_line(cell: str, field: str, max_length: int) -> str | None:
    return cells.parse_single_line_cell(cells.remove_placeholder(cell), field, max_length)


def parse_description(cell: str) -> str | None:
    text = cells.convert_html_to_text(cells.remove_placeholder(cell))
    return cells.parse_text_cell(text, "description", MAX_DESCRIPTION_LENGTH)


# Each parser returns the type of the BookValues field that it is keyed by.
CELL_PARSERS: dict[str, Callable[[str], Any]] = {
    "title": partial(cells.parse_single_line_cell, field="title", max_length=MAX_TITLE_LENGTH),
    "original_title": partial(
        parse_optional_line, field="original_title", max_length=MAX_TITLE_LENGTH
    ),
    "authors": partial(parse_names, field="authors"),
    "translators": partial(parse_names, field="translators"),
    "publisher": partial(parse_optional_line, field="publisher", max_length=MAX_NAME_LENGTH),
    "year": partial(cells.parse_year_cell, min_year=MIN_YEAR, max_year=MAX_YEAR),
    "pages": partial(cells.parse_page_cell, max_page=MAX_PAGE_COUNT),
    "description": parse_description,
}
