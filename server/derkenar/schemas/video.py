from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field, StringConstraints

from derkenar.models.club import MembershipRole
from derkenar.schemas.base import OMITTED, RequestModel, ResponseModel
from derkenar.schemas.summaries import UserSummarySchema

Sdp = Annotated[str, StringConstraints(strip_whitespace=False, min_length=1, max_length=200_000)]


class VideoTicketSchema(ResponseModel):
    room_url: str
    ticket: str
    expires_at: datetime


class ClubCallSchema(ResponseModel):
    club_id: UUID
    is_active: bool
    participant_count: int


class RosterParticipantSchema(ResponseModel):
    user: UserSummarySchema
    feed_id: UUID
    role: MembershipRole
    is_microphone_on: bool
    is_camera_on: bool
    is_muted: bool
    hand_raised_at: datetime | None


class CallRosterSchema(ResponseModel):
    version: int
    participants: list[RosterParticipantSchema]


class CallLobbySchema(ResponseModel):
    title: str
    user: UserSummarySchema
    participant_count: int
    blocked_user_names: list[str]


class IceServerSchema(ResponseModel):
    urls: list[str]
    username: str
    credential: str


class CallJoinResultSchema(ResponseModel):
    title: str
    user_id: UUID
    elapsed_seconds: int
    roster: CallRosterSchema
    blocked_user_ids: list[UUID]
    ice_servers: list[IceServerSchema]


class MediaAnswerSchema(ResponseModel):
    sdp: str


class MediaOfferSchema(ResponseModel):
    sdp: str
    feed_ids_by_mid: dict[str, str]


class SpeakerChangeSchema(ResponseModel):
    feed_id: str
    is_talking: bool


class EmptyCallRequest(RequestModel):
    pass


class JoinCallRequest(RequestModel):
    is_rejoin: bool = False
    accepts_blocked_users: bool = False


class UpdateParticipantRequest(RequestModel):
    is_microphone_on: bool = OMITTED
    is_camera_on: bool = OMITTED
    is_hand_raised: bool = OMITTED


class MuteParticipantRequest(RequestModel):
    user_id: UUID
    is_muted: bool


class RemoveParticipantRequest(RequestModel):
    user_id: UUID


class SdpRequest(RequestModel):
    sdp: Sdp


class SubscribeMediaRequest(RequestModel):
    video_feed_ids: list[UUID] = Field(max_length=6)
    quality: Literal["low", "high"]


class VideoClientEvents(BaseModel):
    """What the video room page sends on the `/video` namespace."""

    preview: EmptyCallRequest = Field(alias="call:preview")
    join: JoinCallRequest = Field(alias="call:join")
    heartbeat: EmptyCallRequest = Field(alias="call:heartbeat")
    end: EmptyCallRequest = Field(alias="call:end")
    update: UpdateParticipantRequest = Field(alias="participant:update")
    mute: MuteParticipantRequest = Field(alias="participant:mute")
    remove: RemoveParticipantRequest = Field(alias="participant:remove")
    publish: SdpRequest = Field(alias="media:publish")
    subscribe: SubscribeMediaRequest = Field(alias="media:subscribe")
    answer: SdpRequest = Field(alias="media:answer")


class VideoClientEventResults(BaseModel):
    """The `data` of an acknowledgement. It is null for the events that are not listed."""

    preview: CallLobbySchema = Field(alias="call:preview")
    join: CallJoinResultSchema = Field(alias="call:join")
    heartbeat: CallRosterSchema = Field(alias="call:heartbeat")
    publish: MediaAnswerSchema = Field(alias="media:publish")


class VideoServerEvents(BaseModel):
    """What the server sends on the `/video` namespace."""

    roster: CallRosterSchema = Field(alias="call:roster")
    feeds: None = Field(alias="media:feeds")
    offer: MediaOfferSchema = Field(alias="media:offer")
    speaker: SpeakerChangeSchema = Field(alias="media:speaker")
    closed: None = Field(alias="media:closed")
