"""Socket payloads by event name. They enter the OpenAPI file, so the app's types cover them."""

from pydantic import BaseModel, Field

from derkenar.schemas.clubs import ClubChangedSchema
from derkenar.schemas.notifications import NotificationsChangedSchema, PushMessageSchema
from derkenar.schemas.video import ClubCallSchema


class ClientEvents(BaseModel):
    """What a client sends."""


class ClientEventResults(BaseModel):
    """The `data` of each client event's acknowledgement."""


class ServerEvents(BaseModel):
    """What the server sends."""

    call_changed: ClubCallSchema = Field(alias="call:changed")
    club_changed: ClubChangedSchema = Field(alias="club:changed")
    notifications_changed: NotificationsChangedSchema = Field(alias="notifications:changed")
    push_message: PushMessageSchema = Field(alias="push:message")
