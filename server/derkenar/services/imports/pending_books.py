"""Creates the pending books of import rows that matched nothing."""

from collections.abc import Hashable, Sequence
from uuid import UUID

from sqlalchemy import and_, or_, select

from derkenar.database import translate_constraint_errors
from derkenar.errors.catalog import ISBN_CONSTRAINT_ERRORS
from derkenar.extensions import db
from derkenar.models.book import Book, BookStatus
from derkenar.models.shelf_import import ShelfImportRow
from derkenar.services.books.indexing import save_books
from derkenar.utils.book_keys import build_title_key, strip_title_suffixes


def assign_pending_books(user_id: UUID, rows: Sequence[ShelfImportRow]) -> None:
    """Set each row's `book_id`, reusing a book that was created since the row was matched."""
    if not rows:
        return
    drafts = [build_pending_book(user_id, row) for row in rows]
    book_by_key = {build_edition_key(book): book for book in load_stored_books(user_id, drafts)}
    new_books = []
    for draft in drafts:
        if book_by_key.setdefault(build_edition_key(draft), draft) is draft:
            new_books.append(draft)
    with translate_constraint_errors(ISBN_CONSTRAINT_ERRORS):
        save_books(new_books)
    for row, draft in zip(rows, drafts, strict=True):
        row.book_id = book_by_key[build_edition_key(draft)].id


def build_pending_book(user_id: UUID, row: ShelfImportRow) -> Book:
    book = Book(**row.book_values, status=BookStatus.PENDING, suggested_by_id=user_id)
    book.title = strip_title_suffixes(book.title)
    return book


def load_stored_books(user_id: UUID, drafts: Sequence[Book]) -> Sequence[Book]:
    has_same_isbn = Book.isbn13.in_([draft.isbn13 for draft in drafts if draft.isbn13])
    is_own_suggestion = and_(
        Book.suggested_by_id == user_id,
        Book.title_key.in_([build_title_key(draft.title) for draft in drafts if not draft.isbn13]),
    )
    return db.session.scalars(select(Book).where(or_(has_same_isbn, is_own_suggestion))).all()


def build_edition_key(book: Book) -> Hashable:
    return book.isbn13 or (book.title, tuple(book.authors), book.publisher, book.year)
