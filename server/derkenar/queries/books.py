from uuid import UUID

from sqlalchemy import and_, any_, bindparam, case, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import aliased

from derkenar.access.books import (
    BOOK_ID,
    get_visible_book,
    is_book_listed,
    is_book_visible,
    is_suggester_or_moderator,
    resolve_book_id,
)
from derkenar.access.users import is_user_visible
from derkenar.access.viewer import VIEWER_ID
from derkenar.models.book import Book
from derkenar.models.book_index import Contribution
from derkenar.models.follow import Follow
from derkenar.models.shelf import Shelf, ShelfEntry
from derkenar.models.user import User
from derkenar.queries.pagination import (
    ROW_LIMIT,
    AnySelect,
    PaginatedStatement,
    fetch_page,
    paginate_statement,
)
from derkenar.queries.rows import fetch_one, is_in_hashed_set
from derkenar.queries.summaries import (
    get_book_summary_fields,
    get_user_summary_fields,
    label_fields,
)
from derkenar.schemas.base import Page, PageQuery
from derkenar.schemas.books import (
    BookReaderSchema,
    BookSchema,
    ContributorBooksQuery,
    WorkSummarySchema,
)
from derkenar.schemas.summaries import BookSummarySchema
from derkenar.utils.book_keys import build_name_key

WORK_ID = bindparam("work_id", type_=Book.work_id.type)

BOOK_SUMMARIES = select(*label_fields(get_book_summary_fields()))


def select_work_summaries() -> AnySelect:
    edition = aliased(Book)
    edition_count = select(func.count() + 1).where(
        edition.work_id == Book.work_id, edition.id != Book.id, is_book_listed(edition)
    )
    return BOOK_SUMMARIES.add_columns(edition_count.scalar_subquery().label("edition_count"))


def select_book() -> AnySelect:
    shelf_note = select(ShelfEntry.note).where(
        ShelfEntry.user_id == VIEWER_ID, ShelfEntry.book_id == Book.id
    )
    return (
        select_work_summaries()
        .add_columns(
            Book.work_id,
            Book.original_title,
            Book.description,
            Book.shelf_count,
            Book.rating_distribution,
            case((is_suggester_or_moderator(), Book.rejection_reason)).label("rejection_reason"),
            shelf_note.scalar_subquery().label("shelf_note"),
        )
        .where(Book.id == resolve_book_id(), is_book_visible())
    )


def paginate_followed_readers() -> PaginatedStatement:
    edition_ids = select(Book.id).where(Book.work_id == WORK_ID)
    followee_ids = select(Follow.followee_id).where(Follow.follower_id == VIEWER_ID)
    entries = (
        select(ShelfEntry.user_id, func.max(ShelfEntry.rating).label("rating"))
        .where(
            ShelfEntry.book_id == any_(func.array(edition_ids.scalar_subquery())),
            ShelfEntry.shelf == Shelf.READ,
            is_in_hashed_set(ShelfEntry.user_id, followee_ids),
        )
        .group_by(ShelfEntry.user_id)
        .subquery()
    )
    readers = (
        select(*label_fields(get_user_summary_fields()), entries.c.rating)
        .join_from(entries, Follow, Follow.followee_id == entries.c.user_id)
        .join(User, User.id == Follow.followee_id)
        .where(Follow.follower_id == VIEWER_ID, is_user_visible())
    )
    return paginate_statement(
        readers, order_by=[Follow.created_at, Follow.followee_id], descending=True
    )


def paginate_contributor_works() -> PaginatedStatement:
    """Each work appears as the most shelved of the editions that the person contributed to."""
    is_remaining_contribution = and_(
        Contribution.name_key == bindparam("name_key"),
        Contribution.role == bindparam("role"),
        # The whole cursor spans two tables, so it cannot position the index scan.
        Contribution.title_sort_key >= bindparam("cursor_0", ""),
    )
    # Every title has a work, so these titles fill a page; the cursor's own title is the extra one.
    page_titles = (
        select(Contribution.title_sort_key)
        .where(is_remaining_contribution)
        .distinct()
        .order_by(Contribution.title_sort_key)
        .limit(ROW_LIMIT + 1)
        .subquery()
    )
    last_title = select(func.max(page_titles.c.title_sort_key)).scalar_subquery()
    works = (
        select(Contribution.title_sort_key, Book.work_id, Book.id)
        .join(Book, Book.id == Contribution.book_id)
        # Without the upper bound, the planner reads and sorts every book of a prolific author.
        .where(is_remaining_contribution, Contribution.title_sort_key <= last_title)
        .ext(distinct_on(Contribution.title_sort_key, Book.work_id))
        .order_by(
            Contribution.title_sort_key,
            Book.work_id,
            Book.shelf_count.desc(),
            func.length(Book.title),
            Book.id,
        )
        .subquery()
    )
    return paginate_statement(
        select_work_summaries().join(works, works.c.id == Book.id),
        order_by=[works.c.title_sort_key, works.c.work_id],
        descending=False,
    )


BOOK = select_book()
OTHER_EDITIONS = paginate_statement(
    BOOK_SUMMARIES.where(Book.work_id == WORK_ID, Book.id != BOOK_ID, is_book_listed()),
    order_by=[Book.rating_count, func.coalesce(Book.year, 0), Book.id],
    descending=True,
)
FOLLOWED_READERS = paginate_followed_readers()
CONTRIBUTOR_WORKS = paginate_contributor_works()


def get_book(viewer: User, book_id: UUID) -> BookSchema:
    return fetch_one(BOOK, BookSchema, viewer_id=viewer.id, book_id=book_id)


def list_other_editions(viewer: User, book_id: UUID, query: PageQuery) -> Page[BookSummarySchema]:
    book = get_visible_book(viewer, book_id)
    return fetch_page(
        OTHER_EDITIONS,
        BookSummarySchema,
        query,
        viewer_id=viewer.id,
        book_id=book.id,
        work_id=book.work_id,
    )


def list_followed_readers(viewer: User, book_id: UUID, query: PageQuery) -> Page[BookReaderSchema]:
    """List the users whom `viewer` follows and who have read any edition of the book."""
    book = get_visible_book(viewer, book_id)
    return fetch_page(
        FOLLOWED_READERS, BookReaderSchema, query, viewer_id=viewer.id, work_id=book.work_id
    )


def list_contributor_works(viewer: User, query: ContributorBooksQuery) -> Page[WorkSummarySchema]:
    return fetch_page(
        CONTRIBUTOR_WORKS,
        WorkSummarySchema,
        query,
        viewer_id=viewer.id,
        name_key=build_name_key(query.name),
        role=query.role,
    )
