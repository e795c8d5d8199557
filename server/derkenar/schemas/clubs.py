from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints, computed_field

from derkenar.models.base import ContentState
from derkenar.models.city import City
from derkenar.models.club import ClubFormat, ClubVisibility, MembershipRole, MembershipState
from derkenar.models.poll import PollKind
from derkenar.schemas.base import OMITTED, PageQuery, RequestModel, ResponseModel
from derkenar.schemas.fields import NULL_AS_EMPTY_TEXT, MediaKey, SearchText
from derkenar.schemas.readings import ReadingSummarySchema
from derkenar.schemas.summaries import ClubSummarySchema, UserSummarySchema
from derkenar.utils.links import build_app_link

ClubName = Annotated[str, StringConstraints(min_length=3, max_length=60)]
ClubDescription = Annotated[str, StringConstraints(max_length=1000)]
ClubRules = Annotated[str, StringConstraints(max_length=2000)]


class CreateClubRequest(RequestModel):
    name: ClubName
    description: ClubDescription = ""
    city: City | None = None
    cover_key: MediaKey | None = None
    visibility: ClubVisibility = ClubVisibility.OPEN
    format: ClubFormat = ClubFormat.BOTH
    rules: ClubRules = ""


class UpdateClubRequest(RequestModel):
    name: ClubName = OMITTED
    description: Annotated[ClubDescription | None, NULL_AS_EMPTY_TEXT] = None
    city: City | None = None
    cover_key: MediaKey | None = None
    visibility: ClubVisibility = OMITTED
    format: ClubFormat = OMITTED
    rules: Annotated[ClubRules | None, NULL_AS_EMPTY_TEXT] = None


class ClubsQuery(PageQuery):
    """A club whose format is `both` matches every `format`."""

    q: SearchText = ""
    city: City | None = None
    format: ClubFormat | None = None


class OwnClubsQuery(PageQuery):
    include_requested: bool = False


class JoinClubRequest(RequestModel):
    note: Annotated[str, StringConstraints(max_length=300)] = ""


class UpdateMemberRequest(RequestModel):
    """`role: owner` transfers ownership.

    `state: active` accepts a request, `left` declines one or lets a removed member rejoin,
    and `removed` removes a member.
    """

    role: MembershipRole = OMITTED
    state: MembershipState = OMITTED


class JoinDecision(StrEnum):
    ACCEPT = auto()
    DECLINE = auto()


class JoinDecisionRequest(RequestModel):
    user_ids: list[UUID] = Field(min_length=1, max_length=100)
    decision: JoinDecision


class MembersQuery(PageQuery):
    q: SearchText = ""


class MembershipsQuery(MembersQuery):
    state: MembershipState = MembershipState.ACTIVE


class MembershipSchema(ResponseModel):
    club_id: UUID
    user_id: UUID
    role: MembershipRole
    state: MembershipState
    joined_at: datetime | None


class ClubMemberSchema(MembershipSchema):
    user: UserSummarySchema


class ManagedMemberSchema(ClubMemberSchema):
    """What a club's admins see. `note` is the text of a pending request."""

    note: str
    changed_at: datetime


class NextEventSchema(ResponseModel):
    id: UUID
    title: str
    starts_at: datetime


class OpenPollSchema(ResponseModel):
    kind: PollKind
    message_sequence: int


class ClubSchema(ClubSummarySchema):
    """Only its owner receives a club whose `state` is `removed`."""

    description: str
    city: City | None
    visibility: ClubVisibility
    format: ClubFormat
    rules: str
    member_count: int
    chat_channel_id: UUID
    owner_id: UUID
    state: ContentState
    created_at: datetime
    membership: MembershipSchema | None = Field(description="The viewer's own membership")
    member_preview: list[UserSummarySchema]
    request_count: int = Field(description="Pending requests; 0 unless the viewer is an admin")
    next_event: NextEventSchema | None
    open_poll: OpenPollSchema | None = Field(description="For a member, the poll that closes next")
    current_reading: ReadingSummarySchema | None


class InvitationSchema(ResponseModel):
    """Both fields are null while the club has no invitation."""

    code: str | None

    @computed_field
    def url(self) -> str | None:
        return self.code and build_app_link(f"invitations/{self.code}")


class ClubChangedSchema(ResponseModel):
    """The club, one of its events or one of its memberships has changed."""

    club_id: UUID
