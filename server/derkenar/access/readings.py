from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Double, Select, Uuid, and_, bindparam, case, func, select, true
from sqlalchemy.orm import aliased

from derkenar.access.books import resolve_book_id
from derkenar.access.clubs import is_club_active, is_own_membership
from derkenar.access.users import require_social_write_access
from derkenar.access.viewer import VIEWER_ID
from derkenar.database import add_row_lock
from derkenar.errors.clubs import MembersOnlyError
from derkenar.errors.common import ForbiddenError, NotFoundError
from derkenar.extensions import db
from derkenar.models.book import Book
from derkenar.models.club import Club, Membership, MembershipRole
from derkenar.models.reading import Reading
from derkenar.models.shelf import Shelf, ShelfEntry
from derkenar.models.user import User

READING_ID = bindparam("reading_id", type_=Uuid())
IS_CURRENT = Reading.finished_at.is_(None)

Edition = aliased(Book, name="edition")
ENTRY_PAGE_COUNT = func.coalesce(Edition.pages, ShelfEntry.page_count)
# The fraction of its edition that a shelf entry has covered; 0 without a page or a page count.
ENTRY_POSITION = case(
    (ShelfEntry.shelf == Shelf.READ, 1.0),
    else_=func.coalesce(ShelfEntry.current_page.cast(Double) / ENTRY_PAGE_COUNT.cast(Double), 0.0),
)


@dataclass(frozen=True)
class Progress:
    """The edition of a work that a user reads, and their private position in it."""

    book_id: UUID
    page_count: int | None
    position: float


@dataclass(frozen=True)
class ReadingAccess:
    """Proof that `actor` is a member of the club of `reading`."""

    actor: User
    reading: Reading
    work_id: UUID
    can_manage: bool
    progress: Progress


def select_progress() -> Select[*tuple[Any, ...]]:
    """Select the viewer's Progress in the work of each Book. Without an entry it is that Book."""
    entry = (
        select(
            ShelfEntry.book_id,
            ENTRY_PAGE_COUNT.label("page_count"),
            ENTRY_POSITION.label("position"),
        )
        .join_from(ShelfEntry, Edition, Edition.id == ShelfEntry.book_id)
        .where(ShelfEntry.user_id == VIEWER_ID, Edition.work_id == Book.work_id)
        .order_by(
            ShelfEntry.shelf != Shelf.READING,
            ShelfEntry.shelf != Shelf.READ,
            ENTRY_POSITION.desc(),
            ShelfEntry.updated_at.desc(),
        )
        .limit(1)
        .correlate(Book)
        .lateral()
    )
    return select(
        func.coalesce(entry.c.book_id, Book.id),
        case((entry.c.book_id.is_(None), Book.pages), else_=entry.c.page_count),
        func.coalesce(entry.c.position, 0.0),
    ).outerjoin_from(Book, entry, true())


PROGRESS = select_progress().where(Book.id == resolve_book_id())
READING_ACCESS = (
    select_progress()
    .add_columns(Reading, Book.work_id, Membership.role)
    .join(Reading, Reading.book_id == Book.id)
    .join(Club, and_(Club.id == Reading.club_id, is_club_active()))
    .outerjoin(Membership, is_own_membership())
    .where(Reading.id == READING_ID, Reading.deleted_at.is_(None))
    .execution_options(populate_existing=True)
)
LOCKED_READING_ACCESS = add_row_lock(READING_ACCESS, Reading)


def get_progress(viewer: User, book_id: UUID) -> Progress:
    row = db.session.execute(PROGRESS, {"viewer_id": viewer.id, "book_id": book_id}).first()
    if row is None:
        raise NotFoundError
    return Progress(*row)


def get_reading_access(actor: User, reading_id: UUID, *, lock: bool = False) -> ReadingAccess:
    """`lock` serializes the writes to the reading, its checkpoints, notes and replies."""
    statement = LOCKED_READING_ACCESS if lock else READING_ACCESS
    row = db.session.execute(statement, {"viewer_id": actor.id, "reading_id": reading_id}).first()
    if row is None:
        raise NotFoundError
    *progress, reading, work_id, role = row
    if role is None:
        raise MembersOnlyError
    can_manage = role != MembershipRole.MEMBER
    return ReadingAccess(actor, reading, work_id, can_manage, Progress(*progress))


def lock_managed_reading(actor: User, reading_id: UUID) -> ReadingAccess:
    """Lock the reading for a write that only the club's admins may make."""
    require_social_write_access(actor)
    access = get_reading_access(actor, reading_id, lock=True)
    if not access.can_manage:
        raise ForbiddenError("This action requires the club's admin or owner role")
    return access
