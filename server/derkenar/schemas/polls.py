from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, computed_field, model_validator

from derkenar.models.poll import PollKind
from derkenar.schemas.base import RequestModel, ResponseModel
from derkenar.schemas.fields import UtcDatetime
from derkenar.schemas.summaries import BookSummarySchema

MIN_OPTION_COUNT = 2
MAX_OPTION_COUNT = 20


class PollOptionRequest(RequestModel):
    """`bookId` in a book poll, `startsAt` in a date poll."""

    book_id: UUID | None = None
    starts_at: UtcDatetime | None = None


class CreatePollRequest(RequestModel):
    kind: PollKind
    question: Annotated[str, StringConstraints(min_length=1, max_length=120)]
    options: list[PollOptionRequest] = Field(max_length=MAX_OPTION_COUNT)
    closes_at: UtcDatetime
    allows_nominations: bool = False

    @model_validator(mode="after")
    def validate_option_count(self) -> Self:
        if len(self.options) < MIN_OPTION_COUNT and not self.allows_nominations:
            raise ValueError(f"A poll without nominations needs {MIN_OPTION_COUNT} options")
        return self


class PollVoteRequest(RequestModel):
    """Replaces the user's votes. An empty list withdraws them."""

    option_ids: list[UUID] = Field(max_length=MAX_OPTION_COUNT)


class PollWinnerRequest(RequestModel):
    option_id: UUID


class PollOptionSchema(ResponseModel):
    id: UUID
    book: BookSummarySchema | None
    starts_at: datetime | None
    vote_count: int
    has_own_vote: bool
    is_own_nomination: bool
    is_winner: bool = Field(exclude=True)


class PollSchema(ResponseModel):
    id: UUID
    club_id: UUID
    kind: PollKind
    allows_nominations: bool
    closes_at: datetime
    is_closed: bool
    voter_count: int
    options: list[PollOptionSchema]
    is_reading_started: bool = Field(description="The club started one of the books after closing")

    def list_leading_ids(self) -> list[UUID]:
        top_count = max((option.vote_count for option in self.options), default=0)
        return [option.id for option in self.options if option.vote_count == top_count]

    def find_winner_id(self) -> UUID | None:
        """The result holds from `closes_at`, even before the periodic task has stored it."""
        stored_ids = [option.id for option in self.options if option.is_winner]
        candidate_ids = stored_ids or self.list_leading_ids()
        return candidate_ids[0] if self.is_closed and len(candidate_ids) == 1 else None

    def list_tied_ids(self) -> list[UUID]:
        return self.list_leading_ids() if self.is_closed and not self.find_winner_id() else []

    @computed_field
    def winner_option_id(self) -> UUID | None:
        return self.find_winner_id()

    @computed_field
    def tied_option_ids(self) -> list[UUID]:
        return self.list_tied_ids()
