from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ScalarSelect, Uuid, bindparam, func, select, true

from derkenar.access.books import resolve_book_id
from derkenar.access.clubs import get_visible_club, require_club_member, select_member_ids
from derkenar.access.content import is_content_visible
from derkenar.access.notes import IS_NOTE_READABLE
from derkenar.access.readings import IS_CURRENT, READING_ID, Edition, get_reading_access
from derkenar.extensions import db
from derkenar.models.base import ContentState
from derkenar.models.book import Book
from derkenar.models.club import Club
from derkenar.models.note import Note
from derkenar.models.reading import Checkpoint, Reading
from derkenar.models.shelf import ShelfEntry
from derkenar.models.user import User
from derkenar.queries.clubs import select_clubs
from derkenar.queries.pagination import AnySelect, fetch_page, paginate_statement
from derkenar.queries.readings.checkpoints import CHECKPOINT_FIELDS
from derkenar.queries.readings.pages import add_viewer_page, build_parameters
from derkenar.queries.readings.summaries import is_reading_of_work
from derkenar.queries.rows import build_json_object, fetch_rows, is_in_hashed_set
from derkenar.queries.summaries import select_book_summary, select_club_summary
from derkenar.schemas.base import Page, PageQuery
from derkenar.schemas.clubs import ClubSchema
from derkenar.schemas.readings import RatedReadingSchema, ReadingDetailSchema
from derkenar.utils.clock import get_turkey_time

DISTRIBUTION_BIN_COUNT = 20

NOTE_COUNT = (
    select(func.count().label("note_count"))
    .where(Note.reading_id == Reading.id, is_content_visible(Note))
    .correlate(Reading)
)
READINGS = select(
    Reading.id,
    Reading.club_id,
    Reading.book_id,
    Reading.started_at,
    Reading.finished_at,
    select_book_summary(Reading.book_id).label("book"),
    NOTE_COUNT.label("note_count"),
)


def select_note_counts_by_bin() -> ScalarSelect[Any]:
    bin_index = ((Note.page - 1) * DISTRIBUTION_BIN_COUNT // Note.page_count).label("bin_index")
    bins = NOTE_COUNT.add_columns(bin_index).group_by(bin_index).subquery()
    counts = func.json_object_agg(bins.c.bin_index, bins.c.note_count, type_=JSON)
    return select(counts).scalar_subquery()


def select_next_checkpoint() -> ScalarSelect[Any]:
    return (
        select(build_json_object(**CHECKPOINT_FIELDS))
        .where(Checkpoint.reading_id == Reading.id, Checkpoint.due_on >= bindparam("today"))
        .order_by(Checkpoint.due_on, Checkpoint.position)
        .limit(1)
        .scalar_subquery()
    )


def select_rated_readings() -> AnySelect:
    """A member who rated several editions counts once, with the mean of those ratings."""
    member_ratings = (
        select(func.avg(ShelfEntry.rating).label("rating"))
        .join_from(Book, Edition, Edition.work_id == Book.work_id)
        .join(ShelfEntry, ShelfEntry.book_id == Edition.id)
        .where(
            ~IS_CURRENT,
            Book.id == Reading.book_id,
            is_in_hashed_set(ShelfEntry.user_id, select_member_ids(bindparam("club_id"))),
            ShelfEntry.rating.is_not(None),
        )
        .group_by(ShelfEntry.user_id)
        .correlate(Reading)
        .subquery()
    )
    totals = select(
        func.coalesce(func.sum(member_ratings.c.rating), 0).label("rating_sum"),
        func.count().label("rating_count"),
    ).lateral()
    return READINGS.add_columns(*totals.c).join_from(Reading, totals, true())


READING_DETAIL = READINGS.add_columns(
    select_club_summary(Reading.club_id).label("club"),
    select_book_summary(bindparam("viewer_book_id", type_=Uuid())).label("viewer_book"),
    NOTE_COUNT.where(~IS_NOTE_READABLE).label("redacted_note_count"),
    select_note_counts_by_bin().label("note_counts_by_bin"),
    select_next_checkpoint().label("checkpoint"),
).where(Reading.id == READING_ID)
CLUB_READINGS = paginate_statement(
    select_rated_readings().where(
        Reading.club_id == bindparam("club_id"), Reading.deleted_at.is_(None)
    ),
    order_by=[Reading.started_at, Reading.id],
    descending=True,
)
READING_CLUBS = paginate_statement(
    select_clubs().where(
        Club.state == ContentState.VISIBLE,
        Club.id.in_(
            select(Reading.club_id).where(IS_CURRENT, is_reading_of_work(resolve_book_id()))
        ),
    ),
    order_by=[Club.member_count, Club.id],
    descending=True,
)


def find_current_reading(club_id: UUID) -> Reading | None:
    return db.session.scalar(select(Reading).where(Reading.club_id == club_id, IS_CURRENT))


def get_reading(viewer: User, reading_id: UUID) -> ReadingDetailSchema:
    access = get_reading_access(viewer, reading_id)
    parameters = build_parameters(
        access, viewer_book_id=access.progress.book_id, today=get_turkey_time().date()
    )
    [row] = fetch_rows(READING_DETAIL, parameters)
    counts = row.pop("note_counts_by_bin") or {}
    checkpoint = row.pop("checkpoint")
    row["can_manage"] = access.can_manage
    row["note_distribution"] = [
        counts.get(str(index), 0) for index in range(DISTRIBUTION_BIN_COUNT)
    ]
    row["next_checkpoint"] = checkpoint and add_viewer_page(access, checkpoint)
    return ReadingDetailSchema.model_validate(row)


def list_club_readings(viewer: User, club_id: UUID, query: PageQuery) -> Page[RatedReadingSchema]:
    """List the current reading, then the finished ones, latest first."""
    require_club_member(viewer, get_visible_club(viewer, club_id))
    return fetch_page(
        CLUB_READINGS, RatedReadingSchema, query, viewer_id=viewer.id, club_id=club_id
    )


def list_reading_clubs(viewer: User, book_id: UUID, query: PageQuery) -> Page[ClubSchema]:
    """List the clubs that are reading any edition of the book, largest first."""
    return fetch_page(READING_CLUBS, ClubSchema, query, viewer_id=viewer.id, book_id=book_id)
