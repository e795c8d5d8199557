"""Moves editions between works."""

from collections.abc import Mapping
from uuid import UUID, uuid4

from sqlalchemy import case, update

from derkenar.access.books import get_visible_book, lock_visible_book
from derkenar.access.users import require_moderator
from derkenar.database import update_row
from derkenar.extensions import db
from derkenar.models.book import Book
from derkenar.models.book_index import SearchDocument
from derkenar.models.moderation import AuditAction
from derkenar.models.user import User
from derkenar.services.moderation.audit import record_book_action


def join_works(actor: User, book_id: UUID, other_book_id: UUID) -> None:
    """Make all editions of both books one work."""
    require_moderator(actor)
    book, other_book = get_visible_book(actor, book_id), get_visible_book(actor, other_book_id)
    merge_works({book.work_id: other_book.work_id})
    record_book_action(actor, AuditAction.EDITIONS_JOINED, book)


def split_edition(actor: User, book_id: UUID) -> None:
    """Make the book a work of its own, which automatic grouping leaves alone."""
    require_moderator(actor)
    book = lock_visible_book(actor, book_id)
    update_row(book, {"work_id": uuid4(), "is_work_locked": True})
    copy_work_ids_to_documents([book.id])
    record_book_action(actor, AuditAction.EDITION_SPLIT, book)


def merge_works(target_ids: Mapping[UUID, UUID]) -> None:
    """Move the editions of each work id in `target_ids` to the work id that it maps to."""
    if not target_ids:
        return
    moved_book_ids = db.session.scalars(
        update(Book)
        .where(Book.work_id.in_(target_ids))
        .values(work_id=case(dict(target_ids), value=Book.work_id))
        .returning(Book.id)
    )
    copy_work_ids_to_documents(list(moved_book_ids))


def copy_work_ids_to_documents(book_ids: list[UUID]) -> None:
    db.session.execute(
        update(SearchDocument)
        .where(SearchDocument.book_id == Book.id, Book.id.in_(book_ids))
        .values(work_id=Book.work_id)
    )
