from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import select

from derkenar.access.books import is_book_listed, lock_visible_book
from derkenar.access.media import require_own_media
from derkenar.access.users import require_moderator
from derkenar.database import translate_constraint_errors, update_row
from derkenar.errors.catalog import ISBN_CONSTRAINT_ERRORS
from derkenar.extensions import db
from derkenar.models.book import Book
from derkenar.models.moderation import AuditAction
from derkenar.models.user import User
from derkenar.schemas.catalog import CreateBookRequest, UpdateBookRequest
from derkenar.services.books.indexing import save_books
from derkenar.services.moderation.audit import record_book_action
from derkenar.utils.book_keys import build_title_key


def create_book(actor: User, request: CreateBookRequest) -> Book:
    """Publish a new record. A repeated request returns the record that it created."""
    require_moderator(actor)
    values = request.model_dump()
    identical_books = select(Book).filter_by(title_key=build_title_key(request.title), **values)
    if book := db.session.scalar(identical_books.where(is_book_listed()).limit(1)):
        return book

    if request.cover_key:
        require_own_media(actor, [request.cover_key])
    book = Book(**values)
    with translate_constraint_errors(ISBN_CONSTRAINT_ERRORS):
        save_books([book])
    record_book_action(actor, AuditAction.BOOK_CREATED, book)
    return book


def update_book(actor: User, book_id: UUID, request: UpdateBookRequest) -> Book:
    require_moderator(actor)
    book = lock_visible_book(actor, book_id)
    if request.cover_key and request.cover_key != book.cover_key:
        require_own_media(actor, [request.cover_key])
    apply_book_changes(book, request.model_dump(exclude_unset=True))
    record_book_action(actor, AuditAction.BOOK_EDITED, book)
    return book


def apply_book_changes(book: Book, changes: Mapping[str, object]) -> None:
    with translate_constraint_errors(ISBN_CONSTRAINT_ERRORS):
        update_row(book, changes)
    save_books([book])
