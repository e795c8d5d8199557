"""The one way to write books, so that everything derived from them stays current."""

from collections.abc import Sequence
from uuid import uuid4

from sqlalchemy import delete, func, inspect, select
from sqlalchemy.dialects.postgresql import insert

from derkenar.extensions import db
from derkenar.models.book import Book, BookStatus
from derkenar.models.book_index import Contribution, ContributorRole, SearchDocument, SearchWord
from derkenar.services.books.grouping import assign_works
from derkenar.services.shelf.book_columns import refresh_book_columns
from derkenar.utils.book_keys import build_name_key, build_title_sort_key, strip_title_suffixes
from derkenar.utils.search_lexemes import build_tsvector, split_document_words


def save_books(books: Sequence[Book]) -> None:
    """Insert the new `books` and flush the changed ones, with their works and index rows.

    The statement count is fixed, so pass up to a few thousand books at once.
    """
    stored_books = [book for book in books if inspect(book).persistent]
    for book in books:
        _apply_defaults(book)
    with db.session.no_autoflush:
        assign_works(books)
    db.session.add_all(books)
    db.session.flush()

    if stored_books:
        _delete_index_rows(stored_books)
        refresh_book_columns(stored_books)
    if listed_books := [book for book in books if book.is_listed]:
        _insert_search_documents(listed_books)
        _insert_contributions(listed_books)


def _apply_defaults(book: Book) -> None:
    """Grouping reads these columns before the INSERT would set their defaults."""
    book.id = book.id or uuid4()
    book.work_id = book.work_id or uuid4()
    book.status = book.status or BookStatus.PUBLISHED


def _delete_index_rows(books: Sequence[Book]) -> None:
    book_ids = [book.id for book in books]
    db.session.execute(delete(SearchDocument).where(SearchDocument.book_id.in_(book_ids)))
    db.session.execute(delete(Contribution).where(Contribution.book_id.in_(book_ids)))


def _insert_search_documents(books: Sequence[Book]) -> None:
    documents = []
    vocabulary: set[str] = set()
    for book in books:
        texts = [book.title, book.original_title or "", *book.authors, *book.translators]
        words = split_document_words(texts)
        vocabulary.update(words)
        documents.append(
            {
                "book_id": book.id,
                "work_id": book.work_id,
                "title_key": book.title_key,
                "lexemes": build_tsvector(words),
                "completeness": _measure_completeness(book),
                "popularity": book.shelf_count,
            }
        )
    db.session.execute(insert(SearchDocument), documents)

    # Sorted, so that two concurrent batches cannot deadlock on their new words.
    word_rows = select(func.string_to_table(" ".join(sorted(vocabulary)), " "))
    db.session.execute(insert(SearchWord).from_select(["word"], word_rows).on_conflict_do_nothing())


def _measure_completeness(book: Book) -> int:
    has_plain_title = strip_title_suffixes(book.title) == book.title
    details = [book.cover_key, book.description, book.translators, book.publisher, book.year]
    return 2 * has_plain_title + sum(map(bool, details))


def _insert_contributions(books: Sequence[Book]) -> None:
    rows = [row for book in books for row in _build_contributions(book)]
    if rows:
        db.session.execute(insert(Contribution), rows)


def _build_contributions(book: Book) -> list[dict[str, object]]:
    title_sort_key = build_title_sort_key(book.title)
    names_by_role = {
        ContributorRole.AUTHOR: book.authors,
        ContributorRole.TRANSLATOR: book.translators,
    }
    return [
        {"name_key": name_key, "role": role, "title_sort_key": title_sort_key, "book_id": book.id}
        for role, names in names_by_role.items()
        for name_key in set(map(build_name_key, names))
    ]
