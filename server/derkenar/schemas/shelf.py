from datetime import date, datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field, field_validator

from derkenar.models.shelf import Shelf
from derkenar.schemas.base import OMITTED, PageQuery, QueryModel, RequestModel, ResponseModel
from derkenar.schemas.fields import Rating, SearchText, UtcDatetime
from derkenar.schemas.summaries import BookSummarySchema
from derkenar.utils.clock import get_current_time

MAX_PAGE_COUNT = 50_000
MAX_NOTE_LENGTH = 50_000
MAX_UTC_OFFSET = timedelta(hours=14)
MIN_FINISH_DATE = date(1900, 1, 1)


def get_max_finish_date() -> date:
    """Return today's date in the time zone that is furthest ahead."""
    return (get_current_time() + MAX_UTC_OFFSET).date()


class ChangeTiming(RequestModel):
    """When a queued change was made and when it was sent, both by the client's clock."""

    changed_at: UtcDatetime | None = None
    sent_at: UtcDatetime | None = None


class SetShelfEntryRequest(ChangeTiming):
    shelf: Shelf = OMITTED
    rating: Rating | None = None
    finished_at: date | None = Field(default=None, ge=MIN_FINISH_DATE)
    current_page: int | None = Field(default=None, ge=0, le=MAX_PAGE_COUNT, strict=True)
    page_count: int | None = Field(default=None, ge=1, le=MAX_PAGE_COUNT, strict=True)
    note: str | None = Field(default=None, max_length=MAX_NOTE_LENGTH)

    @field_validator("finished_at")
    @classmethod
    def reject_future_date(cls, value: date | None) -> date | None:
        if value and value > get_max_finish_date():
            raise ValueError("finishedAt must not be in the future")
        return value

    @field_validator("note")
    @classmethod
    def clear_empty_note(cls, value: str | None) -> str | None:
        return value or None


class RemoveShelfEntryQuery(ChangeTiming, QueryModel):
    pass


class SwitchEditionRequest(RequestModel):
    book_id: UUID


class ShelfSort(StrEnum):
    RECENT = auto()
    FINISHED = auto()
    RATING = auto()
    TITLE = auto()
    AUTHOR = auto()


class ShelfCountsQuery(QueryModel):
    q: SearchText = ""


class ShelfQuery(PageQuery, ShelfCountsQuery):
    shelf: Shelf | None = None
    sort: ShelfSort = ShelfSort.RECENT


class ShelfEntrySchema(ResponseModel):
    """The public part of an entry. `book.shelfEntry` is always the viewer's own entry."""

    id: UUID
    user_id: UUID
    book_id: UUID
    shelf: Shelf
    rating: float | None
    finished_at: date | None
    updated_at: datetime
    book: BookSummarySchema


class PrivateShelfEntrySchema(ShelfEntrySchema):
    current_page: int | None
    page_count: int | None
    note: str | None


class ShelfCountsSchema(ResponseModel):
    read: int
    reading: int
    want: int
