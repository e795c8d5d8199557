from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from derkenar.schemas.base import OMITTED, QueryModel, RequestModel, ResponseModel
from derkenar.schemas.fields import NULL_AS_EMPTY_TEXT
from derkenar.schemas.shelf import MAX_PAGE_COUNT
from derkenar.schemas.summaries import BookSummarySchema, ClubSummarySchema

PageNumber = Annotated[int, Field(ge=1, le=MAX_PAGE_COUNT, strict=True)]
CheckpointLabel = Annotated[str, StringConstraints(max_length=60)]
CheckpointDate = Annotated[date, Field(ge=date(2000, 1, 1), lt=date(2200, 1, 1))]


class StartReadingRequest(RequestModel):
    book_id: UUID


class CreateCheckpointRequest(RequestModel):
    """`page` is a page of the user's own edition."""

    page: PageNumber
    label: CheckpointLabel = ""
    due_on: CheckpointDate


class UpdateCheckpointRequest(RequestModel):
    page: PageNumber = OMITTED
    label: Annotated[CheckpointLabel | None, NULL_AS_EMPTY_TEXT] = None
    due_on: CheckpointDate = OMITTED


class ViewerPageQuery(QueryModel):
    """A page of an edition that has `pageCount` pages."""

    page: int = Field(ge=1, le=MAX_PAGE_COUNT)
    page_count: int = Field(ge=1, le=MAX_PAGE_COUNT)


class ViewerPageSchema(ResponseModel):
    """A page as it is numbered in the viewer's own edition."""

    page: int
    is_approximate: bool
    is_reached: bool


class CheckpointSummarySchema(ResponseModel):
    id: UUID
    page: int
    page_count: int
    viewer_page: ViewerPageSchema
    label: str
    due_on: date


class CheckpointSchema(CheckpointSummarySchema):
    reached_count: int | None = Field(description="Null in a club of fewer than three members")


class ReadingSummarySchema(ResponseModel):
    id: UUID
    book: BookSummarySchema


class ReadingSchema(ReadingSummarySchema):
    club_id: UUID
    book_id: UUID
    started_at: datetime
    finished_at: datetime | None
    note_count: int


class RatedReadingSchema(ReadingSchema):
    """Members' ratings of any edition. Both totals are 0 until the reading is finished."""

    rating_sum: float
    rating_count: int


class ReadingDetailSchema(ReadingSchema):
    club: ClubSummarySchema
    can_manage: bool
    viewer_book: BookSummarySchema = Field(description="The edition that the viewer reads")
    redacted_note_count: int
    note_distribution: list[int] = Field(description="Note counts in equal parts of the book")
    next_checkpoint: CheckpointSummarySchema | None


class ReadingChangedSchema(ResponseModel):
    """A note, reply or checkpoint has changed. The event carries no content."""

    reading_id: UUID
