"""Reads a CSV or XLSX file as a stream of records keyed by field name."""

import io
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from typing import IO

from derkenar.utils.tables.cells import clean_cell
from derkenar.utils.tables.errors import TableError, TableErrorCode
from derkenar.utils.tables.header import (
    Header,
    TableSchema,
    find_header,
    list_missing_fields,
    score_header,
    validate_header,
)
from derkenar.utils.tables.sources import (
    SourceRow,
    open_text,
    open_workbook,
    read_csv_rows,
    read_worksheet_rows,
)

DELIMITERS = ",;\t"
ZIP_SIGNATURE = b"PK\x03\x04"
MAX_WORKBOOK_EXPANSION_RATIO = 5


@dataclass(frozen=True)
class TableRecord:
    """A data row. `values` omits empty cells, and is empty when `syntax_error` is set."""

    line_number: int
    values: dict[str, str]
    syntax_error: str | None = None


def parse_table(
    stream: IO[bytes], schema: TableSchema, max_bytes: int, sheet_name: str | None = None
) -> Iterator[TableRecord]:
    """Validate the size and header of the seekable `stream`, then return its records lazily.

    Rows above the header and empty rows are skipped. Raises TableError.
    """
    size_bytes = stream.seek(0, io.SEEK_END)
    if size_bytes > max_bytes:
        message = f"The file has {size_bytes} bytes; the limit is {max_bytes}."
        raise TableError(TableErrorCode.TOO_LARGE, message)
    if is_workbook(stream):
        header, rows = open_worksheet(stream, schema, max_bytes, sheet_name)
    else:
        header, rows = open_csv(stream, schema)
    validate_header(header, schema)
    return read_records(rows, header)


def is_workbook(stream: IO[bytes]) -> bool:
    stream.seek(0)
    signature = stream.read(len(ZIP_SIGNATURE))
    stream.seek(0)
    return signature == ZIP_SIGNATURE


def open_csv(stream: IO[bytes], schema: TableSchema) -> tuple[Header, Iterator[SourceRow]]:
    text_stream = open_text(stream)
    headers = {
        delimiter: find_header(read_csv_rows(text_stream, delimiter), schema)
        for delimiter in DELIMITERS
    }
    delimiter = max(headers, key=lambda candidate: score_header(headers[candidate]))
    return headers[delimiter], read_csv_rows(text_stream, delimiter)


def open_worksheet(
    stream: IO[bytes], schema: TableSchema, max_bytes: int, sheet_name: str | None
) -> tuple[Header, Iterator[SourceRow]]:
    workbook = open_workbook(stream, max_bytes * MAX_WORKBOOK_EXPANSION_RATIO)
    headers = {
        sheet.title: find_header(read_worksheet_rows(workbook, sheet.title), schema)
        for sheet in workbook.worksheets
        if sheet_name in (None, sheet.title)
    }
    if not headers:
        message = f"No sheet is named {sheet_name!r}. Sheets: {workbook.sheetnames}."
        raise TableError(TableErrorCode.UNREADABLE, message)
    usable_names = [name for name in headers if not list_missing_fields(headers[name], schema)]
    if len(usable_names) > 1:
        message = f"More than one sheet holds a table: {usable_names}."
        raise TableError(TableErrorCode.AMBIGUOUS_SHEET, message)
    best_name = max(usable_names or headers, key=lambda name: score_header(headers[name]))
    return headers[best_name], read_worksheet_rows(workbook, best_name)


def read_records(rows: Iterable[SourceRow], header: Header) -> Iterator[TableRecord]:
    for row in rows:
        has_content = row.syntax_error or "".join(row.cells).strip()
        if has_content and row.line_number > header.line_number:
            yield build_record(row, header)


def build_record(row: SourceRow, header: Header) -> TableRecord:
    column_count = len(header.column_names)
    if "".join(row.cells[column_count:]).strip():
        message = f"the row has {len(row.cells)} cells but the header has {column_count}"
        return TableRecord(row.line_number, {}, message)
    values = {
        field: value
        for field, [index] in header.indexes_by_field.items()
        if index < len(row.cells) and (value := clean_cell(row.cells[index]))
    }
    return TableRecord(row.line_number, values, row.syntax_error)
