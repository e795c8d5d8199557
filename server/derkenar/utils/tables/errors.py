from enum import StrEnum


class TableErrorCode(StrEnum):
    TOO_LARGE = "import_file_too_large"
    UNREADABLE = "import_file_unreadable"
    MISSING_COLUMN = "import_column_missing"
    AMBIGUOUS_COLUMN = "import_column_ambiguous"
    AMBIGUOUS_SHEET = "import_sheet_ambiguous"


class TableError(Exception):
    """The file as a whole cannot be parsed."""

    def __init__(self, code: TableErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code


class RowErrorCode(StrEnum):
    MALFORMED_ROW = "malformed_row"
    MISSING_TITLE = "missing_title"
    MISSING_AUTHOR = "missing_author"
    TEXT_TOO_LONG = "text_too_long"
    INVALID_ISBN = "invalid_isbn"
    ROUNDED_ISBN = "rounded_isbn"
    UNKNOWN_ISBN = "unknown_isbn"
    DUPLICATE_ROW = "duplicate_row"
    INVALID_NUMBER = "invalid_number"
    INVALID_RATING = "invalid_rating"
    INVALID_DATE = "invalid_date"
    AMBIGUOUS_DATE = "ambiguous_date"
    PARTIAL_DATE = "partial_date"
    REJECTED_BOOK = "rejected_book"
    UNMAPPED_SHELF = "unmapped_shelf"
    NOTE_KEPT = "note_kept"


class RowError(Exception):
    """One row or cell cannot be used; the rest of the file is unaffected."""

    def __init__(self, code: RowErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
