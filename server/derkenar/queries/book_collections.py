"""The rows that the Library shows before a search."""

from sqlalchemy import func, select, true

from derkenar.access.books import is_book_listed
from derkenar.access.clubs import is_club_active
from derkenar.access.readings import IS_CURRENT
from derkenar.access.users import is_not_blocked
from derkenar.access.viewer import VIEWER_ID
from derkenar.models.book import Book
from derkenar.models.club import Club
from derkenar.models.follow import Follow
from derkenar.models.reading import Reading
from derkenar.models.shelf import Shelf, ShelfEntry
from derkenar.models.user import User
from derkenar.queries.books import BOOK_SUMMARIES
from derkenar.queries.pagination import PaginatedStatement, fetch_page, paginate_statement
from derkenar.schemas.base import Page
from derkenar.schemas.books import BookCollection, BookCollectionQuery
from derkenar.schemas.summaries import BookSummarySchema

# These two bound the cost of the following collection at any number of follows.
MAX_FOLLOWEE_COUNT = 40
MAX_BOOKS_PER_FOLLOWEE = 8
MIN_TOP_WEIGHTED_RATING = 3

LISTED_BOOKS = BOOK_SUMMARIES.where(is_book_listed())


def paginate_books_read_by_followees() -> PaginatedStatement:
    followees = (
        select(Follow.followee_id)
        .where(Follow.follower_id == VIEWER_ID, is_not_blocked(Follow.followee_id))
        .order_by(Follow.created_at.desc())
        .limit(MAX_FOLLOWEE_COUNT)
        .subquery()
    )
    entries = (
        select(ShelfEntry.book_id, ShelfEntry.updated_at)
        .where(ShelfEntry.user_id == followees.c.followee_id, ShelfEntry.shelf == Shelf.READ)
        .order_by(ShelfEntry.updated_at.desc())
        .limit(MAX_BOOKS_PER_FOLLOWEE)
        .lateral()
    )
    updated_at = func.max(entries.c.updated_at).label("updated_at")
    books = (
        select(entries.c.book_id, updated_at)
        .select_from(followees.join(entries, true()))
        .group_by(entries.c.book_id)
        .order_by(updated_at.desc(), entries.c.book_id.desc())
        .subquery()
    )
    return paginate_statement(
        LISTED_BOOKS.join(books, books.c.book_id == Book.id),
        order_by=[books.c.updated_at, books.c.book_id],
        descending=True,
    )


def paginate_books_read_by_clubs() -> PaginatedStatement:
    club_count = func.count().label("club_count")
    books = (
        select(Reading.book_id, club_count)
        .join(Club)
        .where(IS_CURRENT, is_club_active())
        .group_by(Reading.book_id)
        .order_by(club_count.desc(), Reading.book_id.desc())
        .subquery()
    )
    return paginate_statement(
        LISTED_BOOKS.join(books, books.c.book_id == Book.id),
        order_by=[books.c.club_count, books.c.book_id],
        descending=True,
    )


COLLECTIONS = {
    BookCollection.POPULAR: paginate_statement(
        LISTED_BOOKS.where(Book.shelf_count > 0),
        order_by=[Book.shelf_count, Book.id],
        descending=True,
    ),
    BookCollection.FOLLOWING: paginate_books_read_by_followees(),
    BookCollection.CLUBS: paginate_books_read_by_clubs(),
    BookCollection.TOP_RATED: paginate_statement(
        LISTED_BOOKS.where(Book.rating_count > 0, Book.weighted_rating > MIN_TOP_WEIGHTED_RATING),
        order_by=[Book.weighted_rating, Book.id],
        descending=True,
    ),
    BookCollection.NEW: paginate_statement(
        LISTED_BOOKS, order_by=[Book.created_at, Book.id], descending=True
    ),
}


def list_collection_books(viewer: User, query: BookCollectionQuery) -> Page[BookSummarySchema]:
    return fetch_page(COLLECTIONS[query.collection], BookSummarySchema, query, viewer_id=viewer.id)
