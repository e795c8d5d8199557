from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints, computed_field

from derkenar.models.club import MembershipRole
from derkenar.models.event import EventKind, EventState, RsvpAnswer
from derkenar.schemas.base import OMITTED, RequestModel, ResponseModel
from derkenar.schemas.fields import NULL_AS_EMPTY_TEXT, UtcDatetime
from derkenar.schemas.summaries import BookSummarySchema, ClubSummarySchema, UserSummarySchema
from derkenar.utils.video_urls import build_room_url

EventTitle = Annotated[str, StringConstraints(min_length=1, max_length=100)]
EventDescription = Annotated[str, StringConstraints(max_length=2000)]
EventLocation = Annotated[str, StringConstraints(min_length=1, max_length=200)]
EventCapacity = Annotated[int, Field(ge=1, le=10_000, strict=True)]


class CreateEventRequest(RequestModel):
    """An in-person event needs `location`.

    `isOnline` applies to a workshop. If it is omitted, a workshop without `location` is online.
    """

    title: EventTitle
    description: EventDescription = ""
    kind: EventKind
    is_online: bool = OMITTED
    starts_at: UtcDatetime
    ends_at: UtcDatetime
    location: EventLocation | None = None
    capacity: EventCapacity | None = None
    book_id: UUID | None = None


class UpdateEventRequest(RequestModel):
    title: EventTitle = OMITTED
    description: Annotated[EventDescription | None, NULL_AS_EMPTY_TEXT] = None
    kind: EventKind = OMITTED
    is_online: bool = OMITTED
    starts_at: UtcDatetime = OMITTED
    ends_at: UtcDatetime = OMITTED
    location: EventLocation | None = None
    capacity: EventCapacity | None = None
    book_id: UUID | None = None


class RsvpRequest(RequestModel):
    answer: RsvpAnswer


class ClubEventSchema(ResponseModel):
    """`description`, `location`, `roomUrl` and `attendeePreview` are empty for non-members."""

    id: UUID
    club_id: UUID
    club: ClubSummarySchema | None
    title: str
    description: str
    kind: EventKind
    is_online: bool
    starts_at: datetime
    ends_at: datetime
    location: str | None
    capacity: int | None
    book_id: UUID | None
    book: BookSummarySchema | None
    reading_id: UUID | None = Field(description="The club's reading of `book`; for members only")
    state: EventState
    going_count: int
    waitlist_count: int
    attendee_preview: list[UserSummarySchema]
    revision: int = Field(exclude=True)
    viewer_role: MembershipRole | None = Field(description="Null unless an active member")
    is_viewer_author: bool
    answer: RsvpAnswer | None = Field(description="The viewer's own RSVP")
    waitlist_position: int | None = Field(description="The viewer's own position, from 1")

    @computed_field
    def room_url(self) -> str | None:
        return build_room_url(self.id) if self.is_online and self.viewer_role else None
