"""Conversions between the text of a cell and its value. An empty cell is None."""

import html
import re
import unicodedata

from derkenar.utils.isbn import parse_isbn
from derkenar.utils.tables.errors import RowError, RowErrorCode

CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b-\x1f\x7f\ufeff]|_x000D_")
FORMULA_PATTERN = re.compile(r"'*\s*[=+\-@]")
HTML_BREAK_PATTERN = re.compile(r"<br\s*/?>|</(?:p|div|li|blockquote|h\d)>", re.IGNORECASE)
# Only known tags are removed, so that prose such as "<Kar>" or "a < b" arrives whole.
HTML_TAG_PATTERN = re.compile(
    r"</?(?:a|b|i|u|s|p|em|strong|strike|del|span|div|font|img|ul|ol|li|pre|h\d|blockquote|spoiler)"
    r"(?:\s[\w-]+=[^<>]*)?/?>",
    re.IGNORECASE,
)
ISBN_DECORATION_PATTERN = re.compile(r"""[="']|^ISBN(?:-1[03])?:?|[.,]00?$""", re.IGNORECASE)
NUMBER_FORMATTING_PATTERN = re.compile(r"[.,]|(?<=\d{12})E\+?12$", re.IGNORECASE)
# 9.78975E+12 without its separator, or the same number formatted back to 9789750000000.
ROUNDED_NUMBER_PATTERN = re.compile(r"\d{1,13}E\+?\d+|\d{6}0{7}", re.IGNORECASE)
INTEGER_PATTERN = re.compile(r"(\d{1,3}[.,\s]\d{3}|\d{1,9})(?:[.,]00?)?")
PAGE_UNIT_PATTERN = re.compile(r" ?(?:sayfa|syf|sf|s|pages|pp|p)\.?$", re.IGNORECASE)
YEAR_PATTERN = re.compile(r"(?<!\d)\d{4}(?!\d)")
MAX_DATE_LENGTH = 40
PLACEHOLDERS = frozenset(
    ["-", "?", "n/a", "#n/a", "nan", "null", "none", "yok", "#yok", "bilinmiyor", "no translator"]
)


def clean_cell(cell: str) -> str:
    """Return `cell` composed (NFC), trimmed, and without control characters or formula escape."""
    text = unicodedata.normalize("NFC", CONTROL_CHARACTER_PATTERN.sub("", cell)).strip()
    return text.removeprefix("'") if FORMULA_PATTERN.match(text) else text


def escape_formula(text: str) -> str:
    """Prefix text that a spreadsheet would evaluate with an apostrophe. `clean_cell` undoes it."""
    return f"'{text}" if FORMULA_PATTERN.match(text) else text


def remove_placeholder(cell: str) -> str:
    """Return "" for a cell that only marks a missing value, such as "N/A"."""
    return "" if cell.lower() in PLACEHOLDERS else cell


def convert_html_to_text(cell: str) -> str:
    text = HTML_TAG_PATTERN.sub("", HTML_BREAK_PATTERN.sub("\n", cell))
    return re.sub(r"&#?\w{1,10};", lambda entity: html.unescape(entity[0]), text).strip()


def parse_text_cell(cell: str, field: str, max_length: int) -> str | None:
    if len(cell) > max_length:
        message = f"{field} has {len(cell)} characters; the limit is {max_length}"
        raise RowError(RowErrorCode.TEXT_TOO_LONG, message)
    return cell or None


def parse_single_line_cell(cell: str, field: str, max_length: int) -> str | None:
    return parse_text_cell(" ".join(convert_html_to_text(cell).split()), field, max_length)


def parse_isbn_cell(cell: str) -> str | None:
    text = ISBN_DECORATION_PATTERN.sub("", remove_placeholder(cell)).strip()
    if not text:
        return None
    text = NUMBER_FORMATTING_PATTERN.sub("", text)
    if ROUNDED_NUMBER_PATTERN.fullmatch(text):
        message = f"isbn {cell!r} was rounded by a spreadsheet; format the column as text"
        raise RowError(RowErrorCode.ROUNDED_ISBN, message)
    isbn13 = parse_isbn(text)
    if isbn13 is None:
        raise RowError(RowErrorCode.INVALID_ISBN, f"isbn {cell!r} is not a valid ISBN")
    return isbn13


def parse_page_cell(cell: str, max_page: int) -> int | None:
    """Parse "160", "160.0", "1.025" or "160 sayfa". Zero means unknown."""
    page = parse_integer(PAGE_UNIT_PATTERN.sub("", remove_placeholder(cell) or "0"))
    if page is None or page > max_page:
        message = f"pages {cell!r} is not an integer from 0 to {max_page}"
        raise RowError(RowErrorCode.INVALID_NUMBER, message)
    return page or None


def parse_year_cell(cell: str, min_year: int, max_year: int) -> int | None:
    """Parse "2021", "2021.0" or a date with a four-digit year. Zero means unknown."""
    year = parse_integer(remove_placeholder(cell) or "0")
    if year is None and len(cell) <= MAX_DATE_LENGTH:
        year_texts = YEAR_PATTERN.findall(cell)
        year = int(year_texts[0]) if len(year_texts) == 1 else None
    if year == 0:
        return None
    if year is None or not min_year <= year <= max_year:
        message = f"year {cell!r} does not hold one year from {min_year} to {max_year}"
        raise RowError(RowErrorCode.INVALID_NUMBER, message)
    return year


def parse_integer(text: str) -> int | None:
    match = INTEGER_PATTERN.fullmatch(text)
    return int(re.sub(r"\D", "", match[1])) if match else None
