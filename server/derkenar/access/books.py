from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, and_, bindparam, exists, func, or_, select
from sqlalchemy.orm import aliased

from derkenar.access.lookup import get_selected_row
from derkenar.access.viewer import VIEWER_ID, IdValue
from derkenar.database import add_row_lock, lock_rows
from derkenar.models.book import Book, BookStatus
from derkenar.models.chat import Message
from derkenar.models.event import Event
from derkenar.models.poll import PollOption
from derkenar.models.post import Post
from derkenar.models.reading import Reading
from derkenar.models.shelf import ShelfEntry
from derkenar.models.user import User, UserRole

BOOK_ID = bindparam("book_id", type_=Uuid())
BOOK_LINK_COLUMNS = [
    Post.book_id,
    Message.book_id,
    Event.book_id,
    PollOption.book_id,
    Reading.book_id,
]


def is_book_listed(book: type[Book] = Book) -> ColumnElement[bool]:
    """True for the books that search, collections and edition lists show."""
    return and_(book.status == BookStatus.PUBLISHED, book.merged_into_id.is_(None))


def is_suggester_or_moderator(viewer_id: IdValue = VIEWER_ID) -> ColumnElement[bool]:
    viewer = aliased(User)
    return or_(
        Book.suggested_by_id == viewer_id,
        exists().where(viewer.id == viewer_id, viewer.role == UserRole.MODERATOR),
    )


def is_book_discoverable(viewer_id: IdValue = VIEWER_ID) -> ColumnElement[bool]:
    """Only its suggester, moderators and users who shelved it find a rejected book by ISBN."""
    entry = aliased(ShelfEntry)
    return or_(
        Book.status != BookStatus.REJECTED,
        is_suggester_or_moderator(viewer_id),
        exists().where(entry.book_id == Book.id, entry.user_id == viewer_id),
    )


def is_book_visible(viewer_id: IdValue = VIEWER_ID) -> ColumnElement[bool]:
    """Content keeps showing a rejected book that it links, so that book's id works for everyone."""
    is_linked = or_(*(exists().where(column == Book.id) for column in BOOK_LINK_COLUMNS))
    return or_(is_book_discoverable(viewer_id), is_linked)


def is_shelf_entry_visible(viewer_id: IdValue = VIEWER_ID) -> ColumnElement[bool]:
    """Applies to the entries of a user who is visible to the viewer."""
    return or_(ShelfEntry.user_id == viewer_id, ~ShelfEntry.is_book_rejected)


def resolve_book_id(book_id: IdValue = BOOK_ID) -> ColumnElement[UUID]:
    """Select `book_id` itself, or the id of the book that it was merged into."""
    book = aliased(Book)
    resolved_id: ColumnElement[UUID] = func.coalesce(book.merged_into_id, book.id).cast(Uuid())
    return select(resolved_id).where(book.id == book_id).correlate_except(book).scalar_subquery()


VISIBLE_BOOK = select(Book).where(Book.id == resolve_book_id(), is_book_visible())
LOCKED_BOOK = add_row_lock(VISIBLE_BOOK, Book)


def get_visible_book(viewer: User, book_id: UUID) -> Book:
    """The id of the result differs from `book_id` when that book was merged into another."""
    return get_selected_row(VISIBLE_BOOK, viewer_id=viewer.id, book_id=book_id)


def lock_visible_book(viewer: User, book_id: UUID) -> Book:
    """Like `get_visible_book`; the lock serializes all shelf writes for the book."""
    book = get_selected_row(LOCKED_BOOK, viewer_id=viewer.id, book_id=book_id)
    # A merge may have committed while this transaction waited for the lock.
    return lock_visible_book(viewer, book.merged_into_id) if book.merged_into_id else book


def lock_books(book_ids: Collection[UUID]) -> list[Book]:
    """Call this before writing the books' shelf entries in bulk."""
    return lock_rows(Book, Book.id.in_(book_ids))


def lock_resolved_books(book_ids: Collection[UUID]) -> dict[UUID, Book]:
    """Map each id to its locked book, or to the locked book that it has been merged into."""
    books = lock_books(book_ids)
    target_ids = [book.merged_into_id for book in books if book.merged_into_id]
    targets = lock_resolved_books(target_ids) if target_ids else {}
    return {
        book.id: targets[book.merged_into_id] if book.merged_into_id else book for book in books
    }


def lock_visible_books(viewer: User, *book_ids: UUID) -> list[Book]:
    """Like `lock_visible_book`, with the result in the order of `book_ids`."""
    visible_ids = [get_visible_book(viewer, book_id).id for book_id in book_ids]
    books = lock_resolved_books(visible_ids)
    return [books[book_id] for book_id in visible_ids]
