"""ISBN validation and conversion."""

from stdnum import isbn
from stdnum.exceptions import ValidationError

ISBN_LENGTHS = (10, 13)


def parse_isbn(text: str) -> str | None:
    """Return the ISBN-13 of an ISBN-10 or ISBN-13 in `text`, or None if it is invalid.

    Hyphens and spaces are ignored.
    """
    # stdnum pads nine digits to an ISBN-10, which would accept a partly typed number.
    if sum(character.isalnum() for character in text) not in ISBN_LENGTHS:
        return None
    try:
        return isbn.to_isbn13(isbn.validate(text))
    except ValidationError:
        return None
