from typing import Any
from uuid import UUID

from sqlalchemy import SQLColumnExpression, Text, all_, bindparam, func, or_, select
from sqlalchemy.dialects.postgresql import ARRAY

from derkenar.access.books import is_shelf_entry_visible
from derkenar.access.users import get_visible_user
from derkenar.models.shelf import Shelf, ShelfEntry
from derkenar.models.user import User
from derkenar.queries.pagination import PaginatedStatement, fetch_page, paginate_statement
from derkenar.queries.rows import fetch_one
from derkenar.queries.summaries import select_book_summary
from derkenar.schemas.base import Page
from derkenar.schemas.shelf import (
    PrivateShelfEntrySchema,
    ShelfCountsQuery,
    ShelfCountsSchema,
    ShelfEntrySchema,
    ShelfQuery,
    ShelfSort,
)
from derkenar.utils.search_lexemes import split_query_words

SHELF = bindparam("shelf", type_=ShelfEntry.shelf.type)
PATTERNS = bindparam("patterns", type_=ARRAY(Text))

PUBLIC_ENTRIES = select(
    ShelfEntry.id,
    ShelfEntry.user_id,
    ShelfEntry.book_id,
    ShelfEntry.shelf,
    ShelfEntry.rating,
    ShelfEntry.finished_at,
    ShelfEntry.updated_at,
    select_book_summary(ShelfEntry.book_id).label("book"),
)
PRIVATE_ENTRY = PUBLIC_ENTRIES.add_columns(
    ShelfEntry.current_page, ShelfEntry.page_count, ShelfEntry.note
).where(ShelfEntry.id == bindparam("entry_id"))

ENTRY_FILTERS = [
    ShelfEntry.user_id == bindparam("user_id"),
    is_shelf_entry_visible(),
    or_(PATTERNS.is_(None), ShelfEntry.search_text.like(all_(PATTERNS))),
]
SHELF_COUNTS = select(
    *(func.count().filter(ShelfEntry.shelf == shelf).label(shelf.value) for shelf in Shelf)
).where(*ENTRY_FILTERS)


def paginate_entries(*order_by: SQLColumnExpression[Any], descending: bool) -> PaginatedStatement:
    entries = PUBLIC_ENTRIES.where(*ENTRY_FILTERS, or_(SHELF.is_(None), ShelfEntry.shelf == SHELF))
    return paginate_statement(
        entries, order_by=[*order_by, ShelfEntry.book_id], descending=descending
    )


ENTRIES_BY_SORT = {
    ShelfSort.RECENT: paginate_entries(ShelfEntry.updated_at, descending=True),
    ShelfSort.FINISHED: paginate_entries(
        ShelfEntry.finish_sort_key, ShelfEntry.updated_at, descending=True
    ),
    ShelfSort.RATING: paginate_entries(
        ShelfEntry.rating_sort_key, ShelfEntry.updated_at, descending=True
    ),
    ShelfSort.TITLE: paginate_entries(ShelfEntry.title_sort_key, descending=False),
    ShelfSort.AUTHOR: paginate_entries(
        ShelfEntry.author_sort_key, ShelfEntry.title_sort_key, descending=False
    ),
}


def list_shelf_entries(viewer: User, user_id: UUID, query: ShelfQuery) -> Page[ShelfEntrySchema]:
    parameters = build_filter_parameters(viewer, user_id, query.q)
    return fetch_page(
        ENTRIES_BY_SORT[query.sort], ShelfEntrySchema, query, shelf=query.shelf, **parameters
    )


def count_shelf_entries(viewer: User, user_id: UUID, query: ShelfCountsQuery) -> ShelfCountsSchema:
    parameters = build_filter_parameters(viewer, user_id, query.q)
    return fetch_one(SHELF_COUNTS, ShelfCountsSchema, **parameters)


def get_private_entry(entry: ShelfEntry) -> PrivateShelfEntrySchema:
    return fetch_one(
        PRIVATE_ENTRY, PrivateShelfEntrySchema, entry_id=entry.id, viewer_id=entry.user_id
    )


def build_filter_parameters(viewer: User, user_id: UUID, search_text: str) -> dict[str, object]:
    owner = viewer if user_id == viewer.id else get_visible_user(viewer, user_id)
    # Words are alphanumeric, so they hold no LIKE wildcard.
    patterns = [f"% {word}%" for word in split_query_words(search_text)]
    return {"viewer_id": viewer.id, "user_id": owner.id, "patterns": patterns or None}
