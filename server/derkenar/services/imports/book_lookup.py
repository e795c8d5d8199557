"""Batch lookups of book ids. A merged record resolves to the book that replaced it."""

from collections.abc import Iterable
from typing import TypeVar
from uuid import UUID

from sqlalchemy import SQLColumnExpression, func, select

from derkenar.extensions import db
from derkenar.models.book import Book

KeyT = TypeVar("KeyT")


def resolve_book_ids(
    column: SQLColumnExpression[KeyT], keys: Iterable[KeyT | None]
) -> dict[KeyT | None, UUID]:
    """Map each of `keys` that occurs in `column`, a unique column of Book, to a book id."""
    resolved_id = func.coalesce(Book.merged_into_id, Book.id)
    rows = db.session.execute(select(column, resolved_id).where(column.in_(set(keys) - {None})))
    return {row[0]: row[1] for row in rows}
