from dataclasses import dataclass

from derkenar.utils.book_keys import build_title_key
from derkenar.utils.search_lexemes import WORD_END


@dataclass(frozen=True)
class SearchTerms:
    """What to match and rank by: a query as typed, or all of its spelling corrections."""

    tsquery: str
    whole_word_tsquery: str
    title_keys: frozenset[str]
    word_count: int


def build_typed_terms(text: str, words: list[str]) -> SearchTerms:
    return SearchTerms(
        tsquery=" & ".join(words),
        whole_word_tsquery=" & ".join(word + WORD_END for word in words),
        title_keys=frozenset([build_title_key(text)]),
        word_count=len(words),
    )
