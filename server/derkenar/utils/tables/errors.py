from enum import StrEnum, auto


class TableErrorCode(StrEnum):
    TOO_LARGE = auto()
    UNREADABLE = auto()
    MISSING_COLUMN = auto()
    AMBIGUOUS_COLUMN = auto()
    AMBIGUOUS_SHEET = auto()


class TableError(Exception):
    """The file as a whole cannot be parsed."""

    def __init__(self, code: TableErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code


class RowErrorCode(StrEnum):
    MALFORMED_ROW = auto()
    MISSING_TITLE = auto()
    MISSING_AUTHOR = auto()
    TEXT_TOO_LONG = auto()
    INVALID_ISBN = auto()
    ROUNDED_ISBN = auto()
    UNKNOWN_ISBN = auto()
    DUPLICATE_ROW = auto()
    INVALID_NUMBER = auto()
    INVALID_RATING = auto()
    INVALID_DATE = auto()
    AMBIGUOUS_DATE = auto()
    PARTIAL_DATE = auto()
    REJECTED_BOOK = auto()
    UNMAPPED_SHELF = auto()
    NOTE_KEPT = auto()


class RowError(Exception):
    """One row or cell cannot be used; the rest of the file is unaffected."""

    def __init__(self, code: RowErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
