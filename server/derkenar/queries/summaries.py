"""Scalar subqueries that embed a summary schema in another query's row. NULL gives null."""

from typing import Any

from sqlalchemy import ColumnElement, ScalarSelect, SQLColumnExpression, select
from sqlalchemy.orm import aliased

from derkenar.access.clubs import is_club_active
from derkenar.access.viewer import VIEWER_ID, IdColumn
from derkenar.models.book import Book
from derkenar.models.club import Club
from derkenar.models.media import Media
from derkenar.models.shelf import ShelfEntry
from derkenar.models.user import User, UserStatus
from derkenar.queries.rows import build_json_object

Fields = dict[str, SQLColumnExpression[Any]]


def label_fields(fields: Fields) -> list[ColumnElement[Any]]:
    """Turn summary fields into top-level columns, for a list of the summaries themselves."""
    return [column.label(name) for name, column in fields.items()]


def get_user_summary_fields(user: type[User] = User) -> Fields:
    return {
        "id": user.id,
        "handle": user.handle,
        "display_name": user.display_name,
        "avatar_key": user.avatar_key,
        "is_deleted": user.status == UserStatus.DELETED,
    }


def select_user_summary(user_id: IdColumn) -> ScalarSelect[Any]:
    user = aliased(User)
    summary = build_json_object(**get_user_summary_fields(user))
    return select(summary).where(user.id == user_id).correlate_except(user).scalar_subquery()


def select_own_shelf_entry(book_id: IdColumn) -> ScalarSelect[Any]:
    entry = aliased(ShelfEntry)
    summary = build_json_object(
        shelf=entry.shelf,
        rating=entry.rating,
        finished_at=entry.finished_at,
        current_page=entry.current_page,
        page_count=entry.page_count,
    )
    return (
        select(summary)
        .where(entry.user_id == VIEWER_ID, entry.book_id == book_id)
        .correlate_except(entry)
        .scalar_subquery()
    )


def get_book_summary_fields(book: type[Book] = Book) -> Fields:
    return {
        "id": book.id,
        "isbn13": book.isbn13,
        "title": book.title,
        "authors": book.authors,
        "translators": book.translators,
        "publisher": book.publisher,
        "year": book.year,
        "pages": book.pages,
        "cover_key": book.cover_key,
        "rating_sum": book.rating_sum,
        "rating_count": book.rating_count,
        "status": book.status,
        "shelf_entry": select_own_shelf_entry(book.id),
    }


def select_book_summary(book_id: IdColumn) -> ScalarSelect[Any]:
    """Includes the viewer's private shelf entry: pass `viewer_id=None` for a broadcast."""
    book = aliased(Book)
    summary = build_json_object(**get_book_summary_fields(book))
    return select(summary).where(book.id == book_id).correlate_except(book).scalar_subquery()


def select_club_summary(club_id: IdColumn) -> ScalarSelect[Any]:
    """Null for a deleted or removed club."""
    club = aliased(Club)
    return (
        select(build_json_object(id=club.id, name=club.name, cover_key=club.cover_key))
        .where(club.id == club_id, is_club_active(club))
        .correlate_except(club)
        .scalar_subquery()
    )


def select_photo(media_key: SQLColumnExpression[str | None]) -> ScalarSelect[Any]:
    media = aliased(Media)
    photo = build_json_object(
        key=media.key, width=media.width, height=media.height, is_restricted=media.is_restricted
    )
    return select(photo).where(media.key == media_key).correlate_except(media).scalar_subquery()
