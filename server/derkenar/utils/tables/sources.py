"""Readers that turn the bytes of a CSV or XLSX file into numbered rows of text."""

import csv
import io
import math
import re
import zipfile
import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from typing import IO, NamedTuple

import charset_normalizer
import openpyxl
from openpyxl.workbook import Workbook

from derkenar.utils.tables.errors import TableError, TableErrorCode

ENCODING_SAMPLE_BYTES = 4 * 1024 * 1024
ENCODINGS = ["utf_8", "utf_16", "cp1254"]
MAX_WORKSHEET_ROW_COUNT = 1_048_576
MAX_COLUMN_COUNT = 256
ANSI_ESCAPE_PATTERN = re.compile(r"\x1b\[[0-9;:?]*[A-Za-z]")
# openpyxl lets the errors of its ZIP and XML layers through unchanged.
WORKBOOK_ERRORS = (
    zipfile.BadZipFile,
    zlib.error,
    SyntaxError,
    LookupError,
    ValueError,
    TypeError,
    OSError,
    EOFError,
    RuntimeError,
)


class SourceRow(NamedTuple):
    line_number: int
    cells: list[str]
    syntax_error: str | None = None


def open_text(stream: IO[bytes]) -> IO[str]:
    """Wrap `stream` in a decoder for the encoding of its first bytes."""
    sample = bytearray(stream.read(ENCODING_SAMPLE_BYTES))
    # A sample that ends inside a character would rule out the correct encoding.
    while not sample[-2:].isascii() and (next_bytes := stream.read(2)):
        sample += next_bytes
    matches = charset_normalizer.from_bytes(sample, cp_isolation=ENCODINGS, threshold=math.inf)
    # best() can rank cp1254 above valid UTF-8 in a short file, so ENCODINGS sets the order.
    match = min(matches, key=lambda candidate: ENCODINGS.index(candidate.encoding), default=None)
    if match is None:
        raise TableError(
            TableErrorCode.UNREADABLE,
            "The file is neither XLSX nor CSV in UTF-8, UTF-16 or Windows-1254.",
        )
    stream.seek(0)
    encoding = "utf_8_sig" if match.encoding == "utf_8" else match.encoding
    return io.TextIOWrapper(stream, encoding=encoding)


def read_csv_rows(text_stream: IO[str], delimiter: str) -> Iterator[SourceRow]:
    """Yield every row from the start of `text_stream`, numbered by its first line."""
    text_stream.seek(0)
    # Terminal color codes are removed before parsing, because one can hold a semicolon.
    lines = (ANSI_ESCAPE_PATTERN.sub("", line) for line in text_stream)
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    while True:
        line_number = reader.line_num + 1
        try:
            yield SourceRow(line_number, next(reader))
        except StopIteration:
            return
        except csv.Error as error:
            yield SourceRow(line_number, [], f"invalid CSV up to line {reader.line_num}: {error}")
        except UnicodeDecodeError as error:
            message = f"The text from line {line_number} on is not valid {error.encoding}."
            raise TableError(TableErrorCode.UNREADABLE, message) from error


def open_workbook(stream: IO[bytes], max_uncompressed_bytes: int) -> Workbook:
    with translate_workbook_errors():
        uncompressed_bytes = sum(member.file_size for member in zipfile.ZipFile(stream).infolist())
        if uncompressed_bytes > max_uncompressed_bytes:
            raise TableError(
                TableErrorCode.TOO_LARGE,
                f"The workbook expands to {uncompressed_bytes} bytes; "
                f"the limit is {max_uncompressed_bytes}.",
            )
        return openpyxl.load_workbook(stream, read_only=True, data_only=True)


def read_worksheet_rows(workbook: Workbook, sheet_name: str) -> Iterator[SourceRow]:
    # An explicit range replaces the stored dimensions, which some programs write wrongly.
    rows = workbook[sheet_name].iter_rows(
        max_row=MAX_WORKSHEET_ROW_COUNT, max_col=MAX_COLUMN_COUNT, values_only=True
    )
    with translate_workbook_errors():
        for line_number, values in enumerate(rows, start=1):
            yield SourceRow(line_number, ["" if value is None else str(value) for value in values])


@contextmanager
def translate_workbook_errors() -> Iterator[None]:
    try:
        yield
    except WORKBOOK_ERRORS as error:
        message = f"The file is not a valid XLSX workbook: {error}"
        raise TableError(TableErrorCode.UNREADABLE, message) from error
