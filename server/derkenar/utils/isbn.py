"""ISBN validation and conversion."""

import re

from stdnum import ean, isbn
from stdnum.exceptions import ValidationError

ISBN_LENGTHS = (10, 13)
COMPACT_ISBN13_PATTERN = re.compile(r"97[89][0-9]{10}")


def parse_isbn(text: str) -> str | None:
    """Return the ISBN-13 of an ISBN-10 or ISBN-13 in `text`, or None if it is invalid.

    Hyphens and spaces are ignored.
    """
    # Most input needs no normalization, on which `isbn.validate` spends most of its time.
    if COMPACT_ISBN13_PATTERN.fullmatch(text) and ean.calc_check_digit(text[:-1]) == text[-1]:
        return text
    # stdnum pads nine digits to an ISBN-10, which would accept a partly typed number.
    if sum(character.isalnum() for character in text) not in ISBN_LENGTHS:
        return None
    try:
        return isbn.to_isbn13(isbn.validate(text))
    except ValidationError:
        return None
