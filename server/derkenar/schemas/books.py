from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from derkenar.models.book_index import ContributorRole
from derkenar.schemas.base import PageQuery, RequestModel
from derkenar.schemas.fields import SearchText
from derkenar.schemas.shelf import MAX_PAGE_COUNT
from derkenar.schemas.summaries import BookSummarySchema, UserSummarySchema
from derkenar.utils.isbn import parse_isbn

MAX_TITLE_LENGTH = 500
MAX_NAME_LENGTH = 200
MAX_NAME_COUNT = 50
MAX_DESCRIPTION_LENGTH = 20_000
MIN_YEAR = 1000
MAX_YEAR = 2100


def convert_to_isbn13(text: str) -> str:
    isbn13 = parse_isbn(text)
    if isbn13 is None:
        raise ValueError("Not an ISBN-10 or ISBN-13 with a valid checksum")
    return isbn13


Isbn = Annotated[str, StringConstraints(max_length=30), AfterValidator(convert_to_isbn13)]
BookTitle = Annotated[str, StringConstraints(min_length=1, max_length=MAX_TITLE_LENGTH)]
ContributorName = Annotated[str, StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH)]
Authors = Annotated[list[ContributorName], Field(min_length=1, max_length=MAX_NAME_COUNT)]
Translators = Annotated[list[ContributorName], Field(max_length=MAX_NAME_COUNT)]
Publisher = Annotated[str, StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH)]
PublicationYear = Annotated[int, Field(ge=MIN_YEAR, le=MAX_YEAR, strict=True)]
PageCount = Annotated[int, Field(ge=1, le=MAX_PAGE_COUNT, strict=True)]
BookDescription = Annotated[str, StringConstraints(min_length=1, max_length=MAX_DESCRIPTION_LENGTH)]


class SuggestBookRequest(RequestModel):
    title: BookTitle
    authors: Authors
    isbn13: Isbn | None = None
    original_title: BookTitle | None = None
    translators: Translators = Field(default_factory=list)
    publisher: Publisher | None = None
    year: PublicationYear | None = None
    pages: PageCount | None = None
    description: BookDescription | None = None


class JoinWorksRequest(RequestModel):
    book_id: UUID


class BookSearchQuery(PageQuery):
    q: SearchText = ""


class ContributorBooksQuery(PageQuery):
    name: ContributorName
    role: ContributorRole = ContributorRole.AUTHOR


class BookCollection(StrEnum):
    POPULAR = auto()
    FOLLOWING = auto()
    CLUBS = auto()
    TOP_RATED = auto()
    NEW = auto()


class BookCollectionQuery(PageQuery):
    collection: BookCollection


class WorkSummarySchema(BookSummarySchema):
    """One edition that stands for its work."""

    edition_count: int


class BookSchema(WorkSummarySchema):
    work_id: UUID
    original_title: str | None
    description: str | None
    shelf_count: int
    rating_distribution: list[int] = Field(description="Rating counts for 1 to 5 stars")
    rejection_reason: str | None
    shelf_note: str | None = Field(description="The viewer's own private note")


class BookReaderSchema(UserSummarySchema):
    rating: float | None
