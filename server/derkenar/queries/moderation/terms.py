from collections.abc import Iterable

from sqlalchemy import Row, bindparam, func, select

from derkenar.extensions import db
from derkenar.models.moderation import FlaggedTerm
from derkenar.utils.terms import STARTER_TERMS, normalize_words
from derkenar.utils.turkish import build_sort_key

EDITS = select(FlaggedTerm.term, FlaggedTerm.is_listed)
MATCHING_EDITS = EDITS.where(func.strpos(bindparam("words"), " " + FlaggedTerm.term + " ") > 0)


def list_flagged_terms() -> list[str]:
    return apply_edits(STARTER_TERMS, db.session.execute(EDITS))


def find_flagged_terms(text: str) -> list[str]:
    """Return the listed terms that `text` contains as whole words."""
    words = f" {normalize_words(text)} "
    starter_terms = [term for term in STARTER_TERMS if f" {term} " in words]
    return apply_edits(starter_terms, db.session.execute(MATCHING_EDITS, {"words": words}))


def apply_edits(starter_terms: Iterable[str], edits: Iterable[Row[str, bool]]) -> list[str]:
    terms = set(starter_terms)
    for term, is_listed in edits:
        if is_listed:
            terms.add(term)
        else:
            terms.discard(term)
    return sorted(terms, key=build_sort_key)
