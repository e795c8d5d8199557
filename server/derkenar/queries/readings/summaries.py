"""Expressions that embed a reading in the rows of clubs and events."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, select
from sqlalchemy.orm import aliased

from derkenar.access.readings import IS_CURRENT
from derkenar.access.viewer import IdColumn, IdValue
from derkenar.models.book import Book
from derkenar.models.reading import Reading
from derkenar.queries.rows import build_json_object
from derkenar.queries.summaries import select_book_summary


def is_reading_of_work(book_id: IdValue) -> ColumnElement[bool]:
    """True for a reading of any edition of the work that `book_id` belongs to."""
    book, edition = aliased(Book), aliased(Book)
    return Reading.book_id.in_(
        select(edition.id)
        .join(book, book.work_id == edition.work_id)
        .where(book.id == book_id)
        .correlate_except(book, edition)
    )


def select_work_id(book_id: IdColumn) -> ScalarSelect[UUID]:
    book = aliased(Book)
    return select(book.work_id).where(book.id == book_id).correlate_except(book).scalar_subquery()


def select_current_reading(club_id: IdColumn) -> ScalarSelect[Any]:
    return (
        select(build_json_object(id=Reading.id, book=select_book_summary(Reading.book_id)))
        .where(Reading.club_id == club_id, IS_CURRENT)
        .correlate_except(Reading)
        .scalar_subquery()
    )


def select_latest_reading_id(club_id: IdColumn, book_id: IdColumn) -> ScalarSelect[UUID]:
    # A club has fewer readings than a popular work has, so this starts from the club.
    is_same_work = select_work_id(Reading.book_id) == select_work_id(book_id)
    return (
        select(Reading.id)
        .where(Reading.club_id == club_id, Reading.deleted_at.is_(None), is_same_work)
        .order_by(Reading.started_at.desc())
        .limit(1)
        .correlate_except(Reading)
        .scalar_subquery()
    )
