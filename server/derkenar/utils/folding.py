"""Case- and accent-insensitive forms of text, shared by search documents and queries."""

import re
import unicodedata
from functools import lru_cache

APOSTROPHE_PATTERN = re.compile("['`\u00b4\u02bc\u2018\u2019\uff07]")
WORD_PATTERN = re.compile(r"[^\W_]+")
# NFKD leaves these letters whole, so they need an explicit ASCII form.
ASCII_EQUIVALENTS = str.maketrans({"ı": "i", "ø": "o", "ł": "l", "đ": "d", "æ": "ae", "œ": "oe"})


def fold_text(text: str) -> str:
    """Return `text` without case or diacritics: "IŞIK" and "ışık" both become "isik"."""
    return text.lower() if text.isascii() else "".join(map(fold_character, text))


def split_words(text: str) -> list[str]:
    """Return the folded words of `text` in order. An apostrophe does not end a word."""
    return WORD_PATTERN.findall(fold_text(APOSTROPHE_PATTERN.sub("", text)))


def split_index_words(text: str) -> list[str]:
    """Return the distinct words that index `text`: "Ali'nin" gives alinin, ali and nin."""
    words = split_words(text)
    if APOSTROPHE_PATTERN.search(text):
        words += split_words(APOSTROPHE_PATTERN.sub(" ", text))
    return list(dict.fromkeys(words))


@lru_cache(maxsize=4096)
def fold_character(character: str) -> str:
    parts = unicodedata.normalize("NFKD", character)
    base_text = "".join(part for part in parts if not unicodedata.combining(part))
    return base_text.casefold().translate(ASCII_EQUIVALENTS)
