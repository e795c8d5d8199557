"""Groups editions into works by title or original title and first author."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import Executable, Text, bindparam, func, select, true, union
from sqlalchemy.dialects.postgresql import ARRAY

from derkenar.access.books import is_book_listed
from derkenar.extensions import db
from derkenar.models.book import Book
from derkenar.services.books.works import merge_works
from derkenar.utils.book_keys import (
    build_original_work_key,
    build_title_key,
    build_work_key,
    is_same_person,
)

# Work key to the (first author, work id) pairs of the editions that have it.
WorkIndex = defaultdict[str, set[tuple[str, UUID]]]


def select_stored_works() -> Executable:
    keys = func.unnest(bindparam("keys", type_=ARRAY(Text))).table_valued("key").render_derived()
    # With a plain join, the planner scans the whole catalog for every large batch.
    works = union(
        *(
            select(Book.authors[1].label("author"), Book.work_id)
            .where(key_column == keys.c.key, is_book_listed(), ~Book.is_work_locked)
            .correlate(keys)
            for key_column in (Book.work_key, Book.original_work_key)
        )
    ).lateral()
    return select(keys.c.key, works.c.author, works.c.work_id).select_from(keys.join(works, true()))


# An import can outgrow a plan that was made for an empty catalog.
STORED_WORKS = select_stored_works().execution_options(prepare=False)


def assign_works(books: Sequence[Book]) -> None:
    """Set each book's `work_id` from its keys. A book that matches two works merges them."""
    unlocked_books = [book for book in books if not book.is_work_locked]
    index = load_work_index(unlocked_books)
    stored_work_ids = {work_id for works in index.values() for _, work_id in works}
    stored_work_ids.update(book.work_id for book in books if book in db.session)

    replacements: dict[UUID, UUID] = {}
    for book in unlocked_books:
        matches = find_matching_works(book, index)
        if book.is_listed:
            work_ids = {
                resolve_work_id(work_id, replacements) for work_id in [book.work_id, *matches]
            }
            target_id = min(work_ids & stored_work_ids or work_ids)
            replacements |= dict.fromkeys(work_ids - {target_id}, target_id)
            for key in get_keys(book):
                index[key].add((book.authors[0], target_id))
        elif matches:
            # An unreviewed record may join a work but never merges two.
            book.work_id = min(matches)

    final_ids = {work_id: resolve_work_id(work_id, replacements) for work_id in replacements}
    for book in books:
        book.work_id = final_ids.get(book.work_id, book.work_id)
    merge_works({work_id: final_ids[work_id] for work_id in stored_work_ids & final_ids.keys()})


def update_keys(book: Book) -> None:
    previous_keys = get_keys(book)
    author = book.authors[0] if book.authors else ""
    book.title_key = build_title_key(book.title)
    book.work_key = build_work_key(book.title_key, author)
    book.original_work_key = build_original_work_key(
        book.original_title or "", book.title_key, author
    )
    has_new_identity = bool(previous_keys) and previous_keys.isdisjoint(get_keys(book))
    if has_new_identity and not book.is_work_locked:
        book.work_id = uuid4()


def get_keys(book: Book) -> set[str]:
    return {key for key in (book.work_key, book.original_work_key) if key}


def load_work_index(books: Sequence[Book]) -> WorkIndex:
    keys = list({key for book in books for key in get_keys(book)})
    index: WorkIndex = defaultdict(set)
    for key, author, work_id in db.session.execute(STORED_WORKS, {"keys": keys}):
        index[key].add((author, work_id))
    return index


def find_matching_works(book: Book, index: WorkIndex) -> list[UUID]:
    return [
        work_id
        for key in get_keys(book)
        for author, work_id in index[key]
        if is_same_person(author, book.authors[0])
    ]


def resolve_work_id(work_id: UUID, replacements: dict[UUID, UUID]) -> UUID:
    while work_id in replacements:
        work_id = replacements[work_id]
    return work_id
