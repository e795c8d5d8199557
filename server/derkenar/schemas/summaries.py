"""The short forms in which one resource appears inside another."""

from datetime import date
from uuid import UUID

from pydantic import Field, computed_field

from derkenar.models.book import BookStatus
from derkenar.models.shelf import Shelf
from derkenar.schemas.base import ResponseModel
from derkenar.utils.media_urls import build_media_url


class PhotoSchema(ResponseModel):
    key: str
    width: int
    height: int
    is_restricted: bool = Field(exclude=True)

    @computed_field
    def url(self) -> str:
        return build_media_url(self.key, "full", is_restricted=self.is_restricted)

    @computed_field
    def feed_url(self) -> str:
        return build_media_url(self.key, "feed", is_restricted=self.is_restricted)


class UserSummarySchema(ResponseModel):
    id: UUID
    handle: str
    display_name: str
    avatar_key: str | None
    is_deleted: bool = False

    @computed_field
    def avatar_url(self) -> str | None:
        return self.avatar_key and build_media_url(self.avatar_key, "thumbnail")


class OwnShelfEntrySchema(ResponseModel):
    """The viewer's own entry for a book. It is never sent to another user."""

    shelf: Shelf
    rating: float | None
    finished_at: date | None
    current_page: int | None
    page_count: int | None


class BookSummarySchema(ResponseModel):
    id: UUID
    isbn13: str | None
    title: str
    authors: list[str]
    translators: list[str]
    publisher: str | None
    year: int | None
    pages: int | None
    cover_key: str | None
    rating_sum: float
    rating_count: int
    status: BookStatus
    shelf_entry: OwnShelfEntrySchema | None

    @computed_field
    def cover_url(self) -> str | None:
        return self.cover_key and build_media_url(self.cover_key, "feed")


class ClubSummarySchema(ResponseModel):
    id: UUID
    name: str
    cover_key: str | None

    @computed_field
    def cover_url(self) -> str | None:
        return self.cover_key and build_media_url(self.cover_key, "feed")
