"""Searches books by ISBN or by the words of their titles, authors and translators."""

import math
import re

from pydantic import TypeAdapter
from sqlalchemy import Text, Uuid, any_, bindparam, cast, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import aliased

from derkenar.access.books import is_book_discoverable, is_book_listed
from derkenar.models.book import Book
from derkenar.models.user import User
from derkenar.queries.book_search.candidates import fetch_candidates
from derkenar.queries.book_search.ranking import BATCH_SIZE, rank_works
from derkenar.queries.book_search.spelling import build_corrected_terms
from derkenar.queries.book_search.terms import SearchTerms, build_typed_terms
from derkenar.queries.books import select_work_summaries
from derkenar.queries.cursors import decode_cursor, encode_cursor
from derkenar.queries.pagination import AnySelect, fetch_page, paginate_statement
from derkenar.queries.rows import fetch_all
from derkenar.schemas.base import Page
from derkenar.schemas.books import BookSearchQuery, WorkSummarySchema
from derkenar.utils.isbn import parse_isbn
from derkenar.utils.search_lexemes import split_query_words

MAX_CANDIDATE_COUNT = 1_600
ISBN_LENGTH = 13
ISBN_PREFIX_PATTERN = re.compile(r"97[89][0-9]{1,9}")
OFFSET_ADAPTER = TypeAdapter(tuple[int])


def select_book_by_isbn() -> AnySelect:
    record = aliased(Book)
    book_id = select(func.coalesce(record.merged_into_id, record.id)).where(
        record.isbn13 == bindparam("isbn13")
    )
    return select_work_summaries().where(
        Book.id == book_id.scalar_subquery(), is_book_discoverable()
    )


BOOK_BY_ISBN = select_book_by_isbn()
BOOKS_IN_ISBN_RANGE = paginate_statement(
    select_work_summaries().where(
        Book.isbn13.between(bindparam("first_isbn"), bindparam("last_isbn")), is_book_listed()
    ),
    order_by=[Book.isbn13],
    descending=False,
)
BOOKS_BY_ID = select_work_summaries().where(
    Book.id == any_(cast(bindparam("book_ids", type_=ARRAY(Text)), ARRAY(Uuid)))
)


def search_books(viewer: User, query: BookSearchQuery) -> Page[WorkSummarySchema]:
    isbn13 = parse_isbn(query.q)
    if isbn13 and (
        books := fetch_all(BOOK_BY_ISBN, WorkSummarySchema, viewer_id=viewer.id, isbn13=isbn13)
    ):
        return Page(items=books, next_cursor=None)

    digits = query.q.replace("-", "").replace(" ", "")
    if ISBN_PREFIX_PATTERN.fullmatch(digits):
        return fetch_page(
            BOOKS_IN_ISBN_RANGE,
            WorkSummarySchema,
            query,
            viewer_id=viewer.id,
            first_isbn=digits.ljust(ISBN_LENGTH, "0"),
            last_isbn=digits.ljust(ISBN_LENGTH, "9"),
        )
    return search_by_words(viewer, query)


def search_by_words(viewer: User, query: BookSearchQuery) -> Page[WorkSummarySchema]:
    (start,) = decode_cursor(query.cursor, OFFSET_ADAPTER) if query.cursor else (0,)
    page = slice(start, start + query.limit)
    book_ids = find_book_ids(query.q, page)
    page_ids = book_ids[page]

    books = fetch_all(BOOKS_BY_ID, WorkSummarySchema, viewer_id=viewer.id, book_ids=page_ids)
    books.sort(key=lambda book: page_ids.index(str(book.id)))
    has_next_page = len(book_ids) > page.stop
    return Page(items=books, next_cursor=encode_cursor([page.stop]) if has_next_page else None)


def find_book_ids(text: str, page: slice) -> list[str]:
    words = split_query_words(text)
    if not words:
        return []
    if book_ids := find_ranked_book_ids(build_typed_terms(text, words), page):
        return book_ids
    corrected_terms = build_corrected_terms(words)
    return find_ranked_book_ids(corrected_terms, page) if corrected_terms else []


def find_ranked_book_ids(terms: SearchTerms, page: slice) -> list[str]:
    """Read more candidates until their works extend past `page`, or no candidate is left."""
    limit = min(BATCH_SIZE * math.ceil(2 * (page.stop + 1) / BATCH_SIZE), MAX_CANDIDATE_COUNT)
    while True:
        candidates = fetch_candidates(terms, limit)
        book_ids = rank_works(candidates, terms, page.start)
        is_exhausted = len(candidates) < limit or limit == MAX_CANDIDATE_COUNT
        if is_exhausted or len(book_ids) > page.stop:
            return book_ids
        limit = min(4 * limit, MAX_CANDIDATE_COUNT)
