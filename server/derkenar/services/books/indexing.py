"""The one way to write books, so that everything derived from them stays current."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from sqlalchemy import ColumnDefault, delete, func, inspect, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.orm import make_transient_to_detached

from derkenar.extensions import db
from derkenar.models.book import Book
from derkenar.models.book_index import Contribution, ContributorRole, SearchDocument, SearchLexeme
from derkenar.services.books.bulk_insert import insert_rows
from derkenar.services.books.grouping import assign_works, update_keys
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


@dataclass(frozen=True)
class PreparedBook:
    book: Book
    words: list[str]
    tsvector: str
    completeness: int
    contributions: list[dict[str, object]]


def save_books(books: Sequence[Book]) -> None:
    """Insert the new `books` and flush the changed ones, with their works and index rows.

    Pass new books without adding them to the session. The statement count is fixed, so a batch
    can hold a few thousand books.
    """
    with db.session.no_autoflush:
        prepared_books = prepare_books(books)
        assign_works(books)
    write_books(prepared_books)
    # The new rows were inserted without the session, which has to track their later changes.
    for book in books:
        if inspect(book).transient:
            make_transient_to_detached(book)
            db.session.add(book)


def prepare_books(books: Sequence[Book]) -> list[PreparedBook]:
    """Set the keys of `books` and compute their index values. New books need no session."""
    for book in books:
        if inspect(book).transient:
            apply_defaults(book)
        update_keys(book)
    return [build_prepared_book(book) for book in books]


def build_prepared_book(book: Book) -> PreparedBook:
    texts = [book.title, book.original_title or "", *book.authors, *book.translators]
    words = split_document_words(texts)
    return PreparedBook(
        book, words, build_tsvector(words), measure_completeness(book), build_contributions(book)
    )


def write_books(prepared_books: Sequence[PreparedBook]) -> None:
    """Write books that went through `assign_works`. New ones are not attached to the session."""
    books = [prepared.book for prepared in prepared_books]
    stored_books = [book for book in books if inspect(book).persistent]
    db.session.flush()
    insert_rows(Book, [get_column_values(book) for book in books if inspect(book).transient])

    if stored_books:
        delete_index_rows(stored_books)
        refresh_book_columns(stored_books)
    if listed_books := [prepared for prepared in prepared_books if prepared.book.is_listed]:
        insert_search_documents(listed_books)
        insert_rows(
            Contribution, [row for prepared in listed_books for row in prepared.contributions]
        )


def apply_defaults(book: Book) -> None:
    """Set the column defaults, which the ORM applies only to rows that it inserts itself."""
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


def insert_search_documents(prepared_books: Sequence[PreparedBook]) -> None:
    documents = [
        {
            "book_id": prepared.book.id,
            "work_id": prepared.book.work_id,
            "title_key": prepared.book.title_key,
            "lexemes": prepared.tsvector,
            "completeness": prepared.completeness,
            "popularity": prepared.book.shelf_count,
        }
        for prepared in prepared_books
    ]
    insert_rows(SearchDocument, documents)
    vocabulary = {word for prepared in prepared_books for word in prepared.words}
    word_insert = build_lexeme_insert(word + WORD_END for word in vocabulary)
    new_words = db.session.scalars(word_insert.returning(SearchLexeme.lexeme)).all()
    prefixes = collect_prefixes(word.removesuffix(WORD_END) for word in new_words)
    db.session.execute(build_lexeme_insert(prefixes))


def build_lexeme_insert(lexemes: Iterable[str]) -> Insert:
    """Return a statement that inserts those of `lexemes` that are not stored yet."""
    # Sorted, so that two concurrent batches cannot deadlock on their new rows.
    rows = select(func.string_to_table(" ".join(sorted(lexemes)), " "))
    return insert(SearchLexeme).from_select(["lexeme"], rows).on_conflict_do_nothing()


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
