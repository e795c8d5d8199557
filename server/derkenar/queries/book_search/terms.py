from dataclasses import dataclass

from derkenar.utils.book_keys import build_title_key
from derkenar.utils.search_lexemes import WORD_END

MAX_INDEXED_WORD_COUNT = 3


@dataclass(frozen=True)
class SearchTerms:
    """What to match and rank by: a query as typed, or all of its spelling corrections."""

    tsquery: str
    # Implied by `tsquery`; it is the part that the GIN index evaluates.
    index_tsquery: str
    whole_word_tsquery: str
    title_keys: frozenset[str]
    word_count: int


def list_longest_words(words: list[str]) -> list[str]:
    """Each further word costs a posting list, and short words have the longest lists."""
    return sorted(words, key=len)[-MAX_INDEXED_WORD_COUNT:]


def build_typed_terms(text: str, words: list[str]) -> SearchTerms:
    return SearchTerms(
        tsquery=" & ".join(words),
        index_tsquery=" & ".join(list_longest_words(words)),
        whole_word_tsquery=" & ".join(word + WORD_END for word in words),
        title_keys=frozenset([build_title_key(text)]),
        word_count=len(words),
    )
