"""Parses the calendar dates that exports and spreadsheets write."""

import re
from collections.abc import Iterable
from datetime import date
from enum import Enum, auto

from derkenar.utils.tables.cells import remove_placeholder
from derkenar.utils.tables.errors import RowError, RowErrorCode

YEAR_FIRST_PATTERN = re.compile(r"(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?:[ T].*)?")
YEAR_LAST_PATTERN = re.compile(r"(\d\d?)([-/.])(\d\d?)\2(\d{4}|\d\d)(?: .*)?")
PARTIAL_DATE_PATTERN = re.compile(r"\d{4}(?:[-/.]\d\d?)?")
MONTH_COUNT = 12
TWO_DIGIT_YEAR_PIVOT = 69


class DateOrder(Enum):
    DAY_FIRST = auto()
    MONTH_FIRST = auto()


def infer_date_order(cells: Iterable[str]) -> DateOrder | None:
    """Return the order that the file's dates prove, as 26/01/2018 does, or None."""
    orders = set()
    for match in filter(None, map(YEAR_LAST_PATTERN.fullmatch, cells)):
        orders.add(detect_order(match))
    orders.discard(None)
    return orders.pop() if len(orders) == 1 else None


def parse_date_cell(cell: str, file_order: DateOrder | None) -> date | None:
    """Parse a date, using `file_order` where day and month cannot be told apart."""
    if not remove_placeholder(cell):
        return None
    if PARTIAL_DATE_PATTERN.fullmatch(cell):
        raise RowError(RowErrorCode.PARTIAL_DATE, f"date {cell!r} has no day")
    try:
        if match := YEAR_FIRST_PATTERN.fullmatch(cell):
            return date(int(match[1]), int(match[2]), int(match[3]))
        if match := YEAR_LAST_PATTERN.fullmatch(cell):
            return build_year_last_date(match, detect_order(match) or file_order)
    except ValueError as error:
        raise RowError(RowErrorCode.INVALID_DATE, f"date {cell!r} does not exist") from error
    raise RowError(RowErrorCode.INVALID_DATE, f"date {cell!r} has an unknown format")


def detect_order(match: re.Match[str]) -> DateOrder | None:
    if int(match[3]) > MONTH_COUNT:
        return DateOrder.MONTH_FIRST
    if int(match[1]) > MONTH_COUNT or match[2] == ".":
        return DateOrder.DAY_FIRST
    return None


def build_year_last_date(match: re.Match[str], order: DateOrder | None) -> date:
    first_number, second_number, year = int(match[1]), int(match[3]), int(match[4])
    if order is None and first_number != second_number:
        message = f"date {match[0]!r} can be read day first or month first"
        raise RowError(RowErrorCode.AMBIGUOUS_DATE, message)
    if len(match[4]) == len("yy"):
        year += 2000 if year < TWO_DIGIT_YEAR_PIVOT else 1900
    if order is DateOrder.MONTH_FIRST:
        return date(year, first_number, second_number)
    return date(year, second_number, first_number)
