"""Corrects one typo: a wrong, missing, extra or swapped letter, or a missing space."""

from collections.abc import Iterable
from string import ascii_lowercase

from sqlalchemy import any_, bindparam, func, select

from derkenar.extensions import db
from derkenar.models.book_index import SearchLexeme
from derkenar.queries.book_search.terms import SearchTerms, list_longest_words
from derkenar.utils.search_lexemes import WORD_END, collect_prefixes

# Below this many letters, nearly every edit is a word or a prefix of one.
MIN_CORRECTED_LENGTH = 4
MAX_CORRECTED_WORD_COUNT = 2
# Words of this many letters in total match few enough books to check one by one.
MIN_SELECTIVE_LENGTH = 7

# The index of a word to its replacements; a replacement is one lexeme, or two for a split word.
Corrections = dict[int, list[list[str]]]

# The subquery keeps the planner from estimating each of several hundred values.
REQUESTED_LEXEMES = select(func.string_to_table(bindparam("lexemes"), " ")).scalar_subquery()
KNOWN_LEXEMES = select(SearchLexeme.lexeme).where(
    SearchLexeme.lexeme == any_(func.array(REQUESTED_LEXEMES))
)


def build_corrected_terms(words: list[str]) -> SearchTerms | None:
    """Return terms that match `words` with any one of them corrected, if a correction exists."""
    corrections = find_corrections(words) if len("".join(words)) >= MIN_CORRECTED_LENGTH else {}
    if not corrections:
        return None

    clauses = []
    title_keys = set()
    for index, replacements in corrections.items():
        words_before, words_after = words[:index], words[index + 1 :]
        alternatives = " | ".join(" & ".join(lexemes) for lexemes in replacements)
        clauses.append(" & ".join([*words_before, f"({alternatives})", *words_after]))
        for lexemes in replacements:
            title_keys.add(" ".join([*words_before, *lexemes, *words_after]).replace(WORD_END, ""))
    tsquery = " | ".join(clauses)

    unchanged_words = list_longest_words(
        [word for index, word in enumerate(words) if index not in corrections]
    )
    is_selective = len("".join(unchanged_words)) >= MIN_SELECTIVE_LENGTH
    return SearchTerms(
        tsquery=tsquery,
        index_tsquery=" & ".join(unchanged_words) if is_selective else tsquery,
        whole_word_tsquery=tsquery,
        title_keys=frozenset(title_keys),
        word_count=len(words),
    )


def find_corrections(words: list[str]) -> Corrections:
    typed_lexemes = fetch_known_lexemes(collect_prefixes(word + WORD_END for word in words))
    options = {
        index: list_replacements(words[index], typed_lexemes, is_last=index == len(words) - 1)
        for index in find_misspelled_indexes(words, typed_lexemes)
    }
    known_lexemes = fetch_known_lexemes(
        lexeme
        for replacements in options.values()
        for lexemes in replacements
        for lexeme in lexemes
    )
    return {
        index: known_replacements
        for index, replacements in options.items()
        if (known_replacements := sorted(filter(known_lexemes.issuperset, replacements)))
    }


def find_misspelled_indexes(words: list[str], known_lexemes: set[str]) -> list[int]:
    """Return the indexes of the words that most likely hold the typo."""
    # A typo turns a short word into another real word far more often than a long one.
    indexes = sorted(range(len(words)), key=lambda index: len(words[index]))
    if unknown_indexes := [index for index in indexes if words[index] not in known_lexemes]:
        return unknown_indexes if len(unknown_indexes) == 1 else []
    partial_indexes = [index for index in indexes if words[index] + WORD_END not in known_lexemes]
    return (partial_indexes or indexes)[:MAX_CORRECTED_WORD_COUNT]


def list_replacements(word: str, known_prefixes: set[str], *, is_last: bool) -> list[list[str]]:
    # The letters before a typo are correct, so they are the prefix of a known word.
    splits = [
        (word[:length], word[length:])
        for length in range(len(word) + 1)
        if length == 0 or word[:length] in known_prefixes
    ]
    # Only the last word of a query can be incomplete.
    ending = "" if is_last and len(word) > MIN_CORRECTED_LENGTH else WORD_END
    edits = {edit for head, tail in splits for edit in list_edits(head, tail)} - {word, ""}
    word_pairs = [[head + WORD_END, tail + ending] for head, tail in splits if head and tail]
    return [[edit + ending] for edit in edits] + word_pairs


def list_edits(head: str, tail: str) -> list[str]:
    """List the words that one edit at the start of `tail` makes of `head + tail`."""
    deletion = head + tail[1:]
    transposition = head + tail[1:2] + tail[:1] + tail[2:]
    insertions = [head + letter + tail for letter in ascii_lowercase]
    substitutions = [head + letter + tail[1:] for letter in ascii_lowercase]
    return [deletion, transposition, *insertions, *substitutions]


def fetch_known_lexemes(lexemes: Iterable[str]) -> set[str]:
    return set(db.session.scalars(KNOWN_LEXEMES, {"lexemes": " ".join(lexemes)}))
