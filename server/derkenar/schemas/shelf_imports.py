from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from derkenar.models.shelf import Shelf
from derkenar.models.shelf_import import (
    ShelfImportRowOutcome,
    ShelfImportRowStatus,
    ShelfImportState,
)
from derkenar.schemas.base import PageQuery, RequestModel, ResponseModel
from derkenar.schemas.summaries import BookSummarySchema
from derkenar.utils.tables.errors import RowErrorCode

MAX_SHELF_NAME_LENGTH = 100
MAX_CUSTOM_SHELF_COUNT = 50


class IsbnImportRequest(RequestModel):
    text: str = Field(min_length=1, max_length=50_000)
    shelf: Shelf


class ShelfImportRowQuery(PageQuery):
    status: ShelfImportRowStatus | None = None
    outcome: ShelfImportRowOutcome | None = None


class ShelfImportRowBookRequest(RequestModel):
    """`book_id` is one of the row's candidates, or null to add the row as a new book."""

    book_id: UUID | None


class ShelfMappingRequest(RequestModel):
    name: str = Field(max_length=MAX_SHELF_NAME_LENGTH)
    shelf: Shelf


class ConfirmShelfImportRequest(RequestModel):
    """Rows on a custom shelf that `shelf_mappings` omits are skipped."""

    shelf_mappings: list[ShelfMappingRequest] = Field(
        default_factory=list, max_length=MAX_CUSTOM_SHELF_COUNT
    )


class ShelfImportStatusCountsSchema(ResponseModel):
    queued: int
    matched: int
    uncertain: int
    new: int
    unreadable: int


class ShelfImportOutcomeCountsSchema(ResponseModel):
    added: int
    updated: int
    unchanged: int
    skipped: int


class CustomShelfSchema(ResponseModel):
    """`name` is empty for the rows that name no shelf."""

    name: str
    row_count: int


class ShelfImportSchema(ResponseModel):
    id: UUID
    file_name: str | None
    state: ShelfImportState
    created_at: datetime
    row_count: int
    status_counts: ShelfImportStatusCountsSchema
    outcome_counts: ShelfImportOutcomeCountsSchema
    custom_shelves: list[CustomShelfSchema]


class ImportedBookSchema(ResponseModel):
    """A book as the file describes it."""

    isbn13: str | None
    title: str | None
    authors: list[str]
    publisher: str | None
    year: int | None


class ShelfImportRowSchema(ResponseModel):
    id: UUID
    line_number: int
    status: ShelfImportRowStatus
    outcome: ShelfImportRowOutcome | None
    error_code: RowErrorCode | None
    book_values: ImportedBookSchema
    book: BookSummarySchema | None
    candidates: list[BookSummarySchema]
    shelf: Shelf | None
    custom_shelf: str | None
    rating: float | None
    finished_at: date | None
    has_note: bool
