"""Turkish casing and ordering that do not depend on the process or database locale."""

import re
import string
import unicodedata
from functools import lru_cache

from derkenar.utils.folding import fold_text

ALPHABET = "abcçdefgğhıijklmnoöpqrsştuüvwxyz"
SORT_CODES = dict(zip(ALPHABET, string.ascii_uppercase + string.ascii_lowercase, strict=False))
NUMBER_WIDTH = 6
NUMBER_PATTERN = re.compile(r"[0-9]+")


def to_turkish_lowercase(text: str) -> str:
    """Lowercase `text` with the Turkish mappings I → ı and İ → i."""
    return unicodedata.normalize("NFC", text).replace("I", "ı").replace("İ", "i").lower()


def build_sort_key(text: str) -> str:
    """Return a key whose code point order (the "C" collation) is Turkish alphabetical order.

    Case, punctuation and non-Turkish accents are ignored, and numbers sort by value.
    """
    encoded_text = "".join(map(encode_character, to_turkish_lowercase(text)))
    padded_text = NUMBER_PATTERN.sub(lambda match: match[0].zfill(NUMBER_WIDTH), encoded_text)
    return " ".join(padded_text.split())


@lru_cache(maxsize=4096)
def encode_character(character: str) -> str:
    if character in SORT_CODES:
        return SORT_CODES[character]
    if character.isspace() or character == "-":
        return " "
    return "".join(SORT_CODES.get(base, base) for base in fold_text(character) if base.isalnum())
