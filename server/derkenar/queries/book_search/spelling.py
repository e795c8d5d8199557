"""Corrects one typo: a wrong, missing, extra or swapped letter, or a missing space."""

from collections.abc import Collection
from string import ascii_lowercase

from sqlalchemy import Executable, Text, bindparam, func, select, true

from derkenar.extensions import db
from derkenar.models.book_index import SearchWord
from derkenar.queries.book_search.terms import SearchTerms
from derkenar.utils.search_lexemes import WORD_END

# Below this many letters, nearly every edit is a word or a prefix of one.
MIN_CORRECTED_LENGTH = 4


def select_known_prefixes() -> Executable:
    prefixes = (
        func.string_to_table(bindparam("prefixes"), " ").table_valued("text").render_derived()
    )
    next_word = (
        select(SearchWord.word)
        .where(SearchWord.word >= prefixes.c.text.cast(Text))
        .order_by(SearchWord.word)
        .limit(1)
        .lateral()
    )
    return (
        select(prefixes.c.text, next_word.c.word)
        .select_from(prefixes.join(next_word, true()))
        .where(func.starts_with(next_word.c.word, prefixes.c.text))
    )


KNOWN_PREFIXES = select_known_prefixes()


def build_corrected_terms(words: list[str]) -> SearchTerms | None:
    """Return terms that match `words` with any one of them corrected, if a correction exists."""
    if len("".join(words)) < MIN_CORRECTED_LENGTH:
        return None
    corrections = find_corrections(words)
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
    return SearchTerms(tsquery, tsquery, frozenset(title_keys), len(words))


def find_corrections(words: list[str]) -> dict[int, list[list[str]]]:
    """Map the index of each possibly misspelled word to the lexemes that could replace it."""
    typed_prefixes = {word[:length] for word in words for length in range(1, len(word) + 1)}
    known_prefixes = fetch_known_lexemes(typed_prefixes)
    unknown_indexes = [index for index, word in enumerate(words) if word not in known_prefixes]
    if len(unknown_indexes) > 1:
        return {}

    options = {
        index: list_replacements(words[index], known_prefixes, is_last=index == len(words) - 1)
        for index in unknown_indexes or range(len(words))
    }
    known_lexemes = fetch_known_lexemes(
        {
            lexeme
            for replacements in options.values()
            for lexemes in replacements
            for lexeme in lexemes
        }
    )
    return {
        index: known_replacements
        for index, replacements in options.items()
        if (known_replacements := sorted(filter(known_lexemes.issuperset, replacements)))
    }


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


def fetch_known_lexemes(lexemes: Collection[str]) -> set[str]:
    """Return the prefix and whole-word forms of `lexemes` that occur in the vocabulary."""
    prefixes = " ".join(lexemes).replace(WORD_END, "")
    rows = db.session.execute(KNOWN_PREFIXES, {"prefixes": prefixes}).all()
    return {prefix for prefix, _ in rows} | {word + WORD_END for _, word in rows}
