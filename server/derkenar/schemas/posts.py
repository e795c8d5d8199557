from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints, computed_field

from derkenar.models.base import ContentState
from derkenar.models.post import PostKind
from derkenar.schemas.base import OMITTED, PageQuery, RequestModel, ResponseModel
from derkenar.schemas.fields import MediaKey, Rating
from derkenar.schemas.shelf import ChangeTiming
from derkenar.schemas.summaries import (
    BookSummarySchema,
    ClubSummarySchema,
    PhotoSchema,
    UserSummarySchema,
)

PostText = Annotated[str, StringConstraints(min_length=1, max_length=2000)]
PhotoKeys = Annotated[list[MediaKey], Field(max_length=4)]


class CreatePostRequest(ChangeTiming):
    """A review needs `bookId`, and only a review has a `rating`."""

    kind: PostKind = PostKind.THOUGHT
    text: PostText
    is_spoiler: bool = False
    photo_keys: PhotoKeys = Field(default_factory=list)
    book_id: UUID | None = None
    rating: Rating | None = None
    club_id: UUID | None = None


class UpdatePostRequest(RequestModel):
    """The club is fixed, because it decides who can read the post's comments."""

    kind: PostKind = OMITTED
    text: PostText = OMITTED
    is_spoiler: bool = OMITTED
    photo_keys: PhotoKeys | None = None
    book_id: UUID | None = None
    rating: Rating | None = None


class UserPostsQuery(PageQuery):
    kind: PostKind | None = None


class ReviewScope(StrEnum):
    EDITION = auto()
    WORK = auto()


class BookReviewsQuery(PageQuery):
    scope: ReviewScope = ReviewScope.EDITION


class PostAuthorSchema(UserSummarySchema):
    is_following: bool


class PostSchema(ResponseModel):
    """Only its author receives a post whose `state` is `removed`."""

    id: UUID
    author_id: UUID
    author: PostAuthorSchema
    kind: PostKind
    text: str
    is_spoiler: bool
    photos: list[PhotoSchema]
    book_id: UUID | None
    book: BookSummarySchema | None
    rating: float | None
    club_id: UUID | None
    club: ClubSummarySchema | None
    is_members_only: bool
    like_count: int
    comment_count: int
    is_liked: bool
    state: ContentState
    created_at: datetime
    edited_at: datetime | None

    @computed_field
    def photo_keys(self) -> list[str]:
        return [photo.key for photo in self.photos]


class LikeStateSchema(ResponseModel):
    is_liked: bool
    like_count: int
