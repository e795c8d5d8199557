"""Socket payloads by event name. They enter the OpenAPI file, so the app's types cover them."""

from pydantic import BaseModel, Field

from derkenar.schemas.chat import (
    ChannelSchema,
    ChannelStatusSchema,
    MessageChangedSchema,
    MessageHistorySchema,
    MessageSchema,
    TypingSchema,
)
from derkenar.schemas.chat_requests import (
    ChannelRequest,
    MessageHistoryRequest,
    MessageRequest,
    PinMessageRequest,
    ReactToMessageRequest,
    ReadChannelRequest,
    SendMessageRequest,
    TypingRequest,
)
from derkenar.schemas.clubs import ClubChangedSchema
from derkenar.schemas.moderation import ModerationChangedSchema
from derkenar.schemas.notifications import NotificationsChangedSchema, PushMessageSchema
from derkenar.schemas.readings import ReadingChangedSchema
from derkenar.schemas.reports import BlockChangedSchema
from derkenar.schemas.video import ClubCallSchema


class ClientEvents(BaseModel):
    """What a client sends."""

    channel_join: ChannelRequest = Field(alias="channel:join")
    channel_read: ReadChannelRequest = Field(alias="channel:read")
    message_delete: MessageRequest = Field(alias="message:delete")
    message_get: MessageRequest = Field(alias="message:get")
    message_history: MessageHistoryRequest = Field(alias="message:history")
    message_pin: PinMessageRequest = Field(alias="message:pin")
    message_react: ReactToMessageRequest = Field(alias="message:react")
    message_send: SendMessageRequest = Field(alias="message:send")
    typing: TypingRequest


class ClientEventResults(BaseModel):
    """The `data` of each client event's acknowledgement."""

    channel_join: ChannelSchema = Field(alias="channel:join")
    channel_read: ChannelStatusSchema = Field(alias="channel:read")
    message_delete: None = Field(alias="message:delete")
    message_get: MessageSchema = Field(alias="message:get")
    message_history: MessageHistorySchema = Field(alias="message:history")
    message_pin: None = Field(alias="message:pin")
    message_react: None = Field(alias="message:react")
    message_send: MessageSchema = Field(alias="message:send")


class ServerEvents(BaseModel):
    """What the server sends."""

    block_changed: BlockChangedSchema = Field(alias="block:changed")
    call_changed: ClubCallSchema = Field(alias="call:changed")
    channel_status: ChannelStatusSchema = Field(alias="channel:status")
    club_changed: ClubChangedSchema = Field(alias="club:changed")
    members_changed: ClubChangedSchema = Field(alias="members:changed")
    message_changed: MessageChangedSchema = Field(alias="message:changed")
    message_new: MessageSchema = Field(alias="message:new")
    moderation_changed: ModerationChangedSchema = Field(alias="moderation:changed")
    notifications_changed: NotificationsChangedSchema = Field(alias="notifications:changed")
    push_message: PushMessageSchema = Field(alias="push:message")
    reading_changed: ReadingChangedSchema = Field(alias="reading:changed")
    typing: TypingSchema
