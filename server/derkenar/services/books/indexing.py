"""The one way to write books, so that everything derived from them stays current."""

from collections.abc import Iterable, Sequence

from sqlalchemy import ColumnDefault, delete, func, inspect, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import make_transient_to_detached

from derkenar.extensions import db
from derkenar.models.book import Book
from derkenar.models.book_index import Contribution, ContributorRole, SearchDocument, SearchLexeme
from derkenar.services.books.bulk_insert import insert_rows
from derkenar.services.books.grouping import assign_works
from derkenar.services.shelf.book_columns import refresh_book_columns
from derkenar.utils.book_keys import build_name_key, build_title_sort_key, strip_title_suffixes
from derkenar.utils.search_lexemes import (
    WORD_END,
    build_tsvector,
    collect_prefixes,
    split_document_words,
)

INSERTED_COLUMN_NAMES = [column.name for column in inspect(Book).columns if not column.computed]
COLUMN_DEFAULTS = {
    column.name: column.default
    for column in inspect(Book).columns
    if isinstance(column.default, ColumnDefault)
}


def save_books(books: Sequence[Book]) -> None:
    """Insert the new `books` and flush the changed ones, with their works and index rows.

    Pass new books without adding them to the session. The statement count is fixed, so a batch
    can hold a few thousand books.
    """
    stored_books = [book for book in books if inspect(book).persistent]
    new_books = [book for book in books if inspect(book).transient]
    for book in new_books:
        apply_defaults(book)
    with db.session.no_autoflush:
        assign_works(books)
    db.session.flush()
    insert_rows(Book, [get_column_values(book) for book in new_books])

    if stored_books:
        delete_index_rows(stored_books)
        refresh_book_columns(stored_books)
    if listed_books := [book for book in books if book.is_listed]:
        insert_search_documents(listed_books)
        insert_rows(
            Contribution, [row for book in listed_books for row in build_contributions(book)]
        )

    for book in new_books:
        make_transient_to_detached(book)
    db.session.add_all(new_books)


def apply_defaults(book: Book) -> None:
    values = inspect(book).dict
    for name, default in COLUMN_DEFAULTS.items():
        if values.get(name) is None:
            values[name] = default.arg(None) if default.is_callable else default.arg


def get_column_values(book: Book) -> dict[str, object]:
    values = inspect(book).dict
    return {name: values.get(name) for name in INSERTED_COLUMN_NAMES}


def delete_index_rows(books: Sequence[Book]) -> None:
    book_ids = [book.id for book in books]
    db.session.execute(delete(SearchDocument).where(SearchDocument.book_id.in_(book_ids)))
    db.session.execute(delete(Contribution).where(Contribution.book_id.in_(book_ids)))


def insert_search_documents(books: Sequence[Book]) -> None:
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
                "completeness": measure_completeness(book),
                "popularity": book.shelf_count,
            }
        )
    insert_rows(SearchDocument, documents)
    new_words = insert_lexemes(word + WORD_END for word in vocabulary)
    insert_lexemes(collect_prefixes(word.removesuffix(WORD_END) for word in new_words))


def insert_lexemes(lexemes: Iterable[str]) -> Sequence[str]:
    """Return those of `lexemes` that were not stored yet."""
    # Sorted, so that two concurrent batches cannot deadlock on their new rows.
    rows = select(func.string_to_table(" ".join(sorted(lexemes)), " "))
    statement = insert(SearchLexeme).from_select(["lexeme"], rows).on_conflict_do_nothing()
    return db.session.scalars(statement.returning(SearchLexeme.lexeme)).all()


def measure_completeness(book: Book) -> int:
    has_plain_title = strip_title_suffixes(book.title) == book.title
    details = [book.cover_key, book.description, book.translators, book.publisher, book.year]
    return 2 * has_plain_title + sum(map(bool, details))


def build_contributions(book: Book) -> list[dict[str, object]]:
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
