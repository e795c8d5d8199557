"""Turns an uploaded file or pasted text into import rows, within the limits of a shelf import."""

import re
from collections.abc import Iterator
from itertools import islice
from typing import IO

from derkenar.errors import imports as errors
from derkenar.models.shelf import Shelf
from derkenar.models.shelf_import import ShelfImportRow
from derkenar.services.imports.shelf_rows import SHELF_SCHEMA, map_shelf_records
from derkenar.utils.isbn import parse_isbn
from derkenar.utils.tables.errors import TableError, TableErrorCode
from derkenar.utils.tables.parser import TableRecord, parse_table

MAX_SHELF_FILE_BYTES = 10 * 1024 * 1024
MAX_SHELF_ROW_COUNT = 20_000

ISBN_SEPARATOR_PATTERN = re.compile(r"[,;]|ISBN(?:-1[03])?:?", re.IGNORECASE)
API_ERRORS = {
    TableErrorCode.TOO_LARGE: errors.ImportFileTooLargeError,
    TableErrorCode.UNREADABLE: errors.ImportFileUnreadableError,
    TableErrorCode.MISSING_COLUMN: errors.ImportColumnMissingError,
    TableErrorCode.AMBIGUOUS_COLUMN: errors.ImportTableAmbiguousError,
    TableErrorCode.AMBIGUOUS_SHEET: errors.ImportTableAmbiguousError,
}


def parse_shelf_file(stream: IO[bytes]) -> list[ShelfImportRow]:
    try:
        return map_within_limits(parse_table(stream, SHELF_SCHEMA, MAX_SHELF_FILE_BYTES))
    except TableError as error:
        raise API_ERRORS[error.code](str(error)) from error


def parse_isbn_list(text: str, shelf: Shelf) -> list[ShelfImportRow]:
    return map_within_limits(
        TableRecord(line_number, {"isbn": isbn, "shelf": shelf})
        for line_number, line in enumerate(text.splitlines(), start=1)
        for isbn in split_isbns(line)
    )


def split_isbns(line: str) -> Iterator[str]:
    for segment in ISBN_SEPARATOR_PATTERN.split(line):
        # A space can separate two ISBNs or the digit groups of one.
        yield from [segment] if parse_isbn(segment) else segment.split()


def map_within_limits(records: Iterator[TableRecord]) -> list[ShelfImportRow]:
    leading_records = list(islice(records, MAX_SHELF_ROW_COUNT + 1))
    if len(leading_records) > MAX_SHELF_ROW_COUNT:
        raise errors.ImportTooManyRowsError(f"The input has over {MAX_SHELF_ROW_COUNT} rows")
    if not leading_records:
        raise errors.ImportEmptyError
    return map_shelf_records(leading_records)
