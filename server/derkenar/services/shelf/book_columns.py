"""The columns of a shelf entry that are copied from its book."""

from collections.abc import Sequence

from sqlalchemy import bindparam, select, update

from derkenar.extensions import db
from derkenar.models.book import Book, BookStatus
from derkenar.models.shelf import ShelfEntry
from derkenar.utils.book_keys import build_name_sort_key, build_title_sort_key
from derkenar.utils.search_lexemes import split_document_words


def build_book_columns(book: Book) -> dict[str, object]:
    """Return the values that every inserted or moved `ShelfEntry` of `book` needs."""
    words = split_document_words([book.title, *book.authors, *book.translators])
    return {
        "title_sort_key": build_title_sort_key(book.title),
        "author_sort_key": build_name_sort_key(book.authors[0]) if book.authors else "",
        "search_text": "".join(f" {word}" for word in words),
        "is_book_rejected": book.status == BookStatus.REJECTED,
    }


def refresh_book_columns(books: Sequence[Book]) -> None:
    books_by_id = {book.id: book for book in books}
    shelved_ids = db.session.scalars(
        select(ShelfEntry.book_id).where(ShelfEntry.book_id.in_(books_by_id)).distinct()
    )
    rows = [
        {"shelved_id": book_id, **build_book_columns(books_by_id[book_id])}
        for book_id in shelved_ids
    ]
    if rows:
        statement = update(ShelfEntry).where(ShelfEntry.book_id == bindparam("shelved_id"))
        db.session.connection().execute(statement, rows)
