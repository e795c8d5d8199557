"""The lexemes of a search document: every prefix of each word, and the word with an end mark."""

from collections.abc import Iterable

from derkenar.utils.folding import split_index_words, split_words

MAX_WORD_LENGTH = 24
MAX_QUERY_WORD_COUNT = 12
WORD_END = "$"


def split_document_words(texts: Iterable[str]) -> list[str]:
    return [word[:MAX_WORD_LENGTH] for word in split_index_words(" ".join(texts))]


def split_query_words(text: str) -> list[str]:
    return [word[:MAX_WORD_LENGTH] for word in split_words(text)[:MAX_QUERY_WORD_COUNT]]


def collect_prefixes(words: Iterable[str]) -> set[str]:
    return {word[:length] for word in words for length in range(1, len(word) + 1)}


def build_tsvector(words: list[str]) -> str:
    """Return a tsvector literal. Words are alphanumeric, so they need no quoting."""
    return " ".join([*collect_prefixes(words), *(word + WORD_END for word in words)])
