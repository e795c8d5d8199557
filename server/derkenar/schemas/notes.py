from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from derkenar.models.base import ContentState
from derkenar.schemas.base import OMITTED, PageQuery, QueryModel, RequestModel, ResponseModel
from derkenar.schemas.readings import PageNumber, ViewerPageQuery, ViewerPageSchema
from derkenar.schemas.shelf import MAX_PAGE_COUNT
from derkenar.schemas.summaries import UserSummarySchema

NoteText = Annotated[str, StringConstraints(min_length=1, max_length=2000)]
Quotation = Annotated[
    Annotated[str, StringConstraints(max_length=500)] | None,
    AfterValidator(lambda value: value or None),
]


class CreateNoteRequest(RequestModel):
    """`page` is a page of the user's own edition."""

    page: PageNumber
    text: NoteText
    quotation: Quotation = None


class UpdateNoteRequest(RequestModel):
    page: PageNumber = OMITTED
    text: NoteText = OMITTED
    quotation: Quotation = None


class NoteReplyRequest(RequestModel):
    text: Annotated[str, StringConstraints(min_length=1, max_length=500)]


class RevealQuery(QueryModel):
    reveal: bool = Field(default=False, description="Include text beyond the viewer's page")


class RevealPageQuery(PageQuery, RevealQuery):
    pass


class PassedNotesQuery(ViewerPageQuery):
    previous_page: int = Field(ge=0, le=MAX_PAGE_COUNT)


class NoteSchema(ResponseModel):
    """Only its author receives a note whose `state` is `removed`."""

    id: UUID
    reading_id: UUID
    author_id: UUID
    author: UserSummarySchema
    page: int
    page_count: int
    viewer_page: ViewerPageSchema
    text: str | None = Field(description="Null while the note is beyond the viewer's page")
    quotation: str | None
    reply_count: int
    state: ContentState
    created_at: datetime
    edited_at: datetime | None


class NoteReplySchema(ResponseModel):
    id: UUID
    note_id: UUID
    author_id: UUID
    author: UserSummarySchema
    text: str
    state: ContentState
    created_at: datetime
    edited_at: datetime | None


class PassedNotesSchema(ResponseModel):
    count: int
    reading_id: UUID | None = Field(description="The reading that has most of these notes")
