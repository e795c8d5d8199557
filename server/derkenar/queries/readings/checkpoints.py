from uuid import UUID

from sqlalchemy import Select, bindparam, case, func, select

from derkenar.access.clubs import select_member_ids
from derkenar.access.readings import ENTRY_POSITION, READING_ID, Edition, get_reading_access
from derkenar.access.viewer import IdValue
from derkenar.models.club import Club
from derkenar.models.reading import Checkpoint
from derkenar.models.shelf import ShelfEntry
from derkenar.models.user import User
from derkenar.queries.pagination import paginate_statement
from derkenar.queries.readings.pages import add_viewer_page, fetch_with_viewer_pages
from derkenar.queries.rows import is_in_hashed_set
from derkenar.queries.summaries import Fields, label_fields
from derkenar.schemas.base import Page, PageQuery
from derkenar.schemas.readings import CheckpointSchema, CheckpointSummarySchema

# In a smaller club, a count would describe the one other member.
MIN_COUNTED_MEMBER_COUNT = 3

CHECKPOINT_FIELDS: Fields = {
    "id": Checkpoint.id,
    "page": Checkpoint.page,
    "page_count": Checkpoint.page_count,
    "label": Checkpoint.label,
    "due_on": Checkpoint.due_on,
}


def select_member_positions(club_id: IdValue, work_id: IdValue) -> Select[UUID, float]:
    """Ignores blocks, since a count that changed with a block would single out that member."""
    return (
        select(ShelfEntry.user_id, func.max(ENTRY_POSITION).label("position"))
        .join_from(ShelfEntry, Edition, Edition.id == ShelfEntry.book_id)
        .where(
            Edition.work_id == work_id,
            is_in_hashed_set(ShelfEntry.user_id, select_member_ids(club_id)),
        )
        .group_by(ShelfEntry.user_id)
    )


MEMBER_POSITIONS = (
    select_member_positions(bindparam("club_id"), bindparam("work_id"))
    .cte("member_positions")
    .prefix_with("MATERIALIZED")
)
MEMBER_COUNT = select(Club.member_count).where(Club.id == bindparam("club_id")).scalar_subquery()
REACHED_COUNT = (
    select(func.count())
    .where(MEMBER_POSITIONS.c.position >= Checkpoint.counted_position)
    .correlate(Checkpoint)
    .scalar_subquery()
)
CHECKPOINTS = paginate_statement(
    select(
        *label_fields(CHECKPOINT_FIELDS),
        case((MEMBER_COUNT >= MIN_COUNTED_MEMBER_COUNT, REACHED_COUNT)).label("reached_count"),
    ).where(Checkpoint.reading_id == READING_ID),
    order_by=[Checkpoint.due_on, Checkpoint.position, Checkpoint.id],
    descending=False,
)


def list_checkpoints(viewer: User, reading_id: UUID, query: PageQuery) -> Page[CheckpointSchema]:
    access = get_reading_access(viewer, reading_id)
    return fetch_with_viewer_pages(CHECKPOINTS, CheckpointSchema, query, access)


def serialize_checkpoint(viewer: User, checkpoint: Checkpoint) -> CheckpointSummarySchema:
    access = get_reading_access(viewer, checkpoint.reading_id)
    row = {name: getattr(checkpoint, name) for name in CHECKPOINT_FIELDS}
    return CheckpointSummarySchema.model_validate(add_viewer_page(access, row))
