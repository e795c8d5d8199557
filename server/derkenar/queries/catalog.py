"""The lists of the catalog editor."""

from typing import Any

from sqlalchemy import and_, bindparam, func, select

from derkenar.access.books import is_book_listed
from derkenar.access.users import require_moderator
from derkenar.models.book import Book, BookStatus
from derkenar.models.book_correction import BookCorrection
from derkenar.models.user import User
from derkenar.queries.book_search.search import search_books
from derkenar.queries.books import BOOK_SUMMARIES
from derkenar.queries.pagination import fetch_page, fetch_page_rows, paginate_statement
from derkenar.queries.rows import build_json_object, fetch_all, fetch_one, fetch_rows
from derkenar.queries.summaries import get_book_summary_fields, select_user_summary
from derkenar.schemas.base import Page, PageQuery
from derkenar.schemas.books import BookSearchQuery, WorkSummarySchema
from derkenar.schemas.catalog import (
    BookChanges,
    BookCorrectionSchema,
    BookField,
    BookFieldChangeSchema,
    BookSuggestionSchema,
    CatalogQueueCountsSchema,
)
from derkenar.schemas.summaries import BookSummarySchema
from derkenar.utils.book_keys import build_title_key

IS_NOT_MERGED = Book.merged_into_id.is_(None)
IS_PENDING = and_(Book.status == BookStatus.PENDING, IS_NOT_MERGED)

QUEUE_COUNTS = select(
    select(func.count()).where(IS_PENDING).label("suggestion_count"),
    select(func.count(BookCorrection.id)).label("correction_count"),
)
SUGGESTIONS = paginate_statement(
    BOOK_SUMMARIES.add_columns(
        Book.description,
        Book.shelf_count,
        Book.created_at,
        select_user_summary(Book.suggested_by_id).label("suggested_by"),
    ).where(IS_PENDING),
    order_by=[Book.shelf_count, Book.created_at, Book.id],
    descending=True,
)
CURRENT_VALUES = {name: getattr(Book, name) for name in BookChanges.model_fields}
CORRECTIONS = paginate_statement(
    select(
        BookCorrection.id,
        BookCorrection.note,
        BookCorrection.created_at,
        BookCorrection.changes.label("proposed_values"),
        build_json_object(**CURRENT_VALUES).label("current_values"),
        build_json_object(**get_book_summary_fields()).label("book"),
        select_user_summary(BookCorrection.author_id).label("author"),
    ).join_from(BookCorrection, Book, Book.id == BookCorrection.book_id),
    order_by=[BookCorrection.created_at, BookCorrection.id],
    descending=False,
)
NEWEST_BOOKS = paginate_statement(
    BOOK_SUMMARIES.where(is_book_listed()), order_by=[Book.created_at, Book.id], descending=True
)
FOUND_WORK_IDS = select(Book.work_id).where(Book.id.in_(bindparam("book_ids"))).correlate(None)
EDITIONS_OF_BOOKS = (
    BOOK_SUMMARIES.add_columns(Book.work_id)
    .where(Book.work_id.in_(FOUND_WORK_IDS), IS_NOT_MERGED)
    .order_by(Book.shelf_count.desc(), Book.id)
)
UNLISTED_BOOKS_BY_TITLE = BOOK_SUMMARIES.where(
    Book.title_key == bindparam("title_key"), Book.status != BookStatus.PUBLISHED, IS_NOT_MERGED
).limit(bindparam("row_limit"))


def count_queue_items(viewer: User) -> CatalogQueueCountsSchema:
    require_moderator(viewer)
    return fetch_one(QUEUE_COUNTS, CatalogQueueCountsSchema)


def list_suggestions(viewer: User, query: PageQuery) -> Page[BookSuggestionSchema]:
    require_moderator(viewer)
    return fetch_page(SUGGESTIONS, BookSuggestionSchema, query, viewer_id=viewer.id)


def list_corrections(viewer: User, query: PageQuery) -> Page[BookCorrectionSchema]:
    require_moderator(viewer)
    rows, next_cursor = fetch_page_rows(CORRECTIONS, query, viewer_id=viewer.id)
    return Page(items=[build_correction(row) for row in rows], next_cursor=next_cursor)


def search_catalog(viewer: User, query: BookSearchQuery) -> Page[BookSummarySchema]:
    """List every edition of the works that `q` finds, and unlisted records with that title."""
    require_moderator(viewer)
    if not query.q:
        return fetch_page(NEWEST_BOOKS, BookSummarySchema, query, viewer_id=viewer.id)

    works = search_books(viewer, query)
    books = fetch_editions(viewer, works.items)
    if not query.cursor:
        books += fetch_all(
            UNLISTED_BOOKS_BY_TITLE,
            BookSummarySchema,
            viewer_id=viewer.id,
            title_key=build_title_key(query.q),
            row_limit=query.limit,
        )
    distinct_books = {book.id: book for book in books}.values()
    return Page(items=list(distinct_books), next_cursor=works.next_cursor)


def fetch_editions(viewer: User, works: list[WorkSummarySchema]) -> list[BookSummarySchema]:
    """Return each of `works` followed by its other editions."""
    book_ids = [work.id for work in works]
    rows = fetch_rows(EDITIONS_OF_BOOKS, {"viewer_id": viewer.id, "book_ids": book_ids})
    ranks = {row["work_id"]: book_ids.index(row["id"]) for row in rows if row["id"] in book_ids}
    rows.sort(key=lambda row: (ranks[row["work_id"]], row["id"] not in book_ids))
    return [BookSummarySchema.model_validate(row) for row in rows]


def build_correction(row: dict[str, Any]) -> BookCorrectionSchema:
    changes = [
        BookFieldChangeSchema(
            field=BookField[name.upper()],
            current_text=format_value(current_value),
            proposed_text=format_value(row["proposed_values"][name]),
        )
        for name, current_value in row["current_values"].items()
        if name in row["proposed_values"]
    ]
    return BookCorrectionSchema.model_validate(row | {"changes": changes})


def format_value(value: str | int | list[str] | None) -> str:
    return ", ".join(value) if isinstance(value, list) else str(value or "")
