from datetime import datetime
from enum import StrEnum
from typing import Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from derkenar.schemas import books
from derkenar.schemas.base import OMITTED, RequestModel, ResponseModel
from derkenar.schemas.fields import MediaKey
from derkenar.schemas.summaries import BookSummarySchema, UserSummarySchema


class CreateBookRequest(books.SuggestBookRequest):
    cover_key: MediaKey | None = None


class BookChanges(RequestModel):
    title: books.BookTitle = OMITTED
    authors: books.Authors = OMITTED
    isbn13: books.Isbn | None = None
    original_title: books.BookTitle | None = None
    translators: books.Translators = OMITTED
    publisher: books.Publisher | None = None
    year: books.PublicationYear | None = None
    pages: books.PageCount | None = None
    description: books.BookDescription | None = None


class UpdateBookRequest(BookChanges):
    cover_key: MediaKey | None = None


class BookCorrectionRequest(BookChanges):
    note: str | None = Field(default=None, max_length=1000)


class SuggestionDecisionRequest(RequestModel):
    book_ids: list[UUID] = Field(min_length=1, max_length=100)
    decision: Literal["approve", "reject"]
    reason: str | None = Field(default=None, max_length=300)

    @model_validator(mode="after")
    def require_rejection_reason(self) -> Self:
        if self.decision == "reject" and not self.reason:
            raise ValueError("reason is required when decision is reject")
        return self


class CorrectionDecisionRequest(RequestModel):
    decision: Literal["apply", "dismiss"]


class MergeBookRequest(RequestModel):
    target_book_id: UUID


class CatalogQueueCountsSchema(ResponseModel):
    suggestion_count: int
    correction_count: int


class BookSuggestionSchema(BookSummarySchema):
    description: str | None
    shelf_count: int
    suggested_by: UserSummarySchema | None
    created_at: datetime


class BookField(StrEnum):
    TITLE = "title"
    ORIGINAL_TITLE = "originalTitle"
    AUTHORS = "authors"
    TRANSLATORS = "translators"
    ISBN13 = "isbn13"
    PUBLISHER = "publisher"
    YEAR = "year"
    PAGES = "pages"
    DESCRIPTION = "description"


class BookFieldChangeSchema(ResponseModel):
    field: BookField
    current_text: str
    proposed_text: str


class BookCorrectionSchema(ResponseModel):
    id: UUID
    book: BookSummarySchema
    author: UserSummarySchema
    changes: list[BookFieldChangeSchema]
    note: str | None
    created_at: datetime
