"""Edits the list of flagged terms. `term` is the result of `normalize_words`."""

from sqlalchemy.dialects.postgresql import insert

from derkenar.access.users import require_moderator
from derkenar.errors.moderation import TermListFullError
from derkenar.extensions import db
from derkenar.models.moderation import AuditAction, FlaggedTerm
from derkenar.models.user import User
from derkenar.queries.moderation.terms import list_flagged_terms
from derkenar.services.moderation.audit import record_action

# Each phone stores the whole list, so that it can check text offline.
MAX_TERM_COUNT = 1000


def add_term(actor: User, term: str) -> None:
    require_moderator(actor)
    terms = list_flagged_terms()
    if term in terms:
        return
    if len(terms) >= MAX_TERM_COUNT:
        raise TermListFullError
    store_edit(term, is_listed=True)
    record_action(actor, AuditAction.TERM_ADDED, subject=term)


def delete_term(actor: User, term: str) -> None:
    require_moderator(actor)
    if term in list_flagged_terms():
        store_edit(term, is_listed=False)
        record_action(actor, AuditAction.TERM_DELETED, subject=term)


def store_edit(term: str, *, is_listed: bool) -> None:
    db.session.execute(
        insert(FlaggedTerm)
        .values(term=term, is_listed=is_listed)
        .on_conflict_do_update(index_elements=["term"], set_={"is_listed": is_listed})
    )
