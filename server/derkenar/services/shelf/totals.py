"""A book's shelf count and rating totals, which come from its shelf entries alone."""

import math
from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import Label, func, select, update
from sqlalchemy.dialects.postgresql import array

from derkenar.extensions import db
from derkenar.models.book import STAR_COUNT, Book
from derkenar.models.shelf import ShelfEntry


def replace_rating(book: Book, old_rating: float | None, new_rating: float | None) -> None:
    """Adjust the totals of `book`, which the caller has locked."""
    distribution = list(book.rating_distribution)
    for rating, count_change in ((old_rating, -1), (new_rating, 1)):
        if rating is not None:
            book.rating_sum += count_change * rating
            book.rating_count += count_change
            distribution[math.ceil(rating) - 1] += count_change
    book.rating_distribution = distribution


def recompute_book_totals(book_ids: Collection[UUID]) -> None:
    """Recount the totals of locked books after a bulk write of their entries."""
    star_counts = [
        func.count().filter(func.ceil(ShelfEntry.rating) == star)
        for star in range(1, STAR_COUNT + 1)
    ]
    aggregates: list[Label[Any]] = [
        func.count(ShelfEntry.id).label("shelf_count"),
        func.count(ShelfEntry.rating).label("rating_count"),
        func.coalesce(func.sum(ShelfEntry.rating), 0).label("rating_sum"),
        array(star_counts).label("rating_distribution"),
    ]
    totals = (
        select(Book.id, *aggregates)
        .outerjoin(ShelfEntry, ShelfEntry.book_id == Book.id)
        .where(Book.id.in_(book_ids))
        .group_by(Book.id)
        .subquery()
    )
    db.session.execute(
        update(Book)
        .where(Book.id == totals.c.id)
        .values({aggregate.name: totals.c[aggregate.name] for aggregate in aggregates})
    )
